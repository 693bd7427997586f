import { deleteSession, putSession } from '@/api/endpoints/logbook';
import { ApiError } from '@/api/errors';
import type { Session } from '@/domain/session';
import { fromRemoteSession, isReadyToPush, toRemoteSession } from '@/domain/sync';

import { isAborted, type SyncRun } from './syncRun';

/** Statuses with which the server, or a proxy, refuses the content of one request. */
const REJECTION_STATUSES = [400, 413, 422];
const INTERNAL_ERROR_STATUS = 500;

export interface Rejection {
  session: Session;
  error: ApiError;
}

export interface PushResult {
  rejections: Rejection[];
  /** A 500 response. One session may be its cause, so it does not stop the others. */
  serverError?: ApiError;
}

/** The rejections of sessions that have not been edited since. */
export function listCurrentRejections(
  rejections: Rejection[],
  sessions: ReadonlyMap<string, Session>,
): Rejection[] {
  return rejections.filter(({ session }) => sessions.get(session.id) === session);
}

async function pushSession(run: SyncRun, session: Session): Promise<void> {
  const send = session.syncState === 'deleted' ? deleteSession : putSession;
  const stored = await send(run.apiClient, toRemoteSession(session), run.abortController);
  const { sessions, replaceSessions } = run.logbook.getState();
  // An edit made during the request also keeps its old revision: if this write lost a conflict,
  // the stored revision belongs to a version that the user has not seen.
  if (isAborted(run) || sessions.get(session.id) !== session) return;
  if ('deleted' in stored) replaceSessions([], [session.id]);
  else replaceSessions([fromRemoteSession(stored)]);
}

/** Sends every unsynced change except `skippedSessions`. */
export async function pushChanges(run: SyncRun, skippedSessions: Session[]): Promise<PushResult> {
  const result: PushResult = { rejections: [] };
  for (const { id } of [...run.logbook.getState().sessions.values()].filter(isReadyToPush)) {
    if (isAborted(run)) break;
    // Read again, because the session may have changed while earlier ones were sent.
    const session = run.logbook.getState().sessions.get(id);
    if (!session || !isReadyToPush(session) || skippedSessions.includes(session)) continue;
    try {
      await pushSession(run, session);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const { status = 0 } = error.details;
      if (REJECTION_STATUSES.includes(status)) result.rejections.push({ session, error });
      else if (status === INTERNAL_ERROR_STATUS) result.serverError = error;
      else throw error;
    }
  }
  return result;
}
