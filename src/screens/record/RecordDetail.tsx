import { useState, type ReactElement } from 'react';
import { Hero } from '@/components/Hero';
import { RoundIcon } from '@/components/Icon';
import { Notice, ProblemNotice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Picture } from '@/components/Picture';
import { ActionRow, RowGroup } from '@/components/Rows';
import { Card, Fact } from '@/components/Section';
import { RECORD_LOOKS, RecordBadges } from '@/components/StatusBadges';
import { TextSheet } from '@/components/TextSheet';
import { TwoViews } from '@/components/TwoViews';
import { goBack } from '@/components/useStackOptions';
import { useChanging } from '@/contexts/ArchiveContext';
import { useLanguage, useWords } from '@/contexts/DisplayContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/contexts/useAction';
import { editNote } from '@/jobs/housekeeping';
import { reverify } from '@/jobs/verify';
import { formatDate } from '@/lang/units';
import { checkKind } from '@/report/checks';
import { NOTE_LIMIT, noteSchema } from '@/types/options';
import { isProblemCode, Problem } from '@/types/problem';
import type { ArchiveEntry } from '@/types/record';
import { DeleteSheet } from './DeleteSheet';
import ExportReport from './ExportReport';
import { History } from './History';
import { FingerprintSection, InspectionSection } from './OutputSections';
import { RecordFacts } from './RecordFacts';
import { RoutedEntry } from './RoutedEntry';
import { SaveAndShare } from './SaveAndShare';

export default function RecordDetail(): ReactElement {
  return <RoutedEntry page={RecordPage} />;
}

function ReverifyRow({ id }: { id: string }): ReactElement {
  const services = useServices();
  const changing = useChanging();
  const { record, report } = useWords();
  const { attempt, busy, problem } = useAction();
  const [intact, setIntact] = useState(false);
  const check = async (): Promise<void> => {
    setIntact(false);
    const found = checkKind(await changing(reverify(services, id)));
    if (found !== 'intact')
      throw new Problem(found === 'missing' ? 'image-missing' : 'image-changed');
    setIntact(true);
  };
  return (
    <>
      <ActionRow
        tone="primary"
        icon="refresh-outline"
        label={record.reverify}
        busy={busy}
        onPress={() => attempt(check)}
      />
      {intact && <Notice flush tone="good" title={report.checks.intact} />}
      <ProblemNotice flush problem={problem} />
    </>
  );
}

export function RecordPage({ entry }: { entry: ArchiveEntry }): ReactElement {
  const services = useServices();
  const changing = useChanging();
  const words = useWords();
  const language = useLanguage();
  const [sheet, setSheet] = useState<'export' | 'note' | 'delete'>();
  const close = (): void => setSheet(undefined);

  const { record, steps, verifications, inspection } = entry;
  const finished = record.status === 'done';
  const failure = steps.findLast(step => !step.ok)?.detail;
  return (
    <Page footer={finished && <SaveAndShare records={[record]} />}>
      <Hero
        titleIsName
        lead={
          finished ? (
            <Picture path={record.thumbPath} size={record} />
          ) : (
            <RoundIcon {...RECORD_LOOKS[record.status]} />
          )
        }
        title={record.originalName}
        text={formatDate(record.createdAt, language)}
        badges={<RecordBadges large record={record} />}
      />
      {record.status === 'failed' && (
        <Notice
          tone="danger"
          {...words.problems[isProblemCode(failure) ? failure : 'unexpected']}
        />
      )}
      <TwoViews details={<RecordFacts entry={entry} />}>
        {!!(record.ownerText ?? record.note) && (
          <Card>
            <Fact label={words.protect.owner} value={record.ownerText} />
            <Fact label={words.record.note} value={record.note} />
          </Card>
        )}
        <RowGroup>
          {finished && <ReverifyRow id={record.id} />}
          {finished && (
            <ActionRow
              leadsOn
              tone="primary"
              icon="document-text-outline"
              label={words.exporting.title}
              onPress={() => setSheet('export')}
            />
          )}
          <ActionRow
            leadsOn
            tone="primary"
            icon="create-outline"
            label={words.record.editNote}
            onPress={() => setSheet('note')}
          />
          <ActionRow
            tone="danger"
            icon="trash-outline"
            label={words.common.delete}
            onPress={() => setSheet('delete')}
          />
        </RowGroup>
        {finished && <History verifications={verifications} />}
        {inspection && <InspectionSection inspection={inspection} />}
        {finished && <FingerprintSection sha256={record.outputSha256} />}
      </TwoViews>

      {sheet === 'export' && finished && <ExportReport record={record} onClose={close} />}
      {sheet === 'delete' && <DeleteSheet record={record} onClose={close} onDeleted={goBack} />}
      {sheet === 'note' && (
        <TextSheet
          multiline
          title={words.record.editNote}
          label={words.record.note}
          initial={record.note ?? ''}
          rules={noteSchema}
          limit={NOTE_LIMIT}
          onSave={note => changing(editNote(services, record.id, note))}
          onClose={close}
        />
      )}
    </Page>
  );
}
