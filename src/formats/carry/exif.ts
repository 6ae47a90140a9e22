import { concat, hasText } from '../bytes';
import { JPEG_SIGNATURE } from '../jpeg/markers';
import { ORIENTATION_TAG } from '../orientation';
import { integerOf, MAKER_NOTE, readTiff, writeTiff } from '../tiff';

/** A copy that asks for no turn. Nothing moves, because maker notes hold absolute offsets. */
export function uprightExif(exif: Uint8Array): Uint8Array | undefined {
  const copy = concat([exif]);
  const tiff = readTiff(copy);
  if (!tiff) return undefined;
  const { littleEndian, thumbnail } = tiff;
  for (const entry of [...tiff.ifd0, ...tiff.exif]) {
    if (entry.tag !== ORIENTATION_TAG || (integerOf(entry, littleEndian) ?? 1) <= 1) continue;
    entry.value.fill(0)[littleEndian ? 0 : entry.value.length - 1] = 1;
    // The thumbnail is not turned with the picture, and would now show sideways.
    tiff.link.fill(0);
    if (thumbnail && hasText(thumbnail, JPEG_SIGNATURE)) thumbnail.fill(0);
  }
  return copy;
}

/**
 * HEIC and PNG allow more EXIF than a JPEG segment holds, and few readers follow it into a second
 * one. So the thumbnail and the maker note go, and then the largest values, until it fits.
 */
export function fitExif(exif: Uint8Array, room: number): Uint8Array | undefined {
  if (exif.length <= room) return exif;
  const tiff = readTiff(exif);
  for (let largest = room; tiff && largest >= 4; largest >>= 1) {
    const fitted = writeTiff(tiff, entries =>
      entries.filter(({ tag, value }) => tag !== MAKER_NOTE && value.length <= largest)
    );
    if (fitted.length <= room) return fitted;
  }
  return undefined;
}
