/** A failed API call. `code` is the server's, or one of the transport codes below. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: string,
    message: string,
    readonly details: { status?: number; retryAfterSeconds?: number; cause?: unknown } = {},
  ) {
    super(message);
  }
}

/** The request or its response did not get through. */
export const NETWORK_ERROR = 'network_error';
/** The response did not arrive in time. */
export const REQUEST_TIMEOUT = 'request_timeout';
/** An answer stream sent no event in time. */
export const STREAM_TIMEOUT = 'stream_timeout';
/** An answer stream ended without a result. */
export const STREAM_INTERRUPTED = 'stream_interrupted';

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
