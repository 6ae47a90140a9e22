import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';

const PROJECT = resolve(__dirname, '../../..');

const REPORT_MEMORY = `data:text/javascript,import { writeSync } from 'node:fs';
  process.on('exit', () => writeSync(3, process.resourceUsage().maxRSS + ' '));`;

/** Starts the job runner as npm does when it is called in `folder`. */
export function runJobs(folder: string, ...args: string[]) {
  const { status, stdout, stderr, output } = spawnSync(
    process.execPath,
    ['--import', REPORT_MEMORY, '--import', 'tsx', 'dev/job.ts', ...args],
    {
      cwd: PROJECT,
      env: { ...process.env, INIT_CWD: folder },
      stdio: ['ignore', 'pipe', 'pipe', 'pipe'],
      encoding: 'utf8',
      maxBuffer: Infinity
    }
  );
  const lines = stdout
    .split('\n')
    .filter(Boolean)
    .map(line => JSON.parse(line));
  return { status, lines, stderr, peakBytes: 1024 * parseInt(output[3]) };
}
