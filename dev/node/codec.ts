import type { Sharp, SharpOptions } from 'sharp';
import { readContainer } from '@/formats/container';
import { rewrite } from '@/formats/rewrite';
import type { Orientation, Raster } from '@/types/picture';
import type { Codec, Files, Rendering } from '@/types/services';

/* eslint-disable @typescript-eslint/no-require-imports --
   Both are slow to load and not every job needs them, and Jest has no import(). */
const sharp = (input: Uint8Array, options?: SharpOptions): Sharp =>
  (require('sharp') as typeof import('sharp').default)(input, options);
const heic = (): typeof import('../heic') => require('../heic') as typeof import('../heic');
/* eslint-enable @typescript-eslint/no-require-imports */

/** Clockwise degrees for each orientation. sharp mirrors before it rotates. */
const DEGREES = { 1: 0, 2: 0, 3: 180, 4: 180, 5: 270, 6: 90, 7: 90, 8: 270 } as const;
const MIRRORED = [2, 4, 5, 7];

/** Half the time of zlib's usual level, for 3% more bytes. */
const PNG_EFFORT = { adaptiveFiltering: true, compressionLevel: 4 };

const turned = (image: Sharp, turn: Orientation): Sharp =>
  image.flop(MIRRORED.includes(turn)).rotate(DEGREES[turn]);

async function decode(bytes: Uint8Array, turn: Orientation, ignoreIcc: boolean): Promise<Raster> {
  const image = turned(sharp(bytes, { failOn: 'error', ignoreIcc }), turn);
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, channels: info.channels === 4 ? 4 : 3, data };
}

function encode({ data, ...raw }: Raster, rendering: Rendering): Promise<Uint8Array> {
  const { crop, resize, turn = 1, format, quality } = rendering;
  const image = sharp(data, { raw });
  if (crop) image.extract({ left: crop.x, top: crop.y, width: crop.width, height: crop.height });
  if (resize) image.resize(resize.width, resize.height, { fit: 'fill' });
  turned(image, turn);
  if (format === 'jpeg') return image.jpeg({ quality }).toBuffer();
  // A crop is decoded at once and never stored, so compressing it would be wasted.
  return image.png(crop ? { compressionLevel: 0 } : PNG_EFFORT).toBuffer();
}

/**
 * Stands in for expo-image-manipulator. It decodes once, to upright 8-bit samples, and tags what
 * it renders with the file's colour space. CMYK is converted to sRGB.
 */
export function createNodeCodec(files: Files): Codec {
  return {
    async open(path) {
      let bytes = await files.read(path);
      let container = readContainer(bytes);
      if (container.format === 'heic') {
        bytes = await heic().heicToPng(bytes);
        container = readContainer(bytes);
      }
      // Phones forgive a missing end marker, and libjpeg does not.
      if (container.format === 'jpeg' && container.ending === 'unmarked') {
        bytes = Buffer.concat(rewrite(container));
      }
      const keepsColour = (await sharp(bytes, { failOn: 'none' }).metadata()).space !== 'cmyk';
      let colourFrom = keepsColour ? container : null;
      let raster: Raster | null = await decode(bytes, container.orientation, keepsColour);
      return {
        width: raster.width,
        height: raster.height,
        async render(rendering) {
          if (!raster) throw new Error('The picture has been released');
          const rendered = readContainer(await encode(raster, rendering));
          return Buffer.concat(rewrite(rendered, { colourFrom }));
        },
        release() {
          raster = null;
          colourFrom = null;
        }
      };
    }
  };
}
