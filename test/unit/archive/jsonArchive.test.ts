import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createJsonArchive } from '@/archive/jsonArchive';
import { INDEX, recordNameOf, recordPathOf, RECORDS } from '@/archive/layout';
import { recordFileText } from '@/archive/recordFile';
import { pagePathOf } from '@/archive/recordIndex';
import {
  sampleEntry,
  sampleId,
  sampleVerification,
  unfinishedEntry
} from '../../support/fakes/entries';
import { createMemoryArchive } from '../../support/fakes/memoryArchive';
import { createMemoryFiles } from '../../support/fakes/memoryFiles';
import { phoneWith } from '../../support/fakes/phone';

const many = Array.from({ length: 100 }, (_, n) => sampleEntry(100 - n));
const [first, second] = [sampleEntry(1), sampleEntry(2)];
const { id } = first.record;
const pathsOf = spy => spy.mock.calls.map(call => call.arguments[0]);

test('a normal launch opens no record file and writes nothing', async t => {
  const phone = await phoneWith(...many);
  const [reads, writes, lists] = ['readText', 'write', 'list'].map(name =>
    t.mock.method(phone.disk, name)
  );
  const { archive } = await phone.relaunch();
  assert.equal((await archive.list()).records.length, 100);
  assert.ok(pathsOf(reads).every(path => path.startsWith(INDEX)));
  assert.deepEqual(pathsOf(writes), []);
  assert.deepEqual(pathsOf(lists).sort(), ['archive', RECORDS, 'work']);
});

test('a verification leaves the index alone, and a note rewrites one page of it', async t => {
  const phone = await phoneWith(...many);
  const { archive } = phone.start();
  const spies = [t.mock.method(phone.disk, 'write'), t.mock.method(phone.disk, 'remove')];
  const touched = () => new Set(spies.flatMap(pathsOf).filter(path => path.startsWith(INDEX)));

  const verifications = [sampleVerification(first.record, 1)];
  await archive.update(id, entry => ({ ...entry, verifications }));
  assert.deepEqual(touched(), new Set());
  await archive.put(sampleEntry(1, { note: 'new' }));
  assert.deepEqual(touched(), new Set([pagePathOf(id)]));
});

test('a lost index is rebuilt once, and the rebuild lets timers run', async t => {
  const phone = await phoneWith(...many);
  await phone.disk.remove(INDEX);
  const timer = t.mock.fn();
  setTimeout(timer, 0);
  const { records } = await phone.start().archive.list();
  assert.deepEqual(
    records,
    many.map(entry => entry.record)
  );
  assert.equal(timer.mock.callCount(), 1);

  const reads = t.mock.method(phone.disk, 'readText');
  await phone.start().archive.list();
  assert.ok(pathsOf(reads).every(path => path.startsWith(INDEX)));
});

