import type { Breathe } from '@/types/job';
import { peakOffset, type Point, reverseOf, type Turn, turned, TURNS } from '../geometry';
import { createPlane, indexOfLargest, type Plane } from '../plane';
import { GENERATORS, STEPS } from './code';
import { drawWaves, times, transform, type Wave } from './fourier';
import { NOISE_POWER, noiseAt, PEAK_CAP, type Spectrum } from './spectrum';
import { carriers, MAX_CYCLES } from './tile';

/** A pixel lies at `turned(pixel, turn) / side + shift` in the pattern, counted in tiles. */
export interface Lock {
  side: number;
  turn: Turn;
  shift: Point;
  /** How well the pilots agree, in standard deviations. */
  score: number;
  /** For each coded bit, how much likelier it is a zero than a one. */
  evidence: Float32Array;
}

const FOLDED_SIDE = 128;
const SHIFTS = 48;

/** A ring's power is measured roughly, so none is taken to be empty. */
const LEAST_POWER = 0.1;

const powerOf = (waves: Wave[]): number =>
  waves.reduce((sum, { re, im }) => sum + re * re + im * im, 0);

/** Lays all the tiles on one another: the pattern adds up, and the picture averages out. */
function fold({ width, height, values }: Plane, side: number): Plane {
  const folded = createPlane({ width: FOLDED_SIDE, height: FOLDED_SIDE });
  const places = new Int32Array(Math.max(width, height)).map(
    (_, i) => Math.round(((i + 0.5) * FOLDED_SIDE) / side) % FOLDED_SIDE
  );
  for (let y = 0, at = 0; y < height; y++) {
    const row = folded.values.subarray(places[y] * FOLDED_SIDE);
    for (let x = 0; x < width; x++, at++) row[places[x]] += values[at];
  }
  return folded;
}

function peakOf({ values }: Plane): Point {
  const best = indexOfLargest(values);
  const column = best % SHIFTS;
  const row = Math.floor(best / SHIFTS);
  const near = (across: number, down: number): number =>
    values[((row + down + SHIFTS) % SHIFTS) * SHIFTS + ((column + across + SHIFTS) % SHIFTS)];
  return {
    x: (column + 0.5 + peakOffset(near(-1, 0), near(0, 0), near(1, 0))) / SHIFTS,
    y: (row + 0.5 + peakOffset(near(0, -1), near(0, 0), near(0, 1))) / SHIFTS
  };
}

function unshifted(wave: Wave, shift: Point): Wave {
  const angle = 2 * Math.PI * (wave.x * shift.x + wave.y * shift.y);
  return times(wave, Math.cos(angle), -Math.sin(angle));
}

/** What each carrier was multiplied by, if the picture has this turn, in units of its noise. */
type Hear = (carrier: Wave, turn: Turn, gain: number) => Wave;

function listen(columns: Float32Array[], spectrum: Spectrum, side: number): Hear {
  return (carrier, turn, gain) => {
    const seen = turned(carrier, reverseOf(turn));
    // The columns hold one half of the plane; the other half is its conjugate.
    const sign = Math.sign(seen.x);
    const held = { x: sign * seen.x, y: sign * seen.y };
    const at = 2 * ((held.y + FOLDED_SIDE) % FOLDED_SIDE);
    const re = columns[held.x][at];
    const im = sign * columns[held.x][at + 1];
    const scale = gain / Math.max(noiseAt(spectrum, held, side), Math.hypot(re, im) / PEAK_CAP);
    return times({ x: carrier.x, y: carrier.y, re, im }, scale * carrier.re, -scale * carrier.im);
  };
}

/** Finds the turn and the shift at which the pilots agree best, for tiles of a given side. */
export async function lockOn(
  residual: Plane,
  spectrum: Spectrum,
  side: number,
  breathe: Breathe
): Promise<Lock> {
  const folded = fold(residual, side);
  const hear = listen(await transform(folded, folded, MAX_CYCLES + 1, breathe), spectrum, side);

  // Compression and resizing wear the rings down unevenly. What is left shows as power over noise.
  const gains = GENERATORS.map((_, ring) => {
    const members = carriers().filter(carrier => carrier.ring === ring);
    const power = powerOf(members.map(carrier => hear(carrier, TURNS[0], 1))) / members.length;
    return Math.sqrt(Math.max(LEAST_POWER, power - NOISE_POWER));
  });

  const pilots = carriers().filter(({ bits }) => !bits);
  let best = { turn: TURNS[0], shift: { x: 0, y: 0 }, score: 0 };
  for (const turn of TURNS) {
    const heard = pilots.map(pilot => hear(pilot, turn, gains[pilot.ring]));
    const conjugates = heard.map(({ x, y, re, im }) => ({ x, y, re, im: -im }));
    const shift = peakOf(await drawWaves(conjugates, SHIFTS, breathe));
    const agreement = heard.reduce((sum, wave) => sum + unshifted(wave, shift).re, 0);
    const score = agreement / Math.sqrt(powerOf(heard) / 2);
    if (score > best.score) best = { turn, shift, score };
  }

  const evidence = new Float32Array(STEPS * GENERATORS.length);
  for (const carrier of carriers()) {
    if (!carrier.bits) continue;
    const { re, im } = unshifted(hear(carrier, best.turn, gains[carrier.ring]), best.shift);
    evidence[carrier.bits[0]] = re;
    evidence[carrier.bits[1]] = im;
  }
  return { ...best, side, evidence };
}
