import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { readContainer } from '@/formats/container';
import { join, zeros } from '../../support/containers/bytes';
import { heic, items } from '../../support/containers/heic';
import { restartingJpeg, segments, withSegments, XMP_GUID } from '../../support/containers/jpeg';
import { plantEverywhere } from '../../support/containers/planted';
import { chunk, chunks, plainPng, withChunks } from '../../support/containers/png';
import { inspected, reviewed, rewritten } from '../../support/containers/reading';
import { DATASET, gpsAt, iptc, POSITION, TAG, tiff, xmp } from '../../support/containers/tags';

const JPEG = restartingJpeg(2);
const PNG = plainPng();

const carriersOf = (carryFrom: Uint8Array) =>
  [JPEG, PNG].map(target => rewritten(target, { carryFrom }));

test('EXIF, XMP and IPTC go from any format to either, and no longer ask for a turn', async () => {
  const exif = (littleEndian: boolean) =>
    tiff({ ifd0: { [TAG.orientation]: 6 }, gps: gpsAt(), thumbnail: JPEG, littleEndian });
  const stated = xmp({ 'tiff:Orientation': 6, 'photoshop:City': 'Testville' });
  const spelledOut = xmp(
    { 'photoshop:City': 'Testville' },
    '<tiff:Orientation> 6</tiff:Orientation>'
  );
  const caption = iptc([DATASET.caption, 'Été']);
  const sources = [
    withSegments(
      JPEG,
      segments.exif(exif(true)),
      segments.xmp(stated),
      segments.photoshop(caption)
    ),
    withChunks(
      PNG,
      chunks.rawProfile('APP1', join('Exif\0\0', exif(false))),
      chunks.xmp(spelledOut),
      chunks.rawProfile('iptc', caption)
    ),
    heic([
      items.picture(),
      items.xmp(xmp({}), 9),
      items.exif(exif(false)),
      items.xmp(stated),
      { type: 'iptc', data: caption }
    ])
  ];
  for (const source of sources) {
    const before = join(source);
    for (const output of carriersOf(source)) {
      assert.deepEqual(inspected(output), { kept: ['exif', 'xmp', 'iptc'], leftovers: [] });
      assert.equal((await sharp(output).metadata()).orientation, 1);
      assert.deepEqual((await reviewed(output)).shown, {
        'Taken at': [POSITION.words],
        City: ['Testville'],
        Description: ['Été'],
        Orientation: ['Upright']
      });
    }
    assert.deepEqual(source, before);
  }
});

test('nothing but those three is carried', async () => {
  for (const output of [JPEG, PNG].map(plantEverywhere).flatMap(carriersOf)) {
    assert.deepEqual(inspected(output), { kept: ['exif', 'xmp', 'iptc'], leftovers: [] });
    const names = Object.keys((await reviewed(output)).shown);
    assert.doesNotMatch(names.join(), /video|C2PA|Photoshop|Extra picture|prompt|data/i);
  }
});

test('EXIF too large for a JPEG segment keeps its small values', async () => {
  const exif = tiff({
    ifd0: { [TAG.artist]: 'Studio A', 0xea1c: zeros(66_000) },
    exif: { [TAG.makerNote]: zeros(80_000) },
    gps: gpsAt()
  });
  const [jpeg, png] = carriersOf(withChunks(PNG, chunk('eXIf', exif)));
  assert.deepEqual((await reviewed(jpeg)).shown, {
    'Taken at': [POSITION.words],
    Author: ['Studio A']
  });
  assert.ok(png.includes(exif));
});

test('XMP and IPTC too large for a JPEG segment go on in further ones', async () => {
  const packet = xmp({ 'dc:source': 'long text '.repeat(15_000), 'photoshop:City': 'Testville' });
  const captions = iptc(...Array(5).fill([DATASET.caption, 'words '.repeat(5000)]), [
    DATASET.author,
    'Studio A'
  ]);
  const [jpeg] = carriersOf(
    withChunks(PNG, chunks.xmp(packet), chunks.rawProfile('iptc', captions))
  );
  const { shown } = await reviewed(jpeg);
  assert.deepEqual([shown.City, shown.Author], [['Testville'], ['Studio A']]);
  assert.deepEqual(inspected(jpeg), { kept: ['xmp', 'iptc'], leftovers: [] });
  assert.deepEqual(await sharp(jpeg).raw().toBuffer(), await sharp(JPEG).raw().toBuffer());
});

test('XMP that only its padding makes too large stays in one segment', () => {
  const padded = join(
    '<?xpacket begin=""?>',
    xmp({ 'photoshop:City': 'Testville' }),
    ' '.repeat(70_000)
  );
  const [jpeg] = carriersOf(withChunks(PNG, chunks.xmp(padded)));
  assert.deepEqual(
    readContainer(jpeg).blocks.map(({ kind }) => kind),
    ['xmp']
  );
});

test('a JPEG’s extended XMP stays with its packet', async () => {
  const source = withSegments(
    JPEG,
    segments.xmp(xmp({ 'xmpNote:HasExtendedXMP': XMP_GUID, 'photoshop:Country': 'Testland' })),
    segments.extendedXmp(xmp({ 'photoshop:City': 'Testville' }))
  );
  for (const output of carriersOf(source)) {
    const { shown } = await reviewed(output);
    assert.deepEqual(
      [shown.City, shown.Country, shown['Unreadable data']],
      [['Testville'], ['Testland'], undefined]
    );
  }
});
