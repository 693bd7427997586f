import { sendRequest, type ApiClient } from '../client';
import type { components } from '../generated/schema';

type Schemas = components['schemas'];

export function recordPurchase(
  apiClient: ApiClient,
  { store, purchaseToken }: Schemas['PurchaseRequest'],
): Promise<Schemas['User']> {
  return sendRequest((signal) =>
    apiClient.http.POST('/billing/purchases', { body: { store, purchaseToken }, signal }),
  );
}
