import type { SecureStorage } from '@/services/secureStorage';

const KEY_PREFIX = 'fake-secure-storage/';

export function createFakeSecureStorage(): SecureStorage {
  return {
    getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
    setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
    removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
  };
}
