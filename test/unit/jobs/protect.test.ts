import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import sharp from 'sharp';
import { sniff } from '@/formats/container';
import { findMark } from '@/jobs/findMark';
import { protect, protectUnasked } from '@/jobs/protect';
import { dayOf, unpackPayload } from '@/watermark/payload';
import { hasher, random } from '../../../dev/node/crypto';
import { sampleEntry } from '../../support/fakes/entries';
import { createFakeServices } from '../../support/fakes/services';
import { isWhole, studioWithEncoder } from '../../support/jobs/codecs';
import { cameraFile, SCENE, SMALL_SCENE } from '../../support/jobs/photos';
import { createStudio, PROTECT } from '../../support/jobs/studio';
import { flatPicture, withAlpha } from '../../support/pictures/generate';
import { marked } from '../../support/pictures/marked';
import { decode, psnrOf, sharpOf, toPng } from '../../support/pictures/rasters';

const logOf = ({ steps }) =>
  steps.map(({ step, ok, detail }) => (ok ? step : `${step}: ${detail}`));

test('a protected PNG holds exactly the marked pixels, and its record holds the payload', async () => {
  const original = await cameraFile(SCENE, 'png');
  const options = { ownerText: ' Cafe\u0301 ', note: ' For a client ' };
  const result = await createStudio().protect(original, options);
  const { record, output } = result;

  assert.deepEqual(unpackPayload(record.watermarkPayload), {
    version: 1,
    watermarkId: record.watermarkId,
    ownerHash: (await hasher.sha256(Buffer.from('Caf\u00e9'))).slice(0, 8),
    createdDay: dayOf(new Date(record.createdAt))
  });
  assert.deepEqual([record.watermarked, record.cleaned], [true, true]);
  assert.deepEqual([record.ownerText, record.note], ['Caf\u00e9', 'For a client']);
  assert.equal(record.outputSha256, await hasher.sha256(output));
  assert.equal(
    psnrOf(await decode(output), await marked(SCENE, record.watermarkPayload)),
    Infinity
  );
  assert.ok(!output.includes('Test Camera'));
  assert.deepEqual(logOf(result), ['decode', 'watermark', 'encode', 'strip', 'hash']);
});

test('a turned photo protected as JPEG comes out upright, with the sturdy mark', async () => {
  const studio = createStudio();
  const original = await cameraFile(SCENE, 'jpeg', 6);
  const { record, output } = await studio.protect(original, { format: 'jpeg' });
  assert.equal(sniff(output), 'jpeg');
  assert.ok(psnrOf(await decode(output), await decode(original)) > 36);
  const mark = await findMark(studio.services, await studio.examine(output));
  assert.deepEqual([mark?.layer, mark?.payload], ['sturdy', record.watermarkPayload]);
});

test('a picture with no opaque pixel still takes the mark', async () => {
  const { record } = await createStudio().protect(await toPng(withAlpha(SCENE, () => 128)));
  assert.equal(record.watermarked, true);
});

test('with the watermark off, even a small photo is fingerprinted, and no pixel changes', async () => {
  const result = await createStudio().protect(await toPng(SMALL_SCENE), { watermark: false });
  const { watermarked, watermarkId, ownerText, note } = result.record;
  assert.deepEqual(
    [watermarked, watermarkId, ownerText, note],
    [false, undefined, 'Studio A', undefined]
  );
  assert.deepEqual(await decode(result.output), SMALL_SCENE);
  assert.deepEqual(logOf(result), ['decode', 'encode', 'strip', 'hash']);
});

for (const format of ['png', 'jpeg'] as const) {
  for (const watermark of [true, false]) {
    test(`with stripping off, a ${format} keeps its tags but not their turn (mark: ${watermark})`, async () => {
      const original = await cameraFile(SCENE, 'jpeg', 6);
      const result = await createStudio().protect(original, { strip: false, format, watermark });
      const { exif, orientation = 1, width } = await sharp(result.output).metadata();

      assert.ok(exif?.includes('Test Camera'));
      assert.deepEqual([orientation, width], [1, SCENE.height]);
      assert.deepEqual([result.record.cleaned, result.record.watermarked], [false, watermark]);
      assert.deepEqual(result.removedTags, []);
      assert.deepEqual(result.inspection, { kept: ['colour', 'exif'], location: 'found' });
      assert.ok(!logOf(result).includes('strip'));
      assert.ok(!result.thumbnail.includes('Test Camera'));
    });
  }
}

