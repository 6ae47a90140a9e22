import { recordNameOf } from '@/archive/layout';
import type { ArchiveEntry } from '@/types/record';
import type { ArchiveStore } from '@/types/services';

/** One damaged record file must not keep the others from moving. A failing disk still throws. */
export async function localEntry(
  archive: ArchiveStore,
  id: string
): Promise<ArchiveEntry | 'unreadable' | null> {
  try {
    return await archive.get(id);
  } catch (error) {
    if ((await archive.list()).unreadable.includes(recordNameOf(id))) return 'unreadable';
    throw error;
  }
}
