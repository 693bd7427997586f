import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { loadBillingDevice, PRO_USER, type BillingDevice } from '@/testing/billing';
import { createWrapper } from '@/testing/render';

import { PaywallScreen } from './PaywallScreen';

const onClose = jest.fn();
let device: BillingDevice;

function renderPaywall(): void {
  renderRouter(
    { index: () => <PaywallScreen onClose={onClose} /> },
    { wrapper: createWrapper(device) },
  );
}

function pressButton(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(async () => {
  jest.useRealTimers();
  onClose.mockClear();
  device = await loadBillingDevice();
});

test('Subscribe is disabled while the offer loads', () => {
  jest.spyOn(device.billing, 'getOffer').mockReturnValue(new Promise(() => {}));

  renderPaywall();

  expect(screen.getByLabelText('Getting the price from the store…')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
});

test('a failed offer request can be retried', async () => {
  jest.spyOn(device.billing, 'getOffer').mockRejectedValueOnce(new Error('disconnected'));
  renderPaywall();
  await screen.findByText('Pro isn’t available right now');

  pressButton('Try again');

  expect(await screen.findByText('$19.99 a month')).toBeOnTheScreen();
});

test('the offer loads when the device comes back online', async () => {
  renderPaywall();
  act(() => device.stores.device.setState({ isOnline: false }));
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();

  act(() => device.stores.device.setState({ isOnline: true }));

  expect(await screen.findByText('$19.99 a month')).toBeOnTheScreen();
});

test('a double tap starts one restore', async () => {
  const restore = jest.spyOn(device.billing, 'restorePurchases');
  renderPaywall();
  await screen.findByText('$19.99 a month');
  const button = screen.getByRole('button', { name: 'Restore purchases' });

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByText('Nothing to restore');
  expect(restore).toHaveBeenCalledTimes(1);
});

test('a double tap starts one purchase', async () => {
  const purchase = jest.spyOn(device.billing, 'purchaseSubscription');
  renderPaywall();
  await screen.findByText('$19.99 a month');
  const button = screen.getByRole('button', { name: 'Subscribe' });

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(screen.getByRole('button', { name: 'Purchasing…' })).toBeDisabled();
  await screen.findByText('Pro is active');
  expect(purchase).toHaveBeenCalledTimes(1);
});

test('an activating purchase can be resent but not bought again', async () => {
  device.respondToPurchase.mockRejectedValueOnce(new TypeError('Network request failed'));
  await device.stores.subscription.getState().purchaseSubscription();
  renderPaywall();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();

  pressButton('Try again');

  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1), { timeout: 5000 });
});

test('the offer is shown when the server has ended a cached Pro subscription', async () => {
  device.stores.account.setState({ user: PRO_USER });

  renderPaywall();

  expect(await screen.findByText('$19.99 a month')).toBeOnTheScreen();
});

test.each([
  ['Terms', 'EXPO_PUBLIC_TERMS_URL'],
  ['Privacy', 'EXPO_PUBLIC_PRIVACY_URL'],
])('%s opens the page in %s', async (name, variable) => {
  const url = `https://example.com/${name}`;
  Object.assign(process.env, { [variable]: url });
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  renderPaywall();
  await screen.findByText('$19.99 a month');

  fireEvent.press(screen.getByRole('link', { name }));

  expect(openUrl).toHaveBeenLastCalledWith(url);
});
