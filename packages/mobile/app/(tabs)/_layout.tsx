import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { useAppStore } from '@/hooks/useAppStore';
import { useTheme } from '@/hooks/useTheme';
import { WelcomeScreen } from '@/components/welcome/WelcomeScreen';
import { sizes, spacing, typography } from '@/theme/tokens';

const TABS = [
  { name: 'index', title: 'Console', icon: 'pulse' },
  { name: 'logbook', title: 'Logbook', icon: 'book' },
  { name: 'settings', title: 'Settings', icon: 'settings' },
] as const;

export default function TabsLayout(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFirstLaunch = useAppStore('settings', (state) => state.aiConsent === 'unasked');
  if (isFirstLaunch) return <WelcomeScreen />;

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: typography.captionStrong,
        tabBarStyle: {
          height: sizes.tabBar + insets.bottom,
          paddingTop: spacing.xxs,
          backgroundColor: colors.surface,
          borderTopColor: colors.divider,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                color={focused ? 'primary' : 'textMuted'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
