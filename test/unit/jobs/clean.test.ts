import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { sniff } from '@/formats/container';
import { canKeepQuality, clean } from '@/jobs/clean';
import { makePreview } from '@/jobs/preview';
import { hasher } from '../../../dev/node/crypto';
import { cameraFile, ORIENTATIONS, SMALL_SCENE } from '../../support/jobs/photos';
import { CLEAN, createStudio } from '../../support/jobs/studio';
import { flatPicture } from '../../support/pictures/generate';
import { decode, psnrOf, rasterOf, toJpeg } from '../../support/pictures/rasters';

function assertLooksLike(actual, expected, decibels = 30) {
  assert.deepEqual([actual.width, actual.height], [expected.width, expected.height]);
  assert.ok(psnrOf(actual, expected) >= decibels, `only ${psnrOf(actual, expected)} dB`);
}

test('a cleaned JPEG has no EXIF, and its record tells what went', async () => {
  const studio = createStudio();
  const original = await cameraFile(SMALL_SCENE);
  const { record, removedTags, steps, inspection, output } = await studio.clean(original);

  assert.equal((await sharp(output).metadata()).exif, undefined);
  assert.ok(removedTags.some(tag => tag.group === 'location' && tag.recordId === record.id));
  assert.deepEqual(inspection, { kept: ['colour'], location: 'none' });
  assert.deepEqual(
    steps.map(({ step, ok }) => ok && step),
    ['decode', 'encode', 'strip', 'hash']
  );
  assert.deepEqual(record, {
    ...record,
    originalName: 'IMG_0001.jpg',
    format: 'jpeg',
    outputFormat: 'jpeg',
    originalSha256: await hasher.sha256(original),
    outputSha256: await hasher.sha256(output),
    bytes: output.length,
    cleaned: true,
    watermarked: false
  });
  assert.deepEqual(studio.files.paths(), [record.outputPath, record.thumbPath]);
});

test('the same file cleans to the same bytes', async () => {
  const original = await cameraFile(SMALL_SCENE);
  const first = await createStudio().clean(original);
  assert.deepEqual((await createStudio().clean(original)).output, first.output);
});

for (const format of ['jpeg', 'png'] as const) {
  for (const keepOrientation of [true, false]) {
    const outcome = keepOrientation ? 'upright' : 'in stored order';
    test(`a ${format} in each orientation comes out ${outcome}, as previewed`, async () => {
      for (const orientation of ORIENTATIONS) {
        const studio = createStudio();
        const original = await cameraFile(SMALL_SCENE, format, orientation);
        const expected = await (keepOrientation ? decode(original) : rasterOf(sharp(original)));
        const { record, output, thumbnail } = await studio.clean(original, { keepOrientation });
        const intake = await studio.take(original);
        const preview = await makePreview(studio.services, intake, { keepOrientation });

        assert.equal(sniff(output), format);
        assert.equal((await sharp(output).metadata()).orientation, undefined);
        assert.deepEqual([record.width, record.height], [expected.width, expected.height]);
        assertLooksLike(await decode(output), expected, format === 'png' ? Infinity : 36);
        assertLooksLike(await decode(thumbnail), expected);
        assertLooksLike(await decode(await studio.files.read(preview)), expected);
      }
    });
  }
}

test('a thumbnail is 720 pixels long, turned like its photo, and never empty', async () => {
  const wide = await rasterOf(sharp(await toJpeg(SMALL_SCENE)).resize(1440, 960));
  const turned = await createStudio().clean(await cameraFile(wide, 'jpeg', 7), {
    keepOrientation: false
  });
  const expected = await rasterOf(sharp(turned.output).resize(720, 480));
  assertLooksLike(await decode(turned.thumbnail), expected);

  const strip = await toJpeg(flatPicture({ width: 1, height: 3000 }, [9, 99, 199]));
  const { width, height } = await decode((await createStudio().clean(strip)).thumbnail);
  assert.deepEqual([width, height], [1, 720]);
});

test('original quality keeps every pixel, and the file does not grow', async () => {
  const camera = await cameraFile(SMALL_SCENE);
  const bare = await toJpeg(SMALL_SCENE, 60);
  const progressive = await sharp(camera).keepMetadata().jpeg({ progressive: true }).toBuffer();
  for (const original of [camera, bare, progressive]) {
    const { output, steps } = await createStudio().clean(original, { lossless: true });
    assert.deepEqual(await decode(output), await decode(original));
    assert.ok(output.length <= original.length);
    assert.ok(!output.includes('Test Camera'));
    assert.deepEqual(
      steps.map(({ step }) => step),
      ['decode', 'strip', 'hash']
    );
  }
});

test('original quality drops bytes hidden between the picture and its end marker', async () => {
  const plain = await toJpeg(SMALL_SCENE);
  const stuffed = Buffer.concat([plain.subarray(0, -2), Buffer.from('SECRET'), plain.subarray(-2)]);
  const { output } = await createStudio().clean(stuffed, { lossless: true });
  assert.ok(!output.includes('SECRET'));
  assert.deepEqual(await decode(output), await decode(plain));
});

test('original quality gives way to orientation', async () => {
  const studio = createStudio();
  const original = await cameraFile(SMALL_SCENE, 'jpeg', 6);
  const photo = await studio.examine(original);
  assert.deepEqual([canKeepQuality(photo, true), canKeepQuality(photo, false)], [false, true]);
  assert.equal(canKeepQuality({ ...photo, format: 'png' }, false), false);

  const upright = await studio.clean(original, { lossless: true });
  assertLooksLike(await decode(upright.output), await decode(original));
  const stored = await studio.clean(original, { lossless: true, keepOrientation: false });
  assert.deepEqual(await decode(stored.output), await rasterOf(sharp(original)));
});

test('a double tap makes one record, and a tap after Cancel starts afresh', async () => {
  const studio = createStudio();
  const photo = await studio.examine(await cameraFile(SMALL_SCENE));
  const start = (signal?: AbortSignal) => clean(studio.services, photo, CLEAN, { signal });

  const controller = new AbortController();
  const cancelled = assert.rejects(start(controller.signal), { code: 'cancelled' });
  controller.abort();
  const [first, second] = await Promise.all([start(), start(), cancelled]);
  assert.equal(first.id, second.id);
  assert.equal((await studio.entries()).length, 1);
});
