import { useEffect, useState } from 'react';
import { toProblem, type Problem } from '@/types/problem';

/** Empty while the first answer is awaited. */
export interface Loaded<T> {
  value?: T;
  problem?: Problem;
}

/** The answer of `load`, which must be memoised. The last answer stays until the next one comes. */
export function useLoaded<T>(load: (signal: AbortSignal) => Promise<T>): Loaded<T> {
  const [answer, setAnswer] = useState<Loaded<T>>({});
  useEffect(() => {
    const controller = new AbortController();
    const settle = (loaded: Loaded<T>): void => {
      if (!controller.signal.aborted) setAnswer(loaded);
    };
    load(controller.signal).then(
      value => settle({ value }),
      (error: unknown) => settle({ problem: toProblem(error) })
    );
    return () => controller.abort();
  }, [load]);
  return answer;
}
