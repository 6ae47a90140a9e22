import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { AppText } from './AppText';
import { BadgeRow } from './Pills';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  /** The photo, or a round icon. */
  lead: ReactNode;
  title: string;
  text?: string;
  badges?: ReactNode;
  /** A file name is cut when long. Any other title is an outcome, and is announced. */
  titleIsName?: boolean;
}

export function Hero({ lead, title, text, badges, titleIsName }: Props): ReactElement {
  useAnnouncement(titleIsName ? undefined : title);
  return (
    <View style={styles.hero}>
      {lead}
      <View role={titleIsName ? undefined : 'status'} style={styles.words}>
        <AppText
          kind={titleIsName ? 'section' : 'title'}
          role="heading"
          centred
          numberOfLines={titleIsName ? 2 : undefined}
        >
          {title}
        </AppText>
        {text ? (
          <AppText kind="small" ink="muted" centred>
            {text}
          </AppText>
        ) : null}
      </View>
      {badges ? <BadgeRow centred>{badges}</BadgeRow> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: space.md },
  words: { alignSelf: 'stretch', gap: space.xs }
});
