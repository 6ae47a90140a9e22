import { buf as adler32 } from 'adler-32';
import type { Raster, Size } from '@/types/picture';
import { be32, concat, type Piece, split } from './bytes';
import { chunk, COLOUR_TYPE, PNG_SIGNATURE } from './png/chunks';

interface PngWriter {
  head(): Uint8Array;
  /** The next rows, at full width and with the writer's channels. */
  rows(band: Raster): Uint8Array;
  tail(): Uint8Array;
}

const ZLIB_HEADER = [0x78, 0x01];
const LARGEST_BLOCK = 0xffff;

/** What precedes uncompressed bytes in a deflate stream (RFC 1951, section 3.2.4). */
function storedHeader(length: number, isLast: boolean): number[] {
  return [Number(isLast), length & 255, length >> 8, ~length & 255, (~length >> 8) & 255];
}

/**
 * Writes an 8-bit PNG band by band, uncompressed and untagged, for the native codec to compress.
 * Deflating a photo in JavaScript would take a phone minutes.
 */
export function createPngWriter({ width, height }: Size, channels: 3 | 4): PngWriter {
  const colourType = COLOUR_TYPE.colour | (channels === 4 ? COLOUR_TYPE.alpha : 0);
  const stride = width * channels;
  let checksum = 1;
  return {
    head: () =>
      concat([
        PNG_SIGNATURE,
        chunk('IHDR', [be32(width), be32(height), [8, colourType, 0, 0, 0]]),
        chunk('IDAT', [ZLIB_HEADER])
      ]),
    rows(band) {
      // Each row starts with its filter type, which stays 0: none.
      const rows = new Uint8Array((stride + 1) * band.height);
      for (let y = 0; y < band.height; y++) {
        rows.set(band.data.subarray(y * stride, (y + 1) * stride), y * (stride + 1) + 1);
      }
      checksum = adler32(rows, checksum);
      const blocks = split(rows, LARGEST_BLOCK);
      return chunk(
        'IDAT',
        blocks.flatMap((block): Piece[] => [storedHeader(block.length, false), block])
      );
    },
    tail: () => concat([chunk('IDAT', [storedHeader(0, true), be32(checksum)]), chunk('IEND')])
  };
}
