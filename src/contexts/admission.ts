import { MAX_PHOTOS, runEach, type Settled } from '@/jobs/batch';
import { claim, discard, examine } from '@/jobs/intake';
import type { Intake, JobKind, Photo, Run } from '@/types/job';
import { Problem } from '@/types/problem';
import type { JobServices, PickedFile } from '@/types/services';
import type { JobStep, Refusal } from './jobBoard';

export function sortOut<Item extends { name: string }, Value>(
  settled: Settled<Item, Value>[]
): { values: Value[]; refused: Refusal[] } {
  return {
    values: settled.flatMap(one => ('value' in one ? [one.value] : [])),
    refused: settled.flatMap(one =>
      'problem' in one ? [{ name: one.item.name, problem: one.problem }] : []
    )
  };
}

/** Takes picked or shared files in, before the job is known. */
export async function receive(services: JobServices, picks: PickedFile[]): Promise<JobStep> {
  const { values, refused } = sortOut(await runEach(picks, pick => claim(services, pick), {}));
  return { step: 'shared', intakes: values, refused };
}

/** The first step of a job. Files that it will not use are deleted; a lone one's problem is thrown. */
export async function admit(
  services: JobServices,
  kind: JobKind,
  received: JobStep,
  run: Run
): Promise<JobStep> {
  let kept: JobStep | undefined;
  try {
    if (received.intakes.length > MAX_PHOTOS) throw new Problem('too-many-photos');
    let next: JobStep = { ...received, step: 'verify' };
    if (kind !== 'verify') {
      const readOne = (intake: Intake, { onProgress }: Run): Promise<Photo> => {
        onProgress?.({ stage: 'decode', fraction: 0 });
        return examine(services, intake);
      };
      const read = sortOut(await runEach(received.intakes, readOne, run));
      const refused = [...received.refused, ...read.refused];
      next = { step: kind === 'clean' ? 'review' : 'protect', intakes: read.values, refused };
    }
    if (run.signal?.aborted) throw new Problem('cancelled');
    if (!next.intakes.length && next.refused.length === 1) throw next.refused[0].problem;
    kept = next.intakes.length
      ? next
      : { ...next, step: 'results', kind, records: [], checked: [] };
    return kept;
  } finally {
    for (const intake of received.intakes) {
      if (!kept?.intakes.some(({ id }) => id === intake.id)) await discard(services, intake);
    }
  }
}
