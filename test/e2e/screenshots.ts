// npm run screenshots -- FOLDER [--size 390x844] [--dark] [--language fr] [--text 1.5] [--whole]
// Saves a picture of every screen and state. `--whole` also shows what has to be scrolled to.

import { join } from 'node:path';
import { parseArgs } from 'node:util';
import type { Language } from '@/types/settings';
import { userOf } from './flows';
import { enlargeText, settled } from './looks';
import { startDriver } from './support';
import { tour } from './tour';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    size: { type: 'string', default: '390x844' },
    dark: { type: 'boolean' },
    language: { type: 'string', default: 'en' },
    text: { type: 'string', default: '1' },
    whole: { type: 'boolean' }
  }
});

async function run([folder]: string[]) {
  if (!folder) throw new Error('Name a folder for the pictures.');
  const [width, height] = values.size.split('x').map(Number);
  const driver = await startDriver();
  try {
    const app = await driver.open({
      viewport: { width, height },
      colorScheme: values.dark ? 'dark' : 'light',
      locale: values.language,
      reducedMotion: 'reduce'
    });
    const { page } = app;
    let count = 0;
    const stop = async (name: string) => {
      await enlargeText(page, Number(values.text));
      await settled(page);
      const hidden = await page.evaluate(() =>
        Math.max(
          ...[...document.querySelectorAll('div')].map(box => box.scrollHeight - box.clientHeight)
        )
      );
      if (values.whole)
        await page.setViewportSize({ width, height: Math.min(height + hidden, 2 * height) });
      await settled(page);
      await page.screenshot({
        path: join(folder, `${String(++count).padStart(2, '0')}-${name}.png`)
      });
      await page.setViewportSize({ width, height });
    };
    await tour({ app, user: userOf(app, values.language as Language), stop });
    console.log(`${count} pictures are in ${folder}`, ...app.errors);
    await app.close();
  } finally {
    await driver.close();
  }
}

run(positionals).catch(error => {
  console.error(error);
  process.exit(1);
});
