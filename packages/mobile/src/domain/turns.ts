import { getPendingEvidence, isUnsafeEvidence } from './evidence';
import { isUnsafeRequest } from './safetyFilter';
import type { Answer, Check, Evidence, Session, Turn } from './session';
import { markDiagnosed } from './status';

export interface NewTurn {
  id: string;
  question: string;
  createdAt: string;
}

export function appendTurn(session: Session, fields: NewTurn, state: Turn['state']): Session {
  const turn: Turn = {
    ...fields,
    sessionId: session.id,
    index: session.turns.length,
    likelyCause: '',
    checks: [],
    followUps: [],
    rawText: '',
    state,
  };
  return { ...session, turns: [...session.turns, turn] };
}

/** Whether the safety filter matches `question` or the evidence that would be sent with it. */
export function isUnsafeTurn(session: Session | undefined, question: string): boolean {
  const pendingEvidence = session ? getPendingEvidence(session) : [];
  return isUnsafeRequest(question) || pendingEvidence.some(isUnsafeEvidence);
}

function moveEvidence(
  session: Session,
  turnIndex: number,
  shouldMove: (item: Evidence) => boolean,
): Session {
  const evidence = session.evidence.map((item) =>
    shouldMove(item) ? { ...item, turnIndex } : item,
  );
  return { ...session, evidence };
}

/** Appends a refused turn. Pending evidence that passes the filter waits for the next turn. */
export function appendRefusedTurn(session: Session, fields: NewTurn): Session {
  const index = session.turns.length;
  const isSafeAndPending = (item: Evidence): boolean =>
    item.turnIndex === index && !isUnsafeEvidence(item);
  return appendTurn(moveEvidence(session, index + 1, isSafeAndPending), fields, 'refused');
}

/** Records the server's refusal, whose cause is unknown. Only measurements wait for the next turn. */
function refuseTurn(session: Session, turn: Turn): Session {
  const isMeasurement = (item: Evidence): boolean =>
    item.turnIndex === turn.index && item.kind === 'measurement';
  const moved = moveEvidence(session, turn.index + 1, isMeasurement);
  return updateTurn(moved, turn.id, { state: 'refused', rawText: '' });
}

/** Sets a failed last turn back to `streaming`, with the safe evidence that was added since. */
export function restartTurn(session: Session, turn: Turn): Session {
  const isSafeAndPending = (item: Evidence): boolean =>
    item.turnIndex > turn.index && !isUnsafeEvidence(item);
  return updateTurn(moveEvidence(session, turn.index, isSafeAndPending), turn.id, {
    state: 'streaming',
  });
}

export function updateTurn(session: Session, turnId: string, changes: Partial<Turn>): Session {
  const turns = session.turns.map((turn) => (turn.id === turnId ? { ...turn, ...changes } : turn));
  return { ...session, turns };
}

/** Removes the last turn. Its evidence becomes pending again. */
export function removeLastTurn(session: Session): Session {
  const turns = session.turns.slice(0, -1);
  return moveEvidence({ ...session, turns }, turns.length, (item) => item.turnIndex > turns.length);
}

export function applyAnswer(
  session: Session,
  turn: Turn,
  answer: Answer,
  createId: () => string,
): Session {
  const { refused, checks, ...fields } = answer;
  if (refused) return refuseTurn(session, turn);
  return markDiagnosed(
    updateTurn(session, turn.id, {
      ...fields,
      checks: checks.map((text) => ({ id: createId(), text, done: false })),
      state: 'complete',
      rawText: '',
    }),
  );
}

export function updateCheck(session: Session, turnId: string, changedCheck: Check): Session {
  const checks = session.turns
    .find((turn) => turn.id === turnId)
    ?.checks.map((check) => (check.id === changedCheck.id ? changedCheck : check));
  return checks ? updateTurn(session, turnId, { checks }) : session;
}

export function countDoneChecks(turn: Turn): number {
  return turn.checks.filter((check) => check.done).length;
}

/** Whether the session has evidence or ticked checks that no answer has considered yet. */
export function hasUnsentEvidenceOrChecks(session: Session): boolean {
  const lastAnswer = session.turns.findLast((turn) => turn.state === 'complete');
  const doneCheckCount = lastAnswer ? countDoneChecks(lastAnswer) : 0;
  return doneCheckCount > 0 || getPendingEvidence(session).length > 0;
}

/** A turn that was `streaming` when the app stopped can never complete. */
export function failInterruptedTurn(session: Session): Session {
  const interruptedTurn = session.turns.find((turn) => turn.state === 'streaming');
  return interruptedTurn ? updateTurn(session, interruptedTurn.id, { state: 'failed' }) : session;
}

/** The question that a turn repeats when it only adds evidence. */
export function getCurrentQuestion(session: Session): string | undefined {
  return session.turns.findLast((turn) => turn.state !== 'refused')?.question;
}

/** Whether `turn` repeats an earlier question with new evidence or check results. */
export function isNarrowingTurn(session: Session, turn: Turn): boolean {
  const earlierTurns = session.turns.slice(0, turn.index);
  return getCurrentQuestion({ ...session, turns: earlierTurns }) === turn.question;
}
