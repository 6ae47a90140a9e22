import type { Block } from '@/formats/blocks';
import type { TagName } from '@/lang/en/tags';
import { formatBytes } from '@/lang/units';

/** A value under the file's own name for it. Names inside structures are joined with `/`. */
export type Field = [key: string, value: string];

/** A value under our name for it. */
export type Fact = [name: TagName, value: string];

/** What a reader made of one block. */
export interface Reading {
  fields?: Field[];
  facts?: Fact[];
  /** Blocks inside this one. */
  inner?: Block[];
  /** The blocks of an embedded picture, whose technical details are not worth listing. */
  embedded?: Block[];
  /** Part of the block was not understood, and could hold a position. */
  opaque?: boolean;
}

/** The things that are listed by their size. */
export const SIZED = [
  'Maker’s private notes',
  'Content Credentials (C2PA)',
  'Photoshop data',
  'Motion video',
  'Sound recording',
  'Extra picture',
  'Embedded preview',
  'Embedded thumbnail',
  'Depth map',
  'Subject mask',
  'HDR gain map',
  'Animation',
  'Data after the picture',
  'Unreadable data',
  'Unknown data',
  'Display hints',
  'Empty block'
] as const satisfies TagName[];
export type SizedName = (typeof SIZED)[number];

/** `place` is the file's name for where the bytes sit. */
export function sized(name: SizedName, length: number, place?: string): Fact {
  const size = formatBytes(length, 'en');
  return [name, place ? `${place}, ${size}` : size];
}

/** Adds to a reading that the block could not be read, or not all of it. */
export function unreadable({ name, data }: Block, reading: Reading = {}): Reading {
  const fact = sized('Unreadable data', data.length, name);
  return { ...reading, facts: [...(reading.facts ?? []), fact], opaque: true };
}
