import type { Breathe } from '@/types/job';

/** A rule should take `before` to `after`, by adding a weighted sum of the terms. */
export interface Sample {
  terms: number[];
  before: number;
  after: number;
  weight: number;
}

/** Round by round, the miss in levels beyond which a sample hardly counts. Patches fade out. */
const PATIENCE = [40, 24, 16, 12, 9, 7];

/** Gauss-Jordan elimination. The rows are positive definite, so they need no pivoting. */
function solve(rows: Float64Array[]): number[] {
  rows.forEach((pivot, i) => {
    for (const row of rows) {
      if (row === pivot) continue;
      const factor = row[i] / pivot[i];
      for (let j = i; j < row.length; j++) row[j] -= factor * pivot[j];
    }
  });
  return rows.map((row, i) => row[rows.length] / row[i]);
}

function addSample(rows: Float64Array[], sample: Sample, rule: number[], patience: number): void {
  const { terms, before, after, weight } = sample;
  const count = terms.length;
  let miss = before - after;
  for (let i = 0; i < count; i++) miss += rule[i] * terms[i];
  // A clipped sample agrees with any rule that goes past its end of the range.
  if ((after < 2 && miss < 0) || (after > 253 && miss > 0)) return;
  const doubt = 1 + (miss * miss) / (patience * patience);
  const trust = weight / (doubt * doubt);
  for (let i = 0; i < count; i++) {
    const row = rows[i];
    const term = trust * terms[i];
    for (let j = i; j < count; j++) row[j] += term * terms[j];
    row[count] += term * (after - before);
  }
}

/** Reweighted least squares. `caution` pulls each term's weight towards zero. */
export async function fitRule(
  samples: Sample[],
  caution: number[],
  breathe: Breathe
): Promise<number[]> {
  let rule = caution.map(() => 0);
  for (const patience of PATIENCE) {
    const rows = caution.map((pull, i) => new Float64Array(rule.length + 1).fill(pull, i, i + 1));
    for (const sample of samples) addSample(rows, sample, rule, patience);
    rows.forEach((row, i) => row.set(rows.slice(0, i).map(above => above[i])));
    rule = solve(rows);
    await breathe();
  }
  return rule;
}
