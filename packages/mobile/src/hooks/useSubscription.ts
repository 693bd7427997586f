import { useState } from 'react';

import { isProActive } from '@/domain/entitlement';
import type { PurchaseOutcome } from '@/stores/subscription.store';

import { useAppContext } from './useAppContext';
import { useAppStore } from './useAppStore';
import { useExclusiveAction } from './useExclusiveAction';
import { useAwaitedNavigation } from './useAwaitedNavigation';

export type SubscriptionAction = 'purchaseSubscription' | 'restorePurchases' | 'resendPurchase';

export interface Subscription {
  isPro: boolean;
  isActivating: boolean;
  runningAction: SubscriptionAction | null;
  /** The result of the last action on this screen. */
  outcome: PurchaseOutcome | null;
  /** Shows Sign-in first if needed, and runs `action` once the user is back and signed in. */
  runAction(action: SubscriptionAction): Promise<void>;
}

export function useSubscription(): Subscription {
  const { account, subscription } = useAppContext().stores;
  const navigateAndWait = useAwaitedNavigation();
  const isPro = useAppStore('account', (state) => isProActive(state.user, new Date()));
  const hasUnrecordedPurchase = useAppStore('subscription', (state) => !!state.unrecordedPurchase);
  const [lastAction, setLastAction] = useState<SubscriptionAction | null>(null);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);

  const { run, isRunning } = useExclusiveAction(async (action: SubscriptionAction) => {
    setLastAction(action);
    setOutcome(null);
    if (!account.getState().token) {
      await navigateAndWait('/sign-in');
      if (!account.getState().token) return;
      // The account may have Pro already, or an interrupted purchase. Neither is charged again.
      const resendOutcome = await subscription.getState().resendPurchase();
      if (isProActive(account.getState().user, new Date())) return setOutcome('active');
      if (resendOutcome === 'activation_delayed') return setOutcome(resendOutcome);
    }
    setOutcome(await subscription.getState()[action]());
  });

  return {
    isPro,
    isActivating: hasUnrecordedPurchase && !isPro,
    runningAction: isRunning ? lastAction : null,
    outcome,
    runAction: run,
  };
}
