import CRC32 from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';
import { concat, lengthOf, split } from '@/formats/bytes';
import type { Breathe } from '@/types/job';
import type { Files } from '@/types/services';
import { appendParts } from '../disk';

/** Hermes takes a few hundredths of a second over the checksum of a slice. */
const SLICE_BYTES = 2 ** 19;

export interface ZipWriter {
  add(name: string, content: Uint8Array | string): Promise<void>;
  close(): Promise<void>;
}

/** Nothing is deflated, as pictures are nearly all of it. fflate turns to ZIP64 past 4 GB. */
export function createZipWriter(disk: { files: Files; breathe: Breathe }, path: string): ZipWriter {
  const mtime = Date.now();
  const unwritten: Uint8Array[] = [];
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    unwritten.push(piece);
  });

  // Every write opens the file anew, so headers and small files are gathered first.
  const flush = (): Promise<void> => appendParts(disk, path, [concat(unwritten.splice(0))]);

  return {
    async add(filename, content) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      const file: ZipInputFile = { filename, mtime, size: bytes.length, crc: 0, compression: 0 };
      zip.add(file);
      for (const slice of split(bytes, SLICE_BYTES)) {
        file.crc = CRC32.buf(slice, file.crc);
        file.ondata?.(null, slice as Uint8Array<ArrayBuffer>, false);
        await (lengthOf(unwritten) < SLICE_BYTES ? disk.breathe() : flush());
      }
      file.ondata?.(null, new Uint8Array(), true);
    },
    close() {
      zip.end();
      return flush();
    }
  };
}
