import type { components } from '@/api/generated/schema';

import { LIMITS } from './limits';
import { collapseWhitespace, truncateText } from './text';

type Schemas = components['schemas'];

export type Turn = Schemas['Turn'];
export type Check = Schemas['Check'];
export type CheckResult = NonNullable<Check['result']>;
export type Evidence = Schemas['Evidence'];
export type Answer = Schemas['Answer'];
export type AnswerLine = Schemas['LineEvent'];
export type Calculation = Schemas['Calculation'];
export type MeasurementUnit = NonNullable<Evidence['unit']>;

/** A session as the API sends and receives it. */
export type RemoteSession = Schemas['Session'];
export type EquipmentType = RemoteSession['equipmentType'];
export type RequestKind = RemoteSession['kind'];
export type SessionStatus = RemoteSession['status'];
export type DriveType = NonNullable<RemoteSession['driveType']>;

export type SyncState = 'local' | 'synced' | 'pending' | 'deleted';

/** A session as the device stores it. */
export interface Session extends RemoteSession {
  syncState: SyncState;
  /** False until a signed-out user taps Save to logbook. */
  isInLogbook: boolean;
}

/** The fields that identify and describe one piece of equipment. */
export type UnitDetails = Pick<
  Session,
  'equipmentType' | 'siteName' | 'equipmentLabel' | 'driveType' | 'controllerModel'
>;

export interface NewSession extends UnitDetails {
  kind: RequestKind;
  title: string;
}

function createTitle(text: string): string {
  return truncateText(collapseWhitespace(text), LIMITS.TITLE_LENGTH).trimEnd();
}

export function createSession(id: string, fields: NewSession, now: Date): Session {
  return {
    ...fields,
    id,
    title: createTitle(fields.title),
    status: 'open',
    findings: '',
    resolution: '',
    turns: [],
    evidence: [],
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    syncState: 'local',
    isInLogbook: false,
  };
}

/** The title to show. The stored one is blank while the user rewrites it. */
export function getDisplayTitle(session: Session): string {
  return session.title.trim() || 'Untitled session';
}

export function saveToLogbook(session: Session): Session {
  return session.isInLogbook ? session : { ...session, isInLogbook: true };
}

/** The `updatedAt` of an edit: later than the previous value even if the clock went backward. */
export function getNextUpdatedAt(session: Session, now: Date): string {
  return new Date(Math.max(now.getTime(), Date.parse(session.updatedAt) + 1)).toISOString();
}

/** Erases the content of `session` and keeps what the server needs to confirm the deletion. */
export function createTombstone(session: Session, now: Date): Session {
  const { id, equipmentType, kind, revision } = session;
  return {
    ...createSession(id, { equipmentType, kind, title: '' }, now),
    revision,
    updatedAt: getNextUpdatedAt(session, now),
    syncState: 'deleted',
  };
}

/** Sort order: newest first. */
export function compareByNewest(first: Session, second: Session): number {
  if (first.createdAt === second.createdAt) return 0;
  return first.createdAt < second.createdAt ? 1 : -1;
}
