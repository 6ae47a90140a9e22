import type { Block } from '@/formats/blocks';
import { type Box, bodyOf, boxesIn } from '@/formats/boxes';
import { fourCc, latin1, u16, u32, untilZero } from '@/formats/bytes';
import { LIMITS } from '@/formats/limits';
import type { TagChoice } from '@/lang/en/tags';
import { packedPosition, positionFields } from '../position';
import { type Fact, type Field, type Reading, sized } from '../reading';
import { decodeText } from '../text';
import { date } from '../values';

const KEYS = new Map([
  ['©mak', 'Make'],
  ['©mod', 'Model'],
  ['©swr', 'Software'],
  ['©too', 'Software'],
  ['©day', 'CreateDate'],
  ['©nam', 'Title'],
  ['©ART', 'Artist'],
  ['©aut', 'Author'],
  ['©cmt', 'Comment']
]);
/** Seconds from 1904, where a video's clock starts, to 1970. */
const EPOCH = 2_082_844_800;

function textFields(key: string, value: Uint8Array): Field[] {
  const text = decodeText(value);
  const position = /©xyz|location(\.ISO6709)?$/.test(key) ? packedPosition(text) : [];
  if (position.length) return position;
  return [[KEYS.get(key) ?? key.replace(/^com\.(apple\.quicktime|android)\./, ''), text]];
}

/** 3GPP's place: a language, a name, a role, and then longitude and latitude in 16.16 bits. */
function placeFields(body: Uint8Array): Field[] {
  const name = untilZero(body.subarray(6));
  const degrees = (at: number): string => String((u32(body, 8 + name.length + at) | 0) / 0x10000);
  return [['Location', decodeText(name)], ...positionFields('loci', degrees(4), degrees(0))];
}

/** An item's type is a name of its own, or the number of one in `keys`. */
function listFields(ilst: Uint8Array, siblings: Box[]): Field[] {
  const keys = boxesIn(bodyOf(siblings, 'keys'), 8);
  return boxesIn(ilst).flatMap(({ type, body }) => {
    const named = type.startsWith('\0\0\0') && keys[type.charCodeAt(3) - 1]?.body;
    const data = bodyOf(boxesIn(body), 'data');
    const isText = u32(data, 0) === 1;
    return isText
      ? textFields(named ? latin1(named.subarray(0, 200)) : type, data.subarray(8))
      : [];
  });
}

export function readVideo(block: Block): Reading {
  const fields: Field[] = [];
  const facts: Fact[] = [sized('Motion video', block.data.length)];
  const inner: Block[] = [];
  let room: number = LIMITS.entries;

  function visit(boxes: Box[], depth: number): void {
    for (const { type, body } of boxes) {
      if (room-- <= 0 || depth > LIMITS.depth || fields.length > LIMITS.properties) return;
      if (/moov|trak|mdia|udta|meta/.test(type)) {
        // MP4's `meta` starts with a version, and QuickTime's does not.
        visit(boxesIn(body, type === 'meta' && !u32(body, 0) ? 4 : 0), depth + 1);
      } else if (type.startsWith('©')) {
        fields.push(...textFields(type, body.subarray(4, 4 + u16(body, 0))));
      } else if (type === 'loci') {
        fields.push(...placeFields(body));
      } else if (type === 'ilst') {
        fields.push(...listFields(body, boxes));
      } else if (type === 'XMP_') {
        inner.push({ kind: 'xmp', name: type, data: body });
      } else if (type === 'hdlr' && fourCc(body, 8) === 'soun') {
        facts.push(['Sound in the video', 'Recorded' satisfies TagChoice]);
      } else if (type === 'mvhd') {
        const seconds = u32(body, body[0] ? 8 : 4) - EPOCH;
        const made = new Date(seconds * 1000).toISOString().slice(0, -1);
        if (seconds > 0) facts.push(['Video made on (UTC)', date(made)]);
      }
    }
  }

  visit(boxesIn(block.data), 0);
  // Its tracks can log positions too, in formats of each maker's own.
  return { fields, facts, inner, opaque: true };
}
