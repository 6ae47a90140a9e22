import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import type { Browser, BrowserContextOptions, Download } from 'playwright-core';
import type { Switch } from '../../../dev/browser/device';
import { privateFolderOf } from './privateFolder';

/** A path, or a file that a test made. */
export type TestFile = string | { name: string; bytes: Uint8Array };

export interface AppOptions extends BrowserContextOptions {
  /** Where to start, such as `/archive` or `/?deny-write`. */
  path?: string;
}

export type App = Awaited<ReturnType<typeof openAppIn>>;

const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  colorScheme: 'light',
  locale: 'en-GB',
  permissions: ['clipboard-read', 'clipboard-write']
};
const PATIENCE_MS = 60_000;

/** Opens the app as a fresh install. */
export async function openAppIn(browser: Browser, url: string, options: AppOptions = {}) {
  const { path = '/', ...contextOptions } = options;
  const context = await browser.newContext({ ...PHONE, baseURL: url, ...contextOptions });
  context.setDefaultTimeout(PATIENCE_MS);
  const page = await context.newPage();

  const errors: string[] = [];
  const requests: string[] = [];
  page.on('pageerror', error => errors.push(error.message));
  page.on('console', message => {
    if (['error', 'warning'].includes(message.type())) errors.push(message.text());
  });
  context.on('request', request => {
    if (!/^(blob|data):/.test(request.url())) requests.push(request.url());
  });

  async function goto(path: string) {
    await page.goto(path);
    // The first words come after the sweep at launch, which would take a test's own files.
    await page
      .waitForFunction(() => document.getElementById('root')?.textContent)
      .catch(cause => {
        throw new Error(`The app did not start. ${errors.join('\n')}`, { cause });
      });
  }
  await goto(path);

  const scratch = await mkdtemp(join(tmpdir(), 'stillseal-picks-'));
  async function onDisk(file: TestFile) {
    if (typeof file === 'string') return resolve(file);
    const path = join(await mkdtemp(join(scratch, 'pick-')), file.name);
    await writeFile(path, file.bytes);
    return path;
  }
  const pathsOf = (files: TestFile | TestFile[]) => Promise.all([files].flat().map(onDisk));

  /** The `count` files that `action` saves or shares. */
  async function downloads(count: number, action: () => Promise<unknown>) {
    const caught: Download[] = [];
    const all = page.waitForEvent('download', download => caught.push(download) === count);
    await Promise.all([all, action()]);
    return Promise.all(
      caught.map(async download => ({
        name: download.suggestedFilename(),
        bytes: await readFile(await download.path())
      }))
    );
  }

  return {
    page,
    files: privateFolderOf(page),
    /** Every console error, warning and uncaught exception so far. */
    errors,
    /** Every address that the page has asked the network for, since it opened or went offline. */
    requests,
    goto,
    reload: () => goto(page.url()),
    downloads,
    download: async (action: () => Promise<unknown>) => (await downloads(1, action))[0],

    /** Answers the picker that `action` opens. */
    async choose(files: TestFile | TestFile[], action: () => Promise<unknown>) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), action()]);
      await chooser.setFiles(await pathsOf(files));
    },

    /** Drags files onto the page, which stands in for sharing them into the app. */
    async drop(files: TestFile | TestFile[]) {
      const session = await context.newCDPSession(page);
      const data = { items: [], files: await pathsOf(files), dragOperationsMask: 1 };
      for (const type of ['dragEnter', 'dragOver', 'drop'] as const) {
        await session.send('Input.dispatchDragEvent', { type, x: 150, y: 300, data });
      }
      await session.detach();
    },

    /** Denies a permission or fills the storage, at once and until it is switched off. */
    setSwitch: (name: Switch, on = true) =>
      page.evaluate(
        ([key, value]) => localStorage.setItem(key, value),
        [`device:${name}`, on ? 'on' : 'off']
      ),

    async goOffline() {
      await page.waitForLoadState('networkidle');
      await context.setOffline(true);
      requests.length = 0;
    },

    async close() {
      await context.close();
      await rm(scratch, { recursive: true, force: true });
    }
  };
}
