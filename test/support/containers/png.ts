import { crc32, deflateSync } from 'node:zlib';
import type { Raster } from '@/types/picture';
import { photoLike } from '../pictures/generate';
import { join, type Part, u32 } from './bytes';

export function chunk(type: string, ...parts: Part[]) {
  const body = join(type, ...parts);
  return join(u32(body.length - 4), body, u32(crc32(body)));
}

/** With no chunk but the three that every PNG has. */
export function plainPng(
  { width, height, channels, data }: Raster = photoLike({ width: 24, height: 16 })
) {
  const stride = width * channels;
  const rows = Array.from({ length: height }, (_, y) =>
    join([0], data.subarray(y * stride, (y + 1) * stride))
  );
  return join(
    '\x89PNG\r\n\x1a\n',
    chunk('IHDR', u32(width), u32(height), [8, channels === 4 ? 6 : 2, 0, 0, 0]),
    chunk('IDAT', deflateSync(join(...rows))),
    chunk('IEND')
  );
}

export const chunks = {
  text: (keyword: string, text: Part) => chunk('tEXt', keyword, [0], text),
  compressed: (keyword: string, text: Part) =>
    chunk('zTXt', keyword, [0, 0], deflateSync(join(text))),
  international: (keyword: string, text: Part, compress = false) =>
    chunk(
      'iTXt',
      keyword,
      [0, Number(compress), 0],
      'en\0\0',
      compress ? deflateSync(join(text)) : text
    ),
  xmp: (packet: Part): Buffer => chunks.international('XML:com.adobe.xmp', packet),
  rawProfile: (type: string, data: Buffer): Buffer =>
    chunks.compressed(
      `Raw profile type ${type}`,
      `\n${type}\n${String(data.length).padStart(8)}\n${data.toString('hex').replace(/.{1,72}/g, '$&\n')}`
    ),
  profile: (icc: Part, name = 'Test Display') => chunk('iCCP', name, [0, 0], deflateSync(join(icc)))
};

const AFTER_HEADER = 33;

/** Puts the chunks right after the header. */
export const withChunks = (png: Uint8Array, ...added: Part[]) =>
  join(png.subarray(0, AFTER_HEADER), ...added, png.subarray(AFTER_HEADER));

/** Puts the chunks after the picture data. */
export const withLateChunks = (png: Uint8Array, ...added: Part[]) =>
  join(png.subarray(0, -12), ...added, png.subarray(-12));
