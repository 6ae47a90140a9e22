import { join } from 'node:path';
import { paste, resize } from '../support/pictures/edits';
import { photoLike } from '../support/pictures/generate';
import { decode, toJpeg } from '../support/pictures/rasters';

const sample = (name: string) => join(__dirname, '../../dev/samples', name);

export const LAKE = sample('lake-with-gps.jpg');
export const AUTUMN = sample('autumn-with-gps.heic');
export const TURNED = sample('turned-by-exif.jpg');
export const TRANSPARENT = sample('transparent.png');

export const NOT_A_PHOTO = { name: 'shopping-list.jpg', bytes: Buffer.from('eggs, flour, milk') };

export const generated = async (name: string, width: number, height: number, seed = 1) => ({
  name,
  bytes: await toJpeg(photoLike({ width, height }, seed), 90)
});

export const SMALL = generated('small.jpg', 640, 480);

/** A copy with something pasted in, as it would come back through a messenger. */
export async function doctored(file: Uint8Array) {
  const picture = await decode(file);
  const side = Math.round(picture.height / 5);
  const patch = photoLike({ width: side, height: side }, 7);
  const pasted = paste(picture, patch, Math.round(picture.width * 0.6), side);
  return { name: 'found-online.jpg', bytes: await toJpeg(await resize(pasted, 0.8), 70) };
}
