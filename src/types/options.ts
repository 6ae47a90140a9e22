import * as z from 'zod/mini';
import { OUTPUT_FORMATS } from './picture';
import type { ProblemCode } from './problem';
import type { ReportFormat } from './record';
import type { Language } from './settings';

// The rules for what users type, shared by the forms and the jobs. Each message is a problem code.

export const OWNER_LIMIT = 64;
export const NOTE_LIMIT = 500;

/** Composed and trimmed, so that text that looks the same hashes the same on every keyboard. */
export const tidyText = (text: string): string => text.normalize('NFC').trim();

export const countCharacters = (text: string): number => [...tidyText(text)].length;

const typedText = (limit: number, tooLong: ProblemCode): z.ZodMiniString<string> =>
  z.string().check(
    z.overwrite(tidyText),
    z.refine(text => countCharacters(text) <= limit, tooLong)
  );

export const defaultOwnerSchema = typedText(OWNER_LIMIT, 'owner-too-long');
export const noteSchema = typedText(NOTE_LIMIT, 'note-too-long');

export const protectOptionsSchema = z.object({
  ownerText: defaultOwnerSchema.check(z.minLength(1, 'owner-missing' satisfies ProblemCode)),
  strip: z.boolean(),
  watermark: z.boolean(),
  format: z.enum(OUTPUT_FORMATS),
  note: noteSchema
});

export type ProtectOptions = z.infer<typeof protectOptionsSchema>;

export interface CleanOptions {
  keepOrientation: boolean;
  /** "Keep original quality". A photo that it cannot apply to is re-encoded as usual. */
  lossless: boolean;
}

export interface ReportOptions {
  format: ReportFormat;
  language: Language;
  withDeviceCode: boolean;
  withNameAndNote: boolean;
}
