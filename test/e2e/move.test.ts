import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { unzipSync } from 'fflate';
import { holdsMarker, plantEverywhere } from '../support/containers/planted';
import { setUpUsers } from './flows';
import { doctored, NOT_A_PHOTO, SMALL } from './photos';
import type { TestFile } from './support';

const open = setUpUsers();

/** Protects a photo that has a marker in every block, and exports the archive both ways. */
async function oldPhone(t: TestContext) {
  const { app, user } = await open(t);
  const output = await user.protectAndLeave({
    name: 'harbour.jpg',
    bytes: await plantEverywhere((await SMALL).bytes)
  });
  await app.goto('/settings/move');
  const whole = await app.download(() => user.tap('Export archive'));
  await user.see('1 record packed');
  await user.toggle('Include full-size images');
  const light = await app.download(() => user.tap('Export archive'));
  return { output, whole, light };
}

async function newPhone(t: TestContext) {
  const { app, user } = await open(t);
  async function importZip(zip: TestFile, outcome: string) {
    await app.goto('/settings/move');
    await app.choose(zip, () => user.tap('Import archive'));
    await user.see(outcome);
    await user.tap('Home', 'tab');
  }
  return { app, user, importZip };
}

test('after a move Verify finds the same records, and the zip holds nothing that was removed', async t => {
  const { output, whole, light } = await oldPhone(t);
  for (const file of Object.values(unzipSync(whole.bytes))) assert.equal(holdsMarker(file), false);

  const { user, importZip } = await newPhone(t);
  await importZip(light, '1 record added');
  await user.pick('verify', await doctored(output.bytes));
  await user.see('Watermark found, file modified');
  await user.row('harbour.jpg').click();
  await user.tap('Re-verify');
  await user.see('The stored image is missing');

  await importZip(whole, '1 updated, 0 already here.');
  await importZip(whole, '0 updated, 1 already here.');
  await user.pick('verify', output);
  await user.see('Exact match');
  await user.row('harbour.jpg').click();
  assert.ok(output.bytes.equals((await user.share()).bytes));
  assert.equal((await user.entries()).length, 1);
});

test('a damaged zip, or another file, is refused and changes nothing', async t => {
  const { whole } = await oldPhone(t);
  whole.bytes[whole.bytes.length >> 1] ^= 1;

  const { app, user, importZip } = await newPhone(t);
  await importZip(whole, 'This archive is damaged');
  await importZip({ ...NOT_A_PHOTO, name: 'list.zip' }, 'This is not a Stillseal archive');
  await user.see('0 records');
  assert.deepEqual(
    (await app.files.list()).filter(path => !path.startsWith('archive/index')),
    []
  );
});
