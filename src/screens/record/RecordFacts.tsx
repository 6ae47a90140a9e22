import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Line } from '@/components/Rows';
import { Fact, Section } from '@/components/Section';
import { useLanguage, useWords } from '@/contexts/DisplayContext';
import { formatBytes, formatDate, formatSize } from '@/lang/units';
import { tagWords } from '@/metadata/words';
import { space } from '@/theme';
import { TAG_GROUPS } from '@/types/metadata';
import { isProblemCode } from '@/types/problem';
import type { ArchiveEntry, ProcessingStep, RemovedTag } from '@/types/record';
import { WatermarkSection } from './OutputSections';

/** Every field of a record. */
export function RecordFacts({
  entry: { record, removedTags, steps, exports }
}: {
  entry: ArchiveEntry;
}): ReactElement {
  const { record: words, protect, importing } = useWords();
  const language = useLanguage();
  const output = record.status === 'done' ? record : undefined;
  return (
    <>
      <Section title={words.file} icon="document-outline">
        <Fact label={words.originalName} value={record.originalName} />
        <Fact label={words.created} value={formatDate(record.createdAt, language)} />
        <Fact label={words.source} value={importing[record.sourceKind]} />
        <Fact label={words.dimensions} value={formatSize(record)} />
        <Fact label={words.originalFormat} value={record.format.toUpperCase()} />
        <Fact label={words.outputFormat} value={record.outputFormat.toUpperCase()} />
        <Fact label={words.size} value={output && formatBytes(output.bytes, language)} />
        <Fact code label={words.id} value={record.id} />
      </Section>
      <Section title={words.fingerprints} icon="finger-print-outline">
        <Fact code label={words.originalFingerprint} value={record.originalSha256} />
        <Fact code label={words.outputFingerprint} value={output?.outputSha256} />
      </Section>
      <WatermarkSection payload={record.watermarkPayload}>
        <Fact label={protect.owner} value={record.ownerText} />
      </WatermarkSection>
      <RemovedTags tags={removedTags} />
      <Section title={words.log} icon="list-outline">
        {steps.map(step => (
          <LogLine key={step.id} {...step} />
        ))}
      </Section>
      {exports.length > 0 && (
        <Section title={words.reports} icon="document-text-outline">
          {exports.map(({ id, at, format, includedDeviceCode }) => (
            <Line
              key={id}
              icon="share-outline"
              label={`${format.toUpperCase()} · ${formatDate(at, language)}`}
              hint={includedDeviceCode ? words.withCode : undefined}
            />
          ))}
        </Section>
      )}
    </>
  );
}

function LogLine({ step, at, ok, detail }: ProcessingStep): ReactElement {
  const { report, record, problems } = useWords();
  const said = isProblemCode(detail) ? problems[detail].title : detail;
  const hint = [formatDate(at, useLanguage(), 'clock'), !ok && record.stepFailed, said];
  return (
    <Line
      icon={ok ? 'checkmark-circle' : 'alert-circle'}
      tone={ok ? 'good' : 'danger'}
      label={report.steps[step]}
      hint={hint.filter(Boolean).join(' · ')}
    />
  );
}

/** Names only until asked, since a value can be a position and a screen can be overlooked. */
function RemovedTags({ tags }: { tags: RemovedTag[] }): ReactElement {
  const { record: words, report } = useWords();
  const language = useLanguage();
  const [revealed, setRevealed] = useState(false);
  return (
    <Section title={words.removed} icon="sparkles-outline">
      {tags.length ? (
        <Button
          kind="tinted"
          icon={revealed ? 'eye-off-outline' : 'eye-outline'}
          label={revealed ? words.hideValues : words.showValues}
          onPress={() => setRevealed(!revealed)}
        />
      ) : (
        <AppText ink="muted">{words.removedNone}</AppText>
      )}
      {TAG_GROUPS.map(group => {
        const members = tags.filter(tag => tag.group === group).map(tag => tagWords(tag, language));
        return members.length ? (
          <View key={group} style={revealed && styles.values}>
            <AppText kind="smallStrong" ink="primary">
              {report.groups[group]}
            </AppText>
            {revealed ? (
              members.map(({ name, value }, place) => (
                <Fact key={place} label={name} value={value || words.valueElsewhere} />
              ))
            ) : (
              <AppText kind="small">
                {[...new Set(members.map(({ name }) => name))].join(', ')}
              </AppText>
            )}
          </View>
        ) : null;
      })}
    </Section>
  );
}

const styles = StyleSheet.create({ values: { gap: space.sm } });
