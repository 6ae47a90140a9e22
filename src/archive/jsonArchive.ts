import { Mutex } from 'async-mutex';
import { Problem, toProblem, type ProblemCode } from '@/types/problem';
import type { ArchiveEntry } from '@/types/record';
import type { ArchiveStore, Files } from '@/types/services';
import { commit, finish, replay, type Change } from './journal';
import { isRecordId, recordPathOf } from './layout';
import { asStored, parseRecordFile } from './recordFile';
import { RecordIndex } from './recordIndex';

interface OpenArchive {
  index: RecordIndex;
  /** Changes that count, but that the disk refuses to finish. No other starts before they do. */
  unfinished: Change[];
}

function note(index: RecordIndex, change: Change): void {
  if (change.kind === 'deleteAll') index.clear();
  else index.set(change.id, change.kind === 'put' ? change.entry.record : null);
}

async function open(files: Files): Promise<OpenArchive> {
  const unfinished = await replay(files);
  const index = new RecordIndex(files);
  await index.load();
  for (const change of unfinished) note(index, change);
  await index.save();
  return { index, unfinished };
}

async function readIfPresent(files: Files, path: string): Promise<string | null> {
  try {
    return await files.readText(path);
  } catch (error) {
    if ((await files.size(path)) === null) return null;
    throw toProblem(error, 'record-unreadable');
  }
}

/** One JSON file for each record, and an index that can be rebuilt from them. */
export function createJsonArchive(files: Files): ArchiveStore {
  const mutex = new Mutex();
  let opened: OpenArchive | null = null;

  function withArchive<T>(
    otherwise: ProblemCode,
    work: (archive: OpenArchive) => T | Promise<T>
  ): Promise<T> {
    return mutex.runExclusive(async () => {
      try {
        if (!opened || opened.unfinished.length > 0) opened = await open(files);
        return await work(opened);
      } catch (error) {
        throw toProblem(error, otherwise);
      }
    });
  }

  /** The file has the last word, so the index is corrected if the two disagree. */
  async function read(
    { index, unfinished }: OpenArchive,
    id: string
  ): Promise<ArchiveEntry | null> {
    if (!isRecordId(id)) return null;
    const waiting = unfinished.find(change => change.kind === 'deleteAll' || change.id === id);
    if (waiting) return waiting.kind === 'put' ? waiting.entry : null;

    const text = await readIfPresent(files, recordPathOf(id));
    const entry = text === null ? null : parseRecordFile(text, id);
    const unreadable = text !== null && !entry;
    index.set(id, unreadable ? 'unreadable' : (entry?.record ?? null));
    await index.save();
    if (unreadable) throw new Problem('record-unreadable');
    return entry;
  }

  async function apply({ index, unfinished }: OpenArchive, change: Change): Promise<void> {
    if (unfinished.length > 0) throw new Problem('not-enough-storage');
    // After any failure from here on, the next call reads from the disk how far the change got.
    opened = null;
    await commit(files, change);
    try {
      await finish(files, change);
    } catch {
      return;
    }
    note(index, change);
    await index.save();
    opened = { index, unfinished };
  }

  async function write(archive: OpenArchive, draft: ArchiveEntry): Promise<ArchiveEntry> {
    const entry = asStored(draft);
    const keepsIndex = archive.index.holds(entry.record);
    await apply(archive, { kind: 'put', id: entry.record.id, entry, keepsIndex });
    return entry;
  }

  return {
    list: () => withArchive('unexpected', ({ index }) => index.list()),
    get: id => withArchive('record-unreadable', archive => read(archive, id)),
    put: entry =>
      withArchive('not-enough-storage', async archive => {
        await write(archive, entry);
      }),
    update: (id, change) =>
      withArchive('not-enough-storage', async archive => {
        const entry = await read(archive, id);
        if (!entry) throw new Problem('record-missing');
        return write(archive, change(entry));
      }),
    delete: id =>
      withArchive('not-enough-storage', async archive => {
        if (isRecordId(id)) await apply(archive, { kind: 'delete', id });
      }),
    deleteAll: () =>
      withArchive('not-enough-storage', archive => apply(archive, { kind: 'deleteAll' }))
  };
}
