import { addDays } from 'date-fns/addDays';

import { formatDateKey } from '../dates';
import { parseTimeOfDay } from '../timeOfDay';
import { getDailyItem, getHeading } from './items';

/** Below the limits on pending notifications: 50 on Android and 64 on iOS. */
const SCHEDULED_DAY_COUNT = 30;

export interface DailyNotification {
  /** The item's date key. */
  id: string;
  title: string;
  body: string;
  /** Delivery time in epoch milliseconds. */
  timestamp: number;
}

function createNotification(day: Date, timeOfDay: string): DailyNotification {
  const item = getDailyItem(formatDateKey(day));
  return {
    id: item.date,
    title: getHeading(item),
    body: item.type === 'first_check' ? item.body : `${item.title}. ${item.body}`,
    timestamp: parseTimeOfDay(timeOfDay, day).getTime(),
  };
}

/**
 * Returns the next 30 notifications after `now`. Each time is computed on its own calendar date,
 * because a repeating trigger adds 24 hours and drifts when daylight saving starts or ends.
 */
export function createDailySchedule(timeOfDay: string, now: Date): DailyNotification[] {
  const firstDayOffset = parseTimeOfDay(timeOfDay, now) > now ? 0 : 1;
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, index) =>
    createNotification(addDays(now, firstDayOffset + index), timeOfDay),
  );
}