test('a mark that cannot be read back fails a PNG, and is not claimed by a JPEG', async () => {
  const studio = studioWithEncoder((bytes, view) =>
    isWhole(view) ? sharpOf(SCENE).toFormat(view.format).toBuffer() : bytes
  );
  const original = await toPng(SCENE);
  await assert.rejects(studio.protect(original), { code: 'mark-unreadable' });
  const [failed] = await studio.entries();
  assert.deepEqual([failed.record.status, failed.record.watermarked], ['failed', false]);
  assert.ok(logOf(failed).includes('watermark: mark-unreadable'));
  assert.deepEqual(studio.files.paths(), []);

  const kept = await studio.protect(original, { format: 'jpeg' });
  assert.deepEqual([kept.record.watermarked, kept.record.watermarkPayload], [false, undefined]);
  assert.ok(logOf(kept).includes('watermark: mark-unreadable'));
});

test('a marked photo is not marked again, but can have the other steps', async () => {
  const studio = createStudio();
  const pixels = await marked(SCENE);
  const original = await toPng(pixels);
  await assert.rejects(studio.protect(original), { code: 'already-marked' });
  await studio.assertNoTrace();

  const record = await protectUnasked(studio.services, await studio.examine(original), PROTECT);
  assert.deepEqual([record.cleaned, record.watermarked], [true, false]);
  assert.equal(psnrOf(await decode(await studio.files.read(record.outputPath)), pixels), Infinity);
});

test('a photo is searched for a mark only once', async () => {
  const render = mock.fn(bytes => bytes);
  const studio = studioWithEncoder(render);
  const photo = await studio.examine(await toPng(await marked(SCENE)));
  assert.equal((await findMark(studio.services, photo))?.layer, 'fine');

  render.mock.resetCalls();
  assert.ok(await findMark(studio.services, photo));
  await assert.rejects(protect(studio.services, photo, PROTECT), { code: 'already-marked' });
  assert.equal(render.mock.callCount(), 0);
});

test('a watermark id that the archive holds is not used again', async () => {
  const ids = ['0000aaaa', '0000bbbb'];
  const services = createFakeServices({ random: { ...random, hex: () => ids.shift() } });
  await services.archive.put(sampleEntry(1, { watermarkId: '0000aaaa' }));
  const { record } = await createStudio(services).protect(await toPng(SCENE));
  assert.equal(record.watermarkId, '0000bbbb');
});

test('256 pixels is enough for a mark, and one fewer is refused without a trace', async () => {
  const studio = createStudio();
  const grey = (width: number, height: number) =>
    toPng(flatPicture({ width, height }, [99, 99, 99]));
  await assert.rejects(studio.protect(await grey(255, 600)), { code: 'too-small' });
  await assert.rejects(studio.protect(await grey(600, 255)), { code: 'too-small' });
  await studio.assertNoTrace();
  assert.equal((await studio.protect(await grey(256, 256))).record.watermarked, true);
});

test('text outside its limits is refused without a trace', async () => {
  const studio = createStudio();
  const original = await toPng(SCENE);
  for (const [code, options] of [
    ['owner-missing', { ownerText: '  ' }],
    ['owner-too-long', { ownerText: 'a'.repeat(65) }],
    ['note-too-long', { note: 'a'.repeat(501) }]
  ] as const) {
    await assert.rejects(studio.protect(original, options), { code });
  }
  await studio.assertNoTrace();
});

test('progress rises band by band, and ends at 1', async () => {
  const reports = [];
  await createStudio().protect(await toPng(SCENE), {}, { onProgress: each => reports.push(each) });
  const fractions = reports.map(({ fraction }) => fraction);
  assert.deepEqual(
    fractions,
    fractions.toSorted((a, b) => a - b)
  );
  assert.deepEqual([fractions[0], fractions.at(-1)], [0, 1]);
  const marking = reports.filter(({ stage }) => stage === 'watermark');
  assert.ok(new Set(marking.map(({ fraction }) => fraction)).size > 2);
});
