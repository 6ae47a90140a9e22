import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { deleteRecord, editNote, eraseAll, recover } from '@/jobs/housekeeping';
import { sampleEntry, sampleId, sampleVerification } from '../../support/fakes/entries';
import { everyFault, FAULT_KINDS } from '../../support/fakes/faults';
import { phoneWith } from '../../support/fakes/phone';

const subject = sampleEntry(1, { note: 'private note', originalName: 'private name.jpg' });
const { id } = subject.record;
const onSamePage = n => sampleEntry(n, { id: sampleId(n).slice(0, -1) + id.slice(-1) });
const verifications = [sampleVerification(subject.record, 1)];

const WORK = {
  'a new record': ({ archive }) => archive.put(onSamePage(4)),
  'a verification': ({ archive }) => archive.update(id, entry => ({ ...entry, verifications })),
  'a note edit': services => editNote(services, id, 'new note'),
  'a delete': services => deleteRecord(services, id),
  'Delete all': eraseAll
};

async function prepare(work) {
  const phone = await phoneWith(subject, onSamePage(2), sampleEntry(3));
  await phone.start().settings.change({ defaultOwner: 'Studio A' });
  const { installSalt } = await phone.start().settings.load();

  async function stateOf(copy) {
    const settings = await copy.start().settings.load();
    return {
      ...(await copy.state()),
      defaultOwner: settings.defaultOwner,
      sameSalt: settings.installSalt === installSalt,
      lingering: ['private note', 'private name'].filter(text => copy.disk.holding(text).length)
    };
  }

  const finished = phone.clone();
  await work(finished.start());
  return { phone, stateOf, before: await stateOf(phone), after: await stateOf(finished) };
}

for (const [name, work] of Object.entries(WORK)) {
  for (const kind of FAULT_KINDS) {
    test(`${name} is whole or absent after a ${kind} at any operation`, async () => {
      const { phone, stateOf, before, after } = await prepare(work);
      assert.notDeepEqual(after, before);
      for (const fault of everyFault(kind)) {
        const copy = phone.clone();
        const [{ status }] = await Promise.allSettled([work(copy.start(fault))]);
        await copy.relaunch();
        const state = await stateOf(copy);
        if (status === 'rejected' && isDeepStrictEqual(state, before)) continue;
        assert.deepEqual(state, after, fault.struck);
      }
    });
  }

  test(`${name} is whole or absent when recovery is killed as well`, async () => {
    const { phone, stateOf } = await prepare(work);
    const seen = new Set();
    for (const fault of everyFault('kill')) {
      const killed = phone.clone();
      await work(killed.start(fault)).catch(() => {});
      const sizes = [...killed.disk.contents].map(([path, bytes]) => [path, bytes.length]);
      const leftBehind = JSON.stringify([sizes, killed.storage.items]);
      if (seen.has(leftBehind)) continue;
      seen.add(leftBehind);

      const undisturbed = killed.clone();
      await undisturbed.relaunch();
      const expected = await stateOf(undisturbed);
      for (const again of everyFault('kill')) {
        const copy = killed.clone();
        await recover(copy.start(again), []);
        await copy.relaunch();
        assert.deepEqual(await stateOf(copy), expected, `${fault.struck}; ${again.struck}`);
      }
    }
  });
}

test('a failed write is "not enough storage", changes nothing, and can be tried again', async () => {
  const phone = await phoneWith(subject, onSamePage(2));
  const edited = sampleEntry(1, { note: 'new note' });
  let failures = 0;
  for (const fault of everyFault('fail')) {
    const copy = phone.clone();
    const { archive } = copy.start(fault);
    const problem = await archive.put(edited).catch(error => error);
    if (!fault.struck) break;
    if (problem) failures++;
    assert.equal(problem?.code ?? 'not-enough-storage', 'not-enough-storage', fault.struck);
    assert.deepEqual(await archive.get(id), problem ? subject : edited, fault.struck);

    await editNote({ archive }, id, 'third note');
    assert.equal((await copy.state()).records[1].note, 'third note', fault.struck);
  }
  assert.ok(failures > 0);
});

test('a record whose move keeps failing stays readable, and is not written over', async t => {
  const phone = await phoneWith(subject, onSamePage(2));
  const move = t.mock.method(phone.disk, 'move', async (_from, to) => {
    await phone.disk.remove(to);
    throw new Error('No space left on device');
  });
  const edited = await editNote(phone.start(), id, 'new note');

  const services = await phone.relaunch();
  assert.deepEqual(await services.archive.get(id), edited);
  assert.deepEqual((await services.archive.list()).records[1], edited.record);
  await assert.rejects(editNote(services, id, 'refused'), { code: 'not-enough-storage' });

  move.mock.restore();
  assert.deepEqual(await (await phone.relaunch()).archive.get(id), edited);
});

test('a full disk still lists, deletes and erases', async t => {
  const phone = await phoneWith(subject, onSamePage(2));
  t.mock.method(phone.disk, 'write', () => Promise.reject(new Error('No space left on device')));
  const services = await phone.relaunch();
  await deleteRecord(services, id);
  assert.deepEqual(phone.disk.holding(id), []);
  assert.equal((await (await phone.relaunch()).archive.list()).records.length, 1);
  await eraseAll(services);
  assert.deepEqual(phone.disk.paths(), []);
});

test('a Delete all that failed never takes records made after it', async () => {
  const phone = await phoneWith(subject);
  const later = sampleEntry(5);
  for (const fault of everyFault('fail')) {
    const copy = phone.clone();
    const services = copy.start(fault);
    await eraseAll(services).catch(() => {});
    if (!fault.struck) break;
    await services.archive.put(later);
    assert.deepEqual(
      await (await copy.relaunch()).archive.get(later.record.id),
      later,
      fault.struck
    );
  }
});
