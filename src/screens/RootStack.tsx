import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStackOptions } from '@/components/useStackOptions';
import { themed, useScheme, useWords } from '@/contexts/DisplayContext';
import type { JobStep } from '@/contexts/jobBoard';
import { useArrivals } from '@/contexts/JobContext';
import { APP_NAME } from '@/lang';

export default function RootStack({ waiting }: { waiting?: JobStep }): ReactElement {
  const words = useWords();
  const dark = useScheme() === 'dark';
  useArrivals(waiting);
  const titles = {
    shared: words.importing.sharedScreen,
    review: words.review.screen,
    protect: words.protect.screen,
    verify: words.kinds.verify.title,
    verdict: words.verify.resultScreen,
    results: words.batch.screen,
    'result/[id]': words.result.screen,
    'record/[id]': words.record.screen,
    '+not-found': APP_NAME
  };
  return (
    <GestureHandlerRootView style={useStyles().root}>
      <ThemeProvider value={dark ? DarkTheme : DefaultTheme}>
        <StatusBar style={dark ? 'light' : 'dark'} />
        <Stack screenOptions={useStackOptions('page')}>
          <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
          {Object.entries(titles).map(([name, title]) => (
            <Stack.Screen key={name} name={name} options={{ title }} />
          ))}
        </Stack>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = themed(palette => ({ root: { flex: 1, backgroundColor: palette.page } }));
