import { router, useLocalSearchParams, type Href } from 'expo-router';
import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode
} from 'react';
import { toProblem } from '@/types/problem';
import type { Services } from '@/types/services';
import { receive } from './admission';
import { createJobBoard, type JobBoard, type JobStep } from './jobBoard';
import { useServices } from './ServicesContext';
import { useProvided } from './useProvided';

const JobContext = createContext<JobBoard | null>(null);

export function JobProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [board] = useState(() => createJobBoard(services));
  return <JobContext value={board}>{children}</JobContext>;
}

/** Gives the function that opens a step and returns the address of its screen. */
export function useOpenStep(): (step: JobStep) => Href {
  const board = useProvided(JobContext);
  return useCallback(step => `/${step.step}?job=${board.open(step)}`, [board]);
}

/** The step that this screen was opened for, if it still exists. It ends when the screen goes. */
export function useJobStep<Name extends JobStep['step']>(
  name: Name
): (JobStep & { step: Name }) | undefined {
  const board = useProvided(JobContext);
  const { job = '' } = useLocalSearchParams<{ job?: string }>();
  useEffect(() => () => void board.close(job), [board, job]);
  const step = board.find(job);
  return step?.step === name ? (step as JobStep & { step: Name }) : undefined;
}

/** Whatever other apps have sent, or nothing. */
export async function collectInbox(services: Services): Promise<JobStep | undefined> {
  try {
    const picks = await services.inbox.take();
    return picks.length ? await receive(services, picks) : undefined;
  } catch (error) {
    const refused = [{ name: '', problem: toProblem(error, 'unreadable-file') }];
    return { step: 'shared', intakes: [], refused };
  }
}

/** Opens the Shared screen for the files that were waiting at launch, and for each later arrival. */
export function useArrivals(waiting?: JobStep): void {
  const services = useServices();
  const openStep = useOpenStep();
  useEffect(() => {
    const show = (step?: JobStep): void => step && router.push(openStep(step));
    const collect = (): void => void collectInbox(services).then(show);
    show(waiting);
    collect();
    return services.inbox.watch(collect);
  }, [openStep, services, waiting]);
}
