import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { buildReport } from '@/report/model';
import { reportPage } from '@/report/page';
import { WORDS } from '@/report/words';
import { PAPER } from '@/types/services';
import { LANGUAGES } from '@/types/settings';
import { launchChromium } from '../../e2e/support/chromium';
import { pdfPages } from '../../e2e/support/pdf';
import { sampleEntry, sampleVerification, unfinishedEntry } from '../../support/fakes/entries';
import { photoLike } from '../../support/pictures/generate';
import { toJpeg } from '../../support/pictures/rasters';

let browser, page, thumbnail;
before(async () => {
  browser = await launchChromium();
  const width = Math.round(((PAPER.width - 2 * PAPER.margin) * 96) / 72);
  page = await browser.newPage({ viewport: { width, height: 900 } });
  thumbnail = { format: 'jpeg', bytes: await toJpeg(photoLike({ width: 96, height: 64 }, 1), 80) };
});
after(() => browser.close());

async function show(entry, language = 'en', withNameAndNote = false) {
  const occasion = { exportedAt: '2026-04-01T23:30:00.000Z', appVersion: '1.0.0' };
  const report = buildReport(entry, { ...occasion, language, withNameAndNote });
  await page.setContent(reportPage(report, thumbnail));
}

const print = async () => pdfPages(await page.pdf({ preferCSSPageSize: true }));

const CHECKS = {
  exact: {},
  watermark_modified: { outcome: 'watermark_modified' },
  intact: { subject: 'stored' },
  changed: { subject: 'stored', outcome: 'none' }
};

for (const language of LANGUAGES) {
  const words = WORDS[language];

  test(`the first page stands alone, and the steps follow (${language})`, async () => {
    const entry = sampleEntry(1);
    const { outputSha256, originalSha256, watermarkPayload } = entry.record;
    await show(entry, language);
    const pages = await print();
    const facts = ['Studio A', '3000 × 2000', '2026, 23:30:00 UTC', words.disclaimer];
    for (const text of [...facts, outputSha256, originalSha256, watermarkPayload]) {
      assert.ok(pages[0].includes(text), text);
    }
    for (const step of Object.values(words.steps)) assert.ok(pages.join().includes(step), step);
    assert.equal(await page.locator('img').evaluate(image => image.naturalWidth), 96);
  });

  test(`a long history runs over pages, and no row is cut (${language})`, async () => {
    const entry = sampleEntry(1);
    const rows = Array.from({ length: 80 }, (_, n) => {
      const [kind, fields] = Object.entries(CHECKS)[n % 4];
      const checkedSha256 = String(n).padStart(64, 'c');
      entry.verifications.push(sampleVerification(entry.record, n, { ...fields, checkedSha256 }));
      return `UTC ${words.checks[kind]} ${checkedSha256}`;
    });
    await show(entry, language);
    const pages = await print();
    assert.ok(pages.length >= 4);
    for (const row of rows)
      assert.ok(
        pages.some(text => text.includes(row)),
        row
      );
  });

  test(`a failed step is told in words (${language})`, async () => {
    const entry = unfinishedEntry(1, 'failed');
    entry.steps[0] = { ...entry.steps[0], ok: false, detail: 'decode-failed' };
    await show(entry, language);
    assert.ok((await page.innerText('body')).includes(words.problems['decode-failed'].title));
  });

  test(`no word claims more than a mark can show (${language})`, () => {
    assert.doesNotMatch(JSON.stringify(words), /authenti|proof|prove|preuve|prouv/i);
  });
}

test('owner, name and note appear as typed, inside the margins', async () => {
  const texts = {
    ownerText: 'W'.repeat(64),
    originalName: `"><img src=x> </style> &amp; $& 写真.jpg`,
    note: `<script>document.title = 'ran'</script>\n\n  استوديو التصوير 📷 <!-- ${'long'.repeat(90)}`
  };
  const entry = sampleEntry(1, texts);
  entry.steps[0].detail = '<iframe></iframe>';
  await show(entry, 'en', true);
  assert.deepEqual(await page.locator('.typed').allInnerTexts(), Object.values(texts));
  assert.equal(await page.locator('script, iframe, img:not([src^="data:"])').count(), 0);
  assert.ok(await page.evaluate(() => document.documentElement.scrollWidth <= innerWidth));
});

test('the page’s policy would stop a script that got in', async () => {
  await show(sampleEntry(1));
  await page.evaluate(() => {
    const script = document.createElement('script');
    script.textContent = 'document.title = "ran"';
    document.body.append(script);
  });
  assert.equal(await page.title(), 'Verification report');
});
