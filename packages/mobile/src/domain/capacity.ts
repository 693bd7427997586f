import { LIMITS } from './limits';
import type { Session } from './session';

/** Room in a request body for the longest answer and notes that may still be added. */
const RESERVED_BYTES = 400_000;

function getSizeError(session: Session): string | undefined {
  const byteCount = new TextEncoder().encode(JSON.stringify(session)).length;
  if (byteCount <= LIMITS.JSON_BODY_BYTES - RESERVED_BYTES) return undefined;
  return 'This session holds as much text as it can. Start a new one from the Console.';
}

/** Returns the reason, for the user, why `session` cannot take another turn. */
export function getTurnCapacityError(session: Session): string | undefined {
  if (session.turns.length < LIMITS.TURN_COUNT) return getSizeError(session);
  return `This session has reached its limit of ${LIMITS.TURN_COUNT} answers. Start a new one from the Console.`;
}

/** Returns the reason, for the user, why `session` cannot take `count` more items of evidence. */
export function getEvidenceCapacityError(session: Session, count: number): string | undefined {
  if (session.evidence.length + count <= LIMITS.EVIDENCE_COUNT) return getSizeError(session);
  return `This session has reached its limit of ${LIMITS.EVIDENCE_COUNT} pieces of evidence. Start a new one from the Console.`;
}
