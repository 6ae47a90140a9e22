import type { Size } from '@/types/picture';

/** A canvas in main memory, since all that is drawn on it is read straight back. */
export function drawingSurface({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const surface = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!surface) throw new Error(`The browser has no canvas of ${width} × ${height}`);
  return surface;
}
