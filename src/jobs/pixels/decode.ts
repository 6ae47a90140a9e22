import { decode } from 'jpeg-js';
import * as UPNG from 'upng-js';
import { COLOUR_TYPE } from '@/formats/png/chunks';
import type { Raster } from '@/types/picture';

/** upng-js misreads grey rows that end within a byte, and a transparent black. Palettes it knows. */
function greyAsPalette(image: UPNG.Image): UPNG.Image {
  if (image.ctype !== 0 || image.depth === 16) return image;
  const levels = [...Array<number>(2 ** image.depth).keys()];
  const PLTE = levels.flatMap(level => Array<number>(3).fill((255 * level) / (levels.length - 1)));
  const tRNS = levels.map(level => (level === image.tabs.tRNS ? 0 : 255));
  return { ...image, ctype: COLOUR_TYPE.colour | COLOUR_TYPE.palette, tabs: { PLTE, tRNS } };
}

/** A codec may give a piece as grey, paletted or 16-bit. The usual kinds need no conversion. */
export function decodePng(bytes: Uint8Array): Raster {
  const image = UPNG.decode(new Uint8Array(bytes).buffer);
  const { width, height, depth, ctype, tabs } = image;
  if (depth !== 8 || (ctype & ~COLOUR_TYPE.alpha) !== COLOUR_TYPE.colour || tabs.tRNS) {
    const [rgba] = UPNG.toRGBA8(greyAsPalette(image));
    return { width, height, channels: 4, data: new Uint8Array(rgba) };
  }
  const channels = ctype & COLOUR_TYPE.alpha ? 4 : 3;
  const data = new Uint8Array(image.data).subarray(0, width * height * channels);
  return { width, height, channels, data };
}

export function decodeJpeg(bytes: Uint8Array): Raster {
  const { width, height, data } = decode(bytes, { useTArray: true, formatAsRGBA: false });
  return { width, height, channels: 3, data };
}
