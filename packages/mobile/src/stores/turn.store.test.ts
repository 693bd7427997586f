import { waitFor } from '@testing-library/react-native';

import { ANSWER, createStreamingServer } from '@/testing/answerStream';
import { loadTestDevice } from '@/testing/device';

const QUESTION = 'Car stalls between floors 3 and 4';
const FIELDS = { equipmentType: 'elevator', kind: 'diagnose' } as const;

async function startSession() {
  const server = createStreamingServer();
  const device = await loadTestDevice({ fetch: server.fetch });
  const { turn, logbook, drafts } = device.stores;
  drafts.getState().updateConsole({ question: QUESTION });
  const nextStream = server.waitForRequest();
  const sessionId = turn.getState().startSession(FIELDS, QUESTION);
  return {
    ...device.stores,
    keyValueStorage: device.keyValueStorage,
    server,
    sessionId,
    stream: await nextStream,
    getSession: () => logbook.getState().sessions.get(sessionId),
    waitForEnd: () => waitFor(() => expect(turn.getState().activeSessionId).toBeNull()),
  };
}

async function completeSession() {
  const context = await startSession();
  context.stream.writeResult();
  await context.waitForEnd();
  return context;
}

async function failSession() {
  const context = await startSession();
  context.stream.writeLine('Partial cause');
  context.stream.close();
  await context.waitForEnd();
  return context;
}

test('a session is open while its first turn streams', async () => {
  const { getSession, turn } = await startSession();
  expect(getSession()).toMatchObject({ status: 'open', turns: [{ state: 'streaming' }] });
  turn.getState().cancelTurn();
});

test('a completed turn makes the session diagnosed', async () => {
  const { getSession } = await completeSession();
  expect(getSession()).toMatchObject({
    status: 'diagnosed',
    turns: [{ state: 'complete', likelyCause: ANSWER.likelyCause, checks: [{ done: false }] }],
  });
});

test('a completed turn uses the free diagnosis', async () => {
  const { account } = await completeSession();
  expect(account.getState().freeDiagnosisUsed).toBe(true);
});

test('a completed turn clears the Console', async () => {
  const { drafts } = await completeSession();
  expect(drafts.getState().question).toBe('');
});

test('a failed turn keeps its partial text', async () => {
  const { getSession } = await failSession();
  expect(getSession()?.turns).toMatchObject([{ state: 'failed', rawText: 'Partial cause' }]);
});

test('a failed turn leaves the free diagnosis unused', async () => {
  const { account } = await failSession();
  expect(account.getState().freeDiagnosisUsed).toBe(false);
});

test('a refusal by the server leaves the free diagnosis unused', async () => {
  const { stream, waitForEnd, account, getSession } = await startSession();
  stream.writeResult({ refused: true, likelyCause: '', checks: [], followUps: [] });
  await waitForEnd();
  expect(getSession()?.turns).toMatchObject([{ state: 'refused' }]);
  expect(account.getState().freeDiagnosisUsed).toBe(false);
});

test('an unsafe question is refused without a request', async () => {
  const { turn, server, sessionId, getSession } = await completeSession();
  turn.getState().startTurn(sessionId, 'How do I jumper the door lock circuit?');
  expect(getSession()?.turns[1]?.state).toBe('refused');
  expect(turn.getState().activeSessionId).toBeNull();
  expect(server.requestCount).toBe(1);
});

test('cancelling aborts the request', async () => {
  const { turn, stream } = await startSession();
  turn.getState().cancelTurn();
  expect(stream.request.signal.aborted).toBe(true);
});

test('cancelling the first turn discards the session and keeps the Console text', async () => {
  const { turn, getSession, drafts } = await startSession();
  turn.getState().cancelTurn();
  expect(getSession()).toBeUndefined();
  expect(drafts.getState().question).toBe(QUESTION);
});

test('cancelling a later turn discards only that turn', async () => {
  const { turn, sessionId, getSession } = await completeSession();
  turn.getState().startTurn(sessionId, 'What about the selector?');
  turn.getState().cancelTurn();
  expect(getSession()?.turns).toMatchObject([{ question: QUESTION }]);
});

test('cancelling a retry restores the failed turn', async () => {
  const { turn, sessionId, getSession } = await failSession();
  turn.getState().retryTurn(sessionId);
  turn.getState().cancelTurn();
  expect(getSession()?.turns).toMatchObject([{ state: 'failed', rawText: 'Partial cause' }]);
});

test('a retry completes the same turn', async () => {
  const { turn, server, sessionId, getSession, waitForEnd } = await failSession();
  const nextStream = server.waitForRequest();
  turn.getState().retryTurn(sessionId);
  (await nextStream).writeResult();
  await waitForEnd();
  expect(getSession()?.turns).toMatchObject([{ state: 'complete', rawText: '' }]);
});

test('a turn that was streaming when the app stopped is failed at launch, with its text', async () => {
  const { stream, storage, keyValueStorage, sessionId, turn } = await startSession();
  stream.writeLine('Partial cause');
  await waitFor(() => expect(turn.getState().lines).toHaveLength(1));
  await storage.getState().flushWrites();

  const { stores } = await loadTestDevice({ keyValueStorage });

  const turns = stores.logbook.getState().sessions.get(sessionId)?.turns;
  expect(turns).toMatchObject([{ state: 'failed', rawText: 'Partial cause' }]);
  turn.getState().cancelTurn();
});

test('a 402 from the server ends the free entitlement', async () => {
  const body = JSON.stringify({ code: 'payment_required', message: 'No free turn left' });
  const { stores } = await loadTestDevice({
    fetch: async () => new Response(body, { status: 402 }),
  });
  stores.turn.getState().startSession(FIELDS, QUESTION);
  await waitFor(() => expect(stores.account.getState().freeDiagnosisUsed).toBe(true));
});
