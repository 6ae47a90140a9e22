import type { Breathe } from '@/types/job';
import type { Raster } from '@/types/picture';
import { clamp } from '../geometry';
import {
  blur,
  brightnessOf,
  capped,
  createPlane,
  detailOf,
  magnitudeOf,
  type Plane
} from '../plane';

// A strength is the pattern's RMS, in levels of 255. Readers need none of these numbers.

/** What a clear sky gets. */
const FLOOR = 0.22;

/** Over the tile's side: a small tile is grain rather than mottling, and JPEG takes more of it. */
const FLOOR_FOR_GRAIN = 10;

/** Added to the floor, as a share of it, in black and white, which clip half of the pattern. */
const FOR_CLIPPING = 0.7;

const PER_ACTIVITY = 0.5;
const CEILING = 2.2;
const LOWEST_PSNR = 42.4;

/** What dithered rounding adds to the mean squared error. */
const ROUNDING_ERROR = 1 / 6;

/** Strengths are counted in these steps, and written in so many grades. */
const STEP = 0.01;
const GRADES = 12;

interface Strength {
  /** By grade, the strongest first. */
  strengths: number[];
  grades: Plane;
}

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

/** The least of the 3 × 3 square around each pixel. */
const erode = (plane: Plane): Plane => erodeRowsIntoColumns(erodeRowsIntoColumns(plane));

function wantedStrength(brightness: Plane, activity: Plane, tileSide: number): Plane {
  const floors = new Float32Array(256).map((_, level) => {
    const clipping = clamp((3 - Math.min(level, 255 - level)) / 2, 0, 1);
    return (FLOOR + FLOOR_FOR_GRAIN / tileSide) * (1 + FOR_CLIPPING * clipping);
  });
  const levels = brightness.values;
  const values = activity.values.slice();
  for (let i = 0, count = values.length; i < count; i++) {
    values[i] = floors[levels[i] | 0] + PER_ACTIVITY * values[i];
  }
  return { ...activity, values };
}

/**
 * A picture that is busy all over gets a lower ceiling, not a weaker mark everywhere: its busiest
 * parts drown the pattern most, so they are where strength buys least.
 */
function ceilingFor({ values }: Plane): number {
  const top = Math.round(CEILING / STEP);
  const counts = new Uint32Array(top + 1);
  for (let i = 0, count = values.length; i < count; i++) {
    const steps = values[i] / STEP + 0.5;
    counts[steps < top ? steps | 0 : top]++;
  }
  let left = values.length;
  let budget = left * (255 ** 2 / 10 ** (LOWEST_PSNR / 10) - ROUNDING_ERROR);
  for (let step = 0; step <= top; step++) {
    const error = (step * STEP) ** 2;
    if (error * left > budget) return Math.sqrt(budget / left);
    budget -= error * counts[step];
    left -= counts[step];
  }
  return CEILING;
}

function graded(wanted: Plane, ceiling: number): Strength {
  const ratio = (FLOOR / ceiling) ** (1 / (GRADES - 1));
  const gradeOfStep = new Uint8Array(Math.ceil(ceiling / STEP)).map((_, step) =>
    clamp(Math.round(Math.log(((step + 0.5) * STEP) / ceiling) / Math.log(ratio)), 0, GRADES - 1)
  );
  const values = wanted.values.slice();
  for (let i = 0, count = values.length; i < count; i++) {
    const strength = values[i];
    values[i] = strength < ceiling ? gradeOfStep[(strength / STEP) | 0] : 0;
  }
  const strengths = Array.from({ length: GRADES }, (_, grade) => ceiling * ratio ** grade);
  return { strengths, grades: { ...wanted, values } };
}

/** How much pattern each part of a picture hides. `overview` is a reduced copy of it. */
export async function strengthOf(
  overview: Raster,
  tileSide: number,
  breathe: Breathe
): Promise<Strength> {
  const brightness = brightnessOf(overview);
  const detail = blur(magnitudeOf(detailOf(brightness, 1)), 1);
  await breathe();
  // Texture hides a pattern and a lone edge does not: erosion keeps it out of the sky by a roof.
  const texture = capped(erode(erode(erode(detail))), CEILING / PER_ACTIVITY);
  await breathe();
  const wanted = wantedStrength(brightness, blur(texture, 1), tileSide);
  await breathe();
  return graded(wanted, ceilingFor(wanted));
}
