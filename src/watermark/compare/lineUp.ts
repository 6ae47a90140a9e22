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

export interface Pair {
  /** The protected picture, or a reduced preview of it. */
  stored: PixelSource;
  storedSize: Size;
  copy: PixelSource;
}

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
const MIN_SHARED = 0.4;
const SKETCH_PIXELS = 12_000;
const MAX_SKETCH_PIXELS = 100_000;
const PROBES = 2000;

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
    const runs = [...placeRuns(stored, payload, () => true)].filter(each => each !== null);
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

interface Sketch {
  brightness: Plane;
  detail: Float32Array;
}

async function sketchOf(source: PixelSource, size: Size, breathe: Breathe): Promise<Sketch> {
  const raster = await readView(source, wholeOf(source), size);
  await breathe();
  const brightness = brightnessOf(raster);
  return { brightness, detail: capped(detailOf(brightness, 2), DETAIL_CAP).values };
}

/** For pixels on a grid, in turn: where `place` puts them, their brightness and their detail. */
function probesOf(sketch: Sketch, stride: number, place: (share: Point) => Point): Float32Array {
  const { width, height, values } = sketch.brightness;
  const probes: number[] = [];
  for (let row = 0; row < height; row += stride) {
    for (let column = 0; column < width; column += stride) {
      const { x, y } = place({ x: (column + 0.5) / width, y: (row + 0.5) / height });
      probes.push(x, y, values[row * width + column], sketch.detail[row * width + column]);
    }
  }
  return Float32Array.from(probes);
}

function agreementOf(probes: Float32Array, sketch: Sketch, { x: left, y: top }: Point): number {
  const { width, height, values } = sketch.brightness;
  const { detail } = sketch;
  let sum = 0;
  for (let i = 0, end = probes.length; i < end; i += 4) {
    const x = probes[i] + left;
    const y = probes[i + 1] + top;
    if (x < 0 || y < 0 || x >= width || y >= height) continue;
    const at = (y | 0) * width + (x | 0);
    const gap = probes[i + 2] - values[at];
    // Detail decides. Where there is none, equal brightness and a large overlap do.
    sum += probes[i + 3] * detail[at] + (gap * gap < 9 ? 1.2 : 0.9);
  }
  return sum;
}

/** The likeliest placement. Whether the two pictures really are alike there is not judged here. */
export async function lineUp(
  { stored, copy, storedSize }: Pair,
  reading: Reading,
  breathe: Breathe
): Promise<Placement | null> {
  const { turn, scale, offsets } = choicesOf(reading, copy, storedSize);
  const unmoved = { turn, scale, offset: { x: 0, y: 0 } };
  const reach = mapRect(wholeOf(copy), point => toStored(point, unmoved));
  const [smaller, larger] = [reach, storedSize].sort((a, b) => areaOf(a) - areaOf(b));
  const zoom = Math.min(scaleToFit(smaller, SKETCH_PIXELS), scaleToFit(larger, MAX_SKETCH_PIXELS));
  const storedSketch = await sketchOf(stored, scaled(storedSize, zoom), breathe);
  const copySketch = await sketchOf(copy, scaled(copy, zoom * scale), breathe);
  const inSketch = ({ x, y }: Point): Point => ({
    x: (x * storedSketch.brightness.width) / storedSize.width,
    y: (y * storedSketch.brightness.height) / storedSize.height
  });
  await breathe();
  const stride = Math.ceil(Math.sqrt(areaOf(copySketch.brightness) / PROBES));
  const probes = probesOf(copySketch, stride, ({ x, y }) =>
    inSketch(toStored({ x: x * copy.width, y: y * copy.height }, unmoved))
  );

  let best: { offset: Point; agreement: number } | undefined;
  for (const offset of offsets) {
    const moved = { ...reach, x: reach.x + offset.x, y: reach.y + offset.y };
    if (areaOf(overlapOf(moved, wholeOf(storedSize))) < MIN_SHARED * areaOf(smaller)) continue;
    const agreement = agreementOf(probes, storedSketch, inSketch(offset));
    if (!best || agreement > best.agreement) best = { offset, agreement };
    await breathe();
  }
  return best ? { turn, scale, offset: best.offset } : null;
}
