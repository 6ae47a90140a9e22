import type { Orientation, OutputFormat, Raster } from '@/types/picture';
import { join, u32 } from '../containers/bytes';
import { chunk, plainPng } from '../containers/png';
import { photoLike } from '../pictures/generate';
import { sharpOf } from '../pictures/rasters';

export const ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8] as const;

/** Large enough for a watermark, and for more than one band. */
export const SCENE = photoLike({ width: 384, height: 288 });
export const SMALL_SCENE = photoLike({ width: 96, height: 64 });

export const CAMERA_TAGS = {
  IFD0: { Make: 'Test Maker', Model: 'Test Camera 1' },
  IFD3: {
    GPSLatitudeRef: 'N',
    GPSLatitude: '12/1 20/1 44/1',
    GPSLongitudeRef: 'E',
    GPSLongitude: '7/1 53/1 24/1'
  }
};

/** As a camera would save it, with a made-up position. */
export function cameraFile(
  raster: Raster,
  format: OutputFormat = 'jpeg',
  orientation: Orientation = 1
) {
  return sharpOf(raster)
    .withMetadata({ orientation })
    .withExif(CAMERA_TAGS)
    .toFormat(format, format === 'jpeg' ? { quality: 92 } : {})
    .toBuffer();
}

/** A tiny file whose header states this size. */
export function pngClaiming(width: number, height: number) {
  const png = plainPng();
  const header = chunk('IHDR', u32(width), u32(height), png.subarray(24, 29));
  return join(png.subarray(0, 8), header, png.subarray(8 + header.length));
}
