import { registerDevMenuItems } from 'expo-dev-client';
import { Platform } from 'react-native';

import { BILLING_SCENARIOS, type FakeBilling } from './services/billing';

/** Exposes the fake's scenarios: `fakeBilling` in a browser console, the dev menu on a phone. */
export function registerBillingControls(billing: FakeBilling): void {
  if (Platform.OS === 'web') {
    Object.assign(globalThis, { fakeBilling: billing });
    return;
  }
  void registerDevMenuItems([
    ...BILLING_SCENARIOS.map((scenario) => ({
      name: `Billing: ${scenario}`,
      callback: () => void billing.selectScenario(scenario),
    })),
    { name: 'Billing: clear purchase', callback: () => void billing.clearPurchase() },
  ]);
}
