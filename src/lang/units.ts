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
