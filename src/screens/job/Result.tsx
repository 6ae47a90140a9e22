import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Hero } from '@/components/Hero';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Picture } from '@/components/Picture';
import { Line } from '@/components/Rows';
import { Section } from '@/components/Section';
import { RecordBadges } from '@/components/StatusBadges';
import { TwoViews } from '@/components/TwoViews';
import { useLanguage, useWords } from '@/contexts/DisplayContext';
import { formatBytes, formatSize } from '@/lang/units';
import type { ArchiveEntry } from '@/types/record';
import { FingerprintSection, InspectionSection } from '../record/OutputSections';
import { RecordPage } from '../record/RecordDetail';
import { RecordFacts } from '../record/RecordFacts';
import { RoutedEntry } from '../record/RoutedEntry';
import { SaveAndShare } from '../record/SaveAndShare';
import { EarlierMarksNotice } from './MarkedNotice';

export default function Result(): ReactElement {
  return <RoutedEntry page={ResultPage} />;
}

function ResultPage({ entry }: { entry: ArchiveEntry }): ReactElement {
  const { result, report } = useWords();
  const language = useLanguage();
  const { record, steps, inspection, removedTags } = entry;
  if (record.status !== 'done') return <RecordPage entry={entry} />;

  const groups = new Set(removedTags.map(tag => report.groups[tag.group]));
  const removed = [...groups].join(', ');
  const facts = [
    formatSize(record),
    record.outputFormat.toUpperCase(),
    formatBytes(record.bytes, language)
  ];
  return (
    <Page
      footer={
        <>
          <SaveAndShare records={[record]} />
          <Button
            kind="plain"
            icon="archive-outline"
            label={result.openRecord}
            onPress={() => router.replace(`/record/${record.id}`)}
          />
        </>
      }
    >
      <Hero
        lead={<Picture path={record.thumbPath} size={record} />}
        title={
          record.watermarked ? result.protected : record.cleaned ? result.cleaned : result.recorded
        }
        text={facts.join(' · ')}
        badges={<RecordBadges large record={record} />}
      />
      {steps.some(({ step, ok }) => step === 'watermark' && !ok) && (
        <Notice tone="caution" title={result.unmarked} advice={result.unmarkedAdvice} />
      )}
      <EarlierMarksNotice records={[record]} />
      <TwoViews details={<RecordFacts entry={entry} />}>
        {inspection && <InspectionSection inspection={inspection} />}
        <FingerprintSection sha256={record.outputSha256} />
        <Section title={result.stepsDone} icon="list-outline">
          {steps.map(
            ({ id, step, ok }) =>
              ok && (
                <Line
                  key={id}
                  icon="checkmark-circle"
                  tone="good"
                  label={report.steps[step]}
                  hint={step === 'strip' ? removed : undefined}
                />
              )
          )}
        </Section>
      </TwoViews>
    </Page>
  );
}
