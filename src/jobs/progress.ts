import type { Progress, Run } from '@/types/job';

/** Reports that a phase has begun, or that `part` of it, from 0 to 1, is done. */
export type Meter<Phase extends string> = (phase: Phase, part?: number) => void;

/** Takes the phases in order, each with its share of the time: 0 for one that will not run. */
export function createMeter<Phase extends string>(
  { onProgress }: Run,
  phases: Record<Phase, [stage: Progress['stage'], share: number]>
): Meter<Phase> {
  const names = Object.keys(phases) as Phase[];
  const shareOf = (some: Phase[]): number => some.reduce((sum, name) => sum + phases[name][1], 0);
  return (phase, part = 0) => {
    const [stage, share] = phases[phase];
    const done = shareOf(names.slice(0, names.indexOf(phase))) + share * part;
    onProgress?.({ stage, fraction: done / shareOf(names) });
  };
}
