import { useCallback } from 'react';

import { getDisplayTitle, type Session } from '@/domain/session';

import { useAppContext } from './useAppContext';

/** Returns a function that asks for confirmation, deletes, and resolves to whether it did. */
export function useSessionDeletion(): (session: Session) => Promise<boolean> {
  const { services, stores } = useAppContext();

  return useCallback(
    async (session) => {
      const { ownerId, deleteSession, updateSession } = stores.logbook.getState();
      const scope = ownerId ? 'from every phone on your account' : 'from this phone';
      const isConfirmed = await services.confirmDialog.requestConfirmation({
        title: 'Delete this session?',
        message: `“${getDisplayTitle(session)}” will be deleted ${scope}. This can’t be undone.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) {
        deleteSession(session.id);
        stores.drafts.getState().removeSessionDraft(session.id);
        // A conflict copy whose original is deleted becomes an ordinary session.
        for (const { id, conflictOfId } of stores.logbook.getState().sessions.values()) {
          if (conflictOfId === session.id)
            updateSession(id, (copy) => ({ ...copy, conflictOfId: null }));
        }
      }
      return isConfirmed;
    },
    [services, stores],
  );
}
