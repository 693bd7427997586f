import { getSyncPage, type SyncPage } from '@/api/endpoints/logbook';
import { fromRemoteSession, hasUnsyncedChange } from '@/domain/sync';

import type { LogbookState } from '../logbook.store';
import type { Cursor } from './cursor';
import { isAborted, type SyncRun } from './syncRun';

/** Skips sessions with an unsynced change: the response to their push brings the stored state. */
function applyPage({ sessions, replaceSessions }: LogbookState, page: SyncPage): void {
  const changedSessions = page.sessions.filter(({ id, revision }) => {
    const local = sessions.get(id);
    return !local || (!hasUnsyncedChange(local) && local.revision !== revision);
  });
  const removedIds = page.deletedIds.filter((id) => sessions.get(id)?.syncState === 'synced');
  if (changedSessions.length > 0 || removedIds.length > 0) {
    replaceSessions(changedSessions.map(fromRemoteSession), removedIds);
  }
}

/** Applies the server's changes page by page, so that a large logbook shows as it arrives. */
export async function pullChanges(run: SyncRun, cursor: Cursor): Promise<void> {
  let hasMore = true;
  while (hasMore && !isAborted(run)) {
    const page = await getSyncPage(run.apiClient, cursor.revision, run.abortController);
    if (isAborted(run)) return;
    applyPage(run.logbook.getState(), page);
    await cursor.advanceTo(page.cursor);
    hasMore = page.hasMore;
  }
}
