import type { RemoteSession } from '@/domain/session';

import { sendRequest, type ApiClient } from '../client';
import type { components } from '../generated/schema';

export type SyncPage = components['schemas']['SyncPage'];
/** What the server holds for a session ID after a write. */
export type StoredState = RemoteSession | components['schemas']['SessionTombstone'];

/** A full page is about 500 kB, and a long session as much, which takes most of a minute on a weak connection. */
const TRANSFER_TIMEOUT_MS = 60_000;

export function getSyncPage(
  { http }: ApiClient,
  since: number,
  abortController?: AbortController,
): Promise<SyncPage> {
  return sendRequest((signal) => http.GET('/sync', { params: { query: { since } }, signal }), {
    abortController,
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
}

export function putSession(
  { http }: ApiClient,
  session: RemoteSession,
  abortController?: AbortController,
): Promise<StoredState> {
  const params = { path: { id: session.id } };
  return sendRequest((signal) => http.PUT('/sessions/{id}', { params, body: session, signal }), {
    abortController,
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
}

export function deleteSession(
  { http }: ApiClient,
  { id, updatedAt, revision }: RemoteSession,
  abortController?: AbortController,
): Promise<StoredState> {
  const params = { path: { id }, query: { updatedAt, revision } };
  return sendRequest((signal) => http.DELETE('/sessions/{id}', { params, signal }), {
    abortController,
  });
}
