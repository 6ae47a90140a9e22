import type { Raster } from '@/types/picture';
import { GROUP, type SturdyPlan } from './plan';

/** For each group of a row, where its changes start if the row is a tile's first. */
function startsOf({ width, tileSide, grades }: SturdyPlan, gradeRow: number): Int32Array {
  const starts = new Int32Array(Math.ceil(width / GROUP));
  const row = grades.values.subarray(gradeRow * grades.width);
  const perGroup = grades.width / starts.length;
  const perGrade = tileSide * (tileSide + GROUP);
  for (let group = 0, count = starts.length; group < count; group++) {
    starts[group] = row[((group + 0.5) * perGroup) | 0] * perGrade + ((group * GROUP) % tileSide);
  }
  return starts;
}

/** Most of a 12 MP photo's marking time goes here, hence twelve samples in three sums. */
function markRgbRow(samples: Uint8ClampedArray, changes: Int8Array, starts: Int32Array): void {
  const words = new Int32Array(samples.buffer);
  for (let group = 0, at = 0, count = starts.length; group < count; group++, at += 3) {
    const start = starts[group];
    const second = changes[start + 1];
    const third = changes[start + 2];
    const a = words[at];
    const b = words[at + 1];
    const c = words[at + 2];
    const markedA = a + changes[start] * 0x010101 + second * 0x01000000;
    const markedB = b + second * 0x0101 + third * 0x01010000;
    const markedC = c + third + changes[start + 3] * 0x01010100;
    // A sample that overflows flips its top bit. Then the group is done a sample at a time.
    if ((((a ^ markedA) | (b ^ markedB) | (c ^ markedC)) & ~0x7f7f7f7f) === 0) {
      words[at] = markedA;
      words[at + 1] = markedB;
      words[at + 2] = markedC;
      continue;
    }
    for (let from = start, to = 4 * at, end = to + 12; to < end; from++, to += 3) {
      const change = changes[from];
      if (change === 0) continue;
      samples[to] += change;
      samples[to + 1] += change;
      samples[to + 2] += change;
    }
  }
}

function markRgbaRow(samples: Uint8ClampedArray, changes: Int8Array, starts: Int32Array): void {
  for (let group = 0, to = 0, count = starts.length; group < count; group++) {
    for (let from = starts[group], end = to + 16; to < end; from++, to += 4) {
      const change = changes[from];
      if (change === 0 || samples[to + 3] === 0) continue;
      samples[to] += change;
      samples[to + 1] += change;
      samples[to + 2] += change;
    }
  }
}

export function writeSturdyMark(plan: SturdyPlan, band: Raster, top: number): void {
  const { tileSide, changes, grades } = plan;
  const { data, width, channels } = band;
  const markRow = channels === 3 ? markRgbRow : markRgbaRow;
  const gradeRowOf = (y: number): number => Math.floor(((y + 0.5) * grades.height) / plan.height);
  // Each row is marked in this copy, which starts on a word and ends on a group.
  const samples = new Uint8ClampedArray(Math.ceil(width / GROUP) * GROUP * channels);
  const row = new Uint8Array(samples.buffer, 0, width * channels);
  let starts = startsOf(plan, gradeRowOf(top));
  for (let y = top, at = 0; y < top + band.height; y++, at += row.length) {
    if (y > top && gradeRowOf(y) !== gradeRowOf(y - 1)) starts = startsOf(plan, gradeRowOf(y));
    row.set(data.subarray(at, at + row.length));
    markRow(samples, changes.subarray((y % tileSide) * (tileSide + GROUP)), starts);
    data.set(row, at);
  }
}
