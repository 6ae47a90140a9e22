import { File, FileMode, Paths } from 'expo-file-system';
import type { FileHandle } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import { Problem } from '@/types/problem';
import type { Files } from '@/types/services';
import { sweepCaches } from './caches';
import type { ManipulatorOutput } from './codec';
import { entriesOf, fileAt, folderAt, targetAt } from './privateFolder';

function withHandle<T>(file: File, mode: FileMode, work: (handle: FileHandle) => T): T {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

export const files: Files = {
  read: async path => fileAt(path).bytes(),
  readText: async path => fileAt(path).text(),

  async readRange(path, offset, length) {
    return withHandle(fileAt(path), FileMode.ReadOnly, handle => {
      handle.offset = offset;
      return handle.readBytes(length);
    });
  },

  async write(path, content) {
    const file = targetAt(path);
    file.write(content);
    // Android writes bytes with one system call, which stops short without an error on a full disk.
    if (typeof content !== 'string' && file.size !== content.length) {
      throw new Problem('not-enough-storage');
    }
  },

  async append(path, bytes) {
    const file = targetAt(path);
    if (!file.exists) file.create();
    // On a full disk a handle throws, whereas `write` with `append` ends the app on iOS.
    withHandle(file, FileMode.Append, handle => handle.writeBytes(bytes));
  },

  move: async (from, to) => fileAt(from).move(targetAt(to), { overwrite: true }),
  copy: async (from, to) => fileAt(from).copy(targetAt(to), { overwrite: true }),

  async remove(path) {
    // The private folder itself stays, because it carries the flag that keeps it out of backups.
    const entries = path ? [fileAt(path), folderAt(path)] : entriesOf(folderAt(''));
    for (const entry of entries) if (entry.exists) entry.delete();
  },

  async list(path) {
    const folder = folderAt(path);
    // `Directory.list` would block while it makes a native object for each of thousands of records.
    return folder.exists ? readDirectoryAsync(folder.uri) : [];
  },

  async size(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },

  freeSpace: async () => Paths.availableDiskSpace ?? null,
  uri: async path => fileAt(path).uri,
  sweepCaches
};

export const manipulatorOutput: ManipulatorOutput = {
  async take(uri) {
    const file = new File(uri);
    try {
      return await file.bytes();
    } finally {
      if (file.exists) file.delete();
    }
  },
  release: image => image.release()
};
