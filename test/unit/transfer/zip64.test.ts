import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strToU8, Zip, ZipPassThrough } from 'fflate';
import { openZip } from '@/jobs/transfer/zipReader';

/** A zip of 4.4 GB that takes 100 MB: its first file is the same piece over and over. */
function hugeZip() {
  const pieces = [];
  let size = 0;
  const zip = new Zip((_, piece) => {
    pieces.push({ piece, start: size });
    size += piece.length;
  });
  const zeros = new Uint8Array(1e8);
  const filler = { filename: 'filler', size: 44 * zeros.length, crc: 0, compression: 0 };
  zip.add(filler);
  for (let n = 1; n <= 44; n++) filler.ondata(null, zeros, n === 44);
  const last = new ZipPassThrough('last.json');
  zip.add(last);
  last.push(strToU8('"past 4 GB"'), true);
  zip.end();

  return {
    size: async () => size,
    readRange: async (_, offset, length) =>
      Buffer.concat(
        pieces.map(({ piece, start }) =>
          piece.subarray(Math.max(0, offset - start), Math.max(0, offset + length - start))
        )
      )
  };
}

test('a file that starts past 4 GB is found, and one over the limit is refused unread', async () => {
  const zip = await openZip({ files: hugeZip(), breathe: async () => {} }, 'huge.zip');
  const [filler, last] = zip.entries();
  assert.equal(filler.size, 4.4e9);
  assert.equal(await zip.text(last), '"past 4 GB"');
  await assert.rejects(zip.picture(filler), { code: 'zip-damaged' });
});
