import type { Answer } from '@/domain/session';

export const ANSWER: Answer = {
  refused: false,
  likelyCause: 'The door clutch clips the lock rollers.',
  checks: ['Read the fault log.'],
  followUps: ['Both directions?'],
};

/** One response of POST /ai/turn, written by the test a piece at a time. */
export interface AnswerStream {
  request: Request;
  writeBytes(bytes: Uint8Array): void;
  writeText(text: string): void;
  writeLine(text: string): void;
  writeResult(answer?: Answer): void;
  close(): void;
}

export interface StreamingServer {
  fetch(request: Request): Promise<Response>;
  /** Resolves to the stream of the next request. */
  waitForRequest(): Promise<AnswerStream>;
  requestCount: number;
}

function createAnswerStream(
  request: Request,
  controller: ReadableStreamDefaultController<Uint8Array>,
): AnswerStream {
  const writeText = (text: string): void => controller.enqueue(new TextEncoder().encode(text));
  const writeEvent = (event: object): void => writeText(`data: ${JSON.stringify(event)}\n\n`);
  request.signal.addEventListener('abort', () => controller.error(new Error('Aborted')));
  return {
    request,
    writeBytes: (bytes) => controller.enqueue(bytes),
    writeText,
    writeLine: (text) => writeEvent({ type: 'line', section: 'likelyCause', text }),
    writeResult: (answer = ANSWER) => writeEvent({ type: 'result', answer }),
    close: () => controller.close(),
  };
}

export function createStreamingServer(): StreamingServer {
  let resolveRequest: ((stream: AnswerStream) => void) | undefined;
  const server: StreamingServer = {
    requestCount: 0,
    waitForRequest: () => new Promise((resolve) => (resolveRequest = resolve)),
    fetch: async (request) => {
      server.requestCount += 1;
      const body = new ReadableStream<Uint8Array>({
        start: (controller) => resolveRequest?.(createAnswerStream(request, controller)),
      });
      return new Response(body, { headers: { 'Content-Type': 'text/event-stream' } });
    },
  };
  return server;
}
