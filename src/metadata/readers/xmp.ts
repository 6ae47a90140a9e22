import { Buffer } from 'buffer';
import type { Block } from '@/formats/blocks';
import { latin1 } from '@/formats/bytes';
import { LIMITS } from '@/formats/limits';
import { firstMatch } from '@/formats/rules';
import { readXmp } from '@/formats/xmp';
import { type Reading, sized, type SizedName, unreadable } from '../reading';
import { decodeText, decodeUtf16 } from '../text';
import { metadataOf } from './picture';

const ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };

/** What phones and editors keep in XMP as Base64. */
const ATTACHMENTS: [RegExp, SizedName][] = [
  [/Depth|Confidence/i, 'Depth map'],
  [/Audio/i, 'Sound recording'],
  [/Thumbnail/i, 'Embedded thumbnail'],
  [/MakerNote|shot_log/i, 'Maker’s private notes'],
  [/Image/i, 'Extra picture']
];
const SHORTEST_ATTACHMENT = 200;
/** An attached picture is decoded as far as its EXIF can reach, and only the first few are. */
const ATTACHMENT_HEAD = 90_000;
const MOST_OPENED = 4;

function unescape(text: string): string {
  return text.replace(
    /&(?:(amp|lt|gt|quot|apos)|#(x[\da-fA-F]{1,5}|\d{1,6}));/g,
    (_, name?: string, code?: string) =>
      name ? ENTITIES[name] : String.fromCodePoint(Number(`0${code}`))
  );
}

/** A few writers use UTF-16, which shows in a zero beside the first `<`. */
function inUtf8(packet: Uint8Array): Uint8Array {
  const zero = packet.subarray(0, 4).indexOf(0);
  if (zero < 0 || packet[zero + 2] !== 0) return packet;
  return new TextEncoder().encode(decodeUtf16(packet, zero % 2 === 1, LIMITS.searchedBytes));
}

export function readXmpBlock(block: Block): Reading {
  const { properties, whole } = readXmp(inUtf8(block.data));
  const reading: Required<Pick<Reading, 'fields' | 'facts' | 'embedded'>> = {
    fields: [],
    facts: [],
    embedded: []
  };
  for (const { path, value } of properties) {
    const key = path.join('/');
    const head =
      value.length > SHORTEST_ATTACHMENT ? latin1(value.subarray(0, SHORTEST_ATTACHMENT)) : '';
    if (!/^[\w+/&#;\r\n]+$/.test(head)) {
      reading.fields.push([key, unescape(decodeText(value))]);
      continue;
    }
    const name = firstMatch(ATTACHMENTS, key);
    const length = Math.floor(value.length * 0.75);
    reading.facts.push(
      name ? sized(name, length) : sized('Unknown data', length, path[path.length - 1])
    );
    if (head.startsWith('/9j/') && reading.facts.length <= MOST_OPENED) {
      const base64 = unescape(latin1(value.subarray(0, ATTACHMENT_HEAD)));
      reading.embedded.push(...metadataOf(Buffer.from(base64, 'base64')));
    }
  }
  return whole ? reading : unreadable(block, reading);
}
