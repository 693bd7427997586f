import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/common/AppProviders';
import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { StartupGate } from '@/components/common/StartupGate';
import { RootStack } from '@/components/navigation/RootStack';

// A screen opened by a link or a notification has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <StatusBar style="light" />
      <StartupGate>
        <ErrorBoundary>
          <RootStack />
        </ErrorBoundary>
      </StartupGate>
    </AppProviders>
  );
}
