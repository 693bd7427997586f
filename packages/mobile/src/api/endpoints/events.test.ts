import { installFakeWebSocket, type FakeWebSocket } from '@/testing/sync';

import { createApiClient } from '../client';
import { subscribeToEvents } from './events';

const CREDENTIALS = { token: 'token-1', installationId: 'installation-1' };
const onEvent = jest.fn();
let sockets: FakeWebSocket[];
let unsubscribe: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  onEvent.mockClear();
  sockets = installFakeWebSocket();
  const apiClient = createApiClient({ baseUrl: 'https://api.example.com/', fetch: jest.fn() });
  unsubscribe = subscribeToEvents(apiClient, CREDENTIALS, onEvent);
});

afterEach(() => {
  unsubscribe();
  jest.useRealTimers();
});

test('the token is in the first message and not in the URL', () => {
  sockets[0]?.onopen?.();

  expect(sockets[0]?.url).toBe('wss://api.example.com/events');
  expect(sockets[0]?.send).toHaveBeenCalledWith(JSON.stringify(CREDENTIALS));
});

test('heartbeats and unknown message types are not events', () => {
  ['heartbeat', 'newer-type', 'logbook'].forEach((type) => sockets[0]?.receiveMessage(type));

  expect(onEvent.mock.calls).toEqual([['logbook']]);
});

test('a closed socket is reopened', () => {
  sockets[0]?.onclose?.({ code: 1006 });
  jest.advanceTimersByTime(1_000);

  expect(sockets).toHaveLength(2);
});

test('a socket is replaced only once its heartbeats stop', () => {
  jest.advanceTimersByTime(50_000);
  sockets[0]?.receiveMessage('heartbeat');
  jest.advanceTimersByTime(50_000);
  expect(sockets).toHaveLength(1);

  jest.advanceTimersByTime(11_000);
  expect(sockets).toHaveLength(2);
});

test('a refused token is reported', () => {
  sockets[0]?.onclose?.({ code: 4401 });

  expect(onEvent).toHaveBeenCalledWith('unauthorized');
});

test('unsubscribing cancels a scheduled reconnection', () => {
  sockets[0]?.onclose?.({ code: 1006 });

  unsubscribe();
  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
});
