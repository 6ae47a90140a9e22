import type { Rect, Size } from '@/types/picture';
import { seededRandom } from '../random';

export const SYNC = 0x1acffc1d;
export const SYNC_BITS = 32;
export const REPEATS = 3;
export const BLOCK = 8;
export const CELL = 128;
export const RUN: Size = { width: 5 * BLOCK, height: BLOCK };

const DRAWS = 16;

/** Bits fill the run block by block, and each block row by row. */
export const columnOfBit = (bit: number): number => (bit >> 6) * BLOCK + (bit & 7);
export const rowOfBit = (bit: number): number => (bit >> 3) & 7;

/** One run for each cell that has room: the first of a few seeded draws that `suits`. */
export function placeRuns(size: Size, payload: string, suits: (run: Rect) => boolean): Rect[] {
  const watermarkId = payload.slice(1, 9);
  const random = seededRandom(parseInt(watermarkId, 16));
  const draw = (slack: number): number =>
    BLOCK * Math.floor(random() * (Math.floor(slack / BLOCK) + 1));
  const runs: Rect[] = [];
  for (let top = 0; top + RUN.height <= size.height; top += CELL) {
    for (let left = 0; left + RUN.width <= size.width; left += CELL) {
      for (let tries = 0; tries < DRAWS; tries++) {
        const x = left + draw(Math.min(CELL, size.width - left) - RUN.width);
        const y = top + draw(Math.min(CELL, size.height - top) - RUN.height);
        const run = { x, y, width: RUN.width, height: RUN.height };
        if (suits(run)) {
          runs.push(run);
          break;
        }
      }
    }
  }
  return runs;
}
