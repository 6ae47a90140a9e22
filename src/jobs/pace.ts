import { Mutex } from 'async-mutex';
import type { Breathe } from '@/types/job';
import { Problem } from '@/types/problem';

/** A phone's timers fire once a frame, so yielding more often would mostly add waiting. */
const STRETCH_MS = 50;

const queue = new Mutex();

/** Runs work that holds a decoded picture, or changes many files, one piece at a time. */
export function inTurn<T>(work: () => Promise<T>): Promise<T> {
  return queue.runExclusive(work);
}

export function createBreathe(signal?: AbortSignal): Breathe {
  let since = Date.now();
  return async () => {
    if (!signal?.aborted && Date.now() - since >= STRETCH_MS) {
      await new Promise(resolve => setTimeout(resolve, 0));
      since = Date.now();
    }
    if (signal?.aborted) throw new Problem('cancelled');
  };
}
