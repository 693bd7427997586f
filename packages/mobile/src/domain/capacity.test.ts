import { buildEvidence, buildSession, buildTurn } from '@/testing/sessions';

import { getEvidenceCapacityError, getTurnCapacityError } from './capacity';

function buildSessionWithTurns(turnCount: number, rawText = '') {
  return buildSession({ turns: Array.from({ length: turnCount }, () => buildTurn({ rawText })) });
}

test('a session takes 50 turns and no more', () => {
  expect(getTurnCapacityError(buildSessionWithTurns(49))).toBeUndefined();
  expect(getTurnCapacityError(buildSessionWithTurns(50))).toContain('limit of 50');
});

test('a session takes 200 evidence items and no more', () => {
  const session = buildSession({ evidence: Array.from({ length: 199 }, () => buildEvidence()) });
  expect(getEvidenceCapacityError(session, 1)).toBeUndefined();
  expect(getEvidenceCapacityError(session, 2)).toContain('limit of 200');
});

test('a session near the request size limit takes no more turns', () => {
  expect(getTurnCapacityError(buildSessionWithTurns(30, '梯'.repeat(20_000)))).toContain(
    'as much text',
  );
});
