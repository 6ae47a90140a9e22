import { formatSize } from '@/lang/units';
import type { Photo } from '@/types/job';
import type { OutputFormat, Size } from '@/types/picture';
import { Problem } from '@/types/problem';
import type { Files } from '@/types/services';

export const MAX_BYTES = 50_000_000;
const MAX_PIXELS = 40_000_000;

/** What a detailed photo takes. PNG needs about five times as much as a camera's JPEG. */
const BYTES_PER_PIXEL = { jpeg: 0.5, png: 2, uncompressed: 4 };

export function checkPixels(size: Size): void {
  if (size.width * size.height > MAX_PIXELS) {
    throw new Problem('too-many-pixels', { fact: formatSize(size) });
  }
}

/** The output counts twice, because the codec writes its own copy first. */
export async function checkSpace(
  files: Files,
  photo: Photo,
  { format, banded }: { format: OutputFormat; banded: boolean }
): Promise<void> {
  const perPixel = 2 * BYTES_PER_PIXEL[format] + (banded ? BYTES_PER_PIXEL.uncompressed : 0);
  const needed = Math.max(2 * photo.bytes, perPixel * photo.width * photo.height);
  const free = await files.freeSpace().catch(() => null);
  if (free !== null && free < needed) throw new Problem('not-enough-storage');
}
