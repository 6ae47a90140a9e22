import type { Breathe } from '@/types/job';
import type { PixelSource, Rect, Size } from '@/types/picture';
import type { Changes, Edit } from '@/types/watermark';
import { outline, SUSPECT } from './compare/areas';
import { CELL, errorOf, surpriseOf } from './compare/cells';
import { lineUp, type Placement, toCopy, toStored } from './compare/lineUp';
import { matchTone } from './compare/tone';
import {
  areaOf,
  mapRect,
  outOfView,
  overlapOf,
  scaled,
  scaleToFit,
  type Turn,
  turned,
  TURNS,
  wholeOf
} from './geometry';
import { blur, createPlane, mixOf, type Plane, quantileOf, readView } from './plane';
import { type Reading, readSturdyMark } from './read';

const COMPARED_PIXELS = 80_000;
const MOST_CHANGED = 0.6;
const TONED_ERROR = 6;

function turnedBack(plane: Plane, turn: Turn): Plane {
  const { width, height, values } = plane;
  const result = createPlane(turn.swap ? { width: height, height: width } : plane);
  const [across, down] = [
    { x: 1, y: 0 },
    { x: 0, y: 1 }
  ]
    .map(step => turned(step, turn))
    .map(({ x, y }) => y * plane.width + x);
  const start = (turn.signX < 0 ? width - 1 : 0) + (turn.signY < 0 ? (height - 1) * width : 0);
  const out = result.values;
  for (let y = 0, at = 0; y < result.height; y++) {
    for (let from = start + y * down, end = at + result.width; at < end; at++, from += across)
      out[at] = values[from];
  }
  return result;
}

async function coloursOf(
  source: PixelSource,
  window: Rect,
  size: Size,
  turn: Turn,
  breathe: Breathe
): Promise<Plane[]> {
  const raster = await readView(
    source,
    window,
    turn.swap ? { width: size.height, height: size.width } : size
  );
  const planes: Plane[] = [];
  for (const [red, green, blue] of [
    [1, 0, 0],
    [0, 1, 0],
    [0, 0, 1]
  ]) {
    await breathe();
    planes.push(blur(turnedBack(mixOf(raster, red, green, blue), turn), 1));
  }
  return planes;
}

const isSmaller = (part: Size, whole: Size): boolean =>
  part.width < 0.99 * whole.width || part.height < 0.99 * whole.height;

async function compare(
  stored: PixelSource,
  copy: PixelSource,
  placement: Placement,
  storedSize: Size,
  reading: Reading,
  breathe: Breathe
): Promise<Changes> {
  const { turn, scale } = placement;
  const inCopy = overlapOf(
    mapRect(wholeOf(storedSize), point => toCopy(point, placement)),
    wholeOf(copy)
  );
  const inStored = overlapOf(
    mapRect(inCopy, point => toStored(point, placement)),
    wholeOf(storedSize)
  );
  const inSource = outOfView(inStored, storedSize, wholeOf(stored));
  if (areaOf(inSource) === 0) return { linedUp: false };
  const cells = scaled(
    inCopy,
    scaleToFit(inCopy, Math.min(COMPARED_PIXELS, areaOf(inSource))) / CELL
  );
  const size = scaled(cells, CELL);
  const before = await coloursOf(stored, inSource, size, turn, breathe);
  const after = await coloursOf(copy, inCopy, size, TURNS[0], breathe);
  const toned = await matchTone(before, after, breathe);
  const surprise = await surpriseOf(toned, after, breathe);
  if (quantileOf(surprise.values, 1 - MOST_CHANGED) >= SUSPECT) return { linedUp: false };
  const areas = outline(surprise).map(box => outOfView(box, cells, inCopy));
  const mirrored = turn.swap === (turn.signX === turn.signY);
  const found: Record<Edit, boolean> = {
    resized: Math.abs(scale - 1) > 0.01,
    cropped: isSmaller(inStored, storedSize),
    framed: isSmaller(inCopy, copy),
    turned: turn.swap || (turn.signX < 0 && turn.signY < 0),
    mirrored,
    toned: quantileOf(errorOf(before, toned).values, 0.75) > TONED_ERROR,
    resaved: reading.layer === 'sturdy'
  };
  const edits = (Object.keys(found) as Edit[]).filter(edit => found[edit]);
  return { linedUp: true, edits: edits.length > 0 ? edits : ['resaved'], areas };
}

/** `stored` may be a reduced preview of the protected picture, whose real size is `storedSize`. */
export async function findChanges(
  stored: PixelSource,
  copy: PixelSource,
  reading: Reading,
  storedSize: Size,
  breathe: Breathe
): Promise<Changes> {
  const placement = await lineUp(stored, copy, reading, storedSize, breathe);
  const changes: Changes = placement
    ? await compare(stored, copy, placement, storedSize, reading, breathe)
    : { linedUp: false };
  if (changes.linedUp || reading.layer === 'sturdy') return changes;
  const sturdy = await readSturdyMark(copy, breathe);
  return sturdy?.payload === reading.payload
    ? findChanges(stored, copy, sturdy, storedSize, breathe)
    : changes;
}
