import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { readContainer } from '@/formats/container';
import { heicToPng } from '../../../dev/heic';
import { video } from '../../support/containers/attachments';
import { box, join, u32 } from '../../support/containers/bytes';
import { heic, HEIC_SIZE, type HeicItem, items, properties } from '../../support/containers/heic';
import { chunk, withChunks } from '../../support/containers/png';
import { gpsAt, TAG, tiff, xmp } from '../../support/containers/tags';
import { reviewed } from '../../support/containers/reading';
import { psnrOf, rasterOf } from '../../support/pictures/rasters';

const { width: WIDTH, height: HEIGHT } = HEIC_SIZE;
const { rotation, mirror, crop } = properties;
const turnedBy = (orientation: number) => tiff({ ifd0: { [TAG.orientation]: orientation } });
const kindsIn = (file: Uint8Array) => readContainer(file).blocks.map(({ kind }) => kind);

function geometryOf(...all: HeicItem[]) {
  const { width, height, orientation, exifOnlyTurn } = readContainer(heic(all));
  return [width, height, orientation, exifOnlyTurn];
}

test('a 52-byte ftyp box and the heix brand do not hide the position', async () => {
  const recentIphone = [
    'heic',
    'mif1',
    'MiHB',
    'MiHA',
    'heix',
    'MiHE',
    'MiPr',
    'heic',
    'miaf',
    'tmap'
  ];
  const files = [recentIphone, ['heix', 'mif1', 'heix'], ['mif1', 'heic']].map(brands =>
    heic([items.picture(), items.exif(tiff({ gps: gpsAt() }))], { brands })
  );
  assert.equal(files[0].readUInt32BE(0), 52);
  for (const file of files) assert.equal((await reviewed(file)).location, 'found');
});

test('rotations and mirrors add up to the turn that libheif makes', async () => {
  const reduce = (png: Uint8Array) =>
    rasterOf(sharp(png).autoOrient().resize(32, 32, { fit: 'fill' }));
  const stored = await sharp(await heicToPng(heic()))
    .resize(128)
    .png()
    .toBuffer();
  const cases = [
    [rotation(3)],
    [mirror('top-bottom')],
    [rotation(1), mirror('left-right')],
    [rotation(3), mirror('left-right')],
    [mirror('top-bottom'), rotation(1)]
  ];
  for (const turns of cases) {
    const file = heic([items.picture(...turns)]);
    const expected = withChunks(stored, chunk('eXIf', turnedBy(readContainer(file).orientation)));
    assert.ok(psnrOf(await reduce(await heicToPng(file)), await reduce(expected)) > 35);
  }
});

test('a turn in EXIF counts only where the boxes state none', () => {
  const exif = items.exif(turnedBy(6));
  assert.deepEqual(geometryOf(items.picture(), exif), [HEIGHT, WIDTH, 6, 6]);
  assert.deepEqual(geometryOf(items.picture(rotation(3)), exif), [HEIGHT, WIDTH, 6, 1]);
  assert.deepEqual(geometryOf(items.picture(rotation(0)), exif), [WIDTH, HEIGHT, 1, 1]);
});

test('the size is the primary item’s, after its crop and its turn', () => {
  assert.deepEqual(geometryOf(items.picture(crop(800, 600), rotation(1))), [600, 800, 8, 1]);
  assert.deepEqual(geometryOf(items.grid([2, 3]), items.picture(), items.picture()), [
    2 * WIDTH,
    HEIGHT,
    1,
    1
  ]);
});

test('tiles and alpha are picture, and every other item is a block', () => {
  const alpha = items.auxiliary('urn:mpeg:hevc:2015:auxid:1');
  const picture = [items.grid([2, 3]), items.picture(), items.picture()];
  const others = [
    items.thumbnail(),
    items.auxiliary('urn:mpeg:hevc:2015:auxid:2'),
    items.auxiliary('urn:com:apple:photo:2020:aux:hdrgainmap'),
    items.auxiliary('urn:com:apple:photo:2019:aux:semanticskinmatte'),
    items.picture(),
    { ...items.xmp(xmp({})), inIdat: true },
    items.xmp(xmp({}), 6)
  ];
  assert.deepEqual(kindsIn(heic([...picture, alpha])), []);
  assert.equal(readContainer(heic([...picture, alpha])).hasAlpha, true);
  assert.deepEqual(kindsIn(heic([...picture, ...others])), [
    'thumbnail',
    'depthMap',
    'gainMap',
    'mask',
    'picture',
    'xmp',
    'otherXmp'
  ]);
  assert.equal(readContainer(heic([...picture, ...others])).hasAlpha, false);
});

test('a video is found in a box of its own, and simply appended', async () => {
  for (const appended of [box('mpvd', video()), video()]) {
    assert.deepEqual((await reviewed(join(heic(), appended))).shown['Motion video'], [
      `${video().length} B`
    ]);
  }
});

test('EXIF that an editor left behind in the media data is still found', async () => {
  const stale = join('Exif\0\0', tiff({ gps: gpsAt() }));
  const file = join(heic(), stale);
  const at = file.indexOf('mdat') - 4;
  u32(file.length - at).copy(file, at);
  assert.equal((await reviewed(file)).location, 'found');
});

test('a grid that lacks a tile is damaged, and one made of itself does not loop', () => {
  assert.throws(() => readContainer(heic([items.grid([2, 9]), items.picture()])), {
    code: 'damaged'
  });
  assert.throws(() => readContainer(heic([items.grid([1])])), { code: 'unsupported-format' });
});
