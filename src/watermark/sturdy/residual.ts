import type { Breathe } from '@/types/job';
import { blur, createPlane, magnitudeOf, type Plane } from '../plane';

/** Keeps a flat area, where JPEG has left none of the pattern, from counting for too much. */
const QUIET = 3;
const LOUDNESS_RADIUS = 2;

/** How far each pixel is from the mean of its two neighbours, `stride` samples to either side. */
function bendsOf({ width, height, values }: Plane, stride: number): Plane {
  const bends = createPlane({ width, height });
  const out = bends.values;
  for (let y = 1; y < height - 1; y++) {
    for (let at = y * width + 1, end = at + width - 2; at < end; at++) {
      out[at] = values[at] - (values[at - stride] + values[at + stride]) / 2;
    }
  }
  return bends;
}

function addWeighed(sums: Float32Array, bends: Float32Array, loudness: Float32Array): void {
  const quiet = QUIET;
  for (let i = 0, count = sums.length; i < count; i++) {
    const around = loudness[i];
    sums[i] += bends[i] / (around * around + quiet);
  }
}

/**
 * The picture's fine detail, turned down wherever the picture itself is loud. Across and down are
 * weighed apart, since an edge is loud in only one of them.
 */
export async function residualOf(brightness: Plane, breathe: Breathe): Promise<Plane> {
  const residual = createPlane(brightness);
  for (const stride of [1, brightness.width]) {
    await breathe();
    const bends = bendsOf(brightness, stride);
    const magnitude = magnitudeOf(bends);
    await breathe();
    const loudness = blur(magnitude, LOUDNESS_RADIUS);
    await breathe();
    addWeighed(residual.values, bends.values, loudness.values);
  }
  return residual;
}
