import * as z from 'zod/mini';
import { OUTPUT_FORMATS } from './picture';
import { hex } from './record';

export const LANGUAGES = ['en', 'fr'] as const;
const APPEARANCES = ['system', 'light', 'dark'] as const;

export const settingsSchema = z.object({
  defaultOwner: z.string(),
  defaultFormat: z.enum(OUTPUT_FORMATS),
  language: z.enum(['system', ...LANGUAGES]),
  appearance: z.enum(APPEARANCES),
  installSalt: hex(32)
});

export type Language = (typeof LANGUAGES)[number];
export type Settings = z.infer<typeof settingsSchema>;
export type Preferences = Omit<Settings, 'installSalt'>;
