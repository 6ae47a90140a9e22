import type { Breathe } from '@/types/job';
import type { PixelSource, Raster } from '@/types/picture';
import { Problem } from '@/types/problem';
import { planFineMark, writeFineMark } from './fine/write';
import { scaled, scaleToFit, wholeOf } from './geometry';
import { readView } from './plane';
import { planSturdyMark } from './sturdy/plan';
import { writeSturdyMark } from './sturdy/write';

export const MIN_SIDE = 256;

const OVERVIEW_PIXELS = 65_536;

export interface Marker {
  /**
   * Puts both marks into full-width rows, in place. `top` is the first row's place in the picture.
   * The result is the same however the picture is cut into bands.
   */
  markBand(band: Raster, top: number): void;
}

export async function planMarks(
  source: PixelSource,
  payload: string,
  breathe: Breathe
): Promise<Marker> {
  if (Math.min(source.width, source.height) < MIN_SIDE) throw new Problem('too-small');
  const size = scaled(source, scaleToFit(source, OVERVIEW_PIXELS));
  const overview = await readView(source, wholeOf(source), size);
  await breathe();
  const sturdy = await planSturdyMark(source, overview, payload, breathe);
  const fine = await planFineMark(source, overview, payload, breathe);
  return {
    markBand(band, top) {
      // The fine mark goes last, as any later change to a sample would erase it.
      writeSturdyMark(sturdy, band, top);
      writeFineMark(fine, band, top);
    }
  };
}
