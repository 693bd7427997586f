import { NEW_USER } from '@/testing/accounts';
import {
  buildPage,
  buildRemoteSession,
  loadSyncDevice,
  switchAccount,
  type SyncDevice,
} from '@/testing/sync';

import { getSessionKey } from '../storage/logbookEntries';

const remote = buildRemoteSession();
let device: SyncDevice;

beforeEach(async () => {
  device = await loadSyncDevice();
  device.server.getPage.mockResolvedValueOnce(buildPage({ sessions: [remote], cursor: 7 }));
});

/** Restarts the app on the same storage, syncs, and returns the cursor that it sent. */
async function getCursorAfterRestart(): Promise<number | undefined> {
  await device.stores.storage.getState().flushWrites();
  const restarted = await loadSyncDevice({ keyValueStorage: device.keyValueStorage });
  await restarted.syncNow();
  await restarted.stores.storage.getState().flushWrites();
  return restarted.server.getPage.mock.calls[0]?.[0];
}

test('a page is in the logbook before the next one arrives', async () => {
  device.server.getPage
    .mockReset()
    .mockResolvedValueOnce(buildPage({ sessions: [remote], cursor: 7, hasMore: true }))
    .mockRejectedValueOnce(new TypeError('Network request failed'));

  await device.syncNow();

  expect(device.getSession(remote.id)).toMatchObject({ syncState: 'synced', isInLogbook: true });
  expect(device.server.getPage).toHaveBeenLastCalledWith(7);
});

test('a deletion on the server removes the session', async () => {
  await device.syncNow();
  device.server.getPage.mockResolvedValueOnce(buildPage({ deletedIds: [remote.id], cursor: 8 }));

  await device.syncNow();

  expect(device.getSession(remote.id)).toBeUndefined();
});

test.each([
  ['an edit', buildPage({ sessions: [{ ...remote, revision: 8 }] })],
  ['a deletion', buildPage({ deletedIds: [remote.id] })],
])('%s on the server does not overwrite a pending session', async (_name, page) => {
  await device.syncNow();
  device.server.getPage.mockImplementationOnce(async () => {
    device.editFindings(remote.id, 'Typed meanwhile');
    return page;
  });

  await device.syncNow();

  expect(device.getSession(remote.id)?.findings).toBe('Typed meanwhile');
});

test('a restart continues from the stored cursor', async () => {
  await device.syncNow();

  expect(await getCursorAfterRestart()).toBe(7);
});

test('the stored cursor does not pass sessions that could not be stored', async () => {
  const { multiSet } = device.keyValueStorage;
  device.keyValueStorage.multiSet = async (entries) => {
    await multiSet(entries.filter(([key]) => !key.includes(remote.id)));
    throw new Error('Storage is full');
  };

  await device.syncNow();

  expect(device.getSession(remote.id)).toBeDefined();
  expect(await getCursorAfterRestart()).toBe(0);
});

test('an unreadable session causes one full pull, not one at every launch', async () => {
  await device.syncNow();
  await device.stores.storage.getState().flushWrites();

  device.keyValueStorage.items.set(getSessionKey(NEW_USER.id, remote.id), '{"version":');
  const restarted = await loadSyncDevice({ keyValueStorage: device.keyValueStorage });
  restarted.server.getPage.mockResolvedValueOnce(buildPage({ cursor: 7 }));
  await restarted.syncNow();
  await restarted.stores.storage.getState().flushWrites();

  expect(restarted.server.getPage).toHaveBeenCalledWith(0);
  expect(await getCursorAfterRestart()).toBe(7);
});

test("a page that arrives after an account switch reaches neither the other's logbook nor cursor", async () => {
  device.server.getPage.mockReset().mockResolvedValue(buildPage({ cursor: 0 }));
  device.server.getPage.mockImplementationOnce(async () => {
    await switchAccount(device, 'other-user');
    return buildPage({ sessions: [remote], cursor: 7 });
  });

  await device.syncNow();
  await device.syncNow();

  expect(device.getSession(remote.id)).toBeUndefined();
  expect(device.server.getPage).toHaveBeenLastCalledWith(0);
});
