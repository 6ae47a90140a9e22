import { readFile } from 'node:fs/promises';
import { type Tags, tellingTags } from './exifTool';
import { type Look, lookOf, meanDeltaE } from './look';
import type { Sample } from './manifest';
import type { Judge } from './outsideJudge';
import type { Outcome } from './routes';

export interface Verdict {
  faults: string[];
  deltaE?: number;
}

const LARGEST_DELTA_E = 2;
const REFUSALS =
  /^(empty-file|not-a-photo|unsupported-format|damaged|decode-failed|file-too-large|too-many-pixels)$/;
const LIMITS = /^(unsupported-format|file-too-large|too-many-pixels)$/;

const faultIf = (isFault: boolean, fault: string) => (isFault ? [fault] : []);

export function judgeReview(
  { hasLocation, mustBeRefused }: Sample,
  { location, code = '' }: Outcome
): Verdict {
  if (code) {
    const mayBeRefused = mustBeRefused || hasLocation === undefined;
    return { faults: faultIf(!mayBeRefused || !REFUSALS.test(code), code) };
  }
  const wrong = hasLocation ? 'none' : 'found';
  return {
    faults: faultIf(hasLocation !== undefined && location === wrong, `its location is ${wrong}`)
  };
}

export async function judgeOutput(
  { hasLocation, mustBeRefused }: Sample,
  { output, code = '' }: Outcome,
  { original, tags, judge }: { original: Look | null; tags: Map<string, Tags>; judge: Judge }
): Promise<Verdict> {
  if (!output) {
    // Without a manifest, a refusal is right for a file past the limits, or one that sharp rejects.
    const mayBeRefused =
      mustBeRefused || (hasLocation === undefined && (!original || LIMITS.test(code)));
    return { faults: faultIf(!mayBeRefused || !REFUSALS.test(code), code) };
  }
  if (mustBeRefused) return { faults: ['it was not refused'] };

  const outputTags = tags.get(output) ?? { 'ExifTool:Error': 'not read' };
  const faults = [...judge(await readFile(output)), ...tellingTags(outputTags)];
  const look = await lookOf(output, outputTags).catch(() => null);
  if (!look || !original)
    return { faults: [...faults, `the ${look ? 'original' : 'output'} does not decode`] };
  if (look.size !== original.size)
    return { faults: [...faults, `${look.size}, not ${original.size}`] };
  // A wrong half turn or mirror keeps the size, and shows here.
  const deltaE = meanDeltaE(original, look);
  return {
    faults: [...faults, ...faultIf(!(deltaE <= LARGEST_DELTA_E), `ΔE ${deltaE.toFixed(2)}`)],
    deltaE
  };
}
