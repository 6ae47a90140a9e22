import CRC32 from 'crc-32';
import { Inflate } from 'fflate';
import { hasText, split, viewOf } from '@/formats/bytes';
import type { Breathe } from '@/types/job';
import { Problem } from '@/types/problem';
import type { Files } from '@/types/services';
import { failAs } from '../disk';
import { entriesIn, readDirectory, type ReadZip, type ZipEntry } from './zipDirectory';

const LOCAL_HEADER_BYTES = 30;
const READ_BYTES = 2 ** 22;
/** Deflate expands a thousandfold at most, so this also bounds what a false size can cost. */
const INFLATE_BYTES = 2 ** 14;

const MAX_TEXT_BYTES = 16_000_000;
/** Above the largest PNG that 40 megapixels can make. */
const MAX_PICTURE_BYTES = 330_000_000;

export interface ZipReader {
  size: number;
  entries(): Iterable<ZipEntry>;
  text(entry: ZipEntry): Promise<string>;
  /** Skips the CRC. The caller checks a SHA-256, which a phone computes natively and far faster. */
  picture(entry: ZipEntry): Promise<Uint8Array>;
}

export async function openZip(
  { files, breathe }: { files: Files; breathe: Breathe },
  path: string
): Promise<ZipReader> {
  const size = (await files.size(path)) ?? 0;

  const read: ReadZip = async (offset, length) => {
    if (offset + length > size) throw new Problem('zip-damaged');
    await breathe();
    return files.readRange(path, offset, length).catch(failAs('unreadable-file'));
  };

  async function unpack(entry: ZipEntry, limit: number): Promise<Uint8Array> {
    if (Math.max(entry.size, entry.packedSize) > limit) throw new Problem('zip-damaged');
    const header = viewOf(await read(entry.offset, LOCAL_HEADER_BYTES));
    const nameAndExtra = header.getUint16(26, true) + header.getUint16(28, true);
    const start = entry.offset + LOCAL_HEADER_BYTES + nameAndExtra;

    const bytes = new Uint8Array(entry.size);
    let length = 0;
    /** Throws as soon as the file outgrows its declared size. */
    function gather(piece: Uint8Array): void {
      bytes.set(piece, length);
      length += piece.length;
    }

    const inflater = entry.deflated ? new Inflate(gather) : null;
    for (let at = 0; at < entry.packedSize; at += READ_BYTES) {
      const packed = await read(start + at, Math.min(READ_BYTES, entry.packedSize - at));
      if (inflater) await feed(inflater, packed, breathe);
      else gather(packed);
    }
    inflater?.push(new Uint8Array(), true);
    if (length < entry.size) throw new Problem('zip-damaged');
    return bytes;
  }

  if (size < 2 || !hasText(await read(0, 2), 'PK')) throw new Problem('zip-not-an-archive');
  const directory = await readDirectory(read, size);
  return {
    size,
    entries: () => entriesIn(directory),
    picture: entry => unpack(entry, MAX_PICTURE_BYTES).catch(failAs('zip-damaged')),
    async text(entry) {
      const bytes = await unpack(entry, MAX_TEXT_BYTES).catch(failAs('zip-damaged'));
      if (CRC32.buf(bytes) !== entry.crc) throw new Problem('zip-damaged');
      return new TextDecoder().decode(bytes);
    }
  };
}

async function feed(inflater: Inflate, packed: Uint8Array, breathe: Breathe): Promise<void> {
  for (const slice of split(packed, INFLATE_BYTES)) {
    inflater.push(slice);
    await breathe();
  }
}
