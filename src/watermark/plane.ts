import type { PixelSource, Raster, Rect, Size } from '@/types/picture';

// The loops over samples in this folder keep to local variables and make no calls: a phone
// interprets them, and there a call costs as much as ten sums.

/** One number for each pixel, row by row. */
export interface Plane extends Size {
  values: Float32Array;
}

export function createPlane({ width, height }: Size): Plane {
  return { width, height, values: new Float32Array(width * height) };
}

const sameSize = (a: Size, b: Size): boolean => a.width === b.width && a.height === b.height;

/** Asks the codec only for the steps that change something. */
export function readView(source: PixelSource, window: Rect, size: Size): Promise<Raster> {
  return source.read({
    crop: sameSize(window, source) ? undefined : window,
    resize: sameSize(window, size) ? undefined : size
  });
}

/** A weighted sum of red, green and blue, as the picture looks on a white page. */
export function mixOf(raster: Raster, red: number, green: number, blue: number): Plane {
  const { data, channels } = raster;
  const plane = createPlane(raster);
  const { values } = plane;
  for (let i = 0, at = 0, count = values.length; i < count; i++, at += channels) {
    const mix = red * data[at] + green * data[at + 1] + blue * data[at + 2];
    const alpha = channels === 4 ? data[at + 3] : 255;
    values[i] = alpha === 255 ? mix : 255 + ((mix - 255) * alpha) / 255;
  }
  return plane;
}

/** JPEG's own luma, which is the part of a colour that it keeps best. */
export const brightnessOf = (raster: Raster): Plane => mixOf(raster, 0.299, 0.587, 0.114);

function blurRowsIntoColumns({ width, height, values }: Plane, radius: number): Plane {
  const blurred = createPlane({ width: height, height: width });
  const out = blurred.values;
  const share = 1 / (2 * radius + 1);
  for (let y = 0; y < height; y++) {
    const first = y * width;
    const last = first + width - 1;
    let sum = radius * values[first];
    let head = first;
    for (; head < first + radius; head++) sum += values[head < last ? head : last];
    for (let tail = first - radius, to = y, end = last + radius; head <= end; to += height) {
      sum += values[head < last ? head : last];
      out[to] = sum * share;
      sum -= values[tail > first ? tail : first];
      head++;
      tail++;
    }
  }
  return blurred;
}

/** The mean of the square around each pixel. Edge pixels stand in for those beyond them. */
export function blur(plane: Plane, radius: number): Plane {
  return blurRowsIntoColumns(blurRowsIntoColumns(plane, radius), radius);
}

/** What a blur takes away. */
export function detailOf(plane: Plane, radius: number): Plane {
  const detail = blur(plane, radius);
  const { values } = plane;
  const out = detail.values;
  for (let i = 0, count = out.length; i < count; i++) out[i] = values[i] - out[i];
  return detail;
}

export function magnitudeOf(plane: Plane): Plane {
  const values = plane.values.slice();
  for (let i = 0, count = values.length; i < count; i++) {
    const value = values[i];
    if (value < 0) values[i] = -value;
  }
  return { ...plane, values };
}

/** No value is further from zero than `limit`. */
export function capped(plane: Plane, limit: number): Plane {
  const values = plane.values.slice();
  for (let i = 0, count = values.length; i < count; i++) {
    const value = values[i];
    if (value > limit) values[i] = limit;
    else if (value < -limit) values[i] = -limit;
  }
  return { ...plane, values };
}

/** Estimated from a few hundred of the values, evenly spread. */
export function quantileOf(values: ArrayLike<number>, share: number): number {
  const count = Math.min(values.length, 401);
  const few = new Float32Array(count).map(
    (_, i) => values[Math.floor((i * values.length) / count)]
  );
  return few.sort()[Math.floor((count - 1) * share)];
}

export function indexOfLargest(values: Float32Array): number {
  let best = 0;
  for (let i = 1, count = values.length; i < count; i++) if (values[i] > values[best]) best = i;
  return best;
}
