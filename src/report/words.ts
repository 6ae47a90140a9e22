import { problems as englishProblems, type ProblemWords } from '@/lang/en/problems';
import { report as english, type ReportWords } from '@/lang/en/report';
import { problems as frenchProblems } from '@/lang/fr/problems';
import { report as french } from '@/lang/fr/report';
import type { Language } from '@/types/settings';

export type Words = ReportWords & { problems: ProblemWords };

export const WORDS: Record<Language, Words> = {
  en: { ...english, problems: englishProblems },
  fr: { ...french, problems: frenchProblems }
};

/** Always in UTC, since a time zone would say roughly where the sender is. */
export function formatMoment(moment: string, { months }: Words): string {
  const date = new Date(moment);
  const day = `${date.getUTCDate()} ${months[date.getUTCMonth()]} ${date.getUTCFullYear()}`;
  return `${day}, ${date.toISOString().slice(11, 19)} UTC`;
}
