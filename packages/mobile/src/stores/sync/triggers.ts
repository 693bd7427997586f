import type { StoreApi } from 'zustand/vanilla';

import { getRetryDelayMs } from '@/api/backoff';
import { isReadyToPush } from '@/domain/sync';

import type { AccountState } from '../account.store';
import type { StoreDependencies } from '../dependencies';
import { subscribeToResume } from '../device.store';
import type { LogbookState } from '../logbook.store';
import type { SyncStoreState } from '../sync.store';
import { startLiveUpdates } from './liveUpdates';

/** Merges a burst of edits, such as ticking several checks, into one request. */
const EDIT_DELAY_MS = 400;

interface TriggerStores {
  account: StoreApi<AccountState>;
  logbook: StoreApi<LogbookState>;
  sync: StoreApi<SyncStoreState>;
}

/** Decides when to sync. Returns a function that stops all automatic syncing. */
export function startSyncTriggers(
  dependencies: StoreDependencies,
  { account, logbook, sync }: TriggerStores,
): () => void {
  const { device } = dependencies;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function requestSync(): void {
    clearTimeout(timer);
    void sync.getState().requestSync();
  }

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(requestSync, delayMs);
  }

  function schedulePush(): void {
    if (![...logbook.getState().sessions.values()].some(isReadyToPush)) return;
    // The system soon suspends a background app, and its timers with it.
    if (device.getState().isForeground) scheduleSync(EDIT_DELAY_MS);
    else requestSync();
  }

  const stopFunctions = [
    subscribeToResume(device, requestSync),
    device.subscribe(({ isForeground }, previous) => {
      if (previous.isForeground && !isForeground) schedulePush();
    }),
    account.subscribe(({ token }, previous) => {
      if (token !== previous.token) requestSync();
    }),
    logbook.subscribe((state, previous) => {
      if (state.loadState !== previous.loadState) requestSync();
      else schedulePush();
    }),
    sync.subscribe(({ failureCount }, previous) => {
      if (failureCount > previous.failureCount) scheduleSync(getRetryDelayMs(failureCount - 1));
    }),
    startLiveUpdates(dependencies, account, requestSync),
  ];
  requestSync();

  return () => {
    stopFunctions.forEach((stop) => stop());
    clearTimeout(timer);
  };
}
