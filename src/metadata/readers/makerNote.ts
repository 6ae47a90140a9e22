import { concat, findText, hasText, latin1, viewOf } from '@/formats/bytes';
import { type Entry, integerOf, isTiff, readDirectory, TYPE } from '@/formats/tiff';
import type { Field } from '../reading';
import { decodeField, decodeUtf16 } from '../text';

// The names, serial numbers and places in makers' private notes. The rest of a note is settings.
// Tag numbers are those that ExifTool documents.

/** A field's name, and where its text starts if that is within the entry. */
type Key = string | [key: string, offset: number];

interface Layout {
  /** Matches the note's first bytes, or else the camera's make. */
  pattern: RegExp;
  /** Where its directory starts. */
  start: number;
  /** Where its offsets count from, if not from the start of the EXIF. */
  base?: number;
  keys: Record<number, Key | undefined>;
}

const SERIAL = 'SerialNumber';
const LENS_SERIAL = 'LensSerialNumber';
const ID = 'ImageUniqueID';
const PERSON = 'PersonName';

const OLYMPUS = { 0x0404: SERIAL, 0x101a: SERIAL };
const OLYMPUS_EQUIPMENT_TAG = 0x2010;
const OLYMPUS_EQUIPMENT = { 0x0101: SERIAL, 0x0102: SERIAL, 0x0202: LENS_SERIAL };
const PENTAX = { 0x0229: SERIAL, 0x022e: 'Artist', 0x022f: 'Copyright' };
const NIKON: Layout['keys'] = {
  0x1d: SERIAL,
  0xa0: SERIAL,
  0xa7: 'ImageNumber',
  0x39: ['Location', 9]
};
const CANON = {
  0x07: 'Firmware',
  0x08: 'ImageNumber',
  0x09: 'OwnerName',
  0x0c: SERIAL,
  0x95: 'Lens',
  0x96: SERIAL
};
const PANASONIC: Layout['keys'] = {
  0x25: SERIAL,
  0x52: LENS_SERIAL,
  0x61: [PERSON, 4],
  0x66: PERSON,
  0x67: 'Location',
  0x69: 'Country',
  0x6b: 'State',
  0x6d: 'City',
  0x6f: 'Landmark',
  0x80: 'City'
};
const SAMSUNG = {
  0x30: 'Location',
  0x31: 'Location',
  0x123: PERSON,
  0xa002: SERIAL,
  0xa005: LENS_SERIAL
};

const BY_HEADER: Layout[] = [
  { pattern: /^Apple iOS/, start: 14, base: 0, keys: { 0x0b: ID, 0x11: ID, 0x15: ID, 0x2b: ID } },
  { pattern: /^Nikon\0[^]{4}(II|MM)/, start: 18, base: 10, keys: NIKON },
  { pattern: /^FUJIFILM/, start: 12, base: 0, keys: { 0x10: SERIAL, 0x1438: 'ImageNumber' } },
  { pattern: /^OLYMPUS\0/, start: 12, base: 0, keys: OLYMPUS },
  { pattern: /^OM SYSTEM/, start: 16, base: 0, keys: OLYMPUS },
  { pattern: /^(OLYMP|EPSON)\0/, start: 8, keys: OLYMPUS },
  { pattern: /^Panasonic/, start: 12, keys: PANASONIC },
  { pattern: /^LEICA\0\0\0/, start: 8, keys: PANASONIC },
  { pattern: /^LEICA CAMERA AG/, start: 18, keys: PANASONIC },
  { pattern: /^AOC\0/, start: 6, keys: PENTAX },
  { pattern: /^PENTAX \0/, start: 10, base: 0, keys: PENTAX },
  { pattern: /^RICOH\0(II|MM)/, start: 8, base: 0, keys: PENTAX },
  { pattern: /^MOT\0/, start: 8, base: 0, keys: { 0x5501: SERIAL } },
  { pattern: /^(SIGMA|FOVEON)/, start: 10, keys: { 0x02: SERIAL } }
];
const BY_MAKE: Layout[] = [
  { pattern: /^Canon/i, start: 0, keys: CANON },
  { pattern: /^Nikon/i, start: 0, keys: NIKON },
  { pattern: /^Samsung/i, start: 0, keys: SAMSUNG }
];

