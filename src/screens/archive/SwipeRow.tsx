import { router } from 'expo-router';
import { memo, useRef, type ReactElement } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { RecordRow } from '@/components/RecordRow';
import { Tappable } from '@/components/Tappable';
import { themed, useWords } from '@/contexts/DisplayContext';
import { radius, space } from '@/theme';
import type { ImageRecord } from '@/types/record';

interface Props {
  record: ImageRecord;
  onDelete(record: ImageRecord): void;
}

/** A record that deletes by a swipe, a long press, or a screen reader's action. */
export const SwipeRow = memo(function SwipeRow({ record, onDelete }: Props): ReactElement {
  const styles = useStyles();
  const { archive, common } = useWords();
  const swipeable = useRef<SwipeableMethods>(null);
  /** A mouse that swipes also clicks, and that click must not open the record. */
  const swiped = useRef(false);

  const askToDelete = (): void => {
    swipeable.current?.close();
    onDelete(record);
  };
  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      containerStyle={styles.row}
      onSwipeableOpenStartDrag={() => (swiped.current = true)}
      onSwipeableClose={() => (swiped.current = false)}
      renderRightActions={() => (
        <Tappable
          aria-label={archive.deleteNamed(record.originalName)}
          onPress={askToDelete}
          style={styles.action}
        >
          <Icon name="trash-outline" ink="onFill" />
          <AppText kind="smallStrong" ink="onFill">
            {common.delete}
          </AppText>
        </Tappable>
      )}
    >
      <RecordRow
        record={record}
        onPress={() => swiped.current || router.navigate(`/record/${record.id}`)}
        onLongPress={() => swiped.current || askToDelete()}
        accessibilityActions={[{ name: 'delete', label: common.delete }]}
        onAccessibilityAction={askToDelete}
      />
    </Swipeable>
  );
});

const useStyles = themed(palette => ({
  row: { marginBottom: space.sm, borderRadius: radius.row },
  action: {
    minWidth: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    marginLeft: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.row,
    backgroundColor: palette.dangerFill
  }
}));
