import { turnedSize } from '@/types/picture';
import { Problem } from '@/types/problem';
import type { Block, ColourChunks, Contents } from '../blocks';
import { fourCc, u32 } from '../bytes';
import { LIMITS } from '../limits';
import { exifOrientation } from '../orientation';
import { ancillaryBlock } from './ancillary';
import { CHUNK_OVERHEAD, COLOUR_TYPE, PNG_SIGNATURE } from './chunks';

export interface Png extends Contents {
  format: 'png';
  isGrey: boolean;
  /** The bodies of IHDR, PLTE and tRNS. */
  header: Uint8Array;
  palette?: Uint8Array;
  transparency?: Uint8Array;
  /** Each run of IDAT chunks as one view, with their lengths and CRCs. */
  runs: Uint8Array[];
}

/** The bit depths that each colour type allows (PNG, table 12). */
const DEPTHS: Record<number, number[] | undefined> = {
  0: [1, 2, 4, 8, 16],
  2: [8, 16],
  3: [1, 2, 4, 8],
  4: [8, 16],
  6: [8, 16]
};
const COLOUR_LENGTHS = { cICP: 4, sRGB: 1, gAMA: 4, cHRM: 32 };

const isColourChunk = (type: string): type is keyof ColourChunks => type in COLOUR_LENGTHS;

function walk(bytes: Uint8Array): {
  chunks: { type: string; body: Uint8Array; isLate: boolean }[];
  runs: Uint8Array[];
  trailer: Uint8Array;
} {
  const chunks = [];
  const runs: Uint8Array[] = [];
  let runStart = 0;
  for (let at = PNG_SIGNATURE.length, end; chunks.length < LIMITS.blocks; at = end) {
    const type = fourCc(bytes, at + 4);
    end = at + CHUNK_OVERHEAD + u32(bytes, at);
    if (end > bytes.length) break;
    if (type === 'IDAT') {
      runStart ||= at;
      continue;
    }
    if (!/^[A-Za-z]{4}$/.test(type)) break;
    if (runStart) runs.push(bytes.subarray(runStart, at));
    runStart = 0;
    const body = bytes.subarray(at + 8, end - 4);
    if (type !== 'IEND' || body.length) chunks.push({ type, body, isLate: runs.length > 0 });
    if (type === 'IEND') return { chunks, runs, trailer: bytes.subarray(end) };
  }
  throw new Problem('damaged');
}

export function readPng(bytes: Uint8Array): Png {
  const { chunks, runs, trailer } = walk(bytes);
  const first = chunks.shift();
  if (first?.type !== 'IHDR' || first.body.length !== 13) throw new Problem('damaged');
  const header = first.body;
  const size = { width: u32(header, 0), height: u32(header, 4) };
  const colourType = header[9];
  if (!runs.length || !size.width || !size.height || !DEPTHS[colourType]?.includes(header[8])) {
    throw new Problem('damaged');
  }
  const isIndexed = !!(colourType & COLOUR_TYPE.palette);
  const isGrey = !(colourType & COLOUR_TYPE.colour);
  const hasChannel = !!(colourType & COLOUR_TYPE.alpha);

  // Decoders ignore a chunk that is repeated, of the wrong length, or after the picture data.
  const blocks: Block[] = [];
  const colourChunks: ColourChunks = {};
  let palette: Uint8Array | undefined;
  let transparency: Uint8Array | undefined;
  for (const { type, body, isLate } of chunks) {
    const { length } = body;
    const keyFits = isIndexed ? length <= (palette?.length ?? 0) / 3 : length === (isGrey ? 2 : 6);
    if (isLate) {
      const block = ancillaryBlock(type, body);
      blocks.push(block.kind === 'profile' ? { ...block, kind: 'unknown' } : block);
    } else if (type === 'PLTE' && isIndexed && !palette && length <= 768 && length % 3 === 0) {
      palette = body;
    } else if (type === 'tRNS' && !hasChannel && !transparency && keyFits) {
      transparency = body;
    } else if (isColourChunk(type) && !colourChunks[type] && length === COLOUR_LENGTHS[type]) {
      colourChunks[type] = body;
    } else {
      blocks.push(ancillaryBlock(type, body));
    }
  }
  if (isIndexed && !palette) throw new Problem('damaged');
  if (trailer.length) blocks.push({ kind: 'trailer', name: 'trailer', data: trailer });

  const orientation = exifOrientation(blocks);
  return {
    ...turnedSize(size, orientation),
    format: 'png',
    orientation,
    exifOnlyTurn: orientation,
    hasAlpha: hasChannel || !!transparency,
    colourChunks,
    blocks,
    isGrey,
    header,
    palette,
    transparency,
    runs
  };
}
