// npm run test:corpus -- FOLDER [--leftovers MODULE] [--only ROUTE]
// Reviews and cleans every photo in a folder, and has outside readers judge what comes out.

import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { readTags } from './exifTool';
import { type Look, LOOK_TAGS, lookOf } from './look';
import { photosIn, type Sample } from './manifest';
import { fromCaller, loadJudge } from './outsideJudge';
import { BROWSER_ROUTES, NODE_ROUTES, runJobs } from './routes';
import { judgeOutput, judgeReview, type Verdict } from './verdicts';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { leftovers: { type: 'string' }, only: { type: 'string', default: '' } }
});

const tally = { passed: 0, failed: 0 };

function report(route: string, samples: Sample[], verdicts: Verdict[], summary: string) {
  verdicts.forEach(({ faults }, i) => {
    tally[faults.length ? 'failed' : 'passed']++;
    if (faults.length) console.log(`FAILED ${route}: ${samples[i].name}: ${faults.join('; ')}`);
  });
  console.log(`${route}: ${summary}`);
}

async function originalLooks(samples: Sample[]) {
  const tags = await readTags(
    samples.map(({ path }) => path),
    ...LOOK_TAGS
  );
  const looks: (Look | null)[] = [];
  for (const { path, mustBeRefused } of samples) {
    looks.push(mustBeRefused ? null : await lookOf(path, tags.get(path) ?? {}).catch(() => null));
  }
  return looks;
}

async function check(folder: string, samples: Sample[], scratch: string) {
  const beside = join(folder, '../tools/leftovers.mjs');
  const judgePath = values.leftovers ?? (existsSync(beside) ? beside : undefined);
  const judge = await loadJudge(judgePath);
  const paths = samples.map(({ path }) => path);
  console.log(
    `${paths.length} files, judged by ExifTool${judgePath ? ` and ${judgePath}` : ' alone'}`
  );

  const reviews = await runJobs(['review'], paths, join(scratch, 'review'));
  const states = reviews.map(({ location = 'refused' }) => location);
  const counts = [...new Set(states)].map(
    state => `${states.filter(each => each === state).length} ${state}`
  );
  report(
    'review',
    samples,
    samples.map((sample, i) => judgeReview(sample, reviews[i])),
    counts.join(', ')
  );

  const looking = originalLooks(samples);
  async function follow(routes: typeof NODE_ROUTES) {
    for (const [name, route] of Object.entries(routes).filter(([name]) =>
      name.includes(values.only)
    )) {
      const outcomes = await route(paths, join(scratch, name));
      const tags = await readTags(
        outcomes.flatMap(({ output }) => output ?? []),
        '-a',
        '-u',
        '-ee'
      );
      const verdicts: Verdict[] = [];
      for (const [i, original] of (await looking).entries()) {
        verdicts.push(await judgeOutput(samples[i], outcomes[i], { original, tags, judge }));
      }
      const colourDifferences = verdicts.map(({ deltaE }) => deltaE ?? 0);
      const maxDifference = Math.max(...colourDifferences);
      const worstSample = samples[colourDifferences.indexOf(maxDifference)];
      const summary = `${tags.size} cleaned, worst mean ΔE2000 ${maxDifference.toFixed(2)} (${worstSample.name})`;
      report(name, samples, verdicts, summary);
    }
  }
  await Promise.all([looking.then(() => follow(NODE_ROUTES)), follow(BROWSER_ROUTES)]);
}

async function main() {
  const folder = positionals[0] && fromCaller(positionals[0]);
  const samples = folder && existsSync(folder) ? photosIn(folder) : [];
  if (!samples.length) {
    console.error('Name a folder of JPEG, PNG or HEIC files: npm run test:corpus -- FOLDER');
    return 2;
  }
  const scratch = await mkdtemp(join(tmpdir(), 'stillseal-corpus-'));
  await check(folder, samples, scratch).finally(() =>
    rm(scratch, { recursive: true, force: true })
  );
  console.log(`${tally.passed} passed, ${tally.failed} failed`);
  return tally.failed ? 1 : 0;
}

main().then(code => (process.exitCode = code));
