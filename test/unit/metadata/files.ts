import type { Part } from '../../support/containers/bytes';
import { restartingJpeg, segments, withSegments } from '../../support/containers/jpeg';
import { plainPng, withChunks } from '../../support/containers/png';
import { tiff, type TiffParts, xmp } from '../../support/containers/tags';

export const JPEG = restartingJpeg(2);
const PNG = plainPng();

export const jpegWith = (...added: Part[]) => withSegments(JPEG, ...added);
export const pngWith = (...added: Part[]) => withChunks(PNG, ...added);
export const withExif = (parts: TiffParts) => jpegWith(segments.exif(tiff(parts)));
export const withXmp = (...parts: Parameters<typeof xmp>) => jpegWith(segments.xmp(xmp(...parts)));
