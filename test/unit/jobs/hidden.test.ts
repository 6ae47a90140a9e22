import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unzipSync } from 'fflate';
import { exportReport } from '@/jobs/exportReport';
import { makePreview } from '@/jobs/preview';
import { exportArchive } from '@/jobs/transfer/exportArchive';
import { REPORT_FORMATS } from '@/types/record';
import {
  dirtyAsPhonesDo,
  holdsMarker,
  MARKER,
  plantedHeic,
  plantEverywhere,
  plantInGaps
} from '../../support/containers/planted';
import { studioWithEncoder } from '../../support/jobs/codecs';
import { SCENE, SMALL_SCENE } from '../../support/jobs/photos';
import { CLEAN, createStudio } from '../../support/jobs/studio';
import { flatPicture, withAlpha } from '../../support/pictures/generate';
import { decode, toJpeg, toPng } from '../../support/pictures/rasters';

const PLANTED = {
  JPEG: async () => plantEverywhere(plantInGaps(await toJpeg(SCENE))),
  PNG: async () => plantEverywhere(await toPng(SCENE)),
  HEIC: async () => plantedHeic()
};

const pixelAt = ({ data, width, channels }, x, y) => [
  ...data.subarray((y * width + x) * channels).subarray(0, channels)
];

/** Both reports with their pictures, and every file of the zip for a new phone. */
async function everythingExported(services) {
  const options = { language: 'en', withDeviceCode: true, withNameAndNote: true } as const;
  for (const { id } of (await services.archive.list()).records) {
    for (const format of REPORT_FORMATS) await exportReport(services, id, { ...options, format });
  }
  const reports = services.sent.shared.map(({ bytes }) => bytes);
  const pictures = services.sent.printed.map(page =>
    Buffer.from(/base64,([^"]+)/.exec(page)[1], 'base64')
  );
  await exportArchive(services, { withImages: true }, {});
  return [...reports, ...pictures, ...Object.values(unzipSync(services.sent.shared.at(-1).bytes))];
}

for (const [format, plant] of Object.entries(PLANTED)) {
  test(`a marker in every block of a ${format} reaches nothing that leaves the app`, async () => {
    const studio = createStudio();
    const original = await plant();
    const results = [
      await studio.clean(original),
      await studio.clean(original, { lossless: true }),
      await studio.protect(original)
    ];
    const preview = await makePreview(studio.services, await studio.take(original), CLEAN);

    for (const { removedTags } of results) assert.ok(holdsMarker(JSON.stringify(removedTags)));
    const leaving = [
      await studio.files.read(preview),
      ...results.flatMap(({ output, thumbnail }) => [output, thumbnail]),
      ...(await everythingExported(studio.services))
    ];
    assert.equal(leaving.findIndex(holdsMarker), -1);
  });
}

test('what a phone’s encoder adds is gone from the output and the thumbnail', async () => {
  const added = /Test Phone|hdrgm|Photoshop|AMPF|MPF\0|iDOT/;
  const files = [toJpeg(SMALL_SCENE), toPng(SMALL_SCENE), toPng(withAlpha(SMALL_SCENE, x => x))];
  for (const original of await Promise.all(files)) {
    const { output, thumbnail, inspection } =
      await studioWithEncoder(dirtyAsPhonesDo).clean(original);
    assert.deepEqual(inspection, { kept: [], location: 'none' });
    assert.match(dirtyAsPhonesDo(output).toString('latin1'), added);
    for (const file of [output, thumbnail]) assert.doesNotMatch(file.toString('latin1'), added);
  }
});

test('with stripping off, an encoder’s tags do not pass for the photo’s', async () => {
  const studio = studioWithEncoder(dirtyAsPhonesDo);
  const { inspection, record } = await studio.protect(await toJpeg(SCENE), {
    strip: false,
    format: 'jpeg'
  });
  assert.deepEqual([inspection?.kept, record.watermarked], [[], true]);
});

test('colour under clear pixels is wiped, by Clean and by Protect', async () => {
  const original = await toPng(withAlpha(SCENE, x => (x < 100 ? 0 : x < 110 ? 128 : 255)));
  const studio = createStudio();
  for (const { output, thumbnail } of [
    await studio.clean(original),
    await studio.protect(original)
  ]) {
    for (const pixels of [await decode(output), await decode(thumbnail)]) {
      for (let y = 0; y < SCENE.height; y++) {
        assert.deepEqual(pixelAt(pixels, y % 100, y), [0, 0, 0, 0]);
        assert.equal(pixelAt(pixels, 105, y)[3], 128);
      }
    }
  }
});

test('text in the alpha channel’s lowest bit is wiped, where opaque and where clear', async () => {
  const shape = (x: number) => (x < 48 ? 255 : 0);
  const bit = (at: number) => (MARKER.charCodeAt((at >> 3) % MARKER.length) >> (at % 8)) & 1;
  const carrier = withAlpha(SMALL_SCENE, (x, y) => (shape(x) & 0xfe) | bit(64 * x + y));
  const innocent = await createStudio().clean(await toPng(withAlpha(SMALL_SCENE, shape)));
  assert.deepEqual((await createStudio().clean(await toPng(carrier))).output, innocent.output);
});

test('transparency written to JPEG lands on white', async () => {
  const blue = withAlpha(
    flatPicture({ width: 96, height: 32 }, [0, 0, 200]),
    x => [0, 128, 255][x >> 5]
  );
  const options = { format: 'jpeg', watermark: false } as const;
  const pixels = await decode((await createStudio().protect(await toPng(blue), options)).output);
  const found = [16, 48, 80].flatMap(x => pixelAt(pixels, x, 16));
  const expected = [255, 255, 255, 127, 127, 227, 0, 0, 200];
  assert.ok(
    found.every((sample, at) => Math.abs(sample - expected[at]) <= 2),
    String(found)
  );
});
