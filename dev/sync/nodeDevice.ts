import { randomUUID } from 'node:crypto';
import { WebSocket } from 'ws';

import { createApiClient } from '@/api/client';
import type { Session } from '@/domain/session';
import type { Services } from '@/services/services';
import { createAccountStore } from '@/stores/account.store';
import type { Stores } from '@/stores/createStores';
import { createDeviceStore } from '@/stores/device.store';
import { createLogbookStore } from '@/stores/logbook.store';
import { createStorageStore, type KeyValueStorage } from '@/stores/storage/storage.store';
import { createSyncStore } from '@/stores/sync.store';
import { createMemoryStorage } from '@/testing/memoryStorage';

import type { Account } from '../stack/accounts';

// React Native has a global WebSocket and Node 20 has none.
Object.assign(globalThis, { WebSocket: globalThis.WebSocket ?? WebSocket });

export type NodeDevice = Pick<Stores, 'account' | 'device' | 'logbook' | 'storage' | 'sync'> & {
  reportedErrors: unknown[];
};

interface NodeDeviceOptions {
  fetch?: (request: Request) => Promise<Response>;
  /** Pass an earlier device's storage to restart that installation. */
  keyValueStorage?: KeyValueStorage;
}

/** The app's own stores and API client in Node, signed in to `account`. Sync is not started. */
export async function launchNodeDevice(
  apiUrl: string,
  { user, token }: Account,
  { fetch = globalThis.fetch, keyValueStorage = createMemoryStorage() }: NodeDeviceOptions = {},
): Promise<NodeDevice> {
  const reportedErrors: unknown[] = [];
  const services: Pick<Services, 'errorReporter' | 'secureStorage'> = {
    errorReporter: { reportError: (error) => reportedErrors.push(error) },
    secureStorage: {
      getItem: async () => null,
      setItem: async () => {},
      removeItem: async () => {},
    },
  };
  const storage = createStorageStore(keyValueStorage, services.errorReporter);
  const device = createDeviceStore();
  const apiClient = createApiClient({ baseUrl: apiUrl, fetch });
  // The stores below use no other service.
  const dependencies = {
    apiClient,
    services: services as Services,
    storage,
    device,
    createId: randomUUID,
  };
  const logbook = createLogbookStore(dependencies);
  const account = createAccountStore(dependencies, logbook);
  const sync = createSyncStore(dependencies, { logbook, account });

  await account.getState().loadAccount();
  account.setState({ user, token });
  await logbook.getState().openLogbook(user.id);
  return { account, device, logbook, storage, sync, reportedErrors };
}

/** Every session on `device`, tombstones included, in an order that all devices share. */
export function listSessions({ logbook }: NodeDevice): Session[] {
  return [...logbook.getState().sessions.values()].sort((a, b) => a.id.localeCompare(b.id));
}

export function addSession({ logbook }: NodeDevice, title: string): Session {
  return logbook.getState().addSession({ equipmentType: 'elevator', kind: 'diagnose', title });
}
