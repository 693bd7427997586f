import type { StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/api/client';
import type { Services } from '@/services/services';

import { createAccountStore, type AccountState } from './account.store';
import { createDailyStore, type DailyState } from './daily.store';
import { createDeviceStore, type DeviceState } from './device.store';
import { createDraftsStore, type DraftsState } from './drafts.store';
import { createLogbookStore, type LogbookState } from './logbook.store';
import { createSettingsStore, type SettingsState } from './settings.store';
import {
  createStorageStore,
  type KeyValueStorage,
  type StorageState,
} from './storage/storage.store';
import { createSubscriptionStore, type SubscriptionState } from './subscription.store';
import { createSyncStore, type SyncStoreState } from './sync.store';
import { createTurnStore, type TurnState } from './turn.store';

export interface Stores {
  account: StoreApi<AccountState>;
  daily: StoreApi<DailyState>;
  device: StoreApi<DeviceState>;
  drafts: StoreApi<DraftsState>;
  logbook: StoreApi<LogbookState>;
  settings: StoreApi<SettingsState>;
  storage: StoreApi<StorageState>;
  subscription: StoreApi<SubscriptionState>;
  sync: StoreApi<SyncStoreState>;
  turn: StoreApi<TurnState>;
}

interface CreateStoresOptions {
  apiClient: ApiClient;
  services: Services;
  keyValueStorage: KeyValueStorage;
  createId: () => string;
}

/** Builds the state of one device. */
export function createStores({ keyValueStorage, ...options }: CreateStoresOptions): Stores {
  const storage = createStorageStore(keyValueStorage, options.services.errorReporter);
  const device = createDeviceStore();
  const dependencies = { ...options, storage, device };

  const settings = createSettingsStore(dependencies);
  const drafts = createDraftsStore(dependencies);
  const logbook = createLogbookStore(dependencies);
  const account = createAccountStore(dependencies, logbook);
  const daily = createDailyStore(dependencies, settings);
  const subscription = createSubscriptionStore(dependencies, account);
  const sync = createSyncStore(dependencies, { logbook, account });
  const turn = createTurnStore(dependencies, { logbook, account, drafts });
  return { account, daily, device, drafts, logbook, settings, storage, subscription, sync, turn };
}

/** Loads what the first screen needs. The logbook goes on loading in the background. */
export async function loadStores(stores: Stores): Promise<void> {
  await Promise.all([
    stores.settings.getState().loadSettings(),
    stores.drafts.getState().loadDrafts(),
    stores.daily.getState().loadDaily(),
    stores.account.getState().loadAccount(),
  ]);
}

/** Starts the background work of loaded stores and returns a function that stops it. */
export function startStores(stores: Stores): () => void {
  const stopSync = stores.sync.getState().startSync();
  const stopSubscription = stores.subscription.getState().startSubscription();
  return () => {
    stopSync();
    stopSubscription();
  };
}
