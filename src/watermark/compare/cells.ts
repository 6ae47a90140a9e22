import type { Breathe } from '@/types/job';
import { clamp } from '../geometry';
import { blur, createPlane, type Plane, quantileOf } from '../plane';
import type { Colours } from './colours';
import { imitate } from './imitate';

/** Pictures are compared in squares of this side. */
export const CELL = 4;

/** A cell with this much surprise may be part of a change. */
export const SUSPECT = 3;

// The mean squared error that an unchanged cell is allowed: a little for being saved, more for
// contrast, which shows the smallest misalignment, and more where a filter has moved it far.
const FLAT_ERROR = 2;
const ERROR_PER_CONTRAST = 0.05;
const ERROR_PER_TONING = 0.05;
const MOST_FOR_TONING = 40;

/** A copy that is worse all over is allowed up to this many times as much. */
const ROUGHEST_COPY = 3;

/** A filter is reported when it moves a fifth of the cells by this mean square. */
const TONED = 6;

/** In levels a pixel: steeper than a sky's shading, or than the mark itself. */
const LEAST_SLOPE = 2;
const FEWEST_SLOPES = 30;

/** Either share makes two pictures one. By chance, about a tenth of the slopes agree. */
const SLOPES_KEPT = 0.35;
const CELLS_ALIKE = 0.7;

interface Comparison {
  /** Each cell's error, as a multiple of what saving, resizing and a filter explain. */
  surprise: Plane;
  isToned: boolean;
  /** False when the two show different things, as when a mark has been moved to another photo. */
  isSamePicture: boolean;
}

/** Adds the squared gaps from each pixel of `a` to the pixel of `b` that is so far right and down. */
function addGaps(cells: Plane, a: Plane, b: Plane, right: number, down: number): void {
  const { width, height, values: first } = a;
  const second = b.values.subarray(down * width + right);
  const sums = cells.values;
  const side = CELL;
  const share = 1 / (3 * side * side);
  for (let y = 0; y < height - down; y++) {
    let cell = Math.floor(y / side) * cells.width;
    for (let at = y * width, end = at + width - right; at < end; cell++) {
      let sum = 0;
      for (const stop = at + side < end ? at + side : end; at < stop; at++) {
        const gap = first[at] - second[at];
        sum += gap * gap;
      }
      sums[cell] += sum * share;
    }
  }
}

function meanSquaredGaps(a: Colours, b: Colours, right = 0, down = 0): Plane {
  const cells = createPlane({ width: a[0].width / CELL, height: a[0].height / CELL });
  a.forEach((plane, channel) => addGaps(cells, plane, b[channel], right, down));
  return cells;
}

function contrastOf(colours: Colours): Plane {
  const across = meanSquaredGaps(colours, colours, 1, 0);
  const down = meanSquaredGaps(colours, colours, 0, 1).values;
  return { ...across, values: across.values.map((value, i) => value + down[i]) };
}

/** The share of the stored picture's slopes that run the same way in the copy, if it has any. */
function slopesKept({ width, values: stored }: Plane, { values: copy }: Plane): number | null {
  let slopes = 0;
  let kept = 0;
  for (let at = 0, end = stored.length - width; at < end; at += 3) {
    const across = stored[at + 1] - stored[at];
    const down = stored[at + width] - stored[at];
    const steepness = across * across + down * down;
    if (steepness < LEAST_SLOPE * LEAST_SLOPE || (at + 1) % width === 0) continue;
    const copyAcross = copy[at + 1] - copy[at];
    const copyDown = copy[at + width] - copy[at];
    const along = across * copyAcross + down * copyDown;
    const aside = across * copyDown - down * copyAcross;
    slopes++;
    if (along > steepness / 4 && along > 2 * aside && along > -2 * aside) kept++;
  }
  return slopes >= FEWEST_SLOPES ? kept / slopes : null;
}

/** Both pictures must have the same size, in whole cells. */
export async function compareCells(
  stored: Colours,
  copy: Colours,
  breathe: Breathe
): Promise<Comparison> {
  const imitation = await imitate(stored, copy, breathe);
  await breathe();
  const error = meanSquaredGaps(imitation, copy);
  const moved = meanSquaredGaps(stored, imitation).values;
  await breathe();
  const contrast = blur(contrastOf(stored), 1).values;
  await breathe();
  // Part of what the imitation moved is its shift and its sharpening, which grow with contrast.
  const toning = moved.map((value, i) => Math.max(0, value - contrast[i] / 4));
  const usualToning = quantileOf(toning, 0.8);
  const ratios = error.values.map((value, i) => {
    const forToning = Math.min(MOST_FOR_TONING, ERROR_PER_TONING * (toning[i] + usualToning));
    return value / (FLAT_ERROR + ERROR_PER_CONTRAST * contrast[i] + forToning);
  });
  const roughness = clamp(2 * quantileOf(ratios, 0.5), 1, ROUGHEST_COPY);
  const surprise = ratios.map(ratio => ratio / roughness);
  await breathe();

  const isToned = usualToning > TONED;
  const isMostlyAlike = quantileOf(surprise, CELLS_ALIKE) < SUSPECT;
  // Any two skies are alike under some filter, so a filtered copy must show the same things too.
  const kept = slopesKept(stored[1], copy[1]);
  const isSamePicture = (kept ?? 0) > SLOPES_KEPT || (isMostlyAlike && (!isToned || kept === null));
  return { surprise: { ...error, values: surprise }, isToned, isSamePicture };
}
