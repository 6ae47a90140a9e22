import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon, RoundIcon, type IconName } from '@/components/Icon';
import { Card } from '@/components/Section';
import { Tappable } from '@/components/Tappable';
import { useWords } from '@/contexts/DisplayContext';
import { space } from '@/theme';
import { JOB_KINDS, type JobKind } from '@/types/job';

export const JOB_ICONS: Record<JobKind, IconName> = {
  clean: 'sparkles',
  protect: 'shield-checkmark',
  verify: 'finger-print'
};

export function JobCards({ onChoose }: { onChoose(kind: JobKind): void }): ReactElement {
  const { kinds } = useWords();
  return (
    <View style={styles.cards}>
      {JOB_KINDS.map(kind => (
        <Tappable key={kind} onPress={() => onChoose(kind)}>
          <Card style={styles.card}>
            <RoundIcon icon={JOB_ICONS[kind]} tone="primary" size={56} />
            <View style={styles.words}>
              <AppText kind="section">{kinds[kind].title}</AppText>
              <AppText kind="small" ink="muted">
                {kinds[kind].hint}
              </AppText>
            </View>
            <Icon name="chevron-forward" size={18} />
          </Card>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md },
  card: { minHeight: 98, flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: 2 }
});
