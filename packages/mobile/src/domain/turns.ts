import { getPendingEvidence, isUnsafeEvidence } from './evidence';
import { LIMITS } from './limits';
import { isUnsafeRequest } from './safetyFilter';
import type { Answer, Check, Session, Turn } from './session';
import { markDiagnosed } from './status';
import { truncateText } from './text';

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

/** Appends a refused turn. Pending evidence that passes the filter waits for the next turn. */
export function appendRefusedTurn(session: Session, fields: NewTurn): Session {
  const refusedIndex = session.turns.length;
  const evidence = session.evidence.map((item) =>
    item.turnIndex === refusedIndex && !isUnsafeEvidence(item)
      ? { ...item, turnIndex: refusedIndex + 1 }
      : item,
  );
  return appendTurn({ ...session, evidence }, fields, 'refused');
}

export function updateTurn(session: Session, turnId: string, changes: Partial<Turn>): Session {
  const turns = session.turns.map((turn) => (turn.id === turnId ? { ...turn, ...changes } : turn));
  return { ...session, turns };
}

/** Removes the last turn. Its evidence becomes pending again. */
export function removeLastTurn(session: Session): Session {
  const turns = session.turns.slice(0, -1);
  const evidence = session.evidence.map((item) => ({
    ...item,
    turnIndex: Math.min(item.turnIndex, turns.length),
  }));
  return { ...session, turns, evidence };
}

export function formatRawText(lineTexts: string[]): string {
  return truncateText(lineTexts.join('\n'), LIMITS.RAW_TEXT_LENGTH);
}

export function applyAnswer(
  session: Session,
  turnId: string,
  answer: Answer,
  createId: () => string,
): Session {
  const { refused, checks, ...fields } = answer;
  if (refused) return updateTurn(session, turnId, { state: 'refused', rawText: '' });
  return markDiagnosed(
    updateTurn(session, turnId, {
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
export function hasUnsentWork(session: Session): boolean {
  const lastAnswer = session.turns.findLast((turn) => turn.state === 'complete');
  const doneCheckCount = lastAnswer ? countDoneChecks(lastAnswer) : 0;
  return doneCheckCount > 0 || getPendingEvidence(session).length > 0;
}

/** Everything that the model wrote for `turn`, one line per item. */
export function formatAnswerText(turn: Turn): string {
  const lines = [
    turn.rawText,
    turn.likelyCause,
    turn.safetyNote ?? '',
    turn.calculation?.expression ?? '',
    ...turn.checks.map((check) => check.text),
    ...(turn.alternativeCauses ?? []).flatMap((item) => [item.cause, item.distinguishingSign]),
    ...turn.followUps,
  ];
  return formatRawText(lines.filter(Boolean));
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
