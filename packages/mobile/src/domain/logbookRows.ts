import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { subDays } from 'date-fns/subDays';

import { compareByNewest, type Session } from './session';

export interface LogbookRow {
  session: Session;
  /** Set on the first row of each date group. */
  groupTitle?: string;
}

interface Period {
  title: string;
  start: string;
}

/** The sessions that the Logbook shows, newest first. */
export function listLogbookSessions(sessions: Iterable<Session>): Session[] {
  return [...sessions]
    .filter((session) => session.isInLogbook && session.syncState !== 'deleted')
    .sort(compareByNewest);
}

function getPeriod(timestamp: string, now: Date): Period {
  const recentPeriods = [
    { title: 'Today', start: startOfDay(now).toISOString() },
    { title: 'Yesterday', start: startOfDay(subDays(now, 1)).toISOString() },
    { title: 'This week', start: startOfWeek(now).toISOString() },
    { title: 'Last week', start: startOfWeek(subDays(now, 7)).toISOString() },
  ];
  return (
    recentPeriods.find(({ start }) => timestamp >= start) ?? {
      title: format(timestamp, 'MMMM yyyy'),
      start: startOfMonth(timestamp).toISOString(),
    }
  );
}

/** Groups `sessions`, which are newest first. Dates are computed once a group, not once a session. */
export function createLogbookRows(sessions: Session[], now: Date): LogbookRow[] {
  let period: Period | undefined;
  return sessions.map((session) => {
    if (period && session.createdAt >= period.start) return { session };
    period = getPeriod(session.createdAt, now);
    return { session, groupTitle: period.title };
  });
}
