import { Buffer } from 'buffer';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImageManipulatorContext, ImageRef } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import type { Orientation, Size } from '@/types/picture';
import { Problem, toProblem } from '@/types/problem';
import type { Picture, Rendering } from '@/types/services';

/** How an entry gets at what the manipulator made. */
export interface ManipulatorOutput {
  /** Reads a saved file, and deletes it. */
  take(uri: string): Promise<Uint8Array>;
  release(image: ImageRef): void;
}

const SAVE_FORMATS = { png: SaveFormat.PNG, jpeg: SaveFormat.JPEG };
const ENDINGS = { png: '49454e44ae426082', jpeg: 'ffd9' };

/** Degrees clockwise, then a mirror from left to right. */
const TURNS: Record<Orientation, [degrees: number, mirrored: boolean]> = {
  1: [0, false],
  2: [0, true],
  3: [180, false],
  4: [180, true],
  5: [90, true],
  6: [90, false],
  7: [270, true],
  8: [270, false]
};

/** Android samples only 2×2 pixels whatever the scale, so a bigger step would turn detail to noise. */
function resizeSteps(from: Size, to: Size): Size[] {
  const half = {
    width: Math.max(to.width, Math.ceil(from.width / 2)),
    height: Math.max(to.height, Math.ceil(from.height / 2))
  };
  const arrived = half.width === to.width && half.height === to.height;
  return arrived || Platform.OS !== 'android' ? [to] : [half, ...resizeSteps(half, to)];
}

function edit(image: ImageRef, { crop, resize, turn = 1 }: Rendering): ImageManipulatorContext {
  const context = ImageManipulator.manipulate(image);
  if (crop) {
    context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
  }
  for (const { width, height } of resize ? resizeSteps(crop ?? image, resize) : []) {
    context.resize({ width, height });
  }
  const [degrees, mirrored] = TURNS[turn];
  if (degrees) context.rotate(degrees);
  if (mirrored) context.flip('horizontal');
  return context;
}

/** A context holds its bitmaps until it is released, and releasing it early cancels the render. */
async function finish(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function encode(
  image: ImageRef,
  { format, quality = 100 }: Rendering,
  output: ManipulatorOutput
): Promise<Uint8Array> {
  const { uri } = await image.saveAsync({ format: SAVE_FORMATS[format], compress: quality / 100 });
  const bytes = await output.take(uri);
  // Android reports success when the disk fills up halfway through the file.
  if (!Buffer.from(bytes.subarray(-8)).toString('hex').endsWith(ENDINGS[format])) {
    throw new Problem('not-enough-storage');
  }
  return bytes;
}

/** Both phones sniff the bytes, apply the EXIF orientation, and cache nothing by path. */
export async function openPicture(uri: string, output: ManipulatorOutput): Promise<Picture> {
  const image = await finish(ImageManipulator.manipulate(uri)).catch((error: unknown) => {
    // iOS words a corrupt file as a missing permission.
    throw toProblem(error, 'decode-failed');
  });
  return {
    width: image.width,
    height: image.height,
    async render(rendering) {
      const { crop, resize, turn = 1 } = rendering;
      if (!crop && !resize && turn === 1) return encode(image, rendering, output);
      const edited = await finish(edit(image, rendering));
      try {
        return await encode(edited, rendering, output);
      } finally {
        output.release(edited);
      }
    },
    release: () => output.release(image)
  };
}
