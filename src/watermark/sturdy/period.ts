import type { Breathe } from '@/types/job';
import { peakOffset } from '../geometry';
import { blur, createPlane, detailOf } from '../plane';
import { NOISE_POWER, PEAK_CAP, type Spectrum } from './spectrum';
import { carriers } from './tile';

// A repeated tile puts its power on a square lattice of frequencies. The lattice's spacing gives
// the tile's side in the copy, whatever the payload, the crop or the turn.

const MIN_PERIOD = 15;

/** Periods are tried in even steps of the number of tiles along the view's long side. */
const MIN_TILES = 1.5;
const TILES_STEP = 0.015;
const STEPS_PER_BREATH = 256;

/** In steps. A peak is measured against the scores around it, and smoothed to find its middle. */
const BASELINE_RADIUS = 60;
const PEAK_RADIUS = 2;

function latticeScore(spectrum: Spectrum, xs: Int8Array, ys: Int8Array, side: number): number {
  const { width, height, values: magnitude } = spectrum.magnitude;
  const noise = spectrum.noise.values;
  const rowsPerCycle = (2 * height) / side;
  const columnsPerCycle = width / side;
  const middle = width / 2 + 0.5;
  const cap = PEAK_CAP;
  let power = 0;
  let shown = 0;
  for (let i = 0, count = xs.length; i < count; i++) {
    const row = (xs[i] * rowsPerCycle + 0.5) | 0;
    const column = ys[i] * columnsPerCycle + middle;
    if (row >= height || column < 0 || column >= width) continue;
    const at = row * width + (column | 0);
    const ratio = magnitude[at] / noise[at];
    power += ratio < cap ? ratio * ratio : cap * cap;
    shown++;
  }
  return (power - shown * NOISE_POWER) / Math.sqrt(shown);
}

/** Tile sides in pixels, the likeliest first. */
export async function findPeriods(
  spectrum: Spectrum,
  longSide: number,
  breathe: Breathe
): Promise<number[]> {
  const xs = Int8Array.from(carriers(), ({ x }) => x);
  const ys = Int8Array.from(carriers(), ({ y }) => y);
  const sideAt = (step: number): number => longSide / (MIN_TILES + step * TILES_STEP);
  const steps = Math.ceil((longSide / MIN_PERIOD - MIN_TILES) / TILES_STEP);
  const raw = createPlane({ width: steps, height: 1 });
  for (let step = 0; step < steps; step++) {
    if (step % STEPS_PER_BREATH === 0) await breathe();
    raw.values[step] = latticeScore(spectrum, xs, ys, sideAt(step));
  }
  const scores = blur(blur(detailOf(raw, BASELINE_RADIUS), PEAK_RADIUS), PEAK_RADIUS).values;
  return [...scores.keys()]
    .filter(step => scores[step] > scores[step - 1] && scores[step] >= scores[step + 1])
    .sort((a, b) => scores[b] - scores[a])
    .map(step => sideAt(step + peakOffset(scores[step - 1], scores[step], scores[step + 1])));
}
