import { addSampleSession, createErrorResponse, NEW_USER } from '@/testing/accounts';
import { buildTurn } from '@/testing/sessions';
import { buildRemoteSession, loadSyncDevice, switchAccount, type SyncDevice } from '@/testing/sync';

let device: SyncDevice;
let id: string;

beforeEach(async () => {
  device = await loadSyncDevice();
  id = addSampleSession(device);
});

test('a pushed session adopts the stored state', async () => {
  device.server.putSession.mockResolvedValue(buildRemoteSession({ id, findings: 'Winner' }));

  await device.syncNow();

  expect(device.getSession(id)).toMatchObject({ findings: 'Winner', syncState: 'synced' });
});

test('a deleted session is removed only once the server confirms', async () => {
  device.stores.logbook.getState().deleteSession(id);
  device.server.deleteSession.mockRejectedValueOnce(new TypeError('Network request failed'));

  await device.syncNow();
  expect(device.getSession(id)?.syncState).toBe('deleted');

  await device.syncNow();
  expect(device.getSession(id)).toBeUndefined();
});

test('a session comes back when the server ignores its deletion', async () => {
  device.stores.logbook.getState().deleteSession(id);
  device.server.deleteSession.mockResolvedValue(buildRemoteSession({ id, findings: 'Unseen' }));

  await device.syncNow();

  expect(device.getSession(id)).toMatchObject({ findings: 'Unseen', syncState: 'synced' });
});

test('an edit during the request stays pending on its old revision', async () => {
  device.server.putSession.mockImplementationOnce(async (session) => {
    device.editFindings(id, 'Typed meanwhile');
    return { ...session, revision: 9 };
  });

  await device.syncNow();

  expect(device.getSession(id)).toMatchObject({
    findings: 'Typed meanwhile',
    syncState: 'pending',
  });
  expect(device.getSession(id)?.revision).toBeUndefined();
});

test('a deletion during the request is not undone by the response', async () => {
  device.server.putSession.mockImplementationOnce(async (session) => {
    device.stores.logbook.getState().deleteSession(id);
    return { ...session, revision: 1 };
  });

  await device.syncNow();

  expect(device.getSession(id)?.syncState).toBe('deleted');
});

test('a session is not pushed while a turn streams', async () => {
  const turns = [buildTurn({ state: 'streaming' })];
  device.stores.logbook.getState().updateSession(id, (session) => ({ ...session, turns }));

  await device.syncNow();

  expect(device.server.putSession).not.toHaveBeenCalled();
});

test.each([413, 422, 500])('status %i for one session does not block the rest', async (status) => {
  const secondId = addSampleSession(device);
  device.server.putSession.mockResolvedValueOnce(createErrorResponse(status, 'refused'));

  await device.syncNow();

  expect(device.getSession(id)?.syncState).toBe('pending');
  expect(device.getSession(secondId)?.syncState).toBe('synced');
  expect(device.server.getPage).toHaveBeenCalled();
});

test('automatic sync resends a rejected session only after an edit', async () => {
  const { requestSync } = device.stores.sync.getState();
  device.server.putSession.mockResolvedValueOnce(createErrorResponse(422, 'validation_error'));
  await requestSync();

  await requestSync();
  expect(device.server.putSession).toHaveBeenCalledTimes(1);

  device.editFindings(id, 'Shorter');
  await requestSync();
  expect(device.getSession(id)?.syncState).toBe('synced');
});

test('a refused token leaves the session pending', async () => {
  device.server.putSession.mockResolvedValue(createErrorResponse(401, 'unauthorized'));

  await device.syncNow();

  expect(device.stores.account.getState().token).toBeNull();
  expect(device.getSession(id)?.syncState).toBe('pending');
});

test('after an account switch in mid-push, the rest stays pending under its account', async () => {
  const secondId = addSampleSession(device);
  device.server.putSession.mockImplementationOnce(async (session) => {
    await switchAccount(device, 'other-user');
    return { ...session, revision: 1 };
  });

  await device.syncNow();
  await device.syncNow();

  expect(device.server.putSession).toHaveBeenCalledTimes(1);
  expect(device.stores.logbook.getState().sessions.size).toBe(0);
  await switchAccount(device, NEW_USER.id);
  expect(device.getSession(secondId)?.syncState).toBe('pending');
});
