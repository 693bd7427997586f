import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { isUnsafeRequest } from './safetyFilter';
import { compareByNewest, type Session, type UnitDetails } from './session';
import { hasAnswer } from './status';
import { getUnitKey } from './equipmentUnits';

const REPEAT_CALLBACK_DAYS = 30;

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
  return session.kind === 'diagnose' && (hasAnswer(session) || session.turns.length === 0);
}

/** The visits to `unit` that began before `beforeTimestamp`, if given, newest first. */
export function findEarlierVisits(
  sessions: Iterable<Session>,
  unit: UnitDetails,
  beforeTimestamp?: string,
): Session[] {
  const unitKey = getUnitKey(unit);
  if (unitKey === undefined) return [];
  return [...sessions]
    .filter(
      (session) =>
        session.equipmentType === unit.equipmentType &&
        (!beforeTimestamp || session.createdAt < beforeTimestamp) &&
        getUnitKey(session) === unitKey &&
        isVisit(session),
    )
    .sort(compareByNewest);
}

/** The last fault visit, if a visit on `date` follows it closely enough to be a repeat callback. */
export function findRecentCallback(
  earlierVisits: Session[],
  date: Date | string,
): Session | undefined {
  const lastFault = earlierVisits.find((visit) => visit.kind === 'diagnose');
  if (!lastFault) return undefined;
  const isRecent = differenceInCalendarDays(date, lastFault.createdAt) <= REPEAT_CALLBACK_DAYS;
  return isRecent ? lastFault : undefined;
}
