import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette, useWords } from '@/contexts/DisplayContext';
import { space, type Tone } from '@/theme';
import type { Problem } from '@/types/problem';
import { Button } from './Button';
import { Hero } from './Hero';
import { RoundIcon, type IconName } from './Icon';
import { problemMessage } from './Notice';
import { Page } from './Page';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  advice: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'primary',
  title,
  advice,
  children
}: Props): ReactElement {
  return (
    <View style={styles.middle}>
      <Hero lead={<RoundIcon icon={icon} tone={tone} />} title={title} text={advice} />
      {children ? <View style={styles.next}>{children}</View> : null}
    </View>
  );
}

export function HomeButton(): ReactElement {
  return (
    <Button kind="tinted" label={useWords().common.goHome} onPress={() => router.dismissTo('/')} />
  );
}

export function ProblemPage({
  problem,
  children
}: {
  problem: Problem;
  children: ReactNode;
}): ReactElement {
  return (
    <Page>
      <EmptyState
        icon="alert-circle-outline"
        tone="caution"
        {...problemMessage(problem, useWords())}
      >
        {children}
      </EmptyState>
    </Page>
  );
}

export function Spinner(): ReactElement {
  return (
    <ActivityIndicator
      aria-label={useWords().common.loading}
      color={usePalette().muted}
      style={styles.middle}
    />
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', gap: space.lg, padding: space.lg },
  next: { alignSelf: 'center', minWidth: 200, maxWidth: '100%', gap: space.sm }
});
