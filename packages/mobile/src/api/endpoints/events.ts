import { z } from 'zod';

import { getRetryDelayMs } from '../backoff';
import type { ApiClient } from '../client';

/** The server sends a heartbeat every 25 s, so a longer silence means a dead connection. */
const IDLE_TIMEOUT_MS = 60_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

const messageSchema = z.object({ type: z.enum(['ready', 'logbook', 'subscription']) });

/** `ready` follows every connection: any other event may have been missed before it. */
export type AccountEvent = z.infer<typeof messageSchema>['type'] | 'unauthorized';

interface Credentials {
  token: string;
  installationId: string;
}

/** Returns undefined for a heartbeat, and for a message type that a newer server adds. */
function parseEvent(data: unknown): AccountEvent | undefined {
  return messageSchema.safeParse(JSON.parse(String(data))).data?.type;
}

/** Keeps a socket to /events open, reconnecting with backoff. Returns a function that closes it. */
export function subscribeToEvents(
  { baseUrl }: ApiClient,
  credentials: Credentials,
  onEvent: (event: AccountEvent) => void,
): () => void {
  const url = `${baseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/events`;
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function scheduleReconnection(): void {
    closeSocket();
    restartTimer(openSocket, getRetryDelayMs(failureCount++));
  }

  function openSocket(): void {
    socket = new WebSocket(url);
    restartTimer(scheduleReconnection, IDLE_TIMEOUT_MS);
    socket.onopen = () => socket?.send(JSON.stringify(credentials));
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      restartTimer(scheduleReconnection, IDLE_TIMEOUT_MS);
      const event = parseEvent(data);
      if (event) onEvent(event);
    };
    // A close event follows every error event, and handles it.
    socket.onerror = () => undefined;
    socket.onclose = ({ code }) => {
      scheduleReconnection();
      if (code === UNAUTHORIZED_CLOSE_CODE) onEvent('unauthorized');
    };
  }

  openSocket();
  return closeSocket;
}
