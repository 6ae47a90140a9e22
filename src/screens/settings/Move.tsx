import { useState, type ReactElement, type ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Notice, ProblemNotice, type Message } from '@/components/Notice';
import { Page } from '@/components/Page';
import { ProgressPanel } from '@/components/ProgressPanel';
import { RowGroup, ToggleRow } from '@/components/Rows';
import { Section } from '@/components/Section';
import { useChanging, useListing } from '@/contexts/ArchiveContext';
import { useLanguage, useWords } from '@/contexts/DisplayContext';
import { useServices } from '@/contexts/ServicesContext';
import { useLongAction } from '@/contexts/useLongAction';
import { exportArchive } from '@/jobs/transfer/exportArchive';
import { importArchive } from '@/jobs/transfer/importArchive';
import { formatBytes } from '@/lang/units';
import type { Tone } from '@/theme';
import type { Run } from '@/types/job';

type Outcome = Message & { tone: Tone };

export default function Move(): ReactElement {
  const services = useServices();
  const changing = useChanging();
  const language = useLanguage();
  const { move } = useWords();
  const { records } = useListing();
  const action = useLongAction();
  const [withImages, setWithImages] = useState(true);
  const [outcome, setOutcome] = useState<Outcome>();
  const imageBytes = records.reduce(
    (sum, record) => sum + (record.status === 'done' ? record.bytes : 0),
    0
  );

  const start = (work: (run: Run) => Promise<Outcome | undefined>): void =>
    action.start(async run => {
      setOutcome(undefined);
      setOutcome(await work(run));
    });
  const pack = async (run: Run): Promise<Outcome> => {
    const packed = await exportArchive(services, { withImages }, run);
    const leftBehind = [
      ...(packed.unreadable ? [move.unreadable(packed.unreadable)] : []),
      ...(withImages && packed.withoutImage ? [move.withoutImage(packed.withoutImage)] : [])
    ];
    const tone = leftBehind.length ? 'caution' : 'good';
    return { tone, title: move.exported(packed.records), advice: leftBehind.join(' ') };
  };
  const unpack = async (run: Run): Promise<Outcome | undefined> => {
    const pick = await services.picker.zip();
    if (!pick) return undefined;
    const { added, merged, unchanged } = await changing(importArchive(services, pick, run));
    const advice = merged + unchanged ? move.alreadyHere(merged, unchanged) : undefined;
    return { tone: 'good', title: move.imported(added), advice };
  };

  let footer: ReactNode = outcome && <Notice {...outcome} />;
  if (action.problem) footer = <ProblemNotice problem={action.problem} />;
  if (action.busy) footer = <ProgressPanel action={action} />;

  return (
    <Page footer={footer}>
      <AppText>{move.intro}</AppText>
      <Section bare title={move.from} icon="phone-portrait-outline">
        {records.length > 0 && (
          <RowGroup>
            <ToggleRow
              icon="images-outline"
              label={move.withImages}
              hint={move.withImagesHint(formatBytes(imageBytes, language))}
              value={withImages}
              onChange={setWithImages}
              disabled={action.busy}
            />
          </RowGroup>
        )}
        <AppText kind="small" ink="muted">
          {records.length ? move.contents : move.nothing}
        </AppText>
        <Button
          icon="share-outline"
          label={move.export}
          disabled={action.busy || !records.length}
          onPress={() => start(pack)}
        />
      </Section>
      <Section bare title={move.to} icon="phone-portrait-outline">
        <AppText kind="small" ink="muted">
          {move.importHint}
        </AppText>
        <Button
          icon="download-outline"
          label={move.import}
          disabled={action.busy}
          onPress={() => start(unpack)}
        />
      </Section>
    </Page>
  );
}
