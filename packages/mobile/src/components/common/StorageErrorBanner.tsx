import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useAppStore } from '@/hooks/useAppStore';

import { Banner } from './Banner';

export function StorageErrorBanner(): ReactElement | null {
  const hasWriteError = useAppStore('storage', (state) => state.hasWriteError);
  const flushWrites = useAppStore('storage', (state) => state.flushWrites);
  if (!hasWriteError) return null;
  return (
    <Banner
      icon="alert-circle"
      fill="danger"
      message="Changes aren’t saved on this phone yet. Keep the app open and free up storage."
      action={
        <IconButton
          icon="refresh"
          label="Save again"
          color="onStatus"
          onPress={() => void flushWrites()}
        />
      }
    />
  );
}
