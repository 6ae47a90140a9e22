import type { ArchiveEntry } from '@/types/record';
import type { Files } from '@/types/services';
import {
  ARCHIVE,
  idOfFile,
  isRecordId,
  OUTBOX,
  outboxOf,
  picturePathsOf,
  recordPathOf,
  ZIP_OUTBOX
} from './layout';
import { parseRecordFile, recordFileText } from './recordFile';
import { pagePathOf } from './recordIndex';

// No write is atomic, so a change has two parts. `commit` leaves one marker file, and from then on
// the change counts. `finish` does the rest, takes the marker away last, and can be run again.

export type Change =
  | { kind: 'put'; id: string; entry: ArchiveEntry; keepsIndex: boolean }
  | { kind: 'delete'; id: string }
  | { kind: 'deleteAll' };

const draftOf = (id: string): string => `${ARCHIVE}/${id}.new`;
const tombstoneOf = (id: string): string => `${ARCHIVE}/${id}.deleted`;
const ALL_DELETED = tombstoneOf('all');

/** Deleting is how users make room, so it has to work on a full disk. */
export async function commit(files: Files, change: Change): Promise<void> {
  switch (change.kind) {
    case 'put':
      return writeDraft(files, change.entry);
    case 'delete':
      if ((await files.size(recordPathOf(change.id))) === null) return;
      return files.move(recordPathOf(change.id), tombstoneOf(change.id));
    case 'deleteAll':
      return files.write(ALL_DELETED, '').catch(() => finish(files, change));
  }
}

async function writeDraft(files: Files, entry: ArchiveEntry): Promise<void> {
  const draft = draftOf(entry.record.id);
  try {
    await files.write(draft, recordFileText(entry));
  } catch (error) {
    await files.remove(draft);
    throw error;
  }
}

/** An index page goes before its record changes, so a page that exists is never out of date. */
export async function finish(files: Files, change: Change): Promise<void> {
  if (change.kind === 'put') {
    if (!change.keepsIndex) await files.remove(pagePathOf(change.id));
    await files.move(draftOf(change.id), recordPathOf(change.id));
  } else if (change.kind === 'delete') {
    const { id } = change;
    const paths = [pagePathOf(id), recordPathOf(id), ...picturePathsOf(id)];
    for (const path of [...paths, outboxOf(id), ZIP_OUTBOX]) await files.remove(path);
    await files.remove(tombstoneOf(id));
  } else {
    const paths = (await files.list(ARCHIVE)).map(name => `${ARCHIVE}/${name}`);
    for (const path of [...paths, OUTBOX]) if (path !== ALL_DELETED) await files.remove(path);
    await files.remove(ALL_DELETED);
  }
}

/** Finishes what a kill or a failure left half done, and gives the changes that still fail. */
export async function replay(files: Files): Promise<Change[]> {
  const unfinished: Change[] = [];
  for (const name of await files.list(ARCHIVE)) {
    const change = await changeMarkedBy(files, name);
    if (change) await finish(files, change).catch(() => unfinished.push(change));
  }
  return unfinished;
}

async function changeMarkedBy(files: Files, name: string): Promise<Change | null> {
  const path = `${ARCHIVE}/${name}`;
  const id = idOfFile(name);
  if (path === ALL_DELETED) return { kind: 'deleteAll' };
  if (!isRecordId(id)) return null;
  if (path === tombstoneOf(id)) return { kind: 'delete', id };
  if (path !== draftOf(id)) return null;

  const entry = parseRecordFile(await files.readText(path), id);
  if (entry) return { kind: 'put', id, entry, keepsIndex: false };
  // A draft that was cut short never counted, and does no harm if it has to wait for next time.
  await files.remove(path).catch(() => undefined);
  return null;
}
