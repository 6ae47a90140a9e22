import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { startExpo } from './expoCli';

const USUAL_PORT = 8081;
const LOOPBACK = '127.0.0.1';
const BUNDLE_PATH = /"(\/[\w./]+\.bundle\?platform=web[^"]*)"/g;

function isFree(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const probe = createServer().once('error', () => resolve(false));
    probe.listen(port, LOOPBACK, () => probe.close(() => resolve(true)));
  });
}

async function choosePort(asked: string | undefined): Promise<number> {
  if (!asked) {
    let port = USUAL_PORT;
    while (!(await isFree(port))) port++;
    return port;
  }
  const port = Number(asked);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(`"${asked}" is not a port. Give a number from 1 to 65535.`);
  }
  if (!(await isFree(port))) throw new Error(`Port ${port} is not free. Give another with --port.`);
  return port;
}

/** Metro bundles on the first request. Making those here spares the visitor a blank page. */
async function warmUp(origin: string): Promise<void> {
  while (!(await fetch(origin).catch(() => null))) await sleep(200);
  const paths = new Set(['/']);
  for (const path of paths) {
    const text = await (await fetch(origin + path)).text();
    for (const [, bundle] of text.matchAll(BUNDLE_PATH)) paths.add(bundle);
  }
}

async function serve(): Promise<void> {
  const { values } = parseArgs({ options: { port: { type: 'string', short: 'p' } } });
  const port = await choosePort(values.port ?? process.env.PORT);
  const expo = startExpo(['start', 'dev', '--localhost', '--port', String(port)]);
  expo.once('exit', code => process.exit(code ?? 0));
  process.once('exit', () => expo.kill());
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  // Node gives up on a request after five minutes, but a slow computer's Metro goes on.
  await warmUp(`http://${LOOPBACK}:${port}`).catch(() => undefined);
  console.log(`\nStillseal is ready at http://localhost:${port}`);
  console.log('Photos to try it on are in dev/samples/.');
}

serve().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
