import type { Breathe } from '@/types/job';
import type { Raster, Rect, Size } from '@/types/picture';
import { bitsOfHex } from '../payload';
import { columnOfBit, placeRuns, REPEATS, rowOfBit, RUN, SYNC } from './layout';

interface FinePlan {
  runs: Rect[];
  /** A run's bits, by row and column. */
  stamp: Uint8Array[];
}

function isOpaque(run: Rect, size: Size, { width, height, channels, data }: Raster): boolean {
  if (channels === 3) return true;
  const right = ((run.x + run.width) * width) / size.width;
  const bottom = ((run.y + run.height) * height) / size.height;
  for (let y = Math.floor((run.y * height) / size.height); y < bottom; y++) {
    for (let x = Math.floor((run.x * width) / size.width); x < right; x++) {
      // A resampler can round 255 down.
      if (data[(y * width + x) * 4 + 3] < 254) return false;
    }
  }
  return true;
}

/** `overview` is a reduced copy of the picture, which shows where it is opaque. */
export async function planFineMark(
  size: Size,
  overview: Raster,
  payload: string,
  breathe: Breathe
): Promise<FinePlan> {
  const runs: Rect[] = [];
  for (const run of placeRuns(size, payload, slot => isOpaque(slot, size, overview))) {
    if (run) runs.push(run);
    await breathe();
  }
  const repeated = bitsOfHex(payload).flatMap(bit => Array<number>(REPEATS).fill(bit));
  const stamp = Array.from({ length: RUN.height }, () => new Uint8Array(RUN.width));
  [...bitsOfHex(SYNC.toString(16)), ...repeated].forEach((bit, i) => {
    stamp[rowOfBit(i)][columnOfBit(i)] = bit;
  });
  return { runs, stamp };
}

export function writeFineMark({ runs, stamp }: FinePlan, band: Raster, top: number): void {
  const { data, width, channels } = band;
  const bottom = top + band.height;
  for (const run of runs.filter(({ y, height }) => y < bottom && y + height > top)) {
    for (let y = Math.max(top, run.y); y < Math.min(bottom, run.y + run.height); y++) {
      const bits = stamp[y - run.y];
      let blue = ((y - top) * width + run.x) * channels + 2;
      for (let x = 0, end = run.width; x < end; x++, blue += channels) {
        if (channels === 3 || data[blue + 1] === 255) data[blue] = (data[blue] & 0xfe) | bits[x];
      }
    }
  }
}
