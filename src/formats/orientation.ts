import type { Orientation } from '@/types/picture';
import type { Block } from './blocks';
import { integerOf, readTiff } from './tiff';

export const ORIENTATION_TAG = 0x0112;

/** Zero to three clockwise quarter turns, and then the same after a left-to-right mirror. */
const BY_STEPS: Orientation[] = [1, 6, 3, 8, 2, 7, 4, 5];

/** The one turn that does `first` and then `second`. */
export function compose(first: Orientation, second: Orientation): Orientation {
  const a = BY_STEPS.indexOf(first);
  const b = BY_STEPS.indexOf(second);
  const quarters = (b & 4 ? b - a : b + a) & 3;
  return BY_STEPS[((a ^ b) & 4) | quarters];
}

/** Decoders go by the first EXIF block, and do not look inside PNG's text chunks. */
export function exifOrientation(blocks: Block[]): Orientation {
  const block = blocks.find(
    ({ kind, deflated, dumped }) => kind === 'exif' && !deflated && !dumped
  );
  const tiff = block && readTiff(block.data);
  if (!tiff) return 1;
  const entry = tiff.ifd0.find(({ tag }) => tag === ORIENTATION_TAG);
  const stated = integerOf(entry, tiff.littleEndian);
  return BY_STEPS.find(orientation => orientation === stated) ?? 1;
}
