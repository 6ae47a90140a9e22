/** HTML that `markup` made, and that is therefore safe to put into more of it. */
export interface Markup {
  html: string;
}

export type Content = Markup | string | number | false | null | undefined | Content[];

function render(content: Content): string {
  if (content === false || content === null || content === undefined) return '';
  if (Array.isArray(content)) return content.map(render).join('');
  if (typeof content === 'object') return content.html;
  return String(content).replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

/** A template whose values are escaped unless they are markup themselves. */
export function markup(parts: TemplateStringsArray, ...values: Content[]): Markup {
  return { html: parts.map((part, at) => part + render(values[at])).join('') };
}
