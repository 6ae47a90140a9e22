import {
  configure,
  Reader,
  Uint8ArrayReader,
  ZipReader,
  ZipWriter,
  type FileEntry
} from '@zip.js/zip.js';
import type { Breathe } from '@/types/job';
import { Problem } from '@/types/problem';
import type { Files } from '@/types/services';
import { appendParts, failAs } from '../disk';

// Hermes has no Worker, and inflates a chunk of this size without holding up the screen.
configure({ useWebWorkers: false, chunkSize: 2 ** 16 });

/** Every write opens the file anew, so small pieces are gathered first. */
const WRITE_BYTES = 2 ** 20;
/** The zip's directory is read in one piece. This is room for 150,000 records. */
const MAX_READ_BYTES = 2 ** 26;

interface Disk {
  files: Files;
  breathe: Breathe;
}

export interface ZipInProgress {
  add(name: string, content: Uint8Array | string): Promise<void>;
  close(): Promise<void>;
}

/** Nothing is deflated, as pictures are nearly all of it. It turns to ZIP64 by itself at 4 GB. */
export function createZip(disk: Disk, path: string): ZipInProgress {
  const gathered = new Uint8Array(WRITE_BYTES);
  let length = 0;

  async function flush(...more: Uint8Array[]): Promise<void> {
    await appendParts(disk, path, [gathered.slice(0, length), ...more]);
    length = 0;
  }

  const file = new WritableStream<Uint8Array>({
    write(chunk) {
      if (length + chunk.length > WRITE_BYTES) return flush(chunk);
      gathered.set(chunk, length);
      length += chunk.length;
      return disk.breathe();
    },
    close: () => flush()
  });
  const writer = new ZipWriter(file, { level: 0, extendedTimestamp: false });

  return {
    async add(name, content) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      await writer.add(name, new Uint8ArrayReader(bytes));
    },
    async close() {
      await writer.close();
    }
  };
}

class RangeReader extends Reader<void> {
  private readonly disk: Disk;
  private readonly path: string;

  constructor(disk: Disk, path: string, size: number) {
    super();
    this.disk = disk;
    this.path = path;
    this.size = size;
  }

  override async readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    if (offset < 0 || length > MAX_READ_BYTES) throw new Problem('zip-damaged');
    await this.disk.breathe();
    return this.disk.files.readRange(this.path, offset, length).catch(failAs('unreadable-file'));
  }
}

export interface ZippedFile {
  name: string;
  /** Unpacked, as the zip declares it. `read` fails rather than give any other number of bytes. */
  size: number;
  read(options: { checkCrc32: boolean }): Promise<Uint8Array>;
}

export interface Zip {
  size: number;
  /** One file at a time, in the zip's order, and none is kept. */
  each(visit: (file: ZippedFile) => void | Promise<void>): Promise<void>;
}

export async function openZip(disk: Disk, path: string): Promise<Zip> {
  const size = (await disk.files.size(path)) ?? 0;
  const source = new RangeReader(disk, path, size);
  const signature = String.fromCharCode(...(await source.readUint8Array(0, 2)));
  if (signature !== 'PK') throw new Problem('zip-not-an-archive');

  // Windows PowerShell writes its own separator into the names.
  const reader = new ZipReader(source, { normalizeFilename: name => name.replace(/\\/g, '/') });
  return {
    size,
    async each(visit) {
      const entries = reader.getEntriesGenerator();
      for (;;) {
        await disk.breathe();
        const { done, value: entry } = await entries.next().catch(failAs('zip-damaged'));
        if (done) return;
        if (!entry.directory) await visit(zippedFile(entry, disk.breathe));
      }
    }
  };
}

function zippedFile(entry: FileEntry, breathe: Breathe): ZippedFile {
  return {
    name: entry.filename,
    size: entry.uncompressedSize,
    async read(options) {
      const bytes = new Uint8Array(entry.uncompressedSize);
      let length = 0;
      const target = new WritableStream<Uint8Array>({
        write(chunk) {
          bytes.set(chunk, length);
          length += chunk.length;
          return breathe();
        }
      });
      await entry.getData(target, options).catch(failAs('zip-damaged'));
      if (length !== bytes.length) throw new Problem('zip-damaged');
      return bytes;
    }
  };
}
