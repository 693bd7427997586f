import { mock } from 'node:test';

import type { Session } from '@/domain/session';
import type { KeyValueStorage } from '@/stores/storage/storage.store';
import { createMemoryStorage } from '@/testing/memoryStorage';
import { buildEvidence } from '@/testing/sessions';

import type { Account } from '../../dev/stack/accounts';
import { addSession, launchNodeDevice, type NodeDevice } from '../../dev/sync/nodeDevice';
import type { Change, RequestEvent } from './history';

const START_TIME_MS = Date.UTC(2027, 0, 10);
const EDIT_INTERVAL_MS = 1_000;

/** Every edit writes a unique marker. A marker is expected until a user deletes it knowingly. */
export interface EditLog {
  changeCount: number;
  expectedMarkers: Set<string>;
}

export interface SimulatedDevice {
  stores: NodeDevice;
  applyChange(change: Change): void;
  syncWithEvents(requestEvents: RequestEvent[]): Promise<void>;
  /** Syncs, loses every storage write after the first `storedWriteCount`, and restarts the app. */
  crashDuringSync(storedWriteCount: number): Promise<void>;
}

export function listMarkers({ title, findings, evidence }: Session): string[] {
  return [title, ...findings.split(' '), ...evidence.map(({ note }) => note ?? '')].filter(Boolean);
}

function applyChange({ type, sessionIndex }: Change, stores: NodeDevice, log: EditLog): void {
  const { sessions, updateSession, deleteSession } = stores.logbook.getState();
  const visible = [...sessions.values()].filter(({ syncState }) => syncState !== 'deleted');
  const target = visible[sessionIndex % visible.length];
  const marker = `edit-${log.changeCount}`;
  if (target && type === 'delete') {
    listMarkers(target).forEach((seenMarker) => log.expectedMarkers.delete(seenMarker));
    deleteSession(target.id);
    return;
  }
  log.expectedMarkers.add(marker);
  if (!target || type === 'create') {
    addSession(stores, marker);
  } else if (type === 'edit') {
    updateSession(target.id, () => ({ ...target, findings: `${target.findings} ${marker}` }));
  } else {
    const evidence = [...target.evidence, buildEvidence({ sessionId: target.id, note: marker })];
    updateSession(target.id, () => ({ ...target, evidence }));
  }
}

/** A Node device with its own clock, an unreliable connection and an app that can crash. */
export async function launchSimulatedDevice(
  apiUrl: string,
  account: Account,
  clockOffsetMs: number,
  log: EditLog,
): Promise<SimulatedDevice> {
  const memory = createMemoryStorage();
  let remainingWriteCount = Infinity;
  let queuedEvents: RequestEvent[] = [];
  const delayedRequests: Request[] = [];

  const keyValueStorage: KeyValueStorage = {
    ...memory,
    multiSet: async (entries) => memory.multiSet(entries.filter(() => remainingWriteCount-- > 0)),
    multiRemove: async (keys) => memory.multiRemove(keys.filter(() => remainingWriteCount-- > 0)),
  };

  async function sendUnreliably(request: Request): Promise<Response> {
    // The account store's own requests are not part of the history.
    if (request.url.endsWith('/me')) return fetch(request);
    const { fault = 'none', changeDuringRequest } = queuedEvents.shift() ?? {};
    if (changeDuringRequest) device.applyChange(changeDuringRequest);
    if (fault === 'delayed') delayedRequests.push(request);
    if (fault === 'delayed' || fault === 'requestLost') throw new TypeError('Request lost');
    const response = await fetch(request);
    for (const delayedRequest of delayedRequests.splice(0)) {
      await (await fetch(delayedRequest, { signal: null })).text();
    }
    if (fault === 'none') return response;
    await response.text();
    throw new TypeError('Response lost');
  }

  const launchApp = (): Promise<NodeDevice> =>
    launchNodeDevice(apiUrl, account, { fetch: sendUnreliably, keyValueStorage });

  const device: SimulatedDevice = {
    stores: await launchApp(),
    applyChange: (change) => {
      const now = START_TIME_MS + clockOffsetMs + ++log.changeCount * EDIT_INTERVAL_MS;
      mock.timers.enable({ apis: ['Date'], now });
      try {
        applyChange(change, device.stores, log);
      } finally {
        mock.timers.reset();
      }
    },
    syncWithEvents: async (requestEvents) => {
      queuedEvents = [...requestEvents];
      await device.stores.sync.getState().syncNow();
      queuedEvents = [];
    },
    crashDuringSync: async (storedWriteCount) => {
      const { flushWrites } = device.stores.storage.getState();
      await flushWrites();
      remainingWriteCount = storedWriteCount;
      await device.syncWithEvents([]);
      await flushWrites();
      remainingWriteCount = Infinity;
      device.stores = await launchApp();
    },
  };
  return device;
}
