import { problems as englishProblems, type ProblemWords } from '@/lang/en/problems';
import { report as english, type ReportWords } from '@/lang/en/report';
import { problems as frenchProblems } from '@/lang/fr/problems';
import { report as french } from '@/lang/fr/report';
import { formatDate } from '@/lang/units';
import type { Language } from '@/types/settings';

export interface Words extends ReportWords {
  problems: ProblemWords;
  moment(at: string): string;
}

/** Always in UTC, since a time zone would say roughly where the sender is. */
const momentIn = (language: Language) => (at: string) =>
  `${formatDate(at, language, 'utcDay')}, ${new Date(at).toISOString().slice(11, 19)} UTC`;

export const WORDS: Record<Language, Words> = {
  en: { ...english, problems: englishProblems, moment: momentIn('en') },
  fr: { ...french, problems: frenchProblems, moment: momentIn('fr') }
};
