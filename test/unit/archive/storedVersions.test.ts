import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { readStoredImage } from '@/jobs/outbox';
import { phoneWith } from '../../support/fakes/phone';
import { asMoved, importZip } from '../transfer/zips';

// These files stand for what users have on their phones. Never write them again: add a folder.
const VERSION_1 = join(__dirname, '../../fixtures/stored/version-1');

const read = path => readFileSync(join(VERSION_1, path));
const pathsIn = folder => readdirSync(join(VERSION_1, folder)).map(name => `${folder}/${name}`);
const stored = pathsIn('archive/records').map(path => {
  const { version, ...entry } = JSON.parse(read(path));
  return entry;
});

async function assertHolds(services, entries) {
  const { records, unreadable } = await services.archive.list();
  assert.deepEqual(
    [records.map(record => record.status), unreadable],
    [['done', 'done', 'failed'], []]
  );
  for (const entry of entries) {
    const record = records.find(({ id }) => id === entry.record.id);
    assert.deepEqual(record, entry.record);
    assert.deepEqual(await services.archive.get(record.id), entry);
    if (record.status !== 'done') continue;
    assert.equal((await readStoredImage(services, record)).length, record.bytes);
    assert.ok(await services.files.size(record.thumbPath));
  }
}

test('a version 1 archive opens whole', async () => {
  const phone = await phoneWith();
  for (const path of pathsIn('archive').flatMap(pathsIn)) await phone.disk.write(path, read(path));
  await assertHolds(await phone.relaunch(), stored);
});

test('a version 1 zip imports whole', async () => {
  const services = (await phoneWith()).start();
  await importZip(services, read('export.zip'));
  await assertHolds(services, stored.map(asMoved));
});

test('version 1 settings load, with their salt', async () => {
  const phone = await phoneWith();
  const items = JSON.parse(read('settings.json'));
  Object.assign(phone.storage.items, items);
  assert.deepEqual(await phone.start().settings.load(), {
    defaultOwner: 'Studio A',
    defaultFormat: 'jpeg',
    language: 'fr',
    appearance: 'dark',
    installSalt: items['stillseal.installSalt']
  });
});
