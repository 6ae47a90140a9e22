import { readContainer, type Container } from '@/formats/container';
import { inspect } from '@/formats/inspect';
import { rewrite } from '@/formats/rewrite';
import { reviewContainer } from '@/metadata/review';
import type { Size } from '@/types/picture';
import { Problem } from '@/types/problem';
import type { Inspection } from '@/types/record';
import type { Rendering } from '@/types/services';
import { appendParts, readFile } from '../disk';
import type { OpenPicture } from '../pixels/picture';
import type { Workspace } from '../workspace';

const THUMBNAIL = { side: 720, quality: 85 };

interface Keeping {
  colourFrom?: Container;
  carryFrom?: Container;
}

export interface Sealed extends Size {
  bytes: number;
  sha256: string;
  inspection: Inspection;
}

/** The phones' encoders add metadata of their own, so nothing is stored as they made it. */
async function writeClean(
  workspace: Workspace,
  path: string,
  encode: () => Promise<Container>,
  keeping: Keeping
): Promise<number> {
  const container = await encode();
  await workspace.breathe();
  const parts = rewrite(container, keeping);
  await appendParts(workspace, path, parts);
  return parts.reduce((length, part) => length + part.length, 0);
}

/**
 * Writes a new file from the allow-list, then inspects and hashes what is on the disk. It takes a
 * function, so that the encoded bytes are let go before the stored ones are read.
 */
export async function seal(
  workspace: Workspace,
  path: string,
  encode: () => Promise<Container>,
  keeping: Keeping = {}
): Promise<Sealed> {
  const length = await writeClean(workspace, path, encode, keeping);
  const stored = await readFile(workspace.files, path);
  if (stored.length !== length) throw new Problem('not-enough-storage');

  const container = readContainer(stored);
  await workspace.breathe();
  const { kept, leftovers } = inspect(container);
  const unwanted = [...leftovers, ...kept.filter(kind => kind !== 'colour' && !keeping.carryFrom)];
  if (unwanted.length > 0) throw new Problem('leftovers', { fact: unwanted.join(', ') });
  const { location } = await reviewContainer(container);

  await workspace.breathe();
  const sha256 = await workspace.hasher.sha256(stored);
  const { width, height } = container;
  return { width, height, bytes: length, sha256, inspection: { kept, location } };
}

function reduced({ width, height }: Size): Size | undefined {
  const scale = THUMBNAIL.side / Math.max(width, height);
  const side = (length: number): number => Math.max(1, Math.round(length * scale));
  return scale < 1 ? { width: side(width), height: side(height) } : undefined;
}

export async function sealThumbnail(
  workspace: Workspace,
  path: string,
  picture: OpenPicture,
  { format, turn, colourFrom }: Pick<Rendering, 'format' | 'turn'> & Pick<Keeping, 'colourFrom'>
): Promise<void> {
  const rendering = { resize: reduced(picture), turn, format, quality: THUMBNAIL.quality };
  await seal(workspace, path, () => picture.render(rendering).then(readContainer), { colourFrom });
}
