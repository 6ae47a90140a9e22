import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recordPathOf } from '@/archive/layout';
import { setUpUsers } from './flows';
import { LAKE, SMALL } from './photos';

const open = setUpUsers();

test('search ignores case and accents, the chips filter, and both work after a reload', async t => {
  const { app, user } = await open(t);
  await user.clean(LAKE);
  await user.back();
  await user.protect(await SMALL, 'Studio Été', 'For the brochure');
  await app.goto('/archive');
  const names = () => user.text(/\.jpg$/).allInnerTexts();
  await user.see('2 records');
  assert.deepEqual(await names(), ['small.jpg', 'lake-with-gps.jpg']);

  for (const [query, name] of [
    ['ETE', 'small.jpg'],
    ['Lake', 'lake-with-gps.jpg'],
    ['brochure', 'small.jpg']
  ]) {
    await user.control('searchbox', 'Search the archive').fill(query);
    await user.see('1 record');
    assert.deepEqual(await names(), [name]);
    await user.tap('Clear search');
    await user.see('2 records');
  }
  await user.tap('Watermarked', 'radio');
  await user.see('1 record');
  assert.deepEqual(await names(), ['small.jpg']);
});

test('a note is kept as typed, and reaches a report only when that is switched on', async t => {
  const { app, user } = await open(t);
  const note = '<b>湖</b> & "صورة"';
  await user.clean(LAKE);
  await user.tap('Open record');
  await user.tap('Edit note');
  await user.type('Note', note);
  await user.tap('Close');
  await user.tap('Keep editing');
  await user.tap('Save');
  await user.see(note);

  for (const withNote of [false, true]) {
    await user.tap('Export report');
    await user.tap('JSON', 'radio');
    if (withNote) await user.toggle('Include file name and note');
    const json = (await app.download(() => user.tap('Export JSON'))).bytes.toString();
    assert.equal(json.includes(JSON.stringify(note)), withNote);
    assert.equal(json.includes('lake-with-gps'), withNote);
  }
});

test('a record names its removed tags, and shows their values only on a tap', async t => {
  const { user } = await open(t);
  await user.clean(LAKE);
  await user.tap('Open record');
  await user.tap('Details', 'tab');
  const removed = user.control('group', 'Removed metadata');
  assert.match(await removed.innerText(), /Taken at/);
  assert.doesNotMatch(await removed.innerText(), /° [NS]/);
  await user.tap('Show values');
  assert.match(await removed.innerText(), /° [NS]/);
});

test('Re-verify says plainly when the stored copy has changed or is missing', async t => {
  const { app, user } = await open(t);
  await user.clean(await SMALL);
  await user.tap('Open record');
  const [{ record }] = await user.entries();
  await app.files.write(record.outputPath, 'something else');
  await user.tap('Re-verify');
  await user.see('The stored image has changed');
  await app.files.remove(record.outputPath);
  await user.tap('Re-verify');
  await user.see('The stored image is missing');
  assert.equal((await user.entries())[0].verifications.length, 2);
});

test('an unreadable record is reported and kept, and hides no other', async t => {
  const { app, user } = await open(t);
  await user.clean(LAKE);
  await user.back();
  await user.clean(await SMALL);
  const path = recordPathOf((await user.entries())[0].record.id);
  await app.files.write(path, '{ "version": 1, "rec');
  await app.reload();
  await user.see('This record could not be read');
  await user.back();
  await user.tap('Archive', 'tab');
  await user.see('1 record could not be read');
  await user.row('lake-with-gps.jpg').waitFor();
  assert.ok((await app.files.list()).includes(path));
});

test('settings last, fill the Protect form, and go only when DELETE is typed', async t => {
  const { app, user } = await open(t, { path: '/settings' });
  await user.tap(/^Default owner text/);
  await user.type('Owner text', 'Studio A');
  await user.tap('Save');
  await user.tap('JPEG quality 95', 'radio');
  await user.tap('Dark', 'radio');
  await user.tap('Français', 'radio');
  await user.see('Propriétaire par défaut');
  await app.reload();
  assert.ok(await user.control('radio', 'Sombre').isChecked());
  await user.tap('English', 'radio');

  await user.tap('Home', 'tab');
  await user.pick('protect', await SMALL);
  await user.tap('Run');
  await user.share();
  const { ownerText, outputFormat } = (await user.entries())[0].record;
  assert.deepEqual([ownerText, outputFormat], ['Studio A', 'jpeg']);

  await user.back();
  await user.tap('Settings', 'tab');
  await user.tap('Delete all data');
  await user.type('Type DELETE to confirm', 'yes');
  await user.tap('Delete everything');
  await user.see('Type DELETE, in capitals.');
  assert.equal((await user.entries()).length, 1);
  await user.tap('Close');
  await user.eraseAll();
  await user.see('Not set');
  assert.deepEqual(await app.files.list(), []);
});
