import { getPendingEvidence, getTurnEvidence } from './evidence';
import type { Evidence, Session, Turn } from './session';
import { isNarrowingTurn } from './turns';

export type TimelineEntry =
  | { type: 'turn'; id: string; turn: Turn; title: string }
  | { type: 'evidence'; id: string; evidence: Evidence };

function createEvidenceEntry(evidence: Evidence): TimelineEntry {
  return { type: 'evidence', id: evidence.id, evidence };
}

function getTurnTitle(session: Session, turn: Turn): string {
  if (!isNarrowingTurn(session, turn)) return turn.question;
  return turn.state === 'complete' ? 'Narrowed answer' : 'Request to narrow the answer';
}

/** Turns and evidence in the order they happened: each item before the turn it was sent with. */
export function createTimeline(session: Session): TimelineEntry[] {
  return [
    ...session.turns.flatMap((turn): TimelineEntry[] => [
      ...getTurnEvidence(session, turn.index).map(createEvidenceEntry),
      { type: 'turn', id: turn.id, turn, title: getTurnTitle(session, turn) },
    ]),
    ...getPendingEvidence(session).map(createEvidenceEntry),
  ];
}
