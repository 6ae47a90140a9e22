import type { Block } from '../blocks';
import { be32, bufferOf, concat, fourCc, hasText, lengthOf, type Piece, u32 } from '../bytes';
import { LIMITS } from '../limits';
import { copyColourTag, paddingFor } from './tagBodies';

/** What stands in for a profile's description, its copyright and its name in a PNG. */
export const ANONYMOUS = 'none';

/** The white that all profiles connect through. */
export const D50 = [0.9642, 1, 0.8249];

export type Space = 'GRAY' | 'RGB ' | 'CMYK';

/** An ICC profile without its header's origin fields (ICC.1:2022, section 7.2). */
export interface Profile {
  version: [major: number, minor: number];
  deviceClass: string;
  space: string;
  connection: string;
  intent: number;
  tags: Map<string, Uint8Array>;
}

const HEADER_SIZE = 128;
/** A JPEG numbers its profile's segments with one byte, so it holds no more than this. */
const LARGEST_PROFILE = 16_000_000;

/** Version 2 texts are ASCII, with room for two more scripts. Later ones are UTF-16. */
const OLD_DESCRIPTION = concat(['desc', be32(0), be32(5), ANONYMOUS, new Uint8Array(79)]);
const OLD_COPYRIGHT = concat(['text', be32(0), ANONYMOUS, '\0']);
const NEW_TEXT = concat([
  'mluc',
  ...[0, 1, 12].map(be32),
  'enUS',
  ...[2 * ANONYMOUS.length, 28].map(be32),
  ANONYMOUS.replace(/./g, '\0$&')
]);

export const fixedPoint = (values: number[]): number[] =>
  values.flatMap(value => be32(Math.round(value * 0x10000)));

export function readProfile(bytes: Uint8Array): Profile | null {
  const count = u32(bytes, HEADER_SIZE);
  if (!hasText(bytes, 'acsp', 36) || count > LIMITS.entries) return null;
  const tags = new Map<string, Uint8Array>();
  for (let i = 0, at = HEADER_SIZE + 4; i < count; i++, at += 12) {
    const start = u32(bytes, at + 4);
    const end = start + u32(bytes, at + 8);
    const signature = fourCc(bytes, at);
    if (end <= bytes.length && !tags.has(signature))
      tags.set(signature, bytes.subarray(start, end));
  }
  return {
    version: [bytes[8], bytes[9] >> 4],
    deviceClass: fourCc(bytes, 12),
    space: fourCc(bytes, 16),
    connection: fourCc(bytes, 20),
    intent: bytes[67] & 3,
    tags
  };
}

function isUsable({ deviceClass, space, connection }: Profile, tags: string[]): boolean {
  const needed = space === 'GRAY' ? ['kTRC'] : ['rXYZ', 'gXYZ', 'bXYZ', 'rTRC', 'gTRC', 'bTRC'];
  const converts = tags.includes('A2B0') || needed.every(tag => tags.includes(tag));
  return converts && /scnr|mntr|prtr|spac/.test(deviceClass) && /XYZ |Lab /.test(connection);
}

/** The profile's colour, with no trace of who made it. Null if it defines no conversion. */
export function writeProfile(profile: Profile): Uint8Array | null {
  const [major, minor] = profile.version;
  const tags = new Map([
    ['desc', major < 4 ? OLD_DESCRIPTION : NEW_TEXT],
    ['cprt', major < 4 ? OLD_COPYRIGHT : NEW_TEXT]
  ]);
  // Sorted, since even the order of the tags tells makers apart.
  for (const [signature, body] of [...profile.tags].sort(([a], [b]) => (a < b ? -1 : 1))) {
    const copy = copyColourTag(signature, body);
    if (copy) tags.set(signature, copy);
    if (lengthOf([...tags.values()]) > LARGEST_PROFILE) return null;
  }
  if (!isUsable(profile, [...tags.keys()])) return null;

  const directory: Piece[] = [be32(tags.size)];
  const placed: { body: Uint8Array; start: number }[] = [];
  let size = HEADER_SIZE + 4 + 12 * tags.size;
  for (const [signature, body] of tags) {
    // Equal bodies, such as the three channels' curves, are stored once.
    const twin = placed.find(other => bufferOf(other.body).equals(bufferOf(body)));
    directory.push(signature, be32(twin?.start ?? size), be32(body.length));
    if (twin) continue;
    placed.push({ body, start: size });
    size += body.length + paddingFor(body.length).length;
  }

  const bytes = new Uint8Array(size);
  const { deviceClass, space, connection, intent } = profile;
  bytes.set(be32(size));
  bytes.set(concat([[major, minor << 4, 0, 0], deviceClass, space, connection]), 8);
  bytes.set(concat(['acsp']), 36);
  bytes.set([...be32(intent), ...fixedPoint(D50)], 64);
  bytes.set(concat(directory), HEADER_SIZE);
  for (const { body, start } of placed) bytes.set(body, start);
  return bytes;
}

/** A profile is clean if it has no name, and rebuilding it changes no byte. */
export function isAnonymous({ data, label = ANONYMOUS }: Block): boolean {
  const profile = label === ANONYMOUS && readProfile(data);
  const rebuilt = profile && writeProfile(profile);
  return !!rebuilt && bufferOf(rebuilt).equals(bufferOf(data));
}
