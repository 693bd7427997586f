import { ApiError, hasErrorCode } from '@/api/errors';
import { getEntitlement } from '@/domain/entitlement';

import { useAppContext } from './useAppContext';
import { useVisitScreen } from './useVisitScreen';

/**
 * Returns a function that resolves to whether the user may send text or audio to the assistant.
 * It first shows whichever of the consent screen, Sign-in and the Paywall is needed.
 */
export function useAssistantAccess(): () => Promise<boolean> {
  const { settings, account, turn } = useAppContext().stores;
  const visitScreen = useVisitScreen();

  const hasConsent = (): boolean => settings.getState().aiConsent === 'granted';
  const isTokenUsable = (): boolean => !account.getState().user || !!account.getState().token;
  const wasPaymentRequired = (): boolean => hasErrorCode(turn.getState().error, 'payment_required');

  /** After a 402, the device's own record of the free diagnosis no longer counts. */
  function isEntitled(): boolean {
    const entitlement = getEntitlement(account.getState(), new Date());
    return entitlement === 'pro' || (entitlement === 'free' && !wasPaymentRequired());
  }

  /** A renewal or a refund may have happened since the cached user was fetched. */
  async function refreshSubscriber(): Promise<void> {
    const { user, refreshUser } = account.getState();
    if (!user?.proExpiresAt) return;
    try {
      await refreshUser();
    } catch (error) {
      // Without an answer the cached user decides, and the Paywall offers Restore purchases.
      if (!(error instanceof ApiError)) throw error;
    }
  }

  return async () => {
    if (!hasConsent()) await visitScreen('/welcome');
    if (!hasConsent()) return false;

    if (!isTokenUsable()) await visitScreen('/sign-in');
    if (!isTokenUsable()) return false;

    if (!isEntitled() || wasPaymentRequired()) await refreshSubscriber();
    if (!isEntitled()) await visitScreen('/paywall');
    return isEntitled();
  };
}
