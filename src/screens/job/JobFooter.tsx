import { Redirect } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ProblemNotice } from '@/components/Notice';
import { ProgressPanel } from '@/components/ProgressPanel';
import { useWords } from '@/contexts/DisplayContext';
import type { PhotoJob } from '@/contexts/usePhotoJob';

/** The button that starts a job, then the job's progress, then the way to its outcome. */
export function JobFooter({
  job,
  children
}: {
  job: Omit<PhotoJob, 'start'>;
  children?: ReactNode;
}): ReactElement {
  const { progress } = useWords();
  return job.busy ? (
    <>
      <ProgressPanel
        action={job}
        label={job.total > 1 ? progress.photoOf(job.position, job.total) : undefined}
      />
      {job.outcome && <Redirect href={job.outcome} />}
    </>
  ) : (
    <>
      <ProblemNotice problem={job.problem} />
      {children}
    </>
  );
}
