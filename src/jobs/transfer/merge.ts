import { sameJson } from '@/archive/json';
import { asStored } from '@/archive/recordFile';
import { countCharacters, NOTE_LIMIT } from '@/types/options';
import type { ArchiveEntry, FinishedRecord } from '@/types/record';
import type { JobServices } from '@/types/services';
import { readStoredImage } from '../outbox';
import type { Arrival, ArrivingPicture } from './contents';

/**
 * This phone's entry with what another phone has added to it, and the pictures that this phone
 * lacks. Null if there is nothing to add, or if the two are different photos under one id.
 */
export async function merge(
  services: JobServices,
  local: ArchiveEntry,
  { entry: arriving, pictures: offered }: Arrival
): Promise<Arrival | null> {
  const { record: ours } = local;
  const { record: theirs } = arriving;
  if (ours.status !== 'done' || theirs.status !== 'done') return null;
  if (ours.outputSha256 !== theirs.outputSha256 || ours.outputPath !== theirs.outputPath) {
    return null;
  }

  const pictures: ArrivingPicture[] = [];
  for (const picture of offered) if (await lacks(services, ours, picture)) pictures.push(picture);
  const takesThumbnail = pictures.some(({ path }) => path === theirs.thumbPath);
  const entry = asStored({
    ...local,
    record: {
      ...ours,
      note: mergeNotes(ours.note, theirs.note) || ours.note,
      thumbPath: takesThumbnail ? theirs.thumbPath : ours.thumbPath
    },
    verifications: mergeRows(local.verifications, arriving.verifications),
    exports: mergeRows(local.exports, arriving.exports)
  });
  return pictures.length === 0 && sameJson(entry, local) ? null : { entry, pictures };
}

async function lacks(
  services: JobServices,
  record: FinishedRecord,
  { path }: ArrivingPicture
): Promise<boolean> {
  if (path !== record.outputPath) return !(await services.files.size(record.thumbPath));
  return typeof (await readStoredImage(services, record)) === 'string';
}

/** Notes that were edited apart are both kept if they fit in one. If not, this phone's stays. */
function mergeNotes(ours = '', theirs = ''): string {
  if (ours.includes(theirs)) return ours;
  if (theirs.includes(ours)) return theirs;
  const both = `${ours}\n\n${theirs}`;
  return countCharacters(both) <= NOTE_LIMIT ? both : ours;
}

/** In the order of time. Where both have a row, this phone's stays: it has the device code. */
function mergeRows<Row extends { id: string; at: string }>(ours: Row[], theirs: Row[]): Row[] {
  const known = new Set(ours.map(row => row.id));
  const others = theirs.filter(row => !known.has(row.id));
  if (others.length === 0) return ours;
  return [...ours, ...others].sort((one, other) => Date.parse(one.at) - Date.parse(other.at));
}
