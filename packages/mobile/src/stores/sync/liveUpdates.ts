import type { StoreApi } from 'zustand/vanilla';

import { subscribeToEvents, type AccountEvent } from '@/api/endpoints/events';

import type { AccountState } from '../account.store';
import type { StoreDependencies } from '../dependencies';

/** Listens to /events while signed in, online and in the foreground. Returns its stop function. */
export function startLiveUpdates(
  { apiClient, device }: StoreDependencies,
  account: StoreApi<AccountState>,
  onLogbookChange: () => void,
): () => void {
  let subscribedToken: string | null = null;
  let closeSocket: (() => void) | undefined;

  function handleEvent(event: AccountEvent): void {
    if (event === 'ready' || event === 'logbook') onLogbookChange();
    // For `unauthorized`, the 401 response makes the account store drop the token.
    if (event !== 'logbook') void account.getState().tryRefreshUser();
  }

  function updateSubscription(): void {
    const { isOnline, isForeground } = device.getState();
    const { installationId } = account.getState();
    const token = isOnline && isForeground ? account.getState().token : null;
    if (token === subscribedToken) return;
    subscribedToken = token;
    closeSocket?.();
    closeSocket = token
      ? subscribeToEvents(apiClient, { token, installationId }, handleEvent)
      : undefined;
  }

  const unsubscribes = [device, account].map((store) => store.subscribe(updateSubscription));
  updateSubscription();
  return () => {
    unsubscribes.forEach((unsubscribe) => unsubscribe());
    closeSocket?.();
  };
}
