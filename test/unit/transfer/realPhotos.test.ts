import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unzipSync } from 'fflate';
import { exportReport } from '@/jobs/exportReport';
import { OUTPUT_FORMATS } from '@/types/picture';
import { REPORT_FORMATS } from '@/types/record';
import { holdsMarker, plantEverywhere } from '../../support/containers/planted';
import { phoneWith } from '../../support/fakes/phone';
import { cameraFile, SCENE, SMALL_SCENE } from '../../support/jobs/photos';
import { createStudio } from '../../support/jobs/studio';
import { decode, toJpeg, toPng } from '../../support/pictures/rasters';
import { importZip, zipOf } from './zips';

const newStudio = async () => createStudio((await phoneWith()).start());

for (const withImages of [true, false]) {
  test(`after a move ${withImages ? 'with' : 'without'} images, Verify finds the same records`, async () => {
    const [old, fresh] = [await newStudio(), await newStudio()];
    const original = await cameraFile(SCENE);
    const { record, output } = await old.protect(original);
    await importZip(fresh.services, await zipOf(old.services, withImages));

    const exact = await fresh.verify(output);
    assert.deepEqual([exact.outcome, exact.record.id], ['exact', record.id]);
    const copy = await fresh.verify(await toJpeg(await decode(output), 85));
    assert.deepEqual([copy.outcome, copy.record.id], ['watermark_modified', record.id]);
    assert.equal(copy.changes.linedUp, true);
    assert.equal((await fresh.verify(original)).originalOf.id, record.id);
  });
}

for (const format of OUTPUT_FORMATS) {
  test(`a marker in every block of a ${format} reaches neither report nor the zip`, async () => {
    const { services, clean } = await newStudio();
    const plain = await (format === 'png' ? toPng(SMALL_SCENE) : toJpeg(SMALL_SCENE, 90));
    const { record, removedTags } = await clean(await plantEverywhere(plain));
    assert.ok(holdsMarker(JSON.stringify(removedTags)));

    const everything = { language: 'en', withDeviceCode: true, withNameAndNote: true };
    for (const kind of REPORT_FORMATS) {
      await exportReport(services, record.id, { ...everything, format: kind });
    }
    const unzipped = Object.values(unzipSync(await zipOf(services)));
    const thumbnail = Buffer.from(/base64,([^"]+)/.exec(services.sent.printed[0])[1], 'base64');
    const sent = [...services.sent.shared.map(file => file.bytes), ...unzipped, thumbnail];
    assert.deepEqual(sent.map(holdsMarker), Array(8).fill(false));
  });
}
