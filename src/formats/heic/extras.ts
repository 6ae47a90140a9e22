import { Problem } from '@/types/problem';
import type { Block, BlockKind } from '../blocks';
import { type Box, bodyOf } from '../boxes';
import { concat, findText, latin1, lengthOf, u32 } from '../bytes';
import { firstMatch } from '../rules';
import { bareTiff, isTiff } from '../tiff';
import { type Item, targetsOf } from './items';

// What a HEIC holds besides its primary picture.

const PICTURE_TYPES = /hvc1|grid|iden|iovl|jpeg|av01|avc1|unci/;
const AUXILIARY_KINDS: [RegExp, BlockKind][] = [
  [/gainmap/, 'gainMap'],
  [/auxid:2|depth|disparity/, 'depthMap'],
  [/matte|auxid:1|alpha/, 'mask']
];
const STRUCTURE = /ftyp|meta|mdat|hdlr|dinf|pitm|iinf|iloc|iprp|iref|idat|grpl/;
/** The first four bytes of the UUIDs that C2PA and XMP give their boxes. */
const C2PA_UUID = 0xd8fec3d6;
const XMP_UUID = 0xbe7acfcb;

const auxiliaryType = (item: Item): string =>
  latin1(bodyOf(item.properties, 'auxC').subarray(4, 200));

export const isAlphaOf = (item: Item, picture: Set<number>): boolean =>
  targetsOf(item, 'auxl').some(id => picture.has(id)) &&
  /auxid:1\0|auxiliary:alpha/.test(auxiliaryType(item));

function kindOf(item: Item, primary: Item): BlockKind {
  if (item.type === 'Exif') return 'exif';
  if (item.type === 'tmap' || item.contentType.endsWith(':photo:metadata:styles')) return 'hint';
  if (/rdf\+xml|xmp/.test(item.contentType)) {
    const subjects = targetsOf(item, 'cdsc');
    return !subjects.length || subjects.includes(primary.id) ? 'xmp' : 'otherXmp';
  }
  if (!PICTURE_TYPES.test(item.type)) return item.type === 'iptc' ? 'iptc' : 'unknown';
  if (targetsOf(item, 'thmb').length) return 'thumbnail';
  return firstMatch(AUXILIARY_KINDS, auxiliaryType(item)) ?? 'picture';
}

/** An Exif item starts with the offset of its TIFF header, which some writers get wrong. */
function tiffOf(data: Uint8Array): Uint8Array {
  const start = 4 + u32(data, 0);
  return isTiff(data, start) ? data.subarray(start) : bareTiff(data);
}

/** `picture` has the ids of the primary item, its tiles and its alpha. */
export function itemBlocks(
  items: Map<number, Item>,
  primary: Item,
  picture: Set<number>,
  fileSize: number
): Block[] {
  const all = [...items.values()];
  const tilesOf = (item: Item): number[] => (item.type === 'grid' ? targetsOf(item, 'dimg') : []);
  const tiles = new Set(all.flatMap(tilesOf));
  // A tone map is derived from two pictures, of which the second is the gain map (ISO 21496-1).
  const gainMaps = all
    .filter(({ type }) => type === 'tmap')
    .map(item => targetsOf(item, 'dimg')[1]);
  let room = 2 * fileSize;

  const blocks = all
    .filter(({ id }) => !picture.has(id) && !tiles.has(id))
    .map((item): Block => {
      const kind = gainMaps.includes(item.id) ? 'gainMap' : kindOf(item, primary);
      const ids = [item.id, ...new Set(tilesOf(item))];
      const extents = ids.flatMap(id => items.get(id)?.extents ?? []);
      // Items may share bytes, but not so many that joining them could exhaust memory.
      if ((room -= lengthOf(extents)) < 0) throw new Problem('damaged');
      const data = extents.length === 1 ? extents[0] : concat(extents);
      return {
        kind,
        name: item.contentType || item.type,
        data: kind === 'exif' ? tiffOf(data) : data
      };
    });
  const descriptions = primary.properties
    .filter(({ type }) => type === 'udes' || type === 'altt')
    .map(({ body }): Block => ({ kind: 'text', name: 'Description', data: body.subarray(4) }));
  return [...blocks, ...descriptions];
}

export function boxBlocks(boxes: Box[]): Block[] {
  return boxes
    .filter(({ type, body }) => !STRUCTURE.test(type) && body.length)
    .map(({ type: name, body }): Block => {
      const uuid = name === 'uuid' ? u32(body, 0) : 0;
      if (uuid === XMP_UUID) return { kind: 'xmp', name, data: body.subarray(16) };
      if (uuid === C2PA_UUID) {
        return { kind: 'c2pa', name, data: body.subarray(Math.max(0, findText(body, 'jumb') - 4)) };
      }
      if (name === 'moov') return { kind: 'video', name, data: body };
      // These two hold what a JPEG would have after its end marker.
      return { kind: name === 'mpvd' || name === 'sefd' ? 'trailer' : 'unknown', name, data: body };
    });
}

/** Media data that no item points to, such as the old EXIF that an editor left behind. */
export function orphanBlocks(mdat: Uint8Array, items: Map<number, Item>): Block[] {
  const spans = [...items.values()]
    .flatMap(item => item.extents ?? [])
    .map(({ byteOffset, length }) => ({ start: byteOffset - mdat.byteOffset, length }))
    .sort((a, b) => a.start - b.start);
  const blocks: Block[] = [];
  let at = 0;
  for (const { start, length } of [...spans, { start: mdat.length, length: 0 }]) {
    const data = mdat.subarray(at, Math.max(at, start));
    if (data.length) blocks.push({ kind: 'unknown', name: 'mdat', data });
    at = Math.max(at, start + length);
  }
  return blocks;
}
