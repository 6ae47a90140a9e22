import { isDeepStrictEqual } from 'node:util';
import {
  ARCHIVE,
  isRecordId,
  OUTBOX,
  outboxOf,
  picturePathsOf,
  ZIP_OUTBOX
} from '@/archive/layout';
import { asStored } from '@/archive/recordFile';
import { Problem } from '@/types/problem';
import type { ArchiveEntry } from '@/types/record';
import type { ArchiveListing, ArchiveStore, Files } from '@/types/services';

/** Keeps the records in memory. Their images are in `files`, as with the real store. */
export function createMemoryArchive(files: Files): ArchiveStore {
  const entries = new Map<string, ArchiveEntry>();
  let listing: ArchiveListing | null = null;

  function put(draft: ArchiveEntry) {
    const entry = asStored(draft);
    const before = entries.get(entry.record.id)?.record;
    if (before && isDeepStrictEqual(before, entry.record)) entry.record = before;
    else listing = null;
    entries.set(entry.record.id, entry);
    return asStored(entry);
  }

  function get(id: string) {
    const entry = entries.get(id);
    return entry ? asStored(entry) : null;
  }

  return {
    async list() {
      listing ??= {
        records: Array.from(entries.values(), entry => entry.record).sort((one, other) =>
          one.createdAt + one.id < other.createdAt + other.id ? 1 : -1
        ),
        unreadable: []
      };
      return listing;
    },
    get: async id => get(id),
    put: async entry => void put(entry),
    async update(id, change) {
      const entry = get(id);
      if (!entry) throw new Problem('record-missing');
      return put(change(entry));
    },
    async delete(id) {
      if (!isRecordId(id)) return;
      if (entries.delete(id)) listing = null;
      for (const path of [...picturePathsOf(id), outboxOf(id), ZIP_OUTBOX])
        await files.remove(path);
    },
    async deleteAll() {
      entries.clear();
      listing = null;
      for (const path of [ARCHIVE, OUTBOX]) await files.remove(path);
    }
  };
}
