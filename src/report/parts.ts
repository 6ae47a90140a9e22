import { markup, type Content, type Markup } from './markup';

// The pieces that the printed report is built from. styles.ts has their look.

export const code = (text: string): Markup => markup`<span class="code">${text}</span>`;

/** What a user typed, with its own line breaks and writing direction. */
export const typed = (text: string, style: 'owner' | 'note' | '' = ''): Markup =>
  markup`<div class="typed ${style}" dir="auto">${text}</div>`;

export const aside = (text: string): Markup => markup`<p class="aside">${text}</p>`;

/** A label over its value, or nothing if there is no value. */
export const field = (label: string, value: Content): Markup | null =>
  value ? markup`<div class="label">${label}</div><div class="value">${value}</div>\n` : null;

/** Fields side by side. An absent one keeps its column, so that the rows line up. */
export const fieldRow = (...fields: (Markup | null)[]): Content =>
  fields.some(Boolean) && markup`<table class="fields">${row(fields)}</table>`;

const row = (cells: Content[]): Markup =>
  markup`<tr>${cells.map(cell => markup`<td>${cell}</td>`)}</tr>\n`;

/** A table that may run over many pages, with its headings repeated on each. */
export const log = (headings: string[], rows: Content[][]): Markup => markup`
<table class="log">
<thead><tr>${headings.map(heading => markup`<th scope="col">${heading}</th>`)}</tr></thead>
<tbody>${rows.map(row)}</tbody>
</table>`;

export const section = (title: string, body: Content, { long = false } = {}): Markup => markup`
<section class="${long ? '' : 'whole'}"><h2>${title}</h2>${body}</section>`;

export const panel = (title: string, body: Content, style: 'plain' | '' = ''): Markup => markup`
<section class="whole"><div class="panel ${style}"><h2>${title}</h2>${body}</div></section>`;
