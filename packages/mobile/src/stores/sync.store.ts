import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError } from '@/api/errors';

import type { AccountState } from './account.store';
import type { StoreDependencies } from './dependencies';
import type { LogbookState } from './logbook.store';
import { loadCursor, type Cursor } from './sync/cursor';
import { pullChanges } from './sync/pullChanges';
import { listCurrentRejections, pushChanges, type Rejection } from './sync/pushChanges';
import { isAborted, type SyncRun } from './sync/syncRun';
import { startSyncTriggers } from './sync/triggers';

export interface SyncProgress {
  isSyncing: boolean;
  /** Whether a sync has completed since this account's logbook was opened. */
  hasSynced: boolean;
  /** Why the last sync stopped; null if it completed. */
  error: unknown;
  /** Consecutive failed syncs. */
  failureCount: number;
  /** Session versions that the server refused. They are resent after an edit or by `syncNow`. */
  rejections: Rejection[];
}

export interface SyncStoreState extends SyncProgress {
  /** Resolves after a sync that began after the call. Never rejects; see `error`. */
  requestSync(): Promise<void>;
  /** Like `requestSync`, but also resends rejected sessions. */
  syncNow(): Promise<void>;
  /** Starts syncing automatically and returns a function that stops it. */
  startSync(): () => void;
}

interface SyncStores {
  logbook: StoreApi<LogbookState>;
  account: StoreApi<AccountState>;
}

const INITIAL_PROGRESS: SyncProgress = {
  isSyncing: false,
  hasSynced: false,
  error: null,
  failureCount: 0,
  rejections: [],
};

export function createSyncStore(
  dependencies: StoreDependencies,
  { logbook, account }: SyncStores,
): StoreApi<SyncStoreState> {
  const { apiClient, device, services, storage } = dependencies;
  let activeRun: SyncRun | null = null;
  let cursor: Cursor | null = null;
  let lastSync = Promise.resolve();
  let isSyncQueued = false;

  function canSync(): boolean {
    const { user, token } = account.getState();
    const { ownerId, loadState } = logbook.getState();
    const isAccountOpen = token !== null && ownerId === user?.id && loadState === 'ready';
    return isAccountOpen && device.getState().isOnline;
  }

  async function pushAndPull(run: SyncRun): Promise<void> {
    const { sessions } = logbook.getState();
    const currentRejections = listCurrentRejections(store.getState().rejections, sessions);
    const skippedSessions = currentRejections.map(({ session }) => session);
    const { rejections, serverError } = await pushChanges(run, skippedSessions);
    const runCursor = cursor ?? (await loadCursor(storage, logbook));
    if (isAborted(run)) return;
    cursor = runCursor;
    store.setState({ rejections: [...currentRejections, ...rejections] });
    await pullChanges(run, runCursor);
    if (serverError) throw serverError;
  }

  async function runSync(): Promise<void> {
    isSyncQueued = false;
    if (!canSync()) return;
    const run: SyncRun = { apiClient, logbook, abortController: new AbortController() };
    activeRun = run;
    store.setState({ isSyncing: true });
    let outcome: Partial<SyncProgress> = { hasSynced: true, error: null, failureCount: 0 };
    try {
      await pushAndPull(run);
    } catch (error) {
      if (!(error instanceof ApiError)) services.errorReporter.reportError(error);
      outcome = { error, failureCount: store.getState().failureCount + 1 };
    }
    if (activeRun === run) store.setState({ ...outcome, isSyncing: false });
  }

  function cancelSync(): void {
    activeRun?.abortController.abort();
    activeRun = null;
    cursor = null;
    store.setState(INITIAL_PROGRESS);
  }

  const store = createStore<SyncStoreState>((set, get) => ({
    ...INITIAL_PROGRESS,
    requestSync: () => {
      if (!isSyncQueued) lastSync = lastSync.then(runSync);
      isSyncQueued = true;
      return lastSync;
    },
    syncNow: () => {
      set({ rejections: [] });
      return get().requestSync();
    },
    startSync: (): (() => void) =>
      startSyncTriggers(dependencies, { account, logbook, sync: store }),
  }));

  // A request of one account must never carry another's token or write to another's logbook.
  account.subscribe(({ token }, previous) => token !== previous.token && cancelSync());
  logbook.subscribe(({ ownerId }, previous) => ownerId !== previous.ownerId && cancelSync());
  return store;
}
