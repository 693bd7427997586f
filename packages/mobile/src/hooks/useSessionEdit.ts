import type { Session } from '@/domain/session';

import { useAppStore } from './useAppStore';

/** Returns a function that applies an edit to the current version of the session. */
export function useSessionEdit(sessionId: string): (edit: (session: Session) => Session) => void {
  const updateSession = useAppStore('logbook', (state) => state.updateSession);
  return (edit) => updateSession(sessionId, edit);
}
