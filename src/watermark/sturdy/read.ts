import type { Breathe } from '@/types/job';
import type { PixelSource } from '@/types/picture';
import type { MarkReading } from '@/types/watermark';
import { type Point, scaled, scaleToFit, type Turn, wholeOf } from '../geometry';
import { brightnessOf, readView } from '../plane';
import { decode, GENERATORS, STEPS } from './code';
import { type Lock, lockOn } from './lock';
import { findPeriods, powersOf } from './period';
import { residualOf } from './residual';
import { carriers } from './tile';

/** A point of the picture lies in the tile at `turned(point, turn) / tileSide + shift`. */
export interface SturdyReading extends MarkReading {
  layer: 'sturdy';
  tileSide: number;
  turn: Turn;
  shift: Point;
}

const VIEW_PIXELS = 270_000;
const PERIODS_TRIED = 4;
const LOCKED = 4.5;

function evidenceOf({ heard }: Lock): Float32Array {
  const evidence = new Float32Array(STEPS * GENERATORS.length);
  carriers().forEach(({ bits }, i) => {
    if (!bits) return;
    evidence[bits[0]] = heard[i].re;
    evidence[bits[1]] = heard[i].im;
  });
  return evidence;
}

export async function readSturdyMark(
  source: PixelSource,
  breathe: Breathe
): Promise<SturdyReading | null> {
  const size = scaled(source, scaleToFit(source, VIEW_PIXELS));
  const raster = await readView(source, wholeOf(source), size);
  await breathe();
  const residual = await residualOf(brightnessOf(raster), breathe);
  const powers = await powersOf(residual, breathe);
  const periods = await findPeriods(powers, Math.max(size.width, size.height), breathe);
  for (const { side } of periods.slice(0, PERIODS_TRIED)) {
    const lock = await lockOn(residual, powers, side, breathe);
    const payload = lock.score >= LOCKED && decode(evidenceOf(lock));
    if (payload) {
      const tileSide = (side * (source.width + source.height)) / (size.width + size.height);
      return { payload, layer: 'sturdy', tileSide, turn: lock.turn, shift: lock.shift };
    }
  }
  return null;
}
