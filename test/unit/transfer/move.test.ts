import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { recordPathOf } from '@/archive/layout';
import { editNote } from '@/jobs/housekeeping';
import { exportArchive } from '@/jobs/transfer/exportArchive';
import {
  sampleEntry,
  sampleImage,
  sampleVerification,
  unfinishedEntry
} from '../../support/fakes/entries';
import { phoneWith } from '../../support/fakes/phone';
import { asMoved, importZip, zipOf } from './zips';

const first = sampleEntry(1, { note: 'Été 写真 📷\nline two' });
const { record } = first;
const { id } = record;
first.verifications.push(sampleVerification(record, 2));
first.exports.push({
  id: 'e1',
  recordId: id,
  at: record.createdAt,
  format: 'pdf',
  includedDeviceCode: true,
  deviceCode: 'c0de-c0de-c0de-c0de'
});
const second = sampleEntry(2, { outputFormat: 'jpeg' });
const entries = [first, second, unfinishedEntry(3, 'failed')];

const start = async (...stored) => (await phoneWith(...stored)).start();

test('every record and picture arrives, and nothing else stays on the disk', async () => {
  const [old, fresh] = [await start(...entries), await start()];
  const summary = await exportArchive(old, { withImages: true });
  assert.deepEqual(summary, { records: 3, withoutImage: 0, unreadable: 0 });
  const [{ name, mimeType, bytes }] = old.sent.shared;
  assert.match(`${name} ${mimeType}`, /^stillseal-archive-[0-9a-f]{8}\.zip application\/zip$/);

  assert.deepEqual(await importZip(fresh, bytes), { added: 3, merged: 0, unchanged: 0 });
  for (const entry of entries)
    assert.deepEqual(await fresh.archive.get(entry.record.id), asMoved(entry));
  assert.deepEqual(
    fresh.files.paths(),
    old.files.paths().filter(path => path.startsWith('archive/'))
  );
  for (const path of [record.outputPath, record.thumbPath, second.record.outputPath]) {
    assert.deepEqual(await fresh.files.read(path), await old.files.read(path));
  }
});

test('the zip holds no removed value, path, device code or salt', async () => {
  const old = await start(...entries);
  const { installSalt } = await old.settings.load();
  const zip = await zipOf(old);
  const everything = Buffer.concat([zip, ...Object.values(unzipSync(zip))]);
  assert.ok(everything.includes(record.outputSha256));
  const values = first.removedTags.map(tag => tag.value);
  for (const secret of [...values, 'archive/', 'Path', 'c0de-', installSalt, 'Test Phone']) {
    assert.ok(!everything.includes(secret), secret);
  }
});

test('importing twice, or into the phone that exported, changes nothing', async () => {
  const [old, fresh] = [await phoneWith(...entries), await phoneWith()];
  const zip = await zipOf(old.start());
  await importZip(fresh.start(), zip);
  for (const phone of [old, fresh]) {
    const before = await phone.state();
    assert.deepEqual(await importZip(phone.start(), zip), { added: 0, merged: 0, unchanged: 3 });
    assert.deepEqual(await phone.state(), before);
  }
});

test('a zip with images completes one without, and the reverse takes none away', async () => {
  const [old, fresh] = [await start(...entries), await start()];
  const light = await zipOf(old, false);
  await importZip(fresh, light);
  assert.equal(await fresh.files.size(record.outputPath), null);
  assert.ok(await fresh.files.size(record.thumbPath));

  assert.deepEqual(await importZip(fresh, await zipOf(old)), { added: 0, merged: 2, unchanged: 1 });
  await importZip(fresh, light);
  assert.deepEqual(await fresh.files.read(record.outputPath), sampleImage(id));
});

test('an import repairs a stored image that has changed', async () => {
  const services = await start(first);
  const zip = await zipOf(services);
  await services.files.write(record.outputPath, 'rotted');
  assert.equal((await importZip(services, zip)).merged, 1);
  assert.deepEqual(await services.files.read(record.outputPath), sampleImage(id));
});

test('histories merge in time order, and this phone keeps its tag values and codes', async () => {
  const withChecks = (...numbers) => ({
    ...first,
    verifications: numbers.map(n => sampleVerification(record, n))
  });
  const here = await start(withChecks(1, 3));
  await importZip(here, await zipOf(await start(withChecks(1, 2, 4))));
  assert.deepEqual(await here.archive.get(id), withChecks(1, 2, 3, 4));
});

const NOTES = [
  ['', 'theirs', 'theirs'],
  ['ours', '', 'ours'],
  ['sold', 'sold in May', 'sold in May'],
  ['ours', 'theirs', 'ours\n\ntheirs'],
  ['o'.repeat(300), 't'.repeat(300), 'o'.repeat(300)]
];

