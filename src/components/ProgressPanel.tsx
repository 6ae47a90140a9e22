import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { themed, useWords } from '@/contexts/DisplayContext';
import type { LongAction } from '@/contexts/useLongAction';
import { space } from '@/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { useAnnouncement } from './useAnnouncement';

/** Cancel appears where the button that started the job was, so it waits out a double tap. */
const DOUBLE_TAP_MS = 500;

interface Props {
  action: Pick<LongAction, 'progress' | 'stopping' | 'cancel'>;
  /** Shown in place of the stage. */
  label?: string;
}

export function ProgressPanel({
  action: { progress, stopping, cancel },
  label
}: Props): ReactElement {
  const styles = useStyles();
  const words = useWords();
  const percent = Math.round(100 * (progress?.fraction ?? 0));
  const stage = progress ? words.progress.stages[progress.stage] : words.progress.starting;
  const status = stopping ? words.progress.stopping : (label ?? stage);
  useAnnouncement(status);
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  // Reanimated jumps to the end by itself when the system asks for reduced motion.
  const filled = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }), [percent]);
  return (
    <View style={styles.panel}>
      <View style={styles.words}>
        <AppText kind="strong" role="status">
          {status}
        </AppText>
        <AppText ink="muted" aria-hidden style={styles.percent}>
          {`${percent}%`}
        </AppText>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={words.progress.label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <Animated.View style={[styles.bar, filled]} />
      </View>
      <Button
        kind="tinted"
        label={words.common.cancel}
        disabled={stopping || !armed}
        onPress={cancel}
      />
    </View>
  );
}

const useStyles = themed(palette => ({
  panel: { gap: space.md },
  words: { flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
  percent: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: palette.well },
  bar: { height: 8, borderRadius: 4, backgroundColor: palette.primary }
}));
