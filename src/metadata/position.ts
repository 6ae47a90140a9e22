import type { Field } from './reading';
import { numbersIn } from './values';

/** Reads `48, 51, 30.2`, `48,51.504N`, `48/1 51/1 302/10` and `-48.8584` alike. */
export function degreesOf(raw = '', hemisphere = ''): number {
  const [degrees = 0, minutes = 0, seconds = 0] = numbersIn(raw).map(part =>
    Number.isFinite(part) ? Math.abs(part) : 0
  );
  const isNegative = /^[-SW]|[SW]$/i.test(raw) || /^[SW]/i.test(hemisphere);
  return (degrees + minutes / 60 + seconds / 3600) * (isNegative ? -1 : 1);
}

/** Nothing for 0, 0 or a place off the globe, which is what cameras write without a fix. */
export function formatPosition(latitude: number, longitude: number): string {
  if (!(latitude || longitude) || Math.abs(latitude) > 90 || Math.abs(longitude) > 360) return '';
  const part = (degrees: number, hemispheres: string): string =>
    `${Math.abs(degrees).toFixed(4)}° ${hemispheres[Number(degrees < 0)]}`;
  return `${part(latitude, 'NS')}, ${part(longitude, 'EW')}`;
}

/** Whether two formatted positions differ only by how their blocks round. */
export function isSamePosition(a: string, b: string): boolean {
  const other = numbersIn(b);
  const close = numbersIn(a).every((degrees, i) => Math.abs(degrees - other[i]) < 0.00025);
  return close && a.replace(/[\d.]/g, '') === b.replace(/[\d.]/g, '');
}

export const positionFields = (source: string, latitude: string, longitude: string): Field[] => [
  [`${source}/Latitude`, latitude],
  [`${source}/Longitude`, longitude]
];

/** ISO 6709, as videos have it: `+48.8584+002.2945/`, or with minutes and seconds packed in. */
export function packedPosition(text: string): Field[] {
  const [, latitude, longitude] = /^([-+][\d.]{2,24})([-+][\d.]{1,24})/.exec(text) ?? [];
  if (!latitude) return [];
  const spaced = (packed: string, digits: number): string =>
    packed.replace(new RegExp(`^(.\\d{${digits}})(\\d\\d)?(\\d\\d)(?!\\d)`), '$1 $2 $3');
  return positionFields(text, spaced(latitude, 2), spaced(longitude, 3));
}

/** Coordinates that an app wrote into a comment or into JSON of its own. */
export function writtenPosition(source: string, text: string): Field[] {
  const latitude =
    /(?:\b|_|gps)lat(?:itude)?[\\"' :=]{1,6}(-?\d{1,2}\.\d{2,}(?:°? ?[NS]\b)?)/i.exec(text);
  const longitude =
    latitude &&
    /(?:\b|_|gps)(?:lng|lon|long|longitude)[\\"' :=]{1,6}(-?\d{1,3}\.\d{2,}(?:°? ?[EW]\b)?)/i.exec(
      text
    );
  return longitude ? positionFields(source, latitude[1], longitude[1]) : [];
}
