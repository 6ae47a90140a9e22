import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recordPathOf } from '@/archive/layout';
import { readContainer } from '@/formats/container';
import { clean } from '@/jobs/clean';
import { claim, discard, examine } from '@/jobs/intake';
import { protect } from '@/jobs/protect';
import { verify } from '@/jobs/verify';
import { hasher } from '../../../dev/node/crypto';
import { everyFault, FAULT_KINDS } from '../../support/fakes/faults';
import { phoneWith } from '../../support/fakes/phone';
import { fakePick } from '../../support/fakes/services';
import { cameraFile, SMALL_SCENE } from '../../support/jobs/photos';
import { CLEAN, createStudio, PROTECT } from '../../support/jobs/studio';
import { photoLike } from '../../support/pictures/generate';

const markable = seed => cameraFile(photoLike({ width: 256, height: 256 }, seed));

/** Every run gets the same Photo object, so that the slow search for a mark is done only once. */
const making =
  (job, options, photo = {}) =>
  async (services, intake) =>
    job(services, Object.assign(photo, await examine(services, intake)), options);

/** Each job with its input, which is given the output of the record that the archive starts with. */
const JOBS = {
  Clean: [making(clean, CLEAN), () => cameraFile(SMALL_SCENE)],
  'a lossless Clean': [making(clean, { ...CLEAN, lossless: true }), () => cameraFile(SMALL_SCENE)],
  Protect: [making(protect, PROTECT), () => markable(2)],
  Verify: [verify, output => Buffer.concat([output, Buffer.from('Test Camera')])]
};

async function assertWhole(phone, earlier, message) {
  const { archive } = await phone.relaunch();
  const { records, unreadable, files } = await phone.state();
  const expected = records.map(({ id }) => recordPathOf(id));
  for (const record of records) {
    const { steps } = await archive.get(record.id);
    assert.equal(
      record.status,
      steps.length && steps.every(({ ok }) => ok) ? 'done' : 'failed',
      message
    );
    if (record.status !== 'done') continue;
    assert.equal(
      await hasher.sha256(await phone.disk.read(record.outputPath)),
      record.outputSha256,
      message
    );
    assert.equal(
      readContainer(await phone.disk.read(record.thumbPath)).width,
      record.width,
      message
    );
    expected.push(record.outputPath, record.thumbPath);
  }
  assert.deepEqual(Object.keys(files), expected.sort(), message);
  assert.deepEqual(unreadable, [], message);
  assert.deepEqual(
    { ...(await archive.get(earlier.record.id)), verifications: [] },
    earlier,
    message
  );
  return records.filter(({ status }) => status === 'done');
}

for (const [name, [job, makeInput]] of Object.entries(JOBS)) {
  for (const kind of FAULT_KINDS) {
    test(`a ${kind} at any file operation of ${name} loses nothing and leaves nothing`, async () => {
      const before = await phoneWith();
      const studio = createStudio(before.start());
      const input = await makeInput((await studio.protect(await markable(1))).output);
      const [earlier] = await studio.entries();

      for (const fault of everyFault(kind)) {
        const phone = before.clone();
        const services = phone.start(fault);
        const [outcome] = await Promise.allSettled([
          claim(services, fakePick(services.files, 'photo.jpg', input)).then(intake =>
            job(services, intake).finally(() => discard(services, intake))
          )
        ]);
        const message = fault.struck ?? 'with no fault';
        const finished = await assertWhole(phone, earlier, message);

        const succeeded = outcome.status === 'fulfilled';
        assert.ok(
          succeeded || (fault.struck && outcome.reason.code),
          `${message}: ${outcome.reason}`
        );
        assert.equal(finished.length, succeeded && name !== 'Verify' ? 2 : 1, message);
      }
    });
  }
}
