import type { RemoteSession, Session } from './session';

/** Whether `session` holds an edit or a deletion that the server has not confirmed. */
export function hasUnsyncedChange(session: Session): boolean {
  return session.syncState === 'pending' || session.syncState === 'deleted';
}

export function countUnsyncedSessions(sessions: Iterable<Session>): number {
  return [...sessions].filter(hasUnsyncedChange).length;
}

export function isReadyToPush(session: Session): boolean {
  return hasUnsyncedChange(session) && !session.turns.some((turn) => turn.state === 'streaming');
}

export function markPending(session: Session): Session {
  return { ...session, syncState: 'pending', isInLogbook: true };
}

export function fromRemoteSession(remote: RemoteSession): Session {
  return { ...remote, syncState: 'synced', isInLogbook: true };
}

export function toRemoteSession({ syncState, isInLogbook, ...remote }: Session): RemoteSession {
  return remote;
}
