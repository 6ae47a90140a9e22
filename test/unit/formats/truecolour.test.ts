import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deflateSync } from 'node:zlib';
import fc from 'fast-check';
import sharp from 'sharp';
import { split } from '@/formats/bytes';
import { readPng } from '@/formats/png/read';
import { decodeTruecolour } from '@/formats/png/truecolour';
import { join, u32, zeros } from '../../support/containers/bytes';
import { chunk, plainPng, withChunks } from '../../support/containers/png';

const WIDTH = 7;
const FILTER_NAMES = ['None', 'Sub', 'Up', 'Average', 'Paeth'];
const PIXEL_FORMATS = {
  RGB: { bitDepth: 8, colourType: 2, bytesPerPixel: 3 },
  RGBA: { bitDepth: 8, colourType: 6, bytesPerPixel: 4 },
  '16-bit RGB': { bitDepth: 16, colourType: 2, bytesPerPixel: 6 },
  '16-bit RGBA': { bitDepth: 16, colourType: 6, bytesPerPixel: 8 }
};

/** Builds a PNG with several IDAT chunks. Each scanline starts with its filter type. */
function buildPng(scanlines: Uint8Array[], { bitDepth, colourType } = PIXEL_FORMATS.RGB) {
  return join(
    '\x89PNG\r\n\x1a\n',
    chunk('IHDR', u32(WIDTH), u32(scanlines.length), [bitDepth, colourType, 0, 0, 0]),
    ...split(deflateSync(join(...scanlines)), 20).map(body => chunk('IDAT', body)),
    chunk('IEND')
  );
}

for (const [formatName, format] of Object.entries(PIXEL_FORMATS)) {
  for (const [filterType, filterName] of FILTER_NAMES.entries()) {
    test(`${formatName} with the ${filterName} filter decodes to the same samples as in sharp`, async () => {
      const rowLength = WIDTH * format.bytesPerPixel;
      // A maximum of 2 makes ties in the Paeth predictor frequent.
      const row = fc
        .constantFrom(2, 255)
        .chain(max => fc.uint8Array({ minLength: rowLength, maxLength: rowLength, max }));
      const property = fc.asyncProperty(fc.array(row, { minLength: 1 }), async rows => {
        const png = buildPng(
          rows.map(bytes => join([filterType], bytes)),
          format
        );
        const expected = new Uint8Array(await sharp(png).raw().toBuffer());
        assert.deepEqual(decodeTruecolour(readPng(png), true)?.data, expected);
      });
      await fc.assert(property, { seed: 1, numRuns: 20 });
    });
  }
}

test('keepAlpha false drops the alpha channel', () => {
  const png = buildPng([join([0], ...Array(WIDTH).fill([10, 20, 30, 255]))], PIXEL_FORMATS.RGBA);
  assert.deepEqual(decodeTruecolour(readPng(png), false), {
    width: WIDTH,
    height: 1,
    channels: 3,
    data: Uint8Array.from(Array(WIDTH).fill([10, 20, 30]).flat())
  });
});

const UNSUPPORTED_PNGS = {
  grey: () => sharp(plainPng()).toColourspace('b-w').png().toBuffer(),
  paletted: () => sharp(plainPng()).png({ palette: true }).toBuffer(),
  interlaced: () => sharp(plainPng()).png({ progressive: true }).toBuffer(),
  'colour-keyed': async () => withChunks(plainPng(), chunk('tRNS', zeros(6)))
};

for (const [kind, createPng] of Object.entries(UNSUPPORTED_PNGS)) {
  test(`${kind} input returns null`, async () => {
    assert.equal(decodeTruecolour(readPng(await createPng()), true), null);
  });
}

test('a truncated scanline throws decode-failed', () => {
  const png = buildPng([zeros(3 * WIDTH)]);
  assert.throws(() => decodeTruecolour(readPng(png), true), { code: 'decode-failed' });
});

test('an unknown filter type throws decode-failed', () => {
  const png = buildPng([join([5], zeros(3 * WIDTH))]);
  assert.throws(() => decodeTruecolour(readPng(png), true), { code: 'decode-failed' });
});
