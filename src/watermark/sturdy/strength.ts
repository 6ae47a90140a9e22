import type { Breathe } from '@/types/job';
import type { Raster } from '@/types/picture';
import { blur, brightnessOf, createPlane, detailOf, magnitudeOf, type Plane } from '../plane';

// A strength is the pattern's RMS, in levels of 255.

/** What a clear sky gets. */
const FLOOR = 0.45;
const PER_ACTIVITY = 0.6;
const CEILING = 2.2;
const CEILING_STEP = 0.02;
const LOWEST_PSNR = 43;

/** What dithered rounding adds to the mean squared error. */
const ROUNDING_ERROR = 1 / 6;

function erodeRowsIntoColumns({ width, height, values }: Plane): Plane {
  const eroded = createPlane({ width: height, height: width });
  const out = eroded.values;
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      let least = values[at];
      if (x > 0 && values[at - 1] < least) least = values[at - 1];
      if (x < width - 1 && values[at + 1] < least) least = values[at + 1];
      out[x * height + y] = least;
    }
  }
  return eroded;
}

/**
 * A picture that is busy all over gets a lower ceiling, not a weaker mark everywhere: its busiest
 * parts drown the pattern most, so they are where strength buys least.
 */
function ceilingFor({ values }: Plane): number {
  const top = Math.round((CEILING - FLOOR) / CEILING_STEP);
  const counts = new Uint32Array(top + 1);
  const perActivity = PER_ACTIVITY / CEILING_STEP;
  for (let i = 0, count = values.length; i < count; i++) {
    const steps = values[i] * perActivity + 0.5;
    counts[steps < top ? steps | 0 : top]++;
  }
  const allowed = 255 ** 2 / 10 ** (LOWEST_PSNR / 10) - ROUNDING_ERROR;
  let budget = allowed * values.length;
  let left = values.length;
  for (let step = 0; step <= top; step++) {
    const error = (FLOOR + step * CEILING_STEP) ** 2;
    if (error * left > budget) return Math.sqrt(budget / left);
    budget -= error * counts[step];
    left -= counts[step];
  }
  return CEILING;
}

function toStrength(activity: Plane, ceiling: number): Plane {
  const values = activity.values.slice();
  for (let i = 0, count = values.length; i < count; i++) {
    const wanted = FLOOR + PER_ACTIVITY * values[i];
    values[i] = wanted < ceiling ? wanted : ceiling;
  }
  return { ...activity, values };
}

/** How much pattern each part of a picture hides. */
export async function strengthOf(overview: Raster, breathe: Breathe): Promise<Plane> {
  const detail = magnitudeOf(detailOf(brightnessOf(overview), 1));
  await breathe();
  // Texture hides a pattern and a lone edge does not: erosion keeps it out of the sky by a roof.
  const texture = erodeRowsIntoColumns(
    erodeRowsIntoColumns(erodeRowsIntoColumns(erodeRowsIntoColumns(blur(detail, 1))))
  );
  await breathe();
  const activity = blur(texture, 1);
  return toStrength(activity, ceilingFor(activity));
}
