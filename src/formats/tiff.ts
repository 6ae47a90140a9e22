import { hasText, viewOf } from './bytes';
import { LIMITS } from './limits';

// The directories that EXIF and most maker notes are made of (TIFF 6.0, section 2).

export const TYPE = { byte: 1, text: 2, short: 3, long: 4, undefined: 7 } as const;
const TYPE_SIZES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];
/** Exif 3.0's UTF-8 text, which reads like the older kind. */
const UTF8_TYPE = 129;
const ENTRY_SIZE = 12;

const POINTERS = [
  { name: 'exif', parent: 'ifd0', tag: 0x8769 },
  { name: 'gps', parent: 'ifd0', tag: 0x8825 },
  { name: 'interop', parent: 'exif', tag: 0xa005 }
] as const;
const THUMBNAIL_OFFSET = 0x0201;
const THUMBNAIL_LENGTH = 0x0202;
export const MAKER_NOTE = 0x927c;

export interface Entry {
  tag: number;
  type: number;
  /** A view into the block. */
  value: Uint8Array;
}

interface Directory {
  entries: Entry[];
  /** False if an entry had to be passed over. */
  whole: boolean;
  /** A view of the four bytes that point to the next directory. */
  link: Uint8Array;
}

type DirectoryName = 'ifd0' | 'exif' | 'gps' | 'interop';
export const DIRECTORY_NAMES: DirectoryName[] = ['ifd0', 'exif', 'gps', 'interop'];

export interface Tiff extends Record<DirectoryName, Entry[]>, Omit<Directory, 'entries'> {
  littleEndian: boolean;
  thumbnail?: Uint8Array;
}

export const isTiff = (bytes: Uint8Array, at = 0): boolean =>
  hasText(bytes, 'II*\0', at) || hasText(bytes, 'MM\0*', at);

/** Writers put `Exif\0\0`, an offset or a segment header in front, or several of those. */
export function bareTiff(bytes: Uint8Array): Uint8Array {
  for (let at = 0; at <= 20; at++) if (isTiff(bytes, at)) return bytes.subarray(at);
  return bytes;
}

/** The first number of an entry that holds whole numbers. */
export function integerOf(entry: Entry | undefined, littleEndian: boolean): number | undefined {
  if (!entry?.value.length) return undefined;
  const size = TYPE_SIZES[entry.type];
  if (size === 1) return entry.value[0];
  const view = viewOf(entry.value);
  return size === 2 ? view.getUint16(0, littleEndian) : view.getUint32(0, littleEndian);
}

/** Offsets count from the start of `bytes`. One bad entry does not cost the others. */
export function readDirectory(bytes: Uint8Array, start: number, littleEndian: boolean): Directory {
  const view = viewOf(bytes);
  const stated = start + 2 <= bytes.length ? view.getUint16(start, littleEndian) : Infinity;
  const count = Math.min(
    stated,
    LIMITS.entries,
    Math.floor((bytes.length - start - 2) / ENTRY_SIZE)
  );
  const entries: Entry[] = [];
  let whole = count === stated;
  let at = start + 2;
  for (let i = 0; i < count; i++, at += ENTRY_SIZE) {
    const tag = view.getUint16(at, littleEndian);
    const statedType = view.getUint16(at + 2, littleEndian);
    const type = statedType === UTF8_TYPE ? TYPE.text : statedType;
    const size = TYPE_SIZES[type] * view.getUint32(at + 4, littleEndian);
    const from = size <= 4 ? at + 8 : view.getUint32(at + 8, littleEndian);
    // An unknown type makes the size NaN. Type 0 is a slot that was left empty or wiped.
    if (!(from + size <= bytes.length)) whole = false;
    else if (type) entries.push({ tag, type, value: bytes.subarray(from, from + size) });
  }
  return { entries, whole, link: bytes.subarray(at, count === stated ? at + 4 : at) };
}

