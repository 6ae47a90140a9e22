import type { Rect, Size } from '@/types/picture';

export interface Point {
  x: number;
  y: number;
}

/** One of the eight turns and mirrors: exchange the axes or not, then give each a sign. */
export interface Turn {
  swap: boolean;
  signX: number;
  signY: number;
}

/** The first leaves a picture as it is. */
export const TURNS: readonly Turn[] = [false, true].flatMap(swap =>
  [1, -1].flatMap(signX => [1, -1].map(signY => ({ swap, signX, signY })))
);

export function turned({ x, y }: Point, { swap, signX, signY }: Turn): Point {
  return { x: signX * (swap ? y : x), y: signY * (swap ? x : y) };
}

export function reverseOf(turn: Turn): Turn {
  return turn.swap ? { swap: true, signX: turn.signY, signY: turn.signX } : turn;
}

export const areaOf = ({ width, height }: Size): number => width * height;

export const wholeOf = ({ width, height }: Size): Rect => ({ x: 0, y: 0, width, height });

export const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value));

export function scaled({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale))
  };
}

/** The scale that brings a size down to so many pixels. It never enlarges. */
export const scaleToFit = (size: Size, pixels: number): number =>
  Math.min(1, Math.sqrt(pixels / areaOf(size)));

/** In whole pixels, from two opposite corners in either order. */
export function rectBetween(a: Point, b: Point): Rect {
  const x = Math.round(Math.min(a.x, b.x));
  const y = Math.round(Math.min(a.y, b.y));
  const width = Math.round(Math.max(a.x, b.x)) - x;
  return { x, y, width, height: Math.round(Math.max(a.y, b.y)) - y };
}

export function mapRect({ x, y, width, height }: Rect, map: (point: Point) => Point): Rect {
  return rectBetween(map({ x, y }), map({ x: x + width, y: y + height }));
}

/** Where `rect` lies in the picture, given that it is in a view of `size` that shows `window`. */
export function outOfView(rect: Rect, size: Size, window: Rect): Rect {
  return mapRect(rect, ({ x, y }) => ({
    x: window.x + (x * window.width) / size.width,
    y: window.y + (y * window.height) / size.height
  }));
}

export function widened({ x, y, width, height }: Rect, by: number): Rect {
  return { x: x - by, y: y - by, width: width + 2 * by, height: height + 2 * by };
}

/** Has no area if the two do not meet. */
export function overlapOf(a: Rect, b: Rect): Rect {
  const x = Math.max(a.x, b.x);
  const y = Math.max(a.y, b.y);
  const width = Math.max(0, Math.min(a.x + a.width, b.x + b.width) - x);
  return { x, y, width, height: Math.max(0, Math.min(a.y + a.height, b.y + b.height) - y) };
}

/** How far from the middle sample the parabola through three evenly spaced ones has its top. */
export function peakOffset(before: number, top: number, after: number): number {
  const curvature = 2 * top - before - after;
  return curvature > 0 ? (after - before) / (2 * curvature) : 0;
}
