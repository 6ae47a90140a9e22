import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { usePalette } from '@/contexts/DisplayContext';
import { radius, space, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

/** Cards are grey on a white page, and white on the grey page of Settings. */
export const CardColour = createContext<'card' | 'group'>('card');

export function Card({ tone, style, ...rest }: ViewProps & { tone?: Tone }): ReactElement {
  const palette = usePalette();
  const plain = useContext(CardColour);
  const backgroundColor = palette[tone ? (`${tone}Tint` as const) : plain];
  return <View style={[styles.card, { backgroundColor }, style]} {...rest} />;
}

interface SectionProps {
  title: string;
  icon: IconName;
  children: ReactNode;
  /** Highlights the whole section. */
  tone?: Tone;
  /** For children that are cards themselves. */
  bare?: boolean;
}

export function Section({ title, icon, children, tone, bare }: SectionProps): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <View style={styles.heading}>
        <Icon name={icon} ink={tone ?? 'primary'} />
        <AppText kind="section" role="heading" ink={tone}>
          {title}
        </AppText>
      </View>
      {bare ? children : <Card tone={tone}>{children}</Card>}
    </View>
  );
}

interface FactProps {
  label: string;
  /** A fact without a value is left out. */
  value?: string;
  code?: boolean;
}

export function Fact({ label, value, code }: FactProps): ReactElement | null {
  return value ? (
    <View style={styles.fact}>
      <AppText kind="label" ink="muted">
        {label}
      </AppText>
      <AppText kind={code ? 'code' : 'strong'} selectable>
        {value}
      </AppText>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg, borderRadius: radius.card },
  section: { gap: space.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fact: { gap: 2 }
});
