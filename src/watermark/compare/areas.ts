import type { Rect } from '@/types/picture';
import { areaOf, overlapOf, rectBetween, widened } from '../geometry';
import type { Plane } from '../plane';
import { SUSPECT } from './cells';

/** Touching suspects are a change once their surprise beyond `SUSPECT` adds up to this. */
const CONVINCING = 40;

/** Outlines closer than this many cells become one. */
const GAP = 2;

function around(a: Rect, b: Rect): Rect {
  return rectBetween(
    { x: Math.min(a.x, b.x), y: Math.min(a.y, b.y) },
    { x: Math.max(a.x + a.width, b.x + b.width), y: Math.max(a.y + a.height, b.y + b.height) }
  );
}

/** Gathers the suspects that touch `start`, and clears them from `left`. */
function takeGroup(left: Plane, start: number): { box: Rect; excess: number } {
  const { width, height, values } = left;
  const first = { x: width, y: height };
  const last = { x: 0, y: 0 };
  let excess = 0;
  const waiting: number[] = [];
  const take = (cell: number): void => {
    excess += values[cell] - SUSPECT;
    values[cell] = 0;
    waiting.push(cell);
  };
  take(start);
  for (const cell of waiting) {
    const x = cell % width;
    const y = (cell - x) / width;
    first.x = Math.min(first.x, x);
    first.y = Math.min(first.y, y);
    last.x = Math.max(last.x, x + 1);
    last.y = Math.max(last.y, y + 1);
    for (let row = y > 0 ? y - 1 : 0; row <= y + 1 && row < height; row++) {
      for (let column = x > 0 ? x - 1 : 0; column <= x + 1 && column < width; column++) {
        if (values[row * width + column] >= SUSPECT) take(row * width + column);
      }
    }
  }
  return { box: rectBetween(first, last), excess };
}

function addMerging(boxes: Rect[], box: Rect): Rect[] {
  const reach = widened(box, GAP);
  const near = boxes.find(other => areaOf(overlapOf(reach, other)) > 0);
  if (!near) return [...boxes, box];
  const others = boxes.filter(other => other !== near);
  return addMerging(others, around(box, near));
}

/** Boxes around the changed cells, in cells, the largest first. */
export function outline(surprise: Plane): Rect[] {
  const left = { ...surprise, values: surprise.values.slice() };
  let boxes: Rect[] = [];
  for (let cell = 0; cell < left.values.length; cell++) {
    if (left.values[cell] < SUSPECT) continue;
    const { box, excess } = takeGroup(left, cell);
    if (excess >= CONVINCING) boxes = addMerging(boxes, box);
  }
  return boxes.sort((a, b) => areaOf(b) - areaOf(a));
}
