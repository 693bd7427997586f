import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { WelcomeScreen } from '@/components/welcome/WelcomeScreen';
import { useAppStore } from '@/hooks/useAppStore';
import { useTheme } from '@/hooks/useTheme';
import { sizes, spacing } from '@/theme/tokens';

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
        tabBarLabelPosition: 'below-icon',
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
            tabBarLabel: ({ focused }) => (
              <Text
                variant="captionStrong"
                color={focused ? 'primary' : 'textMuted'}
                allowFontScaling={false}
              >
                {title}
              </Text>
            ),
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
