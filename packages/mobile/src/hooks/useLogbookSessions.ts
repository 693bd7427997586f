import { useDeferredValue, useEffect, useMemo } from 'react';

import { listLogbookSessions } from '@/domain/logbookRows';
import { getSearchText } from '@/domain/search';
import type { Session } from '@/domain/session';

import { useAppStore } from './useAppStore';

const INDEX_BATCH_SIZE = 250;

/** The Logbook's sessions, newest first, prepared for search. */
export function useLogbookSessions(): Session[] {
  // Deferred, so that typing in a session's notes is never held up by the list beneath it.
  const sessionsById = useDeferredValue(useAppStore('logbook', (state) => state.sessions));
  const sessions = useMemo(() => listLogbookSessions(sessionsById.values()), [sessionsById]);

  // Search texts are computed between frames, so that the first keystroke does not have to.
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function indexBatch(start: number): void {
      sessions.slice(start, start + INDEX_BATCH_SIZE).forEach(getSearchText);
      if (start < sessions.length) timer = setTimeout(indexBatch, 0, start + INDEX_BATCH_SIZE);
    }
    timer = setTimeout(indexBatch, 0, 0);
    return () => clearTimeout(timer);
  }, [sessions]);

  return sessions;
}
