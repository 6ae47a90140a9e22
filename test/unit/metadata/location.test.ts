import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  APPLE_POSITION,
  c2pa,
  cbor,
  PLACE_BOX,
  quickTimeText,
  samsungTrailer,
  video,
  VIDEO_POSITION
} from '../../support/containers/attachments';
import { box, join, u32, zeros } from '../../support/containers/bytes';
import { heic, items } from '../../support/containers/heic';
import { segment, segments } from '../../support/containers/jpeg';
import { chunk, chunks, plainPng, withLateChunks } from '../../support/containers/png';
import { reviewed } from '../../support/containers/reading';
import {
  DATASET,
  gpsAt,
  iptc,
  POSITION,
  resource,
  TAG,
  tiff,
  xmp
} from '../../support/containers/tags';
import { JPEG, jpegWith, pngWith, withExif, withXmp } from './files';

const { latitude, longitude } = POSITION;
const EXIF = tiff({ gps: gpsAt() });
const LOCATED = jpegWith(segments.exif(EXIF));
const COORDINATES = { 'exif:GPSLatitude': '48,51.504N', 'exif:GPSLongitude': '2,17.67E' };
const XMP = xmp(COORDINATES);
const OUT_OF_RANGE = { type: 5, count: 3, bytes: u32(0xfffffff0) };

const POSITIONS = {
  EXIF: LOCATED,
  'little-endian EXIF': withExif({ gps: gpsAt(), littleEndian: true }),
  'EXIF with a bad entry before it': withExif({
    ifd0: { [TAG.make]: OUT_OF_RANGE },
    gps: { 0: OUT_OF_RANGE, ...gpsAt() }
  }),
  'EXIF whose seconds are 0/0': withExif({
    gps: {
      ...gpsAt(),
      2: [
        [48, 1],
        [51_504, 1000],
        [0, 0]
      ]
    }
  }),
  'a second EXIF segment': jpegWith(segments.exif(tiff({})), segments.exif(EXIF)),
  'EXIF split over two segments': jpegWith(
    segments.exif(EXIF.subarray(0, 40)),
    segments.exif(EXIF.subarray(40))
  ),
  'the EXIF of the thumbnail': withExif({ thumbnail: LOCATED }),
  'a preview in the maker note': withExif({ exif: { [TAG.makerNote]: join('settings', LOCATED) } }),
  'EXIF among Photoshop’s resources': jpegWith(segments.photoshop(resource(0x0422, EXIF))),
  XMP: jpegWith(segments.xmp(XMP)),
  'XMP in UTF-16': jpegWith(segments.xmp(Buffer.from(XMP.toString(), 'utf16le'))),
  'XMP inside EXIF': withExif({ ifd0: { 0x02bc: XMP } }),
  'extended XMP': jpegWith(
    segments.extendedXmp(xmp({ 'dc:source': 'a '.repeat(40_000), ...COORDINATES }))
  ),
  'a drone’s XMP': withXmp({
    'drone-dji:GpsLatitude': `+${latitude}`,
    'drone-dji:GpsLongtitude': `+${longitude}`
  }),
  'the original picture kept in XMP': withXmp({ 'GImage:Data': LOCATED.toString('base64') }),
  'a comment': jpegWith(segments.comment(`Lat ${latitude} Long ${longitude}`)),
  'a vendor’s JSON': jpegWith(segment(0xe4, 'VENDOR\0', JSON.stringify({ latitude, longitude }))),
  'C2PA, as JSON': jpegWith(
    segments.c2pa(c2pa(box('free', zeros(70_000)), box('json', JSON.stringify(COORDINATES))))
  ),
  'C2PA, as CBOR': pngWith(
    chunk(
      'caBX',
      c2pa(box('cbor', cbor({ 'exif:GPSLatitude': latitude, 'exif:GPSLongitude': longitude })))
    )
  ),
  'the thumbnail in C2PA': jpegWith(segments.c2pa(c2pa(box('bidb', LOCATED)))),
  'an appended picture': join(JPEG, zeros(50), JPEG, LOCATED),
  'a video after the end marker': join(JPEG, video(VIDEO_POSITION)),
  'a video after a gain map': join(JPEG, JPEG, video(VIDEO_POSITION)),
  'a video with Apple’s keys': join(JPEG, video(APPLE_POSITION)),
  'a video with a 3GPP place': join(JPEG, video(PLACE_BOX)),
  'a video that states minutes': join(
    JPEG,
    video(box('udta', quickTimeText('©xyz', '+4851.504+00217.67/')))
  ),
  'a video in Samsung’s trailer': join(
    JPEG,
    samsungTrailer({ MCC_Data: '001', MotionPhoto_Data: video(VIDEO_POSITION) })
  ),
  'a PNG’s eXIf chunk, after the picture': withLateChunks(plainPng(), chunk('eXIf', EXIF)),
  'a PNG’s raw profile': pngWith(chunks.rawProfile('exif', join('Exif\0\0', EXIF))),
  'a PNG’s compressed XMP': pngWith(chunks.international('XML:com.adobe.xmp', XMP, true)),
  'a PNG’s exif: text chunks': pngWith(
    chunks.text('exif:GPSLatitude', '48/1, 51/1, 3024/100'),
    chunks.compressed('exif:GPSLongitude', '2/1, 17/1, 402/10')
  ),
  'a HEIC’s EXIF': heic([items.picture(), items.exif(EXIF)]),
  'a HEIC’s XMP, in idat': heic([items.picture(), { ...items.xmp(XMP), inIdat: true }]),
  'a HEIC’s video': join(heic(), box('mpvd', video(VIDEO_POSITION)))
};

