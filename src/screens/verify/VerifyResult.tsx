import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { Hero } from '@/components/Hero';
import { RoundIcon } from '@/components/Icon';
import { Notice, problemMessage } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Badge } from '@/components/Pills';
import { RecordRow } from '@/components/RecordRow';
import { Fact, Section } from '@/components/Section';
import { CHECK_LOOKS } from '@/components/StatusBadges';
import { TwoViews } from '@/components/TwoViews';
import { useWords } from '@/contexts/DisplayContext';
import { useJobStep } from '@/contexts/JobContext';
import { formatSize } from '@/lang/units';
import { ImportButton, NothingChosen } from '../job/Import';
import { FingerprintSection, WatermarkSection } from '../record/OutputSections';
import { SideBySide, WhatChanged } from './Comparison';

export default function VerifyResult(): ReactElement {
  const words = useWords();
  const step = useJobStep('verdict');
  if (!step) return <NothingChosen kind="verify" />;

  const { verify, report } = words;
  const {
    verdict,
    intakes: [intake]
  } = step;
  const { outcome, mark, owner, changes, originalOf, unsaved } = verdict;
  const record = verdict.record ?? originalOf;
  const look = CHECK_LOOKS[outcome];
  const how = outcome === 'exact' ? verify.byFingerprint : mark && verify.by[mark.layer];

  const details = (
    <>
      <Section title={verify.checked} icon="document-outline">
        <Fact label={words.record.name} value={intake.name} />
        <Fact label={words.record.dimensions} value={formatSize(verdict)} />
      </Section>
      <FingerprintSection sha256={verdict.sha256} />
      <WatermarkSection payload={mark?.payload ?? verdict.record?.watermarkPayload} />
    </>
  );

  return (
    <Page footer={<ImportButton job="verify" label={verify.another} replaces />}>
      <Hero
        lead={<RoundIcon {...look} />}
        title={report.checks[outcome]}
        text={verify[outcome].meaning}
        badges={
          <Badge
            large
            {...look}
            label={originalOf ? verify.originalBadge : verify[outcome].badge}
          />
        }
      />
      {originalOf && (
        <Notice tone="primary" title={verify.original} advice={verify.originalAdvice} />
      )}
      {unsaved && (
        <Notice
          tone="caution"
          title={verify.unsaved}
          advice={problemMessage(unsaved, words).title}
        />
      )}
      <SideBySide intake={intake} verdict={verdict} />
      <TwoViews details={details}>
        {changes && <WhatChanged changes={changes} />}
        {record && (
          <Section bare title={verify.record} icon="archive-outline">
            <RecordRow record={record} onPress={() => router.navigate(`/record/${record.id}`)} />
          </Section>
        )}
        {outcome === 'watermark_match' && (
          <Section title={report.labels.owner} icon="person-outline">
            {owner ? (
              <Fact label={verify.ownerKnown} value={owner} />
            ) : (
              <AppText kind="small">{verify.ownerUnknown}</AppText>
            )}
          </Section>
        )}
        {!record && !mark && (
          <AppText kind="small" ink="muted">
            {verify.noneAdvice}
          </AppText>
        )}
        {how && (
          <Section title={verify.how} icon="search-outline">
            <AppText kind="small">{how}</AppText>
          </Section>
        )}
      </TwoViews>
      <Section title={words.about.disclaimer} icon="information-circle-outline">
        <AppText kind="small">{report.disclaimer}</AppText>
      </Section>
    </Page>
  );
}
