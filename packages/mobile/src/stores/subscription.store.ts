import { createStore, type StoreApi } from 'zustand/vanilla';

import { recordPurchase } from '@/api/endpoints/billing';
import { ApiError } from '@/api/errors';
import type { StorePurchase } from '@/services/billing';

import type { AccountState } from './account.store';
import type { StoreDependencies } from './dependencies';
import { subscribeToResume } from './device.store';

export type PurchaseOutcome =
  | 'active'
  | 'activation_delayed'
  | 'cancelled'
  | 'expired'
  | 'nothing_to_restore'
  | 'pending'
  | 'purchase_failed'
  | 'rejected'
  | 'restore_failed';

export interface SubscriptionState {
  /** A purchase that the app store has charged for and the server has not recorded yet. */
  unrecordedPurchase: StorePurchase | null;
  /** Requires a signed-in user, as does `restorePurchases`. */
  purchaseSubscription(): Promise<PurchaseOutcome>;
  restorePurchases(): Promise<PurchaseOutcome>;
  /** Sends the purchase that is unrecorded or unfinished. Resolves to null if there is none. */
  resendPurchase(): Promise<PurchaseOutcome | null>;
  /** Resends now and on every resume, sign-in and store update. Returns the stop function. */
  startSubscription(): () => void;
}

export function createSubscriptionStore(
  { apiClient, device, services: { billing, errorReporter } }: StoreDependencies,
  account: StoreApi<AccountState>,
): StoreApi<SubscriptionState> {
  let lastOperation: Promise<unknown> = Promise.resolve();

  /**
   * Runs operations one at a time, because closing the store's purchase sheet foregrounds the app
   * and would send the purchase twice. An operation that throws resolves to `failureOutcome`.
   */
  function enqueueOperation<Outcome>(
    failureOutcome: Outcome,
    operation: () => Promise<Outcome>,
  ): Promise<Outcome> {
    const result = lastOperation.then(operation).catch((error: unknown) => {
      errorReporter.reportError(error);
      return failureOutcome;
    });
    lastOperation = result;
    return result;
  }

  async function activatePurchase(purchase: StorePurchase): Promise<PurchaseOutcome> {
    store.setState({ unrecordedPurchase: purchase });
    try {
      const user = await recordPurchase(apiClient, purchase);
      account.getState().setUser(user);
      store.setState({ unrecordedPurchase: null });
      // A transaction that fails to finish stays unfinished, so the next resume resends it.
      await billing.finishTransaction(purchase).catch(errorReporter.reportError);
      return user.proActive ? 'active' : 'expired';
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.details.status !== 422) return 'activation_delayed';
      // Left unfinished: Google refunds it, and Apple keeps it for a corrected server.
      store.setState({ unrecordedPurchase: null });
      errorReporter.reportError(error);
      return 'rejected';
    }
  }

  async function findUnfinishedPurchase(): Promise<StorePurchase | null> {
    const purchase = await billing.getStatus();
    if (!purchase || purchase.isFinished) return null;
    // Sending another account's purchase would move it, which only Restore purchases may do.
    const isOwnPurchase = !purchase.accountId || purchase.accountId === account.getState().user?.id;
    return isOwnPurchase ? purchase : null;
  }

  const store = createStore<SubscriptionState>((set, get) => ({
    unrecordedPurchase: null,

    purchaseSubscription: () =>
      enqueueOperation<PurchaseOutcome>('purchase_failed', async () => {
        const { user } = account.getState();
        if (!user) throw new Error('purchaseSubscription requires a signed-in user');
        const result = await billing.purchaseSubscription(user.id);
        return result.outcome === 'purchased' ? activatePurchase(result.purchase) : result.outcome;
      }),

    restorePurchases: () =>
      enqueueOperation<PurchaseOutcome>('restore_failed', async () => {
        const purchase = await billing.restorePurchases();
        return purchase ? activatePurchase(purchase) : 'nothing_to_restore';
      }),

    resendPurchase: () =>
      enqueueOperation<PurchaseOutcome | null>(null, async () => {
        if (!account.getState().token) return null;
        const purchase = get().unrecordedPurchase ?? (await findUnfinishedPurchase());
        return purchase && activatePurchase(purchase);
      }),

    startSubscription: () => {
      const resendPurchase = (): void => void get().resendPurchase();
      const stopFunctions = [
        subscribeToResume(device, resendPurchase),
        billing.addPurchaseListener(resendPurchase),
        account.subscribe((state, previousState) => {
          if (state.user?.id !== previousState.user?.id) set({ unrecordedPurchase: null });
          if (state.token !== previousState.token) resendPurchase();
        }),
      ];
      resendPurchase();
      return () => stopFunctions.forEach((stop) => stop());
    },
  }));
  return store;
}
