import type { Breathe } from '@/types/job';
import type { PixelSource, Rect, Size } from '@/types/picture';
import type { Changes, Edit } from '@/types/watermark';
import { outline } from './compare/areas';
import { CELL, compareCells } from './compare/cells';
import { coloursOf } from './compare/colours';
import { lineUp, type Pair, type Placement, toCopy, toStored } from './compare/lineUp';
import {
  areaOf,
  mapRect,
  outOfView,
  overlapOf,
  scaled,
  scaleToFit,
  TURNS,
  wholeOf,
  widened
} from './geometry';
import { type Reading, readSturdyMark } from './read';

const COMPARED_PIXELS = 70_000;
const FEWEST_PIXELS = 400;

/** Sizes and scales that differ by less than this share count as the same. */
const TOLERANCE = 0.008;

const isSmaller = (part: Size, whole: Size): boolean =>
  part.width < (1 - TOLERANCE) * whole.width || part.height < (1 - TOLERANCE) * whole.height;

/** The part that both pictures show, in the copy's pixels. */
function sharedPart({ copy, storedSize }: Pair, placement: Placement): Rect {
  const picture = mapRect(wholeOf(storedSize), point => toCopy(point, placement));
  return overlapOf(picture, wholeOf(copy));
}

/** The same window in each source. It leaves out the rim, which a frame bleeds into. */
function windowsOf({ stored, storedSize }: Pair, placement: Placement, shared: Rect): [Rect, Rect] {
  const rim = Math.ceil(1.5 / scaleToFit(shared, COMPARED_PIXELS));
  const [across, down] = [stored.width / storedSize.width, stored.height / storedSize.height];
  const inStored = mapRect(widened(shared, -rim), point => {
    const { x, y } = toStored(point, placement);
    return { x: x * across, y: y * down };
  });
  const window = overlapOf(inStored, wholeOf(stored));
  // There and back, so that the corners are rounded in whichever has the larger pixels.
  const inCopy = mapRect(window, ({ x, y }) => toCopy({ x: x / across, y: y / down }, placement));
  return [window, overlapOf(inCopy, shared)];
}

async function changesBy(reading: Reading, pair: Pair, breathe: Breathe): Promise<Changes> {
  const placement = await lineUp(pair, reading, breathe);
  if (!placement) return { linedUp: false };
  const { turn, scale } = placement;
  const shared = sharedPart(pair, placement);
  const [inStored, inCopy] = windowsOf(pair, placement, shared);
  // At most half the width and height, which is all that JPEG keeps of colour.
  const pixels = Math.min(COMPARED_PIXELS, areaOf(inStored) / 4, areaOf(inCopy) / 4);
  if (pixels < FEWEST_PIXELS) return { linedUp: false };

  const size = scaled(scaled(inCopy, scaleToFit(inCopy, pixels) / CELL), CELL);
  const { surprise, isToned, isSamePicture } = await compareCells(
    await coloursOf(pair.stored, { window: inStored, size, turn }, breathe),
    await coloursOf(pair.copy, { window: inCopy, size, turn: TURNS[0] }, breathe),
    breathe
  );
  if (!isSamePicture) return { linedUp: false };
  await breathe();

  const happened: Record<Edit, boolean> = {
    resized: Math.abs(scale - 1) > TOLERANCE,
    cropped: isSmaller(
      mapRect(shared, point => toStored(point, placement)),
      pair.storedSize
    ),
    framed: isSmaller(shared, pair.copy),
    turned: turn.swap || (turn.signX < 0 && turn.signY < 0),
    mirrored: turn.swap === (turn.signX === turn.signY),
    toned: isToned,
    resaved: reading.layer === 'sturdy'
  };
  const edits = (Object.keys(happened) as Edit[]).filter(edit => happened[edit]);
  return {
    linedUp: true,
    // The file is not the record's own, so at the least it has been saved again.
    edits: edits.length > 0 ? edits : ['resaved'],
    areas: outline(surprise).map(box => outOfView(box, surprise, shared))
  };
}

/** `stored` may be a reduced preview of the protected picture, whose real size is `storedSize`. */
export async function findChanges(
  stored: PixelSource,
  copy: PixelSource,
  reading: Reading,
  storedSize: Size,
  breathe: Breathe
): Promise<Changes> {
  const pair = { stored, copy, storedSize };
  const changes = await changesBy(reading, pair, breathe);
  if (changes.linedUp || reading.layer === 'sturdy') return changes;
  // Transparency moves the fine mark's runs from their usual places. It does not move the tiles.
  const sturdy = await readSturdyMark(copy, breathe);
  return sturdy?.payload === reading.payload ? changesBy(sturdy, pair, breathe) : changes;
}
