import { useNavigation } from 'expo-router';

import { getEntitlement } from '@/domain/entitlement';
import { selectIsSignInExpired } from '@/stores/account.store';

import { useAppContext } from './useAppContext';
import { useAwaitedNavigation } from './useAwaitedNavigation';

/**
 * Returns a function that resolves to whether the user may send text or audio to the assistant.
 * It first shows whichever of the consent screen, Sign-in and the Paywall is needed.
 */
export function useAssistantAccess(): () => Promise<boolean> {
  const { settings, account } = useAppContext().stores;
  const navigation = useNavigation();
  const navigateAndWait = useAwaitedNavigation();

  const hasConsent = (): boolean => settings.getState().aiConsent === 'granted';
  const isSignInExpired = (): boolean => selectIsSignInExpired(account.getState());
  const isEntitled = (): boolean => getEntitlement(account.getState(), new Date()) !== 'none';

  return async () => {
    if (!hasConsent()) await navigateAndWait('/welcome');
    if (!hasConsent()) return false;

    // A former subscriber may have renewed since the cached user was fetched.
    if (!isEntitled() && account.getState().user?.proExpiresAt) {
      await account.getState().tryRefreshUser();
      if (!navigation.isFocused()) return false;
    }

    if (isSignInExpired()) await navigateAndWait('/sign-in');
    if (isSignInExpired()) return false;

    if (!isEntitled()) await navigateAndWait('/paywall');
    return isEntitled();
  };
}
