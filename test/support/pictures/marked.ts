import type { Raster } from '@/types/picture';
import { packPayload } from '@/watermark/payload';
import { planMarks } from '@/watermark/write';
import { sourceOf } from './rasters';

export const PAYLOAD = packPayload({
  watermarkId: 'c0ffee42',
  ownerHash: '5d1e7a09',
  createdDay: 2500
});

export const breathe = async () => {};

/** A copy of `raster` with both marks. */
export async function marked(raster: Raster, payload = PAYLOAD): Promise<Raster> {
  const copy = { ...raster, data: raster.data.slice() };
  (await planMarks(sourceOf(raster), payload, breathe)).markBand(copy, 0);
  return copy;
}
