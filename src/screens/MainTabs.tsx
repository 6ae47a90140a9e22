import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/Icon';
import { usePalette, useWords } from '@/contexts/DisplayContext';
import { typography } from '@/theme';

const BAR_HEIGHT = 58;

export default function MainTabs(): ReactElement {
  const words = useWords();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const tabs = [
    { name: 'index', title: words.home.screen, icon: 'home' },
    { name: 'archive', title: words.archive.screen, icon: 'archive' },
    { name: 'settings', title: words.settings.screen, icon: 'settings' }
  ] as const;
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: palette.page },
        tabBarActiveTintColor: palette.primary,
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelStyle: { ...typography.label, fontFamily: 'System' },
        tabBarAllowFontScaling: false,
        tabBarStyle: {
          height: BAR_HEIGHT + bottom,
          backgroundColor: palette.card,
          borderColor: palette.line
        }
      }}
    >
      {tabs.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                ink={focused ? 'primary' : 'muted'}
                size={24}
              />
            )
          }}
        />
      ))}
    </Tabs>
  );
}
