import { inflateRaw } from 'pako';
import type { Raster } from '@/types/picture';
import { concat, u32 } from '../bytes';
import { CHUNK_OVERHEAD, COLOUR_TYPE } from './chunks';
import type { Png } from './read';
import { unfilterScanlines } from './unfilter';

const ZLIB_HEADER_LENGTH = 2;

/** Joins the bodies of the IDAT chunks into one zlib stream. */
function joinImageData({ runs }: Png): Uint8Array {
  const bodies: Uint8Array[] = [];
  for (const run of runs) {
    for (let offset = 0; offset < run.length; offset += CHUNK_OVERHEAD + u32(run, offset)) {
      bodies.push(run.subarray(offset + 8, offset + 8 + u32(run, offset)));
    }
  }
  return concat(bodies);
}

/**
 * Decodes an RGB or RGBA PNG, and drops its alpha channel unless `keepAlpha` is true. Returns null
 * for a grey, paletted, colour-keyed or interlaced PNG. Checksums are not verified, so `png` must
 * come straight from the native codec.
 */
export function decodeTruecolour(png: Png, keepAlpha: boolean): Raster | null {
  const [bitDepth, colourType, , , interlaceMethod] = png.header.subarray(8);
  if (png.isGrey || png.palette || png.transparency || interlaceMethod !== 0) return null;

  const storedChannels = colourType & COLOUR_TYPE.alpha ? 4 : 3;
  const bytesPerSample = bitDepth / 8;
  const layout = {
    width: u32(png.header, 0),
    height: u32(png.header, 4),
    bytesPerSample,
    bytesPerPixel: storedChannels * bytesPerSample
  };
  // On Hermes, pako inflates in two thirds of fflate's time. upng-js already bundles it.
  const scanlines = inflateRaw(joinImageData(png).subarray(ZLIB_HEADER_LENGTH));
  return unfilterScanlines(scanlines, layout, keepAlpha ? storedChannels : 3);
}
