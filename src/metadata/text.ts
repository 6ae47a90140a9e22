import { bufferOf, concat, latin1, untilZero } from '@/formats/bytes';

/** Of a longer text, only this many bytes are read. */
export const LONGEST_TEXT = 4096;
const LONGEST_VALUE = 500;

const utf8 = new TextDecoder();

/** Files rarely say their encoding truthfully. What is not valid UTF-8 is taken as Latin-1. */
export function decodeText(bytes: Uint8Array): string {
  const head = bytes.subarray(0, LONGEST_TEXT);
  const text = utf8.decode(head);
  // The cut may fall inside the last character.
  const whole = head.length < bytes.length ? text.slice(0, -1) : text;
  return whole.includes('\ufffd') ? latin1(head) : whole;
}

export const decodeField = (bytes: Uint8Array): string => decodeText(untilZero(bytes));

export function decodeUtf16(
  bytes: Uint8Array,
  littleEndian: boolean,
  limit = LONGEST_TEXT
): string {
  const units = bufferOf(concat([bytes.subarray(0, Math.min(bytes.length & ~1, limit))]));
  return (littleEndian ? units : units.swap16()).toString('utf16le');
}

/** One line, without control or direction characters, and short enough to show and store. */
export function tidy(text: string, limit = LONGEST_VALUE): string {
  const line = text
    .replace(/[^!-~\xa0-\uffff]+|[\u2028-\u202e\u2066-\u2069\ufeff\ufffe\uffff]/g, ' ')
    .trim();
  if (line.length <= limit) return line;
  return `${line.slice(0, limit - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** `GimbalYawDegree` becomes "Gimbal yaw degree". */
export function splitWords(key: string): string {
  const words = key
    .replace(/[_\-.]+/g, ' ')
    .replace(/([a-z])(?=[A-Z])|([A-Z\d])(?=[A-Z][a-z])/g, '$& ')
    .replace(/ [A-Z](?=[a-z])/g, letter => letter.toLowerCase())
    .trim();
  return words.charAt(0).toUpperCase() + words.slice(1);
}
