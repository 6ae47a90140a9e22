import sharp from 'sharp';
import {
  APPLE_POSITION,
  c2pa,
  cbor,
  lookupTable,
  PLACE_BOX,
  profile,
  video,
  VIDEO_POSITION
} from '../support/containers/attachments';
import { box, join, u16, u32, zeros } from '../support/containers/bytes';
import { heic, items, properties } from '../support/containers/heic';
import { plainJpeg, restartingJpeg, segments, withSegments } from '../support/containers/jpeg';
import {
  dirtyAsPhonesDo,
  plantedHeic,
  plantEverywhere,
  plantInGaps
} from '../support/containers/planted';
import { chunk, chunks, plainPng, withChunks } from '../support/containers/png';
import { directory, gpsAt, TAG, tiff, xmp } from '../support/containers/tags';

/** Small files that between them reach every parser. */
export async function generatedSeeds(): Promise<Uint8Array[]> {
  const size = { width: 24, height: 16 };
  const baseline = await plainJpeg(size);
  const progressive = await plainJpeg(size, { progressive: true });
  const exif = tiff({
    ifd0: { [TAG.make]: 'NIKON', [TAG.orientation]: 6 },
    exif: {
      [TAG.exposure]: [[1, 120]],
      [TAG.taken]: '2026:08:14 20:21:07',
      [TAG.makerNote]: join('Nikon\0\x02\x10\0\0MM\0*', u32(8), directory({ 0x1d: '6001234' }, 8))
    },
    gps: {
      ...gpsAt(),
      6: [[35, 1]],
      7: [
        [18, 1],
        [21, 1],
        [7, 1]
      ],
      29: '2026:08:14'
    },
    thumbnail: restartingJpeg(1),
    littleEndian: true
  });
  const packet = xmp(
    {
      'tiff:Orientation': 6,
      'GImage:Data': withSegments(baseline, segments.exif(exif)).toString('base64')
    },
    '<dc:subject><rdf:Bag><rdf:li>a &amp; &#233;</rdf:li><!-- b --><rdf:li><![CDATA[c]]></rdf:li></rdf:Bag></dc:subject>'
  );
  const credentials = c2pa(
    box('cbor', cbor({ 'exif:GPSLatitude': 48.5, actions: [{ action: 'made', count: -3 }] })),
    box('bidb', baseline)
  );
  const clip = video(VIDEO_POSITION, APPLE_POSITION, PLACE_BOX);
  const tiled = [
    items.grid(
      [2, 3],
      properties.crop(900, 700),
      properties.rotation(1),
      properties.mirror('left-right')
    ),
    items.picture(properties.codePoints(12, 13)),
    items.picture(),
    items.thumbnail(),
    items.auxiliary('urn:mpeg:hevc:2015:auxid:1'),
    items.exif(exif)
  ];

  return [
    plantEverywhere(baseline),
    plantEverywhere(progressive),
    plantInGaps(progressive),
    dirtyAsPhonesDo(baseline),
    restartingJpeg(12, 'slack'),
    join(progressive.subarray(0, -2), clip),
    join(withSegments(baseline, segments.exif(exif), segments.c2pa(credentials)), clip),
    withSegments(baseline, segments.xmp(packet)),
    withSegments(baseline, segments.profile(profile({ tags: { A2B0: lookupTable() } }))),
    plantEverywhere(plainPng()),
    withChunks(
      plainPng(),
      chunk('eXIf', exif),
      chunk('tIME', u16(2026), [8, 14, 20, 21, 7]),
      chunks.xmp(packet)
    ),
    withChunks(
      plainPng(),
      chunk('gAMA', u32(60_000)),
      chunk('cHRM', u32(31_270), u32(32_900), zeros(24)),
      chunk('cICP', [9, 16, 0, 1])
    ),
    await sharp(baseline).ensureAlpha(0.5).png({ palette: true, colours: 4 }).toBuffer(),
    plantedHeic({ hollow: true }),
    heic(tiled, { hollow: true })
  ];
}
