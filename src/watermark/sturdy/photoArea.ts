import type { Rect } from '@/types/picture';
import { outOfView, wholeOf } from '../geometry';
import { createPlane, type Plane } from '../plane';

// A page is either perfectly flat or, in its text and icons, harsh. A photo is mostly in between.

const CELLS = 32;

/** How far a pixel stands out from its four neighbours together, in levels. */
const FLAT = 0.05;
const HARSH = 50;

/** A cell counts as photo when more than this share of its pixels is in between. */
const PHOTO_SHARE = 0.5;

/** With less of it flat than this, a picture is no page. */
const PAGE_SHARE = 0.2;

function scoreCells({ width, height, values }: Plane): Plane | null {
  const cells = createPlane({ width: CELLS, height: CELLS });
  const scores = cells.values;
  const cellsPerPixel = CELLS / width;
  const [flat, harsh, share] = [FLAT ** 2, HARSH ** 2, PHOTO_SHARE];
  let seen = 0;
  let flats = 0;
  for (let y = 1; y < height - 1; y += 2) {
    const firstCell = Math.floor((y * CELLS) / height) * CELLS;
    for (let x = 1, at = y * width + 1; x < width - 1; x += 2, at += 2) {
      const around = values[at - 1] + values[at + 1] + values[at - width] + values[at + width];
      const bend = 4 * values[at] - around;
      seen++;
      if (bend * bend <= flat) flats++;
      const isBetween = bend * bend > flat && bend * bend < harsh;
      scores[firstCell + ((x * cellsPerPixel) | 0)] += isBetween ? 1 - share : -share;
    }
  }
  return flats > PAGE_SHARE * seen ? cells : null;
}

/** The rectangle with the highest sum: Kadane's search down the rows, for each span of columns. */
function bestRect({ width, height, values }: Plane): Rect | null {
  let best: Rect | null = null;
  let highest = 0;
  for (let x = 0; x < width; x++) {
    const rows = new Float32Array(height);
    for (let right = x; right < width; right++) {
      for (let bottom = 0, y = 0, sum = 0; bottom < height; bottom++) {
        rows[bottom] += values[bottom * width + right];
        sum += rows[bottom];
        if (sum <= 0) {
          sum = 0;
          y = bottom + 1;
        } else if (sum > highest) {
          highest = sum;
          best = { x, y, width: right + 1 - x, height: bottom + 1 - y };
        }
      }
    }
  }
  return best;
}

/** Where the photo is in a screenshot or a frame, roughly. Null for a bare photo. */
export function photoAreaOf(brightness: Plane): Rect | null {
  const cells = scoreCells(brightness);
  const rect = cells && bestRect(cells);
  return rect && outOfView(rect, cells, wholeOf(brightness));
}
