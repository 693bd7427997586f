import { parseISO } from 'date-fns/parseISO';
import { useDeferredValue, useEffect, useMemo } from 'react';

import {
  groupSessionsByDate,
  listLogbookSessions,
  type SessionGroup,
} from '@/domain/logbookGroups';
import { filterSessions, getSearchText, type StatusFilter } from '@/domain/search';
import type { Session } from '@/domain/session';

import { useAppStore } from './useAppStore';
import { useToday } from './useToday';

const INDEX_BATCH_SIZE = 250;

/** Computes search texts between frames, so that the first keystroke does not have to. */
function useSearchIndexing(sessions: Session[]): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function indexBatch(start: number): void {
      sessions.slice(start, start + INDEX_BATCH_SIZE).forEach(getSearchText);
      if (start < sessions.length) timer = setTimeout(indexBatch, 0, start + INDEX_BATCH_SIZE);
    }
    timer = setTimeout(indexBatch, 0, 0);
    return () => clearTimeout(timer);
  }, [sessions]);
}

interface LogbookGroups {
  groups: SessionGroup[];
  /** The number of sessions before filtering. */
  sessionCount: number;
}

export function useLogbookGroups(query: string, status: StatusFilter): LogbookGroups {
  // Deferred, so that typing here or in a session's notes is never held up by a long list.
  const sessionsById = useDeferredValue(useAppStore('logbook', (state) => state.sessions));
  const deferredQuery = useDeferredValue(query);
  const today = useToday();

  const sessions = useMemo(() => listLogbookSessions(sessionsById.values()), [sessionsById]);
  useSearchIndexing(sessions);
  const groups = useMemo(
    () => groupSessionsByDate(filterSessions(sessions, deferredQuery, status), parseISO(today)),
    [sessions, deferredQuery, status, today],
  );
  return { groups, sessionCount: sessions.length };
}
