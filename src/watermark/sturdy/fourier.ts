import FFT from 'fft.js';
import type { Breathe } from '@/types/job';
import type { Size } from '@/types/picture';
import type { Point } from '../geometry';
import { createPlane, type Plane } from '../plane';

/** Makes `x` cycles across a tile and `y` down it. `re` and `im` hold its height and phase. */
export interface Wave extends Point {
  re: number;
  im: number;
}

const LINES_PER_BREATH = 32;

export function times(wave: Wave, re: number, im: number): Wave {
  return { x: wave.x, y: wave.y, re: wave.re * re - wave.im * im, im: wave.re * im + wave.im * re };
}

/** Two real rows go through one complex transform, and its symmetry parts them again. */
function transformRowPair(fft: FFT, plane: Plane, y: number, columns: Float32Array[]): void {
  const { width, height, values } = plane;
  const length = 2 * fft.size;
  const pair = new Float32Array(length);
  const both = new Float32Array(length);
  const hasSecond = y + 1 < height;
  for (let from = y * width, to = 0, end = 2 * width; to < end; from++, to += 2) {
    pair[to] = values[from];
    if (hasSecond) pair[to + 1] = values[from + width];
  }
  fft.transform(both, pair);
  for (let x = 0, at = 2 * y, count = columns.length; x < count; x++) {
    const mirror = x === 0 ? 0 : length - 2 * x;
    const re = both[2 * x];
    const im = both[2 * x + 1];
    const mirrorRe = both[mirror];
    const mirrorIm = both[mirror + 1];
    const column = columns[x];
    column[at] = re + mirrorRe;
    column[at + 1] = im - mirrorIm;
    column[at + 2] = im + mirrorIm;
    column[at + 3] = mirrorRe - re;
  }
}

/**
 * The transform of a plane that is padded with zeros to powers of two. It has a column for each of
 * the first `count` horizontal frequencies, with real and imaginary parts in turn.
 */
export async function transform(
  plane: Plane,
  padded: Size,
  count: number,
  breathe: Breathe
): Promise<Float32Array[]> {
  const columns = Array.from({ length: count }, () => new Float32Array(2 * padded.height));
  const across = new FFT(padded.width);
  for (let y = 0; y < plane.height; y += 2) {
    transformRowPair(across, plane, y, columns);
    if (y % LINES_PER_BREATH === 0) await breathe();
  }
  const down = new FFT(padded.height);
  for (let x = 0; x < count; x++) {
    const column = new Float32Array(2 * padded.height);
    down.transform(column, columns[x]);
    columns[x] = column;
    if (x % LINES_PER_BREATH === 0) await breathe();
  }
  return columns;
}

/** One wave along a line, at the middle of each pixel. */
interface Ripple {
  cos: Float32Array;
  sin: Float32Array;
}

function rippleOf(cycles: number, side: number): Ripple {
  const angles = new Float32Array(side).map((_, i) => (2 * Math.PI * cycles * (i + 0.5)) / side);
  return { cos: angles.map(Math.cos), sin: angles.map(Math.sin) };
}

/** Adds waves that share their horizontal frequency, at the cost of one. */
function addWaves(tile: Plane, waves: Wave[], across: Ripple, ripples: Ripple[]): void {
  const { width: side, values } = tile;
  const rowRe = new Float32Array(side);
  const rowIm = new Float32Array(side);
  for (const { y: cycles, re, im } of waves) {
    const { cos, sin } = ripples[Math.abs(cycles)];
    const sign = Math.sign(cycles);
    for (let y = 0; y < side; y++) {
      rowRe[y] += re * cos[y] - im * sign * sin[y];
      rowIm[y] += im * cos[y] + re * sign * sin[y];
    }
  }
  const { cos, sin } = across;
  for (let y = 0, at = 0; y < side; y++) {
    const re = rowRe[y];
    const im = rowIm[y];
    for (let x = 0; x < side; x++, at++) values[at] += re * cos[x] - im * sin[x];
  }
}

/** The sum of the waves over a square tile. Its side need not be a power of two. */
export async function drawWaves(waves: Wave[], side: number, breathe: Breathe): Promise<Plane> {
  const most = Math.max(...waves.map(({ x, y }) => Math.max(x, Math.abs(y))));
  const ripples = Array.from({ length: most + 1 }, (_, cycles) => rippleOf(cycles, side));
  const tile = createPlane({ width: side, height: side });
  for (const cycles of new Set(waves.map(({ x }) => x))) {
    const alike = waves.filter(({ x }) => x === cycles);
    addWaves(tile, alike, ripples[cycles], ripples);
    await breathe();
  }
  return tile;
}
