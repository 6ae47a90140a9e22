import { clsx, type ClassValue } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { themed } from '@/contexts/DisplayContext';
import { radius, space } from '@/theme';
import { AppText } from './AppText';
import { Icon, type Look } from './Icon';
import { Tappable } from './Tappable';

/** Looks up the style sheet entries whose names clsx joins. */
function useNamedStyles(): (...names: ClassValue[]) => ViewStyle[] {
  const sheet: Record<string, ViewStyle> = useStyles();
  return (...names) =>
    clsx(names)
      .split(' ')
      .map(name => sheet[name]);
}

export function Badge({
  label,
  icon,
  tone,
  large
}: Look & { label: string; large?: boolean }): ReactElement {
  const named = useNamedStyles();
  return (
    <View style={named('badge', tone, { large })}>
      <Icon name={icon} ink={tone} size={large ? 18 : 13} />
      <AppText kind={large ? 'smallStrong' : 'label'} ink={tone}>
        {label}
      </AppText>
    </View>
  );
}

export function BadgeRow({
  children,
  centred
}: {
  children: ReactNode;
  centred?: boolean;
}): ReactElement {
  return <View style={useNamedStyles()('wrap', { centred })}>{children}</View>;
}

interface ChoiceProps<Value extends string> {
  label: string;
  /** Each value's words, in the order shown. */
  options: Record<Value, string>;
  value: Value;
  onChange(value: NoInfer<Value>): void;
  /** `segments` sets a value, `tabs` switches between views, and `chips` filters a list. */
  kind?: 'segments' | 'tabs' | 'chips';
  disabled?: boolean;
}

export function Choice<Value extends string>(props: ChoiceProps<Value>): ReactElement {
  const { label, options, value, onChange, kind = 'segments', disabled } = props;
  const named = useNamedStyles();
  const chip = kind === 'chips';
  return (
    <View
      role={kind === 'tabs' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={named('wrap', { track: !chip })}
    >
      {(Object.keys(options) as Value[]).map(option => {
        const chosen = option === value;
        return (
          <Tappable
            key={option}
            {...(kind === 'tabs'
              ? { role: 'tab', 'aria-selected': chosen }
              : { role: 'radio', 'aria-checked': chosen })}
            disabled={disabled}
            onPress={() => onChange(option)}
            style={named('option', { chip, segment: !chip, chosen })}
          >
            <AppText kind="smallStrong" ink={chosen ? 'onFill' : 'text'} centred>
              {options[option]}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themed(palette => ({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, maxWidth: '100%' },
  centred: { justifyContent: 'center' },
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.card
  },
  large: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  primary: { backgroundColor: palette.primaryTint },
  good: { backgroundColor: palette.goodTint },
  caution: { backgroundColor: palette.cautionTint },
  danger: { backgroundColor: palette.dangerTint },
  muted: { backgroundColor: palette.mutedTint },
  track: { gap: 0, padding: 2, borderRadius: radius.card + 2, backgroundColor: palette.well },
  option: { justifyContent: 'center', paddingVertical: space.xs, borderRadius: radius.card },
  segment: { flexGrow: 1, minWidth: '30%', paddingHorizontal: space.sm },
  chip: { minWidth: 56, paddingHorizontal: space.md, backgroundColor: palette.well },
  chosen: { backgroundColor: palette.primaryFill }
}));
