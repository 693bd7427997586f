import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { useAnnouncement } from './useAnnouncement';
import { useAppContext } from './useAppContext';

const SUCCESS_DISPLAY_MS = 1500;

/** Calls `onClose` shortly after `isPro` changes to true, by a purchase or a renewal. */
export function useCloseOnPro(isPro: boolean, onClose: () => void): void {
  const { account } = useAppContext().stores;
  const [wasProInactive, setWasProInactive] = useState(!isPro);
  if (!isPro && !wasProInactive) setWasProInactive(true);
  const hasBecomePro = isPro && wasProInactive;

  // A former subscriber may have renewed since the cached user was fetched.
  useEffect(() => {
    const { user, tryRefreshUser } = account.getState();
    if (user?.proExpiresAt) void tryRefreshUser();
  }, [account]);

  useAnnouncement(hasBecomePro ? 'Pro is active' : null);
  // Only while focused: Pro can arrive when Sign-in is on top, and going back would close that.
  useFocusEffect(
    useCallback(() => {
      if (!hasBecomePro) return undefined;
      const timer = setTimeout(onClose, SUCCESS_DISPLAY_MS);
      return () => clearTimeout(timer);
    }, [hasBecomePro, onClose]),
  );
}
