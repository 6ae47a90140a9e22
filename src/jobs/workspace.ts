import { workFolderOf } from '@/archive/layout';
import type { Breathe, Intake, Run } from '@/types/job';
import { Problem, toProblem } from '@/types/problem';
import type { JobServices } from '@/types/services';
import { removeQuietly } from './disk';
import { createBreathe, inTurn } from './pace';

/** What the steps of one running job share. */
export interface Workspace extends JobServices {
  signal?: AbortSignal;
  breathe: Breathe;
  /** A new path for a file that goes when the job ends. */
  scratchPath(): string;
}

/** A cancelled job's files can vanish under it, so whatever it then throws means "cancelled". */
export function problemOf(error: unknown, signal?: AbortSignal): Problem {
  return signal?.aborted ? new Problem('cancelled') : toProblem(error);
}

/** Waits for its turn, so that only one job at a time holds decoded pictures. */
export function inWorkspace<T>(
  services: JobServices,
  intake: Intake,
  { signal }: Run,
  work: (workspace: Workspace) => Promise<T>
): Promise<T> {
  const scratch = `${workFolderOf(intake.id)}/scratch`;
  const scratchPath = (): string => `${scratch}/${services.random.uuid()}`;
  return inTurn(async () => {
    const breathe = createBreathe(signal);
    try {
      await breathe();
      return await work({ ...services, signal, breathe, scratchPath });
    } catch (error) {
      throw problemOf(error, signal);
    } finally {
      await removeQuietly(services.files, [scratch]);
    }
  });
}
