import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deflateSync } from 'node:zlib';
import sharp from 'sharp';
import { decodePng } from '@/jobs/pixels/decode';
import { join, u16, u32 } from '../../support/containers/bytes';
import { chunk } from '../../support/containers/png';
import { studioWithEncoder } from '../../support/jobs/codecs';
import { SCENE } from '../../support/jobs/photos';
import { paint, withAlpha } from '../../support/pictures/generate';
import { marked } from '../../support/pictures/marked';
import { decode, psnrOf, toPng } from '../../support/pictures/rasters';

const GREY_STRIPES = paint(SCENE, (x, y) => Array(3).fill(40 + 20 * ((x + 2 * y) % 9)));

const BAND_KINDS = {
  RGBA: image => image.ensureAlpha().png({ adaptiveFiltering: true }),
  '16-bit': image => image.toColourspace('rgb16').png(),
  grey: image => image.toColourspace('b-w').png(),
  paletted: image => image.png({ palette: true, dither: 0 })
};

for (const [kind, recode] of Object.entries(BAND_KINDS)) {
  test(`${kind} bands give the same marked pixels as RGB ones`, async () => {
    const studio = studioWithEncoder((bytes, { crop }) =>
      crop ? recode(sharp(bytes)).toBuffer() : bytes
    );
    const { record, output } = await studio.protect(await toPng(GREY_STRIPES));
    const expected = await marked(GREY_STRIPES, record.watermarkPayload);
    assert.equal(psnrOf(await decode(output), expected), Infinity);
  });
}

test('bands may lose their alpha channel where it is opaque', async () => {
  const original = withAlpha(SCENE, (_, y) => (y < 280 ? 255 : 99));
  const studio = studioWithEncoder((bytes, { crop }) =>
    crop?.y === 0 ? sharp(bytes).removeAlpha().toBuffer() : bytes
  );
  const { output } = await studio.clean(await toPng(original));
  assert.deepEqual(await decode(output), original);
});

test('grey rows that end within a byte, with a transparent black, are read right', () => {
  const png = join(
    '\x89PNG\r\n\x1a\n',
    chunk('IHDR', u32(2), u32(2), [1, 0, 0, 0, 0]),
    chunk('tRNS', u16(0)),
    chunk('IDAT', deflateSync(join([0, 0b1000_0000, 0, 0b0100_0000]))),
    chunk('IEND')
  );
  assert.deepEqual(
    [...decodePng(png).data],
    [255, 0, 0, 255].flatMap(level => Array(4).fill(level))
  );
});
