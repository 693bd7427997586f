import { formatCount } from '@/domain/text';

import {
  ApiError,
  NETWORK_ERROR,
  REQUEST_TIMEOUT,
  STREAM_INTERRUPTED,
  STREAM_TIMEOUT,
} from './errors';

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong on our side. Try again in a moment.';

const ERROR_MESSAGES: Record<string, string> = {
  [NETWORK_ERROR]: 'Hoistwise can’t be reached. Check your connection and try again.',
  [REQUEST_TIMEOUT]:
    'The connection is too weak. Move to where the signal is better and try again.',
  [STREAM_TIMEOUT]: 'The assistant is slow to respond',
  [STREAM_INTERRUPTED]: 'The connection dropped before the answer finished.',
  model_unavailable: 'The assistant isn’t available right now. Try again in a moment.',
  model_busy: 'The assistant is busy right now. Try again in a moment.',
  model_invalid_answer: 'The assistant’s answer couldn’t be read. Try again.',
  model_incomplete_answer: 'The assistant stopped before the answer finished.',
  payment_required: 'New requests need Hoistwise Pro.',
  unauthorized: 'Your sign-in has expired. Sign in again to continue.',
  payload_too_large: 'That is too large to send.',
  validation_error: 'Hoistwise couldn’t accept that. Check what you entered, or update the app.',
  service_unavailable: 'Hoistwise is unavailable right now. Try again in a moment.',
};

function formatWait(seconds: number): string {
  if (seconds < 60) return formatCount(Math.ceil(seconds), 'second');
  if (seconds < 3600) return formatCount(Math.ceil(seconds / 60), 'minute');
  return formatCount(Math.ceil(seconds / 3600), 'hour');
}

/** Converts `error` to text for the user. `featureMessages` adds or replaces messages by code. */
export function getErrorMessage(
  error: unknown,
  featureMessages: Record<string, string> = {},
): string {
  if (!(error instanceof ApiError)) return UNEXPECTED_ERROR_MESSAGE;
  if (error.code === 'rate_limited') {
    return `Too many requests. Try again in ${formatWait(error.details.retryAfterSeconds ?? 60)}.`;
  }
  return featureMessages[error.code] ?? ERROR_MESSAGES[error.code] ?? UNEXPECTED_ERROR_MESSAGE;
}
