import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runEach } from '@/jobs/batch';
import { cameraFile, SMALL_SCENE } from '../../support/jobs/photos';
import { createStudio } from '../../support/jobs/studio';

const outcomesOf = settled => settled.map(one => one.problem?.code ?? one.value.record.status);

test('one bad file does not stop the rest, and progress covers them all', async () => {
  const studio = createStudio();
  const good = await cameraFile(SMALL_SCENE);
  const fractions = [];
  const settled = await runEach(
    [good, Buffer.from('notes'), good],
    (file, run) => studio.clean(file, {}, run),
    {
      onProgress: ({ fraction }) => fractions.push(fraction)
    }
  );
  assert.deepEqual(outcomesOf(settled), ['done', 'not-a-photo', 'done']);
  assert.deepEqual(
    fractions,
    fractions.toSorted((a, b) => a - b)
  );
  assert.ok(fractions.includes(1 / 3) && fractions.at(-1) === 1);
});

test('a cancel keeps what is finished, and starts nothing more', async () => {
  const studio = createStudio();
  const good = await cameraFile(SMALL_SCENE);
  const controller = new AbortController();
  let started = 0;
  const settled = await runEach(
    [good, good, good],
    (file, run) => {
      started++;
      return studio.clean(file, {}, run);
    },
    {
      signal: controller.signal,
      onProgress: ({ fraction }) => fraction > 0.4 && controller.abort()
    }
  );
  assert.deepEqual(outcomesOf(settled), ['done', 'cancelled', 'cancelled']);
  assert.deepEqual([started, (await studio.entries()).length], [2, 1]);
});
