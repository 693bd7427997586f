import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';

import { loadStoreBilling, type NativeOffer } from '../../modules/store-billing';

import { type Offer, parseBillingPeriod } from '@/domain/offer';

export type { Offer };

export interface StorePurchase {
  store: 'apple' | 'google';
  /** Apple's signed transaction or Google's purchase token. */
  purchaseToken: string;
  /** Apple's original transaction ID or Google's purchase token. */
  purchaseId: string;
  /** The user who was signed in at purchase time; absent for a purchase made outside the app. */
  accountId?: string | null;
  isFinished: boolean;
}

export type PurchaseResult =
  { outcome: 'purchased'; purchase: StorePurchase } | { outcome: 'cancelled' | 'pending' };

/** Every operation rejects when the app store fails. */
export interface Billing {
  /** Resolves to null when the app store does not sell the subscription to this user. */
  getOffer(): Promise<Offer | null>;
  purchaseSubscription(accountId: string): Promise<PurchaseResult>;
  /** May prompt for the store password, so call it only on the user's request. */
  restorePurchases(): Promise<StorePurchase | null>;
  /** Returns the store account's unfinished or current purchase, without a prompt. */
  getStatus(): Promise<StorePurchase | null>;
  /** Call only after the server has recorded `purchase`. */
  finishTransaction(purchase: StorePurchase): Promise<void>;
  openSubscriptionManagement(): Promise<void>;
  /** Calls `listener` when `getStatus` may have changed. Returns the unsubscribe function. */
  addPurchaseListener(listener: () => void): () => void;
}

/** The same in App Store Connect, the Play Console and the server's billing module. */
const PRODUCT_ID = 'hoistwise_pro_monthly';

/** Prefers a free trial. Skips discounted phases, whose terms the Paywall does not display. */
function selectOffer(offers: NativeOffer[]): NativeOffer | undefined {
  return (
    offers.find(({ phases }) => phases.length === 2 && phases[0]?.isFree) ??
    offers.find(({ phases }) => phases.length === 1)
  );
}

function getManagementUrl(): string {
  if (Platform.OS === 'ios') return 'https://apps.apple.com/account/subscriptions';
  const packageName = Constants.expoConfig?.android?.package;
  const query = packageName ? `?sku=${PRODUCT_ID}&package=${packageName}` : '';
  return `https://play.google.com/store/account/subscriptions${query}`;
}

export function createDeviceBilling(): Billing {
  const nativeModule = loadStoreBilling();

  async function getStatus(): Promise<StorePurchase | null> {
    return (await nativeModule.getPurchase(PRODUCT_ID)) ?? null;
  }

  return {
    getStatus,
    async getOffer() {
      const phases = selectOffer(await nativeModule.getOffers(PRODUCT_ID))?.phases ?? [];
      const recurringPhase = phases.at(-1);
      if (!recurringPhase) return null;
      const trialPhase = phases.find((phase) => phase.isFree);
      return {
        localizedPrice: recurringPhase.localizedPrice,
        period: parseBillingPeriod(recurringPhase.period),
        trialPeriod: trialPhase ? parseBillingPeriod(trialPhase.period) : null,
      };
    },
    async purchaseSubscription(accountId) {
      const offer = selectOffer(await nativeModule.getOffers(PRODUCT_ID));
      if (!offer) throw new Error(`The app store has no offer for productId=${PRODUCT_ID}`);
      return nativeModule.launchPurchase(PRODUCT_ID, offer.offerToken, accountId);
    },
    async restorePurchases() {
      await nativeModule.syncPurchases();
      return getStatus();
    },
    async finishTransaction(purchase) {
      if (!purchase.isFinished) await nativeModule.finishPurchase(purchase.purchaseId);
    },
    async openSubscriptionManagement() {
      await Linking.openURL(getManagementUrl());
    },
    addPurchaseListener(listener) {
      const subscription = nativeModule.addListener('onPurchaseUpdate', listener);
      return () => subscription.remove();
    },
  };
}
