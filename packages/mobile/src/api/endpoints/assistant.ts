import { createParser } from 'eventsource-parser';

import type { Answer, AnswerLine } from '@/domain/session';
import type { TurnRequest } from '@/domain/turnRequest';

import { sendRequest, type ApiClient } from '../client';
import { ApiError, STREAM_INTERRUPTED, STREAM_TIMEOUT } from '../errors';
import type { components } from '../generated/schema';

export const HEADERS_TIMEOUT_MS = 10_000;
export const EVENT_TIMEOUT_MS = 60_000;

type Schemas = components['schemas'];
type TurnEvent = Schemas['LineEvent'] | Schemas['ResultEvent'] | Schemas['ErrorEvent'];
export type Feedback = Schemas['FeedbackRequest'];

/** Yields the events of an SSE body. Keep-alive comments yield nothing. */
async function* readEvents(
  body: ReadableStream<Uint8Array>,
  signal: AbortSignal,
): AsyncGenerator<TurnEvent> {
  const events: TurnEvent[] = [];
  const parser = createParser({ onEvent: ({ data }) => events.push(JSON.parse(data)) });
  const decoder = new TextDecoder();
  const reader = body.getReader();
  // On iOS, a read never settles if the connection failed before the first one.
  const aborted = new Promise<{ done: true }>((resolve) =>
    signal.addEventListener('abort', () => resolve({ done: true })),
  );
  for (;;) {
    const chunk = await Promise.race([reader.read(), aborted]);
    if (chunk.done) return;
    parser.feed(decoder.decode(chunk.value, { stream: true }));
    yield* events.splice(0);
  }
}

interface StreamOptions {
  onLine: (line: AnswerLine) => void;
  abortController: AbortController;
}

/** Sends a turn, reports each line to `onLine` and returns the answer, or throws an ApiError. */
export async function streamTurn(
  { http }: ApiClient,
  request: TurnRequest,
  { onLine, abortController }: StreamOptions,
): Promise<Answer> {
  const body = await sendRequest(
    (signal) => http.POST('/ai/turn', { body: request, parseAs: 'stream', signal }),
    { timeoutMs: HEADERS_TIMEOUT_MS, abortController },
  );
  if (!body) throw new ApiError(STREAM_INTERRUPTED, 'The response has no body');

  let hasTimedOut = false;
  const startTimer = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => {
      hasTimedOut = true;
      abortController.abort();
    }, EVENT_TIMEOUT_MS);

  let timer = startTimer();
  let lastEvent: TurnEvent | undefined;
  let cause: unknown;
  try {
    for await (lastEvent of readEvents(body, abortController.signal)) {
      if (lastEvent.type !== 'line') break;
      clearTimeout(timer);
      timer = startTimer();
      onLine(lastEvent);
    }
  } catch (error) {
    cause = error;
  } finally {
    clearTimeout(timer);
  }

  if (lastEvent?.type === 'result') return lastEvent.answer;
  if (lastEvent?.type === 'error') throw new ApiError(lastEvent.code, lastEvent.message);
  if (hasTimedOut) throw new ApiError(STREAM_TIMEOUT, `No event within ${EVENT_TIMEOUT_MS} ms`);
  throw new ApiError(STREAM_INTERRUPTED, 'The stream ended without a result event', { cause });
}

export async function sendFeedback({ http }: ApiClient, feedback: Feedback): Promise<void> {
  await sendRequest((signal) => http.POST('/ai/feedback', { body: feedback, signal }));
}
