import type { Breathe } from '@/types/job';
import type { PixelSource, Raster, Rect, Size } from '@/types/picture';
import type { MarkReading } from '@/types/watermark';
import { clamp, type Point, scaled, wholeOf } from '../geometry';
import { hexOfBits, PAYLOAD_BITS, unpackPayload } from '../payload';
import { blur, createPlane, indexOfLargest, type Plane, quantileOf, readView } from '../plane';
import { BLOCK, CELL, columnOfBit, REPEATS, rowOfBit, RUN, SYNC, SYNC_BITS } from './layout';

export interface FineReading extends MarkReading {
  layer: 'fine';
  /** The corner of a run that holds the payload. */
  run: Point;
}

/** Holds a whole cell, wherever a crop has put the grid. */
const WINDOW = 2 * CELL;

/** A window meets no more cells than this. */
const MOST_RUNS = 9;

/** As shares of the width and height. */
const WINDOW_CENTRES: Point[] = [
  { x: 0.5, y: 0.5 },
  { x: 0.2, y: 0.2 },
  { x: 0.8, y: 0.8 },
  { x: 0.8, y: 0.2 },
  { x: 0.2, y: 0.8 }
];

function windowAround(centre: Point, size: Size): Rect {
  const width = Math.min(WINDOW, size.width);
  const height = Math.min(WINDOW, size.height);
  return {
    x: clamp(Math.round(size.width * centre.x - width / 2), 0, size.width - width),
    y: clamp(Math.round(size.height * centre.y - height / 2), 0, size.height - height),
    width,
    height
  };
}

function alphaOf(raster: Raster): Plane {
  const { data, channels } = raster;
  const alpha = createPlane(raster);
  const values = alpha.values.fill(255);
  if (channels === 4) for (let i = 0; i < values.length; i++) values[i] = data[4 * i + 3];
  return alpha;
}

async function mostOpaquePoint(source: PixelSource): Promise<Point> {
  const overview = await readView(source, wholeOf(source), scaled(source, 2 / CELL));
  const { width, height, values } = blur(blur(alphaOf(overview), 1), 1);
  const at = indexOfLargest(values);
  return { x: ((at % width) + 0.5) / width, y: (Math.floor(at / width) + 0.5) / height };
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

function readWindow(raster: Raster, corner: Point): FineReading | null {
  const runs = findRuns(raster).slice(0, MOST_RUNS);
  // Each run alone first, as a collage can hold runs of two payloads.
  for (const voters of [...runs.map(run => [run]), runs]) {
    const payload = vote(raster, voters);
    if (unpackPayload(payload)) {
      const run = { x: corner.x + voters[0].x, y: corner.y + voters[0].y };
      return { payload, layer: 'fine', run };
    }
  }
  return null;
}

/** `source` must give the stored samples, with no colour conversion. */
export async function readFineMark(
  source: PixelSource,
  breathe: Breathe
): Promise<FineReading | null> {
  const seen: Rect[] = [];
  let hasTransparency = false;

  async function lookAround(centre: Point): Promise<FineReading | null> {
    const window = windowAround(centre, source);
    if (seen.some(({ x, y }) => x === window.x && y === window.y)) return null;
    seen.push(window);
    const raster = await readView(source, window, window);
    await breathe();
    hasTransparency ||= raster.channels === 4 && quantileOf(alphaOf(raster).values, 0) < 255;
    return readWindow(raster, window);
  }

  for (const centre of WINDOW_CENTRES) {
    const reading = await lookAround(centre);
    if (reading) return reading;
  }
  // A cut-out can lie wholly between the usual windows.
  return hasTransparency ? lookAround(await mostOpaquePoint(source)) : null;
}
