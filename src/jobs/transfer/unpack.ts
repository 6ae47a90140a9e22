import type { Breathe } from '@/types/job';
import { Problem } from '@/types/problem';
import type { JobServices } from '@/types/services';
import { appendParts } from '../disk';
import {
  isZippedPicture,
  MANIFEST,
  parseManifest,
  parsePackedRecord,
  zippedRecordOf
} from './contents';
import { requireSpace } from './space';
import type { Zip, ZippedFile } from './zipFile';

const MAX_TEXT_BYTES = 16_000_000;
/** Above the largest PNG that 40 megapixels can make. */
const MAX_PICTURE_BYTES = 330_000_000;
/** A real archive is mostly pictures, which hardly deflate. A bomb grows a thousandfold. */
const MAX_GROWTH = 50;

export interface Unpacking extends JobServices {
  breathe: Breathe;
  /** Where the zip's files wait, under their own names, until all of them have passed. */
  folder: string;
}

async function readWithin(file: ZippedFile, kind: 'text' | 'picture'): Promise<Uint8Array> {
  const limit = kind === 'text' ? MAX_TEXT_BYTES : MAX_PICTURE_BYTES;
  if (file.size === 0 || file.size > limit) throw new Problem('zip-damaged');
  // A picture has its SHA-256 instead, which a phone computes natively and far faster.
  return file.read({ checkCrc32: kind === 'text' });
}

const toText = (bytes: Uint8Array): string => new TextDecoder().decode(bytes);

/** Reads the directory and the manifest. `top` is the folder that zipping again may have added. */
async function survey(zip: Zip): Promise<{ ids: string[]; top: string; size: number }> {
  let manifest: ZippedFile | undefined;
  let size = 0;
  await zip.each(file => {
    size += file.size;
    const isManifest = `/${file.name}`.endsWith(`/${MANIFEST}`);
    if (isManifest && (!manifest || file.name.length < manifest.name.length)) manifest = file;
  });
  if (!manifest) throw new Problem('zip-not-an-archive');
  const ids = parseManifest(toText(await readWithin(manifest, 'text')));
  if (size > MAX_TEXT_BYTES + MAX_GROWTH * zip.size) throw new Problem('zip-damaged');
  return { ids, top: manifest.name.slice(0, -MANIFEST.length), size };
}

/** Unpacks and checks every record and picture, and gives the records' ids. */
export async function unpack(
  unpacking: Unpacking,
  zip: Zip,
  onProgress: (part: number) => void
): Promise<string[]> {
  const { files, hasher, folder } = unpacking;
  const { ids, top, size } = await survey(zip);
  await requireSpace(files, size);

  const recordIds = new Map(ids.map(id => [zippedRecordOf(id), id]));
  /** Each unpacked file's name, with its hash if it is a picture. */
  const found = new Map<string, string | null>();
  const promised = new Map<string, string | null>(ids.map(id => [zippedRecordOf(id), null]));

  async function take(file: ZippedFile, name: string): Promise<void> {
    const id = recordIds.get(name);
    if (!id && !isZippedPicture(name)) return;
    if (found.has(name)) throw new Problem('zip-damaged');
    const bytes = await readWithin(file, id ? 'text' : 'picture');
    const pictures = id ? parsePackedRecord(toText(bytes), id).pictures : [];
    for (const picture of pictures) promised.set(picture.name, picture.sha256);
    found.set(name, id ? null : await hasher.sha256(bytes));
    await appendParts(unpacking, `${folder}/${name}`, [bytes]);
  }

  let done = 0;
  await zip.each(async file => {
    if (file.name.startsWith(top)) await take(file, file.name.slice(top.length));
    onProgress((done += file.size) / size);
  });
  promised.forEach((sha256, name) => {
    if (found.get(name) !== sha256) throw new Problem('zip-damaged');
  });
  return ids;
}
