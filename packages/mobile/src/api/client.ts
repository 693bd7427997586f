import createClient, { type Client } from 'openapi-fetch';
import { z } from 'zod';

import { ApiError, NETWORK_ERROR, REQUEST_TIMEOUT } from './errors';
import type { paths } from './generated/schema';

const DEFAULT_TIMEOUT_MS = 20_000;
const HTTP_NO_CONTENT = 204;

const errorBodySchema = z.object({ code: z.string(), message: z.string() });

export interface ApiClient {
  baseUrl: string;
  /** The account store adds the installation ID and the token to it as middleware. */
  http: Client<paths>;
}

interface ApiClientOptions {
  baseUrl: string;
  fetch: (request: Request) => Promise<Response>;
}

export function createApiClient({ baseUrl, fetch }: ApiClientOptions): ApiClient {
  return { baseUrl, http: createClient<paths>({ baseUrl, fetch }) };
}

interface FetchResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

function createResponseError(response: Response, body: unknown): ApiError {
  // A proxy in front of the server answers with a body of its own.
  const { code, message } = errorBodySchema.safeParse(body).data ?? {
    code: 'service_unavailable',
    message: `HTTP ${response.status} without an API error body`,
  };
  const retryAfterSeconds = Number(response.headers.get('Retry-After')) || undefined;
  return new ApiError(code, message, { status: response.status, retryAfterSeconds });
}

/**
 * Runs one `http` call and returns its data. Every failure is thrown as an ApiError. Pass an
 * `abortController` to cancel the call, or to abort a response stream after this returns.
 */
export async function sendRequest<Data>(
  send: (signal: AbortSignal) => Promise<FetchResult<Data>>,
  { timeoutMs = DEFAULT_TIMEOUT_MS, abortController = new AbortController() } = {},
): Promise<Data> {
  let hasTimedOut = false;
  const timer = setTimeout(() => {
    hasTimedOut = true;
    abortController.abort();
  }, timeoutMs);

  let result: FetchResult<Data>;
  try {
    result = await send(abortController.signal);
  } catch (cause) {
    throw hasTimedOut
      ? new ApiError(REQUEST_TIMEOUT, `No response within timeoutMs=${timeoutMs}`)
      : new ApiError(NETWORK_ERROR, 'The request failed before a response', { cause });
  } finally {
    clearTimeout(timer);
  }
  if (!result.response.ok) throw createResponseError(result.response, result.error);
  // On Android, a connection that drops after the headers ends the body without an error.
  if (result.data === undefined && result.response.status !== HTTP_NO_CONTENT) {
    throw new ApiError(NETWORK_ERROR, `HTTP ${result.response.status} with an empty body`);
  }
  return result.data as Data;
}
