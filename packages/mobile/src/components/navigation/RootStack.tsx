import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';

import { useDailyNotifications } from '@/hooks/useDailyNotifications';
import { useReduceMotion } from '@/hooks/useReduceMotion';
import { useSignInRedirect } from '@/hooks/useSignInRedirect';
import { useTheme } from '@/hooks/useTheme';

const SHEET_ROUTES = [
  'unit',
  'log-job',
  'session/[id]/evidence',
  'session/[id]/ask',
  'session/[id]/feedback',
];
const FULL_SCREEN_MODAL_ROUTES = ['welcome', 'paywall', 'sign-in'];

const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export function RootStack(): ReactElement {
  const { colors, isDark } = useTheme();
  const isReduceMotionEnabled = useReduceMotion();
  useDailyNotifications();
  useSignInRedirect();

  // The native container shows this background behind screens in transition.
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <ThemeProvider value={theme}>
      <Stack
        screenOptions={{
          headerShown: false,
          animation: isReduceMotionEnabled ? 'fade' : 'default',
        }}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen
          name="session/[id]/working"
          options={{ animation: 'fade', gestureEnabled: false }}
        />
        {SHEET_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={SHEET_OPTIONS} />
        ))}
        {FULL_SCREEN_MODAL_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={{ presentation: 'fullScreenModal' }} />
        ))}
      </Stack>
    </ThemeProvider>
  );
}
