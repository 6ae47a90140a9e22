import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Raster } from '@/types/picture';
import { Problem } from '@/types/problem';
import { readSturdyMark } from '@/watermark/read';
import { EDITS, screenshotOf } from '../../support/pictures/edits';
import {
  flatPicture,
  photoLike,
  repeatingPictures,
  withAlpha
} from '../../support/pictures/generate';
import { breathe, marked, PAYLOAD } from '../../support/pictures/marked';
import { decode, sourceOf, toJpeg } from '../../support/pictures/rasters';

const SMALLEST = { width: 256, height: 256 };
const photo = photoLike({ width: 1024, height: 768 });
const protectedPhoto = marked(photo);

const payloadIn = async (...view: Parameters<typeof sourceOf>) =>
  (await readSturdyMark(sourceOf(...view), breathe))?.payload;

for (const [name, edit] of Object.entries(EDITS)) {
  test(`the whole payload outlives the edit "${name}"`, async () => {
    assert.equal(await payloadIn(await decode(await edit(await protectedPhoto))), PAYLOAD);
  });
}

const AWKWARD: Record<string, Raster> = {
  white: flatPicture(SMALLEST, [255, 255, 255]),
  black: flatPicture(SMALLEST, [0, 0, 0]),
  flat: flatPicture({ width: 1200, height: 900 }, [90, 140, 200]),
  'half clear': withAlpha(photoLike(SMALLEST), x => (x < 128 ? 0 : 255)),
  translucent: withAlpha(photoLike(SMALLEST), () => 128),
  '256 × 256': photoLike(SMALLEST),
  panorama: photoLike({ width: 4000, height: 256 }),
  'very tall': photoLike({ width: 256, height: 2000 })
};

for (const [name, picture] of Object.entries(AWKWARD)) {
  test(`a ${name} picture gives the mark back, from PNG and from JPEG`, async () => {
    const output = await marked(picture);
    assert.equal(await payloadIn(output), PAYLOAD);
    assert.equal(await payloadIn(await decode(await toJpeg(output))), PAYLOAD);
  });
}

test('a messenger copy is found in a screenshot of a dark page full of text', async () => {
  const sent = await decode(await EDITS.messenger(await protectedPhoto));
  assert.equal(await payloadIn(await screenshotOf(sent, { dark: true, width: 700 })), PAYLOAD);
});

test('reading does not depend on the resampler', async () => {
  const copy = await decode(await EDITS.jpeg75(await protectedPhoto));
  for (const kernel of ['nearest', 'linear', 'mitchell'] as const) {
    assert.equal(await payloadIn(copy, kernel), PAYLOAD, kernel);
  }
});

test('nothing is read from unmarked pictures: blank, repeating or a sliver', async () => {
  const sliver = photoLike({ width: 3000, height: 2 });
  for (const picture of [photo, AWKWARD.black, sliver, ...repeatingPictures(SMALLEST)]) {
    assert.equal(await payloadIn(picture), undefined);
  }
});

test('an unmarked photo costs one small view', async t => {
  const source = sourceOf(photo);
  const { mock } = t.mock.method(source, 'read');
  await readSturdyMark(source, breathe);
  assert.equal(mock.callCount(), 1);
  const { width, height } = mock.calls[0].arguments[0].resize!;
  assert.ok(width * height < 140_000);
});

test('a cancel stops the search', async () => {
  let breaths = 0;
  const cancelSoon = async () => {
    if (++breaths === 20) throw new Problem('cancelled');
  };
  await assert.rejects(readSturdyMark(sourceOf(photo), cancelSoon), { code: 'cancelled' });
});
