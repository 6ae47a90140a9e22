import { constants, copyFile, mkdir } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { createJsonArchive } from '@/archive/jsonArchive';
import { Problem } from '@/types/problem';
import type { JobServices, PickedFile } from '@/types/services';
import { createNodeCodec } from './codec';
import { hasher, random } from './crypto';
import { createFolderFiles } from './files';

/** What the photo jobs need, with `root` as the app's private folder. */
export function createNodeServices(root: string): JobServices {
  const files = createFolderFiles(root);
  return {
    files,
    hasher,
    random,
    codec: createNodeCodec(files),
    archive: createJsonArchive(files)
  };
}

/** A file on disk as a pick. Claiming it makes a copy. */
export function pickFile(root: string, file: string): PickedFile {
  return {
    name: basename(file),
    source: 'files',
    async claim(path) {
      try {
        await mkdir(dirname(join(root, path)), { recursive: true });
        await copyFile(file, join(root, path), constants.COPYFILE_FICLONE);
      } catch (cause) {
        const { code } = cause as NodeJS.ErrnoException;
        if (code === 'ENOSPC') throw new Problem('not-enough-storage', { cause });
        throw new Problem('unreadable-file', { fact: code, cause });
      }
    }
  };
}
