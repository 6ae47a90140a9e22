import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Logo } from '@/components/Logo';
import { Page } from '@/components/Page';
import { Thumbnail } from '@/components/Picture';
import { Section } from '@/components/Section';
import { Tappable } from '@/components/Tappable';
import { useListing } from '@/contexts/ArchiveContext';
import { useWords } from '@/contexts/DisplayContext';
import { APP_NAME } from '@/lang';
import { space } from '@/theme';
import type { JobKind } from '@/types/job';
import Import, { ImportButton } from './job/Import';
import { JobCards } from './job/JobCards';

const RECENT = 4;

export default function Home(): ReactElement {
  const { home, archive } = useWords();
  const { records } = useListing();
  const finished = useMemo(() => records.filter(record => record.status === 'done'), [records]);
  const [importing, setImporting] = useState<JobKind>();
  return (
    <Page tab>
      <View style={styles.brand}>
        <Logo side={48} />
        <View style={styles.fill}>
          <AppText kind="title" role="heading">
            {APP_NAME}
          </AppText>
          <AppText kind="small" ink="muted">
            {home.tagline}
          </AppText>
        </View>
      </View>

      <JobCards onChoose={setImporting} />

      <Section title={archive.screen} icon="archive-outline">
        <Tappable role="link" onPress={() => router.navigate('/archive')} style={styles.count}>
          <AppText kind="strong">{home.records(finished.length)}</AppText>
          <View style={styles.link}>
            <AppText kind="smallStrong" ink="primary">
              {home.openArchive}
            </AppText>
            <Icon name="chevron-forward" ink="primary" size={18} />
          </View>
        </Tappable>
        {finished.length ? (
          <View style={styles.recent}>
            {Array.from({ length: RECENT }, (_, place) => finished.at(place)).map(
              (record, place) =>
                record ? (
                  <Tappable
                    key={record.id}
                    aria-label={record.originalName}
                    onPress={() => router.navigate(`/record/${record.id}`)}
                    style={styles.fill}
                  >
                    <Thumbnail path={record.thumbPath} side="100%" />
                  </Tappable>
                ) : (
                  <View key={place} style={styles.fill} />
                )
            )}
          </View>
        ) : (
          <>
            <View>
              <AppText>{home.empty}</AppText>
              <AppText kind="small" ink="muted">
                {home.emptyAdvice}
              </AppText>
            </View>
            <ImportButton job="protect" label={home.protect} />
          </>
        )}
      </Section>

      {importing && <Import kind={importing} onClose={() => setImporting(undefined)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginTop: space.sm },
  count: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    marginVertical: -space.sm
  },
  link: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  recent: { flexDirection: 'row', gap: space.sm }
});
