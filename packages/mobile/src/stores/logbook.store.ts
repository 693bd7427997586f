import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  createSession,
  createTombstone,
  getNextUpdatedAt,
  type NewSession,
  type Session,
} from '@/domain/session';
import { failInterruptedTurn } from '@/domain/turns';

import type { StoreDependencies } from './dependencies';
import { sessionSchema } from './storage/sessionSchema';

export interface LogbookState {
  /** The account whose sessions are open; null for the signed-out user's. */
  ownerId: string | null;
  loadState: 'loading' | 'ready' | 'failed';
  /** By ID. Includes tombstones and sessions that are not yet saved to the logbook. */
  sessions: ReadonlyMap<string, Session>;
  unreadableCount: number;

  /** Loads the sessions of `ownerId`. Sessions can be added while they load. */
  openLogbook(ownerId: string | null): Promise<void>;
  addSession(fields: NewSession): Session;
  /** Applies a local edit. Does nothing if the session is deleted or `edit` returns it as is. */
  updateSession(sessionId: string, edit: (session: Session) => Session): void;
  deleteSession(sessionId: string): void;
  /** Stores `sessions` and erases `removedIds` as given, without marking them as edited. */
  replaceSessions(sessions: Session[], removedIds?: string[]): void;
}

export function getLogbookKeyPrefix(ownerId: string | null): string {
  return `logbook/${ownerId ?? 'guest'}/`;
}

function getSessionKeyPrefix(ownerId: string | null): string {
  return `${getLogbookKeyPrefix(ownerId)}sessions/`;
}

/** The session with `sessionId`, unless it is deleted. */
export function selectSession(state: LogbookState, sessionId: string): Session | undefined {
  const session = state.sessions.get(sessionId);
  return session?.syncState === 'deleted' ? undefined : session;
}

export function createLogbookStore({
  storage,
  services,
  createId,
}: StoreDependencies): StoreApi<LogbookState> {
  let latestLoadNumber = 0;

  return createStore<LogbookState>((set, get) => {
    function saveEdit(session: Session): Session {
      const isSignedIn = get().ownerId !== null;
      const saved: Session = isSignedIn
        ? { ...session, syncState: 'pending', isInLogbook: true }
        : session;
      get().replaceSessions([saved]);
      return saved;
    }

    return {
      ownerId: null,
      loadState: 'loading',
      sessions: new Map(),
      unreadableCount: 0,

      openLogbook: async (ownerId) => {
        const loadNumber = ++latestLoadNumber;
        const sessions = ownerId === get().ownerId ? get().sessions : new Map<string, Session>();
        set({ ownerId, loadState: 'loading', sessions, unreadableCount: 0 });
        try {
          const { entries, unreadableCount } = await storage
            .getState()
            .readEntries(getSessionKeyPrefix(ownerId), sessionSchema);
          if (loadNumber !== latestLoadNumber) return;
          const loaded = new Map(entries.map((entry) => [entry.id, failInterruptedTurn(entry)]));
          get().sessions.forEach((session) => loaded.set(session.id, session));
          set({ sessions: loaded, loadState: 'ready', unreadableCount });
        } catch (error) {
          services.errorReporter.reportError(error);
          if (loadNumber === latestLoadNumber) set({ loadState: 'failed' });
        }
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
        const keyPrefix = getSessionKeyPrefix(get().ownerId);
        const sessions = new Map(get().sessions);
        for (const session of changedSessions) {
          sessions.set(session.id, session);
          writeEntry(keyPrefix + session.id, session);
        }
        for (const sessionId of removedIds) {
          sessions.delete(sessionId);
          removeEntry(keyPrefix + sessionId);
        }
        set({ sessions });
      },
    };
  });
}
