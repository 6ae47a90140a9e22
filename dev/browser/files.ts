import { openDB } from 'idb';
import type { DBSchema, IDBPObjectStore } from 'idb';
import { Problem } from '@/types/problem';
import type { Files } from '@/types/services';
import { isOn } from './device';

// The private folder, in IndexedDB. A file is one or more blobs, keyed by path and offset, so that
// appending writes only the new bytes. The browser keeps blobs outside JavaScript's memory.

interface Schema extends DBSchema {
  pieces: { key: [path: string, offset: number]; value: Blob };
}
type Pieces = IDBPObjectStore<Schema, ['pieces'], 'pieces', 'readwrite'>;

const LOW_STORAGE_BYTES = 100;

const database = openDB<Schema>('stillseal', 1, {
  upgrade: created => void created.createObjectStore('pieces')
});

/** One for each file that has been shown, until the file changes or goes. */
const objectUrls = new Map<string, string>();

const fileKeys = (path: string): IDBKeyRange => IDBKeyRange.bound([path], [path, Infinity]);
const prefixOf = (folder: string): string => (folder ? `${folder}/` : '');
const folderKeys = (folder: string): IDBKeyRange =>
  IDBKeyRange.bound([prefixOf(folder)], [`${prefixOf(folder)}\uffff`]);

export const blobOf = (content: Uint8Array | string): Blob => new Blob([content as BlobPart]);
export const bytesOf = async (blob: Blob | Response): Promise<Uint8Array> =>
  new Uint8Array(await blob.arrayBuffer());

async function change(path: string, work: (pieces: Pieces) => Promise<unknown>): Promise<void> {
  const transaction = (await database).transaction('pieces', 'readwrite');
  try {
    await Promise.all([work(transaction.store), transaction.done]);
  } catch (cause) {
    const full = cause instanceof DOMException && cause.name === 'QuotaExceededError';
    throw full ? new Problem('not-enough-storage', { cause }) : cause;
  }
  for (const [shown, url] of objectUrls) {
    if (shown !== path && !shown.startsWith(prefixOf(path))) continue;
    URL.revokeObjectURL(url);
    objectUrls.delete(shown);
  }
}

const piecesOf = async (path: string): Promise<Blob[]> =>
  (await database).getAll('pieces', fileKeys(path));

export async function readBlob(path: string): Promise<Blob> {
  const pieces = await piecesOf(path);
  if (pieces.length === 0) throw new Error(`No file at ${path}`);
  return new Blob(pieces);
}

export function writeBlob(path: string, blob: Blob): Promise<void> {
  return change(path, pieces =>
    Promise.all([pieces.delete(fileKeys(path)), pieces.put(blob, [path, 0])])
  );
}

export const files: Files = {
  read: async path => bytesOf(await readBlob(path)),
  readText: async path => (await readBlob(path)).text(),
  readRange: async (path, offset, length) =>
    bytesOf((await readBlob(path)).slice(offset, offset + length)),
  write: (path, content) => writeBlob(path, blobOf(content)),

  append(path, bytes) {
    const piece = blobOf(bytes);
    return change(path, async pieces => {
      const last = await pieces.openCursor(fileKeys(path), 'prev');
      await pieces.put(piece, [path, last ? last.key[1] + last.value.size : 0]);
    });
  },

  async move(from, to) {
    await files.copy(from, to);
    await files.remove(from);
  },
  copy: async (from, to) => writeBlob(to, await readBlob(from)),
  remove: path =>
    change(path, pieces =>
      Promise.all([pieces.delete(fileKeys(path)), pieces.delete(folderKeys(path))])
    ),

  async list(folder) {
    const keys = await (await database).getAllKeys('pieces', folderKeys(folder));
    return [...new Set(keys.map(([path]) => path.slice(prefixOf(folder).length).split('/')[0]))];
  },

  async size(path) {
    const pieces = await piecesOf(path);
    return pieces.length === 0 ? null : pieces.reduce((sum, piece) => sum + piece.size, 0);
  },

  async freeSpace() {
    if (isOn('low-storage')) return LOW_STORAGE_BYTES;
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? null : quota - usage;
  },

  async uri(path) {
    const blob = await readBlob(path);
    const url = objectUrls.get(path) ?? URL.createObjectURL(blob);
    objectUrls.set(path, url);
    return url;
  },

  // Nothing here leaves a copy behind: each object URL is revoked where it is used.
  sweepCaches: async () => undefined
};
