import { ARCHIVE, ERASING, idOfFile, IMAGES, OUTBOX, THUMBS, WORK } from '@/archive/layout';
import type { Intake } from '@/types/job';
import { noteSchema } from '@/types/options';
import { Problem, toProblem, type ProblemCode } from '@/types/problem';
import type { ArchiveEntry, ProcessingStep } from '@/types/record';
import type { Files, Services } from '@/types/services';
import type { Settings } from '@/types/settings';
import { inTurn } from './pace';
import { undoUnfinishedImport } from './transfer/undo';

type Stores = Pick<Services, 'files' | 'archive' | 'settings' | 'random'>;

/**
 * Puts right what a kill left behind. It never fails, since the app has to open even on a full
 * disk: a chore that cannot be done now is found again at the next launch.
 */
export function recover(services: Stores, keep: Intake[]): Promise<void> {
  const { files } = services;
  const chores = [
    () => finishErasing(services),
    () => sweepAfterJobs(services, keep),
    () => files.remove(OUTBOX),
    () => files.sweepCaches(),
    () => undoUnfinishedImport(services),
    () => failInterrupted(services)
  ];
  return inTurn(async () => {
    for (const chore of chores) await chore().catch(() => undefined);
  });
}

async function removeAllBut(files: Files, folder: string, ids: Set<string>): Promise<void> {
  for (const name of await files.list(folder)) {
    if (!ids.has(idOfFile(name))) await files.remove(`${folder}/${name}`);
  }
}

/** Only a job that never ended leaves stray pictures, so after a clean exit none is looked for. */
async function sweepAfterJobs({ files, archive }: Stores, keep: Intake[]): Promise<void> {
  const waiting = new Set(keep.map(intake => intake.id));
  const { records, unreadable } = await archive.list();
  const abandoned = (await files.list(WORK)).some(name => !waiting.has(name));
  if (!abandoned && !records.some(record => record.status === 'processing')) return;

  const finished = records.filter(record => record.status === 'done');
  const owners = new Set([...finished.map(record => record.id), ...unreadable.map(idOfFile)]);
  await removeAllBut(files, IMAGES, owners);
  await removeAllBut(files, THUMBS, owners);
  await removeAllBut(files, WORK, waiting);
}

/** Nobody knows how far such a job got, only that its file was never finished. */
async function failInterrupted({ archive, random }: Stores): Promise<void> {
  const { records } = await archive.list();
  for (const { id } of records.filter(record => record.status === 'processing')) {
    await archive.update(id, entry => {
      const step: ProcessingStep = {
        id: random.uuid(),
        recordId: id,
        step: 'encode',
        at: new Date().toISOString(),
        ok: false,
        detail: 'interrupted' satisfies ProblemCode
      };
      return {
        ...entry,
        record: { ...entry.record, status: 'failed' },
        steps: [...entry.steps, step]
      };
    });
  }
}

export function deleteRecord(
  { files, archive }: Pick<Stores, 'files' | 'archive'>,
  id: string
): Promise<void> {
  return inTurn(async () => {
    await archive.delete(id);
    // The record is gone either way, and the next launch sweeps again.
    await files.sweepCaches().catch(() => undefined);
  });
}

/** An empty text takes the note away. */
export async function editNote(
  { archive }: Pick<Stores, 'archive'>,
  id: string,
  text: string
): Promise<ArchiveEntry> {
  const { data: note } = noteSchema.safeParse(text);
  if (note === undefined) throw new Problem('note-too-long');
  return archive.update(id, entry => ({
    ...entry,
    record: { ...entry.record, note: note || undefined }
  }));
}

/** "Delete all data": the archive, the rest of the private folder, the caches and the settings. */
export function eraseAll(services: Stores): Promise<Settings> {
  const { files, archive } = services;
  return inTurn(async () => {
    // A full disk may refuse the marker. Erasing goes on without it, as it is what makes room.
    await files.write(ERASING, '').catch(() => undefined);
    try {
      await archive.deleteAll();
      return await eraseTheRest(services);
    } catch (error) {
      throw toProblem(error);
    }
  });
}

async function eraseTheRest({ files, settings }: Stores): Promise<Settings> {
  for (const name of await files.list('')) {
    if (name !== ARCHIVE && name !== ERASING) await files.remove(name);
  }
  await files.sweepCaches();
  const fresh = await settings.reset();
  await files.remove(ERASING);
  return fresh;
}

/** The archive finishes its own part. If it holds records, erasing never began, or they are new. */
async function finishErasing(services: Stores): Promise<void> {
  const { files, archive, settings } = services;
  if ((await files.size(ERASING)) === null) return;
  const { records, unreadable } = await archive.list();
  if (records.length + unreadable.length === 0) await settings.reset();
  await files.remove(ERASING);
}
