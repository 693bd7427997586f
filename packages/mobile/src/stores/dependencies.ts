import type { StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/api/client';
import type { Services } from '@/services/services';

import type { DeviceState } from './device.store';
import type { StorageState } from './storage/storage.store';

/** What every store factory receives. Stores import no native module, so they also run in Node. */
export interface StoreDependencies {
  apiClient: ApiClient;
  services: Services;
  createId: () => string;
  storage: StoreApi<StorageState>;
  device: StoreApi<DeviceState>;
}
