import { PAPER } from '@/types/services';
import type { Markup } from './markup';

const BLUE = '#0069B4';
const TINT = '#EEF5FB';
const INK = '#111827';
const GREY = '#5B6472';
const RULE = '#DDE3EA';
const SANS = `-apple-system, Roboto, 'Segoe UI', Inter, 'Helvetica Neue', Arial, sans-serif`;
const MONO = `ui-monospace, Menlo, 'Roboto Mono', Consolas, 'Liberation Mono', monospace`;

/** Blocks and tables only, which WebKit and Android's WebView both know how to paginate. */
export const STYLES: Markup = {
  html: `
@page {
  size: ${PAPER.width}pt ${PAPER.height}pt;
  margin: ${PAPER.margin}pt;
  @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt ${SANS}; color: ${GREY}; }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  font: 9.5pt/1.4 ${SANS};
  font-variant-ligatures: no-common-ligatures;
  color: ${INK};
  background: #fff;
  overflow-wrap: break-word;
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
table { width: 100%; table-layout: fixed; border-collapse: collapse; }
th, td { text-align: left; vertical-align: top; font-weight: 400; }
tr, .whole { break-inside: avoid; page-break-inside: avoid; }
section { margin-top: 16pt; }
h1 { font-size: 21pt; line-height: 1.2; }
h2 { font-size: 11pt; color: ${BLUE}; break-after: avoid; page-break-after: avoid; }
section > h2 { padding-bottom: 4pt; border-bottom: 0.75pt solid ${RULE}; }

.masthead { border-bottom: 2pt solid ${BLUE}; }
.masthead td { padding-bottom: 9pt; vertical-align: bottom; }
.masthead td + td { width: 38%; text-align: right; }
.brand { font-size: 11pt; font-weight: 700; color: ${BLUE}; }

.hero td { vertical-align: middle; }
.hero td + td { padding-left: 20pt; }
.hero .label { margin-top: 7pt; }
.photo { width: 50%; height: 110pt; padding: 8pt; text-align: center; background: #F3F5F8; }
.photo img { display: block; margin: auto; max-width: 100%; max-height: 205pt; }
.owner { font-size: 15pt; line-height: 1.3; font-weight: 700; }
.badge {
  display: inline-block;
  margin: 0 3pt 3pt 0;
  padding: 2pt 7pt;
  border-radius: 9pt;
  font-size: 8pt;
  font-weight: 600;
  color: ${BLUE};
  background: ${TINT};
}
.badge.bad { background: #FDECEC; }

.panel { padding: 10pt 13pt; border-radius: 7pt; background: ${TINT}; }
.panel .code { display: block; margin: 3pt 0; font-size: 11.5pt; font-weight: 700; }
.panel.plain { border: 0.75pt solid ${RULE}; background: none; }
.panel.plain .aside { margin-top: 3pt; }
.panel.plain h2 { margin-bottom: 2pt; font-size: 9.5pt; color: ${INK}; }

.fields td { padding: 7pt 10pt 0 0; }
.label, .aside, th { font-size: 8pt; color: ${GREY}; }
.value { font-weight: 600; }
section > p { margin-top: 6pt; }
.code { font: 9pt/1.5 ${MONO}; word-break: break-all; }
.typed {
  white-space: pre-wrap;
  unicode-bidi: plaintext;
  text-align: left;
  font-variant-ligatures: normal;
}
.note { font-weight: 400; }

.log th { padding: 6pt 8pt 3pt 0; }
.log th:first-child { width: 35%; }
.log td { padding: 4pt 8pt 4pt 0; font-size: 9pt; border-top: 0.5pt solid ${RULE}; }
.log .code { display: block; font-size: 7.5pt; color: ${GREY}; }
.detail { margin-left: 4pt; }
.good, .warn, .bad { font-weight: 600; }
.good { color: #047857; }
.warn { color: #A14A07; }
.bad { color: #B91C1C; }
`
};
