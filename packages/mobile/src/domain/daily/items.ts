import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';

import { formatDateKey } from '../dates';
import type { EquipmentType } from '../session';
import fieldNotes from './field-notes.json';
import firstChecks from './first-checks.json';
import safetyLines from './safety-lines.json';

export type DailyType = 'first_check' | 'field_note' | 'safety';

interface DailyContent {
  id: string;
  equipmentType: EquipmentType;
  title: string;
  body: string;
  /** Present on first checks only. */
  answer?: string;
}

export interface DailyItem extends DailyContent {
  /** A date key: the local calendar date as "yyyy-MM-dd". */
  date: string;
  type: DailyType;
}

export const DAILY_TYPE_LABELS: Record<DailyType, string> = {
  first_check: 'First check',
  field_note: 'Field note',
  safety: 'Safety line',
};

// JSON imports widen equipmentType to string; items.test.ts checks the values.
const CONTENT_BY_TYPE = {
  first_check: firstChecks,
  field_note: fieldNotes,
  safety: safetyLines,
} as Record<DailyType, DailyContent[]>;

const TYPE_ROTATION: DailyType[] = ['first_check', 'field_note', 'safety'];
const ROTATION_START_DATE = '2027-01-01';
const PAST_DAY_COUNT = 7;

export function isDateKey(text: string): boolean {
  const date = parseISO(text);
  return isValid(date) && formatDateKey(date) === text;
}

/** Wraps `index` around `entries` in both directions. */
function getCyclicEntry<Entry>(entries: Entry[], index: number): Entry {
  const entry = entries.at(index % entries.length);
  if (entry === undefined) throw new RangeError(`No Daily entry at index ${index}`);
  return entry;
}

/** The item depends only on `dateKey`, so a whole crew gets the same one on the same date. */
export function getDailyItem(dateKey: string): DailyItem {
  const dayIndex = differenceInCalendarDays(parseISO(dateKey), parseISO(ROTATION_START_DATE));
  const type = getCyclicEntry(TYPE_ROTATION, dayIndex);
  const contentIndex = Math.floor(dayIndex / TYPE_ROTATION.length);
  return { ...getCyclicEntry(CONTENT_BY_TYPE[type], contentIndex), type, date: dateKey };
}

/** Returns the items of `todayKey` and the seven days before it, newest first. */
export function listRecentItems(todayKey: string): DailyItem[] {
  return Array.from({ length: PAST_DAY_COUNT + 1 }, (_, dayOffset) =>
    getDailyItem(formatDateKey(subDays(parseISO(todayKey), dayOffset))),
  );
}

/** The line that leads a card: the question of a first check, otherwise the title. */
export function getHeadline({ type, title, body }: DailyItem): string {
  return type === 'first_check' ? body : title;
}

export function getHeading({ type }: DailyItem): string {
  return `Daily · ${DAILY_TYPE_LABELS[type]}`;
}
