import { decode as decodeJpeg } from 'jpeg-js';
import { readPng } from '@/formats/png/read';
import type { Breathe } from '@/types/job';
import type { OutputFormat, PixelSource } from '@/types/picture';
import type { OpenPicture } from './picture';
import { decodePng } from './png';

/** The manipulator gives no raw pixels, so each piece comes as a small file. Only PNG is exact. */
export function pixelSourceOf(
  picture: OpenPicture,
  breathe: Breathe,
  format: OutputFormat = 'png'
): PixelSource {
  return {
    width: picture.width,
    height: picture.height,
    async read(view) {
      const bytes = await picture.render({ ...view, format, quality: 100 });
      if (format === 'png') return decodePng(readPng(bytes), breathe);
      const { width, height, data } = decodeJpeg(bytes, { useTArray: true, formatAsRGBA: false });
      return { width, height, channels: 3, data };
    }
  };
}
