import { inspect } from '@/formats/inspect';
import { rewrite } from '@/formats/rewrite';
import type { Photo, Run } from '@/types/job';
import type { InputFormat } from '@/types/picture';
import type { JobServices } from '@/types/services';
import type { MarkReading } from '@/types/watermark';
import { readFineMark, readSturdyMark, type Reading } from '@/watermark/read';
import { appendParts, containerAt } from './disk';
import { withPicture, type OpenPicture } from './pixels/picture';
import { pixelSourceOf } from './pixels/pieces';
import { inWorkspace, type Workspace } from './workspace';

const searched = new WeakMap<Photo, MarkReading | null>();

/** A copy that no codec will convert or turn, or null if the file is one already. */
async function writeBareCopy(workspace: Workspace, path: string): Promise<string | null> {
  const container = await containerAt(workspace.files, path);
  if (container.orientation === 1 && !inspect(container).kept.includes('colour')) return null;
  const bare = workspace.scratchPath();
  await appendParts(workspace, bare, rewrite(container, { colourFrom: null }));
  return bare;
}

/** `picture` is the file, opened. Only a PNG can still hold the fine mark. */
export async function readMark(
  workspace: Workspace,
  file: { path: string; format: InputFormat },
  picture: OpenPicture
): Promise<Reading | null> {
  const { breathe } = workspace;
  if (file.format === 'png') {
    const readFine = (samples: OpenPicture): Promise<Reading | null> =>
      readFineMark(pixelSourceOf(workspace, samples), breathe);
    const bare = await writeBareCopy(workspace, file.path);
    const fine = await (bare ? withPicture(workspace, bare, readFine) : readFine(picture));
    if (fine) return fine;
  }
  return readSturdyMark(pixelSourceOf(workspace, picture), breathe);
}

/** Searches a photo once, however often it is asked. */
export async function markOf(
  workspace: Workspace,
  photo: Photo,
  picture: OpenPicture
): Promise<MarkReading | null> {
  if (!searched.has(photo)) searched.set(photo, await readMark(workspace, photo, picture));
  return searched.get(photo) ?? null;
}

/** The Stillseal mark that a photo already carries, if any. */
export async function findMark(
  services: JobServices,
  photo: Photo,
  run: Run = {}
): Promise<MarkReading | null> {
  const known = searched.get(photo);
  if (known !== undefined) return known;
  return inWorkspace(services, photo, run, workspace =>
    withPicture(workspace, photo.path, picture => markOf(workspace, photo, picture))
  );
}
