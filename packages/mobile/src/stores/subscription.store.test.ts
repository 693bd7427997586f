import { waitFor } from '@testing-library/react-native';

import {
  createJsonResponse,
  FREE_USER,
  loadBillingDevice,
  type BillingDevice,
} from '@/testing/billing';

import type { SubscriptionState } from './subscription.store';

let device: BillingDevice;

const getSubscription = (): SubscriptionState => device.stores.subscription.getState();
const isPro = (): boolean | undefined => device.stores.account.getState().user?.proActive;
const isFinished = async (): Promise<boolean | undefined> =>
  (await device.billing.getStatus())?.isFinished;
const waitForPro = (): Promise<void> => waitFor(() => expect(isPro()).toBe(true));

function failNextRequest(): void {
  device.respondToPurchase.mockRejectedValueOnce(new TypeError('Network request failed'));
}

beforeEach(async () => {
  device = await loadBillingDevice();
});

test('a purchase activates Pro and is then finished', async () => {
  expect(await getSubscription().purchaseSubscription()).toBe('active');
  expect(isPro()).toBe(true);
  expect(await isFinished()).toBe(true);
});

test.each([
  ['cancelled', 'cancelled'],
  ['pending', 'pending'],
  ['failure', 'purchase_failed'],
] as const)('the %s scenario sends nothing to the server', async (scenario, expected) => {
  await device.billing.selectScenario(scenario);

  expect(await getSubscription().purchaseSubscription()).toBe(expected);
  expect(device.respondToPurchase).not.toHaveBeenCalled();
});

test('a purchase stays unfinished while the server has not recorded it', async () => {
  device.respondToPurchase.mockResolvedValue(
    createJsonResponse({ code: 'store_unavailable', message: '' }, 503),
  );

  expect(await getSubscription().purchaseSubscription()).toBe('activation_delayed');
  expect(getSubscription().unrecordedPurchase).not.toBeNull();
  expect(await isFinished()).toBe(false);
});

test('a rejected purchase stays unfinished and is not shown as activating', async () => {
  device.respondToPurchase.mockResolvedValue(
    createJsonResponse({ code: 'invalid_purchase', message: '' }, 422),
  );

  expect(await getSubscription().purchaseSubscription()).toBe('rejected');
  expect(getSubscription().unrecordedPurchase).toBeNull();
  expect(await isFinished()).toBe(false);
});

test('a failure to finish the transaction does not withhold Pro', async () => {
  jest.spyOn(device.billing, 'finishTransaction').mockRejectedValue(new Error('disconnected'));

  expect(await getSubscription().purchaseSubscription()).toBe('active');
});

test('an unfinished purchase is sent at launch', async () => {
  await device.billing.purchaseSubscription(FREE_USER.id);

  getSubscription().startSubscription();

  await waitForPro();
});

test.each(['isForeground', 'isOnline'])('it is resent when %s becomes true', async (field) => {
  getSubscription().startSubscription();
  failNextRequest();
  await getSubscription().purchaseSubscription();

  device.stores.device.setState({ [field]: false });
  device.stores.device.setState({ [field]: true });

  await waitForPro();
});

test('it is resent once a refused token is replaced', async () => {
  await device.billing.purchaseSubscription(FREE_USER.id);
  device.stores.account.setState({ token: null });
  getSubscription().startSubscription();
  expect(await getSubscription().resendPurchase()).toBeNull();

  device.stores.account.setState({ token: 'new-token' });

  await waitForPro();
});

test('a pending purchase activates Pro when it is approved', async () => {
  getSubscription().startSubscription();
  await device.billing.selectScenario('pending');
  await getSubscription().purchaseSubscription();

  await device.billing.selectScenario('success');

  await waitForPro();
});

test('a resume during the purchase does not send it twice', async () => {
  await Promise.all([getSubscription().purchaseSubscription(), getSubscription().resendPurchase()]);

  expect(device.respondToPurchase).toHaveBeenCalledTimes(1);
});

test("another account's purchase moves only through restore", async () => {
  await device.billing.purchaseSubscription('user-2');

  expect(await getSubscription().resendPurchase()).toBeNull();
  expect(await getSubscription().restorePurchases()).toBe('active');
});

test('an unrecorded purchase is not sent for the next account that signs in', async () => {
  getSubscription().startSubscription();
  failNextRequest();
  await getSubscription().purchaseSubscription();

  device.stores.account.setState({ user: { ...FREE_USER, id: 'user-2' }, token: 'other-token' });

  expect(await getSubscription().resendPurchase()).toBeNull();
  expect(device.respondToPurchase).toHaveBeenCalledTimes(1);
});

test('restoring an ended subscription reports its expiry and finishes it', async () => {
  await device.billing.purchaseSubscription(FREE_USER.id);
  device.respondToPurchase.mockResolvedValue(createJsonResponse(FREE_USER));

  expect(await getSubscription().restorePurchases()).toBe('expired');
  expect(await isFinished()).toBe(true);
});
