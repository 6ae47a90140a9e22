import { Problem } from '@/types/problem';
import type { Files } from '@/types/services';

/** A move must not fill the disk to the last byte: the index and the system need room too. */
const SPARE_BYTES = 10_000_000;

export async function requireSpace(files: Files, bytes: number): Promise<void> {
  const free = await files.freeSpace();
  if (free !== null && free < bytes + SPARE_BYTES) throw new Problem('not-enough-storage');
}
