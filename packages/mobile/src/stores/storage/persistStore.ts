import type { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';
import type { StoreApi } from 'zustand/vanilla';

import type { StorageState } from './storage.store';

/**
 * Loads the fields that `schema` names into `store`, then saves them whenever the state changes.
 * Unlike zustand's `persist`, this keeps an unreadable entry and surfaces a failed write.
 */
export async function persistStore<Data extends object, State extends Data>(
  store: StoreApi<State>,
  storage: StoreApi<StorageState>,
  key: string,
  schema: z.ZodType<Data>,
): Promise<void> {
  const storedData = await storage.getState().readEntry(key, schema);
  if (storedData) store.setState(storedData as Partial<State>);
  store.subscribe((state, previousState) => {
    if (!shallow(state, previousState)) storage.getState().writeEntry(key, schema.parse(state));
  });
}
