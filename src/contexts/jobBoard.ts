import { discard } from '@/jobs/intake';
import type { Intake, JobKind, Photo, Verdict } from '@/types/job';
import type { Problem } from '@/types/problem';
import type { FinishedRecord } from '@/types/record';
import type { JobServices } from '@/types/services';

export interface Refusal {
  name: string;
  problem: Problem;
}

export interface Checked {
  intake: Intake;
  verdict: Verdict;
}

/** The files that a job will work on, and those that it had to leave out. */
export interface Chosen<Item extends Intake = Intake> {
  intakes: Item[];
  refused: Refusal[];
}

export const isQueue = ({ intakes, refused }: Chosen): boolean =>
  intakes.length + refused.length > 1;

/** What one screen of a job hands to the next. Each step is named after its route. */
export type JobStep =
  | (Chosen & { step: 'shared' | 'verify' })
  | (Chosen<Photo> & { step: 'review' | 'protect' })
  | (Chosen & { step: 'verdict'; verdict: Verdict })
  | (Chosen & { step: 'results'; kind: JobKind; records: FinishedRecord[]; checked: Checked[] });

export interface JobBoard {
  /** Gives the key that the step's route carries. */
  open(step: JobStep): string;
  find(key: string): JobStep | undefined;
  /** Deletes the step's private copies, unless a later step has taken them over. */
  close(key: string): Promise<unknown>;
}

/** Steps live in memory alone, so a reload or an old link finds nothing to run again. */
export function createJobBoard(services: JobServices): JobBoard {
  const steps = new Map<string, JobStep>();
  return {
    open(step) {
      const key = services.random.hex(8);
      steps.set(key, step);
      return key;
    },
    find: key => steps.get(key),
    close(key) {
      const intakes = steps.get(key)?.intakes ?? [];
      steps.delete(key);
      const needed = new Set([...steps.values()].flatMap(step => step.intakes.map(({ id }) => id)));
      // The screen is gone, so a failure has nobody to tell. The next launch sweeps what is left.
      return Promise.allSettled(
        intakes.filter(({ id }) => !needed.has(id)).map(intake => discard(services, intake))
      );
    }
  };
}
