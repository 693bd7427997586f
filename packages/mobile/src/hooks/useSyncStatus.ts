import { useMemo } from 'react';

import { countUnsyncedSessions } from '@/domain/sync';
import { listCurrentRejections, type Rejection } from '@/stores/sync/pushChanges';

import { useAppStore } from './useAppStore';

export type SyncStatusKind =
  'signedOut' | 'tokenRefused' | 'offline' | 'syncing' | 'failed' | 'pending' | 'synced';

export interface SyncStatus {
  kind: SyncStatusKind;
  pendingCount: number;
  /** Why the last sync stopped. It stays set while a retry runs. */
  error: unknown;
  /** Rejections of sessions that have not been edited since. */
  rejections: Rejection[];
}

export function useSyncStatus(): SyncStatus {
  const hasUser = useAppStore('account', (state) => state.user !== null);
  const hasToken = useAppStore('account', (state) => state.token !== null);
  const isOnline = useAppStore('device', (state) => state.isOnline);
  const sessions = useAppStore('logbook', (state) => state.sessions);
  const hasLoadFailed = useAppStore('logbook', (state) => state.loadState === 'failed');
  const { isSyncing, hasSynced, error, ...sync } = useAppStore('sync', (state) => state);
  const pendingCount = useMemo(() => countUnsyncedSessions(sessions.values()), [sessions]);
  const rejections = listCurrentRejections(sync.rejections, sessions);

  function getKind(): SyncStatusKind {
    if (!hasUser) return 'signedOut';
    if (!hasToken) return 'tokenRefused';
    if (!isOnline) return 'offline';
    if (isSyncing) return 'syncing';
    if (error || hasLoadFailed || rejections.length > 0) return 'failed';
    if (pendingCount > 0) return 'pending';
    return hasSynced ? 'synced' : 'syncing';
  }

  return { kind: getKind(), pendingCount, error, rejections };
}
