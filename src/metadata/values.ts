import type { TagChoice, TagName } from '@/lang/en/tags';

// Each format takes a value as the file has it, and gives nothing for one that says nothing.

type Format = (raw: string) => string;

/** Decimals and fractions alike, as in `48/1, 51/1, 30.24`. A fraction over zero is not finite. */
export function numbersIn(raw: string): number[] {
  const found = raw.slice(0, 200).match(/NaN|[-+]?\d*\.?\d+(e[-+]?\d+)?(\/\d+)?/g) ?? [];
  return found.map(text => {
    const [above, below = '1'] = text.split('/');
    return Number(above) / Number(below);
  });
}

const rounded = (value: number, decimals: number): string =>
  String(Number(value.toFixed(decimals)));

/** For a measurement, where cameras write zero or a huge number to mean "not known". */
const measure =
  (before: string, after: string, decimals = 1): Format =>
  raw => {
    const [value] = numbersIn(raw);
    return value && Math.abs(value) < 1e6 ? before + rounded(value, decimals) + after : '';
  };

const exposure: Format = raw => {
  const [seconds] = numbersIn(raw);
  return seconds > 0 && seconds < 0.3 ? `1/${Math.round(1 / seconds)} s` : measure('', ' s')(raw);
};

/** For a number that stands for one of `choices`, counted from zero. */
const choice =
  (...choices: TagChoice[]): Format =>
  raw =>
    choices[Number(raw)] ?? raw;

/** EXIF packs the flash's state into bits, and XMP spells it out. */
const flash: Format = (raw): TagChoice =>
  /true/i.test(raw) || Number(raw) & 1 ? 'Fired' : 'Not fired';

const DATE =
  /^(\d{4})[-:/]?(\d\d)[-:/]?(\d\d)(?:[T ](\d\d):?(\d\d)(?::?(\d\d))?(?:\.\d+)? ?(Z|[-+]\d\d:?\d\d)?)?$/;

/** As the file states it, never moved to this phone's time zone. */
export const date: Format = raw => {
  if (!/[1-9]/.test(raw)) return '';
  const [, year, month, day, hour, minute, second, zone] = DATE.exec(raw) ?? [];
  if (!year) return raw;
  const time = [hour, minute, second].filter(Boolean).join(':');
  const offset = zone === 'Z' ? 'UTC' : zone?.replace(/(\d\d)(\d\d)/, '$1:$2');
  return [`${year}-${month}-${day}`, time, offset].filter(Boolean).join(' ');
};

/** Shortens the long decimals that fractions turn into. */
export const plain: Format = raw =>
  /^[-\d., ]+$/.test(raw) ? raw.replace(/\.\d{5,}/g, digits => digits.slice(0, 5)) : raw;

const level = choice('Normal', 'Low', 'High');

export const FORMATS: Partial<Record<TagName, Format>> = {
  Altitude: measure('', ' m'),
  'Height above take-off': measure('', ' m'),
  'Camera direction': measure('', '°', 0),
  'Direction of travel': measure('', '°', 0),
  Speed: measure('', ' km/h'),
  'Position accuracy': measure('± ', ' m', 0),
  Exposure: exposure,
  Aperture: measure('f/', ''),
  'Focal length': measure('', ' mm'),
  'Focal length, full frame': measure('', ' mm'),
  'Digital zoom': measure('', '×'),
  'Distance to subject': measure('', ' m', 2),
  'Exposure correction': raw => measure('', ' EV')(raw) || '0 EV',
  Flash: flash,
  'Shooting mode': choice(
    'Unknown',
    'Manual',
    'Program',
    'Aperture priority',
    'Shutter priority',
    'Creative',
    'Action',
    'Portrait',
    'Landscape'
  ),
  'Exposure mode': choice('Automatic', 'Manual', 'Bracketed'),
  'Scene mode': choice('Standard', 'Landscape', 'Portrait', 'Night'),
  'Light metering': choice(
    'Unknown',
    'Average',
    'Centre-weighted',
    'Spot',
    'Multi-spot',
    'Multi-zone',
    'Partial'
  ),
  'White balance': choice('Automatic', 'Manual'),
  Contrast: level,
  Saturation: level,
  Sharpness: level,
  'Taken on': date,
  'GPS time (UTC)': date,
  'Created on': date,
  'Changed on': date,
  Orientation: choice(
    'Unknown',
    'Upright',
    'Mirrored',
    'Upside down',
    'Upside down and mirrored',
    'Mirrored and turned left',
    'Turned right',
    'Mirrored and turned right',
    'Turned left'
  )
};
