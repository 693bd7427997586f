import { useState } from 'react';

import { useAppContext } from './useAppContext';

interface LogbookRefresh {
  /** True only for a refresh that the user asked for, not for background syncs. */
  isRefreshing: boolean;
  refreshLogbook: () => void;
}

export function useLogbookRefresh(): LogbookRefresh {
  const { stores } = useAppContext();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshLogbook(): Promise<void> {
    setIsRefreshing(true);
    await stores.sync.getState().syncNow();
    setIsRefreshing(false);
  }

  return { isRefreshing, refreshLogbook: () => void refreshLogbook() };
}
