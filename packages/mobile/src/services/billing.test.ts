import { Linking, Platform } from 'react-native';

import { createDeviceBilling, type StorePurchase } from './billing';

const mockNativeModule = {
  getOffers: jest.fn(),
  launchPurchase: jest.fn(),
  getPurchase: jest.fn(),
  syncPurchases: jest.fn(),
  finishPurchase: jest.fn(),
  addListener: jest.fn(),
};

jest.mock('expo', () => ({
  requireNativeModule: (name: string) => (name === 'StoreBilling' ? mockNativeModule : undefined),
}));
jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'com.example.app' } } }));

const PRODUCT_ID = 'hoistwise_pro_monthly';
const RECURRING_PHASE = { localizedPrice: '19,99 €', period: 'P1M', isFree: false };
const BASE_OFFER = { offerToken: 'base', phases: [RECURRING_PHASE] };
const TRIAL_OFFER = {
  offerToken: 'trial',
  phases: [{ localizedPrice: 'Free', period: 'P1W', isFree: true }, RECURRING_PHASE],
};
const DISCOUNT_OFFER = {
  offerToken: 'discount',
  phases: [{ localizedPrice: '0,99 €', period: 'P1M', isFree: false }, RECURRING_PHASE],
};
const PURCHASE: StorePurchase = {
  store: 'apple',
  purchaseToken: 'signed-transaction',
  purchaseId: '1000',
  isFinished: false,
};

beforeEach(() => Object.values(mockNativeModule).forEach((method) => method.mockReset()));

test('the offer has the recurring price, not the price of its trial phase', async () => {
  mockNativeModule.getOffers.mockResolvedValue([BASE_OFFER, TRIAL_OFFER]);

  expect(await createDeviceBilling().getOffer()).toEqual({
    localizedPrice: '19,99 €',
    period: { count: 1, unit: 'month' },
    trialPeriod: { count: 1, unit: 'week' },
  });
});

test('a discounted phase is not reported as a trial', async () => {
  mockNativeModule.getOffers.mockResolvedValue([DISCOUNT_OFFER, BASE_OFFER]);

  expect(await createDeviceBilling().getOffer()).toMatchObject({
    localizedPrice: '19,99 €',
    trialPeriod: null,
  });
});

test('the offer is null when the store does not sell the product', async () => {
  mockNativeModule.getOffers.mockResolvedValue([]);

  expect(await createDeviceBilling().getOffer()).toBeNull();
});

test('a purchase uses the displayed offer and the account ID', async () => {
  mockNativeModule.getOffers.mockResolvedValue([DISCOUNT_OFFER, BASE_OFFER, TRIAL_OFFER]);

  await createDeviceBilling().purchaseSubscription('user-1');

  expect(mockNativeModule.launchPurchase).toHaveBeenCalledWith(PRODUCT_ID, 'trial', 'user-1');
});

test('a purchase without an offer rejects', async () => {
  mockNativeModule.getOffers.mockResolvedValue([]);

  await expect(createDeviceBilling().purchaseSubscription('user-1')).rejects.toThrow(PRODUCT_ID);
});

test('restore reads the purchase after synchronizing with the store', async () => {
  mockNativeModule.syncPurchases.mockImplementation(async () => {
    mockNativeModule.getPurchase.mockResolvedValue(PURCHASE);
  });

  expect(await createDeviceBilling().restorePurchases()).toEqual(PURCHASE);
});

test('getStatus does not trigger the password prompt', async () => {
  expect(await createDeviceBilling().getStatus()).toBeNull();
  expect(mockNativeModule.syncPurchases).not.toHaveBeenCalled();
});

test('only an unfinished transaction is finished', async () => {
  const billing = createDeviceBilling();

  await billing.finishTransaction({ ...PURCHASE, purchaseId: '999', isFinished: true });
  await billing.finishTransaction(PURCHASE);

  expect(mockNativeModule.finishPurchase.mock.calls).toEqual([['1000']]);
});

test('a purchase listener receives native updates until it is removed', () => {
  const listener = jest.fn();
  const remove = jest.fn();
  mockNativeModule.addListener.mockReturnValue({ remove });

  createDeviceBilling().addPurchaseListener(listener)();

  expect(mockNativeModule.addListener).toHaveBeenCalledWith('onPurchaseUpdate', listener);
  expect(remove).toHaveBeenCalled();
});

test('subscription management opens the store of the platform', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  await createDeviceBilling().openSubscriptionManagement();

  expect(openUrl).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://apps.apple.com/account/subscriptions',
      android: `https://play.google.com/store/account/subscriptions?sku=${PRODUCT_ID}&package=com.example.app`,
    }),
  );
});
