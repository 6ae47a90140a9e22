import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed, useWords } from '@/contexts/DisplayContext';
import { COLUMN, radius, space } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './Button';

interface Props {
  title: string;
  advice?: string;
  onClose(): void;
  children: ReactNode;
  /** Buttons that stay in view when the rest has to scroll, as it does above a keyboard. */
  footer?: ReactNode;
}

/** A bottom sheet, open for as long as it is rendered. */
export function Sheet({ title, advice, onClose, children, footer }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { common } = useWords();
  const still = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={still ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + space.sm }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom + space.sm }]}
        >
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.part}
          >
            <View style={styles.heading}>
              <AppText kind="title" role="heading">
                {title}
              </AppText>
              <IconButton icon="close" label={common.close} onPress={onClose} />
            </View>
            {advice ? <AppText ink="muted">{advice}</AppText> : null}
            {children}
          </ScrollView>
          {footer ? <View style={styles.part}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themed(palette => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.scrim },
  sheet: {
    ...COLUMN,
    flexShrink: 1,
    paddingTop: space.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.sheet
  },
  part: { gap: space.md, paddingHorizontal: space.xl, paddingBottom: space.lg },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -space.sm,
    marginBottom: -space.xs
  }
}));
