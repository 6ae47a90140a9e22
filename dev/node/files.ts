import * as fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Files } from '@/types/services';

function ifMissing<T>(answer: T): (error: NodeJS.ErrnoException) => T {
  return error => {
    if (error.code === 'ENOENT') return answer;
    throw error;
  };
}

/** A folder on disk as the app's private folder. */
export function createFolderFiles(root: string): Files {
  const at = (path: string): string => join(root, path);

  async function withFolders(path: string): Promise<string> {
    await fs.mkdir(dirname(at(path)), { recursive: true });
    return at(path);
  }

  return {
    read: path => fs.readFile(at(path)),
    readText: path => fs.readFile(at(path), 'utf8'),
    async readRange(path, offset, length) {
      const handle = await fs.open(at(path));
      try {
        const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
        return buffer.subarray(0, bytesRead);
      } finally {
        await handle.close();
      }
    },
    write: async (path, content) => fs.writeFile(await withFolders(path), content),
    append: async (path, bytes) => fs.appendFile(await withFolders(path), bytes),
    move: async (from, to) => fs.rename(at(from), await withFolders(to)),
    copy: async (from, to) => fs.copyFile(at(from), await withFolders(to)),
    remove: path => fs.rm(at(path), { recursive: true, force: true }),
    list: folder => fs.readdir(at(folder)).catch(ifMissing([])),
    size: path => fs.stat(at(path)).then(({ size }) => size, ifMissing(null)),
    freeSpace: () => fs.statfs(root).then(({ bavail, bsize }) => bavail * bsize, ifMissing(null)),
    uri: async path => pathToFileURL(at(path)).href,
    // Nothing in Node leaves copies in a cache.
    sweepCaches: async () => {}
  };
}
