import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

export function NotFoundScreen(): ReactElement {
  const router = useRouter();
  return (
    <Screen
      header={<ScreenHeader title="Not found" />}
      footer={<Button label="Go to the Console" onPress={() => router.dismissTo('/')} />}
    >
      <EmptyState
        icon="compass-outline"
        title="There’s nothing at this link"
        message="It may be mistyped or out of date."
      />
    </Screen>
  );
}
