import { TAG_NAMES, type TagName } from '@/lang/en/tags';
import { type Tag, TAG_GROUPS } from '@/types/metadata';
import { isSamePosition } from './position';
import type { Fact } from './reading';
import { tidy } from './text';
import { COUNTED, LISTS } from './vocabulary';

/** Rows under one name of ours, and rows under the file's own names. The rest are counted. */
const MOST_OF_A_NAME = 20;
const MOST_RARE = 200;
const MOST_COMPARED = 200;

/**
 * Names leave the device in an exported archive, and values never do. A file's own name for a field
 * can be as private as a value, so it is stored in the value, and `tagWords` takes it out again.
 */
export const RARE_NAME: TagName = 'Other field';
export const RARE_SEPARATOR = ': ';

export const DATES: readonly TagName[] = TAG_NAMES.date;

function groupBy<Item, Key>(items: Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item)) ?? [];
    group.push(item);
    groups.set(keyOf(item), group);
  }
  return groups;
}

/** EXIF, XMP and IPTC repeat one another, each with a precision of its own. */
function withoutRepeats(name: TagName, values: string[]): string[] {
  const distinct = [...new Set(values)];
  const others = distinct.slice(0, MOST_COMPARED);
  return distinct.filter((value, i) => {
    if (name === 'Taken at') return !others.slice(0, i).some(other => isSamePosition(value, other));
    return (
      !DATES.includes(name) || !others.some(other => other !== value && other.startsWith(value))
    );
  });
}

/** Cameras write the moment of the shot three times, under three names. */
function withoutEchoes(facts: Fact[]): Fact[] {
  const moment = (value: string): string => value.slice(0, 'YYYY-MM-DD hh:mm:ss'.length);
  const taken = new Set(
    facts.filter(([name]) => name === 'Taken on').map(([, value]) => moment(value))
  );
  return facts.filter(
    ([name, value]) => !/^(Created|Changed) on$/.test(name) || !taken.has(moment(value))
  );
}

function rowsOf(name: TagName, values: string[]): string[] {
  const { length } = values;
  if (length && COUNTED.includes(name)) return [`${length} field${length > 1 ? 's' : ''}`];
  return length && LISTS.includes(name) ? [values.join(', ')] : values;
}

/** Each thing once, by group, and the riskiest first. */
export function arrange(facts: Fact[], rare: Tag[]): Tag[] {
  const factsByName = groupBy(withoutEchoes(facts), ([name]) => name);
  const rareRows = [...groupBy(rare, ({ name }) => name)].map(([words, tags]) => ({
    group: tags[0].group,
    name: RARE_NAME,
    value: tidy(words + RARE_SEPARATOR + [...new Set(tags.map(({ value }) => value))].join(', '))
  }));
  let unlisted = rareRows.splice(MOST_RARE).length;

  const tags = TAG_GROUPS.flatMap(group => [
    ...TAG_NAMES[group].flatMap((name): Tag[] => {
      const values = withoutRepeats(name, factsByName.get(name)?.map(([, value]) => value) ?? []);
      const rows = rowsOf(name, values);
      unlisted += rows.splice(MOST_OF_A_NAME).length;
      return rows.map(value => ({ group, name, value: tidy(value) }));
    }),
    ...rareRows.filter(tag => tag.group === group)
  ]);
  const name: TagName = 'Tags not listed';
  return unlisted ? [...tags, { group: 'other', name, value: String(unlisted) }] : tags;
}
