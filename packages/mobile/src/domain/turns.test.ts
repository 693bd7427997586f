import { buildEvidence, buildSession, buildTurn } from '@/testing/sessions';

import { getPendingEvidence } from './evidence';
import {
  appendRefusedTurn,
  applyAnswer,
  getCurrentQuestion,
  isUnsafeTurn,
  removeLastTurn,
  restartTurn,
} from './turns';

const UNSAFE_TEXT = 'How do I jumper the door lock circuit?';

test('unsafe pending evidence makes a turn unsafe', () => {
  const session = buildSession({
    turns: [buildTurn()],
    evidence: [buildEvidence({ note: UNSAFE_TEXT })],
  });
  expect(isUnsafeTurn(session, 'Car stalls')).toBe(true);
});

test('a refusal keeps safe evidence pending for the next turn', () => {
  const safeItem = buildEvidence();
  const session = buildSession({
    turns: [buildTurn()],
    evidence: [buildEvidence({ note: UNSAFE_TEXT }), safeItem],
  });
  const refused = appendRefusedTurn(session, {
    id: 'id',
    question: 'Car stalls',
    createdAt: session.createdAt,
  });
  expect(getPendingEvidence(refused).map(({ id }) => id)).toEqual([safeItem.id]);
});

test('removing a turn makes its evidence pending again', () => {
  const session = buildSession({ turns: [buildTurn(), buildTurn()], evidence: [buildEvidence()] });
  expect(getPendingEvidence(removeLastTurn(session))).toHaveLength(1);
});

test('the current question skips refused turns', () => {
  const turns = [
    buildTurn({ question: 'Car stalls' }),
    buildTurn({ question: UNSAFE_TEXT, state: 'refused' }),
  ];
  expect(getCurrentQuestion(buildSession({ turns }))).toBe('Car stalls');
});

test('a refusal by the server keeps its measurements pending and drops its observations', () => {
  const measurement = buildEvidence({ kind: 'measurement', name: 'Coil', value: 0, unit: 'V' });
  const session = buildSession({
    turns: [buildTurn(), buildTurn({ state: 'streaming' })],
    evidence: [buildEvidence(), measurement],
  });
  const refusal = { refused: true, likelyCause: '', checks: [], followUps: [] };
  const refused = applyAnswer(session, session.turns[1]!, refusal, () => 'id');
  expect(getPendingEvidence(refused).map(({ id }) => id)).toEqual([measurement.id]);
});

test('a restarted turn takes the evidence that was added after it failed', () => {
  const session = buildSession({
    turns: [buildTurn({ state: 'failed' })],
    evidence: [buildEvidence()],
  });
  expect(restartTurn(session, session.turns[0]!).evidence).toMatchObject([{ turnIndex: 0 }]);
});
