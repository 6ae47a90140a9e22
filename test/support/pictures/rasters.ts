import sharp from 'sharp';
import type { PixelSource, Raster } from '@/types/picture';

export function sharpOf({ data, width, height, channels }: Raster) {
  return sharp(data, { raw: { width, height, channels } });
}

export async function rasterOf(image: ReturnType<typeof sharp>): Promise<Raster> {
  const { data, info } = await image
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  return { width, height, channels: channels as 3 | 4, data: new Uint8Array(data) };
}

/** An image file's samples, upright and unconverted. A missing end marker is forgiven. */
export const decode = (file: Uint8Array | string) =>
  rasterOf(sharp(file, { failOn: 'none', ignoreIcc: true }).autoOrient());

export const toPng = (raster: Raster) => sharpOf(raster).png({ compressionLevel: 1 }).toBuffer();

export const toJpeg = (raster: Raster, quality = 95) =>
  sharpOf(raster)
    .flatten({ background: 'white' })
    .jpeg({ quality, chromaSubsampling: '4:2:0' })
    .toBuffer();

export function sourceOf(
  raster: Raster,
  kernel: keyof typeof sharp.kernel = 'lanczos3'
): PixelSource {
  return {
    width: raster.width,
    height: raster.height,
    read({ crop, resize }) {
      const image = sharpOf(raster);
      if (crop)
        image.extract({ left: crop.x, top: crop.y, width: crop.width, height: crop.height });
      if (resize) image.resize(resize.width, resize.height, { fit: 'fill', kernel });
      return rasterOf(image);
    }
  };
}

/** In decibels, over red, green and blue. */
export function psnrOf(a: Raster, b: Raster) {
  const pixels = a.width * a.height;
  let sum = 0;
  for (let i = 0; i < pixels; i++) {
    for (let c = 0; c < 3; c++)
      sum += (a.data[i * a.channels + c] - b.data[i * b.channels + c]) ** 2;
  }
  return 10 * Math.log10((255 ** 2 * 3 * pixels) / sum);
}
