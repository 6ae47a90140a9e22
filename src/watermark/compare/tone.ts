import type { Breathe } from '@/types/job';
import { createPlane, type Plane, quantileOf } from '../plane';

// A filter changes every pixel by one rule, and must not be outlined as a change to all of them.
// The rule is modelled for each channel as a mix of red, green and blue, a constant and a curve.

const TERMS = 6;
const SAMPLES = 1200;
const ROUNDS = 6;

/** Pulls the rule towards "no change" wherever the picture's colours leave it open. */
const CAUTION = 1e-4;

interface Sample {
  terms: number[];
  before: number;
  after: number;
  /** Rare tones count for more, or a wide sky would settle the rule alone. */
  weight: number;
}

function samplesOf(stored: Plane[], channel: number, copy: Plane): Sample[] {
  const count = Math.min(SAMPLES, copy.values.length);
  const golden = (Math.sqrt(5) - 1) / 2;
  const places = Array.from({ length: count }, (_, i) =>
    Math.floor(((i + ((i * golden) % 1)) * copy.values.length) / count)
  );
  const own = stored[channel].values;
  const crowds = new Uint16Array(16);
  for (const at of places) crowds[own[at] >> 4]++;
  return places.map(at => {
    const [red, green, blue] = stored.map(({ values }) => values[at] / 128 - 1);
    const level = own[at] / 128 - 1;
    const terms = [red, green, blue, 1, level ** 2, level ** 3];
    return { terms, before: own[at], after: copy.values[at], weight: crowds[own[at] >> 4] ** -0.5 };
  });
}

/** Gauss-Jordan elimination. The rows are positive definite, so they need no pivoting. */
function solve(rows: Float64Array[]): number[] {
  rows.forEach((pivot, i) => {
    for (const row of rows) {
      if (row === pivot) continue;
      const factor = row[i] / pivot[i];
      for (let j = i; j <= TERMS; j++) row[j] -= factor * pivot[j];
    }
  });
  return rows.map((row, i) => row[TERMS] / row[i]);
}

function missOf({ terms, before, after }: Sample, rule: number[]): number {
  let level = before;
  for (let i = 0; i < TERMS; i++) level += rule[i] * terms[i];
  return Math.abs(level - after);
}

/** Least squares, without the samples that the last rule missed by far: those may be a patch. */
function refit(samples: Sample[], rule: number[]): number[] {
  const misses = samples.map(sample => missOf(sample, rule));
  const limit = 3 * quantileOf(misses, 0.65) + 3;
  const rows = rule.map((_, i) => new Float64Array(TERMS + 1).fill(CAUTION, i, i + 1));
  samples.forEach(({ terms, before, after, weight }, n) => {
    if (misses[n] >= limit) return;
    const trust = weight * (1 - (misses[n] / limit) ** 2) ** 2;
    for (let i = 0, count = TERMS; i < count; i++) {
      const row = rows[i];
      const term = trust * terms[i];
      for (let j = 0; j < count; j++) row[j] += term * terms[j];
      row[count] += term * (after - before);
    }
  });
  return solve(rows);
}

function applyRule(stored: Plane[], channel: number, rule: number[]): Plane {
  const [reds, greens, blues] = stored.map(({ values }) => values);
  const [red, green, blue, constant, square, cube] = rule;
  const base = constant - red - green - blue;
  const own = stored[channel].values;
  const toned = createPlane(stored[channel]);
  const out = toned.values;
  for (let i = 0, count = out.length; i < count; i++) {
    const level = own[i] / 128 - 1;
    const mix = (red * reds[i] + green * greens[i] + blue * blues[i]) / 128 + base;
    const value = own[i] + mix + (square + cube * level) * level * level;
    out[i] = value < 0 ? 0 : value > 255 ? 255 : value;
  }
  return toned;
}

/** The stored picture's red, green and blue, under whatever filter the copy has been through. */
export async function matchTone(
  stored: Plane[],
  copy: Plane[],
  breathe: Breathe
): Promise<Plane[]> {
  const toned: Plane[] = [];
  for (let channel = 0; channel < stored.length; channel++) {
    // A clipped sample says only that the rule went past the end of the range.
    const samples = samplesOf(stored, channel, copy[channel]).filter(
      ({ after }) => after > 3 && after < 252
    );
    let rule = Array<number>(TERMS).fill(0);
    for (let round = 0; round < ROUNDS; round++) {
      await breathe();
      rule = refit(samples, rule);
    }
    toned.push(applyRule(stored, channel, rule));
    await breathe();
  }
  return toned;
}
