import type { Breathe } from '@/types/job';
import type { Plane } from '../plane';
import type { Colours } from './colours';
import { fitRule, type Sample } from './fit';

// A filter, some sharpening or a fraction of a pixel's misalignment changes every pixel by one
// rule, and must not be outlined. For each channel the rule is a weighted sum of the terms below.

const SAMPLES = 1000;
const TONES = 16;

/** How hard each term is pulled towards "no change". The curve could bend round a patch. */
const CAUTION = [1e-3, 1e-3, 1e-3, 1e-3, 0.02, 0.02, 1, 1, 1, 1, 1];

function termsAt(stored: Colours, channel: number, at: number): number[] {
  const { width, height, values: own } = stored[channel];
  const [red, green, blue] = stored.map(({ values }) => values[at] / 128 - 1);
  const level = own[at] / 128 - 1;
  const across = own[at + 1] - own[at - 1];
  const down = own[at + width] - own[at - width];
  const bend = own[at + 1] + own[at - 1] + own[at + width] + own[at - width] - 4 * own[at];
  const [x, y] = [(at % width) / width, Math.floor(at / width) / height];
  return [red, green, blue, 1, level ** 2, level ** 3, across, across * x, down, down * y, bend];
}

/** The same sum as over `termsAt`, arranged for speed. The outermost pixels are the copy's. */
function applyRule(stored: Colours, channel: number, rule: number[], copy: Plane): Plane {
  const { width, height, values: own } = stored[channel];
  const [reds, greens, blues] = stored.map(({ values }) => values);
  const [red, green, blue, lift, square, cube, moveX, stretchX, moveY, stretchY, soften] = rule;
  const base = lift - red - green - blue;
  const out = copy.values.slice();
  for (let y = 1; y < height - 1; y++) {
    const perDown = moveY + (stretchY * y) / height;
    for (let x = 1, at = y * width + 1; x < width - 1; x++, at++) {
      const perAcross = moveX + (stretchX * x) / width;
      const before = own[at];
      const level = before / 128 - 1;
      let after = before * (1 - 4 * soften) + (square + cube * level) * level * level;
      after += base + (red * reds[at] + green * greens[at] + blue * blues[at]) / 128;
      after += (soften + perAcross) * own[at + 1] + (soften - perAcross) * own[at - 1];
      after += (soften + perDown) * own[at + width] + (soften - perDown) * own[at - width];
      out[at] = after < 0 ? 0 : after > 255 ? 255 : after;
    }
  }
  return { width, height, values: out };
}

function samplesOf(stored: Colours, channel: number, copy: Plane): Sample[] {
  const { width, height, values: own } = stored[channel];
  const golden = (Math.sqrt(5) - 1) / 2;
  const places = Array.from({ length: SAMPLES }, (_, i) => {
    const y = 1 + Math.floor((i / SAMPLES) * (height - 2));
    return y * width + 1 + Math.floor(((i * golden) % 1) * (width - 2));
  });
  // Rare tones count for more, or a wide sky would settle the rule alone.
  const toneAt = (at: number): number => Math.floor((own[at] * TONES) / 256 + 0.001);
  const crowds = new Uint16Array(TONES);
  for (const at of places) crowds[toneAt(at)]++;
  return places.map(at => ({
    terms: termsAt(stored, channel, at),
    before: own[at],
    after: copy.values[at],
    weight: crowds[toneAt(at)] ** -0.5
  }));
}

/** The stored picture, after whatever has been done to the whole of the copy. */
export async function imitate(stored: Colours, copy: Colours, breathe: Breathe): Promise<Colours> {
  const imitation: Colours = [];
  for (let channel = 0; channel < stored.length; channel++) {
    await breathe();
    const rule = await fitRule(samplesOf(stored, channel, copy[channel]), CAUTION, breathe);
    imitation.push(applyRule(stored, channel, rule, copy[channel]));
  }
  return imitation;
}
