import { useCallback, useEffect, useRef, useState } from 'react';
import type { Progress, Run } from '@/types/job';
import { useServices } from './ServicesContext';
import { useAction, type Action } from './useAction';

export interface LongAction extends Omit<Action, 'attempt'> {
  progress?: Progress;
  stopping: boolean;
  start(work: (run: Required<Run>) => Promise<unknown>): void;
  cancel(): void;
}

/** Redrawing for less would only take time from the job. */
const VISIBLE_STEP = 0.01;

/** An action with progress and a cancel. It keeps the screen awake, and stops when its screen goes. */
export function useLongAction(): LongAction {
  const { shell } = useServices();
  const { attempt, ...action } = useAction();
  const controller = useRef<AbortController>(null);
  const [progress, setProgress] = useState<Progress>();
  const [stopping, setStopping] = useState(false);

  const start = useCallback<LongAction['start']>(
    work =>
      attempt(async () => {
        controller.current = new AbortController();
        let shown: Progress | undefined;
        const onProgress = (next: Progress): void => {
          if (next.stage === shown?.stage && next.fraction - shown.fraction < VISIBLE_STEP) return;
          shown = next;
          setProgress(next);
        };
        setProgress(undefined);
        setStopping(false);
        const letSleep = shell.stayAwake();
        await work({ signal: controller.current.signal, onProgress }).finally(letSleep);
      }),
    [attempt, shell]
  );

  const cancel = useCallback(() => {
    setStopping(true);
    controller.current?.abort();
  }, []);

  useEffect(() => () => controller.current?.abort(), []);

  return { ...action, progress, stopping, start, cancel };
}
