import { NETWORK_ERROR } from '@/api/errors';

import {
  addSession,
  launchNodeDevice,
  listSessions,
  type NodeDevice,
} from '../../dev/sync/nodeDevice';
import { apiTest, expect, queryDatabase, signInThroughApi } from '../support';

const SESSION_COUNT = 20;
const INTERRUPTED_REQUEST_NUMBER = 8;

function addSessions(device: NodeDevice): void {
  for (let index = 0; index < SESSION_COUNT; index += 1) addSession(device, `Job ${index}`);
}

function countSyncedSessions(device: NodeDevice): number {
  return listSessions(device).filter(({ syncState }) => syncState === 'synced').length;
}

/** A fetch that runs `causeFault` while one of the PUT requests is in flight. */
function createInterruptedFetch(
  causeFault: () => Promise<unknown>,
): (request: Request) => Promise<Response> {
  let putCount = 0;
  return async (request: Request): Promise<Response> => {
    const isInterrupted = request.method === 'PUT' && ++putCount === INTERRUPTED_REQUEST_NUMBER;
    const response = fetch(request);
    await Promise.allSettled([response, isInterrupted && causeFault()]);
    return response;
  };
}

apiTest('sync resumes by itself after the API is killed mid-push', async ({ backend }) => {
  const account = await signInThroughApi(backend);
  const fetch = createInterruptedFetch(() => backend.api.kill());
  const device = await launchNodeDevice(backend.apiUrl, account, { fetch });
  addSessions(device);
  const stopSync = device.sync.getState().startSync();

  try {
    await expect.poll(() => device.sync.getState().error).toMatchObject({ code: NETWORK_ERROR });
    expect(countSyncedSessions(device)).toBeLessThan(SESSION_COUNT);
    await backend.api.start();
    await expect.poll(() => countSyncedSessions(device), { timeout: 60_000 }).toBe(SESSION_COUNT);
  } finally {
    stopSync();
  }

  const newDevice = await launchNodeDevice(backend.apiUrl, account);
  await newDevice.sync.getState().syncNow();
  expect(listSessions(newDevice)).toEqual(listSessions(device));
});

apiTest('sync recovers when PostgreSQL drops its connections mid-push', async ({ backend }) => {
  const fetch = createInterruptedFetch(() =>
    queryDatabase(
      backend.databaseUrl,
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND pid <> pg_backend_pid()`,
    ),
  );
  const device = await launchNodeDevice(backend.apiUrl, await signInThroughApi(backend), { fetch });
  addSessions(device);

  await device.sync.getState().syncNow();
  await device.sync.getState().syncNow();

  expect(countSyncedSessions(device)).toBe(SESSION_COUNT);
  expect(listSessions(device)).toHaveLength(SESSION_COUNT);
});

apiTest('a device reconnects to a restarted API and hears of edits', async ({ backend }) => {
  const account = await signInThroughApi(backend);
  const writer = await launchNodeDevice(backend.apiUrl, account);
  const reader = await launchNodeDevice(backend.apiUrl, account);
  const stopSync = reader.sync.getState().startSync();

  try {
    await expect.poll(() => reader.sync.getState().hasSynced).toBe(true);
    await backend.api.kill();
    await backend.api.start();
    addSession(writer, 'Logged after the restart');
    await writer.sync.getState().syncNow();

    await expect
      .poll(() => listSessions(reader), { timeout: 60_000 })
      .toEqual(listSessions(writer));
  } finally {
    stopSync();
  }
});
