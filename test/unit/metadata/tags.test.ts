import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatBytes, formatDate } from '@/lang/units';
import {
  c2pa,
  cbor,
  profile,
  profileText,
  samsungTrailer,
  video
} from '../../support/containers/attachments';
import { box, join, u16, u32, utf8, zeros } from '../../support/containers/bytes';
import { segment, segments } from '../../support/containers/jpeg';
import { holdsMarker, plantedHeic, plantEverywhere } from '../../support/containers/planted';
import { chunk, chunks } from '../../support/containers/png';
import { reviewed } from '../../support/containers/reading';
import {
  DATASET,
  directory,
  gpsAt,
  iptc,
  POSITION,
  TAG,
  tiff,
  xmp
} from '../../support/containers/tags';
import { JPEG, jpegWith, pngWith, withExif, withXmp } from './files';

const shownIn = async (file: Uint8Array) => (await reviewed(file)).shown;
const sizeOf = ({ length }: { length: number }) => formatBytes(length, 'en');

test('a phone’s photo reads in a sharer’s words, each thing once and the riskiest first', async () => {
  const moment = '2026:08:14 20:21:07';
  const exif = tiff({
    ifd0: {
      [TAG.make]: 'Test Maker',
      [TAG.orientation]: 6,
      0x0131: 'Camera 2.4',
      [TAG.changed]: moment,
      [TAG.artist]: 'Studio A'
    },
    exif: {
      [TAG.exposure]: [[1, 120]],
      [TAG.aperture]: [[18, 10]],
      [TAG.taken]: moment,
      0x9209: 16,
      [TAG.serial]: '004512'
    },
    gps: {
      ...gpsAt(),
      5: join([1]),
      6: [[355, 10]],
      7: [
        [18, 1],
        [21, 1],
        [7, 1]
      ],
      29: '2026:08:14'
    }
  });
  const echo = xmp({
    'tiff:Make': 'Test Maker',
    'exif:FNumber': '9/5',
    'exif:DateTimeOriginal': '2026-08-14T20:21:07.25+02:00'
  });
  const { tags } = await reviewed(jpegWith(segments.exif(exif), segments.xmp(echo)));
  assert.deepEqual(tags.map(Object.values), [
    ['location', 'Taken at', POSITION.words],
    ['location', 'Altitude', '-35.5 m'],
    ['camera', 'Serial number', '004512'],
    ['camera', 'Camera maker', 'Test Maker'],
    ['camera', 'Exposure', '1/120 s'],
    ['camera', 'Aperture', 'f/1.8'],
    ['camera', 'Flash', 'Not fired'],
    ['date', 'Taken on', '2026-08-14 20:21:07 +02:00'],
    ['date', 'GPS time (UTC)', '2026-08-14 18:21:07'],
    ['software', 'Software', 'Camera 2.4'],
    ['other', 'Author', 'Studio A'],
    ['other', 'Orientation', 'Turned right']
  ]);
});

test('serial numbers, owners and places are read from makers’ notes', async () => {
  // The builder puts a lone EXIF value at this offset.
  const at = 26;
  const cases: [make: string, note: Buffer, name: string][] = [
    ['Canon', directory({ 9: 'Test value' }, at), 'Camera owner'],
    ['Canon', join(directory({ 0x96: 'Test value' }, 900), 'MM\0*', u32(900)), 'Serial number'],
    [
      'NIKON',
      join('Nikon\0\x02\x10\0\0II*\0\x08\0\0\0', directory({ 0x1d: 'Test value' }, 8, true)),
      'Serial number'
    ],
    ['Apple', join('Apple iOS\0\0\x01MM', directory({ 0x11: 'Test value' }, 14)), 'Unique ID'],
    [
      'FUJIFILM',
      join('FUJIFILM\x0c\0\0\0', directory({ 0x10: 'Test value' }, 12, true)),
      'Serial number'
    ],
    [
      'Panasonic',
      join('Panasonic\0\0\0', directory({ 0x6d: 'Test value', 0x69: '---' }, at + 12)),
      'City'
    ],
    [
      'OLYMPUS',
      join('OLYMPUS\0MM\x03\0', directory({ 0x2010: directory({ 0x0202: 'Test value' }, 30) }, 12)),
      'Lens serial number'
    ],
    [
      'RECONYX',
      join('\x01\xf1', zeros(40), Buffer.from('Test value', 'utf16le'), zeros(60)),
      'Serial number'
    ],
    ['DJI', join('[flight:0][sensor_id:Test value]'), 'Serial number']
  ];
  for (const [make, note, name] of cases) {
    const shown = await shownIn(
      withExif({ ifd0: { [TAG.make]: make }, exif: { [TAG.makerNote]: note } })
    );
    assert.deepEqual(shown, {
      [name]: ['Test value'],
      'Camera maker': [make],
      'Maker’s private notes': [sizeOf(note)]
    });
  }
});

