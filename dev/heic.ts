import libheif from 'libheif-js/wasm-bundle';
import { concat } from '@/formats/bytes';
import { readContainer } from '@/formats/container';
import { createPngWriter } from '@/formats/pngWriter';
import { rewrite } from '@/formats/rewrite';
import { turnedSize, type Orientation, type Raster } from '@/types/picture';

// This uses libheif's C interface, as its JavaScript one logs errors where it should throw them.

const COLOURSPACE_RGB = 1;
const CHROMA_INTERLEAVED = { 3: 10, 4: 11 } as const;
const CHANNEL_INTERLEAVED = 10;
/** A `heif_error`: a code, a subcode and a message pointer. */
const ERROR_BYTES = 12;

const heap = (): Uint8Array => libheif.HEAPU8 as Uint8Array;
const wordAt = (address: number): number => (libheif.HEAPU32 as Uint32Array)[address / 4];

/** The primary image, turned as its `irot` and `imir` boxes ask. */
function decode(bytes: Uint8Array): Raster {
  const error = libheif._malloc(ERROR_BYTES + 4 + bytes.length);
  const result = error + ERROR_BYTES;
  const file = result + 4;
  const context = libheif._heif_context_alloc();
  let [handle, image] = [0, 0];

  function checkedResult(): number {
    if (wordAt(error)) throw new Error(`libheif error ${wordAt(error)}.${wordAt(error + 4)}`);
    return wordAt(result);
  }

  try {
    heap().set(bytes, file);
    libheif._heif_context_read_from_memory_without_copy(error, context, file, bytes.length, 0);
    checkedResult();
    libheif._heif_context_get_primary_image_handle(error, context, result);
    handle = checkedResult();
    const channels = libheif._heif_image_handle_has_alpha_channel(handle) ? 4 : 3;
    libheif._heif_decode_image(
      error,
      handle,
      result,
      COLOURSPACE_RGB,
      CHROMA_INTERLEAVED[channels],
      0
    );
    image = checkedResult();

    const width = libheif._heif_image_get_width(image, CHANNEL_INTERLEAVED);
    const height = libheif._heif_image_get_height(image, CHANNEL_INTERLEAVED);
    const plane = libheif._heif_image_get_plane_readonly2(image, CHANNEL_INTERLEAVED, result);
    const [stride, rowBytes] = [wordAt(result), width * channels];
    const data = new Uint8Array(rowBytes * height);
    for (let y = 0; y < height; y++) {
      data.set(heap().subarray(plane + y * stride, plane + y * stride + rowBytes), y * rowBytes);
    }
    return { width, height, channels, data };
  } finally {
    libheif._heif_image_release(image);
    libheif._heif_image_handle_release(handle);
    libheif._heif_context_free(context);
    libheif._free(error);
  }
}

function turn(stored: Raster, orientation: Orientation): Raster {
  if (orientation === 1) return stored;
  const { channels } = stored;
  const swaps = orientation >= 5;
  const flipsX = [2, 3, 7, 8].includes(orientation);
  const flipsY = [3, 4, 6, 7].includes(orientation);
  const { width, height } = turnedSize(stored, orientation);
  const data = new Uint8Array(stored.data.length);
  for (let row = 0, from = 0; row < stored.height; row++) {
    const y = flipsY ? stored.height - 1 - row : row;
    for (let column = 0; column < stored.width; column++) {
      const x = flipsX ? stored.width - 1 - column : column;
      const to = (swaps ? x * width + y : y * width + x) * channels;
      for (let channel = 0; channel < channels; channel++) data[to + channel] = stored.data[from++];
    }
  }
  return { width, height, channels, data };
}

/** An upright, uncompressed PNG in the HEIC's colour space, for codecs that cannot read HEIC. */
export async function heicToPng(bytes: Uint8Array): Promise<Uint8Array> {
  const container = readContainer(bytes);
  const upright = turn(decode(bytes), container.exifOnlyTurn);
  const writer = createPngWriter(upright, upright.channels);
  const png = concat([writer.head(), writer.rows(upright), writer.tail()]);
  return concat(rewrite(readContainer(png), { colourFrom: container }));
}