/** The entries that only point to a directory are left out. */
export function readTiff(bytes: Uint8Array): Tiff | null {
  if (!isTiff(bytes) || bytes.length < 8) return null;
  const littleEndian = hasText(bytes, 'II');
  const first = readDirectory(bytes, viewOf(bytes).getUint32(4, littleEndian), littleEndian);
  const { entries: ifd0, whole, link } = first;
  const tiff: Tiff = { littleEndian, whole, link, ifd0, exif: [], gps: [], interop: [] };
  const numberIn = (entries: Entry[], tag: number): number | undefined =>
    integerOf(
      entries.find(entry => entry.tag === tag),
      littleEndian
    );

  for (const { name, tag } of POINTERS) {
    // Some writers put a pointer in the wrong parent.
    const start = numberIn([...tiff.ifd0, ...tiff.exif], tag);
    tiff.ifd0 = tiff.ifd0.filter(entry => entry.tag !== tag);
    tiff.exif = tiff.exif.filter(entry => entry.tag !== tag);
    if (!start) continue;
    const directory = readDirectory(bytes, start, littleEndian);
    tiff[name] = directory.entries;
    tiff.whole &&= directory.whole;
  }

  const second = link.length === 4 ? viewOf(link).getUint32(0, littleEndian) : 0;
  if (second) {
    const { entries } = readDirectory(bytes, second, littleEndian);
    // The second pair is for an uncompressed thumbnail, which is a strip.
    const start = numberIn(entries, THUMBNAIL_OFFSET) ?? numberIn(entries, 0x0111);
    const length = numberIn(entries, THUMBNAIL_LENGTH) ?? numberIn(entries, 0x0117);
    if (start && length && start < bytes.length) {
      tiff.thumbnail = bytes.subarray(start, start + length);
    }
  }
  return tiff;
}

/** Lays the directories out afresh, with the entries that `edit` returns and no thumbnail. */
export function writeTiff(tiff: Tiff, edit: (entries: Entry[]) => Entry[]): Uint8Array {
  const { littleEndian } = tiff;
  const directories = DIRECTORY_NAMES.map(name => ({
    entries: [...edit(tiff[name])],
    address: new Uint8Array(4)
  }));
  for (const { name, parent, tag } of [...POINTERS].reverse()) {
    const { entries, address } = directories[DIRECTORY_NAMES.indexOf(name)];
    const siblings = directories[DIRECTORY_NAMES.indexOf(parent)].entries;
    if (entries.length) siblings.push({ tag, type: TYPE.long, value: address });
  }
  const written = directories.filter(({ entries }, i) => i === 0 || entries.length);

  let valueAt = 8;
  for (const { entries, address } of written) {
    viewOf(address).setUint32(0, valueAt, littleEndian);
    valueAt += 2 + entries.length * ENTRY_SIZE + 4;
  }
  const roomFor = ({ value }: Entry): number => (value.length > 4 ? (value.length + 1) & ~1 : 0);
  const bytes = new Uint8Array(
    written.flatMap(({ entries }) => entries).reduce((sum, entry) => sum + roomFor(entry), valueAt)
  );
  const view = viewOf(bytes);
  view.setUint16(0, littleEndian ? 0x4949 : 0x4d4d);
  view.setUint16(2, 42, littleEndian);
  view.setUint32(4, 8, littleEndian);

  let at = 8;
  for (const { entries } of written) {
    view.setUint16(at, entries.length, littleEndian);
    at += 2;
    for (const entry of entries.sort((a, b) => a.tag - b.tag)) {
      view.setUint16(at, entry.tag, littleEndian);
      view.setUint16(at + 2, entry.type, littleEndian);
      view.setUint32(at + 4, entry.value.length / TYPE_SIZES[entry.type], littleEndian);
      if (roomFor(entry)) view.setUint32(at + 8, valueAt, littleEndian);
      bytes.set(entry.value, roomFor(entry) ? valueAt : at + 8);
      valueAt += roomFor(entry);
      at += ENTRY_SIZE;
    }
    at += 4;
  }
  return bytes;
}
