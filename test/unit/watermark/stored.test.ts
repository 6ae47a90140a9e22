import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { findChanges } from '@/watermark/changes';
import { unpackPayload } from '@/watermark/payload';
import { readFineMark, readSturdyMark } from '@/watermark/read';
import { breathe } from '../../support/pictures/marked';
import { decode, sourceOf } from '../../support/pictures/rasters';

// These files stand for the photos that version 1 has marked. Never make them again: if a test
// here fails, the change has orphaned those photos.

const FOLDER = join(__dirname, '../../fixtures/stored/marks-v1');
const open = async (name: string) => sourceOf(await decode(join(FOLDER, name)));

test('both marks of a version 1 output are read, with the same fields', async () => {
  for (const read of [readFineMark, readSturdyMark]) {
    const reading = await read(await open('output.png'), breathe);
    assert.deepEqual(unpackPayload(reading?.payload ?? ''), {
      version: 1,
      watermarkId: '3fa91c07',
      ownerHash: '47a232f2',
      createdDay: 2557
    });
  }
});

test('worn copies of a version 1 output are read and lined up', async () => {
  const [whole, quarter] = [await open('messenger.jpg'), await open('quarter.jpg')];
  const reading = await readSturdyMark(quarter, breathe);
  assert.equal(reading?.payload, '1b2046ed847a232f209fdefc');
  assert.equal((await readSturdyMark(whole, breathe))?.payload, reading.payload);
  const changes = await findChanges(whole, quarter, reading, { width: 1200, height: 900 }, breathe);
  assert.deepEqual(changes, { linedUp: true, edits: ['cropped', 'resaved'], areas: [] });
});
