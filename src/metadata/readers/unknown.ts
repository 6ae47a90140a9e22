import type { Block, BlockKind } from '@/formats/blocks';
import { readBoxes } from '@/formats/boxes';
import { findText, fourCc, u32 } from '@/formats/bytes';
import { LIMITS } from '@/formats/limits';
import { isTiff } from '@/formats/tiff';
import { writtenPosition } from '../position';
import { type Reading, sized, type SizedName } from '../reading';
import { decodeText } from '../text';
import { findJpeg } from './picture';

/** Two coordinates do not fit in fewer bytes. */
const SMALLEST_POSITION = 8;

/** Padding: one byte over and over, and few enough times to check. */
export function isBlank(bytes: Uint8Array): boolean {
  const { length, 0: first } = bytes;
  if (length > LIMITS.searchedBytes) return false;
  for (let i = 1; i < length; i++) if (bytes[i] !== first) return false;
  return true;
}

function findVideo(bytes: Uint8Array, window: Uint8Array): Uint8Array | null {
  const at = findText(window, 'ftyp', 4) - 4;
  if (at < 0 || u32(bytes, at) > 256) return null;
  const { rest } = readBoxes(bytes.subarray(at));
  const isCutShort = /mdat|moov|sefd/.test(fourCc(rest, 4));
  return bytes.subarray(at, bytes.length - (isCutShort ? 0 : rest.length));
}

function findXmp(window: Uint8Array): Uint8Array | null {
  const at = findText(window, '<x:xmpmeta');
  const end = at < 0 ? -1 : findText(window, '</x:xmpmeta>', at);
  return end < 0 ? null : window.subarray(at, end + '</x:xmpmeta>'.length);
}

function findExif(window: Uint8Array): Uint8Array | null {
  const at = isTiff(window) ? 0 : findText(window, 'Exif\0\0') + 6;
  return isTiff(window, at) ? window.subarray(at) : null;
}

/** The earliest thing in the bytes that we can read. Each search ends where the last one found. */
function findKnown(bytes: Uint8Array): { kind: BlockKind; data: Uint8Array } | undefined {
  const searches: [BlockKind, (window: Uint8Array) => Uint8Array | null][] = [
    ['video', window => findVideo(bytes, window)],
    ['picture', window => findJpeg(bytes, window)],
    ['xmp', findXmp],
    ['exif', findExif]
  ];
  let window = bytes.subarray(0, LIMITS.searchedBytes);
  let earliest;
  for (const [kind, search] of searches) {
    const data = search(window);
    if (!data?.length) continue;
    earliest = { kind, data };
    window = bytes.subarray(0, data.byteOffset - bytes.byteOffset);
  }
  return earliest;
}

/** Bytes of no known layout: takes out what can be read, and lists the rest by size. */
export function readUnknown(block: Block, name: SizedName): Reading {
  const { data } = block;
  const place = block.kind === 'trailer' ? undefined : block.name;
  if (isBlank(data)) return { facts: [sized(place ? 'Empty block' : name, data.length, place)] };

  const known = findKnown(data);
  if (known) {
    const start = known.data.byteOffset - data.byteOffset;
    const around = [data.subarray(0, start), data.subarray(start + known.data.length)];
    const parts = [known, ...around.filter(part => part.length).map(part => ({ data: part }))];
    return { inner: parts.map(part => ({ ...block, ...part })) };
  }

  const text = decodeText(data);
  const words = text.match(/[ -~\t\r\n]{8,}/g)?.join(' ') ?? '';
  return {
    facts: [
      sized(name, data.length, place),
      ['Hidden text', words.length > text.length / 2 ? words : '']
    ],
    fields: writtenPosition(block.name, text),
    opaque: data.length >= SMALLEST_POSITION
  };
}
