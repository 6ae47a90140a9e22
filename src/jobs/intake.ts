import { workFolderOf } from '@/archive/layout';
import { readContainer } from '@/formats/container';
import { reviewContainer } from '@/metadata/review';
import type { Intake, Photo } from '@/types/job';
import { Problem, toProblem } from '@/types/problem';
import type { Files, JobServices, PickedFile } from '@/types/services';
import { failAs, readFile, removeQuietly } from './disk';
import { checkPixels, MAX_BYTES } from './limits';

/** Brings a pick into a folder of its own. The caller owns the intake, and must discard it. */
export async function claim(services: JobServices, pick: PickedFile): Promise<Intake> {
  const id = services.random.uuid();
  const intake = { id, name: pick.name, source: pick.source, path: `${workFolderOf(id)}/original` };
  try {
    await pick.claim(intake.path);
  } catch (error) {
    await discard(services, intake);
    throw toProblem(error, 'unreadable-file');
  }
  return intake;
}

/** Refuses a file over the limit without reading it. */
export async function readIntake(
  files: Files,
  { path }: Intake,
  maxBytes: number
): Promise<Uint8Array> {
  const size = await files.size(path).catch(failAs('unreadable-file'));
  if (size !== null && size > maxBytes) throw new Problem('file-too-large');
  return readFile(files, path);
}

/** Checks the limits and reads the tags. Nothing is decoded. */
export async function examine({ files }: JobServices, intake: Intake): Promise<Photo> {
  const bytes = await readIntake(files, intake, MAX_BYTES);
  const container = readContainer(bytes);
  checkPixels(container);
  const { format, width, height, orientation, hasAlpha } = container;
  const review = await reviewContainer(container);
  return { ...intake, format, width, height, orientation, hasAlpha, bytes: bytes.length, review };
}

export function discard({ files }: JobServices, intake: Intake): Promise<void> {
  return removeQuietly(files, [workFolderOf(intake.id)]);
}
