import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { editNote } from '@/jobs/housekeeping';
import { exportArchive } from '@/jobs/transfer/exportArchive';
import { Problem } from '@/types/problem';
import { sampleEntry, sampleVerification } from '../../support/fakes/entries';
import { everyFault, FAULT_KINDS } from '../../support/fakes/faults';
import { phoneWith } from '../../support/fakes/phone';
import { importZip, zipOf } from './zips';

// The zip completes a record that is here without its image, and then adds another.
const shared = sampleEntry(3);
const added = sampleEntry(2);

let old, zip, phone, untouched, imported;
before(async () => {
  const verifications = [sampleVerification(shared.record, 1)];
  old = await phoneWith({ ...sampleEntry(3, { note: 'theirs' }), verifications }, added);
  zip = await zipOf(old.clone().start());
  phone = await phoneWith(shared, sampleEntry(1));
  await phone.disk.remove(shared.record.outputPath);
  untouched = await phone.state();
  const finished = phone.clone();
  assert.deepEqual(await importZip(finished.start(), zip), { added: 1, merged: 1, unchanged: 0 });
  imported = await finished.state();
});

for (const kind of FAULT_KINDS) {
  test(`an import is whole or absent after a ${kind} at any operation`, async () => {
    for (const fault of everyFault(kind)) {
      const copy = phone.clone();
      const [{ reason }] = await Promise.allSettled([importZip(copy.start(fault), zip)]);
      if (reason && kind === 'fail') {
        assert.ok(reason instanceof Problem && !reason.code.startsWith('zip-'), fault.struck);
        assert.deepEqual(await copy.state(), untouched, fault.struck);
      }
      await copy.relaunch();
      assert.deepEqual(await copy.state(), reason ? untouched : imported, fault.struck);
    }
  });
}

test('an export that fails at any operation shares nothing and leaves no zip', async () => {
  for (const fault of everyFault('fail')) {
    const copy = old.clone();
    const services = copy.start(fault);
    const [{ reason, value }] = await Promise.allSettled([zipOf(services)]);
    if (reason) assert.deepEqual(await copy.state(), await old.state(), fault.struck);
    else assert.equal(value.length, zip.length, fault.struck);
    assert.equal(services.sent.shared.length, reason ? 0 : 1, fault.struck);
  }
});

function cancelledAt(fraction) {
  const controller = new AbortController();
  const onProgress = progress => progress.fraction >= fraction && controller.abort();
  return { signal: controller.signal, onProgress };
}

for (const fraction of [0, 0.3, 0.8, 1]) {
  test(`cancelling at ${fraction * 100}% leaves both phones as they were`, async () => {
    const [from, to] = [old.clone(), phone.clone()];
    const exporting = exportArchive(from.start(), { withImages: true }, cancelledAt(fraction));
    await assert.rejects(exporting, { code: 'cancelled' });
    await assert.rejects(importZip(to.start(), zip, cancelledAt(fraction)), { code: 'cancelled' });
    assert.deepEqual([await from.state(), await to.state()], [await old.state(), untouched]);
  });
}

test('an undo that had to wait for the next launch spares what was edited meanwhile', async t => {
  const copy = phone.clone();
  const services = copy.start();
  await services.archive.list();
  t.mock.method(copy.disk, 'list', () => Promise.reject(new Error('I/O error')), { times: 1 });
  await assert.rejects(importZip(services, zip, cancelledAt(1)), { code: 'cancelled' });
  const edited = await editNote(services, added.record.id, 'written meanwhile');

  const { archive } = await copy.relaunch();
  assert.deepEqual(await archive.get(added.record.id), edited);
  assert.deepEqual(await archive.get(shared.record.id), shared);
});
