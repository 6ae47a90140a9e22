import { readFile } from 'node:fs/promises';
import { convertLrgbToRgb, differenceCiede2000, lab65 } from 'culori';
import libheif from 'libheif-js/wasm-bundle';
import sharp, { type Sharp } from 'sharp';
import { chunk, chunks, withChunks } from '../support/containers/png';
import { TAG, tiff } from '../support/containers/tags';
import { rasterOf, sharpOf } from '../support/pictures/rasters';
import type { Tags } from './exifTool';

// How a file looks in a colour-managed viewer. Nothing here comes from the app: the turn, the gamma
// and a HEIC's profile are ExifTool's, and the conversion is Little CMS's, inside sharp.

/** The options that give `lookOf` an original's tags. */
export const LOOK_TAGS = [
  '-b',
  '-FileType',
  '-ICC_Profile',
  '-IFD0:Orientation',
  '-QuickTime:Rotation',
  '-PNG:Gamma',
  '-PNG:SRGBRendering',
  '-PNG:ProfileName'
];

export type Look = Awaited<ReturnType<typeof lookOf>>;

const decoder = new libheif.HeifDecoder();

async function heicAsPng(file: Buffer, tags: Tags) {
  const images = decoder.decode(file);
  const image = images.find(each => libheif.heif_image_handle_is_primary_image(each.handle));
  const [width, height] = [image.get_width(), image.get_height()];
  const data = new Uint8ClampedArray(4 * width * height);
  await new Promise(resolve => image.display({ data, width, height }, resolve));
  images.forEach(each => each.free());

  const png = await sharp(data, { raw: { width, height, channels: 4 } })
    .png({ compressionLevel: 0 })
    .toBuffer();
  const icc = String(tags['ICC_Profile:ICC_Profile'] ?? '').replace('base64:', '');
  // libheif has made the turn that the boxes state.
  const orientation = 'QuickTime:Rotation' in tags ? 1 : Number(tags['IFD0:Orientation'] ?? 1);
  return withChunks(
    png,
    icc && chunks.profile(Buffer.from(icc, 'base64')),
    chunk('eXIf', tiff({ ifd0: { [TAG.orientation]: orientation } }))
  );
}

/** sharp ignores a PNG's gamma. Viewers apply it, except that they take 2.2 for sRGB. */
async function withGamma(image: Sharp, tags: Tags) {
  const gamma = Number(tags['PNG:Gamma'] ?? 2.2);
  if (Math.abs(gamma - 2.2) < 0.01 || 'PNG:SRGBRendering' in tags || 'PNG:ProfileName' in tags)
    return image;
  const levels = Array.from({ length: 256 }, (_, level) =>
    Math.round(255 * convertLrgbToRgb({ r: (level / 255) ** gamma }).r)
  );
  const raster = await rasterOf(image.ensureAlpha());
  return sharpOf({
    ...raster,
    data: raster.data.map((value, i) => (i % 4 === 3 ? value : levels[value]))
  });
}

/** Upright, in sRGB, on white, and reduced at least eightfold so that JPEG noise does not count. */
export async function lookOf(path: string, tags: Tags) {
  const file = await readFile(path);
  const isHeic = /HEI[CF]/.test(String(tags['File:FileType']));
  const stored = sharp(isHeic ? await heicAsPng(file, tags) : file, { failOn: 'none' });
  const { autoOrient, space } = await stored.metadata();
  const { width, height } = autoOrient;
  const [across, down] = [width, height].map(side => Math.min(64, Math.ceil(side / 8)));
  // sharp would reduce a JPEG while loading it, and the mean of inks is not the mean of their looks.
  const upright = stored.autoOrient();
  const image =
    space === 'cmyk' ? sharpOf(await rasterOf(upright)) : await withGamma(upright, tags);
  const { data } = await rasterOf(
    image.flatten({ background: 'white' }).resize(across, down, { fit: 'fill', kernel: 'linear' })
  );
  const pixels = Array.from({ length: across * down }, (_, i) => {
    const [r, g, b] = [...data.subarray(3 * i, 3 * i + 3)].map(value => value / 255);
    return lab65({ mode: 'rgb', r, g, b });
  });
  return { size: `${width} × ${height}`, pixels };
}

export function meanDeltaE(a: Look, b: Look) {
  const difference = differenceCiede2000();
  return (
    a.pixels.reduce((sum, pixel, i) => sum + difference(pixel, b.pixels[i]), 0) / a.pixels.length
  );
}
