import type { Tag } from '@/types/metadata';
import { degreesOf, formatPosition, writtenPosition } from './position';
import type { Fact, Field } from './reading';
import { splitWords, tidy } from './text';
import { FORMATS, numbersIn, plain } from './values';
import { COUNTED, guessGroup, localName, nameFor, PLACES, squash } from './vocabulary';

// From one block's fields to what the review says.

export interface Interpretation {
  facts: Fact[];
  /** The fields that have no name of ours. */
  rare: Tag[];
  hasGpsFields: boolean;
}

const LONGEST_NAME = 60;

/** DJI's drones really write `Longtitude`. */
const COORDINATE = /^(gps|gpsdest|decimal|)(latitude|longt?itude)$/;
/** Hemispheres and units, which are shown with the value that they belong to. */
const QUALIFIER = /^gps\w*ref$/;
const KM_PER_UNIT = new Map([
  ['M', 1.609],
  ['N', 1.852]
]);
/** Dates whose time of day is a field of its own. */
const TIMES = new Map([
  ['gpsdatestamp', 'gpstimestamp'],
  ['datecreated', 'timecreated'],
  ['digitalcreationdate', 'digitalcreationtime']
]);

/** Cameras fill the fields that they have no value for with dashes, or zeros over zero. */
const NO_VALUE = /^([- ,]|NaN)*$/;
const NO_PLACE = /^([\d. ]*|true|false|on|off|none|null|unknown)$/i;
/** Numbers, digests, media types and the words that standards fix: anything but free text. */
const CODE =
  /^([-+\d.,;/ a-f]|NaN)*$|^(true|false|R98|Primary|GainMap|MotionPhoto|Face|pixel|normalized|(image|video)?\/[-\w.]+)$/i;

/** The value of another field of the same structure. */
type Sibling = (id: string) => string | undefined;

function position(prefix: string, sibling: Sibling): string {
  return formatPosition(
    degreesOf(sibling(`${prefix}latitude`), sibling(`${prefix}latituderef`)),
    degreesOf(
      sibling(`${prefix}longitude`) ?? sibling(`${prefix}longtitude`),
      sibling(`${prefix}longituderef`)
    )
  );
}

/** EXIF has GPS time as three numbers. */
function clock(raw: string): string {
  const parts = raw.includes(',') ? numbersIn(raw) : [];
  return parts.map(part => String(Math.floor(part) || 0).padStart(2, '0')).join(':') || raw;
}

/** A value with what its sibling fields say about it. Empty if another field shows it. */
function qualified(id: string, raw: string, sibling: Sibling): string {
  if (id === 'gpsaltitude' && sibling('gpsaltituderef') === '1') return `-${raw}`;
  if (id === 'gpsspeed') {
    return String(numbersIn(raw)[0] * (KM_PER_UNIT.get(sibling('gpsspeedref') ?? '') ?? 1));
  }
  for (const [day, time] of TIMES) {
    if (id === day) return `${raw} ${clock(sibling(time) ?? '')}`.trim();
    if (id === time) return sibling(day) ? '' : clock(raw);
  }
  return raw;
}

export function interpret(given: Field[]): Interpretation {
  const written = given.flatMap(([key, raw]) => (raw.length > 16 ? writtenPosition(key, raw) : []));
  // The items of a list share their structure's name, so their fields pair up in turn.
  const values = new Map<string, string[]>();
  const fields = [...given, ...written].map(([key, text]) => {
    const structure = key.slice(0, key.lastIndexOf('/') + 1);
    const id = squash(localName(key));
    const raw = tidy(text);
    const earlier = values.get(structure + id) ?? [];
    values.set(structure + id, earlier);
    return { key, structure, id, raw, turn: earlier.push(raw) - 1 };
  });

  const result: Interpretation = { facts: [], rare: [], hasGpsFields: false };
  for (const { key, structure, id, raw, turn } of fields) {
    const sibling: Sibling = other => values.get(structure + other)?.[turn];
    const prefix = COORDINATE.exec(id)?.[1];
    result.hasGpsFields ||= id.startsWith('gps') || prefix !== undefined;
    if (prefix !== undefined) {
      result.facts.push([
        prefix === 'gpsdest' ? 'Destination' : 'Taken at',
        position(prefix, sibling)
      ]);
      continue;
    }
    if (QUALIFIER.test(id) || NO_VALUE.test(raw)) continue;
    const name = nameFor(key);
    const isCounted = !!name && COUNTED.includes(name);
    if (isCounted && CODE.test(raw)) {
      result.facts.push([name, `${id} ${turn}`]);
    } else if (!name || isCounted || (PLACES.includes(name) && NO_PLACE.test(raw))) {
      const words = tidy(splitWords(localName(key) || key), LONGEST_NAME);
      if (words) result.rare.push({ group: guessGroup(key), name: words, value: plain(raw) });
      else result.facts.push(['Hidden text', raw]);
    } else {
      const value = qualified(id, raw, sibling);
      result.facts.push([name, value && (FORMATS[name]?.(value) ?? value)]);
    }
  }
  return result;
}
