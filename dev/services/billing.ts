import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Billing, StorePurchase } from '@/services/billing';

export const BILLING_SCENARIOS = [
  'success',
  'cancelled',
  'failure',
  'not_eligible',
  'pending',
  'offer_unavailable',
] as const;

export type BillingScenario = (typeof BILLING_SCENARIOS)[number];

export interface FakeBilling extends Billing {
  /** Selecting "success" also approves a pending purchase. */
  selectScenario(scenario: BillingScenario): Promise<void>;
  clearPurchase(): Promise<void>;
}

type FakePurchase = StorePurchase & { isPending?: boolean };
type KeyValueStorage = Pick<typeof AsyncStorage, 'getItem' | 'setItem' | 'removeItem'>;

// In a browser these are localStorage keys, which Playwright can set before the app loads.
const SCENARIO_KEY = 'dev.billing.scenario';
const PURCHASE_KEY = 'dev.billing.purchase';

/** `storage` simulates the store account: it keeps the purchase across reloads. */
export function createFakeBilling(storage: KeyValueStorage = AsyncStorage): FakeBilling {
  const listeners = new Set<() => void>();

  async function readScenario(): Promise<BillingScenario> {
    const storedScenario = await storage.getItem(SCENARIO_KEY);
    return BILLING_SCENARIOS.find((scenario) => scenario === storedScenario) ?? 'success';
  }

  async function writePurchase(purchase: FakePurchase): Promise<void> {
    await storage.setItem(PURCHASE_KEY, JSON.stringify(purchase));
  }

  async function getStatus(): Promise<StorePurchase | null> {
    const serializedPurchase = await storage.getItem(PURCHASE_KEY);
    if (!serializedPurchase) return null;
    const { isPending, ...purchase } = JSON.parse(serializedPurchase) as FakePurchase;
    return isPending && (await readScenario()) !== 'success' ? null : purchase;
  }

  return {
    getStatus,
    async getOffer() {
      const scenario = await readScenario();
      if (scenario === 'offer_unavailable') return null;
      return {
        localizedPrice: '$19.99',
        period: { count: 1, unit: 'month' },
        trialPeriod: scenario === 'not_eligible' ? null : { count: 7, unit: 'day' },
      };
    },
    async purchaseSubscription(accountId) {
      const scenario = await readScenario();
      if (scenario === 'cancelled') return { outcome: 'cancelled' };
      if (scenario === 'failure' || scenario === 'offer_unavailable') {
        throw new Error(`The fake purchase failed: scenario=${scenario}`);
      }
      const purchaseId = Math.random().toString(36).slice(2);
      const purchase: StorePurchase = {
        store: 'apple',
        purchaseToken: `fake:${purchaseId}`,
        purchaseId,
        accountId,
        isFinished: false,
      };
      await writePurchase({ ...purchase, isPending: scenario === 'pending' });
      return scenario === 'pending' ? { outcome: 'pending' } : { outcome: 'purchased', purchase };
    },
    async restorePurchases() {
      if ((await readScenario()) === 'failure') {
        throw new Error('The fake restore failed: scenario=failure');
      }
      return getStatus();
    },
    async finishTransaction(purchase) {
      await writePurchase({ ...purchase, isFinished: true });
    },
    async openSubscriptionManagement() {
      alert('The store’s subscription page opens here in a release build.');
    },
    addPurchaseListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async selectScenario(scenario) {
      await storage.setItem(SCENARIO_KEY, scenario);
      listeners.forEach((listener) => listener());
    },
    async clearPurchase() {
      await storage.removeItem(PURCHASE_KEY);
    },
  };
}
