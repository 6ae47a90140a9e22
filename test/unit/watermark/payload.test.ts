import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  bitsOfHex,
  crcOf,
  dateOfDay,
  dayOf,
  hexOfBits,
  ownerHashOf,
  packPayload,
  unpackPayload
} from '@/watermark/payload';
import { hasher } from '../../../dev/node/crypto';

const FIELDS = { watermarkId: '00c0ffee', ownerHash: '5d1e7a09', createdDay: 37 };

test('every field comes back from 96 bits, leading zeros included', () => {
  const payload = packPayload(FIELDS);
  assert.match(payload, /^100c0ffee5d1e7a090025[0-9a-f]{3}$/);
  assert.deepEqual(unpackPayload(payload), { version: 1, ...FIELDS });
});

test('both CRCs give their catalogued check values', () => {
  const digits = Buffer.from('123456789').toString('hex');
  assert.equal(crcOf(digits, 12, 0xf13), 'd4d');
  assert.equal(crcOf(digits, 16, 0x1021), '29b1');
});

test('any one wrong bit is refused', () => {
  const bits = bitsOfHex(packPayload(FIELDS));
  for (const wrong of bits.keys()) {
    assert.equal(unpackPayload(hexOfBits(bits.with(wrong, 1 - bits[wrong]))), null, `bit ${wrong}`);
  }
});

test('blank bits, an unknown version and malformed text are refused', () => {
  const newer = `2${packPayload(FIELDS).slice(1, 21)}`;
  for (const hex of ['0'.repeat(24), 'f'.repeat(24), newer + crcOf(newer, 12, 0xf13), '', 'zz']) {
    assert.equal(unpackPayload(hex), null, hex);
  }
});

test('an owner hash is the start of the SHA-256, however the text was typed', async () => {
  assert.equal(await ownerHashOf('abc', hasher), 'ba7816bf');
  assert.equal(await ownerHashOf(' Cafe\u0301 ', hasher), await ownerHashOf('Caf\u00e9', hasher));
});

test('days are counted in UTC, and a wrong clock still fits the field', () => {
  assert.equal(dayOf(new Date('2020-01-01T23:59:59Z')), 0);
  assert.equal(dayOf(new Date('2020-01-01T23:00:00-02:00')), 1);
  assert.equal(dateOfDay(366).toISOString(), '2021-01-01T00:00:00.000Z');
  assert.equal(dayOf(new Date(0)), 0);
  assert.equal(dayOf(new Date('2400-01-01')), 0xffff);
});
