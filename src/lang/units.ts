import type { Size } from '@/types/picture';
import type { Language } from '@/types/settings';

const BYTE_UNITS: Record<Language, string[]> = {
  en: ['B', 'kB', 'MB', 'GB'],
  fr: ['o', 'ko', 'Mo', 'Go']
};

/** Decimal units, as the phones' own file apps show them. */
export function formatBytes(bytes: number, language: Language): string {
  const power = Math.min(3, Math.floor(Math.log10(Math.max(1, bytes)) / 3));
  const amount = (bytes / 1000 ** power).toFixed(power < 2 ? 0 : 1);
  return `${language === 'fr' ? amount.replace('.', ',') : amount} ${BYTE_UNITS[language][power]}`;
}

export const formatSize = ({ width, height }: Size): string => `${width} × ${height}`;

const DAY = { day: 'numeric', month: 'short', year: 'numeric' } as const;
const DATE_STYLES = {
  moment: { ...DAY, hour: 'numeric', minute: '2-digit' },
  utcDay: { ...DAY, timeZone: 'UTC' },
  clock: { hour: 'numeric', minute: '2-digit', second: '2-digit' }
} as const;

/** Making a formatter is a slow native call on Hermes, and a list needs one for every row. */
const formatters: Record<string, Intl.DateTimeFormat> = {};

/** The phone's own regional form, such as en-GB, when it is one of this language. */
function localeOf(language: Language): string {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  return locale.startsWith(language) ? locale : language;
}

export function formatDate(
  date: string | Date,
  language: Language,
  style: keyof typeof DATE_STYLES = 'moment'
): string {
  formatters[language + style] ??= new Intl.DateTimeFormat(localeOf(language), DATE_STYLES[style]);
  return formatters[language + style].format(new Date(date));
}
