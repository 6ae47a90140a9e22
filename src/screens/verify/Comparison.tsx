import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { Picture } from '@/components/Picture';
import { Badge, BadgeRow } from '@/components/Pills';
import { Line } from '@/components/Rows';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { Tappable } from '@/components/Tappable';
import { useWords } from '@/contexts/DisplayContext';
import type { Checked } from '@/contexts/jobBoard';
import { useServices } from '@/contexts/ServicesContext';
import { useLoaded } from '@/contexts/useLoaded';
import { makePreview } from '@/jobs/preview';
import { space } from '@/theme';
import type { Changes, Edit } from '@/types/watermark';

const EDIT_ICONS: Record<Edit, IconName> = {
  resized: 'resize',
  cropped: 'crop',
  framed: 'phone-portrait-outline',
  turned: 'refresh',
  mirrored: 'swap-horizontal',
  toned: 'contrast',
  resaved: 'save-outline'
};

/** The checked file, with the record's picture beside it when there is one. */
export function SideBySide({ intake, verdict }: Checked): ReactElement {
  const services = useServices();
  const { verify } = useWords();
  const { value, problem } = useLoaded(
    useCallback(
      signal => makePreview(services, intake, { keepOrientation: true }, { signal }),
      [intake, services]
    )
  );
  const [enlarged, setEnlarged] = useState<string>();
  const record = verdict.record ?? verdict.originalOf;
  const areas = verdict.changes?.linedUp ? verdict.changes.areas : [];
  const pictures = [
    ...(record ? [{ label: verify.stored, path: record.thumbPath, size: record }] : []),
    { label: verify.checked, path: problem ? null : value, size: verdict, areas }
  ];
  return (
    <View style={styles.pair}>
      {pictures.map(picture => (
        <View key={picture.label} style={styles.side}>
          <Tappable
            aria-label={verify.enlarge(picture.label)}
            onPress={() => setEnlarged(picture.label)}
            style={styles.target}
          >
            <Picture {...picture} variant={record ? 'large' : 'small'} />
          </Tappable>
          <AppText kind="label" ink="muted" centred aria-hidden>
            {picture.label}
          </AppText>
          {enlarged === picture.label && (
            <Sheet title={picture.label} onClose={() => setEnlarged(undefined)}>
              <Picture {...picture} variant="fullScreen" />
            </Sheet>
          )}
        </View>
      ))}
    </View>
  );
}

export function WhatChanged({ changes }: { changes: Changes }): ReactElement {
  const { verify } = useWords();
  return (
    <Section title={verify.changed} icon="git-compare-outline">
      {changes.linedUp ? (
        <>
          <BadgeRow>
            {changes.edits.map(edit => (
              <Badge
                key={edit}
                large
                tone="primary"
                icon={EDIT_ICONS[edit]}
                label={verify.edits[edit]}
              />
            ))}
          </BadgeRow>
          {changes.areas.length ? (
            <Line icon="scan-outline" tone="danger" label={verify.areas(changes.areas.length)} />
          ) : (
            <AppText kind="small">{verify.noAreas}</AppText>
          )}
        </>
      ) : (
        <AppText kind="small">{verify.notLinedUp}</AppText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  target: { justifyContent: 'center' },
  side: { flex: 1, gap: space.sm }
});
