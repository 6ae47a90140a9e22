import type { Files } from '@/types/services';

export interface MemoryFiles extends Files {
  /** Every file, by path. */
  contents: Map<string, Uint8Array>;
  /** What `freeSpace` answers. */
  free: number | null;
  /** How often the caches were swept. */
  sweeps: number;
  paths(): string[];
  /** The files whose bytes hold this text. */
  holding(text: string): string[];
  clone(): MemoryFiles;
}

function checked(path: string) {
  if (path.split('/').some(part => ['', '.', '..'].includes(part))) {
    throw new Error(`Not a path inside the private folder: ${path}`);
  }
  return path;
}

const view = (bytes: Uint8Array) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);

export function createMemoryFiles(contents = new Map<string, Uint8Array>()): MemoryFiles {
  function stored(path: string) {
    const bytes = contents.get(checked(path));
    if (!bytes) throw new Error(`No such file: ${path}`);
    return bytes;
  }

  function store(path: string, content: Uint8Array | string) {
    const bytes = typeof content === 'string' ? Buffer.from(content) : content;
    contents.set(checked(path), new Uint8Array(bytes));
  }

  const under = (prefix: string) => [...contents.keys()].filter(path => path.startsWith(prefix));

  const files: MemoryFiles = {
    contents,
    free: 64e9,
    sweeps: 0,
    paths: () => [...contents.keys()].sort(),
    holding: text => files.paths().filter(path => view(stored(path)).includes(text)),
    clone: () => createMemoryFiles(new Map(contents)),

    read: async path => stored(path).slice(),
    readText: async path => view(stored(path)).toString(),
    readRange: async (path, offset, length) => stored(path).slice(offset, offset + length),
    write: async (path, content) => store(path, content),
    append: async (path, bytes) =>
      store(path, Buffer.concat([contents.get(path) ?? new Uint8Array(), bytes])),
    async move(from, to) {
      contents.set(checked(to), stored(from));
      contents.delete(from);
    },
    async copy(from, to) {
      contents.set(checked(to), stored(from));
    },
    async remove(path) {
      if (!contents.delete(checked(path))) under(`${path}/`).forEach(file => contents.delete(file));
    },
    async list(folder) {
      const prefix = folder && `${checked(folder)}/`;
      return [...new Set(under(prefix).map(path => path.slice(prefix.length).split('/')[0]))];
    },
    size: async path => contents.get(checked(path))?.length ?? null,
    freeSpace: async () => files.free,
    uri: async path => `memory:///${path}`,
    async sweepCaches() {
      files.sweeps++;
    }
  };
  return files;
}
