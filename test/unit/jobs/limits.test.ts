import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { claim } from '@/jobs/intake';
import { sampleEntry } from '../../support/fakes/entries';
import { pngClaiming, SCENE, SMALL_SCENE } from '../../support/jobs/photos';
import { createStudio } from '../../support/jobs/studio';
import { sharpOf, toJpeg, toPng } from '../../support/pictures/rasters';

test('a file that is no whole photo is refused by its cause, before any decoding', async () => {
  const studio = createStudio();
  const open = mock.method(studio.services.codec, 'open');
  for (const [code, file] of [
    ['empty-file', new Uint8Array()],
    ['not-a-photo', Buffer.from('<html>Not found</html>')],
    ['unsupported-format', await sharpOf(SMALL_SCENE).webp().toBuffer()],
    ['damaged', (await toJpeg(SCENE)).subarray(0, -4000)],
    ['damaged', (await toPng(SCENE)).subarray(0, -4000)],
    ['too-many-pixels', pngClaiming(8000, 5001)]
  ] as const) {
    for (const job of [studio.clean, studio.protect, studio.verify]) {
      await assert.rejects(job(file), { code });
    }
  }
  assert.equal(open.mock.callCount(), 0);
  await studio.assertNoTrace();
});

test('50 MB and 40 MP are within the limits, and a byte more is refused unread', async () => {
  const studio = createStudio();
  const size = mock.method(studio.files, 'size', async () => 50_000_000);
  assert.equal((await studio.examine(pngClaiming(8000, 5000))).width, 8000);

  size.mock.mockImplementation(async () => 50_000_001);
  const read = mock.method(studio.files, 'read');
  await assert.rejects(studio.examine(await toPng(SMALL_SCENE)), { code: 'file-too-large' });
  assert.equal(read.mock.callCount(), 0);
});

test('Verify takes a larger file, up to twice the archive’s largest output', async () => {
  const studio = createStudio();
  const file = await toPng(SMALL_SCENE);
  mock.method(studio.files, 'size', async () => 80_000_000);
  await studio.services.archive.put(sampleEntry(1, { bytes: 39_999_999 }));
  await assert.rejects(studio.verify(file), { code: 'file-too-large' });
  await studio.services.archive.put(sampleEntry(2, { bytes: 40_000_000 }));
  assert.equal((await studio.verify(file)).outcome, 'none');
});

test('free space has to cover twice the input, unless the system does not say', async () => {
  const studio = createStudio();
  const heavy = Buffer.concat([await toJpeg(SMALL_SCENE), Buffer.alloc(99_000, 'video')]);
  studio.files.free = 2 * heavy.length - 1;
  await assert.rejects(studio.clean(heavy), { code: 'not-enough-storage' });
  await studio.assertNoTrace();
  for (studio.files.free of [2 * heavy.length, null]) {
    assert.equal((await studio.clean(heavy)).record.status, 'done');
  }
});

test('free space also has to cover the uncompressed copy that Protect makes', async () => {
  const studio = createStudio();
  const original = await toJpeg(SCENE);
  studio.files.free = SCENE.data.length;
  await assert.rejects(studio.protect(original), { code: 'not-enough-storage' });
  await studio.assertNoTrace();
  assert.equal((await studio.clean(original)).record.status, 'done');
});

test('a pick that fails halfway is reported, and leaves no part behind', async () => {
  const studio = createStudio();
  const halfCopy = path => studio.files.write(path, 'half').then(() => assert.fail('offline'));
  const pick = { name: 'cloud.jpg', source: 'files', claim: halfCopy } as const;
  await assert.rejects(claim(studio.services, pick), { code: 'unreadable-file' });
  await studio.assertNoTrace();
});
