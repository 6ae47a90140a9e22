import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { readContainer } from '@/formats/container';
import { video } from '../../support/containers/attachments';
import { join, u16, u32 } from '../../support/containers/bytes';
import { heic } from '../../support/containers/heic';
import { plainJpeg, segments, withSegments } from '../../support/containers/jpeg';
import { dirtyAsPhonesDo, holdsMarker, plantEverywhere } from '../../support/containers/planted';
import { chunk, plainPng, withChunks } from '../../support/containers/png';
import { inspected, reviewed, rewritten } from '../../support/containers/reading';
import { TAG, tiff } from '../../support/containers/tags';

test('the format comes from the bytes, so a HEIC or PNG named .jpg is still itself', async () => {
  const formats = [await plainJpeg(), plainPng(), heic()].map(file => readContainer(file).format);
  assert.deepEqual(formats, ['jpeg', 'png', 'heic']);
});

test('a file that is no photo gets a refusal that names the cause', () => {
  assert.throws(() => readContainer(join()), { code: 'empty-file' });
  for (const file of [join('<html>Not found</html>'), join('%PDF-1.7'), join([0xff]), video()]) {
    assert.throws(() => readContainer(file), { code: 'not-a-photo' });
  }
});

test('another image format is refused by its name', async () => {
  const facts = { webp: 'WebP', gif: 'GIF', avif: 'AVIF', tiff: 'TIFF / RAW' } as const;
  for (const [format, fact] of Object.entries(facts)) {
    const file = await sharp(plainPng())
      .toFormat(format as keyof typeof facts)
      .toBuffer();
    assert.throws(() => readContainer(file), { code: 'unsupported-format', fact });
  }
});

test('a file cut off anywhere is damaged', async () => {
  const files = [
    await plainJpeg(),
    await plainJpeg(undefined, { progressive: true }),
    plainPng(),
    heic(undefined, { hollow: true })
  ];
  for (const file of files) {
    // A JPEG may lose its two last bytes, which are only the end marker.
    const shortest = file.length - (file[0] === 0xff ? 3 : 1);
    for (let length = shortest; length > 16; length -= 3) {
      assert.throws(
        () => readContainer(file.subarray(0, length)),
        { code: 'damaged' },
        `${length} of ${file.length}`
      );
    }
  }
});

test('a header that claims 200 MP is measured without touching the pixels', async () => {
  const jpeg = await plainJpeg();
  join(u16(12_240), u16(16_320)).copy(jpeg, jpeg.indexOf(join([0xff, 0xc0])) + 5);
  const png = plainPng();
  join(u32(16_320), u32(12_240)).copy(png, 16);
  for (const { width, height } of [jpeg, png].map(file => readContainer(file))) {
    assert.deepEqual([width, height], [16_320, 12_240]);
  }
});

test('a JPEG, and a PNG turned by its eXIf chunk, give their upright size', async () => {
  const jpeg = await plainJpeg({ width: 24, height: 16 });
  for (let stated = 0; stated <= 9; stated++) {
    const exif = tiff({ ifd0: { [TAG.orientation]: stated }, littleEndian: stated % 2 === 0 });
    const expected = stated >= 1 && stated <= 8 ? stated : 1;
    for (const file of [
      withSegments(jpeg, segments.exif(exif)),
      withChunks(plainPng(), chunk('eXIf', exif))
    ]) {
      const { orientation, width, height } = readContainer(file);
      assert.deepEqual(
        [orientation, width, height],
        [expected, ...(expected < 5 ? [24, 16] : [16, 24])]
      );
    }
  }
});

test('a photo with no tags at all has nothing to list, keep or remove', async () => {
  for (const file of [await plainJpeg(), plainPng()]) {
    assert.deepEqual(await reviewed(file), { location: 'none', tags: [], shown: {} });
    assert.deepEqual(inspected(file), { kept: [], leftovers: [] });
    assert.deepEqual(rewritten(file), file);
  }
});

test('a marker planted in every kind of block is gone after the rewrite', async () => {
  for (const file of [
    await plainJpeg(),
    await plainJpeg(undefined, { progressive: true }),
    plainPng()
  ].map(plantEverywhere)) {
    assert.ok(holdsMarker(file));
    assert.ok(!holdsMarker(inspected(file).leftovers.join()));
    const output = rewritten(file);
    assert.ok(!holdsMarker(output));
    assert.deepEqual(inspected(output), { kept: ['colour'], leftovers: [] });
    assert.deepEqual(await sharp(output).raw().toBuffer(), await sharp(file).raw().toBuffer());
  }
});

test('what a phone’s encoder adds is found by the inspection and removed by the rewrite', async () => {
  for (const file of [await plainJpeg(), plainPng()].map(dirtyAsPhonesDo)) {
    assert.deepEqual(inspected(file).kept, ['exif', 'xmp']);
    assert.notDeepEqual(inspected(file).leftovers, []);
    assert.deepEqual(inspected(rewritten(file)), { kept: [], leftovers: [] });
  }
});
