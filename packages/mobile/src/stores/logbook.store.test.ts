import { waitFor } from '@testing-library/react-native';

import { addSampleSession } from '@/testing/accounts';
import { loadTestDevice, type TestDevice } from '@/testing/device';
import { buildSession, buildTurn } from '@/testing/sessions';

import type { LogbookState } from './logbook.store';
import { getSessionKey } from './storage/logbookEntries';

const OWNER_ID = 'user-1';
let device: TestDevice;

const getLogbook = (): LogbookState => device.stores.logbook.getState();
const flushWrites = (): Promise<boolean> => device.stores.storage.getState().flushWrites();

async function restartApp(ownerId: string | null): Promise<void> {
  await flushWrites();
  device = await loadTestDevice({ keyValueStorage: device.keyValueStorage });
  await getLogbook().openLogbook(ownerId);
}

function listLogbookKeys(): string[] {
  return [...device.keyValueStorage.items.keys()].filter((key) => key.includes('logbook/'));
}

beforeEach(async () => {
  device = await loadTestDevice();
});

test('a session survives a restart', async () => {
  const session = buildSession({ turns: [buildTurn()] });
  getLogbook().replaceSessions([session]);

  await restartApp(null);

  expect(getLogbook().sessions.get(session.id)).toEqual(session);
});

test('a turn that was streaming is failed after a restart, with its text', async () => {
  const session = buildSession({ turns: [buildTurn({ state: 'streaming', rawText: 'Partial' })] });
  getLogbook().replaceSessions([session]);

  await restartApp(null);

  const expectedTurns = [{ state: 'failed', rawText: 'Partial' }];
  expect(getLogbook().sessions.get(session.id)?.turns).toMatchObject(expectedTurns);
});

test('an edit is later than the previous version even when the clock is behind', () => {
  const session = buildSession({ updatedAt: '2999-01-01T00:00:00.000Z' });
  getLogbook().replaceSessions([session]);

  getLogbook().updateSession(session.id, (current) => ({ ...current, findings: 'Worn' }));

  expect(getLogbook().sessions.get(session.id)?.updatedAt).toBe('2999-01-01T00:00:00.001Z');
});

test("a signed-out user's deletion leaves nothing on the device", async () => {
  getLogbook().deleteSession(addSampleSession(device));
  await flushWrites();

  expect(listLogbookKeys()).toEqual([]);
});

test("opening an account's logbook moves guest sessions into it", async () => {
  const id = addSampleSession(device);

  await getLogbook().openLogbook(OWNER_ID);
  await restartApp(OWNER_ID);

  expect(getLogbook().sessions.get(id)).toMatchObject({ syncState: 'pending', isInLogbook: true });
  expect(listLogbookKeys()).toEqual([getSessionKey(OWNER_ID, id)]);
});

test("guest sessions stay available while the account's logbook loads", async () => {
  const id = addSampleSession(device);

  const loading = getLogbook().openLogbook(OWNER_ID);

  expect(getLogbook().sessions.has(id)).toBe(true);
  await loading;
});

test("a guest entry is kept until the account's entry is stored", async () => {
  const id = addSampleSession(device);
  await flushWrites();
  device.keyValueStorage.multiSet = () => Promise.reject(new Error('Storage is full'));

  await getLogbook().openLogbook(OWNER_ID);
  await flushWrites();

  expect(listLogbookKeys()).toEqual([getSessionKey(null, id)]);
});

test("a guest entry is removed once a failed write of the account's succeeds", async () => {
  const id = addSampleSession(device);
  await flushWrites();
  const { multiSet } = device.keyValueStorage;
  device.keyValueStorage.multiSet = () => Promise.reject(new Error('Storage is full'));
  await getLogbook().openLogbook(OWNER_ID);

  device.keyValueStorage.multiSet = multiSet;
  await flushWrites();

  await waitFor(() => expect(listLogbookKeys()).toEqual([getSessionKey(OWNER_ID, id)]));
});

test("a guest entry left by an interrupted move does not replace the account's", async () => {
  const id = addSampleSession(device);
  await flushWrites();
  const guestEntry = device.keyValueStorage.items.get(getSessionKey(null, id))!;
  await getLogbook().openLogbook(OWNER_ID);
  getLogbook().updateSession(id, (session) => ({ ...session, findings: 'Added later' }));
  await flushWrites();
  device.keyValueStorage.items.set(getSessionKey(null, id), guestEntry);

  await restartApp(OWNER_ID);

  expect(getLogbook().sessions.get(id)?.findings).toBe('Added later');
});

test.each([null, 'user-2'])("an account's sessions are hidden from owner %s", async (ownerId) => {
  await getLogbook().openLogbook(OWNER_ID);
  addSampleSession(device);

  await getLogbook().openLogbook(ownerId);

  expect(getLogbook().sessions.size).toBe(0);
});

test("erasing a logbook leaves other accounts' entries", async () => {
  await getLogbook().openLogbook('user-2');
  const keptId = addSampleSession(device);
  await getLogbook().openLogbook(OWNER_ID);
  addSampleSession(device);

  await getLogbook().eraseLogbook(OWNER_ID);
  await flushWrites();

  expect(listLogbookKeys()).toEqual([getSessionKey('user-2', keptId)]);
});

test('an unreadable entry is kept, reported and skipped', async () => {
  const id = addSampleSession(device);
  device.keyValueStorage.items.set(getSessionKey(null, 'corrupt'), '{"version":');

  await restartApp(null);

  expect([...getLogbook().sessions.keys()]).toEqual([id]);
  expect(getLogbook().unreadableCount).toBe(1);
  expect(device.services.errorReporter.reportError).toHaveBeenCalled();
  expect(device.keyValueStorage.items.get(getSessionKey(null, 'corrupt'))).toBe('{"version":');
});

test('a failed write is flagged, and stored once there is room', async () => {
  const { multiSet } = device.keyValueStorage;
  device.keyValueStorage.multiSet = () => Promise.reject(new Error('Storage is full'));
  const id = addSampleSession(device);
  await flushWrites();
  expect(device.stores.storage.getState().hasWriteError).toBe(true);

  device.keyValueStorage.multiSet = multiSet;
  await restartApp(null);

  expect(getLogbook().sessions.has(id)).toBe(true);
});
