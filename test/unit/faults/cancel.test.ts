import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clean } from '@/jobs/clean';
import { findMark } from '@/jobs/findMark';
import { discard } from '@/jobs/intake';
import { inTurn } from '@/jobs/pace';
import { makePreview } from '@/jobs/preview';
import { protect } from '@/jobs/protect';
import { verify } from '@/jobs/verify';
import { isWhole, studioWithEncoder } from '../../support/jobs/codecs';
import { cameraFile, SMALL_SCENE } from '../../support/jobs/photos';
import { CLEAN, createStudio, PROTECT } from '../../support/jobs/studio';
import { photoLike } from '../../support/pictures/generate';

const JOBS = {
  Clean: (services, photo, run) => clean(services, photo, CLEAN, run),
  Protect: (services, photo, run) => protect(services, photo, PROTECT, run),
  Verify: verify,
  'the preview': (services, photo, run) => makePreview(services, photo, CLEAN, run),
  'the search for a mark': findMark
};

/** Services that call back before each use of the disk or the codec, and count open pictures. */
function watched(services, onCall: () => void) {
  const announce =
    work =>
    (...args) => {
      onCall();
      return work(...args);
    };
  const pictures = { open: 0 };
  async function open(path) {
    const picture = await services.codec.open(path);
    pictures.open++;
    return { ...picture, render: announce(picture.render), release: () => pictures.open-- };
  }
  const files = new Proxy(services.files, { get: (target, name) => announce(target[name]) });
  return { ...services, files, codec: { open: announce(open) }, pictures };
}

for (const [name, job] of Object.entries(JOBS)) {
  test(`leaving the screen at any point of ${name} leaves nothing behind`, async () => {
    const original = await cameraFile(photoLike({ width: 256, height: 256 }));
    for (let point = 0; ; point++) {
      const studio = createStudio();
      const photo = await studio.examine(original);
      const controller = new AbortController();
      let calls = 0;
      const services = watched(studio.services, () => {
        if (calls++ !== point) return;
        controller.abort();
        void discard(studio.services, photo);
      });

      const problem = await job(services, photo, { signal: controller.signal }).then(
        () => null,
        error => error
      );
      await inTurn(async () => assert.equal(services.pictures.open, 0));
      if (!problem) {
        assert.ok(point >= calls - 1, `The cancel at call ${point} of ${calls} was ignored`);
        return;
      }
      assert.equal(problem.code, 'cancelled', `at call ${point}`);
      await studio.assertNoTrace(`at call ${point}`);
    }
  });
}

test('Cancel does not wait for a long encode, but the next job does', async () => {
  const controller = new AbortController();
  let finishEncode;
  const encoding = new Promise(resolve => (finishEncode = resolve));
  const studio = studioWithEncoder(async (bytes, view) => {
    if (!isWhole(view)) return bytes;
    controller.abort();
    return encoding.then(() => bytes);
  });
  const job = studio.clean(await cameraFile(SMALL_SCENE), {}, { signal: controller.signal });
  await assert.rejects(job, { code: 'cancelled' });

  let nextHasRun = false;
  const next = inTurn(async () => (nextHasRun = true));
  await new Promise(setImmediate);
  assert.equal(nextHasRun, false);
  finishEncode();
  await next;
  await studio.assertNoTrace();
});
