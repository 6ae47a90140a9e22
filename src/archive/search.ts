import type { ImageRecord } from '@/types/record';

type RecordFilter = 'all' | 'cleaned' | 'watermarked';

/** Characters that Unicode does not take apart, as people type them when they search. */
const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '‐': '-',
  '–': '-',
  '—': '-'
};
const NOT_PLAIN = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');
const NOT_ASCII = /[^\t-~]/;
/** Accents, Hebrew and Arabic vowel signs, and characters that cannot be seen. */
const IGNORED = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|\ufe0f|[\u00ad\u200b-\u200f]/g;

function fold(text: string): string {
  if (!NOT_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(NOT_PLAIN, character => PLAIN[character]);
}

function remembered<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return key => {
    let value = values.get(key);
    if (value === undefined) values.set(key, (value = compute(key)));
    return value;
  };
}

// The archive hands out the same objects until they change, so each text is folded once.
const textOf = remembered(({ ownerText = '', originalName, note = '' }: ImageRecord) =>
  fold(`${ownerText}\n${originalName}\n${note}`)
);
const textsOf = remembered((records: readonly ImageRecord[]) => records.map(textOf));

/** The records whose owner text, file name and note hold every word of `query`, in any order. */
export function searchRecords(
  records: readonly ImageRecord[],
  query: string,
  filter: RecordFilter
): readonly ImageRecord[] {
  const words = fold(query).match(/\S+/g);
  const found = words ? withWords(records, words) : records;
  return filter === 'all' ? found : found.filter(record => record[filter]);
}

function withWords(records: readonly ImageRecord[], words: string[]): ImageRecord[] {
  const texts = textsOf(records);
  const found: ImageRecord[] = [];
  for (let at = 0; at < texts.length; at++) {
    let matched = 0;
    while (matched < words.length && texts[at].includes(words[matched])) matched++;
    if (matched === words.length) found.push(records[at]);
  }
  return found;
}
