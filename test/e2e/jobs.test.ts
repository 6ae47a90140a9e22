import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import sharp from 'sharp';
import { pngClaiming } from '../support/jobs/photos';
import { decode } from '../support/pictures/rasters';
import { setUpUsers } from './flows';
import { AUTUMN, doctored, LAKE, NOT_A_PHOTO, SMALL, TURNED } from './photos';

const open = setUpUsers();

test('a HEIC shows its location, and comes out as a JPEG without it', async t => {
  const { app, user } = await open(t);
  await user.pick('clean', AUTUMN, 'files');
  await user.see('Holds a location');
  await user.tap('Clean');
  await user.see('No metadata left');
  const saved = await app.download(() => user.tap('Save to Photos'));
  await user.see('Saved to Photos');
  const { format, exif } = await sharp(saved.bytes).metadata();
  assert.deepEqual([format, exif], ['jpeg', undefined]);
});

test('the preview shows what Keep orientation will give, on and off', async t => {
  const { user } = await open(t);
  for (const keep of [true, false]) {
    await user.pick('clean', TURNED);
    if (!keep) await user.toggle('Keep orientation');
    const preview = await user.control('img', 'Photo').boundingBox();
    await user.tap('Clean');
    const output = await sharp((await user.share()).bytes).metadata();
    assert.deepEqual([preview.height > preview.width, output.height > output.width], [keep, keep]);
    await user.back();
  }
});

test('Keep original quality gives identical pixels in a smaller file, unless a turn is needed', async t => {
  const { user } = await open(t);
  const toggle = user.control('switch', 'Keep original quality');
  await user.pick('clean', TURNED);
  await user.see('Only for a JPEG that needs no turning.');
  assert.ok(await toggle.isDisabled());
  await user.back();

  await user.pick('clean', LAKE);
  assert.equal(await toggle.isChecked(), false);
  await toggle.click();
  await user.tap('Clean');
  await user.see('No metadata left');
  const { bytes } = await user.share();
  assert.ok(bytes.length < (await readFile(LAKE)).length);
  assert.equal(Buffer.compare((await decode(bytes)).data, (await decode(LAKE)).data), 0);
});

test('a denied library offers Files, and each bad file is refused with its cause', async t => {
  const { app, user } = await open(t, { path: '/?deny-read' });
  await user.start('clean');
  await user.tap('Photo library');
  await user.see('Stillseal cannot open your photo library');

  const lake = await readFile(LAKE);
  for (const [bytes, message] of [
    [NOT_A_PHOTO.bytes, 'This file is not a photo'],
    [Buffer.alloc(0), 'This file is empty'],
    [lake.subarray(0, 400), 'This photo is damaged'],
    [await sharp(lake).resize(64).webp().toBuffer(), 'This format is not supported (WebP)'],
    [pngClaiming(20_000, 10_000), /^Image too large/],
    [Buffer.concat([lake, Buffer.alloc(53e6)]), /^File too large/]
  ] as const) {
    await app.choose({ name: 'photo.jpg', bytes }, () => user.tap('Files'));
    await user.see(message);
  }
  assert.deepEqual(await app.files.list('work'), []);
  assert.deepEqual(await user.entries(), []);
});

test('a job is refused without room, and runs from the same screen once there is some', async t => {
  const { app, user } = await open(t);
  await user.pick('clean', LAKE);
  await app.setSwitch('low-storage');
  await user.tap('Clean');
  await user.see('Not enough storage');
  assert.deepEqual(await user.entries(), []);
  await app.setSwitch('low-storage', false);
  await user.tap('Clean');
  await user.see('Your clean copy is ready');
});

test('the Protect form names what is wrong, and warns of what its options keep or weaken', async t => {
  const { user } = await open(t);
  await user.pick('protect', LAKE);
  await user.tap('Run');
  await user.see(/^Enter an owner text/);
  await user.type('Owner text', '📷'.repeat(65));
  await user.see(/^Owner text too long/);
  await user.type('Owner text', ` ${'📷'.repeat(64)} `);
  await user.toggle('Strip metadata');
  await user.see('The location will stay in the file');
  await user.tap('JPEG quality 95', 'radio');
  await user.see('JPEG weakens the watermark');
  await user.tap('Run');

  await user.see('This file still holds its location');
  assert.ok((await sharp((await user.share()).bytes).metadata()).exif);
  const { ownerText, cleaned, watermarked, outputFormat } = (await user.entries())[0].record;
  assert.deepEqual(
    [ownerText, cleaned, watermarked, outputFormat],
    ['📷'.repeat(64), false, true, 'jpeg']
  );
});

test('a doctored messenger copy is recognised, and the pasted area is outlined', async t => {
  const { app, user } = await open(t);
  await user.pick('verify', await doctored((await user.protectAndLeave(LAKE)).bytes));
  await user.see('Watermark found, file modified');
  assert.match(
    await user.control('group', 'What changed').innerText(),
    /Resized.*Re-saved.*1 area differs/s
  );
  assert.match(await user.control('group', 'How it was found').innerText(), /sturdy layer/);
  await user.control('img', 'In your archive').waitFor();

  const picture = await user.control('img', 'Checked file').boundingBox();
  const area = await app.page.getByTestId('changed-area').boundingBox();
  assert.ok(Math.abs((area.x - picture.x) / picture.width - 0.6) < 0.05);
  assert.ok(Math.abs((area.y - picture.y) / picture.height - 0.2) < 0.05);
});

test('a marked photo is named as such by Review and Result, and is not marked again', async t => {
  const { user } = await open(t);
  const output = await user.protectAndLeave(await SMALL);
  await user.pick('clean', output);
  await user.see('This photo carries a Stillseal watermark');
  await user.tap('Clean');
  await user.see('Your clean copy is ready');
  await user.see('This photo carries a Stillseal watermark');
  await user.back();

  await user.pick('protect', output);
  await user.see('This photo already has a Stillseal watermark');
  assert.equal(await user.control('switch', 'Embed watermark').isChecked(), false);
  await user.type('Owner text', 'Studio B');
  await user.tap('Run');
  await user.see('Your clean copy is ready');
  assert.equal((await user.entries())[0].record.watermarked, false);
});
