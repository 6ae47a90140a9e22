import assert from 'node:assert/strict';
import { type Container, readContainer } from '@/formats/container';
import { inspect } from '@/formats/inspect';
import { trimScans } from '@/formats/jpeg/read';
import { rewrite, type RewriteOptions } from '@/formats/rewrite';
import { reviewContainer } from '@/metadata/review';
import { tagWords } from '@/metadata/words';
import { Problem } from '@/types/problem';
import type { Judge } from '../corpus/outsideJudge';
import { restartingJpeg } from '../support/containers/jpeg';
import { plainPng } from '../support/containers/png';

const TARGETS = [restartingJpeg(1), plainPng()].map(file => readContainer(file));

const written = (container: Container, options?: RewriteOptions) =>
  Buffer.concat(rewrite(container, options));

async function assertClean(output: Buffer, judge: Judge) {
  const container = readContainer(output);
  const { kept, leftovers } = inspect(container);
  assert.deepEqual([...kept.filter(name => name !== 'colour'), ...leftovers, ...judge(output)], []);
  assert.deepEqual(await reviewContainer(container), { location: 'none', tags: [] });
  assert.ok(written(container).equals(output), 'A second rewrite changed the output');
}

/** Throws unless the bytes are refused with a `Problem`, or everything made from them is sound. */
export async function checkFile(bytes: Uint8Array, judge: Judge = () => []) {
  let container: Container;
  try {
    container = readContainer(bytes);
  } catch (error) {
    if (error instanceof Problem) return 'refused';
    throw error;
  }

  for (const tag of (await reviewContainer(container)).tags) {
    for (const text of [tag.name, tag.value, ...Object.values(tagWords(tag, 'fr'))]) {
      assert.match(text, /^\P{Cc}{1,500}$/u);
    }
  }
  for (const target of TARGETS) {
    await assertClean(written(target, { colourFrom: container }), judge);
    const carrier = readContainer(written(target, { carryFrom: container }));
    assert.deepEqual(inspect(carrier).leftovers, []);
    assert.equal(carrier.orientation, 1);
  }

  const exact =
    container.format === 'jpeg' ? await trimScans(container, async () => {}) : container;
  if (!exact || exact.format === 'heic') return 'reviewed';
  await assertClean(written(exact), judge);
  return 'rewritten';
}
