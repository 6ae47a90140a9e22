import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { CardColour } from '@/components/Section';
import { useStackOptions } from '@/components/useStackOptions';
import { useWords } from '@/contexts/DisplayContext';

const PAGES = ['move', 'faq', 'privacy', 'licences', 'about'] as const;
export type SettingsPage = (typeof PAGES)[number];

export default function SettingsStack(): ReactElement {
  const words = useWords();
  return (
    <CardColour value="group">
      <Stack screenOptions={useStackOptions('groupedPage')}>
        <Stack.Screen name="index" options={{ headerShown: false }} />
        {PAGES.map(name => (
          <Stack.Screen key={name} name={name} options={{ title: words[name].screen }} />
        ))}
      </Stack>
    </CardColour>
  );
}
