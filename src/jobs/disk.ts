import { split } from '@/formats/bytes';
import { readContainer, type Container } from '@/formats/container';
import type { Breathe } from '@/types/job';
import { toProblem, type ProblemCode } from '@/types/problem';
import type { Files } from '@/types/services';

/** A phone writes on the JavaScript thread, so a big file goes out in slices. */
const SLICE_BYTES = 2 ** 22;

/** For `catch`: names the cause of an error that has none yet. */
export function failAs(code: ProblemCode): (error: unknown) => never {
  return error => {
    throw toProblem(error, code);
  };
}

export function readFile(files: Files, path: string): Promise<Uint8Array> {
  return files.read(path).catch(failAs('unreadable-file'));
}

export async function containerAt(files: Files, path: string): Promise<Container> {
  return readContainer(await readFile(files, path));
}

export async function appendParts(
  { files, breathe }: { files: Files; breathe: Breathe },
  path: string,
  parts: Uint8Array[]
): Promise<void> {
  for (const slice of parts.flatMap(part => split(part, SLICE_BYTES))) {
    await breathe();
    await files.append(path, slice).catch(failAs('not-enough-storage'));
  }
}

/** A failure here must not hide a job's own outcome, and the next launch sweeps what stays. */
export async function removeQuietly(files: Files, paths: string[]): Promise<void> {
  await Promise.allSettled(paths.map(path => files.remove(path)));
}
