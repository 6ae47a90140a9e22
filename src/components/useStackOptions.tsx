import { router, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { usePalette, useWords } from '@/contexts/DisplayContext';
import { IconButton } from './Button';

/** Works on a screen that was opened by a link too, with nothing under it. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

function BackButton(): ReactElement {
  return <IconButton icon="chevron-back" label={useWords().common.back} onPress={goBack} />;
}

export function useStackOptions(ground: 'page' | 'groupedPage'): NativeStackNavigationOptions {
  const palette = usePalette();
  const surface = { backgroundColor: palette[ground] };
  return {
    animation: useReducedMotion() ? 'none' : 'default',
    contentStyle: surface,
    headerStyle: surface,
    headerShadowVisible: false,
    headerBackVisible: false,
    headerTitleAlign: 'center',
    headerTitleStyle: {
      fontFamily: 'System',
      fontSize: 17,
      fontWeight: '600',
      color: palette.text
    },
    headerLeft: () => <BackButton />
  };
}
