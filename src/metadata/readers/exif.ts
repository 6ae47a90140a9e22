import { parse, tagKeys } from 'exifr/src/core.mjs';
import 'exifr/src/file-parsers/tiff.mjs';
import 'exifr/src/segment-parsers/tiff-exif.mjs';
import 'exifr/src/dicts/tiff-ifd0-keys.mjs';
import 'exifr/src/dicts/tiff-exif-keys.mjs';
import 'exifr/src/dicts/tiff-gps-keys.mjs';
import 'exifr/src/dicts/tiff-interop-keys.mjs';
import 'exifr/src/dicts/tiff-other-keys.mjs';
import type { Block, BlockKind } from '@/formats/blocks';
import { bufferOf, hasText } from '@/formats/bytes';
import {
  DIRECTORY_NAMES,
  type Entry,
  MAKER_NOTE,
  readTiff,
  type Tiff,
  TYPE,
  writeTiff
} from '@/formats/tiff';
import { type Field, type Reading, sized, unreadable } from '../reading';
import { decodeText, decodeUtf16, LONGEST_TEXT } from '../text';
import { makerNoteFields } from './makerNote';
import { findJpeg } from './picture';

const OPTIONS = {
  interop: true,
  userComment: true,
  sanitize: false,
  mergeOutput: false,
  translateKeys: false,
  translateValues: false,
  reviveValues: false,
  silentErrors: false
};

/** Entries that hold a whole block of another kind. */
const BLOCK_TAGS = new Map<number, BlockKind>([
  [0x02bc, 'xmp'],
  [0x83bb, 'iptc'],
  [0x8649, 'iptc'],
  [0x8773, 'profile']
]);
/** Enough for eight of the widest numbers. */
const LONGEST_LIST = 64;

const utf8 = new TextEncoder();

/**
 * exifr gives up a whole directory at its first bad entry, trusts every count, and takes all text
 * for UTF-8. So it is handed only sound entries, of a bounded size, with their text in UTF-8.
 */
function soundEntries(entries: Entry[]): Entry[] {
  return entries
    .filter(({ tag, value }) => value.length && tag !== MAKER_NOTE && !BLOCK_TAGS.has(tag))
    .map(({ tag, type, value }) => {
      if (type === TYPE.text) return { tag, type, value: utf8.encode(`${textOf(value)}\0`) };
      const isBytes = type === TYPE.byte || type === TYPE.undefined;
      return { tag, type, value: value.subarray(0, isBytes ? LONGEST_TEXT : LONGEST_LIST) };
    });
}

/** Cameras leave stale bytes after the terminator, while a copyright has its second part there. */
function textOf(value: Uint8Array): string {
  const [first, ...others] = decodeText(value).split('\0');
  return [first, ...others.filter(part => part !== first && /^[ -~]{4,}$/.test(part))].join(' ');
}

function bytesText(key: string, bytes: Uint8Array, littleEndian: boolean): string {
  if (key.startsWith('XP')) return decodeUtf16(bytes, true);
  // Comments start with eight bytes that name their encoding.
  const body = bytes.subarray(8);
  if (hasText(bytes, 'UNICODE\0')) {
    // Writers disagree on the byte order, but a Latin first letter gives it away.
    return decodeUtf16(body, body[0] && body[1] ? littleEndian : !body[1]);
  }
  if (hasText(bytes, 'ASCII\0')) return decodeText(body);
  const isText =
    /Comment|Method|Information/.test(key) ||
    bytes.every(byte => !byte || (byte >= 32 && byte < 127));
  if (isText) return decodeText(bytes);
  return bytes.length <= 8 ? bytes.join(' ') : bufferOf(bytes.subarray(0, 32)).toString('hex');
}

function valueText(key: string, value: unknown, littleEndian: boolean): string {
  if (value instanceof Uint8Array) return bytesText(key, value, littleEndian);
  // What else is an object is a list of numbers.
  return typeof value === 'object' ? String(value).replace(/,/g, ', ') : String(value ?? '');
}

/** Writers mix up the first two directories, whose tags do not overlap. */
function keyOf(directory: string, tag: number): string {
  const places = /ifd0|exif/.test(directory) ? [directory, 'ifd0', 'exif'] : [directory];
  const known = places.map(place => tagKeys.get(place)?.get(tag)).find(Boolean);
  return known ?? `${directory === 'gps' ? 'GPS' : 'EXIF'} ${tag}`;
}

async function fieldsOf(tiff: Tiff): Promise<Field[]> {
  const parsed = await parse(writeTiff(tiff, soundEntries), OPTIONS);
  return DIRECTORY_NAMES.flatMap(directory =>
    [...new Set(tiff[directory].map(({ tag }) => tag))].map((tag): Field => {
      const key = keyOf(directory, tag);
      return [key, valueText(key, parsed?.[directory]?.[tag], tiff.littleEndian)];
    })
  );
}

/** Makers point to their previews in many ways, so it is simpler to look for the picture. */
function previewsIn(data: Uint8Array, thumbnail?: Uint8Array): Block[] {
  const start = thumbnail ? thumbnail.byteOffset - data.byteOffset : data.length;
  return [data.subarray(0, start), data.subarray(start + (thumbnail?.length ?? 0))].flatMap(
    part => {
      const jpeg = findJpeg(part);
      return jpeg ? [{ kind: 'preview', name: 'EXIF', data: jpeg }] : [];
    }
  );
}

export async function readExif(block: Block): Promise<Reading> {
  const tiff = readTiff(block.data);
  if (!tiff) return unreadable(block);
  const entries = [...tiff.ifd0, ...tiff.exif];
  const fields = await fieldsOf(tiff);
  const make = fields.find(([key]) => key === 'Make')?.[1] ?? '';
  const notes = entries.filter(({ tag, value }) => tag === MAKER_NOTE && value.length);

  const inner = previewsIn(block.data, tiff.thumbnail);
  if (tiff.thumbnail) inner.push({ kind: 'thumbnail', name: 'EXIF', data: tiff.thumbnail });
  for (const [tag, kind] of BLOCK_TAGS) {
    const data = entries.find(entry => entry.tag === tag)?.value;
    if (data?.length) inner.push({ kind, name: 'EXIF', data });
  }
  const reading: Reading = {
    fields: [...fields, ...(notes.length ? makerNoteFields(notes[0].value, block.data, make) : [])],
    facts: notes.map(({ value }) => sized('Maker’s private notes', value.length)),
    inner
  };
  return tiff.whole ? reading : unreadable(block, reading);
}
