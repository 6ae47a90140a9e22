import { readContainer } from '@/formats/container';
import { openPicture } from '@/platform/codec';
import type { ManipulatorOutput } from '@/platform/codec';
import { toProblem } from '@/types/problem';
import type { Codec, Rendering } from '@/types/services';
import { blobOf, bytesOf, files } from './files';
import { loadHeic } from './heavyModules';
import { drawingSurface } from './surface';

const output: ManipulatorOutput = {
  async take(uri) {
    try {
      return await bytesOf(await fetch(uri));
    } finally {
      URL.revokeObjectURL(uri);
    }
  },
  // In a browser an image is an object URL, which its own `release` leaves alive.
  release(image) {
    if ('uri' in image) URL.revokeObjectURL(String(image.uri));
  }
};

async function manipulate(file: Blob, rendering: Rendering): Promise<Uint8Array> {
  const uri = URL.createObjectURL(file);
  const picture = await openPicture(uri, output).finally(() => URL.revokeObjectURL(uri));
  return picture.render(rendering).finally(() => picture.release());
}

/**
 * In a browser the manipulator reloads the whole picture for every crop, and resizes in JavaScript
 * without yielding. So the canvas that it would use cuts the pieces directly.
 */
function cut(
  bitmap: ImageBitmap,
  { crop, resize, format, quality = 100 }: Rendering
): Promise<Blob> {
  const from = crop ?? { x: 0, y: 0, width: bitmap.width, height: bitmap.height };
  const to = resize ?? from;
  const surface = drawingSurface(to);
  surface.imageSmoothingEnabled = to.width !== from.width || to.height !== from.height;
  surface.imageSmoothingQuality = 'high';
  surface.drawImage(bitmap, from.x, from.y, from.width, from.height, 0, 0, to.width, to.height);
  return surface.canvas.convertToBlob({ type: `image/${format}`, quality: quality / 100 });
}

async function decode(bytes: Uint8Array): Promise<{ file: Blob; bitmap: ImageBitmap }> {
  const isHeic = readContainer(bytes).format === 'heic';
  const file = blobOf(isHeic ? await loadHeic().heicToPng(bytes) : bytes);
  return { file, bitmap: await createImageBitmap(file) };
}

/** The phone's adapter on the real manipulator, which converts every picture to sRGB here. */
export const codec: Codec = {
  async open(path) {
    const { file, bitmap } = await decode(await files.read(path)).catch((error: unknown) => {
      throw toProblem(error, 'decode-failed');
    });
    return {
      width: bitmap.width,
      height: bitmap.height,
      async render({ crop, resize, ...rest }) {
        if (!crop && !resize) return manipulate(file, rest);
        if ((rest.turn ?? 1) === 1) return bytesOf(await cut(bitmap, { crop, resize, ...rest }));
        return manipulate(await cut(bitmap, { crop, resize, format: 'png' }), rest);
      },
      release: () => bitmap.close()
    };
  }
};
