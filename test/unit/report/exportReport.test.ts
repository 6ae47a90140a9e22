import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { deviceCodeOf, exportReport } from '@/jobs/exportReport';
import { eraseAll } from '@/jobs/housekeeping';
import { report as english } from '@/lang/en/report';
import { REPORT_FORMATS } from '@/types/record';
import {
  sampleEntry,
  sampleId,
  sampleVerification,
  storeEntries,
  unfinishedEntry
} from '../../support/fakes/entries';
import { everyFault } from '../../support/fakes/faults';
import { phoneWith } from '../../support/fakes/phone';

const entry = sampleEntry(1, { originalName: 'NAME-MARKER.jpg', note: 'NOTE-MARKER' });
const { record } = entry;
entry.removedTags.push({
  ...entry.removedTags[0],
  id: 't3',
  name: 'TAG-MARKER',
  value: 'VALUE-MARKER'
});
entry.verifications.push(
  sampleVerification(record, 1, { subject: 'stored', outcome: 'none', checkedSha256: '' })
);

const OFF = { format: 'json', language: 'en', withDeviceCode: false, withNameAndNote: false };
const start = async () => (await phoneWith(entry)).start();

async function exported(services, options = {}, id = record.id) {
  await exportReport(services, id, { ...OFF, ...options });
  return Buffer.from(services.sent.shared.at(-1).bytes).toString();
}

test('the JSON report has exactly the fields of version 1', async () => {
  const services = await start();
  const { exportedAt, ...report } = JSON.parse(await exported(services));
  assert.equal(exportedAt, (await services.archive.get(record.id)).exports[0].at);
  assert.deepEqual(report, {
    kind: 'stillseal-report',
    version: 1,
    appVersion: '1.0.0',
    language: 'en',
    record: { id: record.id, createdAt: record.createdAt, status: 'done', ownerText: 'Studio A' },
    image: { width: 3000, height: 2000 },
    original: { format: 'jpeg', sha256: record.originalSha256 },
    output: { format: 'png', bytes: record.bytes, sha256: record.outputSha256 },
    watermark: { id: record.watermarkId, payload: record.watermarkPayload },
    metadata: {
      cleaned: true,
      removed: [
        { group: 'location', count: 2 },
        { group: 'camera', count: 1 }
      ],
      inspection: { kept: ['colour'], location: 'none' }
    },
    steps: entry.steps.map(({ step, at }) => ({ step, at, ok: true, detail: null })),
    verifications: [
      {
        at: entry.verifications[0].at,
        subject: 'stored',
        outcome: 'none',
        result: 'missing',
        checkedSha256: null,
        extractedPayload: null
      }
    ],
    disclaimer: english.disclaimer
  });
});

test('the device code is the start of the hash of device, salt and fingerprint', async () => {
  const services = await start();
  const { installSalt } = await services.settings.load();
  const text = `Test PhoneTestOS1.0${installSalt}${record.outputSha256}`;
  const groups = createHash('sha256').update(text).digest('hex').match(/.{4}/g);
  assert.equal(await deviceCodeOf(services, record), groups.slice(0, 4).join('-'));
});

for (const format of REPORT_FORMATS) {
  test(`a ${format} report is shared under a random name, and noted on its record`, async () => {
    const services = await start();
    await exported(services, { format });
    const [{ name, mimeType }] = services.sent.shared;
    assert.match(name, new RegExp(`^stillseal-report-[0-9a-f]{8}\\.${format}$`));
    assert.equal(mimeType, `application/${format}`);
    const [{ id, at, ...noted }] = (await services.archive.get(record.id)).exports;
    assert.deepEqual(noted, { recordId: record.id, format, includedDeviceCode: false });
  });

  test(`a ${format} report holds no removed tag, path or salt, even with everything on`, async () => {
    const services = await start();
    const { installSalt } = await services.settings.load();
    const text = await exported(services, { format, withDeviceCode: true, withNameAndNote: true });
    assert.deepEqual(text.match(/\w+-MARKER/g), ['NAME-MARKER', 'NOTE-MARKER']);
    assert.doesNotMatch(text, new RegExp(`${installSalt}|archive/|outbox/|Test Phone|TestOS`));
  });

  test(`a ${format} report holds no name, note or earlier device code by default`, async () => {
    const services = await start();
    await exported(services, { format, withDeviceCode: true, withNameAndNote: true });
    const code = await deviceCodeOf(services, record);
    assert.doesNotMatch(await exported(services, { format }), new RegExp(`MARKER|${code}|binding`));
  });

  test(`a ${format} report shows the same code twice, and another after Delete all`, async () => {
    const services = await start();
    const options = { format, withDeviceCode: true };
    const code = await deviceCodeOf(services, record);
    assert.ok((await exported(services, options)).includes(code));
    assert.ok((await exported(services, options)).includes(code));
    const { exports } = await services.archive.get(record.id);
    assert.deepEqual(
      exports.map(row => row.deviceCode),
      [code, code]
    );

    await eraseAll(services);
    await storeEntries(services, [entry]);
    const renewed = await deviceCodeOf(services, record);
    assert.notEqual(renewed, code);
    assert.ok((await exported(services, options)).includes(renewed));
  });

  test(`a ${format} report that could not be made leaves no file and no row`, async () => {
    const phone = await phoneWith(entry);
    const before = await phone.state();
    for (const fault of everyFault('fail')) {
      const copy = phone.clone();
      const services = { ...copy.start(fault), sharer: { share: async () => {} } };
      const problem = await exportReport(services, record.id, { ...OFF, format }).catch(
        error => error
      );
      if (problem) assert.deepEqual(await copy.state(), before, fault.struck);
      else
        assert.equal((await copy.start().archive.get(record.id)).exports.length, 1, fault.struck);
    }
  });
}

test('a record without its thumbnail, or a failed one, still has a report', async () => {
  const services = (await phoneWith(entry, unfinishedEntry(2, 'failed'))).start();
  await services.files.remove(record.thumbPath);
  assert.match(await exported(services, { format: 'pdf' }), /No thumbnail/);
  const failed = await exported(services, { format: 'pdf', withDeviceCode: true }, sampleId(2));
  assert.match(failed, /Not finished/);
  assert.doesNotMatch(failed, /Fingerprinted|binding/);
  await assert.rejects(exported(services, {}, sampleId(3)), { code: 'record-missing' });
});
