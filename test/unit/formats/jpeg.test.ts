import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { DHT, SOS } from '@/formats/jpeg/markers';
import { readJpeg, trimScans } from '@/formats/jpeg/read';
import { rewrite } from '@/formats/rewrite';
import { samsungTrailer, video } from '../../support/containers/attachments';
import { join, zeros } from '../../support/containers/bytes';
import {
  beforeLast,
  plainJpeg,
  restartingJpeg,
  segment,
  segments,
  withSegments
} from '../../support/containers/jpeg';
import { holdsMarker, MARKER } from '../../support/containers/planted';
import { inspected, rewritten } from '../../support/containers/reading';

const bothKinds = () =>
  Promise.all([false, true].map(progressive => plainJpeg(undefined, { progressive })));

async function trimmed(file: Uint8Array, breathe = async () => {}) {
  const exact = await trimScans(readJpeg(file), breathe);
  return exact && Buffer.concat(rewrite(exact));
}

/** Makes the first segment of a kind longer than its fields call for. */
function lengthen(jpeg: Buffer, marker: number) {
  const at = jpeg.indexOf(join([0xff, marker]));
  const end = at + 2 + jpeg.readUInt16BE(at + 2);
  return join(
    jpeg.subarray(0, at),
    segment(marker, jpeg.subarray(at + 4, end), MARKER),
    jpeg.subarray(end)
  );
}

const HIDING_PLACES: Record<string, (jpeg: Buffer) => Buffer> = {
  'between segments': jpeg => beforeLast(jpeg, 0xdb, MARKER),
  'in a segment before the last scan': jpeg => beforeLast(jpeg, 0xda, segment(0xe9, MARKER)),
  'in a segment after the last scan': jpeg => beforeLast(jpeg, 0xd9, segments.comment(MARKER)),
  'behind a reserved marker': jpeg => withSegments(jpeg, segment(0xf3, MARKER)),
  'after a quantisation table': jpeg => lengthen(jpeg, 0xdb),
  'after a Huffman table': jpeg => lengthen(jpeg, 0xc4),
  'after a scan’s header': jpeg => lengthen(jpeg, 0xda),
  'in a table that no scan uses': jpeg => withSegments(jpeg, segment(0xdb, [3], MARKER.padEnd(64))),
  'in a table that a later one replaces': jpeg =>
    withSegments(jpeg, segment(0xc4, [0], zeros(15), [MARKER.length], MARKER)),
  'after the end marker': jpeg => join(jpeg, MARKER),
  'in a second JPEG after the end marker': jpeg =>
    join(jpeg, withSegments(jpeg, segments.comment(MARKER))),
  'in a video after the end marker': jpeg => join(jpeg, video(MARKER))
};

for (const [place, hide] of Object.entries(HIDING_PLACES)) {
  test(`bytes hidden ${place} are found and removed`, async () => {
    for (const jpeg of await bothKinds()) {
      assert.notDeepEqual(inspected(hide(jpeg)).leftovers, []);
      assert.deepEqual(rewritten(hide(jpeg)), jpeg);
    }
  });
}

test('the JFIF and Adobe segments keep only what tells the colour transform', async () => {
  const jpeg = await plainJpeg();
  const adobe = (flags: string, extra: string) => segment(0xee, 'Adobe\0\x64', flags, [1], extra);
  const stuffed = withSegments(
    jpeg,
    segments.jfif([7, 1], MARKER.padEnd(21)),
    adobe('flag', MARKER)
  );
  assert.deepEqual(rewritten(stuffed), withSegments(jpeg, segments.jfif(), adobe('\0\0\0\0', '')));
});

test('bytes hidden inside a scan, after its last block, are trimmed', async () => {
  for (const jpeg of await bothKinds()) {
    assert.deepEqual(await trimmed(beforeLast(jpeg, 0xd9, MARKER, [0xff, 0], MARKER)), jpeg);
  }
  const [, progressive] = await bothKinds();
  assert.deepEqual(await trimmed(beforeLast(progressive, 0xc4, MARKER)), progressive);
  assert.deepEqual(await trimmed(restartingJpeg(20, MARKER)), restartingJpeg(20));
});

test('a scan that cannot be counted is left to the re-encode', async () => {
  const jpeg = await plainJpeg();
  const repaired = join(jpeg.subarray(0, -60), [0xff, 0xd9]);
  const arithmetic = join(jpeg);
  arithmetic[jpeg.indexOf(join([0xff, 0xc0])) + 1] = 0xc9;
  assert.equal(await trimmed(repaired), null);
  assert.equal(await trimmed(arithmetic), null);
  assert.deepEqual(inspected(arithmetic).leftovers, ['unusual coding']);
});

test('counting a large scan can be cancelled part-way', async () => {
  const jpeg = await plainJpeg({ width: 400, height: 400 });
  await assert.rejects(
    trimmed(jpeg, () => Promise.reject(new Error('cancelled'))),
    /cancelled/
  );
});

test('a JPEG without its end marker is accepted, and loses whatever follows its picture', async () => {
  for (const jpeg of await bothKinds()) {
    const trailers = [
      '',
      [0xff],
      MARKER,
      zeros(100),
      video(MARKER),
      samsungTrailer({ Note: MARKER }),
      jpeg
    ];
    for (const trailer of trailers) {
      const file = join(jpeg.subarray(0, -2), trailer);
      assert.ok(inspected(file).leftovers.includes('no end marker'));
      assert.deepEqual(rewritten(file), jpeg);
    }
  }
});

test('an unfinished download is damaged, although its zeros read as blocks', async () => {
  const jpeg = await plainJpeg();
  assert.throws(() => readJpeg(join(jpeg.subarray(0, -150), zeros(5000))), { code: 'damaged' });
});

test('a photo that stops within its last block keeps its pixels, and becomes valid', async () => {
  const jpeg = await plainJpeg(
    { width: 272, height: 256 },
    { chromaSubsampling: '4:4:4', quality: 95 }
  );
  const short = jpeg.subarray(0, -5);
  const forgiving = await sharp(short, { failOn: 'none' }).raw().toBuffer();
  assert.deepEqual(
    await sharp(rewritten(short), { failOn: 'warning' }).raw().toBuffer(),
    forgiving
  );
  assert.throws(() => readJpeg(jpeg.subarray(0, -300)), { code: 'damaged' });
});

test('the picture data is handed on as a view, not copied', async () => {
  const jpeg = join(await plainJpeg({ width: 200, height: 200 }), MARKER);
  const parts = rewrite(readJpeg(jpeg));
  assert.deepEqual(
    parts.map(part => part.buffer === jpeg.buffer),
    [false, true, false]
  );
  assert.ok(!holdsMarker(join(...parts)));
});

test('a progressive JPEG with no DC scan keeps its quantisation tables', async () => {
  const jpeg = await plainJpeg(undefined, { progressive: true });
  const dcScanStart = jpeg.indexOf(join([0xff, SOS]));
  const dcScanEnd = jpeg.indexOf(join([0xff, DHT]), dcScanStart);
  const input = join(jpeg.subarray(0, dcScanStart), jpeg.subarray(dcScanEnd));
  const decodePixels = (file: Uint8Array) => sharp(file, { failOn: 'none' }).raw().toBuffer();
  assert.deepEqual(await decodePixels(rewritten(input)), await decodePixels(input));
});
