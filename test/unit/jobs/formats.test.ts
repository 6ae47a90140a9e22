import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { sniff } from '@/formats/container';
import { profile } from '../../support/containers/attachments';
import { heic, items, properties } from '../../support/containers/heic';
import { segments, withSegments } from '../../support/containers/jpeg';
import { TAG, tiff } from '../../support/containers/tags';
import { studioWithEncoder } from '../../support/jobs/codecs';
import { ORIENTATIONS, SCENE, SMALL_SCENE } from '../../support/jobs/photos';
import { createStudio } from '../../support/jobs/studio';
import { withAlpha } from '../../support/pictures/generate';
import { decode, psnrOf, rasterOf, sharpOf, toJpeg, toPng } from '../../support/pictures/rasters';

/** As a colour-managed viewer shows it, small enough that JPEG noise does not count. */
const seen = (file: Uint8Array) =>
  rasterOf(sharp(file).autoOrient().resize(24, 24, { fit: 'fill' }));
const likeness = async (a: Uint8Array, b: Uint8Array) => psnrOf(await seen(a), await seen(b));

const smallHeic = (extra: Buffer[] = [], ...others) =>
  heic([items.picture(properties.crop(96, 64), ...extra), ...others]);

test('the format comes from the bytes, though every file here is named .jpg', async () => {
  const alpha = items.auxiliary('urn:mpeg:hevc:2015:auxid:1');
  for (const [original, ...formats] of [
    [await toJpeg(SMALL_SCENE), 'jpeg', 'jpeg', 'jpeg'],
    [await toPng(SMALL_SCENE), 'png', 'png', 'jpeg'],
    [await toPng(withAlpha(SMALL_SCENE, () => 255)), 'png', 'png', 'jpeg'],
    [await toPng(withAlpha(SMALL_SCENE, x => x)), 'png', 'png', 'png'],
    [smallHeic(), 'heic', 'jpeg', 'jpeg'],
    [heic([items.picture(), alpha]), 'heic', 'png', 'png']
  ]) {
    const { record, output, thumbnail } = await createStudio().clean(original);
    assert.deepEqual([record.format, sniff(output), sniff(thumbnail)], formats);
    assert.equal(record.outputFormat, sniff(output));
  }
});

test('a HEIC is turned once, whether its EXIF says so, or its boxes too', async () => {
  const cleaned = async file => (await createStudio().clean(file)).output;
  const stored = await cleaned(smallHeic());
  const exif = orientation => items.exif(tiff({ ifd0: { [TAG.orientation]: orientation } }));
  for (const [orientation, ...boxes] of [
    ...ORIENTATIONS.map(each => [each]),
    [6, properties.rotation(3)]
  ]) {
    const expected = await sharp(stored).withMetadata({ orientation }).png().toBuffer();
    const output = await cleaned(smallHeic(boxes, exif(orientation)));
    assert.ok((await likeness(output, expected)) > 44, `orientation ${orientation}`);
  }
});

test('a JPEG that lacks only its end marker cleans as if it had one', async () => {
  const whole = await toJpeg(SMALL_SCENE);
  for (const lossless of [false, true]) {
    const { output } = await createStudio().clean(whole.subarray(0, -2), { lossless });
    assert.deepEqual(output, (await createStudio().clean(whole, { lossless })).output);
  }
});

const CODECS = {
  'keeps the colour space': createStudio,
  'converts to sRGB': () =>
    studioWithEncoder((bytes, { format }) =>
      sharp(bytes)
        .toFormat(format, format === 'jpeg' ? { quality: 95 } : {})
        .toBuffer()
    )
};

for (const [habit, studioOf] of Object.entries(CODECS)) {
  test(`a wide-gamut photo looks the same through a codec that ${habit}`, async () => {
    const untagged = await toJpeg(SCENE);
    const original = withSegments(untagged, segments.profile(profile()));
    assert.ok((await likeness(untagged, original)) < 38);

    const studio = studioOf();
    const results = [
      await studio.clean(original),
      await studio.protect(original),
      await studio.protect(original, { format: 'jpeg' })
    ];
    for (const file of results.flatMap(({ output, thumbnail }) => [output, thumbnail])) {
      assert.ok((await likeness(file, original)) > 44);
      assert.ok(!file.includes('Test Display'));
    }
    assert.equal((await createStudio().verify(results[1].output)).mark?.layer, 'fine');
  });
}

test('a HEIC keeps its colour space, given as a profile or as code points', async () => {
  const [untagged, byProfile, byCodePoints] = await Promise.all(
    [[], [properties.profile(profile())], [properties.codePoints(12, 4)]].map(
      async colour => (await createStudio().clean(smallHeic(colour))).output
    )
  );
  assert.ok((await likeness(byProfile, untagged)) < 38);
  assert.ok((await likeness(byProfile, byCodePoints)) > 44);
});

test('a CMYK JPEG becomes RGB, and looks the same', async () => {
  const original = await sharpOf(SMALL_SCENE).withIccProfile('cmyk').jpeg().toBuffer();
  const { output } = await createStudio().clean(original);
  assert.deepEqual(
    [(await sharp(original).metadata()).channels, (await decode(output)).channels],
    [4, 3]
  );
  assert.ok((await likeness(output, original)) > 38);
});
