import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { readProfile } from '@/formats/colour/profile';
import { lookupTable, profile, profileText } from '../../support/containers/attachments';
import { u32 } from '../../support/containers/bytes';
import { heic, items, properties } from '../../support/containers/heic';
import { segments, withSegments } from '../../support/containers/jpeg';
import { holdsMarker, MARKER } from '../../support/containers/planted';
import { chunk, chunks, plainPng, withChunks } from '../../support/containers/png';
import { inspected, rewritten } from '../../support/containers/reading';
import { flatPicture } from '../../support/pictures/generate';

const ORANGE = [200, 110, 70];
const SIZE = { width: 16, height: 16 };
const PNG = plainPng(flatPicture(SIZE, ORANGE));
const MID_GREY = plainPng(flatPicture(SIZE, [100, 100, 100]));

const asJpeg = (png: Buffer, space = 'srgb') =>
  sharp(png).toColourspace(space).jpeg({ quality: 100 }).toBuffer();

/** The first pixel, as a colour-managed viewer on an sRGB screen shows it. */
async function seen(file: Uint8Array) {
  return [...(await sharp(file).toColourspace('srgb').raw().toBuffer()).subarray(0, 3)];
}

async function assertLooks(file: Uint8Array, expected: number[]) {
  const actual = await seen(file);
  assert.ok(
    actual.every((value, i) => Math.abs(value - expected[i]) <= 2),
    `${actual} is not ${expected}`
  );
}

const WIDE_PNG = withChunks(PNG, chunks.profile(profile()));

test('a wide-gamut photo looks the same, and its profile no longer names anyone', async () => {
  const named = profile({ tags: { dmnd: profileText('Studio A') } });
  const files = [
    withChunks(PNG, chunks.profile(named)),
    withSegments(await asJpeg(PNG), segments.profile(named))
  ];
  for (const file of files) {
    assert.deepEqual(inspected(file).leftovers, ['profile']);
    const output = rewritten(file);
    assert.deepEqual(await seen(output), await seen(file));
    assert.notDeepEqual(await seen(output), await seen(rewritten(file, { colourFrom: null })));

    const { icc } = await sharp(output).metadata();
    assert.doesNotMatch(icc.toString('latin1'), /TEST|APPL|Studio|Display/);
    assert.deepEqual(
      [...readProfile(icc).tags.keys()].join(' '),
      'desc cprt bTRC bXYZ gTRC gXYZ rTRC rXYZ wtpt'
    );
  }
});

test('the inspection notices a single byte of origin in a rebuilt profile', async () => {
  const output = rewritten(withSegments(await asJpeg(PNG), segments.profile(profile())));
  output[output.indexOf('acsp') + 4] = 1;
  assert.deepEqual(inspected(output), { kept: [], leftovers: ['profile'] });
});

test('text between the stages of a lookup table goes, and the table still converts', async () => {
  const file = withChunks(PNG, chunks.profile(profile({ tags: { A2B0: lookupTable(MARKER) } })));
  assert.ok(holdsMarker(file) && !holdsMarker(rewritten(file)));
  // The table takes the samples as linear light, so they show lighter.
  await assertLooks(rewritten(file), [229, 175, 143]);
});

test('a CMYK profile that spans many segments survives, and is never put on RGB', async () => {
  const file = await sharp(PNG).withIccProfile('cmyk').toColourspace('cmyk').jpeg().toBuffer();
  assert.ok(file.length > 200_000);
  assert.deepEqual(await seen(rewritten(file)), await seen(file));
  assert.deepEqual(inspected(rewritten(file)), { kept: ['colour'], leftovers: [] });
  assert.deepEqual(rewritten(PNG, { colourFrom: file }), PNG);
});

test('a grey profile keeps its tone on RGB pixels, and an RGB one on grey pixels', async () => {
  const grey = await asJpeg(MID_GREY, 'b-w');
  const light = withSegments(grey, segments.profile(profile({ space: 'GRAY' })));
  // 100 of 255 under a gamma of 1.5.
  const expected = [136, 136, 136];
  const spread = rewritten(MID_GREY, { colourFrom: light });
  await assertLooks(spread, expected);
  await assertLooks(rewritten(grey, { colourFrom: spread }), expected);
});

test('a profile that viewers ignore in its own file is not brought to life', () => {
  for (const icc of [profile({ space: 'GRAY' }), profile().subarray(0, 300), MARKER]) {
    assert.deepEqual(rewritten(withChunks(PNG, chunks.profile(icc))), PNG);
  }
});

test('colour stated in PNG chunks or HEIC code points looks the same in a JPEG', async () => {
  const jpeg = await asJpeg(PNG);
  const { icc } = await sharp(await sharp(PNG).withIccProfile('p3').toBuffer()).metadata();
  const inP3 = await seen(withChunks(PNG, chunks.profile(icc)));
  const p3Points = [31_270, 32_900, 68_000, 32_000, 26_500, 69_000, 15_000, 6000];
  const cases: [Buffer, number[]][] = [
    [WIDE_PNG, await seen(WIDE_PNG)],
    [withChunks(PNG, chunk('cICP', [12, 13, 0, 1])), inP3],
    [withChunks(PNG, chunk('cHRM', ...p3Points.map(u32))), inP3],
    [heic([items.picture(properties.codePoints(12, 13))]), inP3],
    [heic([items.grid([2]), items.picture(properties.profile(icc))]), inP3],
    [withChunks(PNG, chunk('gAMA', u32(100_000))), [229, 175, 143]]
  ];
  for (const [colourFrom, expected] of cases)
    await assertLooks(rewritten(jpeg, { colourFrom }), expected);
});

test('the many ways to say sRGB add no profile', async () => {
  const jpeg = await asJpeg(PNG);
  const sources = [
    withChunks(PNG, chunk('sRGB', [0]), chunk('gAMA', u32(100_000))),
    withChunks(PNG, chunk('gAMA', u32(45_455))),
    heic([items.picture(properties.codePoints(5, 1))])
  ];
  for (const colourFrom of sources) assert.deepEqual(rewritten(jpeg, { colourFrom }), jpeg);
});

test('a PNG’s colour chunks stay, unless another file’s colour replaces them', () => {
  const linear = withChunks(PNG, chunk('gAMA', u32(100_000)));
  assert.deepEqual(rewritten(linear), linear);
  assert.deepEqual(rewritten(WIDE_PNG, { colourFrom: linear }), linear);
  assert.deepEqual(rewritten(linear, { colourFrom: null }), PNG);
});
