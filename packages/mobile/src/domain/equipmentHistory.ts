import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { isUnsafeRequest } from './safetyFilter';
import { compareByNewest, type Session, type UnitDetails } from './session';
import { getUnitKey } from './units';

export const REPEAT_CALLBACK_DAYS = 30;

/** What was reported at a visit. Refused text is never repeated. */
export function getSymptom(session: Session): string {
  const firstQuestion = session.turns.find((turn) => turn.state !== 'refused')?.question;
  if (firstQuestion !== undefined) return firstQuestion;
  return session.turns.length === 0 && !isUnsafeRequest(session.title) ? session.title : '';
}

function hasNotes(session: Session): boolean {
  return `${session.findings}${session.resolution}`.trim() !== '';
}

/** A fault that was worked on, or any session with notes. A conflict copy is not another visit. */
function isVisit(session: Session): boolean {
  if (session.conflictOfId) return false;
  if (hasNotes(session)) return true;
  const isAnswered = session.turns.some((turn) => turn.state === 'complete');
  return session.kind === 'diagnose' && (isAnswered || session.turns.length === 0);
}

/** The visits to `unit` that began before `before`, newest first. */
export function findEarlierVisits(
  sessions: Iterable<Session>,
  unit: UnitDetails,
  before: Date,
): Session[] {
  const unitKey = getUnitKey(unit);
  if (unitKey === undefined) return [];
  const beforeTimestamp = before.toISOString();
  return [...sessions]
    .filter(
      (session) =>
        session.equipmentType === unit.equipmentType &&
        session.createdAt < beforeTimestamp &&
        getUnitKey(session) === unitKey &&
        isVisit(session),
    )
    .sort(compareByNewest);
}

export function isRepeatCallback(earlierVisits: Session[], date: Date): boolean {
  const lastFault = earlierVisits.find((visit) => visit.kind === 'diagnose');
  if (!lastFault) return false;
  return differenceInCalendarDays(date, lastFault.createdAt) <= REPEAT_CALLBACK_DAYS;
}
