import { useRef, useState, type ReactElement } from 'react';
import { Button, ButtonRow } from '@/components/Button';
import { DeniedNotice, Notice, ProblemNotice } from '@/components/Notice';
import { useWords } from '@/contexts/DisplayContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/contexts/useAction';
import { savePhoto, sharePhoto } from '@/jobs/outbox';
import type { FinishedRecord } from '@/types/record';

interface Props {
  records: FinishedRecord[];
  /** A queue's "Save all". The share sheet takes one file, so there is no Share. */
  all?: boolean;
}

export function SaveAndShare({ records, all }: Props): ReactElement {
  const services = useServices();
  const { result, batch } = useWords();
  const saving = useAction();
  const sharing = useAction();
  const [answer, setAnswer] = useState<'granted' | 'denied'>();
  /** A second tap, or a new try after a failure, must not put a photo in the library twice. */
  const saved = useRef(new Set<string>());

  const save = (): void =>
    saving.attempt(async () => {
      setAnswer(undefined);
      for (const record of records.filter(({ id }) => !saved.current.has(id))) {
        if ((await savePhoto(services, record)) === 'denied') return setAnswer('denied');
        saved.current.add(record.id);
      }
      setAnswer('granted');
    });

  return (
    <>
      {answer === 'denied' && <DeniedNotice title={result.denied} advice={result.deniedAdvice} />}
      {answer === 'granted' && (
        <Notice tone="good" title={all ? batch.saved(records.length) : result.saved} />
      )}
      <ProblemNotice problem={saving.problem ?? sharing.problem} />
      <ButtonRow>
        <Button
          grow
          kind={all ? 'filled' : 'tinted'}
          icon="download-outline"
          label={all ? batch.saveAll : result.save}
          busy={saving.busy}
          onPress={save}
        />
        {!all && (
          <Button
            grow
            icon="share-outline"
            label={result.share}
            busy={sharing.busy}
            onPress={() => sharing.attempt(() => sharePhoto(services, records[0]))}
          />
        )}
      </ButtonRow>
    </>
  );
}
