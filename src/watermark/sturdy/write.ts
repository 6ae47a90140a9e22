import type { Breathe } from '@/types/job';
import type { Raster, Size } from '@/types/picture';
import type { Plane } from '../plane';
import { drawWaves } from './fourier';
import { strengthOf } from './strength';
import { tileSideOf, wavesOf } from './tile';

export interface SturdyPlan extends Size {
  tile: Plane;
  strength: Plane;
  /** Rounding thresholds. Each row of the picture starts somewhere in the first `DITHER_PERIOD`. */
  dither: Float32Array;
}

// Steps that spread the thresholds evenly over any small patch, so that rounding adds only grain
// too fine to see, and a pattern of less than one level is still there on average.
const DITHER_PERIOD = 151;
const DITHER_ACROSS = 114;
const DITHER_DOWN = 114;

export async function planSturdyMark(
  { width, height }: Size,
  overview: Raster,
  payload: string,
  breathe: Breathe
): Promise<SturdyPlan> {
  const strength = await strengthOf(overview, tileSideOf({ width, height }), breathe);
  await breathe();
  const tile = await drawWaves(wavesOf(payload), tileSideOf({ width, height }), breathe);
  const dither = new Float32Array(width + DITHER_PERIOD).map(
    (_, x) => (((x * DITHER_ACROSS) % DITHER_PERIOD) + 0.5) / DITHER_PERIOD
  );
  return { width, height, tile, strength, dither };
}

function repeatRow({ width, values }: Plane, row: number, out: Float32Array): void {
  for (let x = 0; x < out.length; x += width) {
    out.set(values.subarray(row * width, row * width + Math.min(width, out.length - x)), x);
  }
}

function stretchRow({ width, values }: Plane, row: number, out: Float32Array): void {
  const step = width / out.length;
  for (let x = 0, from = row * width + step / 2, end = out.length; x < end; x++, from += step) {
    out[x] = values[from | 0];
  }
}

function markRow(
  samples: Uint8ClampedArray,
  channels: number,
  pattern: Float32Array,
  strengths: Float32Array,
  dither: Float32Array
): void {
  for (let x = 0, width = pattern.length; x < width; x++) {
    const change = ((pattern[x] * strengths[x] + dither[x] + 64) | 0) - 64;
    if (change === 0) continue;
    const at = x * channels;
    if (channels === 4 && samples[at + 3] === 0) continue;
    samples[at] += change;
    samples[at + 1] += change;
    samples[at + 2] += change;
  }
}

export function writeSturdyMark(plan: SturdyPlan, band: Raster, top: number): void {
  const { tile, strength, dither } = plan;
  const { data, width, channels } = band;
  const rowBytes = width * channels;
  const pattern = new Float32Array(width);
  const strengths = new Float32Array(width);
  let stretched = -1;
  for (let y = top; y < top + band.height; y++) {
    const strengthRow = Math.floor(((y + 0.5) * strength.height) / plan.height);
    if (strengthRow !== stretched) stretchRow(strength, (stretched = strengthRow), strengths);
    repeatRow(tile, y % tile.height, pattern);
    const row = new Uint8ClampedArray(
      data.buffer,
      data.byteOffset + (y - top) * rowBytes,
      rowBytes
    );
    markRow(row, channels, pattern, strengths, dither.subarray((y * DITHER_DOWN) % DITHER_PERIOD));
  }
}
