import { useCallback, useState, type ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ProblemNotice } from '@/components/Notice';
import { Choice } from '@/components/Pills';
import { ControlRow, RowGroup, ToggleRow } from '@/components/Rows';
import { Sheet } from '@/components/Sheet';
import { useChanging } from '@/contexts/ArchiveContext';
import { useLanguage, useWords } from '@/contexts/DisplayContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/contexts/useAction';
import { useLoaded } from '@/contexts/useLoaded';
import { deviceCodeOf, exportReport } from '@/jobs/exportReport';
import type { FinishedRecord, ReportFormat } from '@/types/record';

interface Props {
  record: FinishedRecord;
  onClose(): void;
}

function DeviceCode({ record }: Pick<Props, 'record'>): ReactElement {
  const services = useServices();
  const { value, problem } = useLoaded(
    useCallback(() => deviceCodeOf(services, record), [record, services])
  );
  return (
    <ControlRow icon="key-outline" label={useWords().exporting.deviceCode}>
      <AppText kind="codeStrong" role="status" centred selectable>
        {value}
      </AppText>
      <ProblemNotice problem={problem} />
    </ControlRow>
  );
}

export default function ExportReport({ record, onClose }: Props): ReactElement {
  const services = useServices();
  const changing = useChanging();
  const language = useLanguage();
  const words = useWords().exporting;
  const { attempt, busy, problem } = useAction();
  const [format, setFormat] = useState<ReportFormat>('pdf');
  const [withNameAndNote, setWithNameAndNote] = useState(false);
  const [withDeviceCode, setWithDeviceCode] = useState(false);

  const options = { format, language, withNameAndNote, withDeviceCode };
  // The sheet stays until the share sheet is done: iOS presents that one from this one.
  const start = (): void =>
    attempt(() => changing(exportReport(services, record.id, options)).then(onClose));
  return (
    <Sheet
      title={words.title}
      onClose={onClose}
      footer={
        <>
          <ProblemNotice problem={problem} />
          <Button
            icon="share-outline"
            label={words.action(format.toUpperCase())}
            busy={busy}
            onPress={start}
          />
        </>
      }
    >
      <Choice
        label={words.format}
        options={{ pdf: 'PDF', json: 'JSON' }}
        value={format}
        onChange={setFormat}
      />
      <AppText kind="small" ink="muted">
        {words.hints[format]}
      </AppText>
      <RowGroup>
        <ToggleRow
          icon="pricetag-outline"
          label={words.withNameAndNote}
          value={withNameAndNote}
          onChange={setWithNameAndNote}
        />
        <ToggleRow
          icon="phone-portrait-outline"
          label={words.withDeviceCode}
          hint={words.deviceCodeHint}
          value={withDeviceCode}
          onChange={setWithDeviceCode}
        />
        {withDeviceCode && <DeviceCode record={record} />}
      </RowGroup>
    </Sheet>
  );
}
