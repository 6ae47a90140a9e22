import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createJsonArchive } from '@/archive/jsonArchive';
import { outboxOf, ZIP_OUTBOX } from '@/archive/layout';
import {
  sampleEntry,
  sampleId,
  sampleVerification,
  storeEntries,
  unfinishedEntry
} from '../../support/fakes/entries';
import { createMemoryArchive } from '../../support/fakes/memoryArchive';
import { createMemoryFiles } from '../../support/fakes/memoryFiles';

const STORES = { 'JSON-file': createJsonArchive, 'in-memory': createMemoryArchive };
const [first, second, third] = [1, 2, 3].map(n => sampleEntry(n));
const { id } = first.record;

const withNote = note => entry => ({ ...entry, record: { ...entry.record, note } });
const withCheck = n => entry => ({
  ...entry,
  verifications: [...entry.verifications, sampleVerification(entry.record, n)]
});

for (const [name, create] of Object.entries(STORES)) {
  async function open(...entries) {
    const files = createMemoryFiles();
    const archive = create(files);
    await storeEntries({ files, archive }, entries);
    return { files, archive };
  }

  describe(`the ${name} archive`, () => {
    test('starts empty', async () => {
      const { archive } = await open();
      assert.deepEqual(await archive.list(), { records: [], unreadable: [] });
      assert.equal(await archive.get(id), null);
    });

    test('gives back every row, in any script', async () => {
      const entry = withCheck(1)(sampleEntry(1, { note: '写真 "a"\n\\ صورة 📷 \ud83d' }));
      const { archive } = await open(entry, unfinishedEntry(2, 'failed'));
      assert.deepEqual(await archive.get(id), entry);
      assert.deepEqual(await archive.get(sampleId(2)), unfinishedEntry(2, 'failed'));
    });

    test('lists the newest first, whatever the order of writing', async () => {
      const { archive } = await open(second, third, first);
      assert.deepEqual((await archive.list()).records, [third.record, second.record, first.record]);
    });

    test('replaces a processing record with the finished one', async () => {
      const { archive } = await open(unfinishedEntry(1, 'processing'), first);
      assert.deepEqual((await archive.list()).records, [first.record]);
    });

    test('keeps its objects until they change', async () => {
      const { archive } = await open(first, second);
      const before = await archive.list();
      await archive.get(id);
      await archive.update(id, withCheck(1));
      assert.equal(await archive.list(), before);

      await archive.update(id, withNote('new'));
      const after = await archive.list();
      assert.equal(after.records[0], before.records[0]);
      assert.equal(after.records[1].note, 'new');
      assert.equal(before.records[1].note, undefined);
    });

    test('is not changed through an object that a caller holds', async () => {
      const entry = sampleEntry(1);
      const { archive } = await open(entry);
      entry.record.originalName = 'changed';
      (await archive.get(id)).steps.pop();
      assert.deepEqual(await archive.get(id), first);
      assert.deepEqual((await archive.list()).records, [first.record]);
    });

    test('keeps all of several quick writes, in order', async () => {
      const { archive } = await open(first);
      const changes = [withCheck(1), withNote('one'), withCheck(2), withNote('two')];
      await Promise.all(changes.map(change => archive.update(id, change)));
      const { record, verifications } = await archive.get(id);
      assert.equal(record.note, 'two');
      assert.deepEqual(
        verifications.map(check => check.id),
        ['v1', 'v2']
      );
    });

    test('does not bring a deleted record back for a late write', async () => {
      const { archive } = await open(first);
      const deleting = archive.delete(id);
      await assert.rejects(archive.update(id, withNote('late')), { code: 'record-missing' });
      await deleting;
      assert.equal(await archive.get(id), null);
    });

    test('refuses an entry that could not be read back, and keeps the old one', async () => {
      const { archive } = await open(first);
      const wrong = [{ outputSha256: 'short' }, { outputPath: second.record.outputPath }];
      for (const fields of wrong) {
        await assert.rejects(archive.put(sampleEntry(1, fields)), { code: 'unexpected' });
      }
      assert.deepEqual(await archive.get(id), first);
    });

    test('deletes a record with its pictures and shared copies, and nothing else', async () => {
      const { files, archive } = await open(first, second);
      await files.write(`${outboxOf(id)}/photo-00000000.png`, id);
      await files.write(`${ZIP_OUTBOX}/archive.zip`, id);
      await archive.delete(id);
      assert.deepEqual((await archive.list()).records, [second.record]);
      assert.deepEqual(files.holding(id), []);
      assert.deepEqual(await archive.get(second.record.id), second);
      assert.equal(await files.size(second.record.outputPath), second.record.bytes);
    });

    test('takes an unknown or malformed id as no record', async () => {
      const { files, archive } = await open(first);
      const paths = files.paths();
      for (const stale of [sampleId(9), '', '..', '../index/0', 'all']) {
        assert.equal(await archive.get(stale), null);
        await archive.delete(stale);
      }
      assert.deepEqual(files.paths(), paths);
    });

    test('deletes everything, and goes on working', async () => {
      const { files, archive } = await open(first, second);
      await files.write(`${outboxOf(id)}/photo-00000000.png`, 'copy');
      await archive.deleteAll();
      assert.deepEqual(files.paths(), []);
      await archive.put(third);
      assert.deepEqual((await archive.list()).records, [third.record]);
    });
  });
}
