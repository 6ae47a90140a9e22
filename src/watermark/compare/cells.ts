import type { Breathe } from '@/types/job';
import { createPlane, type Plane, quantileOf } from '../plane';

/** Pictures are compared in squares of this side. */
export const CELL = 4;

/** The squared error that saving leaves in a flat cell, and its growth with squared contrast. */
const FLAT_ERROR = 2;
const ERROR_PER_CONTRAST = 0.02;
const ROUGHEST_COPY = 3;

function gapsOf(a: Plane, b: Plane, shift: number, cells: Plane): void {
  const { width, height, values: first } = a;
  const second = b.values;
  const sums = cells.values;
  const share = 1 / (3 * CELL * CELL);
  const side = CELL;
  const columns = shift === 1 ? width - 1 : width;
  const rows = shift === width ? height - 1 : height;
  for (let y = 0; y < rows; y++) {
    let cell = Math.floor(y / side) * cells.width;
    for (let at = y * width, end = at + columns; at < end; cell++) {
      let sum = 0;
      for (const stop = at + side < end ? at + side : end; at < stop; at++) {
        const gap = first[at] - second[at + shift];
        sum += gap * gap;
      }
      sums[cell] += sum * share;
    }
  }
}

const cellsFor = ({ width, height }: Plane): Plane =>
  createPlane({ width: width / CELL, height: height / CELL });

/** The mean squared difference in each cell, over red, green and blue. */
export function errorOf(a: Plane[], b: Plane[]): Plane {
  const cells = cellsFor(a[0]);
  a.forEach((plane, channel) => gapsOf(plane, b[channel], 0, cells));
  return cells;
}

/** The mean squared step from a pixel to its neighbours in each cell. */
export function contrastOf(picture: Plane[]): Plane {
  const cells = cellsFor(picture[0]);
  for (const plane of picture) {
    gapsOf(plane, plane, 1, cells);
    gapsOf(plane, plane, plane.width, cells);
  }
  return cells;
}

/** Each cell's error, as a multiple of what saving and resizing explain in this copy. */
export async function surpriseOf(stored: Plane[], copy: Plane[], breathe: Breathe): Promise<Plane> {
  const error = errorOf(stored, copy);
  await breathe();
  const contrast = contrastOf(stored).values;
  await breathe();
  const ratios = error.values.map(
    (value, i) => value / (FLAT_ERROR + ERROR_PER_CONTRAST * contrast[i])
  );
  const roughness = Math.min(ROUGHEST_COPY, Math.max(1, 2 * quantileOf(ratios, 0.5)));
  return { ...error, values: ratios.map(ratio => ratio / roughness) };
}
