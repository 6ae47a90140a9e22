import assert from 'node:assert/strict';
import { before, mock, test } from 'node:test';
import sharp from 'sharp';
import { reverify } from '@/jobs/verify';
import { checkKind } from '@/report/checks';
import { sampleEntry } from '../../support/fakes/entries';
import { createStudio } from '../../support/jobs/studio';
import { EDITS, paste } from '../../support/pictures/edits';
import { flatPicture, photoLike } from '../../support/pictures/generate';
import { decode, toJpeg, toPng } from '../../support/pictures/rasters';

const SIZE = { width: 800, height: 600 };
const PATCH = { x: 500, y: 380, width: 100, height: 100 };

let original, made, pixels;

before(async () => {
  original = await toJpeg(photoLike(SIZE));
  made = await createStudio().protect(original);
  pixels = await decode(made.output);
});

/** A studio whose archive holds the protected photo. */
async function owningStudio() {
  const studio = createStudio();
  const { output, thumbnail, ...entry } = made;
  await studio.files.write(entry.record.outputPath, output);
  await studio.files.write(entry.record.thumbPath, thumbnail);
  await studio.services.archive.put(entry);
  return { ...studio, history: async () => (await studio.entries())[0].verifications };
}

const patchedCopy = () =>
  EDITS.messenger(paste(pixels, flatPicture(PATCH, [250, 20, 20]), PATCH.x, PATCH.y));

test('the output itself is an exact match, found without decoding', async () => {
  const studio = await owningStudio();
  const open = mock.method(studio.services.codec, 'open');
  const { outcome, record, sha256, width } = await studio.verify(made.output);
  assert.deepEqual([outcome, record?.id, width], ['exact', made.record.id, SIZE.width]);
  assert.equal(open.mock.callCount(), 0);
  const [row] = await studio.history();
  assert.deepEqual([row.subject, row.outcome, row.checkedSha256], ['picked', 'exact', sha256]);
});

test('one changed pixel makes it a modified copy, and that is added to the history', async () => {
  const studio = await owningStudio();
  const dot = flatPicture({ width: 1, height: 1 }, [255, 0, 0]);
  const { outcome, record, mark } = await studio.verify(await toPng(paste(pixels, dot, 9, 9)));
  assert.deepEqual([outcome, record?.id], ['watermark_modified', made.record.id]);
  assert.deepEqual(mark, { payload: made.record.watermarkPayload, layer: 'fine' });
  const [row] = await studio.history();
  assert.deepEqual([row.outcome, row.extractedPayload], [outcome, mark.payload]);
});

test('the fine mark is found in a PNG that was turned by a tag alone', async () => {
  const tagged = await sharp(made.output).withMetadata({ orientation: 6 }).png().toBuffer();
  const { mark, width } = await createStudio().verify(tagged);
  assert.deepEqual([mark?.layer, width], ['fine', SIZE.height]);
});

for (const [state, spoil] of Object.entries({
  whole: () => {},
  absent: files => files.remove(made.record.outputPath),
  damaged: files => files.write(made.record.outputPath, made.output.subarray(0, 999))
})) {
  test(`a patch in a messenger’s copy is outlined when the stored image is ${state}`, async () => {
    const studio = await owningStudio();
    await spoil(studio.files);
    const { mark, changes, width } = await studio.verify(await patchedCopy());
    assert.equal(mark?.layer, 'sturdy');
    assert.ok(changes?.linedUp && changes.edits.includes('resized'));
    assert.equal(changes.areas.length, 1);
    for (const [side, length] of Object.entries(PATCH)) {
      assert.ok(Math.abs(changes.areas[0][side] - (length * width) / SIZE.width) < 40, side);
    }
  });
}

test('neither a failed comparison nor a failed save costs the verdict', async () => {
  const studio = await owningStudio();
  await studio.files.remove('archive');
  mock.method(studio.services.archive, 'update', () => Promise.reject(new Error('disk full')));
  const { outcome, changes, unsaved } = await studio.verify(await patchedCopy());
  assert.deepEqual([outcome, changes], ['watermark_modified', { linedUp: false }]);
  assert.equal(unsaved?.code, 'not-enough-storage');
});

test('a mark with no record names its owner only if the archive knows that text', async () => {
  const studio = createStudio();
  const { archive } = studio.services;
  // The same id is not enough for a match: the whole payload has to agree.
  await archive.put(
    sampleEntry(1, { ownerText: 'Studio B', watermarkId: made.record.watermarkId })
  );
  const { outcome, owner, record } = await studio.verify(made.output);
  assert.deepEqual([outcome, owner, record], ['watermark_match', undefined, undefined]);

  await archive.put(sampleEntry(2, { ownerText: 'Studio A' }));
  assert.equal((await studio.verify(made.output)).owner, 'Studio A');
  assert.deepEqual(
    (await studio.entries()).flatMap(entry => entry.verifications),
    []
  );
});

test('an unmarked photo gives nothing, but a record’s original is recognised', async () => {
  const studio = await owningStudio();
  for (const size of [
    { width: 400, height: 300 },
    { width: 1, height: 1 },
    { width: 3, height: 900 }
  ]) {
    const stranger = await studio.verify(await toPng(photoLike(size, 2)));
    assert.deepEqual([stranger.outcome, stranger.originalOf], ['none', undefined]);
  }
  const { outcome, record, originalOf } = await studio.verify(original);
  assert.deepEqual([outcome, record, originalOf?.id], ['none', undefined, made.record.id]);
  assert.deepEqual(await studio.history(), []);
});

test('Re-verify tells an intact, a changed and a missing image apart', async () => {
  const { services, files, history } = await owningStudio();
  const { id, outputPath } = made.record;
  await reverify(services, id);
  await files.append(outputPath, Uint8Array.of(0));
  await reverify(services, id);
  await files.remove(outputPath);
  await reverify(services, id);
  assert.deepEqual((await history()).map(checkKind), ['intact', 'changed', 'missing']);

  await services.archive.delete(id);
  await assert.rejects(reverify(services, id), { code: 'record-missing' });
});
