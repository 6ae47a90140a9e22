import { seededRandom } from '@/watermark/random';
import { join, u16, u32 } from '../support/containers/bytes';

const EDGES = [0, 1, 2, 7, 8, 0x7f, 0xff, 0x7fff, 0xffff, 0x7fffffff, 0xffffffff];
const MARKERS = [
  0x00, 0xc0, 0xc2, 0xc4, 0xd0, 0xd8, 0xd9, 0xda, 0xdb, 0xdd, 0xe0, 0xe1, 0xe2, 0xff
];

/** The same case number always gives the same file. */
export function mutate(seeds: Uint8Array[], caseNumber: number): Uint8Array {
  const random = seededRandom(Math.imul(caseNumber + 1, 0x9e3779b1));
  const below = (limit: number) => Math.floor(random() * limit);
  const oneOf = <Item>(list: Item[]) => list[below(list.length)];
  const pieceOf = (source: Uint8Array, from = below(source.length)) =>
    source.subarray(from, from + 1 + below(300));

  let file = join(oneOf(seeds));
  for (let left = 1 + below(4); left > 0; left--) {
    // In a large file the structure is at the two ends.
    const reach = Math.min(file.length, oneOf([2000, 60_000, Infinity, Infinity]));
    const at = below(3) ? below(reach) : file.length - 1 - below(reach);
    const splice = (removed: number, added: Uint8Array | number[]) =>
      join(file.subarray(0, at), added, file.subarray(at + removed));
    // Most changes keep the length, so that the parsers get past the framing.
    file = oneOf([
      () => splice(1, [file[at] ^ (1 << below(8))]),
      () => splice(1, [below(256)]),
      () => splice(1, [file[at] + oneOf([-1, 1])]),
      () => splice(1, [oneOf(EDGES)]),
      () => splice(2, u16(oneOf(EDGES))),
      () => splice(4, u32(oneOf([...EDGES, below(file.length)]))),
      () => splice(2, [0xff, oneOf(MARKERS)]),
      (piece = pieceOf(file)) => splice(piece.length, piece),
      () =>
        oneOf([splice(1 + below(40), []), splice(0, pieceOf(oneOf(seeds))), file.subarray(0, at)])
    ])();
  }
  return file;
}
