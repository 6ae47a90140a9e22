import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { themed, usePalette } from '@/contexts/DisplayContext';
import { radius, space } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

const INKS = { filled: 'onFill', danger: 'onFill', tinted: 'primary', plain: 'primary' } as const;

interface Props {
  label: string;
  onPress(): void;
  icon?: IconName;
  kind?: keyof typeof INKS;
  busy?: boolean;
  disabled?: boolean;
  /** For a button in a `ButtonRow`. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  kind = 'filled',
  busy,
  disabled,
  grow
}: Props): ReactElement {
  const styles = useStyles();
  const ink = disabled ? 'muted' : INKS[kind];
  const color = usePalette()[ink];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[kind], disabled && styles.disabled, grow && styles.grow]}
    >
      {busy ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        icon && <Icon name={icon} ink={ink} size={20} />
      )}
      <AppText kind="strong" ink={ink} centred>
        {label}
      </AppText>
    </Tappable>
  );
}

/** Buttons side by side, or stacked when their words do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

export function IconButton({
  label,
  icon,
  onPress
}: Required<Pick<Props, 'label' | 'icon' | 'onPress'>>): ReactElement {
  return (
    <Tappable aria-label={label} onPress={() => onPress()} style={useStyles().icon}>
      <Icon name={icon} ink="primary" size={24} />
    </Tappable>
  );
}

const useStyles = themed(palette => ({
  button: {
    minHeight: 50,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card
  },
  filled: { backgroundColor: palette.primaryFill },
  danger: { backgroundColor: palette.dangerFill },
  tinted: { backgroundColor: palette.primaryTint },
  plain: { minHeight: 44 },
  disabled: { backgroundColor: palette.mutedTint },
  grow: { flexGrow: 1, paddingHorizontal: space.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  icon: { alignItems: 'center', justifyContent: 'center' }
}));
