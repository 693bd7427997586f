import type { components } from '@/api/generated/schema';

import { formatDateKey } from './dates';
import { getSymptom } from './equipmentHistory';
import { LIMITS } from './limits';
import type { Evidence, Session, Turn } from './session';

export type TurnRequest = components['schemas']['TurnRequest'];

/** The evidence up to `turn`. What only a failed turn has carried is sent as new again. */
function listContextEvidence(session: Session, turn: Turn): Evidence[] {
  const lastAnswerIndex = session.turns.findLastIndex(({ state }) => state === 'complete');
  return session.evidence
    .filter(
      (item) => item.turnIndex <= turn.index && session.turns[item.turnIndex]?.state !== 'refused',
    )
    .map((item) => (item.turnIndex > lastAnswerIndex ? { ...item, turnIndex: turn.index } : item));
}

/** Builds the request for `turn`. Refused turns and their evidence are never sent. */
export function createTurnRequest(
  session: Session,
  turn: Turn,
  earlierVisits: Session[],
): TurnRequest {
  return {
    turnId: turn.id,
    equipmentType: session.equipmentType,
    kind: session.kind,
    question: turn.question,
    driveType: session.driveType,
    controllerModel: session.controllerModel?.trim() || null,
    priorTurns: session.turns
      .slice(0, turn.index)
      .filter((priorTurn) => priorTurn.state === 'complete' || priorTurn.state === 'failed')
      .map(({ index, question, likelyCause, checks, followUps, calculation }) => ({
        index,
        question,
        likelyCause,
        checks,
        followUps,
        calculation,
      })),
    evidence: listContextEvidence(session, turn),
    equipmentHistory: earlierVisits.slice(0, LIMITS.HISTORY_VISIT_COUNT).map((visit) => ({
      date: formatDateKey(visit.createdAt),
      symptom: getSymptom(visit),
      findings: visit.findings,
      resolution: visit.resolution,
    })),
  };
}
