import { Problem } from '@/types/problem';
import type { Picture } from '@/types/services';
import { failAs } from '../disk';
import { inTurn } from '../pace';
import type { Workspace } from '../workspace';

export type OpenPicture = Omit<Picture, 'release'>;

/**
 * Decodes a file for the length of `work`. A native call can take seconds and cannot be stopped,
 * so a cancel abandons it: the job ends at once, and the next one waits for the release.
 */
export async function withPicture<T>(
  { codec, signal }: Workspace,
  path: string,
  work: (picture: OpenPicture) => Promise<T>
): Promise<T> {
  const running = new Set<Promise<unknown>>();
  let release = (): void => {};

  function call<Value>(start: () => Promise<Value>): Promise<Value> {
    return new Promise((resolve, reject) => {
      const abandon = (): void => reject(new Problem('cancelled'));
      if (signal?.aborted) return abandon();
      signal?.addEventListener('abort', abandon);
      const native = start().finally(() => {
        running.delete(native);
        signal?.removeEventListener('abort', abandon);
      });
      running.add(native);
      native.catch(failAs('decode-failed')).then(resolve, reject);
    });
  }

  try {
    const picture = await call(async () => {
      const opened = await codec.open(path);
      release = () => opened.release();
      return opened;
    });
    const { width, height } = picture;
    return await work({ width, height, render: view => call(() => picture.render(view)) });
  } finally {
    if (running.size === 0) release();
    else void inTurn(() => Promise.allSettled([...running]).then(() => release()));
  }
}
