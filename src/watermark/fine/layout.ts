import type { Rect, Size } from '@/types/picture';
import { overlapOf, wholeOf } from '../geometry';
import { seededRandom } from '../random';

export const SYNC = 0x1acffc1d;
export const SYNC_BITS = 32;
export const REPEATS = 3;
export const BLOCK = 8;
export const CELL = 128;
export const RUN: Size = { width: 5 * BLOCK, height: BLOCK };

/** A prime above a cell's count of rows or columns, so that steps of it reach every slot. */
const SLOT_STEP = 101;

/** Bits fill the run block by block, and each block row by row. */
export const columnOfBit = (bit: number): number => (bit >> 6) * BLOCK + (bit & 7);
export const rowOfBit = (bit: number): number => (bit >> 3) & 7;

type Suits = (run: Rect) => boolean;

/** From the drawn slot on, the first that suits. */
function runIn(cell: Rect, draw: number, suits: Suits): Rect | null {
  const across = Math.floor((cell.width - RUN.width) / BLOCK) + 1;
  const slots = across * Math.floor(cell.height / BLOCK);
  for (let tries = 0; tries < slots; tries++) {
    const slot = (Math.floor(draw * slots) + tries * SLOT_STEP) % slots;
    const x = cell.x + BLOCK * (slot % across);
    const y = cell.y + BLOCK * Math.floor(slot / across);
    const run = { x, y, width: RUN.width, height: RUN.height };
    if (suits(run)) return run;
  }
  return null;
}

/** For each cell in turn, its run, or null where no slot suits. */
export function* placeRuns(size: Size, payload: string, suits: Suits): Generator<Rect | null> {
  const watermarkId = payload.slice(1, 9);
  const random = seededRandom(parseInt(watermarkId, 16));
  for (let y = 0; y + RUN.height <= size.height; y += CELL) {
    for (let x = 0; x + RUN.width <= size.width; x += CELL) {
      yield runIn(overlapOf({ x, y, width: CELL, height: CELL }, wholeOf(size)), random(), suits);
    }
  }
}
