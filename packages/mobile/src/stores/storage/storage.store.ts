import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ErrorReporter } from '@/services/errorReporter';

import { parseEntry, serializeEntry } from './entryFormat';

/** Entries per read, so that a large logbook does not block the interface while it loads. */
const READ_BATCH_SIZE = 100;
const UNREADABLE_KEY_PREFIX = 'unreadable/';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

export interface StoredEntries<Data> {
  entries: Data[];
  unreadableCount: number;
}

export interface StorageState {
  /** True while changes exist only in memory because a write failed. */
  hasWriteError: boolean;
  readEntry<Data>(key: string, schema: z.ZodType<Data>): Promise<Data | undefined>;
  readEntries<Data>(keyPrefix: string, schema: z.ZodType<Data>): Promise<StoredEntries<Data>>;
  /** Queues a write. A later write to the same key replaces a queued one. */
  writeEntry(key: string, data: object): void;
  removeEntry(key: string): void;
  removeEntries(keyPrefix: string): Promise<void>;
  /** Resolves to whether every write queued so far is stored. Failed writes stay queued. */
  flushWrites(): Promise<boolean>;
}

export function createStorageStore(
  keyValueStorage: KeyValueStorage,
  errorReporter: ErrorReporter,
): StoreApi<StorageState> {
  /** The data to write for each key; null removes the key. */
  const queuedWrites = new Map<string, object | null>();
  let lastFlush = Promise.resolve(true);
  let isFlushScheduled = false;

  async function writeQueuedEntries(): Promise<boolean> {
    isFlushScheduled = false;
    const batch = [...queuedWrites];
    const removedKeys = batch.filter(([, data]) => data === null).map(([key]) => key);
    const entries = batch
      .filter(([, data]) => data !== null)
      .map(([key, data]): [string, string] => [key, serializeEntry(data)]);
    try {
      // Removals go first, so that deleting sessions can free a full storage.
      if (removedKeys.length > 0) await keyValueStorage.multiRemove(removedKeys);
      if (entries.length > 0) await keyValueStorage.multiSet(entries);
    } catch (error) {
      if (!store.getState().hasWriteError) errorReporter.reportError(error);
      store.setState({ hasWriteError: true });
      return false;
    }
    for (const [key, data] of batch) {
      if (queuedWrites.get(key) === data) queuedWrites.delete(key);
    }
    store.setState({ hasWriteError: false });
    return true;
  }

  function flushWrites(): Promise<boolean> {
    if (!isFlushScheduled) lastFlush = lastFlush.then(writeQueuedEntries);
    isFlushScheduled = true;
    return lastFlush;
  }

  function queueWrite(key: string, data: object | null): void {
    queuedWrites.set(key, data);
    void flushWrites();
  }

  async function listKeys(keyPrefix: string): Promise<string[]> {
    const queuedKeys = [...queuedWrites.keys()];
    const keys = new Set([...queuedKeys, ...(await keyValueStorage.getAllKeys())]);
    return [...keys].filter((key) => key.startsWith(keyPrefix));
  }

  /** Reads `keys` as they will be once the queued writes are stored. */
  async function readKeys<Data>(
    keys: string[],
    schema: z.ZodType<Data>,
  ): Promise<StoredEntries<Data>> {
    const result: StoredEntries<Data> = { entries: [], unreadableCount: 0 };
    for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
      await lastFlush;
      const batch = await keyValueStorage.multiGet(keys.slice(start, start + READ_BATCH_SIZE));
      for (const [key, storedText] of batch) {
        const queuedData = queuedWrites.get(key);
        const text =
          queuedData === undefined ? storedText : queuedData && serializeEntry(queuedData);
        if (text === null) continue;
        try {
          result.entries.push(parseEntry(text, schema));
        } catch (error) {
          errorReporter.reportError(error);
          result.unreadableCount += 1;
          // The copy survives when the app later writes a new value under `key`.
          queueWrite(UNREADABLE_KEY_PREFIX + key, { text });
        }
      }
    }
    return result;
  }

  const store = createStore<StorageState>(() => ({
    hasWriteError: false,
    readEntry: async (key, schema) => (await readKeys([key], schema)).entries[0],
    readEntries: async (keyPrefix, schema) => readKeys(await listKeys(keyPrefix), schema),
    writeEntry: queueWrite,
    removeEntry: (key) => queueWrite(key, null),
    removeEntries: async (keyPrefix) => {
      for (const prefix of [keyPrefix, UNREADABLE_KEY_PREFIX + keyPrefix]) {
        for (const key of await listKeys(prefix)) queueWrite(key, null);
      }
    },
    flushWrites,
  }));
  return store;
}
