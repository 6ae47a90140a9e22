import { execFile } from 'node:child_process';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { problems } from '@/lang/en/problems';
import { toProblem } from '@/types/problem';
import { userOf } from '../e2e/flows';
import { startDriver } from '../e2e/support';
import { dirtyAsPhonesDo } from '../support/containers/planted';
import { studioWithEncoder } from '../support/jobs/codecs';

/** The path of the cleaned file, or the code of the problem that stopped the job. */
export interface Outcome {
  output?: string;
  code?: string;
  location?: string;
}

/** Cleans each file, and may write to `folder`. */
type Route = (paths: string[], folder: string) => Promise<Outcome[]>;

export function runJobs(args: string[], paths: string[], folder: string): Promise<Outcome[]> {
  const command = [
    ...process.execArgv,
    resolve(__dirname, '../../dev/job.ts'),
    ...args,
    '--archive',
    folder,
    ...paths
  ];
  return new Promise((done, reject) => {
    execFile(process.execPath, command, { maxBuffer: 2 ** 29 }, (_, output, errors) => {
      const lines = output.split('\n').filter(Boolean);
      if (lines.length === paths.length) done(lines.map(line => JSON.parse(line)));
      else reject(new Error(`The job runner stopped at ${paths[lines.length]}\n${errors}`));
    });
  });
}

async function cleanEach(
  paths: string[],
  folder: string,
  clean: (path: string) => Promise<Buffer | string>
) {
  await mkdir(folder);
  const outcomes: Outcome[] = [];
  for (const path of paths) {
    const result = await clean(path);
    const output = join(folder, String(outcomes.length));
    if (typeof result !== 'string') await writeFile(output, result);
    outcomes.push(typeof result === 'string' ? { code: result } : { output });
  }
  return outcomes;
}

const withDirtyEncoder: Route = (paths, folder) =>
  cleanEach(paths, folder, async path =>
    studioWithEncoder(dirtyAsPhonesDo)
      .clean(await readFile(path))
      .then(
        ({ output }) => output,
        error => toProblem(error).code
      )
  );

const throughScreens: Route = async (paths, folder) => {
  const codes = new Map(Object.entries(problems).map(([code, { title }]) => [title, code]));
  const anyTitle = new RegExp(`^(${[...codes.keys()].join('|')})`);
  const driver = await startDriver();

  async function cleanAll() {
    const app = await driver.open();
    const { words, pick, control, text, share, back } = userOf(app);
    const problem = text(anyTitle);
    const cleanButton = control('button', words.review.clean(1));

    async function clean(path: string) {
      await pick('clean', path, 'files');
      await cleanButton.or(problem).first().waitFor();
      if (!(await problem.count())) await cleanButton.click();
      await text(words.result.cleaned).or(problem).first().waitFor();
      if (await problem.count())
        return codes.get(anyTitle.exec(await problem.first().innerText())[0]);
      const { bytes } = await share();
      await back();
      return bytes;
    }

    return cleanEach(paths, folder, async path => {
      const result = await clean(path).catch(error => String(error).split('\n')[0]);
      if (typeof result === 'string') await app.goto('/');
      return result;
    });
  }

  return cleanAll().finally(() => driver.close());
};

export const NODE_ROUTES: Record<string, Route> = {
  'job runner': (paths, folder) => runJobs(['clean'], paths, folder),
  'job runner, lossless': (paths, folder) => runJobs(['clean', '--lossless'], paths, folder),
  'dirtying encoder': withDirtyEncoder
};

export const BROWSER_ROUTES: Record<string, Route> = { 'screens in Chromium': throughScreens };
