import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppStore } from '@/hooks/useAppStore';
import { ReduceMotionContext } from '@/hooks/useReduceMotion';
import { darkTheme, lightTheme, ThemeContext } from '@/theme/ThemeContext';

/** Reanimated gives the setting at launch, before the first frame; the listener follows changes. */
function useSystemReduceMotion(): boolean {
  const [isEnabled, setIsEnabled] = useState(useReducedMotion());
  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

function createQueryClient(): QueryClient {
  // Screens show their own offline and error states, with a retry button.
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const isReduceMotionEnabled = useSystemReduceMotion();
  const appearance = useAppStore('settings', (state) => state.appearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>
          <ReduceMotionContext value={isReduceMotionEnabled}>{children}</ReduceMotionContext>
        </ThemeContext>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
