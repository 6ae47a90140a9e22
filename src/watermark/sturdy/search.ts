import type { Breathe } from '@/types/job';
import type { Plane } from '../plane';
import { decode } from './code';
import { type Lock, lockOn } from './lock';
import { findPeriods } from './period';
import { residualOf } from './residual';
import { spectrumOf } from './spectrum';

const PERIODS_TRIED = 3;

/** Pilot scores. Below the first nothing is decoded; chance seldom reaches the second. */
const WORTH_DECODING = 4;
const PROMISING = 5;

/** Near a promising period, the reader also tries this many more or fewer tiles across the view. */
const NUDGES = [-0.012, 0.012, -0.024, 0.024];

interface Finding {
  lock: Lock;
  payload: string | null;
}

/** Gives the payload with its lock, or else a promising lock alone, or nothing. */
export async function search(brightness: Plane, breathe: Breathe): Promise<Finding | null> {
  const residual = await residualOf(brightness, breathe);
  const spectrum = await spectrumOf(residual, breathe);
  const attempt = async (side: number): Promise<Finding> => {
    await breathe();
    const lock = await lockOn(residual, spectrum, side, breathe);
    await breathe();
    return { lock, payload: lock.score >= WORTH_DECODING ? decode(lock.evidence) : null };
  };

  const longSide = Math.max(brightness.width, brightness.height);
  const periods = await findPeriods(spectrum, longSide, breathe);
  let promising: Lock | undefined;
  for (const side of periods.slice(0, PERIODS_TRIED)) {
    const finding = await attempt(side);
    if (finding.payload) return finding;
    if (finding.lock.score > (promising?.score ?? PROMISING)) promising = finding.lock;
  }
  if (!promising) return null;
  for (const nudge of NUDGES) {
    const finding = await attempt(longSide / (longSide / promising.side + nudge));
    if (finding.payload) return finding;
  }
  return { lock: promising, payload: null };
}
