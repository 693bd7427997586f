import { addSession, launchNodeDevice, listSessions } from '../../dev/sync/nodeDevice';
import { apiTest, createProAccount, expect, requestJson, signInThroughApi } from '../support';

apiTest('a purchase on another device activates Pro on this one', async ({ backend }) => {
  const account = await signInThroughApi(backend);
  const device = await launchNodeDevice(backend.apiUrl, account);
  const stopSync = device.sync.getState().startSync();

  try {
    // The first connection refreshes the user, so only an event can cause the next refresh.
    await expect.poll(() => device.account.getState().user !== account.user).toBe(true);
    await createProAccount(backend, account.email);

    await expect.poll(() => device.account.getState().user?.proActive).toBe(true);
  } finally {
    stopSync();
  }
});

apiTest('a revoked token is dropped and the logbook stays', async ({ backend }) => {
  const account = await signInThroughApi(backend);
  const device = await launchNodeDevice(backend.apiUrl, account);
  addSession(device, 'Doors reopen at the lobby');
  const stopSync = device.sync.getState().startSync();

  try {
    await expect.poll(() => device.sync.getState().hasSynced).toBe(true);
    await requestJson('POST', `${backend.apiUrl}/auth/sign-out`, { headers: account.headers });

    await expect.poll(() => device.account.getState().token).toBeNull();
    expect(listSessions(device)).toHaveLength(1);
  } finally {
    stopSync();
  }
});
