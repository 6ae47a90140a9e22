import { type Orientation, type Size, turnedSize } from '@/types/picture';
import { Problem } from '@/types/problem';
import type { Block, ColourChunks, Contents } from '../blocks';
import { bodyOf, boxesIn, readBoxes } from '../boxes';
import { fourCc, u16, u32 } from '../bytes';
import { compose, exifOrientation } from '../orientation';
import { boxBlocks, isAlphaOf, itemBlocks, orphanBlocks } from './extras';
import { type Item, readItems, targetsOf } from './items';

export interface Heic extends Contents {
  format: 'heic';
}

/** `irot` counts quarter turns anticlockwise. `imir` flips top to bottom, or left to right. */
const ROTATIONS: Orientation[] = [1, 8, 3, 6];
const MIRRORS: Orientation[] = [4, 2];

/** The primary item's size after its crop and turns, and their sum if it states any. */
function geometryOf({ properties }: Item): { size: Size; turn?: Orientation } {
  const ispe = bodyOf(properties, 'ispe');
  let size = { width: u32(ispe, 4), height: u32(ispe, 8) };
  let turn: Orientation | undefined;
  for (const { type, body } of properties) {
    if (type === 'clap') {
      const fraction = (at: number): number => Math.round(u32(body, at) / u32(body, at + 4));
      size = {
        width: Math.min(size.width, fraction(0)),
        height: Math.min(size.height, fraction(8))
      };
    } else if (type === 'irot' || type === 'imir') {
      const step = type === 'irot' ? ROTATIONS[body[0] & 3] : MIRRORS[body[0] & 1];
      size = turnedSize(size, step);
      turn = compose(turn ?? 1, step);
    }
  }
  if (!size.width || !size.height) throw new Problem('damaged');
  return { size, turn };
}

/** Adds the items that those in `ids` are made from, such as a grid's tiles. */
function addSources(ids: Set<number>, items: Map<number, Item>): Item[] {
  const found: Item[] = [];
  // A set's loop also visits what is added on the way, and each id only once.
  ids.forEach(id => {
    const item = items.get(id);
    if (!item?.extents) throw new Problem('damaged');
    found.push(item);
    for (const source of targetsOf(item, 'dimg')) ids.add(source);
  });
  return found;
}

/** Some phones state the colour only on the tiles, so `parts` has those after the primary item. */
function colourOf(parts: Item[]): { colourChunks: ColourChunks; profiles: Block[] } {
  const bodies = parts
    .slice(0, 2)
    .flatMap(({ properties }) => properties.filter(({ type }) => type === 'colr'))
    .map(({ body }) => body);
  const icc = bodies.find(body => /prof|rICC/.test(fourCc(body, 0)));
  const nclx = bodies.find(body => fourCc(body, 0) === 'nclx');
  return {
    colourChunks: nclx ? { cICP: Uint8Array.of(u16(nclx, 4), u16(nclx, 6), 0, 1) } : {},
    profiles: icc ? [{ kind: 'profile', name: 'colr', data: icc.subarray(4) }] : []
  };
}

export function readHeic(bytes: Uint8Array): Heic {
  const { boxes, rest } = readBoxes(bytes);
  if (/mdat|meta/.test(fourCc(rest, 4))) throw new Problem('damaged');
  // A motion photo's video can follow as a second file, with a type box of its own.
  const second = boxes.findIndex(({ type }, i) => i > 0 && type === 'ftyp');
  const own = second < 0 ? boxes : boxes.slice(0, second);
  const trailer =
    second < 0 ? rest : bytes.subarray(boxes[second].body.byteOffset - bytes.byteOffset - 8);

  const meta = boxesIn(bodyOf(own, 'meta'), 4);
  const { items, primary } = readItems(bytes, meta);
  const picture = new Set([primary.id]);
  const parts = addSources(picture, items);
  if (!parts.some(({ type }) => type === 'hvc1')) {
    const isAvif = parts.some(({ type }) => type === 'av01');
    throw new Problem('unsupported-format', { fact: isAvif ? 'AVIF' : 'HEIF' });
  }
  const alphas = [...items.values()].filter(item => isAlphaOf(item, picture));
  for (const { id } of alphas) picture.add(id);

  const { colourChunks, profiles } = colourOf(parts);
  const blocks = [
    ...profiles,
    ...itemBlocks(items, primary, picture, bytes.length),
    ...boxBlocks([...own, ...meta]),
    ...(bodyOf(own, 'moov').length ? [] : orphanBlocks(bodyOf(own, 'mdat'), items))
  ];
  if (trailer.length) blocks.push({ kind: 'trailer', name: 'trailer', data: trailer });

  // Where the boxes state a turn, EXIF only repeats it.
  const { size, turn } = geometryOf(primary);
  const exifOnlyTurn = turn ? 1 : exifOrientation(blocks);
  return {
    ...turnedSize(size, exifOnlyTurn),
    format: 'heic',
    orientation: turn ?? exifOnlyTurn,
    exifOnlyTurn,
    hasAlpha: alphas.length > 0,
    colourChunks,
    blocks
  };
}
