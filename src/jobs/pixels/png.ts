import { Inflate } from 'pako';
import * as UPNG from 'upng-js';
import { concat, split, u32 } from '@/formats/bytes';
import { COLOUR_TYPE } from '@/formats/png/chunks';
import type { Png } from '@/formats/png/read';
import { rewrite } from '@/formats/rewrite';
import type { Breathe } from '@/types/job';
import type { Raster } from '@/types/picture';
import { Problem } from '@/types/problem';
import { UNFILTERS } from './unfilter';

/** Compressed bytes between two pauses: about 10 ms on Hermes. */
const INFLATE_BYTES = 32_768;
const ROWS_PER_PAUSE = 8;
const ZLIB_HEADER_BYTES = 2;

/** The bodies of the IDAT chunks, joined. */
function zlibStreamOf({ runs }: Png): Uint8Array {
  const bodies: Uint8Array[] = [];
  for (const run of runs) {
    for (let at = 0; at < run.length; at += 12 + u32(run, at)) {
      bodies.push(run.subarray(at + 8, at + 8 + u32(run, at)));
    }
  }
  return concat(bodies);
}

/** It skips zlib's checksum, a third of the cost, since the codec has only just made the bytes. */
async function inflate(png: Png, length: number, breathe: Breathe): Promise<Uint8Array> {
  const inflater = new Inflate({ raw: true, chunkSize: length + 1 });
  const slices = split(zlibStreamOf(png).subarray(ZLIB_HEADER_BYTES), INFLATE_BYTES);
  for (const slice of slices) {
    inflater.push(slice);
    await breathe();
  }
  const { result } = inflater;
  if (typeof result !== 'object' || result.length !== length) throw new Problem('decode-failed');
  return result;
}

function highBytes(samples: Uint8Array): Uint8Array {
  const data = new Uint8Array(samples.length / 2);
  for (let at = 0, end = data.length; at < end; at++) data[at] = samples[2 * at];
  return data;
}

async function decodeTruecolour(png: Png, depth: number, breathe: Breathe): Promise<Raster> {
  const { width, height } = png;
  const channels = png.hasAlpha ? 4 : 3;
  const pixelBytes = (channels * depth) / 8;
  const rowBytes = width * pixelBytes;
  const filtered = await inflate(png, (1 + rowBytes) * height, breathe);

  const samples = new Uint8Array(rowBytes * height);
  let above: Uint8Array = new Uint8Array(rowBytes);
  for (let y = 0, at = 0; y < height; y++, at += 1 + rowBytes) {
    const row = filtered.subarray(at + 1, at + 1 + rowBytes);
    UNFILTERS[filtered[at]](row, above, pixelBytes);
    samples.set(row, y * rowBytes);
    above = row;
    if (y % ROWS_PER_PAUSE === 0) await breathe();
  }
  return { width, height, channels, data: depth === 16 ? highBytes(samples) : samples };
}

/**
 * Decodes a piece that the codec made. upng-js reads every kind of PNG, but it cannot pause, and
 * on Hermes it takes twice as long over the plain RGB and RGBA rows that photos come as.
 */
export async function decodePng(png: Png, breathe: Breathe): Promise<Raster> {
  const [depth, colourType, , , interlaced] = png.header.subarray(8);
  const truecolour = (colourType & ~COLOUR_TYPE.alpha) === COLOUR_TYPE.colour;
  if (truecolour && !interlaced && !png.transparency) return decodeTruecolour(png, depth, breathe);

  const image = UPNG.decode(concat(rewrite(png, { colourFrom: null })).buffer as ArrayBuffer);
  const data = new Uint8Array(UPNG.toRGBA8(image)[0]);
  return { width: image.width, height: image.height, channels: 4, data };
}
