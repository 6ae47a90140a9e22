import { Mutex } from 'async-mutex';
import * as z from 'zod/mini';
import { defaultOwnerSchema } from '@/types/options';
import { Problem, toProblem } from '@/types/problem';
import type { KeyValueStorage, Random, SettingsStore } from '@/types/services';
import { settingsSchema, type Preferences, type Settings } from '@/types/settings';
import { parseJson } from './json';

const VERSION = 1;
const PREFERENCES_KEY = 'stillseal.preferences';
/** A key of its own, so that nothing that befalls the preferences can change the device codes. */
const SALT_KEY = 'stillseal.installSalt';

const DEFAULTS: Preferences = {
  defaultOwner: '',
  defaultFormat: 'png',
  language: 'system',
  appearance: 'system'
};

/** The valid fields of `value`, and those of `otherwise` for the rest. */
function preferencesIn(value: unknown, otherwise: Preferences): Preferences {
  const { shape } = settingsSchema;
  const schema = z.object({
    defaultOwner: z.catch(defaultOwnerSchema, otherwise.defaultOwner),
    defaultFormat: z.catch(shape.defaultFormat, otherwise.defaultFormat),
    language: z.catch(shape.language, otherwise.language),
    appearance: z.catch(shape.appearance, otherwise.appearance)
  });
  return schema.safeParse(value).data ?? otherwise;
}

export function createSettingsStore(storage: KeyValueStorage, random: Random): SettingsStore {
  const mutex = new Mutex();

  const save = (key: string, value: string): Promise<void> =>
    storage.setItem(key, value).catch((error: unknown) => {
      throw toProblem(error, 'not-enough-storage');
    });

  const savePreferences = (preferences: Preferences): Promise<void> =>
    save(PREFERENCES_KEY, JSON.stringify({ version: VERSION, ...preferences }));

  async function makeSalt(): Promise<string> {
    const salt = random.hex(32);
    await save(SALT_KEY, salt);
    return salt;
  }

  async function load(): Promise<Settings> {
    const [preferences, salt] = await Promise.all([
      storage.getItem(PREFERENCES_KEY),
      storage.getItem(SALT_KEY)
    ]);
    return {
      ...preferencesIn(parseJson(preferences ?? ''), DEFAULTS),
      installSalt: settingsSchema.shape.installSalt.safeParse(salt).data ?? (await makeSalt())
    };
  }

  async function change(changes: Partial<Preferences>): Promise<Settings> {
    if (!defaultOwnerSchema.safeParse(changes.defaultOwner ?? '').success) {
      throw new Problem('owner-too-long');
    }
    const { installSalt, ...before } = await load();
    const preferences = preferencesIn(changes, before);
    await savePreferences(preferences);
    return { ...preferences, installSalt };
  }

  async function reset(): Promise<Settings> {
    await savePreferences(DEFAULTS);
    return { ...DEFAULTS, installSalt: await makeSalt() };
  }

  return {
    load: () => mutex.runExclusive(load),
    change: changes => mutex.runExclusive(() => change(changes)),
    reset: () => mutex.runExclusive(reset)
  };
}
