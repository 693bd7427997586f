import type { StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/api/client';

import type { LogbookState } from '../logbook.store';

/** One push and pull for one account. */
export interface SyncRun {
  apiClient: ApiClient;
  logbook: StoreApi<LogbookState>;
  /** Aborted when the account changes. Check it after every await, before touching `logbook`. */
  abortController: AbortController;
}

export function isAborted(run: SyncRun): boolean {
  return run.abortController.signal.aborted;
}
