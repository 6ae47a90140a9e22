import type { Href } from 'expo-router';
import { useCallback, useState } from 'react';
import { runEach } from '@/jobs/batch';
import type { Intake, JobKind, Run, Verdict } from '@/types/job';
import type { FinishedRecord } from '@/types/record';
import { sortOut } from './admission';
import { useChanging } from './ArchiveContext';
import { isQueue, type Checked, type Chosen, type JobStep } from './jobBoard';
import { useOpenStep } from './JobContext';
import { useServices } from './ServicesContext';
import { useLongAction, type LongAction } from './useLongAction';

export interface PhotoJob<Item = never> extends Omit<LongAction, 'start'> {
  /** Which photo is being worked on, counted from 1. */
  position: number;
  total: number;
  /** The screen that shows the outcome, once there is one. */
  outcome?: Href;
  start(work: (item: Item, run: Run) => Promise<FinishedRecord | Verdict>): void;
}

export const verdictStep = ({ intake, verdict }: Checked): JobStep => ({
  step: 'verdict',
  intakes: [intake],
  refused: [],
  verdict
});

/** Runs a job on each photo of a step in turn. A lone photo's failure stays on its screen. */
export function usePhotoJob<Item extends Intake>(
  kind: JobKind,
  { intakes, refused }: Chosen<Item>
): PhotoJob<Item> {
  const { shell } = useServices();
  const changing = useChanging();
  const openStep = useOpenStep();
  const { start: startAction, ...action } = useLongAction();
  const [position, setPosition] = useState(1);
  const [outcome, setOutcome] = useState<Href>();

  const start = useCallback<PhotoJob<Item>['start']>(
    work => {
      const workOn = async (intake: Item, run: Run): Promise<FinishedRecord | Checked> => {
        setPosition(intakes.indexOf(intake) + 1);
        const made = await work(intake, run);
        return 'outcome' in made ? { intake, verdict: made } : made;
      };
      const runOne = async (run: Run): Promise<Href> => {
        const made = await workOn(intakes[0], run);
        return 'verdict' in made ? openStep(verdictStep(made)) : `/result/${made.id}`;
      };
      const runMany = async (run: Run): Promise<Href> => {
        const done = sortOut(await runEach(intakes, workOn, run));
        const checked = done.values.filter(made => 'verdict' in made);
        return openStep({
          step: 'results',
          kind,
          intakes: checked.map(({ intake }) => intake),
          refused: [...refused, ...done.refused],
          records: done.values.filter(made => 'id' in made),
          checked
        });
      };
      startAction(async run => {
        setOutcome(await changing(isQueue({ intakes, refused }) ? runMany(run) : runOne(run)));
        shell.tapLightly();
      });
    },
    [changing, intakes, kind, openStep, refused, shell, startAction]
  );

  return {
    ...action,
    busy: action.busy || !!outcome,
    position,
    total: intakes.length,
    outcome,
    start
  };
}
