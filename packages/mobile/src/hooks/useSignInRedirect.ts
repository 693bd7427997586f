import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useAppStore } from './useAppStore';

/**
 * Opens Sign-in when the server refuses the token. It does so once: the user can close it and go
 * on using the logbook, also after a restart.
 */
export function useSignInRedirect(): void {
  const router = useRouter();
  const wasTokenRefused = useAppStore('account', (state) => state.wasTokenRefused);

  useEffect(() => {
    if (wasTokenRefused) router.navigate('/sign-in');
  }, [wasTokenRefused, router]);
}
