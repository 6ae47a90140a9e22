import type { JpegOptions } from 'sharp';
import { photoLike } from '../pictures/generate';
import { sharpOf } from '../pictures/rasters';
import { join, type Part, u16, u32 } from './bytes';

/** With no metadata at all. */
export const plainJpeg = (size = { width: 48, height: 32 }, options: JpegOptions = {}) =>
  sharpOf(photoLike(size)).jpeg(options).toBuffer();

export function segment(marker: number, ...parts: Part[]) {
  const body = join(...parts);
  return join([0xff, marker], u16(body.length + 2), body);
}

function series(data: Uint8Array, make: (piece: Uint8Array, i: number, count: number) => Buffer) {
  const count = Math.ceil(data.length / PIECE);
  return join(
    ...Array.from({ length: count }, (_, i) =>
      make(data.subarray(i * PIECE, (i + 1) * PIECE), i, count)
    )
  );
}

const PIECE = 60_000;
export const XMP_GUID = '0123456789ABCDEF0123456789ABCDEF';

export const segments = {
  jfif: (...extra: Part[]) =>
    segment(0xe0, 'JFIF\0', [1, 1, 0, 0, 1, 0, 1], ...(extra.length ? extra : [[0, 0]])),
  exif: (tiff: Part) => segment(0xe1, 'Exif\0\0', tiff),
  xmp: (packet: Part) => segment(0xe1, 'http://ns.adobe.com/xap/1.0/\0', packet),
  extendedXmp: (packet: Uint8Array) =>
    series(packet, (piece, i) =>
      segment(
        0xe1,
        'http://ns.adobe.com/xmp/extension/\0',
        XMP_GUID,
        u32(packet.length),
        u32(i * PIECE),
        piece
      )
    ),
  profile: (icc: Uint8Array) =>
    series(icc, (piece, i, count) => segment(0xe2, 'ICC_PROFILE\0', [i + 1, count], piece)),
  pictureIndex: () => segment(0xe2, 'MPF\0MM\0*', u32(8), u16(0), u32(0)),
  c2pa: (store: Uint8Array) =>
    series(store.subarray(8), (piece, i) =>
      segment(0xeb, 'JP', u16(1), u32(i + 1), store.subarray(0, 8), piece)
    ),
  photoshop: (...resources: Part[]) => segment(0xed, 'Photoshop 3.0\0', ...resources),
  comment: (text: Part) => segment(0xfe, text)
};

/** Puts the segments right after the start marker. */
export const withSegments = (jpeg: Uint8Array, ...added: Part[]) =>
  join(jpeg.subarray(0, 2), ...added, jpeg.subarray(2));

/** Puts bytes before the last marker of a kind, such as the last scan's or the end marker. */
export function beforeLast(jpeg: Uint8Array, marker: number, ...added: Part[]) {
  const at = join(jpeg).lastIndexOf(join([0xff, marker]));
  return join(jpeg.subarray(0, at), ...added, jpeg.subarray(at));
}

/**
 * A grey picture of `blocks` 8×8 blocks in a row, with a restart marker after each, which sharp
 * cannot write. `slack` follows every block's data.
 */
export function restartingJpeg(blocks: number, slack = '') {
  // Each table has one code, the bit 0: for no change in brightness, and for the end of a block.
  const table = (slot: number) => [slot, 1, ...Array(15).fill(0), 0];
  const intervals = Array.from({ length: blocks }, (_, i) =>
    join([0b00111111], slack, [0xff, i + 1 < blocks ? 0xd0 + (i % 8) : 0xd9])
  );
  return join(
    [0xff, 0xd8],
    segment(0xdb, [0], Array(64).fill(1)),
    segment(0xc0, [8], u16(8), u16(8 * blocks), [1, 1, 0x11, 0]),
    segment(0xc4, table(0), table(0x10)),
    segment(0xdd, u16(1)),
    segment(0xda, [1, 1, 0, 0, 63, 0]),
    ...intervals
  );
}
