// Builds the browser entry once, then runs test/e2e/*.test.ts against it. An argument keeps only the
// files whose names hold it; one that starts with `--` goes to Node's test runner.

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { serveApp } from './support/site';

async function run(args: string[]): Promise<number> {
  const flags = args.filter(arg => arg.startsWith('--'));
  const wanted = args.filter(arg => !flags.includes(arg)).map(arg => basename(arg));
  const files = readdirSync(__dirname)
    .filter(name => name.endsWith('.test.ts'))
    .filter(name => wanted.length === 0 || wanted.some(part => name.includes(part)))
    .map(name => join(__dirname, name));
  if (files.length === 0) throw new Error(`No end-to-end test file matches ${wanted.join(', ')}`);

  console.log('Preparing the browser entry…');
  const site = await serveApp();
  try {
    const runner = spawn(
      process.execPath,
      [
        '--import',
        'tsx',
        '--test',
        '--test-concurrency=2',
        '--test-reporter=spec',
        ...flags,
        ...files
      ],
      { stdio: 'inherit', env: { ...process.env, STILLSEAL_URL: site.url } }
    );
    const [code] = await once(runner, 'exit');
    return code ?? 1;
  } finally {
    await site.close();
  }
}

run(process.argv.slice(2)).then(
  code => process.exit(code),
  error => {
    console.error(error.message);
    process.exit(1);
  }
);
