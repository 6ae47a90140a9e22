import { outboxOf } from '@/archive/layout';
import { EXTENSIONS } from '@/types/picture';
import { Problem, toProblem } from '@/types/problem';
import type { FinishedRecord } from '@/types/record';
import type { Services } from '@/types/services';
import { removeQuietly } from './disk';

type ImageServices = Pick<Services, 'files' | 'hasher'>;
type CopyServices = ImageServices & Pick<Services, 'random'>;

/** The record's image, if it is still the file that was fingerprinted. */
export async function readStoredImage(
  { files, hasher }: ImageServices,
  record: FinishedRecord
): Promise<Uint8Array | 'image-missing' | 'image-changed'> {
  if ((await files.size(record.outputPath)) === null) return 'image-missing';
  const bytes = await files.read(record.outputPath);
  return (await hasher.sha256(bytes)) === record.outputSha256 ? bytes : 'image-changed';
}

/** A file's name is metadata too, so each copy that leaves gets a new and random one. */
async function copyOut(services: CopyServices, record: FinishedRecord): Promise<string> {
  const { files, random } = services;
  const image = await readStoredImage(services, record);
  if (typeof image === 'string') throw new Problem(image);

  const path = `${outboxOf(record.id)}/photo-${random.hex(8)}.${EXTENSIONS[record.outputFormat]}`;
  try {
    await files.copy(record.outputPath, path);
    return path;
  } catch (error) {
    await removeQuietly(files, [path]);
    throw toProblem(error, 'not-enough-storage');
  }
}

/** The copy stays until the next launch: another app may read it after the sheet has closed. */
export async function sharePhoto(
  services: CopyServices & Pick<Services, 'sharer'>,
  record: FinishedRecord
): Promise<void> {
  await services.sharer.share(await copyOut(services, record), `image/${record.outputFormat}`);
}

export async function savePhoto(
  services: CopyServices & Pick<Services, 'saver'>,
  record: FinishedRecord
): Promise<'granted' | 'denied'> {
  const path = await copyOut(services, record);
  try {
    return await services.saver.save(path);
  } finally {
    await removeQuietly(services.files, [path]);
  }
}
