import { Buffer } from 'buffer';
import type { CheckKind } from '@/lang/en/report';
import { formatBytes, formatSize } from '@/lang/units';
import type { OutputFormat } from '@/types/picture';
import { isProblemCode } from '@/types/problem';
import { markup, type Content, type Markup } from './markup';
import type { Report } from './model';
import { aside, code, field, fieldRow, log, panel, section, typed } from './parts';
import { STYLES } from './styles';
import { WORDS, type Words } from './words';

export interface Thumbnail {
  bytes: Uint8Array;
  format: OutputFormat;
}

const TONES: Record<CheckKind, 'good' | 'warn' | 'bad' | 'value'> = {
  exact: 'good',
  intact: 'good',
  watermark_match: 'value',
  none: 'value',
  watermark_modified: 'warn',
  missing: 'warn',
  changed: 'bad'
};

/** A history up to this long moves to the next page whole, rather than being cut. */
const SHORT_HISTORY = 4;

/** The report as one HTML page to print. It runs no script and fetches nothing. */
export function reportPage(report: Report, thumbnail: Thumbnail | null): string {
  const words = WORDS[report.language];
  const { sections } = words;
  const { output, deviceCode } = report;
  const body = [
    masthead(report, words),
    hero(report, words, thumbnail),
    output && panel(sections.fingerprint, [code(output.sha256), aside(words.fingerprintMeaning)]),
    section(sections.image, imageFields(report, words)),
    section(sections.watermark, watermarkFields(report, words)),
    output && section(sections.metadata, metadataFields(report, words)),
    // Before the logs, so that the first page can stand alone.
    panel(sections.about, [markup`<p>${report.disclaimer}</p>`, aside(words.madeOffline)], 'plain'),
    section(sections.steps, stepLog(report, words)),
    section(sections.checks, history(report, words), {
      long: report.verifications.length > SHORT_HISTORY
    }),
    deviceCode && panel(sections.deviceCode, [code(deviceCode), aside(words.deviceCodeMeaning)])
  ];
  return markup`<!DOCTYPE html>
<html lang="${report.language}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'">
<meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
<title>${words.title}</title>
<style>${STYLES}</style>
</head>
<body>${body}</body>
</html>`.html;
}

function masthead({ exportedAt }: Report, words: Words): Markup {
  return markup`
<table class="masthead"><tr>
<td><div class="brand">Stillseal</div><h1>${words.title}</h1></td>
<td>${field(words.labels.exported, words.moment(exportedAt))}</td>
</tr></table>`;
}

const dataUri = ({ bytes, format }: Thumbnail): Markup => ({
  html: `data:image/${format};base64,${Buffer.from(bytes).toString('base64')}`
});

function hero(report: Report, words: Words, thumbnail: Thumbnail | null): Markup {
  const { record, output, watermark, metadata } = report;
  const { labels, badges } = words;
  const badge = (text: string, tone = ''): Markup =>
    markup`<span class="badge ${tone}">${text}</span> `;
  const photo = thumbnail
    ? markup`<img alt="${words.thumbnail}" src="${dataUri(thumbnail)}">`
    : aside(words.noThumbnail);
  const summary = [
    output ? badge(badges.fingerprinted) : badge(badges.unfinished, 'bad'),
    watermark && badge(badges.watermarked),
    metadata.cleaned && badge(badges.cleaned),
    field(labels.owner, record.ownerText && typed(record.ownerText, 'owner')),
    field(labels.processed, words.moment(record.createdAt)),
    field(labels.record, code(record.id))
  ];
  return markup`
<section class="whole"><table class="hero"><tr>
<td class="photo">${photo}</td><td>${summary}</td>
</tr></table></section>`;
}

function imageFields(report: Report, { labels, pixels }: Words): Content {
  const { record, image, original, output, language } = report;
  const file = output && `${output.format.toUpperCase()} · ${formatBytes(output.bytes, language)}`;
  return [
    fieldRow(
      field(labels.dimensions, `${formatSize(image)} ${pixels}`),
      field(labels.originalFormat, original.format.toUpperCase()),
      field(labels.file, file)
    ),
    fieldRow(field(labels.originalSha256, code(original.sha256))),
    fieldRow(field(labels.name, record.originalName && typed(record.originalName))),
    fieldRow(field(labels.note, record.note && typed(record.note, 'note')))
  ];
}

function watermarkFields({ watermark }: Report, words: Words): Content {
  if (!watermark) return markup`<p>${words.noWatermark}</p>`;
  const { id, payload } = watermark;
  return [
    fieldRow(
      field(words.labels.watermarkId, id && code(id)),
      field(words.labels.payload, payload && code(payload)),
      null
    ),
    aside(words.watermarkMeaning)
  ];
}

function metadataFields({ metadata: { removed, inspection } }: Report, words: Words): Content {
  const counts = removed.map(({ group, count }) => `${words.groups[group]}\u00a0(${count})`);
  const kept = inspection?.kept.map(block => words.kept[block]);
  return fieldRow(
    field(words.labels.removed, counts.join(', ') || words.none),
    field(words.labels.kept, kept && (kept.join(', ') || words.pictureOnly)),
    field(words.labels.location, inspection && words.location[inspection.location])
  );
}

function stepLog({ steps }: Report, words: Words): Markup {
  const rows = steps.map(({ at, step, ok, detail }) => {
    const said = isProblemCode(detail) ? words.problems[detail].title : detail;
    const result = markup`<span class="${ok ? 'good' : 'bad'}">${ok ? words.done : words.failed}</span>
<span class="aside detail">${said}</span>`;
    return [words.moment(at), words.steps[step], result];
  });
  return log([words.labels.when, words.labels.step, words.labels.result], rows);
}

function history({ verifications }: Report, words: Words): Markup {
  if (verifications.length === 0) return markup`<p>${words.noChecks}</p>`;
  const rows = verifications.map(({ at, result, checkedSha256 }) => [
    words.moment(at),
    [
      markup`<span class="${TONES[result]}">${words.checks[result]}</span> `,
      checkedSha256 && code(checkedSha256)
    ]
  ]);
  return log([words.labels.when, words.labels.checked], rows);
}
