import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { selectIsSignInExpired } from '@/stores/account.store';

import { useAppContext } from './useAppContext';

/**
 * Opens Sign-in at the moment that the server refuses the token. It does so once: the user can
 * close it and go on using the logbook, also after a restart.
 */
export function useSignInRedirect(): void {
  const router = useRouter();
  const { account } = useAppContext().stores;

  useEffect(
    () =>
      account.subscribe((state, previousState) => {
        if (previousState.token && selectIsSignInExpired(state)) router.navigate('/sign-in');
      }),
    [account, router],
  );
}