test('whatever a page of the index holds instead, the records are listed', async () => {
  const phone = await phoneWith(first, second);
  const page = await phone.disk.readText(pagePathOf(id));
  const garbled = fc.oneof(
    fc.nat(page.length - 1).map(length => page.slice(0, length)),
    fc.json(),
    fc.array(fc.jsonValue()).map(records => JSON.stringify({ version: 1, records })),
    fc.constant(page.replace('"version":1', '"version":2').replace('IMG', 'later'))
  );
  const property = fc.asyncProperty(garbled, async text => {
    await phone.disk.write(pagePathOf(id), text);
    assert.deepEqual((await phone.state()).records, [second.record, first.record]);
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});

test('the index follows record files that came or went behind its back', async () => {
  const phone = await phoneWith(first);
  await phone.disk.remove(recordPathOf(id));
  await phone.disk.write(recordPathOf(second.record.id), recordFileText(second));
  await phone.disk.write(`${RECORDS}/.DS_Store`, 'not a record');
  assert.deepEqual(await phone.start().archive.list(), {
    records: [second.record],
    unreadable: []
  });
  assert.deepEqual(phone.disk.holding(first.record.originalName), []);
});

test('opening a record corrects the index', async () => {
  const phone = await phoneWith(first);
  const edited = sampleEntry(1, { note: 'edited elsewhere' });
  await phone.disk.write(recordPathOf(id), recordFileText(edited));
  await phone.start().archive.get(id);
  assert.deepEqual((await phone.state()).records, [edited.record]);
});

const UNREADABLE = {
  'is cut short': recordFileText(first).slice(0, 200),
  'is empty': '',
  'comes from a newer release': recordFileText(first).replace('"version":1', '"version":2'),
  'has another record inside': recordFileText(second),
  'points outside the archive': recordFileText(sampleEntry(1, { outputPath: '../private.png' })),
  'points at another thumbnail': recordFileText(
    sampleEntry(1, { thumbPath: second.record.thumbPath })
  ),
  'has the rows of another record': recordFileText({ ...first, steps: second.steps })
};

for (const [flaw, text] of Object.entries(UNREADABLE)) {
  test(`a record file that ${flaw} is reported and kept, with its pictures`, async () => {
    const phone = await phoneWith(first, second);
    await phone.disk.write(recordPathOf(id), text);
    const expected = { records: [second.record], unreadable: [recordNameOf(id)] };

    const { archive } = phone.start();
    await assert.rejects(archive.get(id), { code: 'record-unreadable' });
    await assert.rejects(
      archive.update(id, () => first),
      { code: 'record-unreadable' }
    );
    assert.deepEqual(await archive.list(), expected);

    await phone.disk.write('work/abandoned/original', 'makes recovery look for strays');
    assert.deepEqual(await (await phone.relaunch()).archive.list(), expected);
    assert.equal(await phone.disk.readText(recordPathOf(id)), text);
    assert.ok(await phone.disk.size(first.record.outputPath));
    assert.ok(await phone.disk.size(first.record.thumbPath));
  });
}

test('a record file with any one value replaced is read or reported, and hides no other', async () => {
  const phone = await phoneWith(first, second);
  const keys = [...recordFileText(first).matchAll(/"(\w+)":/g)].map(match => match[1]);
  const property = fc.asyncProperty(
    fc.constantFrom(...keys),
    fc.jsonValue(),
    async (key, other) => {
      const file = JSON.parse(recordFileText(first), (name, value) =>
        name === key ? other : value
      );
      await phone.disk.write(recordPathOf(id), JSON.stringify(file));
      await phone.disk.remove(INDEX);
      const { records, unreadable } = await phone.state();
      assert.deepEqual(records[0], second.record);
      assert.equal(records.length + unreadable.length, 2);
    }
  );
  await fc.assert(property, { seed: 2, numRuns: 300 });
});

test('an unreadable record can be deleted', async () => {
  const phone = await phoneWith(first);
  await phone.disk.write(recordPathOf(id), 'garbled');
  await phone.start().archive.delete(id);
  assert.deepEqual(phone.disk.paths(), []);
});

test('any run of writes and relaunches ends as it does in memory', async () => {
  const number = fc.nat(20);
  const action = fc.oneof(
    {
      weight: 6,
      arbitrary: fc.tuple(number, fc.string()).map(([n, note]) => ['put', sampleEntry(n, { note })])
    },
    { weight: 2, arbitrary: number.map(n => ['put', unfinishedEntry(n, 'processing')]) },
    { weight: 4, arbitrary: number.map(n => ['delete', sampleId(n)]) },
    { weight: 3, arbitrary: fc.constant(['relaunch']) },
    { weight: 1, arbitrary: fc.constant(['deleteAll']) }
  );
  const property = fc.asyncProperty(fc.array(action, { minLength: 25 }), async actions => {
    const disk = createMemoryFiles();
    const model = createMemoryArchive(createMemoryFiles());
    let archive = createJsonArchive(disk);
    for (const [method, argument] of actions) {
      if (method === 'relaunch') archive = createJsonArchive(disk);
      else await Promise.all([archive[method](argument), model[method](argument)]);
      assert.deepEqual(await archive.list(), await model.list());
    }
  });
  await fc.assert(property, { seed: 3, numRuns: 40 });
});