test('named faces and keywords are gathered from every block', async () => {
  const regions =
    '<mwg-rs:Regions rdf:parseType="Resource"><mwg-rs:RegionList><rdf:Bag>' +
    '<rdf:li mwg-rs:Name="Test Subject"/><rdf:li><mwg-rs:Name>Subject &amp; &#xC9;</mwg-rs:Name></rdf:li>' +
    '</rdf:Bag></mwg-rs:RegionList></mwg-rs:Regions><dc:subject><rdf:Bag><rdf:li>one</rdf:li></rdf:Bag></dc:subject>';
  const keywords = iptc([DATASET.keyword, 'one'], [DATASET.keyword, 'two']);
  assert.deepEqual(
    await shownIn(jpegWith(segments.xmp(xmp({}, regions)), segments.photoshop(keywords))),
    {
      'People named': ['Test Subject, Subject & É'],
      Keywords: ['one, two']
    }
  );
});

test('text reads the same in each of the encodings that writers use', async () => {
  const text = 'Été à côté';
  const utf16 = Buffer.from(text, 'utf16le');
  const files = [
    withExif({ ifd0: { [TAG.description]: text } }),
    withExif({ ifd0: { [TAG.description]: { type: 2, count: text.length, bytes: text } } }),
    withExif({ ifd0: { 0x9c9b: { type: 1, count: utf16.length, bytes: utf16 } } }),
    withExif({ exif: { [TAG.comment]: join('UNICODE\0', utf16) } }),
    withExif({ exif: { [TAG.comment]: join('UNICODE\0', join(utf16).swap16()) } }),
    jpegWith(segments.photoshop(iptc([DATASET.caption, text]))),
    jpegWith(segments.comment(utf8(`\u202e${text}\r\n\0`))),
    pngWith(chunks.text('Title', text)),
    pngWith(chunks.compressed('Title', text)),
    pngWith(chunks.international('Title', utf8(text))),
    pngWith(chunks.international('Title', utf8(text), true))
  ];
  for (const file of files) assert.deepEqual(Object.values(await shownIn(file)), [[text]]);
});

test('a PNG’s prompt, time and own keywords are listed', async () => {
  const file = pngWith(
    chunks.text('parameters', 'a duck\nSteps: 20'),
    chunks.text('GimbalYawDegree', '-127.1'),
    chunk('tIME', u16(2026), [8, 14, 20, 21, 7])
  );
  assert.deepEqual(await shownIn(file), {
    'Changed on': [`${formatDate('2026-08-14', 'en', 'utcDay')}, 20:21:07 UTC`],
    'Generator prompt': ['a duck Steps: 20'],
    'Gimbal yaw degree': ['-127.1']
  });
});

test('the colour profile’s origin, credentials and the mobile network are listed', async () => {
  const credentials = c2pa(
    box('cbor', cbor({ claim_generator: 'Test Editor', author: [{ name: 'Studio A' }] }))
  );
  const icc = profile({ tags: { dmdd: profileText('Monitor 27') } });
  const shown = await shownIn(
    join(
      jpegWith(segments.profile(icc), segments.c2pa(credentials)),
      samsungTrailer({ MCC_Data: '001' })
    )
  );
  const names = [
    'Colour profile',
    'Colour profile’s origin',
    'Software',
    'Author',
    'Mobile network’s country code'
  ];
  assert.deepEqual(
    names.flatMap(name => shown[name]),
    ['Test Display', 'Monitor 27, TEST', 'Test Editor', 'Studio A', '001']
  );
});

test('pictures, video and bytes that cannot be read are listed with their size', async () => {
  const gainMap = withXmp({ 'hdrgm:Version': '' });
  const clip = video(box('trak', box('mdia', box('hdlr', zeros(8), 'soun'))));
  const depth = join('\x89PNG', zeros(296));
  const file = jpegWith(
    segments.exif(tiff({ thumbnail: JPEG })),
    segments.xmp('<x:xmpmeta><broken'),
    segments.extendedXmp(xmp({ 'GDepth:Data': depth.toString('base64') })),
    segment(0xe6, [1, 2, 3])
  );
  assert.deepEqual(await shownIn(join(file, gainMap, clip, [1, 2])), {
    'Motion video': [sizeOf(clip)],
    'Sound in the video': ['Recorded'],
    'Embedded thumbnail': [sizeOf(JPEG)],
    'Depth map': [sizeOf(depth)],
    'HDR gain map': [sizeOf(gainMap)],
    'Data after the picture': [sizeOf({ length: 2 })],
    'Unreadable data': [`APP1, ${sizeOf({ length: 18 })}`],
    'Unknown data': [`APP6, ${sizeOf({ length: 3 })}`]
  });
});

test('a tag’s name, which can leave the device, never holds the file’s own words', async () => {
  for (const file of [plantEverywhere(JPEG), plantEverywhere(pngWith()), plantedHeic()]) {
    const { tags } = await reviewed(file);
    assert.ok(holdsMarker(tags.map(({ value }) => value).join()));
    assert.ok(!holdsMarker(tags.map(({ name }) => name).join()));
  }
});

test('a block of whitespace is listed by size, without an empty text row', async () => {
  const { shown } = await reviewed(join(JPEG, ' \n'.repeat(50)));
  assert.deepEqual(Object.keys(shown), ['Data after the picture']);
});
