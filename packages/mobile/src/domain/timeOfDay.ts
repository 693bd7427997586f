import { format } from 'date-fns/format';
import { set } from 'date-fns/set';

/** Combines an "HH:mm" time with the local calendar date of `day`. */
export function parseTimeOfDay(timeOfDay: string, day: Date): Date {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  return set(day, { hours, minutes, seconds: 0, milliseconds: 0 });
}

export function formatTimeOfDay(date: Date): string {
  return format(date, 'HH:mm');
}

/** Uses 15 January, because on the day that daylight saving starts some times do not exist. */
export function createTimeOnlyDate(timeOfDay: string): Date {
  return parseTimeOfDay(timeOfDay, new Date(new Date().getFullYear(), 0, 15));
}

/** Formats an "HH:mm" time for the device's locale, such as "7:00 AM". */
export function localizeTimeOfDay(timeOfDay: string): string {
  return createTimeOnlyDate(timeOfDay).toLocaleTimeString([], {
    hour: 'numeric',
    minute: '2-digit',
  });
}
