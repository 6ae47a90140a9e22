import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '@/contexts/DisplayContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/contexts/useAction';
import type { Words } from '@/lang';
import { space, type Tone } from '@/theme';
import type { Problem } from '@/types/problem';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Card } from './Section';
import { useAnnouncement } from './useAnnouncement';

const ICONS: Record<Tone, IconName> = {
  primary: 'information-circle',
  muted: 'information-circle-outline',
  good: 'checkmark-circle',
  caution: 'warning',
  danger: 'alert-circle'
};

export interface Message {
  title: string;
  advice?: string;
}

interface Props extends Message {
  tone: Tone;
  /** Square, to sit between the rows of a group. */
  flush?: boolean;
  children?: ReactNode;
}

export function Notice({ tone, title, advice, flush, children }: Props): ReactElement {
  useAnnouncement(advice ? `${title}. ${advice}` : title);
  return (
    <Card tone={tone} role={tone === 'danger' ? 'alert' : 'status'} style={flush && styles.flush}>
      <View style={styles.row}>
        <Icon name={ICONS[tone]} ink={tone} />
        <View style={styles.words}>
          <AppText kind="strong" ink={tone}>
            {title}
          </AppText>
          {advice ? <AppText kind="small">{advice}</AppText> : null}
        </View>
      </View>
      {children}
    </Card>
  );
}

export function problemMessage({ code, fact }: Problem, words: Words): Required<Message> {
  const { title, advice } = words.problems[code];
  return { title: fact ? `${title} (${fact})` : title, advice };
}

export function ProblemNotice({
  problem,
  flush
}: {
  problem?: Problem;
  flush?: boolean;
}): ReactElement | null {
  const words = useWords();
  return problem ? (
    <Notice tone="danger" flush={flush} {...problemMessage(problem, words)} />
  ) : null;
}

/** Says that a permission was denied, with a shortcut to where it can be granted. */
export function DeniedNotice(message: Message): ReactElement {
  const { shell } = useServices();
  const { common } = useWords();
  const { attempt, problem } = useAction();
  return (
    <Notice tone="caution" {...message}>
      <ProblemNotice problem={problem} />
      <Button
        kind="tinted"
        icon="settings-outline"
        label={common.openSettings}
        onPress={() => attempt(() => shell.openSystemSettings())}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  flush: { borderRadius: 0 },
  row: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: 2 }
});
