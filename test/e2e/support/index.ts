import { after, before } from 'node:test';
import type { TestContext } from 'node:test';
import { openAppIn } from './app';
import type { AppOptions } from './app';
import { launchChromium } from './chromium';
import { serveApp } from './site';

export type { App, AppOptions, TestFile } from './app';
export { pdfPages, pdfText } from './pdf';

/** The served app and a Chromium to open it in, for a script. */
export async function startDriver(chromiumArgs?: string[]) {
  const browser = await launchChromium(chromiumArgs);
  const site = await serveApp().catch(async error => {
    await browser.close();
    throw error;
  });
  return {
    open: (options?: AppOptions) => openAppIn(browser, site.url, options),
    async close() {
      await browser.close();
      await site.close();
    }
  };
}

/** For the top of a test file. Gives a function that opens a fresh install for one test. */
export function setUpDriver() {
  let driver: Awaited<ReturnType<typeof startDriver>>;
  before(async () => {
    driver = await startDriver();
  });
  after(() => driver?.close());
  return async (t: TestContext, options?: AppOptions) => {
    const app = await driver.open(options);
    t.after(() => app.close());
    return app;
  };
}
