import { readContainer } from '@/formats/container';
import { rewrite } from '@/formats/rewrite';
import { openPicture } from '@/platform/codec';
import type { ManipulatorOutput } from '@/platform/codec';
import { toProblem } from '@/types/problem';
import type { Codec, Rendering } from '@/types/services';
import { blobOf, bytesOf, files } from './files';
import { decodeHeic } from './heicDecoder';
import { drawingSurface } from './surface';

const JPEG_END = Uint8Array.of(0xff, 0xd9);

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

/** The same picture, in a file that a browser decodes whole and upright. */
async function decodable(bytes: Uint8Array): Promise<Blob> {
  const container = readContainer(bytes);
  const { format, orientation } = container;
  if (format === 'heic') return decodeHeic(bytes);
  // Chromium makes no bitmap of a JPEG that lacks its end marker, and ignores a second one.
  if (format === 'jpeg') return blobOf(bytes, JPEG_END);
  if (orientation === 1) return blobOf(bytes);
  // It also misses a PNG's orientation when that is in a text chunk or follows the picture data.
  return blobOf(await manipulate(blobOf(...rewrite(container)), { turn: orientation, format }));
}

async function decode(bytes: Uint8Array): Promise<{ file: Blob; bitmap: ImageBitmap }> {
  const file = await decodable(bytes);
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
