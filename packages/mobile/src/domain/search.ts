import { formatEvidenceValue } from './evidence';
import { DRIVE_LABELS, EQUIPMENT_LABELS } from './labels';
import type { Session, SessionStatus } from './session';
import { foldText } from './text';

export type StatusFilter = SessionStatus | 'all';

// Sessions are immutable, so an edit replaces the key and the stale text is collected.
const searchTextCache = new WeakMap<Session, string>();

/** Folds typographic quotes too, because iOS types them in place of straight ones. */
function normalizeForSearch(text: string): string {
  return foldText(text).replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}

/** The searchable text of `session`, computed once for each version of it. */
export function getSearchText(session: Session): string {
  let text = searchTextCache.get(session);
  if (text === undefined) {
    const fields = new Set([
      session.title,
      EQUIPMENT_LABELS[session.equipmentType],
      session.siteName,
      session.equipmentLabel,
      session.driveType && DRIVE_LABELS[session.driveType],
      session.controllerModel,
      session.findings,
      session.resolution,
      ...session.turns.flatMap((turn) => [
        turn.question,
        turn.likelyCause,
        ...(turn.alternativeCauses ?? []).map(({ cause }) => cause),
      ]),
      ...session.evidence.flatMap((item) => [item.name, formatEvidenceValue(item)]),
    ]);
    text = normalizeForSearch([...fields].join('\n'));
    searchTextCache.set(session, text);
  }
  return text;
}

/** The sessions with `status` that contain every word of `query`, in any order. */
export function filterSessions(
  sessions: Session[],
  query: string,
  status: StatusFilter,
): Session[] {
  const words = normalizeForSearch(query)
    .split(/[\s,;]+/)
    .filter(Boolean);
  return sessions.filter(
    (session) =>
      (status === 'all' || session.status === status) &&
      words.every((word) => getSearchText(session).includes(word)),
  );
}
