import type { Breathe } from '@/types/job';
import { Problem } from '@/types/problem';
import type { JobServices } from '@/types/services';
import { appendParts, failAs } from '../disk';
import { MANIFEST, parseManifest, parsePackedRecord, zippedRecordOf } from './contents';
import { requireSpace } from './space';
import type { ZipEntry } from './zipDirectory';
import type { ZipReader } from './zipReader';

/** A real archive is mostly pictures, which hardly deflate. A bomb grows a thousandfold. */
const largestUnpackedSize = (zipSize: number): number => 16_000_000 + 50 * zipSize;

export interface Unpacking extends JobServices {
  breathe: Breathe;
  /** Where the zip's files wait until all of them have passed. */
  folder: string;
}

/** The files by their names from the manifest's folder, since zipping again may add one on top. */
async function survey(zip: ZipReader, breathe: Breathe): Promise<Map<string, ZipEntry>> {
  const entries: ZipEntry[] = [];
  for (const entry of zip.entries()) {
    entries.push(entry);
    await breathe();
  }
  const [top] = entries
    .filter(({ name }) => `/${name}`.endsWith(`/${MANIFEST}`))
    .map(({ name }) => name.slice(0, -MANIFEST.length))
    .sort((one, other) => one.length - other.length);
  if (top === undefined) throw new Problem('zip-not-an-archive');
  const inside = entries.filter(({ name }) => name.startsWith(top));
  return new Map(inside.map(entry => [entry.name.slice(top.length), entry]));
}

/** Unpacks and checks each record with its pictures, and gives their ids. Other files are ignored. */
export async function unpack(
  unpacking: Unpacking,
  zip: ZipReader,
  onProgress: (part: number) => void
): Promise<string[]> {
  const { files, hasher, folder, breathe } = unpacking;
  const entries = await survey(zip, breathe);
  let total = 0;
  let done = 0;
  entries.forEach(entry => (total += entry.size));

  function take(name: string): ZipEntry {
    const entry = entries.get(name);
    if (!entry?.size) throw new Problem('zip-damaged');
    done += entry.size;
    return entry;
  }

  const ids = parseManifest(await zip.text(take(MANIFEST)));
  if (total > largestUnpackedSize(zip.size)) throw new Problem('zip-damaged');
  await requireSpace(files, total);

  for (const id of ids) {
    const text = await zip.text(take(zippedRecordOf(id)));
    for (const { name, sha256 } of parsePackedRecord(text, id).pictures) {
      const bytes = await zip.picture(take(name));
      if ((await hasher.sha256(bytes)) !== sha256) throw new Problem('zip-damaged');
      await appendParts(unpacking, `${folder}/${name}`, [bytes]);
    }
    await files.write(`${folder}/${zippedRecordOf(id)}`, text).catch(failAs('not-enough-storage'));
    onProgress(done / total);
  }
  return ids;
}
