import { formatOfPath, recordPathOf, ZIP_OUTBOX } from '@/archive/layout';
import type { Breathe, Run } from '@/types/job';
import type { FinishedRecord, ImageRecord } from '@/types/record';
import type { Services } from '@/types/services';
import { removeQuietly } from '../disk';
import { readStoredImage } from '../outbox';
import { createBreathe, inTurn } from '../pace';
import { createMeter } from '../progress';
import { problemOf } from '../workspace';
import {
  MANIFEST,
  manifestText,
  packedRecordText,
  zippedImageOf,
  zippedRecordOf,
  zippedThumbOf,
  type Enclosed
} from './contents';
import { localEntry } from './localEntry';
import { requireSpace } from './space';
import { createZipWriter, type ZipWriter } from './zipWriter';

type ExportServices = Pick<Services, 'files' | 'archive' | 'hasher' | 'random' | 'sharer'>;

interface Packing extends ExportServices {
  withImages: boolean;
  breathe: Breathe;
}

interface ExportSummary {
  records: number;
  /** Finished records that went without their image: not asked for, missing or changed. */
  withoutImage: number;
  /** Record files that could not be read, and so stay behind. */
  unreadable: number;
}

/** Packs the archive into one zip, a record at a time, and opens the share sheet on it. */
export async function exportArchive(
  services: ExportServices,
  { withImages }: { withImages: boolean },
  run: Run = {}
): Promise<ExportSummary> {
  const path = `${ZIP_OUTBOX}/stillseal-archive-${services.random.hex(8)}.zip`;
  const packing = { ...services, withImages, breathe: createBreathe(run.signal) };
  try {
    const summary = await inTurn(() => pack(packing, path, run));
    await services.sharer.share(path, 'application/zip');
    return summary;
  } catch (error) {
    await removeQuietly(services.files, [path]);
    throw problemOf(error, run.signal);
  }
}

async function pack(packing: Packing, path: string, run: Run): Promise<ExportSummary> {
  const meter = createMeter(run, { pack: ['pack', 1] });
  meter('pack');
  await packing.files.remove(ZIP_OUTBOX);
  const listing = await packing.archive.list();
  const records = listing.records.filter(record => record.status !== 'processing');
  const sizes: number[] = [];
  for (const record of records) sizes.push(await sizeOf(packing, record));
  const total = sizes.reduce((sum, size) => sum + size, 0);
  await requireSpace(packing.files, total);

  const zip = createZipWriter(packing, path);
  const ids: string[] = [];
  let withoutImage = 0;
  let packed = 0;
  for (const [at, { id }] of records.entries()) {
    const entry = await localEntry(packing.archive, id);
    if (entry && entry !== 'unreadable') {
      const { record } = entry;
      const finished = record.status === 'done';
      const enclosed = finished ? await packPictures(packing, zip, record) : { image: false };
      await zip.add(zippedRecordOf(id), packedRecordText(entry, enclosed));
      ids.push(id);
      if (finished && !enclosed.image) withoutImage++;
    }
    meter('pack', (packed += sizes[at]) / total);
  }
  await zip.add(MANIFEST, manifestText(ids));
  await zip.close();
  const unreadable = listing.unreadable.length + records.length - ids.length;
  return { records: ids.length, withoutImage, unreadable };
}

/** A zip's two headers for a file, with its name in each. */
const HEADER_BYTES = 250;

async function sizeOf(
  { files, withImages, breathe }: Packing,
  record: ImageRecord
): Promise<number> {
  await breathe();
  const paths = [recordPathOf(record.id)];
  if (record.status === 'done') paths.push(record.thumbPath);
  if (record.status === 'done' && withImages) paths.push(record.outputPath);
  let size = 0;
  for (const path of paths) size += HEADER_BYTES + ((await files.size(path)) ?? 0);
  return size;
}

/** An image that has changed stays behind, since the other phone would refuse the whole zip. */
async function packPictures(
  packing: Packing,
  zip: ZipWriter,
  record: FinishedRecord
): Promise<Enclosed> {
  const { files, hasher, withImages } = packing;
  const enclosed: Enclosed = { image: false };
  const image = withImages ? await readStoredImage(packing, record) : 'image-missing';
  if (typeof image !== 'string') {
    await zip.add(zippedImageOf(record.id, record.outputFormat), image);
    enclosed.image = true;
  }
  if (await files.size(record.thumbPath)) {
    const thumbnail = await files.read(record.thumbPath);
    const format = formatOfPath(record.thumbPath);
    await zip.add(zippedThumbOf(record.id, format), thumbnail);
    enclosed.thumbnail = { format, sha256: await hasher.sha256(thumbnail) };
  }
  return enclosed;
}