function pick(entries: Entry[], keys: Layout['keys'], littleEndian: boolean): Field[] {
  return entries.flatMap((entry): Field[] => {
    const known = keys[entry.tag];
    if (!known) return [];
    const [key, offset] = typeof known === 'string' ? [known, 0] : known;
    // Panasonic pads a short serial number in front.
    const start =
      key === SERIAL ? Math.max(0, entry.value.subarray(0, 4).findIndex(Boolean)) : offset;
    const isNumber = entry.type === TYPE.short || entry.type === TYPE.long;
    const text = isNumber
      ? String(integerOf(entry, littleEndian) ?? 0)
      : decodeField(entry.value.subarray(start));
    // Zeros are no value. Control characters mean that an editor moved the note off its offsets.
    return /^[0 ]*$|[^ -~\xa0-\uffff]/.test(text) ? [] : [[key, text]];
  });
}

/** The bytes that a note's offsets count in, and where the note starts in them. */
function frameOf(note: Uint8Array, exif: Uint8Array, { base }: Layout): [Uint8Array, number] {
  const noteAt = note.byteOffset - exif.byteOffset;
  if (base !== undefined) return [exif.subarray(noteAt + base), -base];
  // Canon ends a note with the offset that it had before any editor moved it.
  const footer = note.subarray(-8);
  const hasFooter = footer.length === 8 && isTiff(footer);
  const first = hasFooter ? viewOf(footer).getUint32(4, hasText(footer, 'II')) : noteAt;
  return first === noteAt || first > 0xffff
    ? [exif, noteAt]
    : [concat([new Uint8Array(first), note]), first];
}

function directoryFields(note: Uint8Array, exif: Uint8Array, layout: Layout): Field[] {
  const [bytes, noteAt] = frameOf(note, exif, layout);
  // A note keeps its byte order when an editor changes the EXIF's. Its count is under 256.
  const littleEndian = note[layout.start] !== 0;
  const { entries } = readDirectory(bytes, noteAt + layout.start, littleEndian);
  const fields = pick(entries, layout.keys, littleEndian);

  const equipment =
    layout.keys === OLYMPUS && entries.find(({ tag }) => tag === OLYMPUS_EQUIPMENT_TAG);
  if (!equipment) return fields;
  const start =
    equipment.type === TYPE.undefined
      ? equipment.value.byteOffset - bytes.byteOffset
      : (integerOf(equipment, littleEndian) ?? 0);
  const inner = readDirectory(bytes, start, littleEndian).entries;
  return [...fields, ...pick(inner, OLYMPUS_EQUIPMENT, littleEndian)];
}

/** Reconyx's trail cameras write fixed records, and DJI's drones bracketed text. */
function recordFields(note: Uint8Array): Field[] {
  const trailCamera = (serial: number, label: number): Field[] => [
    [SERIAL, decodeUtf16(note.subarray(serial, serial + 30), true)],
    ['CameraLabel', decodeField(note.subarray(label, label + 22))]
  ];
  if (hasText(note, '\x01\xf1')) return trailCamera(0x2a, 0x56);
  if (hasText(note, 'RECONYXH2')) return trailCamera(0x7e, 0x68);
  if (hasText(note, 'RECONYXUF')) return [[SERIAL, decodeField(note.subarray(0x4b, 0x5a))]];
  const at = hasText(note, '[') ? findText(note, '[sensor_id:') : -1;
  return at < 0 ? [] : [[SERIAL, latin1(note.subarray(at, at + 64)).split(/[:\]]/)[1]]];
}

/** `note` is a view into `exif`. */
export function makerNoteFields(note: Uint8Array, exif: Uint8Array, make: string): Field[] {
  const header = latin1(note.subarray(0, 16));
  const layout =
    BY_HEADER.find(({ pattern }) => pattern.test(header)) ??
    BY_MAKE.find(({ pattern }) => pattern.test(make) && !(note[0] && note[1]));
  return layout ? directoryFields(note, exif, layout) : recordFields(note);
}
