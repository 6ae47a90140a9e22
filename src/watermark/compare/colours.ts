import type { Breathe } from '@/types/job';
import type { PixelSource, Rect, Size } from '@/types/picture';
import { type Point, type Turn, turned } from '../geometry';
import { blur, createPlane, mixOf, type Plane, readView } from '../plane';

/** Red, green and blue. */
export type Colours = Plane[];

const PRIMARIES = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1]
];

function turnedBack({ width, height, values }: Plane, turn: Turn, size: Size): Plane {
  const strideOf = ({ x, y }: Point): number => y * width + x;
  const across = strideOf(turned({ x: 1, y: 0 }, turn));
  const down = strideOf(turned({ x: 0, y: 1 }, turn));
  const start = strideOf({ x: turn.signX < 0 ? width - 1 : 0, y: turn.signY < 0 ? height - 1 : 0 });
  const result = createPlane(size);
  const out = result.values;
  for (let y = 0, at = 0; y < size.height; y++) {
    for (let from = start + y * down, end = at + size.width; at < end; at++, from += across) {
      out[at] = values[from];
    }
  }
  return result;
}

/**
 * A window of a picture at `size`, once `turn` is undone. It is slightly blurred, which hides how
 * resamplers differ.
 */
export async function coloursOf(
  source: PixelSource,
  { window, size, turn }: { window: Rect; size: Size; turn: Turn },
  breathe: Breathe
): Promise<Colours> {
  const asStored = turn.swap ? { width: size.height, height: size.width } : size;
  const raster = await readView(source, window, asStored);
  const colours: Colours = [];
  for (const [red, green, blue] of PRIMARIES) {
    await breathe();
    colours.push(blur(turnedBack(mixOf(raster, red, green, blue), turn, size), 1));
  }
  return colours;
}
