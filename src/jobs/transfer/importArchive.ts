import { workFolderOf } from '@/archive/layout';
import type { Run } from '@/types/job';
import type { JobServices, PickedFile } from '@/types/services';
import { failAs, removeQuietly } from '../disk';
import { createBreathe, inTurn } from '../pace';
import { createMeter } from '../progress';
import { problemOf } from '../workspace';
import { parsePackedRecord, zippedRecordOf, type Arrival } from './contents';
import { localEntry } from './localEntry';
import { merge } from './merge';
import { beginImport, keepImport, noteStep, undoUnfinishedImport } from './undo';
import { unpack, type Unpacking } from './unpack';
import { openZip } from './zipReader';

type ImportSummary = Record<'added' | 'merged' | 'unchanged', number>;

/** Checks the whole zip, then merges it into the archive: all of it, or on any failure nothing. */
export function importArchive(
  services: JobServices,
  pick: PickedFile,
  run: Run = {}
): Promise<ImportSummary> {
  const meter = createMeter(run, { check: ['check', 3], merge: ['merge', 1] });
  return inTurn(async () => {
    meter('check');
    const folder = workFolderOf(services.random.uuid());
    const path = `${folder}/picked.zip`;
    const unpacking = { ...services, folder, breathe: createBreathe(run.signal) };
    try {
      await pick.claim(path).catch(failAs('unreadable-file'));
      const zip = await openZip(unpacking, path);
      const ids = await unpack(unpacking, zip, part => meter('check', part));
      await services.files.remove(path);
      const merging = mergeAll(unpacking, ids, part => meter('merge', part));
      return await merging.catch(failAs('not-enough-storage'));
    } catch (error) {
      throw problemOf(error, run.signal);
    } finally {
      // In this order, since undoing may need the room. If it fails, the next launch does it.
      await removeQuietly(services.files, [folder]);
      await undoUnfinishedImport(services).catch(() => undefined);
    }
  });
}

async function mergeAll(
  unpacking: Unpacking,
  ids: string[],
  onProgress: (part: number) => void
): Promise<ImportSummary> {
  const { files, folder, breathe } = unpacking;
  const summary = { added: 0, merged: 0, unchanged: 0 };
  await undoUnfinishedImport(unpacking);
  await beginImport(files);
  for (const [at, id] of ids.entries()) {
    const text = await files.readText(`${folder}/${zippedRecordOf(id)}`);
    summary[await mergeOne(unpacking, parsePackedRecord(text, id))]++;
    onProgress((at + 1) / ids.length);
    await breathe();
  }
  await keepImport(files);
  return summary;
}

/** A record file here that cannot be read may come from a newer release, so it is left alone. */
async function mergeOne(unpacking: Unpacking, arrival: Arrival): Promise<keyof ImportSummary> {
  const { files, archive, folder } = unpacking;
  const before = await localEntry(archive, arrival.entry.record.id);
  if (before === 'unreadable') return 'unchanged';
  const addition = before ? await merge(unpacking, before, arrival) : arrival;
  if (!addition) return 'unchanged';

  const { entry, pictures } = addition;
  const newPictures: string[] = [];
  for (const { path } of pictures) if ((await files.size(path)) === null) newPictures.push(path);
  await noteStep(files, { before, after: entry, newPictures });
  await archive.put(entry);
  for (const { name, path } of pictures) await files.move(`${folder}/${name}`, path);
  return before ? 'merged' : 'added';
}
