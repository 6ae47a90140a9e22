import type { Breathe } from '@/types/job';
import type { Raster, Size } from '@/types/picture';
import { areaOf } from '../geometry';
import type { Plane } from '../plane';
import { drawWaves } from './fourier';
import { strengthOf } from './strength';
import { tileSideOf, wavesOf } from './tile';

/** Pixels are marked this many at a time, at one strength. In RGB they fill three words. */
export const GROUP = 4;

/** All the arithmetic of marking, done once for a tile instead of once for every pixel. */
export interface SturdyPlan extends Size {
  tileSide: number;
  /**
   * What to add to each pixel of the tile, for each grade of strength in turn. Each row runs on
   * into the next tile by `GROUP` pixels.
   */
  changes: Int8Array;
  /** The grade for each part of the picture. */
  grades: Plane;
}

/**
 * Rounds by thresholds that are spread evenly over any small patch (the R2 sequence), so that a
 * pattern of less than one level is still there on average, as grain too fine to see.
 */
function roundTile({ width: side, values }: Plane, strength: number, out: Int8Array): void {
  for (let y = 0, from = 0; y < side; y++) {
    const first = y * (side + GROUP);
    let threshold = (y * 0.5698403) % 1;
    for (let to = first, end = first + side; to < end; to++, from++) {
      threshold += threshold < 0.2451223 ? 0.7548777 : -0.2451223;
      // `| 0` rounds towards zero, so the sum is kept positive.
      out[to] = ((values[from] * strength + threshold + 64) | 0) - 64;
    }
    out.copyWithin(first + side, first, first + GROUP);
  }
}

/** `overview` is a reduced copy of the picture. */
export async function planSturdyMark(
  { width, height }: Size,
  overview: Raster,
  payload: string,
  breathe: Breathe
): Promise<SturdyPlan> {
  const tileSide = tileSideOf({ width, height });
  const { grades, strengths } = await strengthOf(overview, tileSide, breathe);
  await breathe();
  const tile = await drawWaves(wavesOf(payload), tileSide, breathe);
  const perGrade = areaOf({ width: tileSide + GROUP, height: tileSide });
  const changes = new Int8Array(strengths.length * perGrade);
  for (const [grade, strength] of strengths.entries()) {
    roundTile(tile, strength, changes.subarray(grade * perGrade));
    await breathe();
  }
  return { width, height, tileSide, changes, grades };
}
