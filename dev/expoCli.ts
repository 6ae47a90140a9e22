import { execFile, spawn } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const ROOT = join(__dirname, '..');

const CLI = require.resolve('expo/bin/cli');

/** With these, Expo asks nothing of the network or of a terminal. */
const OPTIONS = {
  cwd: ROOT,
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' }
};

export function startExpo(args: string[]): ChildProcess {
  return spawn(process.execPath, [CLI, ...args], {
    ...OPTIONS,
    stdio: ['ignore', 'inherit', 'inherit']
  });
}

/** Runs an Expo command to its end, and gives what it printed. */
export async function runExpo(args: string[]): Promise<string> {
  const run = promisify(execFile);
  return (await run(process.execPath, [CLI, ...args], { ...OPTIONS, maxBuffer: Infinity })).stdout;
}
