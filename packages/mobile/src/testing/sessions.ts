import { randomUUID } from 'node:crypto';

import { createSession, type Evidence, type Session, type Turn } from '@/domain/session';

const CREATED_AT = '2027-01-10T07:40:00.000Z';

export function buildTurn(overrides: Partial<Turn> = {}): Turn {
  return {
    id: randomUUID(),
    sessionId: randomUUID(),
    index: 0,
    question: 'Car stalls between floors 3 and 4',
    likelyCause: 'The door clutch clips the lock rollers.',
    checks: [{ id: randomUUID(), text: 'Read the fault log.', done: false }],
    followUps: ['Both directions?'],
    rawText: '',
    state: 'complete',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildEvidence(overrides: Partial<Evidence> = {}): Evidence {
  return {
    id: randomUUID(),
    sessionId: randomUUID(),
    turnIndex: 1,
    kind: 'observation',
    note: 'Strike marks on the pickup roller',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** Builds a session, and gives its turns and evidence its ID and the turns their indexes. */
export function buildSession(overrides: Partial<Session> = {}): Session {
  const fields = { equipmentType: 'elevator', kind: 'diagnose', title: 'Car stalls' } as const;
  const session = {
    ...createSession(randomUUID(), fields, new Date(CREATED_AT)),
    isInLogbook: true,
    ...overrides,
  };
  return {
    ...session,
    turns: session.turns.map((turn, index) => ({ ...turn, index, sessionId: session.id })),
    evidence: session.evidence.map((item) => ({ ...item, sessionId: session.id })),
  };
}
