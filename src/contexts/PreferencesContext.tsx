import { createContext, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import type { Preferences } from '@/types/settings';
import { DisplayProvider } from './DisplayContext';
import { useServices } from './ServicesContext';
import { useProvided } from './useProvided';

interface Value {
  preferences: Preferences;
  prefer(change: Partial<Preferences>): Promise<void>;
  reload(): Promise<void>;
}

const PreferencesContext = createContext<Value | null>(null);

interface Props {
  initial: Preferences;
  children: ReactNode;
}

export function PreferencesProvider({ initial, children }: Props): ReactElement {
  const { settings } = useServices();
  const [preferences, setPreferences] = useState(initial);
  const value = useMemo<Value>(
    () => ({
      preferences,
      prefer: change => settings.change(change).then(setPreferences),
      reload: () => settings.load().then(setPreferences)
    }),
    [preferences, settings]
  );
  return (
    <PreferencesContext value={value}>
      <DisplayProvider appearance={preferences.appearance} language={preferences.language}>
        {children}
      </DisplayProvider>
    </PreferencesContext>
  );
}

export const usePreferences = (): Value => useProvided(PreferencesContext);
