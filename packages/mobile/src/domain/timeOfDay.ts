import { format, parse } from 'date-fns';

const TIME_OF_DAY_FORMAT = 'HH:mm';

/** Combines an "HH:mm" time with the local calendar date of `day`. */
export function parseTimeOfDay(timeOfDay: string, day: Date): Date {
  return parse(timeOfDay, TIME_OF_DAY_FORMAT, day);
}

export function formatTimeOfDay(date: Date): string {
  return format(date, TIME_OF_DAY_FORMAT);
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
