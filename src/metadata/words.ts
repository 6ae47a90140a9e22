import type { TagName, TagWords } from '@/lang/en/tags';
import { tags as french } from '@/lang/fr/tags';
import { formatBytes, formatDate } from '@/lang/units';
import type { Tag } from '@/types/metadata';
import type { Language } from '@/types/settings';
import { DATES, RARE_NAME, RARE_SEPARATOR } from './arrange';
import { SIZED } from './reading';
import { FORMATS } from './values';
import { COUNTED } from './vocabulary';

const TRANSLATIONS: Record<Exclude<Language, 'en'>, TagWords> = { fr: french };
const BYTE_UNITS = ['B', 'kB', 'MB'];

const has = <Key extends string>(words: Record<Key, string>, key: string): key is Key =>
  Object.prototype.hasOwnProperty.call(words, key);

/** Only what we worded is translated. Whatever else a file says stays as it is. */
function translateValue(name: TagName, value: string, language: keyof typeof TRANSLATIONS): string {
  const { choices, decimalMark, west, field } = TRANSLATIONS[language];
  if (DATES.includes(name)) return value;
  if (COUNTED.includes(name)) return value.replace('field', field);
  if (SIZED.some(sizedName => sizedName === name)) {
    return value.replace(/([\d.]+)\s([kM]?B)$/, (_, amount: string, unit: string) =>
      formatBytes(Number(amount) * 1000 ** BYTE_UNITS.indexOf(unit), language)
    );
  }
  const decimals = value.replace(/(\d)\.(?=\d)/g, `$1${decimalMark}`);
  if (name === 'Taken at' || name === 'Destination') return decimals.replace(/W$/, west);
  const isOurs = name in FORMATS || name === 'Empty GPS fields' || name === 'Sound in the video';
  if (!isOurs) return value;
  return has(choices, value) ? choices[value] : decimals;
}

/** The time of day stays as the file states it, with its seconds and its zone. */
function withDayInWords(value: string, language: Language): string {
  return value.replace(/^(\d{4}-\d\d-\d\d)( |$)/, (written, day: string, space: string) => {
    const isRealDay = new Date(day).toJSON()?.startsWith(day);
    return isRealDay ? formatDate(day, language, 'utcDay') + (space && ', ') : written;
  });
}

/** A tag as the screens show it. A rare tag shows under the name that its file gave it. */
export function tagWords(
  { name, value }: Pick<Tag, 'name' | 'value'>,
  language: Language
): { name: string; value: string } {
  const split = name === RARE_NAME ? value.indexOf(RARE_SEPARATOR) : -1;
  if (split > 0) {
    return { name: value.slice(0, split), value: value.slice(split + RARE_SEPARATOR.length) };
  }
  if (!has(french.names, name)) return { name, value };
  const shown = DATES.includes(name) ? withDayInWords(value, language) : value;
  if (language === 'en') return { name, value: shown };
  return { name: TRANSLATIONS[language].names[name], value: translateValue(name, shown, language) };
}
