import * as z from 'zod/mini';
import { Problem } from '@/types/problem';
import { archiveEntrySchema, type ArchiveEntry } from '@/types/record';
import { parseJson } from './json';
import { formatOfPath, isRecordId, outputPathOf, thumbPathOf } from './layout';

const VERSION = 1;
const versionSchema = z.object({ version: z.literal(VERSION) });

/** A record that pointed at another's files could share them, or take them along when deleted. */
function keepsToItself(entry: ArchiveEntry, id: string): boolean {
  const { record, removedTags, steps, verifications, exports } = entry;
  const ownsPaths =
    record.status !== 'done' ||
    (record.outputPath === outputPathOf(id, record.outputFormat) &&
      record.thumbPath === thumbPathOf(id, formatOfPath(record.thumbPath)));
  const ownsRows = [removedTags, steps, verifications, exports].every(rows =>
    rows.every(row => row.recordId === id)
  );
  return isRecordId(id) && record.id === id && ownsPaths && ownsRows;
}

/** The valid entry of record `id` in `value`, without any field that the model does not have. */
export function toEntry(value: unknown, id: string): ArchiveEntry | null {
  const { data: entry } = archiveEntrySchema.safeParse(value);
  return entry && keepsToItself(entry, id) ? entry : null;
}

/** Null if the file is damaged or comes from a newer release. */
export function parseRecordFile(text: string, id: string): ArchiveEntry | null {
  const value = parseJson(text);
  return versionSchema.safeParse(value).success ? toEntry(value, id) : null;
}

export const recordFileText = (entry: ArchiveEntry): string =>
  JSON.stringify({ version: VERSION, ...entry });

/** The entry as it will read back. One that would not read back is never written. */
export function asStored(entry: ArchiveEntry): ArchiveEntry {
  const stored = parseRecordFile(recordFileText(entry), entry.record.id);
  if (!stored) throw new Problem('unexpected', { cause: new TypeError('Invalid archive entry') });
  return stored;
}
