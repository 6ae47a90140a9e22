import assert from 'node:assert/strict';
import { test } from 'node:test';
import { savePhoto, sharePhoto } from '@/jobs/outbox';
import { sampleEntry, sampleImage } from '../../support/fakes/entries';
import { phoneWith } from '../../support/fakes/phone';

const entry = sampleEntry(1, { outputFormat: 'jpeg' });
const { record } = entry;
const start = async () => (await phoneWith(entry)).start();

test('each copy that leaves has the stored bytes under a new random name', async () => {
  const services = await start();
  await sharePhoto(services, record);
  await sharePhoto(services, record);
  assert.equal(await savePhoto(services, record), 'granted');

  const copies = [...services.sent.shared, ...services.sent.saved];
  assert.equal(new Set(copies.map(copy => copy.name)).size, 3);
  assert.equal(copies[0].mimeType, 'image/jpeg');
  for (const { name, bytes } of copies) {
    assert.match(name, /^photo-[0-9a-f]{8}\.jpg$/);
    assert.deepEqual(bytes, sampleImage(record.id));
  }
});

test('a denied save keeps the stored image and leaves no copy', async () => {
  const services = { ...(await start()), saver: { save: async () => 'denied' } };
  const paths = services.files.paths();
  assert.equal(await savePhoto(services, record), 'denied');
  assert.deepEqual(services.files.paths(), paths);
});

for (const send of [sharePhoto, savePhoto]) {
  test(`${send.name} sends no image that has changed or gone`, async () => {
    const services = await start();
    await services.files.write(record.outputPath, sampleImage(record.id).fill(0, 5, 6));
    await assert.rejects(send(services, record), { code: 'image-changed' });
    await services.files.remove(record.outputPath);
    await assert.rejects(send(services, record), { code: 'image-missing' });
    assert.deepEqual([...services.sent.shared, ...services.sent.saved], []);
  });

  test(`${send.name} leaves no partial copy on a full disk`, async t => {
    const services = await start();
    t.mock.method(services.files, 'copy', async (_from, to) => {
      await services.files.write(to, 'partial');
      throw new Error('No space left on device');
    });
    await assert.rejects(send(services, record), { code: 'not-enough-storage' });
    assert.deepEqual(services.files.holding('partial'), []);
  });
}
