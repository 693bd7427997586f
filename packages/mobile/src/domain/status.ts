import type { Session, SessionStatus } from './session';

export function hasAnswer(session: Session): boolean {
  return session.turns.some((turn) => turn.state === 'complete');
}

function hasResolution(session: Session): boolean {
  return session.resolution.trim() !== '';
}

/** Returns the reason, for the user, why `status` cannot be chosen; undefined when it can. */
export function getStatusError(session: Session, status: SessionStatus): string | undefined {
  if (status === 'resolved' && !hasResolution(session)) {
    return 'Write the resolution first, then mark it Resolved.';
  }
  if (status === 'diagnosed' && !hasAnswer(session) && session.findings.trim() === '') {
    return 'Get a diagnosis or write your findings first, then mark it Diagnosed.';
  }
  return undefined;
}

export function changeStatus(session: Session, status: SessionStatus): Session {
  const isAllowed = getStatusError(session, status) === undefined;
  return isAllowed && status !== session.status ? { ...session, status } : session;
}

/** Sets a resolved session back to `open`. Its resolution text is kept. */
export function reopenSession(session: Session): Session {
  return session.status === 'resolved' ? { ...session, status: 'open' } : session;
}

/** A completed turn makes the session `diagnosed`, whatever its status was. */
export function markDiagnosed(session: Session): Session {
  return { ...session, status: 'diagnosed' };
}

/** Sets the resolution. Clearing it takes a resolved session back to its earlier status. */
export function changeResolution(session: Session, resolution: string): Session {
  const edited = { ...session, resolution };
  if (edited.status !== 'resolved' || hasResolution(edited)) return edited;
  return { ...edited, status: hasAnswer(edited) ? 'diagnosed' : 'open' };
}
