import type { Breathe } from '@/types/job';
import { peakOffset, type Point, reverseOf, type Turn, turned, TURNS } from '../geometry';
import { createPlane, type Plane } from '../plane';
import { drawWaves, spectrumOf, times, type Wave } from './fourier';
import { noiseAt, type Powers } from './period';
import { carriers, MAX_CYCLES } from './tile';

/** A point of the picture, counted in tiles, lies in the tile at `turned(point, turn) + shift`. */
export interface Lock {
  turn: Turn;
  shift: Point;
  /** How well the pilots agree, in standard deviations. */
  score: number;
  /** For each carrier, what it was multiplied by when it was written, divided by its noise. */
  heard: Wave[];
}

const FOLDED_SIDE = 128;
const SHIFTS = 48;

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

function peakOf({ values }: Plane): { shift: Point; height: number } {
  let best = 0;
  for (let i = 1, count = values.length; i < count; i++) if (values[i] > values[best]) best = i;
  const column = best % SHIFTS;
  const row = Math.floor(best / SHIFTS);
  const near = (across: number, down: number): number =>
    values[((row + down + SHIFTS) % SHIFTS) * SHIFTS + ((column + across + SHIFTS) % SHIFTS)];
  const x = column + 0.5 + peakOffset(near(-1, 0), near(0, 0), near(1, 0));
  const y = row + 0.5 + peakOffset(near(0, -1), near(0, 0), near(0, 1));
  return { shift: { x: x / SHIFTS, y: y / SHIFTS }, height: near(0, 0) };
}

function unshifted(wave: Wave, shift: Point): Wave {
  const angle = 2 * Math.PI * (wave.x * shift.x + wave.y * shift.y);
  return times(wave, Math.cos(angle), -Math.sin(angle));
}

/** Finds the turn and the shift at which the pilots agree best, for tiles of a given side. */
export async function lockOn(
  residual: Plane,
  powers: Powers,
  side: number,
  breathe: Breathe
): Promise<Lock> {
  const folded = fold(residual, side);
  const columns = await spectrumOf(folded, folded, MAX_CYCLES + 1, breathe);
  const hear = (carrier: Wave, turn: Turn): Wave => {
    const seen = turned(carrier, reverseOf(turn));
    // The spectrum holds one half of the plane; the other half is its conjugate.
    const sign = Math.sign(seen.x);
    const held = { x: sign * seen.x, y: sign * seen.y };
    const at = 2 * ((held.y + FOLDED_SIDE) % FOLDED_SIDE);
    const noise = noiseAt(powers, held, side);
    const re = columns[held.x][at] / noise;
    const im = (sign * columns[held.x][at + 1]) / noise;
    return times({ x: carrier.x, y: carrier.y, re, im }, carrier.re, -carrier.im);
  };

  const pilots = carriers().filter(({ bits }) => !bits);
  let best = { turn: TURNS[0], shift: { x: 0, y: 0 }, score: 0 };
  for (const turn of TURNS) {
    const heard = pilots.map(pilot => hear(pilot, turn));
    const conjugates = heard.map(({ x, y, re, im }) => ({ x, y, re, im: -im }));
    const { shift } = peakOf(await drawWaves(conjugates, SHIFTS, breathe));
    const agreement = heard.reduce((sum, wave) => sum + unshifted(wave, shift).re, 0);
    const variance = pilots.reduce((sum, pilot) => {
      const seen = turned(pilot, reverseOf(turn));
      const sign = Math.sign(seen.x);
      return sum + 0.5 / noiseAt(powers, { x: sign * seen.x, y: sign * seen.y }, side);
    }, 0);
    const score = agreement / Math.sqrt(variance);
    if (score > best.score) best = { turn, shift, score };
  }
  const heard = carriers().map(carrier => unshifted(hear(carrier, best.turn), best.shift));
  return { ...best, heard };
}
