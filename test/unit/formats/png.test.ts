import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { readContainer } from '@/formats/container';
import { createPngWriter } from '@/formats/pngWriter';
import { rewrite } from '@/formats/rewrite';
import { profile } from '../../support/containers/attachments';
import { join, u32, zeros } from '../../support/containers/bytes';
import { MARKER } from '../../support/containers/planted';
import { chunk, chunks, plainPng, withChunks, withLateChunks } from '../../support/containers/png';
import { inspected, rewritten } from '../../support/containers/reading';
import { photoLike, withAlpha } from '../../support/pictures/generate';
import { decode } from '../../support/pictures/rasters';

const PNG = plainPng();

const HIDING_PLACES = {
  'an over-long colour chunk': withChunks(PNG, chunk('gAMA', u32(45_455), MARKER)),
  'a palette that the picture does not use': withChunks(PNG, chunk('PLTE', MARKER.padEnd(21))),
  'an over-long colour key': withChunks(PNG, chunk('tRNS', zeros(6), MARKER)),
  'a profile that comes too late to count': withLateChunks(PNG, chunks.profile(profile())),
  'the end chunk': join(PNG.subarray(0, -12), chunk('IEND', MARKER)),
  'the rest of an overwritten, larger screenshot': join(PNG, PNG.subarray(100))
};

for (const [place, file] of Object.entries(HIDING_PLACES)) {
  test(`bytes hidden in ${place} are found and removed`, () => {
    assert.notDeepEqual(inspected(file).leftovers, []);
    assert.deepEqual(rewritten(file), PNG);
  });
}

test('transparency is seen and kept, as a channel, a colour key or a palette', async () => {
  const translucent = sharp(PNG).ensureAlpha(0.5);
  const files = [
    await translucent.clone().png().toBuffer(),
    await translucent.clone().png({ palette: true }).toBuffer(),
    withChunks(PNG, chunk('tRNS', zeros(6)))
  ];
  assert.equal(readContainer(PNG).hasAlpha, false);
  for (const file of files) {
    assert.equal(readContainer(file).hasAlpha, true);
    assert.deepEqual(await decode(rewritten(file)), await decode(file));
  }
});

test('bands written one by one decode to the same pixels, and rewrite as one run', async () => {
  const opaque = photoLike({ width: 300, height: 200 });
  for (const raster of [opaque, withAlpha(opaque, x => x % 256)]) {
    const stride = raster.width * raster.channels;
    // The middle band is longer than one uncompressed deflate block.
    const bands = [
      [0, 1],
      [1, 180],
      [180, 200]
    ].map(([top, bottom]) => ({
      ...raster,
      height: bottom - top,
      data: raster.data.subarray(top * stride, bottom * stride)
    }));
    const writer = createPngWriter(raster, raster.channels);
    const file = join(writer.head(), ...bands.map(writer.rows), writer.tail());
    assert.deepEqual(await sharp(file).raw().toBuffer(), join(raster.data));
    assert.deepEqual(inspected(file), { kept: [], leftovers: [] });
    assert.equal(rewrite(readContainer(file)).length, 3);
  }
});
