import { useState, type ReactElement, type ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Notice, ProblemNotice } from '@/components/Notice';
import { Fact, Section } from '@/components/Section';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useLanguage, useWords } from '@/contexts/DisplayContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/contexts/useAction';
import { formatDate } from '@/lang/units';
import type { Inspection } from '@/types/record';
import { dateOfDay, unpackPayload } from '@/watermark/payload';

export const shortHash = (sha256: string): string => `${sha256.slice(0, 8)}…${sha256.slice(-8)}`;

export function FingerprintSection({ sha256 }: { sha256: string }): ReactElement {
  const { shell } = useServices();
  const { record } = useWords();
  const { attempt, problem } = useAction();
  const [copied, setCopied] = useState(false);
  useAnnouncement(copied ? record.copied : undefined);
  return (
    <Section title={record.fingerprint} icon="finger-print-outline">
      <AppText kind="codeStrong">{shortHash(sha256)}</AppText>
      <AppText kind="code" ink="muted" selectable>
        {sha256}
      </AppText>
      <ProblemNotice problem={problem} />
      <Button
        kind="tinted"
        icon={copied ? 'checkmark' : 'copy-outline'}
        label={copied ? record.copied : record.copy}
        onPress={() => attempt(() => shell.copyText(sha256).then(() => setCopied(true)))}
      />
    </Section>
  );
}

export function InspectionSection({
  inspection: { kept, location }
}: {
  inspection: Inspection;
}): ReactElement {
  const { result, report } = useWords();
  const carried = kept.filter(block => block !== 'colour').map(block => report.kept[block]);
  return (
    <Section bare title={result.inspection} icon="search-outline">
      {carried.length ? (
        <Notice
          tone={location === 'found' ? 'danger' : 'caution'}
          title={location === 'found' ? result.keptLocation : result.kept}
          advice={result.keptBlocks(carried.join(', '))}
        />
      ) : (
        <Notice
          tone="good"
          title={result.nothingLeft}
          advice={kept.length ? result.pictureAndColour : result.pictureOnly}
        />
      )}
    </Section>
  );
}

export function WatermarkSection({
  payload,
  children
}: {
  payload?: string;
  children?: ReactNode;
}): ReactElement | null {
  const { record } = useWords();
  const language = useLanguage();
  const fields = payload ? unpackPayload(payload) : null;
  return (
    fields && (
      <Section title={record.watermark} icon="shield-checkmark-outline">
        {children}
        <Fact
          label={record.markedOn}
          value={formatDate(dateOfDay(fields.createdDay), language, 'utcDay')}
        />
        <Fact code label={record.watermarkId} value={fields.watermarkId} />
        <Fact code label={record.ownerHash} value={fields.ownerHash} />
        <Fact code label={record.payload(fields.version)} value={payload} />
      </Section>
    )
  );
}
