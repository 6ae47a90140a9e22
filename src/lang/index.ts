import type { Language } from '@/types/settings';
import { app as enApp } from './en/app';
import { help as enHelp } from './en/help';
import { jobs as enJobs } from './en/jobs';
import { problems as enProblems } from './en/problems';
import { report as enReport } from './en/report';
import { app as frApp } from './fr/app';
import { help as frHelp } from './fr/help';
import { jobs as frJobs } from './fr/jobs';
import { problems as frProblems } from './fr/problems';
import { report as frReport } from './fr/report';

const en = { ...enApp, ...enJobs, ...enHelp, problems: enProblems, report: enReport };
const fr = { ...frApp, ...frJobs, ...frHelp, problems: frProblems, report: frReport };

export type Words = typeof en;

export const dictionaries: Record<Language, Words> = { en, fr };

export const APP_NAME = 'Stillseal';

/** Each in its own language, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', fr: 'Français' };
