import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useAppStore } from '@/hooks/useAppStore';
import type { ExclusiveAction } from '@/hooks/useExclusiveAction';

export function RetryButton({ retry }: { retry: ExclusiveAction<[]> }): ReactElement {
  const isOnline = useAppStore('device', (state) => state.isOnline);
  return (
    <Button
      label="Retry"
      icon="refresh"
      disabled={!isOnline}
      isLoading={retry.isRunning}
      onPress={() => void retry.run()}
      style={{ flexGrow: 1 }}
    />
  );
}
