import * as Sentry from '@sentry/react-native';

import { createDeviceErrorReporter, type ErrorReporter } from './errorReporter';

// The real SDK runs in these tests. Only fetch, which its transport calls, is replaced.
const DSN = 'https://publickey@sentry.invalid/1';
const QUESTION = 'Zebrawood Tower car stalls\nat quartzite lobby (ninth landing:12:34)';
const QUESTION_WORDS = /zebrawood|stalls|quartzite|lobby|ninth|landing/i;

const fetchMock = jest.fn<Promise<unknown>, [string, { body: string }]>();
let reporter: ErrorReporter;

async function getSentText() {
  await Sentry.getClient()?.flush(1000);
  return fetchMock.mock.calls.map(([url, { body }]) => `${url}\n${body}`).join('\n');
}

async function getSentEvents(): Promise<Sentry.Event[]> {
  const lines = (await getSentText()).split('\n');
  return lines.filter((line) => line.includes('"exception"')).map((line) => JSON.parse(line));
}

beforeAll(() => {
  // Under __DEV__, the SDK asks the Metro server to symbolicate each event.
  Object.assign(globalThis, { __DEV__: false, fetch: fetchMock });
  ErrorUtils.setGlobalHandler(jest.fn());
  reporter = createDeviceErrorReporter(DSN);
});

beforeEach(() => {
  fetchMock.mockReset().mockResolvedValue({ status: 200, headers: new Map() });
});

test('sends the error class and the stack frames', async () => {
  function parseAnswer() {
    return new RangeError(QUESTION);
  }
  reporter.reportError(parseAnswer());

  const [event] = await getSentEvents();

  const exception = event?.exception?.values?.[0];
  expect(exception?.type).toBe('RangeError');
  expect(exception?.stacktrace?.frames?.at(-1)?.function).toBe('parseAnswer');
});

// Sentry discards consecutive identical events, so the two frameless cases are not adjacent.
test.each([
  ['a thrown string', () => QUESTION],
  ['the message', () => new Error(`Invalid question: ${QUESTION}`)],
  ['a cause', () => new Error('Request failed', { cause: new Error(QUESTION) })],
  ['a property', () => Object.assign(new Error('Save failed'), { question: QUESTION })],
  ['a thrown object', () => ({ name: QUESTION, message: QUESTION, [QUESTION]: QUESTION })],
])('sends none of a question contained in %s', async (_location, createError) => {
  reporter.reportError(createError());

  expect(await getSentEvents()).toHaveLength(1);
  expect(await getSentText()).not.toMatch(QUESTION_WORDS);
});

test('sends none of a question contained in breadcrumbs or scope data', async () => {
  Sentry.addBreadcrumb({ message: QUESTION });
  Sentry.setExtra('question', QUESTION);
  Sentry.setContext('draft', { question: QUESTION });
  reporter.reportError(new SyntaxError('Render failed'));

  expect(await getSentEvents()).toHaveLength(1);
  expect(await getSentText()).not.toMatch(QUESTION_WORDS);
});

test('reports a fatal uncaught error as unhandled, without its message', async () => {
  await ErrorUtils.getGlobalHandler()(new TypeError(QUESTION), true);

  const [event] = await getSentEvents();

  expect(event?.exception?.values?.[0]).toMatchObject({
    type: 'TypeError',
    mechanism: { handled: false },
  });
  expect(await getSentText()).not.toMatch(QUESTION_WORDS);
});

test('drops an event when Sentry is unreachable', async () => {
  fetchMock.mockRejectedValueOnce(new TypeError('Network request failed'));
  reporter.reportError(new EvalError('While offline'));
  await getSentText();

  reporter.reportError(new URIError('After reconnecting'));

  const attemptedTypes = (await getSentEvents()).map(
    ({ exception }) => exception?.values?.[0]?.type,
  );
  expect(attemptedTypes).toEqual(['EvalError', 'URIError']);
});

test('sends nothing without a DSN', async () => {
  createDeviceErrorReporter('').reportError(new Error('Render failed'));

  expect(await getSentText()).toBe('');
  reporter = createDeviceErrorReporter(DSN);
});
