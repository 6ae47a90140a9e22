import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { cameraFile, SMALL_SCENE } from '../support/jobs/photos';
import { toJpeg } from '../support/pictures/rasters';
import { blockScratchWrites, setUpUsers } from './flows';
import { generated, LAKE, NOT_A_PHOTO, SMALL, TRANSPARENT, TURNED } from './photos';

const open = setUpUsers();

/** The first `located` of them hold a position. */
async function listing(count: number, located = 0) {
  const [withPlace, without] = await Promise.all([cameraFile(SMALL_SCENE), toJpeg(SMALL_SCENE)]);
  return Array.from({ length: count }, (_, n) => ({
    name: `item-${n}.jpg`,
    bytes: n < located ? withPlace : without
  }));
}

test('thirty photos are summed up, then cleaned and saved in two taps', async t => {
  const { app, user } = await open(t);
  await user.pick('clean', await listing(30, 12));
  await user.see('12 of 30 hold a location');
  await user.tap('Clean 30 photos');
  await user.see('30 of 30 cleaned');
  const saved = await app.downloads(30, () => user.tap('Save all'));
  await user.see('30 photos saved to Photos');

  assert.equal(new Set(saved.map(({ name }) => name)).size, 30);
  for (const { bytes } of saved) assert.equal((await sharp(bytes).metadata()).exif, undefined);
  await user.untilNoPrivateCopy();
});

test('bad files do not stop a Protect queue, and a marked photo is not marked again', async t => {
  const { app, user } = await open(t);
  const marked = await user.protectAndLeave(await SMALL);
  const fresh = await generated('fresh.jpg', 400, 300, 5);
  await user.pick(
    'protect',
    [NOT_A_PHOTO, await generated('tiny.jpg', 200, 200), marked, fresh],
    'files'
  );
  await user.see('1 file left out');
  await user.type('Owner text', 'Studio B');
  await user.tap('Run on 3 photos');
  await user.see('2 of 4 protected');
  await user.see('This file is not a photo');
  await user.see('Image too small to watermark');
  assert.deepEqual(
    (await user.entries()).map(({ record }) => record.watermarked),
    [true, false, true]
  );

  await app.setSwitch('deny-write');
  await user.tap('Save all');
  await user.see('Stillseal is not allowed to save to Photos');
  await user.row('fresh.jpg').click();
  await user.see('Your photo is protected');
  await user.back();
  await user.see('2 of 4 protected');
});

test('cancelling a queue keeps what was finished, and nothing of the rest', async t => {
  const { app, user } = await open(t);
  await user.pick('clean', [LAKE, TRANSPARENT, TURNED]);
  const scratchWrites = await blockScratchWrites(app);
  await user.tap('Clean 3 photos');
  await scratchWrites.waitUntilBlocked();
  await user.see('Photo 2 of 3');
  await user.tap('Cancel');
  await scratchWrites.unblock();
  await user.see('1 of 3 cleaned');
  assert.deepEqual(
    (await user.entries()).map(({ record }) => record.originalName),
    ['lake-with-gps.jpg']
  );
  await user.untilNoPrivateCopy();
});

test('more than 100 photos are refused, and none is kept', async t => {
  const { app, user } = await open(t);
  await user.pick('clean', await listing(101), 'files');
  await user.see('Too many photos');
  assert.deepEqual(await app.files.list('work'), []);
});

test('a shared photo can be cleaned or protected, from whatever screen is open', async t => {
  const { app, user } = await open(t, { path: '/settings' });
  await user.see('Default owner text');
  await app.drop(LAKE);
  await user.see('1 photo received');
  await user.start('clean');
  await user.tap('Clean');
  await user.see('Your clean copy is ready');

  await app.drop(await SMALL);
  await user.see('1 photo received');
  await user.start('protect');
  await user.type('Owner text', 'Studio A');
  await user.tap('Run');
  await user.see('Your photo is protected');
  assert.equal((await user.entries()).length, 2);
  await user.untilNoPrivateCopy();
});

test('several shared photos are verified, each with its own result', async t => {
  const { app, user } = await open(t);
  const output = await user.protectAndLeave(await SMALL);
  await app.drop([output, LAKE, NOT_A_PHOTO]);
  await user.see('3 photos received');
  await user.start('verify');
  await user.see('2 of 3 checked');
  assert.match(await user.row('lake-with-gps.jpg').innerText(), /Nothing found/);
  await user.row(output.name).click();
  await user.see('Unchanged');
  await user.back();
  await user.see('2 of 3 checked');
  await user.back();
  await user.untilNoPrivateCopy();
});

test('a shared file that is no photo, or that is backed out of, leaves nothing', async t => {
  const { app, user } = await open(t);
  await user.see('No protected images yet');
  await app.drop(NOT_A_PHOTO);
  await user.see('1 photo received');
  await user.start('clean');
  await user.see('This file is not a photo');
  await user.tap('Go to Home');

  await app.drop(LAKE);
  await user.see('1 photo received');
  await user.back();
  await user.untilNoPrivateCopy();
  assert.deepEqual(await user.entries(), []);
});
