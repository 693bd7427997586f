import { Stack } from 'expo-router';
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
  const { colors } = useTheme();
  const isReduceMotionEnabled = useReduceMotion();
  useDailyNotifications();
  useSignInRedirect();

  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: isReduceMotionEnabled ? 'fade' : 'default',
        contentStyle: { backgroundColor: colors.background },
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
  );
}
