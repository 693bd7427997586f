import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** "Jan 6", with the year when it is not the current one. */
export function formatDate(timestamp: string, now = new Date()): string {
  return format(timestamp, isSameYear(timestamp, now) ? 'MMM d' : 'MMM d, yyyy');
}

/** "Jan 10, 2027, 7:40 AM" */
export function formatDateTime(timestamp: string | Date): string {
  return format(timestamp, 'MMM d, yyyy, h:mm a');
}

/** The time for a session of today, otherwise the date. */
export function formatListDate(timestamp: string, now = new Date()): string {
  const isToday = differenceInCalendarDays(now, timestamp) === 0;
  return isToday ? format(timestamp, 'h:mm a') : formatDate(timestamp, now);
}

/** The local calendar date: "2027-01-10". */
export function formatDateKey(date: string | Date): string {
  return format(date, 'yyyy-MM-dd');
}
