import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { HeaderHeightContext } from 'expo-router/react-navigation';
import { useContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed } from '@/contexts/DisplayContext';
import { COLUMN, space } from '@/theme';

interface Props {
  children: ReactNode;
  /** The main action and its messages. It stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** A tab has no header, so the page itself keeps clear of the status bar. */
  tab?: boolean;
}

/** Room for a field's label when the field is scrolled to the top. */
const LABEL_ROOM = 48;

export function Page({ children, footer, tab }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const headerHeight = useContext(HeaderHeightContext);
  // A tab bar already keeps clear of the home bar.
  const homeBar = useContext(BottomTabBarHeightContext) ? 0 : insets.bottom;
  const scroller = useRef<ScrollView>(null);
  const column = useRef<View>(null);

  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => {
      if (!column.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(column.current, (_left, top) =>
        scroller.current?.scrollTo({ y: Math.max(0, top - LABEL_ROOM) })
      );
    });
    return () => shown.remove();
  }, []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={[styles.page, tab && { paddingTop: insets.top }]}
    >
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrolled}
      >
        <View ref={column} style={[styles.column, !footer && { marginBottom: homeBar }]}>
          {children}
        </View>
      </ScrollView>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: homeBar }]}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.actions}
          >
            {footer}
          </ScrollView>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = themed(palette => ({
  page: { flex: 1 },
  scrolled: { flexGrow: 1 },
  column: { ...COLUMN, flexGrow: 1, gap: space.xl, padding: space.lg, paddingBottom: space.xl },
  footer: { maxHeight: '70%', borderTopWidth: 1, borderTopColor: palette.line },
  actions: { ...COLUMN, gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md }
}));
