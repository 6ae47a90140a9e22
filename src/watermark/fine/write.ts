import type { Raster, Rect, Size } from '@/types/picture';
import { bitsOfHex } from '../payload';
import { columnOfBit, placeRuns, REPEATS, rowOfBit, RUN, SYNC } from './layout';

interface FinePlan {
  runs: Rect[];
  /** A run's bits, by row and column. */
  stamp: Uint8Array[];
}

/** `overview` is a reduced copy of the picture, which shows where it is opaque. */
export function planFineMark(size: Size, overview: Raster, payload: string): FinePlan {
  const isOpaque = (x: number, y: number): boolean => {
    const column = Math.floor((x * overview.width) / size.width);
    const row = Math.floor((y * overview.height) / size.height);
    // A job makes alpha 254 opaque, and a resampler can round 255 down to it.
    return overview.channels === 3 || overview.data[(row * overview.width + column) * 4 + 3] >= 254;
  };
  const suits = ({ x, y, width, height }: Rect): boolean =>
    isOpaque(x, y) && isOpaque(x + width - 1, y + height - 1);
  const repeated = bitsOfHex(payload).flatMap(bit => Array<number>(REPEATS).fill(bit));
  const stamp = Array.from({ length: RUN.height }, () => new Uint8Array(RUN.width));
  [...bitsOfHex(SYNC.toString(16)), ...repeated].forEach((bit, i) => {
    stamp[rowOfBit(i)][columnOfBit(i)] = bit;
  });
  return { runs: placeRuns(size, payload, suits), stamp };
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
