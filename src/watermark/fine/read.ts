import type { Breathe } from '@/types/job';
import type { PixelSource, Raster, Rect, Size } from '@/types/picture';
import type { MarkReading } from '@/types/watermark';
import { clamp, type Point } from '../geometry';
import { hexOfBits, PAYLOAD_BITS, unpackPayload } from '../payload';
import { readView } from '../plane';
import { BLOCK, CELL, columnOfBit, REPEATS, rowOfBit, RUN, SYNC, SYNC_BITS } from './layout';

export interface FineReading extends MarkReading {
  layer: 'fine';
  /** The corner of a run that holds the payload. */
  run: Point;
}

/** Holds a whole cell, wherever a crop has put the grid. */
const WINDOW = 2 * CELL;

/** As shares of the width and height. */
const WINDOW_CENTRES = [
  [0.5, 0.5],
  [0.2, 0.2],
  [0.8, 0.8],
  [0.8, 0.2],
  [0.2, 0.8]
];

function windowsOf(size: Size): Rect[] {
  const width = Math.min(WINDOW, size.width);
  const height = Math.min(WINDOW, size.height);
  return WINDOW_CENTRES.map(([across, down]) => ({
    x: clamp(Math.round(size.width * across - width / 2), 0, size.width - width),
    y: clamp(Math.round(size.height * down - height / 2), 0, size.height - height),
    width,
    height
  })).filter(({ x, y }, i, all) => all.findIndex(other => other.x === x && other.y === y) === i);
}

/** The corners of the whole runs whose sync pattern has at most one wrong bit. */
function findRuns({ data, width, height, channels }: Raster): Point[] {
  const syncRows = SYNC_BITS / BLOCK;
  const columns = width - RUN.width + BLOCK;
  const sync = SYNC;
  const patterns = new Int32Array(width);
  const runs: Point[] = [];
  for (let y = 0; y < height - RUN.height + syncRows; y++) {
    let lastEight = 0;
    for (let x = 0, blue = y * width * channels + 2; x < columns; x++, blue += channels) {
      lastEight = ((lastEight << 1) & 0xff) | (data[blue] & 1);
      const wrong = (patterns[x] = (patterns[x] << 8) | lastEight) ^ sync;
      if ((wrong & (wrong - 1)) === 0) runs.push({ x: x + 1 - BLOCK, y: y + 1 - syncRows });
    }
  }
  return runs.filter(run => run.x >= 0 && run.y >= 0);
}

function vote({ data, width, channels }: Raster, runs: Point[]): string {
  const ones = Array<number>(PAYLOAD_BITS).fill(0);
  for (const { x, y } of runs) {
    for (let i = 0; i < PAYLOAD_BITS * REPEATS; i++) {
      const pixel = (y + rowOfBit(SYNC_BITS + i)) * width + x + columnOfBit(SYNC_BITS + i);
      ones[Math.floor(i / REPEATS)] += data[pixel * channels + 2] & 1;
    }
  }
  return hexOfBits(ones.map(count => Number(2 * count > runs.length * REPEATS)));
}

/** `source` must give the stored samples, with no colour conversion. */
export async function readFineMark(
  source: PixelSource,
  breathe: Breathe
): Promise<FineReading | null> {
  for (const window of windowsOf(source)) {
    const raster = await readView(source, window, window);
    await breathe();
    const runs = findRuns(raster);
    // Each run alone first, as a collage can hold runs of two payloads.
    const ballots = [...runs.map(run => [run]), ...(runs.length > 1 ? [runs] : [])];
    for (const voters of ballots) {
      const payload = vote(raster, voters);
      if (unpackPayload(payload)) {
        const run = { x: window.x + voters[0].x, y: window.y + voters[0].y };
        return { payload, layer: 'fine', run };
      }
      await breathe();
    }
  }
  return null;
}
