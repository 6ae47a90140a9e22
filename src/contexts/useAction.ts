import { useCallback, useRef, useState } from 'react';
import { toProblem, type Problem } from '@/types/problem';

export interface Action {
  busy: boolean;
  /** Why the last attempt failed. Cancelling is no failure. */
  problem?: Problem;
  /** Does nothing while an attempt is under way, so a double tap acts once. */
  attempt(work: () => Promise<unknown>): void;
}

export function useAction(): Action {
  const underWay = useRef(false);
  const [state, setState] = useState<Omit<Action, 'attempt'>>({ busy: false });
  const attempt = useCallback<Action['attempt']>(work => {
    if (underWay.current) return;
    underWay.current = true;
    setState({ busy: true });
    const finish = (problem?: Problem): void => {
      underWay.current = false;
      setState({ busy: false, problem: problem?.code === 'cancelled' ? undefined : problem });
    };
    work().then(
      () => finish(),
      (error: unknown) => finish(toProblem(error))
    );
  }, []);
  return { ...state, attempt };
}
