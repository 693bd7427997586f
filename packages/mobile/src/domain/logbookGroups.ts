import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { subDays } from 'date-fns/subDays';

import { compareByNewest, type Session } from './session';

export interface SessionGroup {
  title: string;
  data: Session[];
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
export function groupSessionsByDate(sessions: Session[], now: Date): SessionGroup[] {
  const groups: (SessionGroup & Period)[] = [];
  for (const session of sessions) {
    const group = groups.at(-1);
    if (group && session.createdAt >= group.start) group.data.push(session);
    else groups.push({ ...getPeriod(session.createdAt, now), data: [session] });
  }
  return groups;
}
