import fc from 'fast-check';

import { buildSession } from '@/testing/sessions';

import { createLogbookRows, listLogbookSessions } from './logbookRows';

const THURSDAY = new Date(2027, 0, 14, 9);
const buildSessionOn = (date: Date) => buildSession({ createdAt: date.toISOString() });

test('names the groups from today back to earlier months', () => {
  const sessions = [14, 13, 11, 5, 1, -3].map((day) => buildSessionOn(new Date(2027, 0, day)));
  expect(createLogbookRows(sessions, THURSDAY).map(({ groupTitle }) => groupTitle)).toEqual([
    'Today',
    'Yesterday',
    'This week',
    'Last week',
    'January 2027',
    'December 2026',
  ]);
});

test('leaves out deleted and unsaved sessions', () => {
  expect(
    listLogbookSessions([
      buildSession({ syncState: 'deleted' }),
      buildSession({ isInLogbook: false }),
    ]),
  ).toEqual([]);
});

test('a session gets the same group with others as it does alone', () => {
  const date = fc.integer({ min: 0, max: 24 * 70 }).map((hour) => new Date(2026, 11, 1, hour));
  fc.assert(
    fc.property(fc.array(date), date, (dates, now) => {
      let title: string | undefined;
      for (const row of createLogbookRows(listLogbookSessions(dates.map(buildSessionOn)), now)) {
        title = row.groupTitle ?? title;
        expect(createLogbookRows([row.session], now)[0]?.groupTitle).toBe(title);
      }
    }),
    { seed: 20270110 },
  );
});
