// npm run fuzz -- [FOLDER] [--count N] [--from N] [--leftovers MODULE]
// Mutates generated files, or those in FOLDER, and fails on a crash, a hang or a dirty output.

import { fork } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { photosIn } from '../corpus/manifest';
import { fromCaller, loadJudge } from '../corpus/outsideJudge';
import { checkFile } from './check';
import { mutate } from './mutate';
import { generatedSeeds } from './seeds';

const WORKERS = 2;
const HANG_MS = 20_000;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    count: { type: 'string', default: '100000' },
    from: { type: 'string', default: '0' },
    leftovers: { type: 'string' }
  }
});
const [folder] = positionals;
const from = Number(values.from);
const end = from + Number(values.count);

async function work(first: number) {
  const judge = await loadJudge(values.leftovers);
  const seeds = folder
    ? photosIn(fromCaller(folder)).map(({ path }) => readFileSync(path))
    : await generatedSeeds();
  for (let caseNumber = first; caseNumber < end; caseNumber += WORKERS) {
    const outcome = await checkFile(mutate(seeds, caseNumber), judge).catch(error => {
      console.error(`To repeat this failure: --from ${caseNumber} --count 1`, error);
      return 'failed';
    });
    process.send?.(outcome);
    await setImmediate();
  }
}

/** A hang can only be seen from outside, so the cases run in child processes. */
async function supervise() {
  const tally: Record<string, number> = { refused: 0, reviewed: 0, rewritten: 0, failed: 0 };
  const runs = Array.from({ length: WORKERS }, async (_, i) => {
    let caseNumber = from + i;
    const child = fork(__filename, process.argv.slice(2), {
      env: { ...process.env, FUZZ_FIRST: String(caseNumber) }
    });
    const watchdog = setTimeout(() => child.kill('SIGKILL'), HANG_MS);
    child.on('message', outcome => {
      tally[String(outcome)]++;
      caseNumber += WORKERS;
      watchdog.refresh();
    });
    const [code] = await once(child, 'close');
    clearTimeout(watchdog);
    if (code === 0) return;
    console.error(`A worker hung or crashed. To repeat this: --from ${caseNumber} --count 1`);
    tally.failed++;
  });
  await Promise.all(runs);

  const { refused, reviewed, rewritten, failed } = tally;
  const passed = refused + reviewed + rewritten;
  console.log(`${refused} refused, ${reviewed} only reviewed, ${rewritten} also rewritten`);
  console.log(`${passed} passed, ${failed} failed`);
  process.exitCode = failed || !passed ? 1 : 0;
}

if (process.env.FUZZ_FIRST) work(Number(process.env.FUZZ_FIRST));
else supervise();
