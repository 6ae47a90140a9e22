import type { Breathe } from '@/types/job';
import { blur, detailOf, magnitudeOf, type Plane } from '../plane';

const QUIET = 1;

function weigh({ values }: Plane, spread: Plane): void {
  const spreads = spread.values;
  const quiet = QUIET;
  for (let i = 0, count = values.length; i < count; i++) {
    const around = spreads[i];
    values[i] /= around * around + quiet;
  }
}

/** The picture's fine detail, turned down wherever the picture itself is loud. */
export async function residualOf(brightness: Plane, breathe: Breathe): Promise<Plane> {
  const detail = detailOf(brightness, 1);
  await breathe();
  weigh(detail, blur(magnitudeOf(detail), 1));
  await breathe();
  return detail;
}
