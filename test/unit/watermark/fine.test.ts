import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import type { Raster } from '@/types/picture';
import { columnOfBit, rowOfBit, RUN } from '@/watermark/fine/layout';
import { packPayload } from '@/watermark/payload';
import { readFineMark } from '@/watermark/read';
import { crop, EDITS } from '../../support/pictures/edits';
import { flatPicture, photoLike, withAlpha } from '../../support/pictures/generate';
import { breathe, marked, PAYLOAD } from '../../support/pictures/marked';
import { decode, sourceOf } from '../../support/pictures/rasters';

const photo = photoLike({ width: 640, height: 480 });
const read = (raster: Raster) => readFineMark(sourceOf(raster), breathe);
const payloadOf = (id: number) =>
  packPayload({ watermarkId: `${id}`.repeat(8), ownerHash: '00000000', createdDay: 1 });

async function oneRun() {
  const picture = await marked(photo);
  return crop(picture, { ...(await read(picture))!.run, ...RUN });
}

function withWrongBits(run: Raster, bits: number[]) {
  const data = run.data.slice();
  for (const bit of bits) data[(rowOfBit(bit) * run.width + columnOfBit(bit)) * 3 + 2] ^= 1;
  return { ...run, data };
}

test('a lossless crop of 256 × 256 is read at any offset', async () => {
  const picture = await marked(photo);
  const isRead = fc.asyncProperty(fc.nat(640 - 256), fc.nat(480 - 256), async (x, y) => {
    const part = await crop(picture, { x, y, width: 256, height: 256 });
    assert.equal((await read(part))?.payload, PAYLOAD);
  });
  await fc.assert(isRead, { seed: 1, numRuns: 50 });
});

test('one run is enough, and the vote corrects one wrong copy of every bit', async () => {
  const oneOfEach = Array.from({ length: 96 }, (_, bit) => 32 + 3 * bit + (bit % 3));
  assert.equal((await read(withWrongBits(await oneRun(), [5, ...oneOfEach])))?.payload, PAYLOAD);
});

test('a run that votes wrongly fails its CRC, and is outvoted by other damaged runs', async () => {
  const run = await oneRun();
  const damaged = [62, 92, 122].map(bit => withWrongBits(run, [bit, bit + 1]));
  assert.equal(await read(damaged[0]), null);
  const stacked = {
    ...run,
    height: 3 * run.height,
    data: Buffer.concat(damaged.map(({ data }) => data))
  };
  assert.equal((await read(stacked))?.payload, PAYLOAD);
});

test('the id decides where the runs go', async () => {
  const [first, second] = [await marked(photo, payloadOf(1)), await marked(photo, payloadOf(2))];
  assert.notDeepEqual((await read(first))!.run, (await read(second))!.run);
});

test('a small cut-out on a clear ground takes the mark, whatever the id', async () => {
  const isInside = (x: number, y: number) => Math.hypot(x - 500, y - 60) < 40;
  const ground = flatPicture({ width: 1000, height: 800 }, [200, 40, 40]);
  const sticker = withAlpha(ground, (x, y) => (isInside(x, y) ? 255 : 0));
  for (const payload of [1, 2, 3, 4, 5, 6].map(payloadOf)) {
    assert.equal((await read(await marked(sticker, payload)))?.payload, payload);
  }
});

test('nothing is read from an unmarked picture, a JPEG, translucent pixels or a dot', async () => {
  assert.equal(await read(photo), null);
  assert.equal(await read(await decode(await EDITS.jpeg95(await marked(photo)))), null);
  assert.equal(await read(await marked(withAlpha(photo, () => 128))), null);
  assert.equal(await read(flatPicture({ width: 1, height: 1 }, [0, 0, 0])), null);
});
