import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { listLogbookSessions } from '@/domain/logbookRows';
import { getSearchText } from '@/domain/search';
import type { Session } from '@/domain/session';

import { useAppContext } from './useAppContext';

const INDEX_BATCH_SIZE = 250;

/** The Logbook's sessions, newest first, prepared for search. */
export function useLogbookSessions(): Session[] {
  const { logbook } = useAppContext().stores;
  const [sessionsById, setSessionsById] = useState(logbook.getState().sessions);
  // Subscribed only while visible, so that typing in a session does not render the list beneath it.
  useFocusEffect(
    useCallback(() => {
      setSessionsById(logbook.getState().sessions);
      return logbook.subscribe(({ sessions }) => setSessionsById(sessions));
    }, [logbook]),
  );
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
