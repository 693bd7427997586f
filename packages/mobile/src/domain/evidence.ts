import { LIMITS } from './limits';
import { parseMeasurementValue } from './measurementValue';
import { isUnsafeRequest } from './safetyFilter';
import type { Evidence, MeasurementUnit, Session } from './session';
import { collapseWhitespace, getLengthError } from './text';

export const COMMON_UNITS = [
  'V',
  'A',
  'Ω',
  'm/s',
  'ft/min',
  'mm',
  'in',
  'kg',
  'lb',
  'Hz',
  '°C',
] as const satisfies MeasurementUnit[];

export const MEASUREMENT_UNITS = [
  ...COMMON_UNITS,
  'psi',
  'bar',
  'rpm',
  '°F',
  'kΩ',
  'MΩ',
  'mA',
  's',
  '%',
] as const satisfies MeasurementUnit[];

/** The Add evidence form, as typed. */
export interface EvidenceDraft {
  kind: Evidence['kind'];
  note: string;
  name: string;
  valueText: string;
  unit: MeasurementUnit | null;
  /** The follow-up question that the entry answers. */
  followUpQuestion: string | null;
}

export const EMPTY_EVIDENCE_DRAFT: EvidenceDraft = {
  kind: 'observation',
  note: '',
  name: '',
  valueText: '',
  unit: null,
  followUpQuestion: null,
};

export type EvidenceErrors = Partial<Record<'note' | 'name' | 'valueText' | 'unit', string>>;
export type EvidenceContent = Omit<Evidence, 'id' | 'sessionId' | 'turnIndex' | 'createdAt'>;

type ParsedEvidence =
  { content: EvidenceContent; errors?: never } | { content?: never; errors: EvidenceErrors };

function parseObservation(draft: EvidenceDraft): ParsedEvidence {
  const { followUpQuestion } = draft;
  const note = draft.note.trim();
  const error = note ? getLengthError(note, LIMITS.OBSERVATION_LENGTH) : 'Write what you noticed.';
  return error
    ? { errors: { note: error } }
    : { content: { kind: 'observation', note, followUpQuestion } };
}

function parseMeasurement(draft: EvidenceDraft): ParsedEvidence {
  const { unit, followUpQuestion } = draft;
  const name = collapseWhitespace(draft.name);
  const nameError = name ? getLengthError(name, LIMITS.LABEL_LENGTH) : 'Name what you measured.';
  const { value, error } = parseMeasurementValue(draft.valueText);
  if (nameError || value === undefined || !unit) {
    return {
      errors: { name: nameError, valueText: error, unit: unit ? undefined : 'Pick a unit.' },
    };
  }
  return { content: { kind: 'measurement', name, value, unit, followUpQuestion } };
}

/** Validates the fields of the draft's current kind. */
export function parseEvidenceDraft(draft: EvidenceDraft): ParsedEvidence {
  return draft.kind === 'observation' ? parseObservation(draft) : parseMeasurement(draft);
}

/** The form filled in with `item`, for editing. */
export function createEvidenceDraft(item: Evidence): EvidenceDraft {
  return {
    kind: item.kind,
    note: item.note ?? '',
    name: item.name ?? '',
    valueText: item.value?.toString() ?? '',
    unit: item.unit ?? null,
    followUpQuestion: item.followUpQuestion ?? null,
  };
}

/** The kinds for which `draft` has typed text. */
export function getFilledKinds(draft: EvidenceDraft): Evidence['kind'][] {
  const filledKinds: Evidence['kind'][] = [];
  if (draft.note.trim()) filledKinds.push('observation');
  if (draft.name.trim() || draft.valueText.trim()) filledKinds.push('measurement');
  return filledKinds;
}

/** Evidence that is saved and not yet sent. */
export function getPendingEvidence(session: Session): Evidence[] {
  return session.evidence.filter((item) => item.turnIndex >= session.turns.length);
}

export function getTurnEvidence(session: Session, turnIndex: number): Evidence[] {
  return session.evidence.filter((item) => item.turnIndex === turnIndex);
}

export function appendEvidence(
  session: Session,
  id: string,
  content: EvidenceContent,
  now: Date,
): Session {
  const item: Evidence = {
    ...content,
    id,
    sessionId: session.id,
    turnIndex: session.turns.length,
    createdAt: now.toISOString(),
  };
  return { ...session, evidence: [...session.evidence, item] };
}

export function removeEvidence(session: Session, evidenceId: string): Session {
  return { ...session, evidence: session.evidence.filter((item) => item.id !== evidenceId) };
}

export function isUnsafeEvidence(item: Evidence): boolean {
  return isUnsafeRequest(item.note ?? '') || isUnsafeRequest(item.name ?? '');
}

/** The label of an evidence item: the measured quantity, the question answered, or its kind. */
export function getEvidenceTitle(item: Evidence): string {
  return item.name ?? item.followUpQuestion ?? 'Observation';
}

/** The content of an evidence item: "1.5 mm", or the observation's note. */
export function formatEvidenceValue(item: Evidence): string {
  if (item.kind === 'observation') return item.note ?? '';
  return `${Number(item.value?.toPrecision(10))} ${item.unit}`;
}
