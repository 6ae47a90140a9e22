import { Redirect, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Hero } from '@/components/Hero';
import { RoundIcon } from '@/components/Icon';
import { Page } from '@/components/Page';
import { ProgressPanel } from '@/components/ProgressPanel';
import { HomeButton, ProblemPage } from '@/components/States';
import { admit } from '@/contexts/admission';
import { useWords } from '@/contexts/DisplayContext';
import { useJobStep, useOpenStep } from '@/contexts/JobContext';
import { useServices } from '@/contexts/ServicesContext';
import { useLongAction } from '@/contexts/useLongAction';
import type { JobKind } from '@/types/job';
import { JobCards } from './JobCards';

/** Photos that another app sent, waiting for a job to be chosen. */
export default function Shared(): ReactElement {
  const services = useServices();
  const { importing } = useWords();
  const received = useJobStep('shared');
  const openStep = useOpenStep();
  const action = useLongAction();
  const [next, setNext] = useState<Href>();

  if (next || !received) return <Redirect href={next ?? '/'} />;
  if (action.problem) {
    return (
      <ProblemPage problem={action.problem}>
        <HomeButton />
      </ProblemPage>
    );
  }
  // Cancelling deleted the copies, so there is nothing left to choose a job for.
  if (action.stopping && !action.busy) return <Redirect href="/" />;

  const choose = (kind: JobKind): void =>
    action.start(async run => setNext(openStep(await admit(services, kind, received, run))));
  return (
    <Page footer={action.busy && <ProgressPanel action={action} label={importing.reading} />}>
      <Hero
        lead={<RoundIcon icon="images" tone="primary" />}
        title={importing.shared(received.intakes.length + received.refused.length)}
        text={importing.sharedQuestion}
      />
      <JobCards onChoose={choose} />
    </Page>
  );
}
