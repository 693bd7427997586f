import fc from 'fast-check';

import type { Session } from '@/domain/session';

import type { Backend } from '../../dev/stack/backend';
import { launchNodeDevice, listSessions } from '../../dev/sync/nodeDevice';
import { apiTest, expect, signInThroughApi } from '../support';
import { historyArbitrary, type History } from './history';
import {
  launchSimulatedDevice,
  listMarkers,
  type EditLog,
  type SimulatedDevice,
} from './simulatedDevice';

const SEED = Number(process.env.SYNC_TEST_SEED ?? 1);
const HISTORY_COUNT = Number(process.env.SYNC_TEST_HISTORY_COUNT ?? 40);
const TIMEOUT_PER_HISTORY_MS = 10_000;

async function runSteps(devices: SimulatedDevice[], steps: History['steps']): Promise<void> {
  for (const step of steps) {
    const device = devices[step.deviceIndex % devices.length]!;
    switch (step.type) {
      case 'change':
        device.applyChange(step.change);
        break;
      case 'sync':
        await device.syncWithEvents(step.requestEvents);
        break;
      case 'syncAllInParallel':
        await Promise.all(devices.map(({ syncWithEvents }) => syncWithEvents([])));
        break;
      case 'toggleConnection':
        device.stores.device.setState(({ isOnline }) => ({ isOnline: !isOnline }));
        break;
      case 'crashDuringSync':
        await device.crashDuringSync(step.storedWriteCount);
    }
  }
}

/** The first round pushes every device's changes, and the second pulls them. */
async function syncAllDevices(devices: SimulatedDevice[]): Promise<void> {
  for (const device of [...devices, ...devices]) {
    device.stores.device.setState({ isOnline: true });
    await device.syncWithEvents([]);
  }
}

/** Asserts the properties for `history`, and returns the final logbook. */
async function checkHistory(backend: Backend, history: History): Promise<Session[]> {
  const account = await signInThroughApi(backend);
  const log: EditLog = { changeCount: 0, expectedMarkers: new Set() };
  const devices = await Promise.all(
    history.clockOffsetsMs.map((offsetMs) =>
      launchSimulatedDevice(backend.apiUrl, account, offsetMs, log),
    ),
  );
  // A session that all devices start with makes conflicts frequent.
  devices[0]!.applyChange({ type: 'create', sessionIndex: 0 });
  await syncAllDevices(devices);

  await runSteps(devices, history.steps);
  await syncAllDevices(devices);

  const newDevice = await launchNodeDevice(backend.apiUrl, account);
  await newDevice.sync.getState().syncNow();
  const serverSessions = listSessions(newDevice);
  for (const { stores } of devices) {
    expect(stores.reportedErrors).toEqual([]);
    expect(listSessions(stores)).toEqual(serverSessions);
  }
  const markers = new Set(serverSessions.flatMap(listMarkers));
  const lostMarkers = [...log.expectedMarkers].filter((marker) => !markers.has(marker));
  expect(lostMarkers).toEqual([]);
  return serverSessions;
}

apiTest('devices converge and keep every edit that no user deleted', async ({ backend }) => {
  apiTest.setTimeout(HISTORY_COUNT * TIMEOUT_PER_HISTORY_MS);
  let conflictedHistoryCount = 0;

  await fc.assert(
    fc.asyncProperty(historyArbitrary, async (history) => {
      const sessions = await checkHistory(backend, history);
      if (sessions.some(({ conflictOfId }) => conflictOfId)) conflictedHistoryCount += 1;
    }),
    { seed: SEED, numRuns: HISTORY_COUNT },
  );

  // Histories without conflicts would pass under any merge rule.
  expect(conflictedHistoryCount).toBeGreaterThan(HISTORY_COUNT / 4);
});
