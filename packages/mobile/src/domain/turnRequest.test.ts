import { buildEvidence, buildSession, buildTurn } from '@/testing/sessions';

import type { Session } from './session';
import { createTurnRequest } from './turnRequest';

function createLastTurnRequest(session: Session, visits: Session[] = []) {
  return createTurnRequest(session, session.turns.at(-1)!, visits);
}

test('carries prior turns with their ticked checks and results', () => {
  const checks = [{ id: '1', text: 'Read the log.', done: true, result: 'abnormal' as const }];
  const session = buildSession({ turns: [buildTurn({ checks }), buildTurn()] });
  expect(createLastTurnRequest(session).priorTurns).toMatchObject([{ index: 0, checks }]);
});

test('omits a refused turn and its evidence', () => {
  const session = buildSession({
    turns: [buildTurn(), buildTurn({ state: 'refused', question: 'REFUSED TEXT' }), buildTurn()],
    evidence: [
      buildEvidence({ turnIndex: 1, note: 'REFUSED TEXT' }),
      buildEvidence({ turnIndex: 2 }),
    ],
  });
  const request = createLastTurnRequest(session);
  expect(JSON.stringify(request)).not.toContain('REFUSED TEXT');
  expect(request.evidence).toHaveLength(1);
});

test('sends the five most recent visits', () => {
  const visits = [...'abcdef'].map((resolution) => buildSession({ resolution }));
  const { equipmentHistory } = createLastTurnRequest(
    buildSession({ turns: [buildTurn()] }),
    visits,
  );
  expect(equipmentHistory?.map(({ resolution }) => resolution)).toEqual([...'abcde']);
});

test('does not send a refused question as the symptom of a visit', () => {
  const visit = buildSession({
    title: 'REFUSED TEXT',
    turns: [buildTurn({ state: 'refused', question: 'REFUSED TEXT' })],
  });
  const request = createLastTurnRequest(buildSession({ turns: [buildTurn()] }), [visit]);
  expect(JSON.stringify(request)).not.toContain('REFUSED TEXT');
});

test('sends the evidence of a failed turn as new', () => {
  const session = buildSession({
    turns: [buildTurn(), buildTurn({ state: 'failed' }), buildTurn({ state: 'streaming' })],
    evidence: [buildEvidence({ turnIndex: 1 })],
  });
  expect(createLastTurnRequest(session).evidence).toMatchObject([{ turnIndex: 2 }]);
});
