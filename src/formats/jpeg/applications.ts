import type { Block, BlockKind } from '../blocks';
import { concat, hasText, latin1, u16, u32 } from '../bytes';
import { PHOTOSHOP_HEADER } from '../photoshop';
import { bareTiff, isTiff } from '../tiff';
import {
  ADOBE_HEADER,
  APP,
  COM,
  EXIF_HEADER,
  EXTENDED_XMP_HEADER,
  isApplication,
  JFIF_HEADER,
  PROFILE_HEADER,
  XMP_HEADER
} from './markers';

export interface Segment {
  marker: number;
  body: Uint8Array;
}

export interface Applications {
  blocks: Block[];
  /** These two tell a decoder whether the channels are YCbCr, RGB, CMYK or YCCK. */
  hasJfif: boolean;
  adobeTransform?: number;
}

/** A segment's share of a block. Shares with the same `series` are joined, by `order`. */
interface Share {
  kind: BlockKind;
  data: Uint8Array;
  series?: string;
  order?: number;
}

const JFIF_LENGTH = 14;
const ADOBE_LENGTH = 12;
export const GUID_LENGTH = 32;

/** The index of appended pictures, and the parameters of gain maps and Motion JPEG. */
const HINT_HEADERS = ['MPF\0', 'urn:iso:std:iso:ts:21496', 'AROT\0', 'AVI1', 'Adobe_CM'];

function shareOf({ marker, body }: Segment): Share {
  const after = (length: number): Uint8Array => body.subarray(length);
  if (marker === COM) return { kind: 'text', data: body };
  if (hasText(body, XMP_HEADER)) return { kind: 'xmp', data: after(XMP_HEADER.length) };
  if (hasText(body, EXTENDED_XMP_HEADER)) {
    const guidEnd = EXTENDED_XMP_HEADER.length + GUID_LENGTH;
    const series = latin1(body.subarray(0, guidEnd));
    return { kind: 'extendedXmp', data: after(guidEnd + 8), series, order: u32(body, guidEnd + 4) };
  }
  if (marker === APP + 2 && hasText(body, PROFILE_HEADER)) {
    const order = body[PROFILE_HEADER.length];
    return { kind: 'profile', data: after(PROFILE_HEADER.length + 2), series: 'profile', order };
  }
  if (hasText(body, PHOTOSHOP_HEADER)) {
    return { kind: 'iptc', data: after(PHOTOSHOP_HEADER.length), series: 'iptc' };
  }
  if (marker === APP + 11 && hasText(body, 'JP')) {
    // Every segment after the first repeats the box's header (ISO/IEC 18477-3).
    const order = u32(body, 4);
    const repeated = order <= 1 ? 0 : u32(body, 8) === 1 ? 16 : 8;
    return { kind: 'c2pa', data: after(8 + repeated), series: `box ${u16(body, 2)}`, order };
  }
  if (hasText(body, 'JFXX\0')) return { kind: 'thumbnail', data: after(6) };
  return {
    kind: HINT_HEADERS.some(header => hasText(body, header)) ? 'hint' : 'unknown',
    data: body
  };
}

function nameOf(marker: number): string {
  if (marker === COM) return 'Comment';
  return isApplication(marker) ? `APP${marker - APP}` : `FF${marker.toString(16).toUpperCase()}`;
}

/** Sorts the segments that are not picture into blocks. */
export function readApplications(segments: Segment[]): Applications {
  const groups = new Map<string | Segment, { name: string; shares: Share[] }>();
  let hasJfif = false;
  let adobeTransform: number | undefined;
  let exifCount = 0;

  for (const segment of segments) {
    const { marker, body } = segment;
    let share: Share;
    if (marker === APP && !hasJfif && hasText(body, JFIF_HEADER) && body.length >= JFIF_LENGTH) {
      hasJfif = true;
      if (body.length === JFIF_LENGTH) continue;
      share = { kind: body[12] ? 'thumbnail' : 'unknown', data: body.subarray(JFIF_LENGTH) };
    } else if (marker === APP + 14 && hasText(body, ADOBE_HEADER) && body.length >= ADOBE_LENGTH) {
      share = {
        kind: 'unknown',
        data: body.subarray(adobeTransform === undefined ? ADOBE_LENGTH : 0)
      };
      adobeTransform = body[ADOBE_LENGTH - 1];
      if (!share.data.length) continue;
    } else if (marker === APP + 1 && hasText(body, EXIF_HEADER)) {
      // EXIF that overflows goes on in further segments, which have no TIFF header.
      const data = bareTiff(body.subarray(EXIF_HEADER.length + 1));
      if (isTiff(data)) exifCount++;
      share = { kind: 'exif', data, series: `exif ${exifCount}` };
    } else {
      share = shareOf(segment);
    }
    const group = groups.get(share.series ?? segment) ?? { name: nameOf(marker), shares: [] };
    group.shares.push(share);
    groups.set(share.series ?? segment, group);
  }

  const blocks = [...groups.values()].map(({ name, shares }): Block => {
    const pieces = shares.sort((a, b) => (a.order ?? 0) - (b.order ?? 0)).map(({ data }) => data);
    return { kind: shares[0].kind, name, data: pieces.length > 1 ? concat(pieces) : pieces[0] };
  });
  return { blocks, hasJfif, adobeTransform };
}
