import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import sharp from 'sharp';
import { decode, toPng } from '../support/pictures/rasters';
import { setUpUsers, type User } from './flows';
import { generated, LAKE, SMALL } from './photos';
import { pdfText, type App } from './support';

const open = setUpUsers();

const DEVICE_CODE = /\b[0-9a-f]{4}([ -][0-9a-f]{4}){3}\b/i;
const DISCLAIMER = /not a legal certification service/;

/** From Record Detail. Gives the PDF's text, and the code that the sheet showed first. */
async function exportPdf(app: App, user: User, { withCode = false } = {}) {
  await user.tap('Export report');
  if (withCode) await user.toggle('Include device binding code');
  const shown = withCode ? await user.text(DEVICE_CODE).innerText() : undefined;
  const pdf = await app.download(() => user.tap('Export PDF'));
  assert.match(pdf.name, /\.pdf$/);
  return { text: await pdfText(pdf.bytes), shown };
}

test('check 1: a fresh install shows no records, the empty state and a Protect button', async t => {
  const { user } = await open(t);
  await user.see('0 records');
  await user.see('No protected images yet');
  await user.tap('Protect a photo');
  await user.control('dialog', 'Protect').waitFor();
  assert.deepEqual(await user.entries(), []);
});

test('check 2: a JPEG with GPS shows its location, and cleans to a file without EXIF', async t => {
  const { user } = await open(t);
  assert.ok((await sharp(LAKE).metadata()).exif);
  await user.pick('clean', LAKE);
  await user.see('Holds a location');
  assert.match(
    await user.control('group', 'Location').innerText(),
    /Taken at\s+[\d.]+° [NS], [\d.]+° [EW]/
  );
  const colourOf = (name: string) =>
    user.control('heading', name).evaluate(text => getComputedStyle(text).color);
  assert.notEqual(await colourOf('Location'), await colourOf('Camera'));

  await user.tap('Clean');
  const copy = await user.share();
  const { exif, xmp, iptc } = await sharp(copy.bytes).metadata();
  assert.deepEqual([exif, xmp, iptc], [undefined, undefined, undefined]);
  assert.match(copy.name, /^photo-[0-9a-f]{8}\.jpg$/);
  const [{ removedTags }] = await user.entries();
  assert.ok(removedTags.some(tag => tag.group === 'location'));
});

test('check 3: a 3000×2000 photo is protected, and Result shows its 64-character hash', async t => {
  const { app, user } = await open(t);
  await user.protect(await generated('large.jpg', 3000, 2000), 'Studio A');
  const hash = await user.text(/^[0-9a-f]{64}$/).innerText();
  assert.equal(
    hash,
    createHash('sha256')
      .update((await user.share()).bytes)
      .digest('hex')
  );
  await user.tap('Copy full fingerprint');
  await user.see('Copied');
  assert.equal(await app.page.evaluate(() => navigator.clipboard.readText()), hash);

  const { watermarked, ownerText, outputFormat, width, height } = (await user.entries())[0].record;
  assert.deepEqual(
    [watermarked, ownerText, outputFormat, width, height],
    [true, 'Studio A', 'png', 3000, 2000]
  );
});

test('check 4: an unchanged output is an exact match, and its record gains a verification', async t => {
  const { user } = await open(t);
  await user.pick('verify', await user.protectAndLeave(await SMALL));
  await user.see('Exact match');
  await user.row('small.jpg').click();
  assert.match(await user.control('group', 'Verification history').innerText(), /Exact match/);
  const [{ verifications }] = await user.entries();
  assert.deepEqual(
    verifications.map(({ outcome }) => outcome),
    ['exact']
  );
});

test('check 5: a copy with one pixel changed is modified, and its record is shown', async t => {
  const { user } = await open(t);
  const picture = await decode((await user.protectAndLeave(await SMALL)).bytes);
  picture.data[3000] ^= 0xff;
  await user.pick('verify', { name: 'edited.png', bytes: await toPng(picture) });
  await user.see('Watermark found, file modified');
  assert.match(await user.control('group', 'Matched record').innerText(), /small\.jpg/);
  assert.equal((await user.entries())[0].verifications[0].outcome, 'watermark_modified');
});

