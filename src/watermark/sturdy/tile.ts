import type { Size } from '@/types/picture';
import { areaOf, type Point } from '../geometry';
import { seededRandom } from '../random';
import { encode, GENERATORS, STEPS } from './code';
import { times, type Wave } from './fourier';

// Which wave carries what. Marked photos depend on every number in this file.

/** The most cycles that a wave makes across a tile, along either axis. */
export const MAX_CYCLES = 16;

const MIN_CYCLES = 4;
const SEED = 0x5ea15ea1;
const PILOT_EVERY = 6;
const WAVES_PER_RING = 72;
const TILES_ACROSS = 13;
const MIN_TILE = 45;

/** Coarse waves outlive more edits, so a wave's height falls with its frequency to this power. */
const TILT = 0.3;

interface Carrier extends Wave {
  /** From 0 for the coarsest waves. Each ring carries the output of one generator. */
  ring: number;
  /** Where its two bits are among the coded ones. Null for a pilot, which is always the same. */
  bits: [number, number] | null;
}

/** Odd, so that the tile never keeps step with JPEG's blocks. */
export function tileSideOf(size: Size): number {
  return Math.max(MIN_TILE, Math.floor(Math.sqrt(areaOf(size)) / TILES_ACROSS) | 1);
}

/** Off the axes, where horizons, walls and JPEG's block edges are loudest. Coarsest first. */
function listFrequencies(): Point[] {
  const square = ({ x, y }: Point): number => x * x + y * y;
  const frequencies: Point[] = [];
  for (let x = 1; x <= MAX_CYCLES; x++) {
    for (let y = -MAX_CYCLES; y <= MAX_CYCLES; y++) {
      if (y !== 0 && square({ x, y }) >= MIN_CYCLES ** 2) frequencies.push({ x, y });
    }
  }
  return frequencies.sort((a, b) => square(a) - square(b) || a.x - b.x || a.y - b.y);
}

function listCarriers(): Carrier[] {
  const random = seededRandom(SEED);
  const rings = GENERATORS.length;
  const half = STEPS / 2;
  let step = 0;
  return listFrequencies()
    .slice(0, rings * WAVES_PER_RING)
    .map(({ x, y }, i) => {
      const phase = 2 * Math.PI * random();
      const ring = Math.floor(i / WAVES_PER_RING);
      const wave = { x, y, re: Math.cos(phase), im: Math.sin(phase), ring };
      if (i % PILOT_EVERY === 0) return { ...wave, bits: null };
      // A stride with no factor in common with `half` visits each step once in every ring.
      step = (step + 23) % half;
      return { ...wave, bits: [step * rings + ring, (step + half) * rings + ring] };
    });
}

let listed: Carrier[] | undefined;

export const carriers = (): Carrier[] => (listed ??= listCarriers());

/** The waves of a payload's tile, which has an RMS of 1. */
export function wavesOf(payload: string): Wave[] {
  const signs = encode(payload).map(bit => (bit ? -Math.SQRT1_2 : Math.SQRT1_2));
  const heights = carriers().map(({ x, y }) => Math.hypot(x, y) ** -TILT);
  const rms = Math.hypot(...heights) * Math.SQRT1_2;
  return carriers().map((carrier, i) => {
    const [re, im] = carrier.bits?.map(bit => signs[bit]) ?? [1, 0];
    return times(carrier, (re * heights[i]) / rms, (im * heights[i]) / rms);
  });
}