for (const [place, file] of Object.entries(POSITIONS)) {
  test(`a position is found in ${place}`, async () => {
    const { location, tags } = await reviewed(file);
    assert.deepEqual(
      [location, tags[0]],
      ['found', { group: 'location', name: 'Taken at', value: POSITION.words }]
    );
  });
}

async function assertState(state: string, files: Uint8Array[]) {
  const reviews = await Promise.all(files.map(file => reviewed(file)));
  assert.deepEqual(
    reviews.map(({ location }) => location),
    files.map(() => state)
  );
}

test('south and west are told from north and east, however they are written', async () => {
  const texts = {
    Latitude: '48/1, 51/1, 3024/100',
    LatitudeRef: 'S',
    Longitude: '2/1, 17/1, 402/10',
    LongitudeRef: 'W'
  };
  const files = [
    withExif({ gps: gpsAt(-latitude, -longitude) }),
    withXmp({ 'exif:GPSLatitude': '48,51.504S', 'exif:GPSLongitude': '2,17.67W' }),
    pngWith(...Object.entries(texts).map(([key, text]) => chunks.text(`exif:GPS${key}`, text))),
    join(JPEG, video(box('udta', quickTimeText('©xyz', '-48.8584-002.2945/'))))
  ];
  for (const file of files)
    assert.deepEqual((await reviewed(file)).shown['Taken at'], ['48.8584° S, 2.2945° W']);
});

test('one position in three blocks is listed once, and a different one beside it', async () => {
  const rounded = video(box('udta', quickTimeText('©xyz', '+48.8583+002.2944/')));
  const file = join(
    jpegWith(segments.exif(EXIF), segments.xmp(XMP)),
    withExif({ gps: gpsAt(10, 20) }),
    rounded
  );
  assert.deepEqual((await reviewed(file)).shown['Taken at'], [
    POSITION.words,
    '10.0000° N, 20.0000° E'
  ]);
});

test('a place name counts as a location', () =>
  assertState('found', [
    jpegWith(segments.photoshop(iptc([DATASET.city, 'Testville']))),
    pngWith(chunks.rawProfile('iptc', iptc([DATASET.city, 'Testville']))),
    withXmp({ 'photoshop:Country': 'Testland' }),
    withXmp(
      {},
      '<Iptc4xmpExt:LocationShown><rdf:Bag><rdf:li Iptc4xmpExt:Sublocation="Test Park"/></rdf:Bag></Iptc4xmpExt:LocationShown>'
    )
  ]));

test('GPS fields that are all zero, wiped or without a fix are blank, not reassuring', () => {
  const thrice = (fraction: number[]) => [fraction, fraction, fraction];
  return assertState('blank', [
    withExif({ gps: { 1: 'N', 2: thrice([0, 1]), 3: 'E', 4: thrice([0, 1]) } }),
    withExif({ gps: { 1: '', 2: thrice([0, 0]), 3: '', 4: thrice([0, 0]), 6: [[0, 0]] } }),
    withExif({ gps: { 0: join([2, 2, 0, 0]) } }),
    withXmp({ 'exif:GPSLatitude': '0,0.0N', 'exif:GPSLongitude': '0,0.0E' })
  ]);
});

test('what could hold a position and was not understood is unreadable, not reassuring', () =>
  assertState('unreadable', [
    jpegWith(segments.exif('not a TIFF structure')),
    withExif({ gps: { 1: 'N', 2: OUT_OF_RANGE, 3: 'E', 4: OUT_OF_RANGE } }),
    jpegWith(segments.xmp(XMP.subarray(0, 200))),
    jpegWith(segments.photoshop(iptc([DATASET.city, 'Testville']).subarray(0, -4))),
    pngWith(chunk('zTXt', 'Raw profile type exif\0\0', 'not a zlib stream')),
    jpegWith(segment(0xe6, 'a vendor’s own layout')),
    join(JPEG, 'bytes of no known layout'),
    join(JPEG, video()),
    join(JPEG, samsungTrailer({ MCC_Data: '001' })),
    jpegWith(segments.c2pa(c2pa(box('json', '{}'))))
  ]));

test('words that only sound like a place raise no alarm', () =>
  assertState('none', [
    withExif({ exif: { 0xa214: { type: 3, count: 2, bytes: [0, 9, 0, 9] } } }),
    withXmp({
      'photoshop:City': '',
      'app:State': 0,
      'app:Location': 'off',
      'exif:SubjectLocation': '9 9'
    }),
    withXmp({}, '<Iptc4xmpCore:CreatorContactInfo Iptc4xmpCore:CiAdrCity="Testville"/>'),
    pngWith(chunks.text('parameters', 'a city, location: forest, flat 0.75, long 1.25')),
    join(JPEG, zeros(4000))
  ]));
