import assert from 'node:assert/strict';
import { test } from 'node:test';
import { constants, deflateRawSync } from 'node:zlib';
import fc from 'fast-check';
import { readContainer } from '@/formats/container';
import { LIMITS } from '@/formats/limits';
import { decodeCbor } from '@/metadata/readers/cbor';
import { c2pa, cbor, video, VIDEO_POSITION } from '../../support/containers/attachments';
import { box, join, type Part, u16, u32, zeros } from '../../support/containers/bytes';
import { segments } from '../../support/containers/jpeg';
import { chunk, chunks } from '../../support/containers/png';
import { reviewed, rewritten } from '../../support/containers/reading';
import { gpsAt, TAG, tiff, xmp } from '../../support/containers/tags';
import { JPEG, jpegWith, pngWith, withExif, withXmp } from './files';

const repeated = (count: number, part: Part) => Buffer.concat(Array(count).fill(join(part)));
const nested = (depth: number, wrap: (inner: Buffer) => Buffer, core: Buffer): Buffer =>
  depth ? wrap(nested(depth - 1, wrap, core)) : core;

test('text that inflates to gigabytes is listed as unreadable, and stops nothing', async () => {
  const megabyte = deflateRawSync(zeros(1e6), { finishFlush: constants.Z_FULL_FLUSH });
  const bomb = join([0x78, 0x9c], repeated(3000, megabyte));
  const file = pngWith(
    chunk('zTXt', 'Comment\0\0', bomb),
    chunk('iCCP', 'Display\0\0', bomb),
    chunks.text('Author', 'Studio A')
  );
  const { location, shown } = await reviewed(file);
  assert.deepEqual(
    [location, shown.Author, shown['Unreadable data'].length],
    ['unreadable', ['Studio A'], 2]
  );
  assert.deepEqual(rewritten(file), pngWith());
});

test('EXIF that points at itself, or claims billions of values, is read once', async () => {
  const entry = (tag: number, type: number, count: number) =>
    join(u16(tag), u16(type), u32(count), u32(8));
  const loops = join(
    'MM\0*',
    u32(8),
    u16(3),
    entry(TAG.make, 12, 0xffffffff),
    entry(0x8769, 4, 1),
    entry(0xa005, 4, 1),
    u32(8)
  );
  assert.equal((await reviewed(jpegWith(segments.exif(loops)))).location, 'unreadable');
});

test('nesting past the limit is unreadable, in boxes, XMP, CBOR, JSON and pictures', async () => {
  const files = [
    join(JPEG, video(nested(500, inner => box('udta', inner), VIDEO_POSITION))),
    jpegWith(
      segments.c2pa(nested(500, inner => box('jumb', inner), box('json', '{"City":"Testville"}')))
    ),
    withXmp({}, '<a:b>'.repeat(10_000)),
    jpegWith(
      segments.c2pa(c2pa(box('cbor', repeated(100_000, [0x81])), box('json', '['.repeat(100_000))))
    ),
    nested(40, thumbnail => withExif({ thumbnail }), withExif({ gps: gpsAt() }))
  ];
  for (const file of files) assert.equal((await reviewed(file)).location, 'unreadable');
});

test('thousands of tags give a bounded list, which counts the rest and keeps the position', async () => {
  const fields = Object.fromEntries(
    Array.from({ length: 3000 }, (_, i) => [`dc:field${i}`, 'long text '.repeat(60)])
  );
  const { tags, shown, location } = await reviewed(
    pngWith(chunks.xmp(xmp(fields)), chunk('eXIf', tiff({ gps: gpsAt() })))
  );
  assert.deepEqual([location, tags.length, shown['Tags not listed']], ['found', 202, ['2800']]);
  assert.ok(tags.every(({ value }) => value.length <= 500));
});

test('a file of more blocks than any photo has is refused', () => {
  const files = [
    jpegWith(repeated(LIMITS.blocks, segments.comment('x'))),
    pngWith(repeated(LIMITS.blocks, chunks.text('a', 'b')))
  ];
  for (const file of files) assert.throws(() => readContainer(file), { code: 'damaged' });
});

test('CBOR gives back what was encoded, and throws when it is cut short', () => {
  const { value } = fc.letrec(tie => ({
    value: fc.oneof(
      { maxDepth: 3 },
      fc.integer(),
      fc.double({ noNaN: true }),
      fc.string(),
      fc.array(tie('value')),
      fc.dictionary(fc.string(), tie('value'), { noNullPrototype: true })
    )
  }));
  const property = fc.property(value, fc.nat(), (expected, cut) => {
    const bytes = cbor(expected);
    assert.deepEqual(decodeCbor(bytes), expected);
    assert.throws(() => decodeCbor(bytes.subarray(0, cut % bytes.length)), RangeError);
  });
  fc.assert(property, { seed: 20_260_814 });
  // An open-ended list, with a text in two pieces, a tagged number and a 16-bit float.
  assert.deepEqual(decodeCbor(Buffer.from('9f7f6261626163ffc101f93e00f5ff', 'hex')), [
    'abc',
    1,
    1.5,
    true
  ]);
});
