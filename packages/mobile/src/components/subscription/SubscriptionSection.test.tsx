import { fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { loadBillingDevice, PRO_USER, type BillingDevice } from '@/testing/billing';
import { createWrapper } from '@/testing/render';

import { SubscriptionSection } from './SubscriptionSection';

let device: BillingDevice;

function renderSection(): void {
  renderRouter({ index: SubscriptionSection }, { wrapper: createWrapper(device) });
}

beforeEach(async () => {
  jest.useRealTimers();
  device = await loadBillingDevice();
});

test('a subscriber sees the end of the paid period', async () => {
  device.stores.account.setState({ user: PRO_USER });

  renderSection();

  expect(await screen.findByText(/^Active through Jun 1\d, 2999$/)).toBeOnTheScreen();
});

test('a failure to open subscription management is shown', async () => {
  jest.spyOn(device.billing, 'openSubscriptionManagement').mockRejectedValue(new Error('no app'));
  renderSection();

  fireEvent.press(screen.getByRole('button', { name: 'Manage subscription' }));

  expect(await screen.findByText(/The store didn’t open/)).toBeOnTheScreen();
});

test.each([
  ['success', 'Nothing to restore'],
  ['failure', 'The store didn’t answer'],
] as const)(
  'restore without a purchase in the %s scenario says "%s"',
  async (scenario, expected) => {
    await device.billing.selectScenario(scenario);
    renderSection();

    fireEvent.press(screen.getByRole('button', { name: 'Restore purchases' }));

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);
