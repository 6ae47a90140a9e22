import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test, type TestContext } from 'node:test';
import { constants, deflateRawSync } from 'node:zlib';
import { workFolderOf } from '@/archive/layout';
import { parseCommand } from '../../../dev/node/command';
import { hasher } from '../../../dev/node/crypto';
import { createFolderFiles } from '../../../dev/node/files';
import { createNodeServices } from '../../../dev/node/services';
import { chunk, plainPng, withChunks } from '../../support/containers/png';
import { sampleId, unfinishedEntry } from '../../support/fakes/entries';
import { cameraFile, pngClaiming, SCENE } from '../../support/jobs/photos';
import { runJobs } from '../../support/jobs/runner';
import { decode, toJpeg } from '../../support/pictures/rasters';

async function folderWith(t: TestContext, contents: Record<string, Uint8Array | string>) {
  const folder = mkdtempSync(join(tmpdir(), 'stillseal-runner-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const files = createFolderFiles(folder);
  for (const [path, content] of Object.entries(contents)) await files.write(path, content);
  return {
    folder,
    files,
    run: (kind, ...args) => runJobs(folder, kind, '--archive', 'store', ...args)
  };
}

test('it protects and verifies, a line a file, and goes on after a failure', async t => {
  const original = await cameraFile(SCENE);
  const { files, run } = await folderWith(t, { 'a.jpg': original, 'small.png': plainPng() });

  const { status, lines } = run('protect', '--owner', 'Studio A', 'gone.jpg', 'small.png', 'a.jpg');
  const [gone, small, made] = lines;
  assert.equal(status, 1);
  assert.deepEqual(
    lines.map(({ file, ok, ms }) => `${file} ${ok} ${typeof ms}`),
    ['gone.jpg false number', 'small.png false number', 'a.jpg true number']
  );
  assert.match(gone.error, /could not be read/);
  assert.match(small.error, /^Image too small to watermark/);
  assert.equal(await hasher.sha256(readFileSync(made.output)), made.record.outputSha256);
  assert.deepEqual(await files.read('a.jpg'), original);

  await files.write('copy.jpg', await toJpeg(await decode(made.output), 90));
  const verdicts = run('verify', made.output, 'copy.jpg', 'a.jpg').lines;
  const { id, watermarkPayload } = made.record;
  assert.deepEqual(
    verdicts.map(({ outcome, recordId, changes, payload }) => [
      outcome,
      recordId,
      changes,
      payload
    ]),
    [
      ['exact', id, [], watermarkPayload],
      ['watermark_modified', id, [], watermarkPayload],
      ['none', null, [], null]
    ]
  );

  const [again] = run('protect', '--owner', 'Studio B', '--format', 'jpeg', 'copy.jpg').lines;
  assert.deepEqual([made.alreadyMarked, again.alreadyMarked], [false, true]);
  assert.deepEqual([again.record.watermarked, again.record.outputFormat], [false, 'jpeg']);
  assert.deepEqual(await files.list('store/work'), []);
});

test('it first puts right what a killed run left', async t => {
  const left = `store/${workFolderOf(sampleId(9))}/original`;
  const { folder, files, run } = await folderWith(t, {
    'a.jpg': await cameraFile(SCENE),
    [left]: 'x'
  });
  await createNodeServices(join(folder, 'store')).archive.put(unfinishedEntry(1, 'processing'));

  const { status, lines } = run('review', 'a.jpg');
  assert.deepEqual([status, lines[0].location, lines[0].tags[0].group], [0, 'found', 'location']);
  const { records } = await createNodeServices(join(folder, 'store')).archive.list();
  assert.deepEqual([records[0].status, await files.size(left)], ['failed', null]);
});

test('it will not sweep a folder of somebody else’s', async t => {
  const { files, run } = await folderWith(t, { 'store/work/plan.png': plainPng() });
  const { status, stderr } = run('clean', 'store/work/plan.png');
  assert.deepEqual([status, await files.list('store/work')], [2, ['plan.png']]);
  assert.match(stderr, /is not a Stillseal archive/);
});

test('200 MP, an empty file and 4 GB of compressed text are answered within 512 MB', async t => {
  const megabyte = deflateRawSync(Buffer.alloc(2 ** 20, 'a'), {
    finishFlush: constants.Z_FULL_FLUSH
  });
  const text = chunk(
    'zTXt',
    'Comment\0\0',
    [0x78, 0x9c],
    Buffer.concat(Array(4096).fill(megabyte))
  );
  const contents = {
    'huge.png': pngClaiming(16_320, 12_240),
    'empty.jpg': '',
    'bomb.png': withChunks(plainPng(), text)
  };
  const { run } = await folderWith(t, contents);

  const { lines, peakBytes } = run('clean', ...Object.keys(contents));
  assert.match(lines[0].error, /^Image too large \(16320 × 12240\).*40 megapixels/);
  assert.match(lines[1].error, /^This file is empty/);
  assert.ok(lines[2].record.bytes < 2000);
  assert.ok(peakBytes < 512e6, `${peakBytes} bytes`);
});

test('bad usage is told what is wrong', () => {
  for (const [args, message] of [
    ['shred --archive a b', /KIND must be one of/],
    ['clean b', /--archive/],
    ['clean --archive a', /at least one file/],
    ['clean --archive a --fast b', /Unknown option '--fast'/],
    ['protect --archive a --format gif b', /--format must be one of: png, jpeg/]
  ] as const) {
    assert.throws(() => parseCommand(args.split(' ')), message);
  }
});
