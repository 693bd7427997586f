import type { User } from '@/domain/entitlement';

import { createFakeBilling, type FakeBilling } from '../../../../dev/services/billing';
import { loadTestDevice, type TestDevice } from './device';

export const FREE_USER: User = {
  id: 'user-1',
  email: 'mechanic@example.com',
  proActive: false,
  proExpiresAt: null,
  freeDiagnosisUsed: true,
};
export const PRO_USER: User = {
  ...FREE_USER,
  proActive: true,
  proExpiresAt: '2999-06-15T12:00:00.000Z',
};

export interface BillingDevice extends TestDevice {
  billing: FakeBilling;
  /** Answers POST /billing/purchases; by default with PRO_USER. */
  respondToPurchase: jest.Mock<Promise<Response>, []>;
}

export function createJsonResponse(body: unknown, status = 200): Response {
  return new Response(JSON.stringify(body), { status });
}

/** A signed-in device without Pro, with an empty store account of its own. */
export async function loadBillingDevice(): Promise<BillingDevice> {
  const items = new Map<string, string>();
  const billing = createFakeBilling({
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  });
  const respondToPurchase = jest.fn(async () => createJsonResponse(PRO_USER));
  const device = await loadTestDevice({
    services: { billing },
    fetch: async ({ url }) =>
      url.endsWith('/billing/purchases') ? respondToPurchase() : createJsonResponse(FREE_USER),
  });
  device.stores.account.setState({ user: FREE_USER, token: 'token' });
  return { ...device, billing, respondToPurchase };
}
