import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/contexts/DisplayContext';
import type { Ink, Tone } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** How a status looks: never a colour alone. */
export interface Look {
  icon: IconName;
  tone: Tone;
}

interface Props {
  name: IconName;
  ink?: Ink;
  size?: number;
}

/** Always beside words or inside a labelled control, so screen readers skip it. */
export function Icon({ name, ink = 'muted', size = 22 }: Props): ReactElement {
  return <Ionicons name={name} size={size} color={usePalette()[ink]} aria-hidden />;
}

export function RoundIcon({ icon, tone, size = 66 }: Look & { size?: number }): ReactElement {
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <View
      style={[styles.round, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}
    >
      <Icon name={icon} ink={tone} size={Math.round(size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({ round: { alignItems: 'center', justifyContent: 'center' } });
