import { createTurnRequest } from '@/domain/turnRequest';
import { ANSWER, createStreamingServer } from '@/testing/answerStream';
import { buildSession, buildTurn } from '@/testing/sessions';

import { createApiClient } from '../client';
import { EVENT_TIMEOUT_MS, HEADERS_TIMEOUT_MS, streamTurn } from './assistant';

function sendTurn(fetch: (request: Request) => Promise<Response>) {
  const onLine = jest.fn();
  const outcome = streamTurn(
    createApiClient({ baseUrl: 'http://127.0.0.1', fetch }),
    createTurnRequest(buildSession(), buildTurn(), []),
    { onLine, abortController: new AbortController() },
  ).catch((error) => error);
  return { onLine, outcome };
}

async function openStream() {
  const server = createStreamingServer();
  const stream = server.waitForRequest();
  return { ...sendTurn(server.fetch), stream: await stream };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

test('returns the answer of the result event', async () => {
  const { stream, outcome } = await openStream();
  stream.writeResult();
  expect(await outcome).toEqual(ANSWER);
});

test('decodes a line that arrives one byte at a time', async () => {
  const { stream, outcome, onLine } = await openStream();
  const event = { type: 'line', section: 'checks', text: 'Expect 40 Ω at 20 °C' };
  for (const byte of new TextEncoder().encode(`data: ${JSON.stringify(event)}\n\n`)) {
    stream.writeBytes(Uint8Array.of(byte));
  }
  stream.writeResult();
  await outcome;
  expect(onLine.mock.calls).toEqual([[event]]);
});

test('fails when the stream ends without a result', async () => {
  const { stream, outcome } = await openStream();
  stream.writeLine('Partial');
  stream.close();
  expect(await outcome).toMatchObject({ code: 'stream_interrupted' });
});

test('fails with the code of an error event', async () => {
  const { stream, outcome } = await openStream();
  stream.writeText('data: {"type":"error","code":"model_busy","message":"HTTP 429"}\n\n');
  expect(await outcome).toMatchObject({ code: 'model_busy' });
});

test('keep-alive comments do not restart the event timeout', async () => {
  const { stream, outcome } = await openStream();
  await jest.advanceTimersByTimeAsync(EVENT_TIMEOUT_MS - 1000);
  stream.writeText(': ping\n\n');
  await jest.advanceTimersByTimeAsync(1000);
  expect(await outcome).toMatchObject({ code: 'stream_timeout' });
});

test('a line restarts the event timeout', async () => {
  const { stream, outcome } = await openStream();
  await jest.advanceTimersByTimeAsync(EVENT_TIMEOUT_MS - 1000);
  stream.writeLine('First line');
  await jest.advanceTimersByTimeAsync(EVENT_TIMEOUT_MS - 1000);
  stream.writeResult();
  expect(await outcome).toEqual(ANSWER);
});

test('times out when no response headers arrive', async () => {
  const { outcome } = sendTurn(
    (request) =>
      new Promise((_resolve, reject) => request.signal.addEventListener('abort', reject)),
  );
  await jest.advanceTimersByTimeAsync(HEADERS_TIMEOUT_MS);
  expect(await outcome).toMatchObject({ code: 'request_timeout' });
});

test('reports an error page from a proxy as service_unavailable', async () => {
  const { outcome } = sendTurn(async () => new Response('<h1>Bad gateway</h1>', { status: 502 }));
  expect(await outcome).toMatchObject({ code: 'service_unavailable' });
});

test('keeps the wait of a rate-limited response', async () => {
  const body = JSON.stringify({ code: 'rate_limited', message: 'Limit exceeded' });
  const { outcome } = sendTurn(
    async () => new Response(body, { status: 429, headers: { 'Retry-After': '90' } }),
  );
  expect(await outcome).toMatchObject({ details: { retryAfterSeconds: 90 } });
});

test('times out when the body neither yields nor fails', async () => {
  const { outcome } = sendTurn(async () => new Response(new ReadableStream()));
  await jest.advanceTimersByTimeAsync(EVENT_TIMEOUT_MS + 1);
  expect(await outcome).toMatchObject({ code: 'stream_timeout' });
});
