import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seededRandom } from '@/watermark/random';
import { decode, encode, GENERATORS } from '@/watermark/sturdy/code';
import { PAYLOAD } from '../../support/pictures/marked';

const signsOf = (payload: string) => Float32Array.from(encode(payload), bit => 1 - 2 * bit);

/** What 200 transmissions decode to, under Gaussian noise of this deviation. */
function decodeNoisy(deviation: number) {
  const random = seededRandom(11);
  const gaussian = () => Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
  const signs = signsOf(PAYLOAD);
  return Array.from({ length: 200 }, () =>
    decode(signs.map(sign => sign + deviation * gaussian()))
  );
}

test('the payload survives a quarter of its coded bits being wrong', () => {
  const reads = decodeNoisy(1.48).filter(payload => payload === PAYLOAD).length;
  assert.ok(reads >= 190, `${reads} of 200`);
});

test('too much noise gives nothing, never another payload', () => {
  assert.deepEqual(new Set(decodeNoisy(2)), new Set([PAYLOAD, null]));
});

test('the two coarsest rings are enough', () => {
  const evidence = signsOf(PAYLOAD).map((sign, i) => (i % GENERATORS.length < 2 ? sign : 0));
  assert.equal(decode(evidence), PAYLOAD);
});

test('a well-coded message that is no payload is refused, and so is silence', () => {
  assert.equal(decode(signsOf('1'.repeat(24))), null);
  assert.equal(decode(signsOf(PAYLOAD).fill(0)), null);
});
