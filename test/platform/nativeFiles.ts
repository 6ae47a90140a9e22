// expo-file-system in memory. It throws, and fails silently, where its Swift and Kotlin do.

import { posix } from 'node:path';
import { Platform } from 'react-native';

export const disk = {
  files: new Map<string, Uint8Array>(),
  folders: new Set<string>(),
  free: Infinity as number | null,
  openHandles: 0,
  reset() {
    disk.files.clear();
    disk.folders = new Set(['file:///app/cache', 'file:///app/documents']);
    disk.free = Infinity;
  },
  put(uri: string, text: string) {
    new File(uri).parentDirectory.create({ intermediates: true, idempotent: true });
    disk.files.set(uri, Buffer.from(text));
    return uri;
  }
};

const room = () => disk.free ?? Infinity;

class Entry {
  uri: string;
  constructor(...parts: (Entry | string)[]) {
    const uris = parts.map(part => (typeof part === 'string' ? part : part.uri));
    this.uri = uris.filter(Boolean).join('/');
  }
  get name() {
    return decodeURIComponent(posix.basename(this.uri));
  }
  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }
  delete() {
    if (!disk.files.has(this.uri) && !disk.folders.has(this.uri)) throw new Error('does not exist');
    for (const kind of [disk.files, disk.folders]) {
      for (const uri of kind.keys()) if (`${uri}/`.startsWith(`${this.uri}/`)) kind.delete(uri);
    }
  }
}

export class Directory extends Entry {
  get exists() {
    return disk.folders.has(this.uri);
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('already exists');
    if (this.exists || this.uri.endsWith('/')) return;
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    else if (!this.parentDirectory.exists) throw new Error('no parent');
    disk.folders.add(this.uri);
  }
  list() {
    if (!this.exists) throw new Error('does not exist');
    return [
      ...[...disk.folders].map(uri => new Directory(uri)),
      ...[...disk.files.keys()].map(uri => new File(uri))
    ].filter(entry => entry.parentDirectory.uri === this.uri);
  }
}

export class File extends Entry {
  get exists() {
    return disk.files.has(this.uri);
  }
  get size() {
    return disk.files.get(this.uri)?.length ?? null;
  }
  bytesSync() {
    const bytes = disk.files.get(this.uri);
    if (!bytes) throw new Error('no such file');
    return bytes;
  }
  bytes = async () => this.bytesSync();
  text = async () => Buffer.from(this.bytesSync()).toString();
  create = () => this.write('');
  write(content: Uint8Array | string) {
    if (!this.parentDirectory.exists) throw new Error('no parent');
    const stopsShort = Platform.OS === 'android' && typeof content !== 'string';
    if (content.length > room() && !stopsShort) throw new Error('no space left');
    disk.files.set(this.uri, Buffer.from(content).subarray(0, room()));
  }
  open() {
    const { uri } = this;
    const before = this.bytesSync();
    disk.openHandles++;
    return {
      offset: 0,
      readBytes(length: number) {
        return before.subarray(this.offset, this.offset + length);
      },
      writeBytes(bytes: Uint8Array) {
        if (bytes.length > room()) throw new Error('no space left');
        disk.files.set(uri, Buffer.concat([before, bytes]));
      },
      close: () => disk.openHandles--
    };
  }
  copySync(to: File, { overwrite = false } = {}) {
    if (to.exists && !overwrite) throw new Error('already exists');
    to.write(this.uri.startsWith('content://pipe/') ? '' : this.bytesSync());
  }
  moveSync(to: File, options?: { overwrite: boolean }) {
    this.copySync(to, options);
    this.delete();
    this.uri = to.uri;
  }
  copy = async (to: File, options?: { overwrite: boolean }) => this.copySync(to, options);
  move = async (to: File, options?: { overwrite: boolean }) => this.moveSync(to, options);
}

export const FileMode = { ReadOnly: 'r', Append: 'wa' };

export const Paths = {
  cache: new Directory('file:///app/cache'),
  document: new Directory('file:///app/documents'),
  get availableDiskSpace() {
    return disk.free;
  }
};

export const readDirectoryAsync = async (uri: string) =>
  new Directory(uri).list().map(entry => entry.name);
