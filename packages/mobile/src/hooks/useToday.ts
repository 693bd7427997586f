import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useCallback, useSyncExternalStore } from 'react';

import { formatDateKey } from '@/domain/dates';

import { useAppContext } from './useAppContext';

/** Returns the local date key. It changes at midnight, and on foreground in a new time zone. */
export function useToday(): string {
  const { device } = useAppContext().stores;

  const subscribe = useCallback(
    (notifyChange: () => void) => {
      let timeoutId: ReturnType<typeof setTimeout> | undefined;
      function refreshDate(): void {
        notifyChange();
        clearTimeout(timeoutId);
        timeoutId = setTimeout(refreshDate, startOfTomorrow().getTime() - Date.now());
      }
      refreshDate();
      const unsubscribe = device.subscribe(refreshDate);
      return () => {
        clearTimeout(timeoutId);
        unsubscribe();
      };
    },
    [device],
  );

  return useSyncExternalStore(subscribe, () => formatDateKey(new Date()));
}
