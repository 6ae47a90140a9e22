import { openDB } from 'idb';
import type { DBSchema, IDBPObjectStore } from 'idb';
import { Problem } from '@/types/problem';
import type { Files } from '@/types/services';
import { isOn } from './device';

// The private folder, in IndexedDB. A file is a row of numbered pieces, so that appending writes
// only the new bytes.

/** A blob stays outside JavaScript's memory. Text is several times quicker as it is. */
type Piece = Blob | string;

interface Schema extends DBSchema {
  pieces: { key: [path: string, index: number]; value: Piece };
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

export const blobOf = (...parts: Uint8Array[]): Blob => new Blob(parts as BlobPart[]);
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

const piecesAt = async (path: string): Promise<Piece[]> =>
  (await database).getAll('pieces', fileKeys(path));

async function load(path: string): Promise<Piece> {
  const pieces = await piecesAt(path);
  if (pieces.length === 0) throw new Error(`No file at ${path}`);
  return pieces.length === 1 ? pieces[0] : new Blob(pieces);
}

export const readBlob = async (path: string, type?: string): Promise<Blob> =>
  new Blob([await load(path)], { type });

export function store(path: string, content: Piece): Promise<void> {
  return change(path, pieces =>
    Promise.all([pieces.delete(fileKeys(path)), pieces.put(content, [path, 0])])
  );
}

export const files: Files = {
  read: async path => bytesOf(await readBlob(path)),
  readText: path => load(path).then(file => (typeof file === 'string' ? file : file.text())),
  readRange: async (path, offset, length) =>
    bytesOf((await readBlob(path)).slice(offset, offset + length)),
  write: (path, content) => store(path, typeof content === 'string' ? content : blobOf(content)),

  append(path, bytes) {
    const piece = blobOf(bytes);
    return change(path, async pieces => {
      const last = await pieces.openKeyCursor(fileKeys(path), 'prev');
      await pieces.put(piece, [path, last ? last.key[1] + 1 : 0]);
    });
  },

  async move(from, to) {
    await files.copy(from, to);
    await files.remove(from);
  },
  copy: async (from, to) => store(to, await load(from)),
  remove: path =>
    change(path, pieces =>
      Promise.all([pieces.delete(fileKeys(path)), pieces.delete(folderKeys(path))])
    ),

  async list(folder) {
    const keys = await (await database).getAllKeys('pieces', folderKeys(folder));
    return [...new Set(keys.map(([path]) => path.slice(prefixOf(folder).length).split('/')[0]))];
  },

  async size(path) {
    const pieces = await piecesAt(path);
    return pieces.length === 0 ? null : new Blob(pieces).size;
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
