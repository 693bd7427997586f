import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAppContext } from './useAppContext';

/** Keeps the Daily notifications scheduled, and opens the item of a pressed one. */
export function useDailyNotifications(): void {
  const { services, stores } = useAppContext();

  useEffect(() => stores.daily.getState().startScheduling(), [stores]);

  useEffect(
    // Unlike push, navigate opens one screen when a cold start reports the same press twice.
    () =>
      services.notifications.subscribeToPress((dateKey) => router.navigate(`/daily/${dateKey}`)),
    [services],
  );
}
