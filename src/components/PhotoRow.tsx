import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { themed, useWords } from '@/contexts/DisplayContext';
import type { Refusal } from '@/contexts/jobBoard';
import { radius, space } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { problemMessage } from './Notice';
import { Thumbnail } from './Picture';
import { Badge, BadgeRow } from './Pills';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  picture: string | null | undefined;
  name: string;
  detail?: string;
  badges: ReactNode;
}

/** One photo in a list. It is a button if it has `onPress`. */
export function PhotoRow({ picture, name, detail, badges, ...button }: Props): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      <Thumbnail path={picture} />
      <View style={styles.words}>
        <AppText kind="strong" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </AppText>
        {detail ? (
          <AppText kind="label" ink="muted" numberOfLines={button.onPress ? 2 : undefined}>
            {detail}
          </AppText>
        ) : null}
        <BadgeRow>{badges}</BadgeRow>
      </View>
    </>
  );
  return button.onPress ? (
    <Tappable style={styles.row} {...button}>
      {content}
      <Icon name="chevron-forward" size={18} />
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** Rows of photos, after the files that were left out, each with its cause. */
export function PhotoList({
  refused = [],
  children
}: {
  refused?: Refusal[];
  children?: ReactNode;
}): ReactElement {
  const words = useWords();
  const rows = (cancelled: boolean): ReactElement[] =>
    refused
      .filter(({ problem }) => (problem.code === 'cancelled') === cancelled)
      .map(({ name, problem }, place) => {
        const { title, advice } = problemMessage(problem, words);
        return (
          <PhotoRow
            key={place}
            picture={null}
            name={name || words.common.photo}
            detail={advice}
            badges={
              <Badge icon="alert-circle" tone={cancelled ? 'muted' : 'danger'} label={title} />
            }
          />
        );
      });
  return (
    <View style={useStyles().list}>
      {rows(false)}
      {children}
      {rows(true)}
    </View>
  );
}

const useStyles = themed(palette => ({
  list: { gap: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.row,
    backgroundColor: palette.card
  },
  words: { flex: 1, gap: 3 }
}));
