import type { Block } from '@/formats/blocks';
import { findText, hasText, latin1 } from '@/formats/bytes';
import { JPEG_SIGNATURE } from '@/formats/jpeg/markers';
import { walkJpeg } from '@/formats/jpeg/walk';
import { LIMITS } from '@/formats/limits';
import { firstMatch } from '@/formats/rules';
import { type Reading, sized, type SizedName } from '../reading';

/** How an appended picture's own metadata says what it is for. */
const PURPOSES: [RegExp, SizedName][] = [
  [/hdrgm|gainmap|iso:ts:21496/i, 'HDR gain map'],
  [/matte/i, 'Subject mask'],
  [/depth|disparity/i, 'Depth map']
];
const MOST_FALSE_STARTS = 4;

const blocksOf = (bytes: Uint8Array): Block[] =>
  hasText(bytes, JPEG_SIGNATURE) ? walkJpeg(bytes).blocks : [];

const isTelling = ({ kind }: Block): boolean => /exif|xmp|iptc|text|c2pa/i.test(kind);

/** The blocks of an embedded picture that can tell of people and places. */
export const metadataOf = (bytes: Uint8Array): Block[] => blocksOf(bytes).filter(isTelling);

/** The first whole JPEG that starts within `window`, which is the start of `bytes`. */
export function findJpeg(
  bytes: Uint8Array,
  window = bytes.subarray(0, LIMITS.searchedBytes)
): Uint8Array | null {
  let at = findText(window, JPEG_SIGNATURE);
  for (let tries = 0; at >= 0 && tries < MOST_FALSE_STARTS; tries++) {
    const { ending, blocks } = walkJpeg(bytes.subarray(at));
    const after = blocks.find(({ kind }) => kind === 'trailer')?.data.length ?? 0;
    if (ending !== 'broken') return bytes.subarray(at, bytes.length - after);
    at = findText(window, JPEG_SIGNATURE, at + 1);
  }
  return null;
}

export const pictureReader =
  (name: SizedName) =>
  ({ data }: Block): Reading => {
    const blocks = blocksOf(data);
    const labels = blocks
      .filter(({ kind }) => kind === 'xmp' || kind === 'hint')
      .slice(0, 4)
      .map(block => latin1(block.data.subarray(0, 2000)));
    const purpose = name === 'Extra picture' && firstMatch(PURPOSES, labels.join());
    return { facts: [sized(purpose || name, data.length)], embedded: blocks.filter(isTelling) };
  };
