import type { Breathe } from '@/types/job';
import type { Size } from '@/types/picture';
import { areaOf, type Point } from '../geometry';
import { blur, createPlane, type Plane } from '../plane';
import { transform } from './fourier';

/** A row for each horizontal frequency from 0 to 1/2, with the vertical ones from -1/2 to 1/2. */
export interface Spectrum {
  magnitude: Plane;
  /** The mean magnitude around each frequency. */
  noise: Plane;
}

/**
 * In units of noise. A fence or a fabric has a few huge peaks, and capped they cannot outvote the
 * mark's hundreds of small ones.
 */
export const PEAK_CAP = 3;

/** The mean square of noise whose mean magnitude is 1. */
export const NOISE_POWER = 4 / Math.PI;

const NOISE_RADIUS = 12;
const PADDING = 1.5;
const PADDED_PIXELS = 2 ** 18;

/** Padding samples the spectrum finely enough to catch each peak, as far as time allows. */
function paddedSize(size: Size): Size {
  const [width, height] = [size.width, size.height].map(side => 2 ** Math.ceil(Math.log2(side)));
  const padded = { width, height };
  for (const axis of ['width', 'height'] as const) {
    if (padded[axis] < PADDING * size[axis] && areaOf(padded) < PADDED_PIXELS) padded[axis] *= 2;
  }
  return padded;
}

function storeMagnitudes(column: Float32Array, { width, values }: Plane, row: number): void {
  const { sqrt } = Math;
  const half = width / 2;
  for (let y = 0, first = row * width; y < width; y++) {
    const re = column[2 * y];
    const im = column[2 * y + 1];
    values[first + (y ^ half)] = sqrt(re * re + im * im);
  }
}

export async function spectrumOf(residual: Plane, breathe: Breathe): Promise<Spectrum> {
  const padded = paddedSize(residual);
  const columns = await transform(residual, padded, padded.width / 2, breathe);
  const magnitude = createPlane({ width: padded.height, height: columns.length });
  await breathe();
  columns.forEach((column, row) => storeMagnitudes(column, magnitude, row));
  await breathe();
  return { magnitude, noise: blur(magnitude, NOISE_RADIUS) };
}

/** Infinite for a wave that is too fine for the pixels, and in a picture with no detail at all. */
export function noiseAt({ noise }: Spectrum, { x, y }: Point, tileSide: number): number {
  const row = Math.round((2 * noise.height * x) / tileSide);
  const column = Math.round(noise.width * (y / tileSide + 0.5));
  const isShown = row < noise.height && column >= 0 && column < noise.width;
  const level = isShown ? noise.values[row * noise.width + column] : 0;
  return level > 0 ? level : Infinity;
}
