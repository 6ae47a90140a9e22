import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { sampleEntry, sampleId } from '../../support/fakes/entries';
import { phoneWith } from '../../support/fakes/phone';
import { importZip, rezip, withJson, zipOf } from './zips';

// The oldest record is the zip's last, so each flaw comes after a record that is fine.
const id = sampleId(1);
const RECORD = `records/${id}.json`;
const IMAGE = `images/${id}.png`;
const THUMB = `thumbs/${id}.jpg`;
const MANIFEST = 'stillseal.json';

let zip, phone, untouched, imported;
before(async () => {
  zip = await zipOf((await phoneWith(sampleEntry(1), sampleEntry(2))).start());
  phone = await phoneWith(sampleEntry(3));
  untouched = await phone.state();
  imported = (await attempt(zip)).state;
});

async function attempt(bytes, copy = phone.clone()) {
  const { code } = await importZip(copy.start(), bytes).catch(error => error);
  return { code, state: await copy.state() };
}

const without = name => rezip(zip, files => delete files[name]);
const withFile = (name, bytes) => rezip(zip, files => (files[name] = bytes));
const withFields = fields => withJson(zip, RECORD, ({ record }) => Object.assign(record, fields));
const replaced = (bytes, text, other) =>
  Buffer.from(Buffer.from(bytes).toString('latin1').replaceAll(text, other), 'latin1');

/** Sets the unpacked size in a file's local header and in its directory entry. */
function claimingSize(bytes, name, size) {
  const copy = Buffer.from(bytes);
  copy.writeUInt32LE(size, copy.indexOf(name) - 8);
  copy.writeUInt32LE(size, copy.lastIndexOf(name) - 22);
  return copy;
}

const REFUSED = {
  'zip-not-an-archive': {
    'an empty file': () => new Uint8Array(),
    'a file that is no zip': () => strToU8('<html>Sign in to download</html>'),
    'an empty zip': () => zipSync({}),
    'a zip of other things': () => zipSync({ 'holiday.jpg': strToU8('photo') })
  },
  'zip-too-new': {
    'a later version': () => withFile(MANIFEST, strToU8('{"kind":"stillseal-archive","version":2}'))
  },
  'zip-damaged': {
    'half a download': () => zip.subarray(0, zip.length >> 1),
    'a changed letter in a record': () => replaced(zip, 'IMG_0001', 'IMG_0007'),
    'a garbled manifest': () => withFile(MANIFEST, strToU8('{"kind":')),
    'a missing record': () => without(RECORD),
    'a missing image': () => without(IMAGE),
    'a missing thumbnail': () => without(THUMB),
    'a swapped image': () => withFile(IMAGE, strToU8('another image')),
    'a swapped thumbnail': () => withFile(THUMB, strToU8('another thumbnail')),
    'an id that is a path': () => withJson(zip, MANIFEST, ({ records }) => records.push('../x')),
    'a record under another id': () => withFields({ id: sampleId(3) }),
    'a record without its fingerprint': () => withFields({ outputSha256: undefined }),
    'a record that is still processing': () => withFields({ status: 'processing' }),
    'a note that no form accepts': () => withFields({ note: 'a'.repeat(501) }),
    'a bomb': () => withFile(`images/${sampleId(9)}.png`, new Uint8Array(20_000_000)),
    'a bomb that claims to be small': () =>
      claimingSize(withFile(IMAGE, new Uint8Array(1e6)), IMAGE, 9),
    'a file that claims gigabytes': () => claimingSize(zip, MANIFEST, 4e9)
  }
};

for (const [code, cases] of Object.entries(REFUSED)) {
  for (const [flaw, make] of Object.entries(cases)) {
    test(`${flaw} is refused as ${code}, and changes nothing`, async () => {
      assert.deepEqual(await attempt(make()), { code, state: untouched });
    });
  }
}

test('paths and tag values in a zip are ignored', async () => {
  const { outputPath, thumbPath } = sampleEntry(3).record;
  const forged = withJson(zip, RECORD, ({ record, removedTags }) => {
    Object.assign(record, { outputPath, thumbPath });
    removedTags[0].value = 'planted';
  });
  assert.deepEqual((await attempt(forged)).state, imported);
});

test('a file that no record of the zip owns is written nowhere', async () => {
  for (const name of [`images/${sampleId(3)}.png`, '../outside.png', '/outside.png']) {
    const forged = withFile(name, strToU8('another image'));
    assert.deepEqual((await attempt(forged)).state, imported, name);
  }
});

test('a zip that would not fit is refused, and unknown free space is no obstacle', async () => {
  const [full, unknown] = [phone.clone(), phone.clone()];
  full.disk.free = zip.length;
  unknown.disk.free = null;
  assert.deepEqual(await attempt(zip, full), { code: 'not-enough-storage', state: untouched });
  assert.deepEqual((await attempt(zip, unknown)).state, imported);
});

test('with any byte changed, a zip imports the same or not at all', async () => {
  const directory = Buffer.from(zip).indexOf('PK\x01\x02');
  const last = zip.length - 1;
  const place = fc.oneof(fc.nat(last), fc.integer({ min: directory, max: last }));
  const property = fc.asyncProperty(place, fc.integer({ min: 1, max: 255 }), async (at, flip) => {
    const { code, state } = await attempt(zip.with(at, zip[at] ^ flip));
    if (code) assert.match(code, /^zip-/);
    assert.deepEqual(state, code ? untouched : imported);
  });
  await fc.assert(property, { seed: 1, numRuns: 150 });
});

test('with any value of a record replaced, a zip is refused or gives readable records', async () => {
  const property = fc.asyncProperty(
    fc.nat(),
    fc.nat(),
    fc.jsonValue(),
    async (part, key, value) => {
      const changed = withJson(zip, RECORD, packed => {
        const target = [packed, packed.record, packed.enclosed, packed.steps[0]][part % 4];
        target[Object.keys(target)[key % Object.keys(target).length]] = value;
      });
      const { code, state } = await attempt(changed);
      if (code) assert.deepEqual({ code, state }, { code: 'zip-damaged', state: untouched });
      else assert.deepEqual([state.records.length, state.unreadable], [3, []]);
    }
  );
  await fc.assert(property, { seed: 2, numRuns: 60 });
});
