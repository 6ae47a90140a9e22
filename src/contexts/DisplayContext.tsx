import { createContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { dictionaries, type Words } from '@/lang';
import { palettes, type Palette, type Scheme } from '@/theme';
import { LANGUAGES, type Language, type Preferences } from '@/types/settings';
import { useServices } from './ServicesContext';
import { useProvided } from './useProvided';

const DisplayContext = createContext<{ scheme: Scheme; language: Language } | null>(null);

const isSpoken = (code: string): code is Language => LANGUAGES.some(known => known === code);

interface Props extends Partial<Pick<Preferences, 'appearance' | 'language'>> {
  children: ReactNode;
}

/** Settles light or dark, and the language. Both follow the system until settings are known. */
export function DisplayProvider({
  appearance = 'system',
  language = 'system',
  children
}: Props): ReactElement {
  const { shell } = useServices();
  const systemScheme: Scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const display = useMemo(
    () => ({
      scheme: appearance === 'system' ? systemScheme : appearance,
      language: language === 'system' ? (shell.languages().find(isSpoken) ?? 'en') : language
    }),
    [appearance, language, shell, systemScheme]
  );
  return <DisplayContext value={display}>{children}</DisplayContext>;
}

export const useScheme = (): Scheme => useProvided(DisplayContext).scheme;
export const usePalette = (): Palette => palettes[useScheme()];
export const useLanguage = (): Language => useProvided(DisplayContext).language;
export const useWords = (): Words => dictionaries[useLanguage()];

/** Builds a style sheet for each scheme, and gives the hook that chooses between them. */
export function themed<T extends StyleSheet.NamedStyles<T>>(
  describe: (palette: Palette) => T
): () => T {
  const sheets = {
    light: StyleSheet.create(describe(palettes.light)),
    dark: StyleSheet.create(describe(palettes.dark))
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
