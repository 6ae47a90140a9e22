import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readBoxes } from '@/formats/boxes';
import { readJpeg, trimScans } from '@/formats/jpeg/read';
import { readResources } from '@/formats/photoshop';
import { rewrite } from '@/formats/rewrite';
import { readTiff, writeTiff } from '@/formats/tiff';
import { readXmp } from '@/formats/xmp';
import { checkFile } from '../../fuzz/check';
import { mutate } from '../../fuzz/mutate';
import { generatedSeeds } from '../../fuzz/seeds';
import { box, join } from '../../support/containers/bytes';
import { beforeLast } from '../../support/containers/jpeg';
import { resource, tiff, xmp } from '../../support/containers/tags';
import { photoLike } from '../../support/pictures/generate';
import { sharpOf } from '../../support/pictures/rasters';

fc.configureGlobal({ seed: 20_260_814 });

const bytes = fc.uint8Array({ maxLength: 40 }).map(array => join(array));

test('a mutated file is refused, or reviewed and rewritten clean', async () => {
  const seeds = await generatedSeeds();
  for (const seed of seeds) assert.notEqual(await checkFile(seed), 'refused');
  const outcomes = new Set();
  const property = fc.asyncProperty(fc.nat(), async caseNumber => {
    outcomes.add(await checkFile(mutate(seeds, caseNumber)));
  });
  await fc.assert(property, { numRuns: 1000 });
  assert.equal(outcomes.size, 3);
});

test('counting blocks finds the exact end of any scan that libjpeg writes', async () => {
  const side = fc.integer({ min: 1, max: 70 });
  const options = fc.record({
    quality: fc.integer({ min: 5, max: 100 }),
    progressive: fc.boolean(),
    optimiseScans: fc.boolean(),
    optimiseCoding: fc.boolean(),
    chromaSubsampling: fc.constantFrom('4:2:0', '4:4:4')
  });
  const space = fc.constantFrom('srgb', 'b-w', 'cmyk');
  const slack = fc.uint8Array({ max: 0xfe });
  const property = fc.asyncProperty(
    side,
    side,
    space,
    options,
    slack,
    async (width, height, space, options, slack) => {
      const jpeg = await sharpOf(photoLike({ width, height }))
        .toColourspace(space)
        .jpeg({ ...options })
        .toBuffer();
      const exact = await trimScans(readJpeg(beforeLast(jpeg, 0xd9, slack)), async () => {});
      assert.deepEqual(Buffer.concat(rewrite(exact)), jpeg);
    }
  );
  await fc.assert(property, { numRuns: 50 });
});

test('EXIF directories read back as they were written, also after a new layout', () => {
  const entries = fc.dictionary(fc.integer({ min: 1, max: 0x7fff }).map(String), bytes, {
    noNullPrototype: true
  });
  const property = fc.property(
    entries,
    entries,
    entries,
    fc.boolean(),
    (ifd0, exif, gps, littleEndian) => {
      const first = readTiff(tiff({ ifd0, exif, gps, littleEndian }));
      for (const read of [first, readTiff(writeTiff(first, all => all))]) {
        const found = [read.ifd0, read.exif, read.gps].map(list =>
          Object.fromEntries(list.map(({ tag, value }) => [tag, join(value)]))
        );
        assert.deepEqual([read.whole, ...found], [true, ifd0, exif, gps]);
      }
    }
  );
  fc.assert(property);
});

test('XMP gives each value once, as an attribute or an element, and notices a cut', () => {
  const text = fc.stringMatching(/^[a-z>'=/][a-z >'=/]{0,20}$/);
  const property = fc.property(
    fc.array(text),
    fc.array(text),
    fc.nat(),
    (attributes, listed, cut) => {
      const packet = xmp(
        Object.fromEntries(attributes.map((value, i) => [`dc:field${i}`, value])),
        `<dc:subject><rdf:Bag>${listed.map(value => `<rdf:li>${value}</rdf:li>`).join('\n')}</rdf:Bag></dc:subject>`
      );
      const { properties, whole } = readXmp(packet);
      assert.deepEqual(
        [whole, properties.map(({ value }) => join(value).toString())],
        [true, [...attributes, ...listed]]
      );
      assert.equal(readXmp(packet.subarray(0, cut % packet.length)).whole, false);
    }
  );
  fc.assert(property);
});

test('boxes and Photoshop resources give the whole ones before a cut, and the rest', () => {
  const property = fc.property(fc.array(bytes), bytes, (bodies, last) => {
    const cutBox = box('last', last, 'cut').subarray(0, -1);
    const { boxes, rest } = readBoxes(join(...bodies.map(body => box('test', body)), cutBox));
    assert.deepEqual([boxes.map(({ body }) => body), rest], [bodies, cutBox]);

    const cutResource = resource(1, join(last, 'cut')).subarray(0, -2);
    const read = readResources(join(...bodies.map(body => resource(1, body)), cutResource));
    assert.deepEqual([read.resources.map(({ data }) => data), read.rest], [bodies, cutResource]);
  });
  fc.assert(property);
});
