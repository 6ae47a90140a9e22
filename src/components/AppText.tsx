import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { usePalette } from '@/contexts/DisplayContext';
import { typography, type Ink } from '@/theme';

interface Props extends TextProps {
  kind?: keyof typeof typography;
  ink?: Ink;
  centred?: boolean;
}

export function AppText({
  kind = 'body',
  ink = 'text',
  centred,
  style,
  ...rest
}: Props): ReactElement {
  const color = usePalette()[ink];
  return (
    <Text
      style={[typography[kind], styles.text, centred && styles.centred, { color }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centred: { textAlign: 'center' }
});
