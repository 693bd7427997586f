import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  createSession,
  createTombstone,
  getNextUpdatedAt,
  type NewSession,
  type Session,
} from '@/domain/session';
import { markPending } from '@/domain/sync';

import type { StoreDependencies } from './dependencies';
import { getLogbookKeyPrefix, getSessionKey, readLogbook } from './storage/logbookEntries';
import { waitForState } from './waitForState';

export interface LogbookState {
  /** The account whose sessions are open; null for the signed-out user's. */
  ownerId: string | null;
  loadState: 'loading' | 'ready' | 'failed';
  /** By ID. Includes tombstones and sessions that are not yet saved to the logbook. */
  sessions: ReadonlyMap<string, Session>;
  unreadableCount: number;

  /**
   * Loads the sessions of `ownerId`. Sessions can be added while they load. Opening an account's
   * logbook also moves the signed-out user's sessions into it.
   */
  openLogbook(ownerId: string | null): Promise<void>;
  /** Removes an account's sessions and cursor from the device, closing its logbook first. */
  eraseLogbook(ownerId: string): Promise<void>;
  addSession(fields: NewSession): Session;
  /** Applies a local edit. Does nothing if the session is deleted or `edit` returns it as is. */
  updateSession(sessionId: string, edit: (session: Session) => Session): void;
  deleteSession(sessionId: string): void;
  /** Stores `sessions` and erases `removedIds` as given, without marking them as edited. */
  replaceSessions(sessions: Session[], removedIds?: string[]): void;
}

/** The session with `sessionId`, unless it is deleted. */
export function selectSession(state: LogbookState, sessionId: string): Session | undefined {
  const session = state.sessions.get(sessionId);
  return session?.syncState === 'deleted' ? undefined : session;
}

/** Resolves once the logbook has loaded or has failed to. */
export function waitForLogbook(logbook: StoreApi<LogbookState>): Promise<void> {
  return waitForState(logbook, ({ loadState }) => loadState !== 'loading');
}

export function createLogbookStore({
  storage,
  services,
  createId,
}: StoreDependencies): StoreApi<LogbookState> {
  let latestLoadNumber = 0;

  return createStore<LogbookState>((set, get) => {
    function saveEdit(session: Session): Session {
      const saved = get().ownerId === null ? session : markPending(session);
      get().replaceSessions([saved]);
      return saved;
    }

    /** The sessions that stay in memory, and so on screen, while `ownerId`'s logbook loads. */
    function getRetainedSessions(ownerId: string | null): ReadonlyMap<string, Session> {
      const current = get();
      if (current.ownerId === ownerId) return current.sessions;
      if (current.ownerId !== null) return new Map();
      return new Map([...current.sessions].map(([id, session]) => [id, markPending(session)]));
    }

    /** Removes the guest entries only once the account's are stored, so a crash loses neither. */
    async function moveGuestEntries(sessionIds: string[]): Promise<void> {
      const { flushWrites, removeEntry } = storage.getState();
      get().replaceSessions(sessionIds.flatMap((id) => get().sessions.get(id) ?? []));
      await flushWrites();
      // After a failed write this waits, possibly for long, until a later one succeeds.
      void waitForState(storage, ({ hasWriteError }) => !hasWriteError).then(() =>
        sessionIds.forEach((id) => removeEntry(getSessionKey(null, id))),
      );
    }

    return {
      ownerId: null,
      loadState: 'loading',
      sessions: new Map(),
      unreadableCount: 0,

      openLogbook: async (ownerId) => {
        const loadNumber = ++latestLoadNumber;
        const retainedSessions = getRetainedSessions(ownerId);
        set({ ownerId, loadState: 'loading', sessions: retainedSessions, unreadableCount: 0 });
        try {
          const { sessions, guestIds, unreadableCount } = await readLogbook(storage, ownerId);
          if (loadNumber !== latestLoadNumber) return;
          for (const [id, session] of get().sessions) {
            const stored = sessions.get(id);
            if (!stored || stored.updatedAt <= session.updatedAt) sessions.set(id, session);
          }
          set({ sessions, loadState: 'ready', unreadableCount });
          if (guestIds.length > 0) await moveGuestEntries(guestIds);
        } catch (error) {
          services.errorReporter.reportError(error);
          if (loadNumber === latestLoadNumber) set({ loadState: 'failed' });
        }
      },

      eraseLogbook: async (ownerId) => {
        if (get().ownerId === ownerId) await get().openLogbook(null);
        await storage.getState().removeEntries(getLogbookKeyPrefix(ownerId));
      },

      addSession: (fields) => saveEdit(createSession(createId(), fields, new Date())),

      updateSession: (sessionId, edit) => {
        const session = selectSession(get(), sessionId);
        const edited = session && edit(session);
        if (!edited || edited === session) return;
        saveEdit({ ...edited, updatedAt: getNextUpdatedAt(edited, new Date()) });
      },

      deleteSession: (sessionId) => {
        const session = selectSession(get(), sessionId);
        if (!session) return;
        if (get().ownerId === null) get().replaceSessions([], [sessionId]);
        else get().replaceSessions([createTombstone(session, new Date())]);
      },

      replaceSessions: (changedSessions, removedIds = []) => {
        const { writeEntry, removeEntry } = storage.getState();
        const { ownerId } = get();
        const sessions = new Map(get().sessions);
        for (const session of changedSessions) {
          sessions.set(session.id, session);
          writeEntry(getSessionKey(ownerId, session.id), session);
        }
        for (const sessionId of removedIds) {
          sessions.delete(sessionId);
          removeEntry(getSessionKey(ownerId, sessionId));
        }
        set({ sessions });
      },
    };
  });
}
