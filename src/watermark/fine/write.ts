import type { Raster, Rect, Size } from '@/types/picture';
import { bitsOfHex } from '../payload';
import { columnOfBit, placeRuns, REPEATS, rowOfBit, SYNC } from './layout';

export interface FinePlan {
  runs: Rect[];
  bits: number[];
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
  return {
    runs: placeRuns(size, payload, suits),
    bits: [...bitsOfHex(SYNC.toString(16)), ...repeated]
  };
}

export function writeFineMark({ runs, bits }: FinePlan, band: Raster, top: number): void {
  const { data, width, height, channels } = band;
  for (const run of runs) {
    if (run.y + run.height <= top || run.y >= top + height) continue;
    for (let bit = 0; bit < bits.length; bit++) {
      const row = run.y + rowOfBit(bit) - top;
      if (row < 0 || row >= height) continue;
      const blue = (row * width + run.x + columnOfBit(bit)) * channels + 2;
      if (channels === 3 || data[blue + 1] === 255) data[blue] = (data[blue] & 0xfe) | bits[bit];
    }
  }
}
