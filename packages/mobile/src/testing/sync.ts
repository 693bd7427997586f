import type { StoredState, SyncPage } from '@/api/endpoints/logbook';
import type { RemoteSession, Session } from '@/domain/session';
import { toRemoteSession } from '@/domain/sync';

import { NEW_USER } from './accounts';
import { createJsonResponse } from './billing';
import { loadTestDevice, type TestDevice, type TestDeviceOptions } from './device';
import { buildSession } from './sessions';

export interface SyncDevice extends TestDevice {
  /** Scripted responses. By default the server accepts every write and has no changes. */
  server: {
    getPage: jest.Mock<Promise<SyncPage | Response>, [since: number]>;
    putSession: jest.Mock<Promise<StoredState | Response>, [RemoteSession]>;
    deleteSession: jest.Mock<Promise<StoredState | Response>, [id: string]>;
  };
  syncNow(): Promise<void>;
  getSession(id: string): Session | undefined;
  editFindings(id: string, findings: string): void;
}

export function buildRemoteSession(overrides: Partial<Session> = {}): RemoteSession {
  return toRemoteSession(buildSession({ revision: 1, ...overrides }));
}

export function buildPage(overrides: Partial<SyncPage> = {}): SyncPage {
  return { sessions: [], deletedIds: [], cursor: 1, hasMore: false, ...overrides };
}

export function switchAccount({ stores }: TestDevice, userId: string): Promise<void> {
  stores.account.setState({ user: { ...NEW_USER, id: userId }, token: `token-of-${userId}` });
  return stores.logbook.getState().openLogbook(userId);
}

/** A signed-in device whose sync has not started. */
export async function loadSyncDevice(options?: TestDeviceOptions): Promise<SyncDevice> {
  const updatedAt = new Date().toISOString();
  const server: SyncDevice['server'] = {
    getPage: jest.fn(async (cursor) => buildPage({ cursor })),
    putSession: jest.fn(async (session) => ({ ...session, revision: (session.revision ?? 0) + 1 })),
    deleteSession: jest.fn(async (id) => ({ id, deleted: true as const, revision: 1, updatedAt })),
  };

  async function routeRequest(request: Request): Promise<object> {
    const { pathname, searchParams } = new URL(request.url);
    if (pathname === '/sync') return server.getPage(Number(searchParams.get('since')));
    if (request.method === 'PUT') return server.putSession(await request.json());
    if (request.method === 'DELETE') return server.deleteSession(pathname.split('/').at(-1)!);
    throw new TypeError('Network request failed');
  }

  const device = await loadTestDevice({
    ...options,
    fetch: async (request) => {
      const result = await routeRequest(request);
      return result instanceof Response ? result : createJsonResponse(result);
    },
  });
  await switchAccount(device, NEW_USER.id);
  const { logbook, sync } = device.stores;
  return {
    ...device,
    server,
    syncNow: sync.getState().syncNow,
    getSession: (id) => logbook.getState().sessions.get(id),
    editFindings: (id, findings) =>
      logbook.getState().updateSession(id, (session) => ({ ...session, findings })),
  };
}

/** Replaces the global WebSocket with one that the test drives, and returns the opened sockets. */
export function installFakeWebSocket(): FakeWebSocket[] {
  const sockets: FakeWebSocket[] = [];
  const createSocket = function (url: string): FakeWebSocket {
    const socket = new FakeWebSocket(url);
    sockets.push(socket);
    return socket;
  };
  Object.assign(globalThis, { WebSocket: createSocket });
  return sockets;
}

export class FakeWebSocket {
  onopen?: (() => void) | null;
  onmessage?: ((event: { data: string }) => void) | null;
  onclose?: ((event: { code: number }) => void) | null;
  send = jest.fn();
  close = jest.fn();

  constructor(readonly url: string) {}

  receiveMessage(type: string): void {
    this.onmessage?.({ data: JSON.stringify({ type }) });
  }
}
