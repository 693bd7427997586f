import type { ReactElement } from 'react';

import { useAppStore } from '@/hooks/useAppStore';

import { Banner } from './Banner';

export function OfflineBanner(): ReactElement | null {
  const isOnline = useAppStore('device', (state) => state.isOnline);
  if (isOnline) return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      fill="accent"
      message="New requests need internet; your logbook still works."
    />
  );
}
