import { useState } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import { countUnsyncedSessions } from '@/domain/sync';
import { formatCount } from '@/domain/text';
import type { Confirmation } from '@/services/confirmDialog';
import { waitForLogbook } from '@/stores/logbook.store';

import { useAppContext } from './useAppContext';
import { useExclusiveAction } from './useExclusiveAction';

/** After this long, sign-out stops waiting for the sync and warns about what is still pending. */
const SIGN_OUT_SYNC_TIMEOUT_MS = 10_000;

const DELETION_CONFIRMATION: Confirmation = {
  title: 'Delete your account?',
  message:
    'This erases your account and your whole logbook, and can’t be undone. It doesn’t cancel a subscription: you must cancel that separately in your store account.',
  confirmLabel: 'Delete account',
  isDestructive: true,
};

function createSignOutConfirmation(pendingCount: number): Confirmation {
  return {
    title: 'Sign out before syncing?',
    message: `Changes to ${formatCount(pendingCount, 'session')} haven’t synced yet. They stay on this phone and sync when you sign in to this account again.`,
    confirmLabel: 'Sign out',
  };
}

interface AccountActions {
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  isSigningOut: boolean;
  isDeleting: boolean;
  deletionError: string | null;
}

export function useAccountActions(): AccountActions {
  const { services, stores } = useAppContext();
  const [deletionError, setDeletionError] = useState<string | null>(null);

  const signOutAction = useExclusiveAction(async () => {
    await waitForLogbook(stores.logbook);
    await new Promise<void>((resolve) => {
      const timer = setTimeout(resolve, SIGN_OUT_SYNC_TIMEOUT_MS);
      void stores.sync
        .getState()
        .syncNow()
        .then(resolve)
        .finally(() => clearTimeout(timer));
    });
    const pendingCount = countUnsyncedSessions(stores.logbook.getState().sessions.values());
    const isConfirmed =
      pendingCount === 0 ||
      (await services.confirmDialog.requestConfirmation(createSignOutConfirmation(pendingCount)));
    if (!isConfirmed) return;
    stores.turn.getState().cancelTurn();
    stores.drafts.getState().clearForms();
    await stores.account.getState().signOut();
  });

  const deletionAction = useExclusiveAction(async () => {
    setDeletionError(null);
    if (!(await services.confirmDialog.requestConfirmation(DELETION_CONFIRMATION))) return;
    stores.turn.getState().cancelTurn();
    const { sessions } = stores.logbook.getState();
    try {
      await stores.account.getState().deleteAccount();
    } catch (error) {
      setDeletionError(`The deletion didn’t go through. ${getErrorMessage(error)}`);
      return;
    }
    const { sessionDrafts, removeSessionDraft, clearForms } = stores.drafts.getState();
    clearForms();
    for (const sessionId of Object.keys(sessionDrafts)) {
      if (sessions.has(sessionId)) removeSessionDraft(sessionId);
    }
  });

  return {
    signOut: signOutAction.run,
    deleteAccount: deletionAction.run,
    isSigningOut: signOutAction.isRunning,
    isDeleting: deletionAction.isRunning,
    deletionError,
  };
}
