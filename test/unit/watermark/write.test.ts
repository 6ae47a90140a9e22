import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Raster } from '@/types/picture';
import { seededRandom } from '@/watermark/random';
import { strengthOf } from '@/watermark/sturdy/strength';
import { planMarks } from '@/watermark/write';
import { flatPicture, paint, photoLike, withAlpha } from '../../support/pictures/generate';
import { breathe, marked, PAYLOAD } from '../../support/pictures/marked';
import { psnrOf, sourceOf } from '../../support/pictures/rasters';

const SIZE = { width: 403, height: 301 };
const photo = photoLike(SIZE);
const random = seededRandom(3);
const noise = paint(SIZE, () => [0, 1, 2].map(() => 280 * random() - 12));

const largestChange = (a: Raster, b: Raster) =>
  a.data.reduce((most, sample, i) => Math.max(most, Math.abs(sample - b.data[i])), 0);

test('the result does not depend on how the picture is cut into bands', async () => {
  for (const picture of [photo, withAlpha(photo, x => (x < 100 ? 90 : 255))]) {
    const marker = await planMarks(sourceOf(picture), PAYLOAD, breathe);
    const rowBytes = picture.width * picture.channels;
    for (const rows of [1, 7, 64]) {
      const data = picture.data.slice();
      for (let top = 0; top < picture.height; top += rows) {
        const band = data.subarray(top * rowBytes, (top + rows) * rowBytes);
        marker.markBand({ ...picture, height: band.length / rowBytes, data: band }, top);
      }
      assert.equal(largestChange({ ...picture, data }, await marked(picture)), 0, `${rows} rows`);
    }
  }
});

test('no sample wraps round or spills into its neighbour, with or without alpha', async () => {
  const rgb = await marked(noise);
  const rgba = await marked(withAlpha(noise, () => 255));
  assert.ok(largestChange(rgb, noise) <= 10);
  assert.equal(
    largestChange(
      withAlpha(rgb, () => 255),
      rgba
    ),
    0
  );
});

test('the busiest picture stays above 42 dB, a photo above 44 and a flat one above 52', async () => {
  const flat = flatPicture(SIZE, [110, 150, 210]);
  for (const [picture, least] of [
    [noise, 42],
    [photo, 44],
    [flat, 52]
  ] as const) {
    const psnr = psnrOf(picture, await marked(picture));
    assert.ok(psnr > least && psnr < 60, `${psnr} dB`);
  }
});

test('texture raises the strength, and the edge of a roof against the sky does not', async () => {
  const strongestIn = async (picture: Raster) => {
    const { strengths, grades } = await strengthOf(picture, 269, breathe);
    return strengths[grades.values.reduce((a, b) => Math.min(a, b))];
  };
  const roof = paint(SIZE, (x, y) => Array(3).fill(y < 100 + x / 4 ? 200 : 40));
  assert.ok((await strongestIn(roof)) < 0.3);
  assert.ok((await strongestIn(noise)) > 1.5);
});

test('alpha is untouched, and nothing is written under clear pixels', async () => {
  const picture = paint(SIZE, x => (x % 128 < 30 ? [0, 0, 0, 0] : [90, 120, 60, 255]), 4);
  const { data } = await marked(picture);
  const isFixed = (i: number) => i % 4 === 3 || picture.data[i | 3] === 0;
  assert.ok(data.every((sample, i) => !isFixed(i) || sample === picture.data[i]));
});

test('a picture under 256 pixels on either side is refused', async () => {
  await assert.rejects(marked(photoLike({ width: 300, height: 255 })), { code: 'too-small' });
});
