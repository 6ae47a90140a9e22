import type { Block } from '@/formats/blocks';
import { findText, latin1, viewOf } from '@/formats/bytes';
import { firstMatch } from '@/formats/rules';
import { type Reading, sized, type SizedName } from '../reading';
import { decodeField } from '../text';
import { readUnknown } from './unknown';

// Samsung's phones end a photo with named entries and then an index of them, which starts `SEFH`.

const INDEX_WINDOW = 8192;
const MOST_ENTRIES = 100;

const ATTACHMENTS: [RegExp, SizedName][] = [
  [/DepthMap/, 'Depth map'],
  [/^SoundShot_\d/, 'Sound recording']
];

interface SamsungEntry {
  start: number;
  name: string;
  data: Uint8Array;
}

function readIndex(bytes: Uint8Array): { entries: SamsungEntry[]; end: number } | null {
  const index = findText(bytes, 'SEFH', Math.max(0, bytes.length - INDEX_WINDOW));
  const view = viewOf(bytes);
  const number = (at: number): number =>
    at >= 0 && at + 4 <= bytes.length ? view.getUint32(at, true) : NaN;
  const count = index < 0 ? 0 : number(index + 8);
  if (!(count > 0 && count <= MOST_ENTRIES)) return null;

  const entries: SamsungEntry[] = [];
  let room = index;
  for (let at = index + 12; entries.length < count; at += 12) {
    const start = index - number(at + 4);
    const end = start + number(at + 8);
    const nameEnd = start + 8 + number(start + 4);
    room -= end - start;
    if (!(nameEnd <= end && end <= index && nameEnd - start < 200 && room >= 0)) return null;
    entries.push({
      start,
      name: latin1(bytes.subarray(start + 8, nameEnd)),
      data: bytes.subarray(nameEnd, end)
    });
  }
  // The index is followed by its length and `SEFT`.
  return { entries, end: index + 12 + 12 * count + 8 };
}

function readEntry({ name, data }: SamsungEntry): Reading {
  const text = decodeField(data);
  const attachment = firstMatch(ATTACHMENTS, name);
  if (attachment) return { facts: [sized(attachment, data.length)] };
  if (name === 'MCC_Data') return { facts: [['Mobile network’s country code', text]] };
  if (name === 'Image_UTC_Data' && /^\d{1,14}$/.test(text)) {
    return { fields: [['CreateDate', new Date(Number(text)).toISOString()]] };
  }
  return text.length === data.length && /^[ -~]+$/.test(text)
    ? { fields: [[name, text]] }
    : { inner: [{ kind: 'unknown', name, data }] };
}

export function readTrailer(block: Block): Reading {
  const index = readIndex(block.data);
  if (!index) return readUnknown(block, 'Data after the picture');
  const start = Math.min(...index.entries.map(entry => entry.start));
  const readings = index.entries.map(readEntry);
  const around = [block.data.subarray(0, start), block.data.subarray(index.end)];
  return {
    fields: readings.flatMap(({ fields = [] }) => fields),
    facts: [
      sized('Data after the picture', index.end - start, 'Samsung'),
      ...readings.flatMap(({ facts = [] }) => facts)
    ],
    inner: [
      ...around.filter(data => data.length).map(data => ({ ...block, data })),
      ...readings.flatMap(({ inner = [] }) => inner)
    ],
    opaque: true
  };
}
