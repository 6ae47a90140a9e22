import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { DeniedNotice, ProblemNotice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { ProgressPanel } from '@/components/ProgressPanel';
import { ActionRow, RowGroup } from '@/components/Rows';
import { Sheet } from '@/components/Sheet';
import { EmptyState, HomeButton } from '@/components/States';
import { admit, receive } from '@/contexts/admission';
import { useWords } from '@/contexts/DisplayContext';
import { useOpenStep } from '@/contexts/JobContext';
import { useServices } from '@/contexts/ServicesContext';
import { useLongAction } from '@/contexts/useLongAction';
import { MAX_PHOTOS } from '@/jobs/batch';
import type { JobKind } from '@/types/job';
import type { SourceKind } from '@/types/record';
import { JOB_ICONS } from './JobCards';

interface Props {
  kind: JobKind;
  onClose(): void;
  /** The job takes the place of the screen under the sheet. */
  replaces?: boolean;
}

export default function Import({ kind, onClose, replaces }: Props): ReactElement {
  const services = useServices();
  const { kinds, importing } = useWords();
  const openStep = useOpenStep();
  const action = useLongAction();
  const [denied, setDenied] = useState(false);
  const limit = kind === 'verify' ? 1 : MAX_PHOTOS;

  const pickFrom = (source: SourceKind): void =>
    action.start(async run => {
      const { picker } = services;
      const picks = await (source === 'library'
        ? picker.fromLibrary(limit)
        : picker.fromFiles(limit));
      setDenied(picks === 'denied');
      if (picks === 'denied' || !picks.length) return;
      const next = openStep(await admit(services, kind, await receive(services, picks), run));
      onClose();
      if (replaces) router.replace(next);
      else router.push(next);
    });

  return (
    <Sheet
      title={kinds[kind].title}
      advice={limit > 1 ? importing.many(limit) : importing.one}
      onClose={onClose}
    >
      {action.busy ? (
        <ProgressPanel action={action} label={importing.reading} />
      ) : (
        <>
          {denied && <DeniedNotice title={importing.denied} advice={importing.deniedAdvice} />}
          <ProblemNotice problem={action.problem} />
          <RowGroup>
            <ActionRow
              leadsOn
              tone="primary"
              icon="images-outline"
              label={importing.library}
              onPress={() => pickFrom('library')}
            />
            <ActionRow
              leadsOn
              tone="primary"
              icon="folder-open-outline"
              label={importing.files}
              onPress={() => pickFrom('files')}
            />
          </RowGroup>
        </>
      )}
    </Sheet>
  );
}

export function ImportButton({
  job,
  label,
  replaces
}: {
  job: JobKind;
  label: string;
  replaces?: boolean;
}): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button icon={JOB_ICONS[job]} label={label} onPress={() => setOpen(true)} />
      {open && <Import kind={job} replaces={replaces} onClose={() => setOpen(false)} />}
    </>
  );
}

/** What a job's screen shows after a reload or from an old link, when its photos are gone. */
export function NothingChosen({ kind }: { kind: JobKind }): ReactElement {
  const { importing } = useWords();
  return (
    <Page>
      <EmptyState icon="image-outline" title={importing.nothing} advice={importing.nothingAdvice}>
        <ImportButton job={kind} label={importing.choose} replaces />
        <HomeButton />
      </EmptyState>
    </Page>
  );
}
