import { format } from 'date-fns/format';

import type { components } from '@/api/generated/schema';

import { getSymptom } from './equipmentHistory';
import { LIMITS } from './limits';
import type { Session, Turn } from './session';

export type TurnRequest = components['schemas']['TurnRequest'];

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
    evidence: session.evidence.filter(
      (item) => item.turnIndex <= turn.index && session.turns[item.turnIndex]?.state !== 'refused',
    ),
    equipmentHistory: earlierVisits.slice(0, LIMITS.HISTORY_VISIT_COUNT).map((visit) => ({
      date: format(visit.createdAt, 'yyyy-MM-dd'),
      symptom: getSymptom(visit),
      findings: visit.findings,
      resolution: visit.resolution,
    })),
  };
}
