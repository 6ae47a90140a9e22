import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button, ButtonRow } from '@/components/Button';
import { ProblemNotice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useChanging } from '@/contexts/ArchiveContext';
import { useWords } from '@/contexts/DisplayContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/contexts/useAction';
import { deleteRecord } from '@/jobs/housekeeping';
import type { ImageRecord } from '@/types/record';

interface Props {
  record: ImageRecord;
  onClose(): void;
  onDeleted?(): void;
}

export function DeleteSheet({ record, onClose, onDeleted }: Props): ReactElement {
  const services = useServices();
  const changing = useChanging();
  const { archive, common } = useWords();
  const { attempt, busy, problem } = useAction();
  const remove = async (): Promise<void> => {
    await deleteRecord(services, record.id);
    services.shell.tapLightly();
    AccessibilityInfo.announceForAccessibility(archive.deleted);
    onClose();
    onDeleted?.();
  };
  return (
    <Sheet
      title={archive.confirmDelete}
      advice={archive.confirmDeleteAdvice(record.originalName)}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button grow kind="tinted" label={common.cancel} onPress={onClose} />
          <Button
            grow
            kind="danger"
            icon="trash-outline"
            label={common.delete}
            busy={busy}
            onPress={() => attempt(() => changing(remove()))}
          />
        </ButtonRow>
      }
    >
      <ProblemNotice problem={problem} />
    </Sheet>
  );
}
