import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { extname, join, posix } from 'node:path';
import { runExpo } from '../../../dev/expoCli';

export interface Site {
  url: string;
  close(): Promise<void>;
}

const TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css',
  '.png': 'image/png'
};

async function serveFolder(folder: string) {
  const server = createServer(async (request, response) => {
    const send = async (path: string) => {
      const content = await readFile(join(folder, posix.normalize(decodeURIComponent(path))));
      response.setHeader('Content-Type', TYPES[extname(path)] ?? 'application/octet-stream');
      response.setHeader('Cache-Control', 'max-age=3600');
      response.end(content);
    };
    await send(new URL(request.url ?? '/', 'http://localhost').pathname).catch(() =>
      send('/index.html')
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server;
}

/** Exports the browser entry and serves it on loopback, unless STILLSEAL_URL names a running one. */
export async function serveApp(): Promise<Site> {
  if (process.env.STILLSEAL_URL) return { url: process.env.STILLSEAL_URL, close: async () => {} };

  const folder = await mkdtemp(join(tmpdir(), 'stillseal-web-'));
  const removeFolder = () => rm(folder, { recursive: true, force: true });
  try {
    await runExpo(['export', '--platform', 'web', '--output-dir', folder, 'dev']);
  } catch (error) {
    await removeFolder();
    throw error;
  }
  const server = await serveFolder(folder);
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await removeFolder();
    }
  };
}
