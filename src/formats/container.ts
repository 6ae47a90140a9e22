import type { InputFormat } from '@/types/picture';
import { Problem } from '@/types/problem';
import { hasText, latin1, u32 } from './bytes';
import { type Heic, readHeic } from './heic/read';
import { JPEG_SIGNATURE } from './jpeg/markers';
import { type Jpeg, readJpeg } from './jpeg/read';
import { PNG_SIGNATURE } from './png/chunks';
import { type Png, readPng } from './png/read';
import { firstMatch } from './rules';

export type Container = Jpeg | Png | Heic;

const READERS = { jpeg: readJpeg, png: readPng, heic: readHeic };

/** What people mistake for a photo that we can read, by its first bytes. */
const OTHER_FORMATS: [RegExp, string][] = [
  [/^RIFF[^]{4}WEBP/, 'WebP'],
  [/^GIF8[79]a/, 'GIF'],
  [/^[^]{4}ftypcrx |^FUJIFILMCCD|^IIR[OS]|^IIU\0|^II\*\0[^]{4}CR/, 'RAW'],
  [/^II\*\0|^MM\0\*/, 'TIFF / RAW'],
  [/^BM[^]{4}\0{4}/, 'BMP'],
  [/^\xff\n|^[^]{4}JXL /, 'JPEG XL'],
  [/^[^]{4}jP {2}/, 'JPEG 2000'],
  [/^8BPS/, 'PSD']
];

/** From the first bytes alone. */
export function sniff(bytes: Uint8Array): InputFormat {
  if (!bytes.length) throw new Problem('empty-file');
  if (hasText(bytes, JPEG_SIGNATURE)) return 'jpeg';
  if (hasText(bytes, PNG_SIGNATURE)) return 'png';
  const head = latin1(bytes.subarray(0, 256));
  const brands = hasText(bytes, 'ftyp', 4) ? head.slice(8, u32(bytes, 0)) : '';
  if (/avi[fs]/.test(brands)) throw new Problem('unsupported-format', { fact: 'AVIF' });
  if (/hei[cxms]|hev[cx]|mif[12]/.test(brands)) return 'heic';
  const fact = firstMatch(OTHER_FORMATS, head);
  throw fact ? new Problem('unsupported-format', { fact }) : new Problem('not-a-photo');
}

/**
 * The one walk of a file, which the review, the rewrite and the inspection all work from. It
 * decodes and inflates nothing, and what it gives are views into `bytes`.
 */
export function readContainer(bytes: Uint8Array): Container {
  return READERS[sniff(bytes)](bytes);
}
