import type { Page } from 'playwright-core';

/** Waits until no spinner turns and every picture has been drawn. */
export async function settled(page: Page) {
  for (let round = 0; round < 3; round++) {
    await page.waitForFunction(
      () =>
        !document.getAnimations().some(animation => animation.playState === 'running') &&
        [...document.images].every(image => image.complete)
    );
    await page.waitForTimeout(40);
  }
}

/** What a phone's large-text setting does. Icons, the header and the tab bar keep their size there too. */
export function enlargeText(page: Page, factor: number) {
  return page.evaluate(factor => {
    const rules = [...document.styleSheets].flatMap(sheet => [...sheet.cssRules]);
    for (const rule of rules.filter(rule => rule instanceof CSSStyleRule)) {
      for (const property of ['font-size', 'line-height']) {
        const size = rule.style.getPropertyValue(property);
        if (/^[\d.]+px$/.test(size)) rule.style.setProperty(property, `calc(${size} * ${factor})`);
      }
    }
    for (const label of document.querySelectorAll<HTMLElement>('a[role=tab] > [dir]')) {
      Object.assign(label.style, { fontSize: '12px', lineHeight: '16px' });
    }
  }, factor);
}
