import type { ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { Folded } from '@/components/Folded';
import { Line } from '@/components/Rows';
import { Section } from '@/components/Section';
import { CHECK_LOOKS } from '@/components/StatusBadges';
import { useLanguage, useWords } from '@/contexts/DisplayContext';
import { formatDate } from '@/lang/units';
import { checkKind } from '@/report/checks';
import type { Verification } from '@/types/record';
import { shortHash } from './OutputSections';

/** A record's verifications, newest first. */
export function History({ verifications }: { verifications: Verification[] }): ReactElement {
  const { record, report } = useWords();
  const language = useLanguage();
  return (
    <Section title={record.history} icon="time-outline">
      {!verifications.length && <AppText ink="muted">{record.historyNone}</AppText>}
      <Folded items={[...verifications].reverse()}>
        {check => (
          <Line
            key={check.id}
            {...CHECK_LOOKS[checkKind(check)]}
            label={report.checks[checkKind(check)]}
            hint={[
              formatDate(check.at, language),
              check.checkedSha256 && shortHash(check.checkedSha256)
            ]
              .filter(Boolean)
              .join('\n')}
          />
        )}
      </Folded>
    </Section>
  );
}
