import { useEffect, type ReactElement } from 'react';
import { Page } from '@/components/Page';
import { EmptyState, HomeButton, ProblemPage } from '@/components/States';
import { useWords } from '@/contexts/DisplayContext';
import type { Chosen } from '@/contexts/jobBoard';
import { useJobStep } from '@/contexts/JobContext';
import { useServices } from '@/contexts/ServicesContext';
import { usePhotoJob } from '@/contexts/usePhotoJob';
import { verify } from '@/jobs/verify';
import type { Intake } from '@/types/job';
import { ImportButton, NothingChosen } from '../job/Import';
import { JOB_ICONS } from '../job/JobCards';
import { JobFooter } from '../job/JobFooter';

export default function Verify(): ReactElement {
  const chosen = useJobStep('verify');
  return chosen ? <Checking chosen={chosen} /> : <NothingChosen kind="verify" />;
}

function Checking({ chosen }: { chosen: Chosen<Intake> }): ReactElement {
  const services = useServices();
  const { importing, verify: words } = useWords();
  const { start, ...job } = usePhotoJob('verify', chosen);
  useEffect(() => start((intake, run) => verify(services, intake, run)), [services, start]);

  if (job.problem) {
    return (
      <ProblemPage problem={job.problem}>
        <ImportButton job="verify" label={importing.choose} replaces />
        <HomeButton />
      </ProblemPage>
    );
  }
  if (job.stopping && !job.busy) return <NothingChosen kind="verify" />;
  return (
    <Page footer={<JobFooter job={job} />}>
      <EmptyState
        icon={JOB_ICONS.verify}
        title={words.checking}
        advice={chosen.intakes[job.position - 1].name}
      />
    </Page>
  );
}
