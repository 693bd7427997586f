import type { KeyValueStorage } from '@/stores/storage/storage.store';

export interface MemoryStorage extends KeyValueStorage {
  items: Map<string, string>;
}

/** One device's AsyncStorage. Hand it to a second device to simulate a restart. */
export function createMemoryStorage(): MemoryStorage {
  const items = new Map<string, string>();
  return {
    items,
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, value]) => items.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}
