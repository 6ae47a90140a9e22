import assert from 'node:assert/strict';
import { test } from 'node:test';
import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { setUpUsers } from './flows';
import { settled } from './looks';
import { tour } from './tour';

const open = setUpUsers();

async function seriousViolations(page: Page) {
  if (await page.evaluate('!window.axe')) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    'axe.run({ resultTypes: ["violations"] })'
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

/** Controls under 44 points, and text that runs off the side of the screen. */
const misfits = (page: Page) =>
  page.evaluate(() => {
    const controls =
      'a, button, input, textarea, [role=radio], [role=switch], [role=tab], [role=link]';
    return [...document.querySelectorAll(`${controls}, [dir=auto]`)].flatMap(element => {
      const { width, height, left, right } = element.getBoundingClientRect();
      if (!element.checkVisibility() || element.closest('[aria-hidden=true]')) return [];
      const name = element.ariaLabel ?? element.textContent;
      if (element.matches(controls) && Math.min(width, height) < 43.5) return [`small: ${name}`];
      return right > innerWidth + 1 && left < innerWidth ? [`cut off: ${name}`] : [];
    });
  });

for (const [colorScheme, locale, width, height] of [
  ['light', 'en', 390, 844],
  ['dark', 'fr', 320, 568]
] as const) {
  test(`every screen passes axe, and fits ${width}×${height}: ${colorScheme}, ${locale}`, async t => {
    const { app, user } = await open(t, {
      colorScheme,
      locale,
      viewport: { width, height },
      reducedMotion: 'reduce'
    });
    const faults: string[] = [];
    const stop = async (name: string) => {
      await settled(app.page);
      const found = [...(await seriousViolations(app.page)), ...(await misfits(app.page))];
      faults.push(...found.map(fault => `${name}: ${fault}`));
    };
    await tour({ app, user, stop });
    assert.deepEqual(faults, []);
  });
}
