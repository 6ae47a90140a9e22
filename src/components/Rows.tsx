import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, Switch, View } from 'react-native';
import { themed, usePalette } from '@/contexts/DisplayContext';
import { space, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Card } from './Section';
import { Tappable } from './Tappable';

export function RowGroup({
  title,
  children
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {title ? (
        <AppText kind="smallStrong" ink="muted" role="heading" style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <Card style={styles.group}>
        {Children.toArray(children).map((row, place) => (
          <Fragment key={place}>
            {place > 0 && <View style={styles.rule} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

interface LineProps {
  icon: IconName;
  label: string;
  hint?: string;
  tone?: Tone;
}

/** An icon beside a label and its hint. */
export function Line({ icon, label, hint, tone }: LineProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Icon name={icon} ink={tone} />
      <View style={styles.words}>
        <AppText ink={tone === 'danger' ? tone : 'text'}>{label}</AppText>
        {hint ? (
          <AppText kind="small" ink="muted">
            {hint}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

interface ActionProps extends LineProps {
  onPress(): void;
  leadsOn?: boolean;
  busy?: boolean;
}

export function ActionRow({ onPress, leadsOn, busy, ...line }: ActionProps): ReactElement {
  const { muted } = usePalette();
  return (
    <Tappable onPress={() => onPress()} style={useStyles().row}>
      <Line {...line} />
      {busy && <ActivityIndicator aria-hidden color={muted} />}
      {leadsOn && <Icon name="chevron-forward" size={18} />}
    </Tappable>
  );
}

/** A row with its control underneath. */
export function ControlRow({
  children,
  ...line
}: LineProps & { children: ReactNode }): ReactElement {
  return (
    <View style={useStyles().stacked}>
      <Line {...line} />
      {children}
    </View>
  );
}

interface ToggleProps extends LineProps {
  value: boolean;
  onChange?(value: boolean): void;
  disabled?: boolean;
}

// Only a browser reads these: they take the drawn switch out of the tab order and whiten its thumb.
const INERT = { inert: true };
const WHITE_THUMB = { activeThumbColor: '#FFFFFF' };

/** The whole row is the switch, so that it is a large target and one stop for a screen reader. */
export function ToggleRow({ value, onChange, disabled, ...line }: ToggleProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Tappable
      role="switch"
      aria-label={line.label}
      aria-checked={value}
      accessibilityHint={line.hint}
      disabled={disabled}
      onPress={() => onChange?.(!value)}
      style={styles.row}
    >
      <Line {...line} />
      <View aria-hidden {...INERT} style={[styles.drawn, disabled && styles.dimmed]}>
        <Switch
          value={value}
          trackColor={{ false: palette.outline, true: palette.primaryFill }}
          thumbColor={palette.onFill}
          {...WHITE_THUMB}
        />
      </View>
    </Tappable>
  );
}

const useStyles = themed(palette => ({
  title: { marginHorizontal: space.lg, marginBottom: space.sm },
  group: { gap: 0, padding: 0, overflow: 'hidden' },
  rule: { height: 1, marginLeft: space.lg, backgroundColor: palette.line },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md
  },
  stacked: { gap: space.md, padding: space.lg },
  line: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flexShrink: 1 },
  drawn: { pointerEvents: 'none' },
  dimmed: { opacity: 0.45 }
}));
