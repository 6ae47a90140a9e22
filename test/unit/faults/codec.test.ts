import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { IMAGES, THUMBS } from '@/archive/layout';
import { studioWithEncoder } from '../../support/jobs/codecs';
import { cameraFile, SCENE } from '../../support/jobs/photos';
import { createStudio, type Studio } from '../../support/jobs/studio';
import { toPng } from '../../support/pictures/rasters';

async function assertFailed(studio: Studio, job: Promise<unknown>, step: string, code: string) {
  await assert.rejects(job, { code });
  const [{ record, steps, removedTags }, ...others] = await studio.entries();
  assert.deepEqual([record.status, record.cleaned, record.watermarked], ['failed', false, false]);
  assert.deepEqual(
    steps.filter(({ ok }) => !ok).map(row => [row.step, row.detail]),
    [[step, code]]
  );
  assert.deepEqual([removedTags, others, studio.files.paths()], [[], [], []]);
}

function studioWithDisk(folder: string, change: (bytes: Uint8Array) => Uint8Array) {
  const studio = createStudio();
  const { append } = studio.files;
  mock.method(studio.files, 'append', async (path, bytes) =>
    append(path, path.startsWith(folder) ? change(bytes) : bytes)
  );
  return studio;
}

test('garbled picture data leaves a failed record that names the decode', async () => {
  const studio = createStudio();
  const garbled = (await toPng(SCENE)).fill(0xaa, 200, 900);
  await assertFailed(studio, studio.clean(garbled), 'decode', 'decode-failed');
});

test('a band that the codec cannot cut fails the watermark step', async () => {
  let marking = false;
  const studio = studioWithEncoder((bytes, { crop }) =>
    marking && crop?.y ? Promise.reject(new Error('out of memory')) : bytes
  );
  const run = { onProgress: ({ stage }) => (marking = stage === 'watermark') };
  await assertFailed(
    studio,
    studio.protect(await toPng(SCENE), {}, run),
    'watermark',
    'decode-failed'
  );
});

test('a write that fails says "Not enough storage"', async () => {
  const studio = studioWithDisk(IMAGES, () => assert.fail('disk full'));
  await assertFailed(studio, studio.clean(await cameraFile(SCENE)), 'strip', 'not-enough-storage');
});

test('a write that silently stops short is caught', async () => {
  const studio = studioWithDisk(IMAGES, bytes => bytes.subarray(0, 4096));
  await assertFailed(studio, studio.clean(await cameraFile(SCENE)), 'strip', 'not-enough-storage');
});

for (const folder of [IMAGES, THUMBS]) {
  test(`the inspection judges the bytes in ${folder}, not those that were meant`, async () => {
    const studio = studioWithDisk(folder, bytes =>
      Buffer.from(
        Buffer.from(bytes).toString('latin1').replace('ICC_PROFILE', 'HIDDEN_TEXT'),
        'latin1'
      )
    );
    await assertFailed(studio, studio.clean(await cameraFile(SCENE)), 'strip', 'leftovers');
  });
}
