import { inflateSync } from 'node:zlib';
import {
  c2pa,
  gammaCurve,
  profile,
  profileText,
  quickTimeText,
  samsungTrailer,
  video
} from './attachments';
import { box, join, u32, utf8, zeros } from './bytes';
import { heic, items, properties } from './heic';
import { beforeLast, restartingJpeg, segment, segments, withSegments, XMP_GUID } from './jpeg';
import { chunk, chunks, withChunks, withLateChunks } from './png';
import { DATASET, gpsAt, iptc, resource, TAG, tiff, xmp } from './tags';

export const MARKER = 'PLANTED-7Q4Z-MARKER';

const SMALL_JPEG = restartingJpeg(2);
const PICTURE = withSegments(SMALL_JPEG, segments.comment(MARKER));
const EXIF = tiff({
  ifd0: { [TAG.make]: MARKER, [TAG.artist]: MARKER },
  exif: {
    [TAG.makerNote]: join(MARKER),
    [TAG.comment]: join('ASCII\0\0\0', MARKER),
    [TAG.serial]: MARKER
  },
  gps: gpsAt(),
  thumbnail: PICTURE
});
const XMP = xmp({ 'photoshop:City': MARKER, 'xmpNote:HasExtendedXMP': XMP_GUID });
const IPTC = iptc([DATASET.city, MARKER], [DATASET.caption, MARKER]);
const C2PA = c2pa(box('json', JSON.stringify({ author: [{ name: MARKER }] })));
const VIDEO = video(box('udta', quickTimeText('©cmt', MARKER)));
const TRAILER = join(MARKER, PICTURE, VIDEO, samsungTrailer({ Note: MARKER }));
const PROFILE = profile({
  tags: {
    desc: profileText(MARKER),
    dmnd: profileText(MARKER),
    priv: join('text', u32(0), MARKER),
    rTRC: join(gammaCurve(2.2), MARKER)
  },
  gap: MARKER
});

const isPng = (file: Uint8Array) => file[0] === 0x89;

function plantInJpeg(jpeg: Uint8Array) {
  const unusedTable = segment(0xdb, [3], MARKER.padEnd(64, '.'));
  return join(
    withSegments(
      beforeLast(jpeg, 0xda, segments.comment(MARKER), segment(0xe5, MARKER), unusedTable),
      segments.jfif([7, 1], MARKER.padEnd(21)),
      segment(0xe0, 'JFXX\0\x10', PICTURE),
      segments.exif(EXIF),
      segments.xmp(XMP),
      segments.extendedXmp(xmp({ 'dc:source': MARKER })),
      segments.profile(PROFILE),
      segments.pictureIndex(),
      segments.c2pa(C2PA),
      segments.photoshop(IPTC, resource(0x0bb7, MARKER)),
      segment(0xee, 'Adobe', [0, 100, 0, 0, 0, 0, 1], MARKER)
    ),
    TRAILER
  );
}

function plantInPng(png: Uint8Array) {
  return join(
    withChunks(
      withLateChunks(png, chunks.text('Comment', MARKER), chunk('prVt', MARKER)),
      chunks.profile(PROFILE, MARKER),
      chunk('eXIf', EXIF),
      chunks.text('parameters', MARKER),
      chunks.text(MARKER, 'a keyword is text too'),
      chunks.compressed('Description', MARKER),
      chunks.international('Title', MARKER, true),
      chunks.xmp(XMP),
      chunks.rawProfile('exif', EXIF),
      chunks.rawProfile('iptc', IPTC),
      chunk('caBX', C2PA)
    ),
    TRAILER
  );
}

/** A plain JPEG or PNG with `MARKER`, and a position, in every kind of block. It still decodes. */
export const plantEverywhere = (file: Uint8Array) => (isPng(file) ? plantInPng : plantInJpeg)(file);

/** Also where libjpeg warns: between segments, and between the last block and the end marker. */
export const plantInGaps = (jpeg: Uint8Array) =>
  beforeLast(beforeLast(jpeg, 0xd9, MARKER), 0xdb, MARKER);

export const plantedHeic = (options?: Parameters<typeof heic>[1]) =>
  join(
    heic(
      [
        items.picture(properties.profile(PROFILE), box('udes', u32(0), `en\0${MARKER}\0\0\0`)),
        items.exif(EXIF),
        { ...items.xmp(XMP), inIdat: true },
        { type: 'uri ', contentType: 'tag:test', data: MARKER }
      ],
      options
    ),
    box('free', MARKER),
    box('mpvd', VIDEO),
    box('sefd', samsungTrailer({ Note: MARKER }))
  );

/** Looks for `MARKER` as text, as UTF-16 and as hex, also inside a PNG's compressed chunks. */
export function holdsMarker(content: Uint8Array | string) {
  const file = typeof content === 'string' ? utf8(content) : join(content);
  const texts = [file.toString('latin1')];
  for (const { index, 0: head } of texts[0].matchAll(
    /(iCCP|zTXt)[^\0]+\0\0|iTXt[^\0]+\0[^\0]\0[^\0]*\0[^\0]*\0/g
  )) {
    texts.push(inflateSync(file.subarray(index + head.length)).toString('latin1'));
  }
  // A tag's name is shown split into words, so separators and letter case do not count.
  const letters = (text: string) => text.replace(/[\0\s_-]/g, '').toLowerCase();
  const forms = [letters(MARKER), utf8(MARKER).toString('hex')];
  return texts.map(letters).some(text => forms.some(form => text.includes(form)));
}

/** What the phones' own encoders add to a picture: EXIF, XMP, APP13 and an HDR gain map. */
export function dirtyAsPhonesDo(encoded: Uint8Array) {
  const exif = tiff({
    ifd0: { [TAG.orientation]: 1, [TAG.model]: 'Test Phone' },
    exif: { 0xa001: 1 }
  });
  const packet = xmp({ 'hdrgm:Version': '1.0' });
  if (isPng(encoded)) {
    return withChunks(encoded, chunk('eXIf', exif), chunks.xmp(packet), chunk('iDOT', zeros(28)));
  }
  return join(
    withSegments(
      encoded,
      segments.jfif([0, 0], 'AMPF'),
      segments.exif(exif),
      segments.xmp(packet),
      segments.pictureIndex(),
      segments.photoshop(iptc(), resource(0x0425, zeros(16)))
    ),
    withSegments(SMALL_JPEG, segments.xmp(packet))
  );
}
