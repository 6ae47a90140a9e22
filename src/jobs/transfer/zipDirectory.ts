import { hasText, latin1, viewOf } from '@/formats/bytes';
import { Problem } from '@/types/problem';

// The list of files at a zip's end. Section numbers are those of PKWARE's APPNOTE.TXT.
//
// fflate reads this list only from a zip that is wholly in memory. Its streaming reader instead
// ends a file at the next bytes that look like a header, and gigabytes of photos hold some by chance.

const END_BYTES = 22;
const LOCATOR_BYTES = 20;
const ZIP64_END_BYTES = 56;
const ENTRY_BYTES = 46;
const MAX_COMMENT_BYTES = 0xffff;
/** Stands in a 32-bit field whose value is in the ZIP64 extra field. */
const IN_ZIP64 = 0xffffffff;
/** Room for 150,000 records with their pictures. */
const MAX_DIRECTORY_BYTES = 64_000_000;

/** Gives exactly `length` bytes, or rejects. */
export type ReadZip = (offset: number, length: number) => Promise<Uint8Array>;

export interface ZipEntry {
  /** Byte for byte, as the names that matter are ASCII. */
  name: string;
  deflated: boolean;
  crc: number;
  size: number;
  packedSize: number;
  /** Of its local header. */
  offset: number;
}

const u64 = (view: DataView, at: number): number =>
  view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;

/** Finds it through the end record (4.3.16), or the ZIP64 records before that (4.3.14, 4.3.15). */
export async function readDirectory(read: ReadZip, zipSize: number): Promise<Uint8Array> {
  const length = Math.min(zipSize, LOCATOR_BYTES + END_BYTES + MAX_COMMENT_BYTES);
  const tail = await read(zipSize - length, length);
  let end = length - END_BYTES;
  while (end >= 0 && !hasText(tail, 'PK\x05\x06', end)) end--;
  if (end < 0) throw new Problem('zip-damaged');

  let size = viewOf(tail).getUint32(end + 12, true);
  let offset = viewOf(tail).getUint32(end + 16, true);
  const locator = end - LOCATOR_BYTES;
  if (hasText(tail, 'PK\x06\x07', locator)) {
    const zip64End = viewOf(await read(u64(viewOf(tail), locator + 8), ZIP64_END_BYTES));
    size = u64(zip64End, 40);
    offset = u64(zip64End, 48);
  }
  if (size > MAX_DIRECTORY_BYTES) throw new Problem('zip-damaged');
  return read(offset, size);
}

/** Each central file header in turn (4.3.12). */
export function* entriesIn(directory: Uint8Array): Generator<ZipEntry> {
  const view = viewOf(directory);
  for (let at = 0; at < directory.length;) {
    const name = at + ENTRY_BYTES;
    if (name > directory.length || !hasText(directory, 'PK\x01\x02', at)) {
      throw new Problem('zip-damaged');
    }
    const extra = name + view.getUint16(at + 28, true);
    const comment = extra + view.getUint16(at + 30, true);
    const wide = zip64Values(directory.subarray(extra, comment));
    const [size, packedSize, offset] = [24, 20, 42].map(field => {
      const value = view.getUint32(at + field, true);
      return value === IN_ZIP64 ? (wide.shift() ?? value) : value;
    });
    yield {
      // Windows PowerShell writes its own separator into the names.
      name: latin1(directory.subarray(name, extra)).replace(/\\/g, '/'),
      deflated: view.getUint16(at + 10, true) !== 0,
      crc: view.getInt32(at + 16, true),
      size,
      packedSize,
      offset
    };
    at = comment + view.getUint16(at + 32, true);
  }
}

/** The 64-bit values in the extra field whose id is 1 (4.5.3). */
function zip64Values(extra: Uint8Array): number[] {
  const view = viewOf(extra);
  for (let at = 0; at + 4 <= extra.length; at += 4 + view.getUint16(at + 2, true)) {
    if (view.getUint16(at, true) !== 1) continue;
    const bytes = Math.min(view.getUint16(at + 2, true), extra.length - at - 4);
    return Array.from({ length: bytes >> 3 }, (_, n) => u64(view, at + 4 + 8 * n));
  }
  return [];
}
