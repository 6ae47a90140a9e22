import { tidyText } from '@/types/options';
import type { Hasher } from '@/types/services';
import type { WatermarkPayload } from '@/types/watermark';

// Every field is a whole number of hex digits: version 1, id 8, owner hash 8, day 4, CRC 3.

export const PAYLOAD_BITS = 96;

const VERSION = 1;
const FIELDS = /^([0-9a-f])([0-9a-f]{8})([0-9a-f]{8})([0-9a-f]{4})[0-9a-f]{3}$/;
const FIRST_DAY_MS = Date.UTC(2020, 0, 1);
const DAY_MS = 86_400_000;
const LAST_DAY = 0xffff;

/** The most significant bit comes first. */
export function bitsOfHex(hex: string): number[] {
  return [...hex].flatMap(digit => [3, 2, 1, 0].map(place => (parseInt(digit, 16) >> place) & 1));
}

export function hexOfBits(bits: ArrayLike<number>): string {
  let hex = '';
  for (let at = 0; at < bits.length; at += 4) {
    hex += (bits[at] * 8 + bits[at + 1] * 4 + bits[at + 2] * 2 + bits[at + 3]).toString(16);
  }
  return hex;
}

/** The register starts as all ones, so that the zeros of a blank picture fail the check. */
export function crcOf(hex: string, width: number, polynomial: number): string {
  const ones = (1 << width) - 1;
  let register = ones;
  for (const bit of bitsOfHex(hex)) {
    const carry = (register >> (width - 1)) ^ bit;
    register = ((register << 1) & ones) ^ (carry ? polynomial : 0);
  }
  return register.toString(16).padStart(width / 4, '0');
}

export function packPayload(fields: Omit<WatermarkPayload, 'version'>): string {
  const day = fields.createdDay.toString(16).padStart(4, '0');
  const body = `${VERSION}${fields.watermarkId}${fields.ownerHash}${day}`;
  return body + crcOf(body, 12, 0xf13);
}

/** Null unless the version is known and the CRC passes. */
export function unpackPayload(hex: string): WatermarkPayload | null {
  const match = FIELDS.exec(hex);
  if (!match) return null;
  const [, version, watermarkId, ownerHash, day] = match;
  const fields = { watermarkId, ownerHash, createdDay: parseInt(day, 16) };
  return packPayload(fields) === hex ? { version: parseInt(version, 16), ...fields } : null;
}

export async function ownerHashOf(text: string, hasher: Hasher): Promise<string> {
  const hash = await hasher.sha256(new TextEncoder().encode(tidyText(text)));
  return hash.slice(0, 8);
}

/** A clock set outside the 179 years that fit gives the nearest day that does. */
export function dayOf(date: Date): number {
  return Math.min(LAST_DAY, Math.max(0, Math.floor((date.getTime() - FIRST_DAY_MS) / DAY_MS)));
}

/** Midnight in UTC. */
export function dateOfDay(day: number): Date {
  return new Date(FIRST_DAY_MS + day * DAY_MS);
}
