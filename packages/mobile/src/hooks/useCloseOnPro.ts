import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useAnnouncement } from './useAnnouncement';
import { useAppContext } from './useAppContext';

const SUCCESS_DISPLAY_MS = 1500;

/** Calls `onClose` shortly after `isPro` changes to true. */
export function useCloseOnPro(isPro: boolean, onClose: () => void): void {
  const { account } = useAppContext().stores;
  const [hasLackedPro, setHasLackedPro] = useState(!isPro);
  if (!isPro && !hasLackedPro) setHasLackedPro(true);
  const hasBecomePro = isPro && hasLackedPro;

  // The Paywall opens over a cached Pro user after HTTP 402, such as after a refund.
  useQuery({
    queryKey: ['paywall-user'],
    queryFn: async () => {
      await account.getState().refreshUser();
      return account.getState().user;
    },
    enabled: !hasLackedPro,
  });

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
