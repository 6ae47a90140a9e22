import * as z from 'zod/mini';
import { parseJson, sameJson } from '@/archive/json';
import { IMPORT_UNDO, picturePathsOf, recordNameOf } from '@/archive/layout';
import { archiveEntrySchema } from '@/types/record';
import type { Files, JobServices } from '@/types/services';
import { localEntry } from './localEntry';

// An import writes down each change before it makes it. As long as the marker is there, the
// changes are taken back: at once after a failure, and at the next launch after a kill.

const UNFINISHED = `${IMPORT_UNDO}/unfinished`;

const stepSchema = z.object({
  before: z.nullable(archiveEntrySchema),
  after: archiveEntrySchema,
  /** The paths of the pictures that were not there before. */
  newPictures: z.array(z.string())
});

type ImportStep = z.infer<typeof stepSchema>;

type Stores = Pick<JobServices, 'files' | 'archive'>;

export const beginImport = (files: Files): Promise<void> => files.write(UNFINISHED, '');

export const noteStep = (files: Files, step: ImportStep): Promise<void> =>
  files.write(`${IMPORT_UNDO}/${recordNameOf(step.after.record.id)}`, JSON.stringify(step));

export const keepImport = (files: Files): Promise<void> => files.remove(UNFINISHED);

/** Also clears away the notes of an import that was kept. */
export async function undoUnfinishedImport(stores: Stores): Promise<void> {
  const { files } = stores;
  if ((await files.size(UNFINISHED)) !== null) {
    for (const name of await files.list(IMPORT_UNDO)) {
      const text = await files.readText(`${IMPORT_UNDO}/${name}`);
      const { data: step } = stepSchema.safeParse(parseJson(text));
      if (step) await undoStep(stores, step);
    }
  }
  await files.remove(IMPORT_UNDO);
}

/** A record that its owner has worked on since the import is left as it is. */
async function undoStep({ files, archive }: Stores, step: ImportStep): Promise<void> {
  const { before, after, newPictures } = step;
  const { id } = after.record;
  if (!sameJson(await localEntry(archive, id), after)) return;
  if (!before) return archive.delete(id);
  for (const path of picturePathsOf(id)) if (newPictures.includes(path)) await files.remove(path);
  if (!sameJson(before, after)) await archive.put(before);
}