test('no note on this phone is lost, and none grows with each import', async () => {
  for (const [ours, theirs, expected] of NOTES) {
    const [here, there] = [await start(first), await start(first)];
    await editNote(here, id, ours);
    await editNote(there, id, theirs);
    const zip = await zipOf(there);
    await importZip(here, zip);
    await importZip(here, zip);
    assert.equal((await here.archive.get(id)).record.note, expected);
  }
});

test('another photo under the same id, or an unreadable record, is left alone', async () => {
  const phone = await phoneWith(sampleEntry(1, { outputSha256: 'a'.repeat(64) }), second);
  await phone.disk.write(recordPathOf(second.record.id), '{"version":2}');
  const { files } = await phone.state();
  const summary = await importZip(phone.start(), await zipOf(await start(first, second)));
  assert.deepEqual(summary, { added: 0, merged: 0, unchanged: 2 });
  assert.deepEqual((await phone.state()).files, files);
});

test('damage on the old phone is counted, and the rest still moves', async () => {
  const old = await start(...entries);
  await old.files.write(record.outputPath, 'rotted');
  await old.files.remove(record.thumbPath);
  await old.files.write(recordPathOf(second.record.id), 'garbled');
  const summary = await exportArchive(old, { withImages: true });
  assert.deepEqual(summary, { records: 2, withoutImage: 1, unreadable: 1 });
  assert.equal((await importZip(await start(), old.sent.shared[0].bytes)).added, 2);
});

test('an empty archive moves too', async () => {
  const summary = await importZip(await start(), await zipOf(await start()));
  assert.deepEqual(summary, { added: 0, merged: 0, unchanged: 0 });
});

test('a picture of many chunks, full of zip signatures, arrives whole', async () => {
  const [old, fresh] = [await start(), await start()];
  const image = Buffer.alloc(2_500_003, 'PK\x03\x04 PK\x07\x08 PK\x01\x02 PK\x05\x06');
  await old.archive.put(sampleEntry(1, { outputSha256: await old.hasher.sha256(image) }));
  await old.files.write(record.outputPath, image);
  await importZip(fresh, await zipOf(old));
  assert.ok(image.equals(await fresh.files.read(record.outputPath)));
});

test('progress never falls, and ends at 1', async () => {
  const old = await start(...entries);
  const [packing, importing] = [[], []];
  await exportArchive(old, { withImages: true }, { onProgress: step => packing.push(step) });
  await importZip(await start(), old.sent.shared[0].bytes, {
    onProgress: step => importing.push(step)
  });
  for (const [steps, stages] of [
    [packing, ['pack']],
    [importing, ['check', 'merge']]
  ]) {
    const fractions = steps.map(step => step.fraction);
    assert.deepEqual(
      fractions,
      fractions.toSorted((one, other) => one - other)
    );
    assert.deepEqual([fractions[0], fractions.at(-1)], [0, 1]);
    assert.deepEqual([...new Set(steps.map(step => step.stage))], stages);
  }
});

const renamed = rename => files => files.map(([name, bytes]) => [rename(name), bytes]);
const resaved = resave => files =>
  files.map(([name, bytes]) => [
    name,
    name.endsWith('.json') ? strToU8(resave(strFromU8(bytes))) : bytes
  ]);

const ZIPPED_AGAIN = {
  'in another order': files => files.reverse(),
  'inside folders': renamed(name => `Téléchargements/archive (1)/${name}`),
  'with Windows separators': renamed(name => `archive/${name}`.replaceAll('/', '\\')),
  'by a Mac': files => [
    ...files.map(([name]) => [`__MACOSX/a/${name.replace(/[^/]+$/, '._$&')}`, strToU8('fork')]),
    ['a/', new Uint8Array()],
    ['a/records/.DS_Store', strToU8('finder')],
    ...renamed(name => `a/${name}`)(files)
  ],
  'with a byte order mark': resaved(text => `\ufeff${text}`),
  'with CRLF': resaved(text => JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n'))
};

for (const [how, change] of Object.entries(ZIPPED_AGAIN)) {
  test(`an archive that was unpacked and zipped again ${how} imports the same`, async () => {
    const zip = await zipOf(await start(...entries));
    const [direct, indirect] = [await phoneWith(), await phoneWith()];
    await importZip(direct.start(), zip);
    const files = change(Object.entries(unzipSync(zip)));
    await importZip(indirect.start(), zipSync(Object.fromEntries(files)));
    assert.deepEqual(await indirect.state(), await direct.state());
  });
}
