import type { Breathe } from '@/types/job';
import { peakOffset, type Point } from '../geometry';
import { blur, createPlane, type Plane } from '../plane';
import { spectrumOf } from './fourier';
import { carriers } from './tile';

// A repeated tile puts its power on a square lattice of frequencies. The lattice's spacing gives
// the tile's size in the copy, whatever the payload, the crop or the turn.

/** A row for each horizontal frequency from 0 to 1/2, with the vertical ones from -1/2 to 1/2. */
export interface Powers {
  power: Plane;
  /** The mean power around each frequency. */
  noise: Plane;
}

export interface Period {
  /** The tile's side, in pixels. */
  side: number;
  /** How far its lattice stands above the noise, in standard deviations. */
  score: number;
}

const MIN_PERIOD = 14;
const MIN_TILES = 1.5;
const TILES_STEP = 0.02;
const NOISE_RADIUS = 10;
const PADDING = 1.1;

/** A fence or a fabric has a few huge peaks. Capped, they cannot outvote hundreds of small ones. */
const PEAK_CAP = 6;

const paddedLength = (length: number): number => 2 ** Math.ceil(Math.log2(length * PADDING));

function storePower(column: Float32Array, { width, values }: Plane, row: number): void {
  const half = width / 2;
  for (let y = 0, first = row * width; y < width; y++) {
    const re = column[2 * y];
    const im = column[2 * y + 1];
    values[first + (y ^ half)] = re * re + im * im;
  }
}

export async function powersOf(residual: Plane, breathe: Breathe): Promise<Powers> {
  const padded = { width: paddedLength(residual.width), height: paddedLength(residual.height) };
  const columns = await spectrumOf(residual, padded, padded.width / 2, breathe);
  const power = createPlane({ width: padded.height, height: columns.length });
  columns.forEach((column, row) => storePower(column, power, row));
  await breathe();
  return { power, noise: blur(power, NOISE_RADIUS) };
}

/** Infinite for a wave that is too fine for pixels of this size. */
export function noiseAt({ noise }: Powers, { x, y }: Point, side: number): number {
  const row = Math.round((2 * noise.height * x) / side);
  const column = Math.round(noise.width * (y / side + 0.5));
  const isShown = row < noise.height && column >= 0 && column < noise.width;
  const level = isShown ? noise.values[row * noise.width + column] : 0;
  return level > 0 ? level : Infinity;
}

function latticeScore(powers: Powers, xs: Int8Array, ys: Int8Array, side: number): number {
  const { width, height, values: power } = powers.power;
  const noise = powers.noise.values;
  const rowsPerCycle = (2 * height) / side;
  const columnsPerCycle = width / side;
  const middle = width / 2 + 0.5;
  const cap = PEAK_CAP;
  let sum = 0;
  let shown = 0;
  for (let i = 0, count = xs.length; i < count; i++) {
    const row = (xs[i] * rowsPerCycle + 0.5) | 0;
    const column = ys[i] * columnsPerCycle + middle;
    if (row >= height || column < 0 || column >= width) continue;
    const at = row * width + (column | 0);
    const ratio = power[at] / noise[at];
    if (ratio > 0) sum += ratio < cap ? ratio : cap;
    shown++;
  }
  return (sum - shown) / Math.sqrt(shown);
}

/** Every tile size that scores better than its neighbours, the best first. */
export async function findPeriods(
  powers: Powers,
  longSide: number,
  breathe: Breathe
): Promise<Period[]> {
  const xs = Int8Array.from(carriers(), ({ x }) => x);
  const ys = Int8Array.from(carriers(), ({ y }) => y);
  const sideAt = (step: number): number => longSide / (MIN_TILES + step * TILES_STEP);
  const scores: number[] = [];
  for (let step = 0; sideAt(step) >= MIN_PERIOD; step++) {
    if (step % 256 === 0) await breathe();
    scores.push(latticeScore(powers, xs, ys, sideAt(step)));
  }
  return scores
    .flatMap((score, step) => {
      const [before, after] = [scores[step - 1], scores[step + 1]];
      if (!(score > before && score >= after)) return [];
      return { side: sideAt(step + peakOffset(before, score, after)), score };
    })
    .sort((a, b) => b.score - a.score);
}
