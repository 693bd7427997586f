import type { StoreApi } from 'zustand/vanilla';

import type { Session } from '@/domain/session';
import { markPending } from '@/domain/sync';
import { failInterruptedTurn } from '@/domain/turns';

import { sessionSchema } from './sessionSchema';
import type { StorageState } from './storage.store';

interface StoredLogbook {
  sessions: Map<string, Session>;
  /** The sessions that are still stored under the signed-out user's keys. */
  guestIds: string[];
  unreadableCount: number;
}

export function getLogbookKeyPrefix(ownerId: string | null): string {
  return `logbook/${ownerId ?? 'guest'}/`;
}

function getSessionKeyPrefix(ownerId: string | null): string {
  return `${getLogbookKeyPrefix(ownerId)}sessions/`;
}

export function getSessionKey(ownerId: string | null, sessionId: string): string {
  return getSessionKeyPrefix(ownerId) + sessionId;
}

/** Reads the sessions of `ownerId`. An account's include the signed-out user's, as pending. */
export async function readLogbook(
  storage: StoreApi<StorageState>,
  ownerId: string | null,
): Promise<StoredLogbook> {
  const { readEntries } = storage.getState();
  const guestSessions =
    ownerId === null ? [] : (await readEntries(getSessionKeyPrefix(null), sessionSchema)).entries;
  const { entries, unreadableCount } = await readEntries(
    getSessionKeyPrefix(ownerId),
    sessionSchema,
  );
  // After an interrupted move a session is under both keys, and the account's entry is current.
  const sessions = [...guestSessions.map(markPending), ...entries].map(failInterruptedTurn);
  return {
    sessions: new Map(sessions.map((session) => [session.id, session])),
    guestIds: guestSessions.map(({ id }) => id),
    unreadableCount,
  };
}
