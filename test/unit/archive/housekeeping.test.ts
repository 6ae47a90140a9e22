import assert from 'node:assert/strict';
import { test } from 'node:test';
import { outboxOf, outputPathOf, thumbPathOf, workFolderOf } from '@/archive/layout';
import { deleteRecord, editNote, eraseAll, recover } from '@/jobs/housekeeping';
import { sampleEntry, sampleId, unfinishedEntry } from '../../support/fakes/entries';
import { phoneWith } from '../../support/fakes/phone';

const entry = sampleEntry(1);
const { id } = entry.record;

test('a job that was killed becomes a failed record with its log and no picture', async () => {
  const killed = unfinishedEntry(2, 'processing');
  const phone = await phoneWith(entry, killed);
  await phone.disk.write(outputPathOf(killed.record.id, 'png'), 'partial');
  await phone.disk.write(thumbPathOf(killed.record.id, 'jpeg'), 'partial');

  await phone.relaunch();
  const { archive } = await phone.relaunch();
  const { record, steps } = await archive.get(killed.record.id);
  assert.equal(record.status, 'failed');
  assert.deepEqual(
    steps.map(({ ok, detail }) => [ok, detail]),
    [
      [true, undefined],
      [false, 'interrupted']
    ]
  );
  assert.deepEqual(phone.disk.holding('partial'), []);
  assert.deepEqual(await archive.get(id), entry);
});

test('launch sweeps every stray file, but not a photo that was just shared in', async () => {
  const phone = await phoneWith(entry, unfinishedEntry(2, 'failed'));
  const waiting = {
    id: sampleId(7),
    name: 'a.jpg',
    source: 'files',
    path: `${workFolderOf(sampleId(7))}/original`
  };
  await phone.disk.write(waiting.path, 'shared in');
  const expected = phone.disk.paths();
  const strays = [
    `${workFolderOf(sampleId(8))}/original`,
    `${outboxOf(id)}/photo-00000000.png`,
    outputPathOf(sampleId(8), 'jpeg'),
    thumbPathOf(sampleId(2), 'png')
  ];
  for (const path of strays) await phone.disk.write(path, 'stray');

  await recover(phone.start(), [waiting]);
  assert.deepEqual(phone.disk.paths(), expected);
  assert.equal(phone.disk.sweeps, 1);
});

test('a note is stored tidied, and an empty one is taken away', async () => {
  const services = (await phoneWith(entry)).start();
  await editNote(services, id, '  Cafe\u0301\nterrace ');
  assert.equal((await services.archive.get(id)).record.note, 'Café\nterrace');
  await editNote(services, id, ' \n');
  assert.deepEqual(await services.archive.get(id), entry);
});

test('a note is limited to 500 characters, counting an emoji as one', async () => {
  const services = (await phoneWith(entry)).start();
  await editNote(services, id, '📷'.repeat(500));
  await assert.rejects(editNote(services, id, 'a'.repeat(501)), { code: 'note-too-long' });
  assert.equal((await services.archive.get(id)).record.note, '📷'.repeat(500));
});

test('deleting a record also sweeps the caches', async () => {
  const phone = await phoneWith(entry);
  await deleteRecord(phone.start(), id);
  assert.deepEqual(phone.disk.paths(), []);
  assert.equal(phone.disk.sweeps, 1);
});

test('Delete all empties the private folder and the caches, and renews the settings', async () => {
  const phone = await phoneWith(entry);
  const services = phone.start();
  const before = await services.settings.change({ defaultOwner: 'Studio A' });
  await phone.disk.write(`${workFolderOf(sampleId(8))}/original`, 'a picked photo');

  const after = await eraseAll(services);
  assert.deepEqual(phone.disk.paths(), []);
  assert.equal(phone.disk.sweeps, 1);
  assert.equal(after.defaultOwner, '');
  assert.notEqual(after.installSalt, before.installSalt);
  assert.deepEqual(await (await phone.relaunch()).settings.load(), after);
});