test('check 6: an unrelated photo finds nothing, and the disclaimer is in view', async t => {
  const { app, user } = await open(t);
  await user.protectAndLeave(await SMALL);
  await user.pick('verify', LAKE);
  await user.see('Nothing found');
  const { y, height } = await user.text(DISCLAIMER).boundingBox();
  assert.ok(y + height <= app.page.viewportSize().height);
  assert.deepEqual((await user.entries())[0].verifications, []);
});

test('check 7: a 200×200 image is too small to watermark, and leaves no record', async t => {
  const { user } = await open(t);
  await user.pick('protect', await generated('tiny.jpg', 200, 200));
  await user.type('Owner text', 'Studio A');
  await user.tap('Run');
  await user.see('Image too small to watermark');
  assert.deepEqual(await user.entries(), []);
});

test('check 8: a PDF holds the image facts, steps, hash, history and disclaimer, and no code', async t => {
  const { app, user } = await open(t);
  await user.pick('verify', await user.protectAndLeave(await SMALL));
  await user.row('small.jpg').click();
  const { text } = await exportPdf(app, user);

  const [{ record, exports }] = await user.entries();
  for (const part of [
    /Image information.*640 × 480/,
    /Processing steps.*Embed the watermark/,
    /Verification history.*Exact match/,
    DISCLAIMER
  ]) {
    assert.match(text, part);
  }
  assert.ok(text.replaceAll(' ', '').includes(record.outputSha256));
  assert.doesNotMatch(text, /binding code|small\.jpg/i);
  assert.doesNotMatch(text, DEVICE_CODE);
  assert.equal(exports[0].includedDeviceCode, false);
});

test('check 9: the device code is the same twice, and differs after Delete all data', async t => {
  const { app, user } = await open(t);
  async function codeOfExport() {
    const { text, shown } = await exportPdf(app, user, { withCode: true });
    assert.equal(text.match(DEVICE_CODE)[0], shown);
    return shown;
  }
  async function cleanAndOpen() {
    await user.clean(LAKE);
    await user.tap('Open record');
    return (await user.entries())[0].record.outputSha256;
  }

  const hash = await cleanAndOpen();
  const code = await codeOfExport();
  assert.equal(await codeOfExport(), code);

  await user.back();
  await user.tap('Settings', 'tab');
  await user.eraseAll();
  await user.tap('Home', 'tab');
  assert.equal(await cleanAndOpen(), hash);
  assert.notEqual(await codeOfExport(), code);
});

test('check 10: Protect, Verify and Export work with the network cut, and ask it for nothing', async t => {
  const { app, user } = await open(t);
  await user.see('No protected images yet');
  await app.goOffline();
  await user.pick('verify', await user.protectAndLeave(LAKE));
  await user.see('Exact match');
  await user.row('lake-with-gps.jpg').click();
  assert.match((await exportPdf(app, user)).text, DISCLAIMER);
  assert.deepEqual(app.requests, []);
});

test('check 11: a swiped and confirmed record leaves the list and the private folder', async t => {
  const { app, user } = await open(t);
  await user.clean(await SMALL);
  await user.share();
  const [{ record }] = await user.entries();
  assert.ok((await app.files.list()).includes(record.outputPath));
  await user.back();
  await user.tap('Archive', 'tab');

  const { x, y, width, height } = await user.row('small.jpg').boundingBox();
  const { mouse } = app.page;
  await mouse.move(x + width - 30, y + height / 2);
  await mouse.down();
  await mouse.move(x + 60, y + height / 2, { steps: 12 });
  await mouse.up();
  await user.tap('Delete small.jpg');
  await user.see('Delete this record?');
  await user.tap('Delete');

  await user.see('Your archive is empty');
  assert.deepEqual(
    (await app.files.list()).filter(path => path.includes(record.id)),
    []
  );
});

test('check 12: a denied save shows the Settings shortcut, and the record stays', async t => {
  const { app, user } = await open(t, { path: '/?deny-write' });
  await user.clean(await SMALL);
  await user.tap('Save to Photos');
  await user.see('Stillseal is not allowed to save to Photos');
  await user.tap('Open Settings');
  await user.control('dialog', 'Device settings').waitFor();

  const [{ record }] = await user.entries();
  assert.ok((await app.files.list()).includes(record.outputPath));
});
