import { addSampleSession } from '@/testing/accounts';
import {
  installFakeWebSocket,
  loadSyncDevice,
  type FakeWebSocket,
  type SyncDevice,
} from '@/testing/sync';

let device: SyncDevice;
let sockets: FakeWebSocket[];
let stopSync: () => void;

beforeEach(async () => {
  sockets = installFakeWebSocket();
  device = await loadSyncDevice();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  stopSync = device.stores.sync.getState().startSync();
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  stopSync();
  jest.useRealTimers();
});

test('launch syncs once, and an idle app does not poll', async () => {
  await jest.advanceTimersByTimeAsync(600_000);

  expect(device.server.getPage).toHaveBeenCalledTimes(1);
});

test('a burst of edits is pushed in one request', async () => {
  const id = addSampleSession(device);
  await jest.advanceTimersByTimeAsync(100);
  device.editFindings(id, 'Worn roller');

  await jest.advanceTimersByTimeAsync(1_000);

  expect(device.server.putSession.mock.calls).toMatchObject([[{ findings: 'Worn roller' }]]);
});

test('going to the background pushes an edit without the delay', async () => {
  addSampleSession(device);

  device.stores.device.setState({ isForeground: false });
  await jest.advanceTimersByTimeAsync(0);

  expect(device.server.putSession).toHaveBeenCalledTimes(1);
});

test('an offline edit is pushed on reconnect', async () => {
  device.stores.device.setState({ isOnline: false });
  addSampleSession(device);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(device.server.putSession).not.toHaveBeenCalled();

  device.stores.device.setState({ isOnline: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(device.server.putSession).toHaveBeenCalledTimes(1);
});

test('a failing sync is retried with backoff', async () => {
  device.server.getPage.mockClear().mockRejectedValue(new TypeError('Network request failed'));

  await device.syncNow();
  await jest.advanceTimersByTimeAsync(31_000);

  // Delays of 1, 2, 4, 8 and 16 s, each shortened by up to half.
  expect([6, 7]).toContain(device.server.getPage.mock.calls.length);
});

test.each(['ready', 'logbook'])('a %s event starts a sync', async (type) => {
  sockets[0]?.receiveMessage(type);
  await jest.advanceTimersByTimeAsync(0);

  expect(device.server.getPage).toHaveBeenCalledTimes(2);
});

test('requests made together share one sync', async () => {
  await Promise.all([device.syncNow(), device.syncNow(), device.syncNow()]);

  expect(device.server.getPage).toHaveBeenCalledTimes(2);
});

test('the socket closes in the background and reopens in the foreground', () => {
  device.stores.device.setState({ isForeground: false });
  expect(sockets[0]?.close).toHaveBeenCalled();

  device.stores.device.setState({ isForeground: true });
  expect(sockets).toHaveLength(2);
});
