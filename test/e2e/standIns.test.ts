import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import type { Rendering } from '@/types/services';
import { ROOT } from '../../dev/expoCli';
import { pdfPages, setUpDriver } from './support';
import type { App } from './support';

const open = setUpDriver();

const RAW = { width: 6, height: 4, channels: 3 } as const;
const PIXELS = Buffer.from(Array.from({ length: 72 }, (_, index) => index * 3 + 1));
const picture = () => sharp(PIXELS, { raw: RAW });

async function render(app: App, rendering: Rendering) {
  await app.page.evaluate(async rendering => {
    const opened = await stillseal.codec.open('t/in');
    await stillseal.files.write('t/out', await opened.render(rendering));
    opened.release();
  }, rendering);
  return sharp(await app.files.read('t/out')).removeAlpha();
}

test('appended bytes read back in order, and a folder is removed without its namesakes', async t => {
  const { page, files } = await open(t);
  const range = await page.evaluate(async () => {
    for (let byte = 0; byte < 12; byte++)
      await stillseal.files.append('t/a/x', Uint8Array.of(byte));
    await stillseal.files.move('t/a/x', 't/ab/y');
    await stillseal.files.write('t/a/z', 'z');
    return [...(await stillseal.files.readRange('t/ab/y', 9, 10))];
  });
  assert.deepEqual(range, [9, 10, 11]);
  assert.deepEqual(await files.list('t'), ['t/a/z', 't/ab/y']);
  await files.remove('t/a');
  assert.deepEqual(await files.list('t'), ['t/ab/y']);
});

test('a second tab leaves the first one’s work alone until it is asked to take over', async t => {
  const app = await open(t);
  await app.files.write('work/job/original', 'photo');
  const second = await app.page.context().newPage();
  await second.goto('/');
  await second.getByText('Stillseal is open in another tab').waitFor();
  assert.deepEqual(await app.files.list('work'), ['work/job/original']);

  await second.getByRole('button', { name: 'Use it here' }).click();
  await second.waitForFunction('window.stillseal !== undefined');
  await app.page.getByText('Stillseal is open in another tab').waitFor();
});

test('the manipulator turns a picture as each EXIF orientation does', async t => {
  const app = await open(t);
  await app.files.write('t/in', await picture().png().toBuffer());
  for (const turn of [1, 2, 3, 4, 5, 6, 7, 8] as const) {
    const tagged = await picture().withMetadata({ orientation: turn }).png().toBuffer();
    const expected = await sharp(tagged).autoOrient().raw().toBuffer();
    const turned = await render(app, { turn, format: 'png' });
    assert.deepEqual(await turned.raw().toBuffer(), expected, `orientation ${turn}`);
  }
});

test('a crop is exact and upright, also when the orientation follows the picture data', async t => {
  const app = await open(t);
  const tagged = await picture().withMetadata({ orientation: 6 }).png().toBuffer();
  const start = tagged.indexOf('eXIf') - 4;
  const end = start + 12 + tagged.readUInt32BE(start);
  const order = [[0, start], [end, -12], [start, end], [-12]];
  await app.files.write('t/in', Buffer.concat(order.map(range => tagged.subarray(...range))));
  const piece = await render(app, { crop: { x: 1, y: 2, width: 2, height: 3 }, format: 'png' });
  const expected = sharp(tagged).autoOrient().extract({ left: 1, top: 2, width: 2, height: 3 });
  assert.deepEqual(await piece.raw().toBuffer(), await expected.raw().toBuffer());
});

test('a HEIC, and a JPEG without its end marker, decode offline', async t => {
  const app = await open(t);
  await app.goOffline();
  const sample = (name: string) => readFile(join(ROOT, 'dev/samples', name));
  const unended = (await sample('lake-with-gps.jpg')).subarray(0, -2);
  for (const file of [await sample('autumn-with-gps.heic'), unended]) {
    await app.files.write('t/in', file);
    const sky = await render(app, { crop: { x: 1599, y: 0, width: 1, height: 1 }, format: 'png' });
    const [red, , blue] = await sky.raw().toBuffer();
    assert.ok(blue > red + 30, `red ${red}, blue ${blue}`);
  }
  assert.deepEqual([...app.requests, ...app.errors], []);
});

test('a PDF is printed offline, with whole rows on each page and text in any script', async t => {
  const app = await open(t);
  await app.goOffline();
  const words = ['Café & Cœur', 'Студия', '写真工房', 'استوديو', 'סטודיו', 'स्टूडियो', '📷'];
  const rows = Array.from({ length: 60 }, (_, row) => `start${row} end${row}`);
  const html = `<!doctype html><style>p { break-inside: avoid; widows: 1; orphans: 1 }</style>
    ${words.map(word => `<p>${word.replace('&', '&amp;')}</p>`).join('')}
    ${rows.map(row => `<p>${row.replace(' ', '<br>')}</p>`).join('')}`;
  await app.page.evaluate(html => stillseal.printer.print(html, 't/pdf'), html);

  const pages = await pdfPages(await app.files.read('t/pdf'));
  assert.ok(pages.length > 2);
  for (const text of [...words, ...rows]) {
    assert.ok(
      pages.some(page => page.includes(text)),
      text
    );
  }
  assert.deepEqual([...app.requests, ...app.errors], []);
});
