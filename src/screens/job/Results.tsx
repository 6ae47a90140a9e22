import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { Hero } from '@/components/Hero';
import { RoundIcon } from '@/components/Icon';
import { Page } from '@/components/Page';
import { PhotoList, PhotoRow } from '@/components/PhotoRow';
import { Badge } from '@/components/Pills';
import { HomeButton } from '@/components/States';
import { CHECK_LOOKS, RecordBadges } from '@/components/StatusBadges';
import { useListing } from '@/contexts/ArchiveContext';
import { useLanguage, useWords } from '@/contexts/DisplayContext';
import { useJobStep, useOpenStep } from '@/contexts/JobContext';
import { verdictStep } from '@/contexts/usePhotoJob';
import { formatBytes } from '@/lang/units';
import { SaveAndShare } from '../record/SaveAndShare';
import { EarlierMarksNotice } from './MarkedNotice';

/** The end of a queue: a result for each photo. */
export default function Results(): ReactElement {
  const { batch, report } = useWords();
  const language = useLanguage();
  const results = useJobStep('results');
  const listed = useListing().records;
  const openStep = useOpenStep();
  if (!results) return <Redirect href="/archive" />;

  const { kind, checked, refused } = results;
  const done = results.records.length + checked.length;
  const stillHere = new Set(listed.map(({ id }) => id));
  const records = results.records.filter(({ id }) => stillHere.has(id));
  return (
    <Page footer={records.length ? <SaveAndShare all records={records} /> : <HomeButton />}>
      <Hero
        lead={
          refused.length ? (
            <RoundIcon icon="alert-circle" tone="caution" />
          ) : (
            <RoundIcon icon="checkmark-circle" tone="good" />
          )
        }
        title={batch.finished[kind](done, done + refused.length)}
        text={refused.length ? batch.unfinished(refused.length) : undefined}
      />
      <EarlierMarksNotice records={records} />
      <PhotoList refused={refused}>
        {records.map(record => (
          <PhotoRow
            key={record.id}
            picture={record.thumbPath}
            name={record.originalName}
            detail={`${record.outputFormat.toUpperCase()} · ${formatBytes(record.bytes, language)}`}
            badges={<RecordBadges record={record} />}
            onPress={() => router.navigate(`/result/${record.id}`)}
          />
        ))}
        {checked.map(({ intake, verdict }) => (
          <PhotoRow
            key={intake.id}
            picture={(verdict.record ?? verdict.originalOf)?.thumbPath ?? null}
            name={intake.name}
            badges={
              <Badge {...CHECK_LOOKS[verdict.outcome]} label={report.checks[verdict.outcome]} />
            }
            onPress={() => router.navigate(openStep(verdictStep({ intake, verdict })))}
          />
        ))}
      </PhotoList>
    </Page>
  );
}
