import type { Breathe } from '@/types/job';
import type { PixelSource, Size } from '@/types/picture';
import { placeRuns } from '../fine/layout';
import {
  areaOf,
  mapRect,
  overlapOf,
  type Point,
  reverseOf,
  scaled,
  scaleToFit,
  type Turn,
  turned,
  TURNS,
  wholeOf
} from '../geometry';
import { brightnessOf, capped, detailOf, type Plane, readView } from '../plane';
import type { Reading } from '../read';
import { tileSideOf } from '../sturdy/tile';

/** A point of the copy is at `turned(point, turn) * scale + offset` in the protected picture. */
export interface Placement {
  turn: Turn;
  scale: number;
  offset: Point;
}

/** A mark repeats, so it tells the turn and the scale but leaves a choice of offsets. */
interface Choices extends Omit<Placement, 'offset'> {
  offsets: Point[];
}

/** The two pictures must share this much of the smaller one. */
const MIN_SHARED = 0.3;
const SKETCH_PIXELS = 12_000;
const MAX_SKETCH_PIXELS = 100_000;
const PROBES = 1500;

/** Detail counts up to this many levels, so that a caption's edges cannot outvote a soft photo. */
const DETAIL_CAP = 3;

export function toStored(point: Point, { turn, scale, offset }: Placement): Point {
  const { x, y } = turned(point, turn);
  return { x: x * scale + offset.x, y: y * scale + offset.y };
}

export function toCopy({ x, y }: Point, { turn, scale, offset }: Placement): Point {
  return turned({ x: (x - offset.x) / scale, y: (y - offset.y) / scale }, reverseOf(turn));
}

function choicesOf(reading: Reading, copy: Size, stored: Size): Choices {
  if (reading.layer === 'fine') {
    const { payload, run } = reading;
    const runs = placeRuns(stored, payload, () => true);
    const offsets = runs.map(({ x, y }) => ({ x: x - run.x, y: y - run.y }));
    return { turn: TURNS[0], scale: 1, offsets: [{ x: 0, y: 0 }, ...offsets] };
  }
  const { turn, shift } = reading;
  const side = tileSideOf(stored);
  const scale = side / reading.tileSide;
  const offset = { x: shift.x * side, y: shift.y * side };
  const reach = mapRect(wholeOf(copy), point => toStored(point, { turn, scale, offset }));
  const steps = (start: number, length: number, limit: number): number[] => {
    const first = Math.ceil(-(start + length) / side);
    return Array.from({ length: Math.ceil((limit + length) / side) }, (_, i) => (first + i) * side);
  };
  const offsets = steps(reach.y, reach.height, stored.height).flatMap(y =>
    steps(reach.x, reach.width, stored.width).map(x => ({ x: offset.x + x, y: offset.y + y }))
  );
  return { turn, scale, offsets };
}

async function sketchOf(source: PixelSource, size: Size, breathe: Breathe): Promise<Plane> {
  const raster = await readView(source, wholeOf(source), size);
  await breathe();
  return capped(detailOf(brightnessOf(raster), 2), DETAIL_CAP);
}

/** `probes` holds x, y and the copy's detail there, in turn. */
function agreementOf(probes: Float32Array, sketch: Plane, left: number, top: number): number {
  const { width, height, values } = sketch;
  let sum = 0;
  for (let i = 0, end = probes.length; i < end; i += 3) {
    const x = probes[i] + left;
    const y = probes[i + 1] + top;
    if (x >= 0 && y >= 0 && x < width && y < height) {
      // The small constant settles a featureless picture on the offset that shares the most.
      sum += probes[i + 2] * values[(y | 0) * width + (x | 0)] + 0.02;
    }
  }
  return sum;
}

/** The likeliest placement. Whether the two pictures really are alike there is not judged here. */
export async function lineUp(
  stored: PixelSource,
  copy: PixelSource,
  reading: Reading,
  storedSize: Size,
  breathe: Breathe
): Promise<Placement | null> {
  const { turn, scale, offsets } = choicesOf(reading, copy, storedSize);
  const unmoved = { turn, scale, offset: { x: 0, y: 0 } };
  const reach = mapRect(wholeOf(copy), point => toStored(point, unmoved));
  const [smaller, larger] = [reach, storedSize].sort((a, b) => areaOf(a) - areaOf(b));
  const zoom = Math.min(scaleToFit(smaller, SKETCH_PIXELS), scaleToFit(larger, MAX_SKETCH_PIXELS));
  const storedSketch = await sketchOf(stored, scaled(storedSize, zoom), breathe);
  const copySketch = await sketchOf(copy, scaled(copy, zoom * scale), breathe);
  const zoomX = storedSketch.width / storedSize.width;
  const zoomY = storedSketch.height / storedSize.height;

  const stride = Math.ceil(Math.sqrt((areaOf(smaller) * zoom ** 2) / PROBES));
  const listed: number[] = [];
  for (let row = 0; row < copySketch.height; row += stride) {
    for (let column = 0; column < copySketch.width; column += stride) {
      const x = ((column + 0.5) * copy.width) / copySketch.width;
      const point = toStored({ x, y: ((row + 0.5) * copy.height) / copySketch.height }, unmoved);
      const detail = copySketch.values[row * copySketch.width + column];
      listed.push(point.x * zoomX, point.y * zoomY, detail);
    }
    await breathe();
  }

  const probes = Float32Array.from(listed);
  let best: { offset: Point; agreement: number } | undefined;
  for (const offset of offsets) {
    const moved = { ...reach, x: reach.x + offset.x, y: reach.y + offset.y };
    if (areaOf(overlapOf(moved, wholeOf(storedSize))) < MIN_SHARED * areaOf(smaller)) continue;
    const agreement = agreementOf(probes, storedSketch, offset.x * zoomX, offset.y * zoomY);
    if (!best || agreement > best.agreement) best = { offset, agreement };
    await breathe();
  }
  return best ? { turn, scale, offset: best.offset } : null;
}
