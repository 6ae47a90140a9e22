import type { Scan } from './coding';

// Steps over Huffman-coded blocks without working out their values (ITU-T T.81, F.2.2 and G.2).

/** Takes the bit where a block starts and gives the bit after it, or Infinity at a bad code. */
export type SkipBlock = (data: Uint8Array, bit: number, block: number) => number;

/** What progressive scans carry from block to block. */
export interface Progression {
  /** How many more blocks have no new coefficient in this scan. */
  emptyRun: number;
  /** For each block, 64 bits that tell which coefficients are no longer zero. */
  seen: Int32Array;
}

const LENGTH = 31;
const SIZE = 15 << 5;
const RUN_SHIFT = 9;
const SIXTEEN_ZEROS = 15;

/** Maps the next 16 bits to a symbol, above the length of its code and value together. */
function lookupOf(table: Uint8Array): Uint16Array {
  const lookup = new Uint16Array(0x10000);
  let code = 0;
  let at = 17;
  for (let length = 1; length <= 16; length++) {
    for (let i = 0; i < table[length]; i++, at++) {
      const next = code + (0x10000 >> length);
      lookup.fill((table[at] << 5) | (length + (table[at] & 15)), code, next);
      code = next;
    }
  }
  return lookup;
}

const peek = (data: Uint8Array, bit: number): number =>
  (((data[bit >> 3] << 16) | (data[(bit >> 3) + 1] << 8) | data[(bit >> 3) + 2]) >>
    (8 - (bit & 7))) &
  0xffff;

/**
 * Maps the next 12 bits to all the AC symbols whose codes lie within them: how many coefficients
 * they cover, above a bit for the end of the block, above their length.
 */
function stridesOf(lookup: Uint16Array): Uint16Array {
  return new Uint16Array(0x1000).map((_, prefix) => {
    let length = 0;
    let covered = 0;
    for (;;) {
      const entry = lookup[(prefix << (4 + length)) & 0xffff];
      if (!entry || length + (entry & LENGTH) - ((entry & SIZE) >> 5) > 12) break;
      length += entry & LENGTH;
      if (entry <= LENGTH) return (covered << 6) | 32 | length;
      covered += (entry >> RUN_SHIFT) + 1;
    }
    return length ? (covered << 6) | length : 64 << 6;
  });
}

/** The hot loop: `peek` and the masks are written out, since an interpreter pays for each name. */
function skipWhole(
  data: Uint8Array,
  bit: number,
  dc: Uint16Array,
  ac: Uint16Array,
  strides: Uint16Array
): number {
  const first = dc[peek(data, bit)];
  if (!first) return Infinity;
  bit += first & 31;
  for (let k = 1; k < 64;) {
    const at = bit >> 3;
    const next =
      (((data[at] << 16) | (data[at + 1] << 8) | data[at + 2]) >> (8 - (bit & 7))) & 0xffff;
    const stride = strides[next >> 4];
    if (k + (stride >> 6) < 64) {
      bit += stride & 31;
      if (stride & 32) break;
      k += stride >> 6;
    } else {
      // A long code, or a stride that would run on into the next block.
      const entry = ac[next];
      if (!entry) return Infinity;
      bit += entry & 31;
      if (entry < 32) break;
      k += (entry >> 9) + 1;
    }
  }
  return bit;
}

/** How many of a block's coefficients from `first` to `last` are not zero. */
function countSeen(seen: Int32Array, word: number, first: number, last: number): number {
  let count = 0;
  for (let half = first >> 5; half <= last >> 5 && first <= last; half++) {
    let bits = seen[word + half];
    if (half === first >> 5) bits &= -1 << first;
    if (half === last >> 5) bits &= ~(-2 << last);
    for (; bits; bits &= bits - 1) count++;
  }
  return count;
}

function skipBand(scan: Scan, lookup: Uint16Array, state: Progression): SkipBlock {
  return (data, bit, block) => {
    const { last, refines } = scan;
    const { seen } = state;
    const word = 2 * block;
    let k = scan.first;
    for (; k <= last && !state.emptyRun; k++) {
      const entry = lookup[peek(data, bit)];
      if (!entry) return Infinity;
      bit += entry & LENGTH;
      let zeros = entry >> RUN_SHIFT;
      if (!(entry & SIZE) && zeros < SIXTEEN_ZEROS) {
        state.emptyRun = (1 << zeros) + (peek(data, bit) >> (16 - zeros));
        bit += zeros;
        break;
      }
      // A refining scan counts only zeros, and spends a bit on every other coefficient it passes.
      if (!refines) k += zeros;
      for (; refines && k <= last; k++) {
        if (seen[word + (k >> 5)] & (1 << k)) bit++;
        else if (zeros-- === 0) break;
      }
      if (entry & SIZE && k < 64) seen[word + (k >> 5)] |= 1 << k;
    }
    if (!state.emptyRun) return bit;
    state.emptyRun--;
    return refines ? bit + countSeen(seen, word, k, last) : bit;
  };
}

/** A real table names each symbol once. One that repeats symbols is carrying something else. */
const isSound = (table?: Uint8Array): table is Uint8Array =>
  !!table && new Set(table.subarray(17)).size === table.length - 17;

/** Null if a table that the scan needs is missing or unsound. */
export function skipperFor(
  scan: Scan,
  { dc, ac }: Scan['channels'][number],
  state: Progression
): SkipBlock | null {
  if (scan.first > 0) return isSound(ac) ? skipBand(scan, lookupOf(ac), state) : null;
  if (scan.refines) return (_, bit) => bit + 1;
  if (!isSound(dc)) return null;
  const dcLookup = lookupOf(dc);
  if (scan.last === 0) return (data, bit) => bit + (dcLookup[peek(data, bit)] & LENGTH || Infinity);
  if (!isSound(ac)) return null;
  const acLookup = lookupOf(ac);
  const strides = stridesOf(acLookup);
  return (data, bit) => skipWhole(data, bit, dcLookup, acLookup, strides);
}
