import { randomUUID } from 'node:crypto';

import { createApiClient } from '@/api/client';
import type { AppContextValue } from '@/hooks/useAppContext';
import type { SecureStorage } from '@/services/secureStorage';
import type { Services } from '@/services/services';
import { createStores, loadStores } from '@/stores/createStores';
import { waitForLogbook } from '@/stores/logbook.store';

import { createFakeBilling } from '../../../../dev/services/billing';
import { createFakeNotifications } from '../../../../dev/services/notifications';
import { createFakeRecorder } from '../../../../dev/services/recorder';
import { createFakeSpeech } from '../../../../dev/services/speech';
import { createFakeTimePicker } from '../../../../dev/services/timePicker';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';

export interface TestDeviceOptions {
  /** Answers the app's requests. By default every request fails as if the server were down. */
  fetch?: (request: Request) => Promise<Response>;
  services?: Partial<Services>;
  keyValueStorage?: MemoryStorage;
}

export interface TestDevice extends AppContextValue {
  keyValueStorage: MemoryStorage;
}

function createMemorySecureStorage({ items }: MemoryStorage): SecureStorage {
  return {
    getItem: async (key) => items.get(`secure/${key}`) ?? null,
    setItem: async (key, value) => void items.set(`secure/${key}`, value),
    removeItem: async (key) => void items.delete(`secure/${key}`),
  };
}

/** Builds the real stores on fake services, without loading them. */
export function createTestDevice({
  fetch = () => Promise.reject(new TypeError('Network request failed')),
  keyValueStorage = createMemoryStorage(),
  ...options
}: TestDeviceOptions = {}): TestDevice {
  const services: Services = {
    billing: createFakeBilling(),
    confirmDialog: { requestConfirmation: jest.fn(async () => true) },
    errorReporter: { reportError: jest.fn() },
    exporter: { sharePdf: jest.fn(async () => {}), shareText: jest.fn(async () => {}) },
    notifications: createFakeNotifications(),
    recorder: createFakeRecorder(),
    secureStorage: createMemorySecureStorage(keyValueStorage),
    speech: createFakeSpeech(),
    timePicker: createFakeTimePicker(),
    ...options.services,
  };
  const apiClient = createApiClient({ baseUrl: 'http://127.0.0.1', fetch });
  const stores = createStores({ apiClient, services, keyValueStorage, createId: randomUUID });
  return { apiClient, services, stores, keyValueStorage };
}

/** A test device with its stores and logbook loaded, and consent granted. */
export async function loadTestDevice(options?: TestDeviceOptions): Promise<TestDevice> {
  const device = createTestDevice(options);
  const { settings, logbook } = device.stores;
  await loadStores(device.stores);
  await waitForLogbook(logbook);
  settings.getState().updateSettings({ aiConsent: 'granted' });
  return device;
}
