import { be16, be32, concat, lengthOf, type Piece, split } from '../bytes';
import { fitExif } from '../carry/exif';
import type { Carried } from '../carry/select';
import { fitXmp } from '../carry/xmp';
import { PHOTOSHOP_HEADER } from '../photoshop';
import { GUID_LENGTH } from './applications';
import {
  ADOBE_HEADER,
  APP,
  EOI,
  EXIF_HEADER,
  EXTENDED_XMP_HEADER,
  JFIF_HEADER,
  PROFILE_HEADER,
  SOI,
  SOS,
  XMP_HEADER
} from './markers';
import type { Jpeg } from './read';

/** The most that a segment's body holds. */
const ROOM = 0xffff - 2;
/** Version 1.01, square pixels of no stated size, no thumbnail. */
const BARE_JFIF = [1, 1, 0, 0, 1, 0, 1, 0, 0];
/** Version 100 and no flags. */
const BARE_ADOBE = [0, 100, 0, 0, 0, 0];

const segment = (marker: number, ...body: Piece[]): Uint8Array =>
  concat([[0xff, marker], be16(lengthOf(body) + 2), ...body]);

function profileSegments(profile: Uint8Array): Uint8Array[] {
  return split(profile, ROOM - PROFILE_HEADER.length - 2).map((piece, i, { length }) =>
    segment(APP + 2, PROFILE_HEADER, [i + 1, length], piece)
  );
}

function carriedSegments({ exif, xmp, iptc }: Carried): Uint8Array[] {
  const segments: Uint8Array[] = [];
  const tiff = exif && fitExif(exif, ROOM - EXIF_HEADER.length - 1);
  if (tiff) segments.push(segment(APP + 1, EXIF_HEADER, [0], tiff));
  if (xmp) {
    const { packet, extension } = fitXmp(xmp, ROOM - XMP_HEADER.length);
    segments.push(segment(APP + 1, XMP_HEADER, packet));
    if (extension) {
      const { guid, data } = extension;
      const room = ROOM - EXTENDED_XMP_HEADER.length - GUID_LENGTH - 8;
      split(data, room).forEach((piece, i) => {
        const place = [...be32(data.length), ...be32(i * room)];
        segments.push(segment(APP + 1, EXTENDED_XMP_HEADER, guid, place, piece));
      });
    }
  }
  for (const piece of iptc ? split(iptc, ROOM - PHOTOSHOP_HEADER.length) : []) {
    segments.push(segment(APP + 13, PHOTOSHOP_HEADER, piece));
  }
  return segments;
}

export function writeJpeg(jpeg: Jpeg, profile: Uint8Array | null, carried: Carried): Uint8Array[] {
  const { coding, hasJfif, adobeTransform } = jpeg;
  let headers: Piece[] = [[0xff, SOI]];
  if (hasJfif) headers.push(segment(APP, JFIF_HEADER, BARE_JFIF));
  headers.push(...carriedSegments(carried));
  if (profile) headers.push(...profileSegments(profile));
  if (adobeTransform !== undefined) {
    headers.push(segment(APP + 14, ADOBE_HEADER, BARE_ADOBE, [adobeTransform]));
  }

  const output: Uint8Array[] = [];
  let scan = 0;
  for (const { marker, parts } of coding.segments) {
    const used = parts.filter(part => part.used).map(part => part.bytes);
    if (used.length) headers.push(segment(marker, ...used));
    if (marker !== SOS) continue;
    output.push(concat(headers), coding.scans[scan++].data);
    headers = [];
  }
  return [...output, Uint8Array.of(0xff, EOI)];
}
