import fc from 'fast-check';

import { runInTimeZone, TEST_TIME_ZONES } from '@/testing/timeZone';

import { formatDateKey } from '../dates';
import { formatTimeOfDay } from '../timeOfDay';
import { getDailyItem } from './items';
import { createDailySchedule, type DailyNotification } from './schedule';

const DAY_MS = 86_400_000;

const instants = fc.date({
  min: new Date('2026-01-01'),
  max: new Date('2031-01-01'),
  noInvalidDate: true,
});

function createTimesOfDay(minHour: number) {
  return fc
    .tuple(fc.integer({ min: minHour, max: 23 }), fc.integer({ min: 0, max: 59 }))
    .map((parts) => parts.map((part) => String(part).padStart(2, '0')).join(':'));
}

function assertForAllSchedules(
  predicate: (schedule: DailyNotification[], now: Date, timeOfDay: string) => boolean,
  minHour = 0,
) {
  fc.assert(
    fc.property(
      fc.constantFrom(...TEST_TIME_ZONES),
      instants,
      createTimesOfDay(minHour),
      (timeZone, now, timeOfDay) =>
        runInTimeZone(timeZone, () =>
          predicate(createDailySchedule(timeOfDay, now), now, timeOfDay),
        ),
    ),
    { seed: 4, numRuns: 200 },
  );
}

function listDeliveryTimes(timeZone: string, timeOfDay: string, now: string) {
  return runInTimeZone(timeZone, () => createDailySchedule(timeOfDay, new Date(now))).map(
    ({ timestamp }) => new Date(timestamp).toISOString().slice(0, 16),
  );
}

test('covers 30 consecutive dates', () => {
  assertForAllSchedules((schedule) => {
    const days = schedule.map(({ id }) => Date.parse(id) / DAY_MS);
    return days.length === 30 && days.every((day, index) => day - index === days[0]);
  });
});

test('starts at the next occurrence of the time', () => {
  assertForAllSchedules(([first], now) => {
    const delayHours = ((first?.timestamp ?? 0) - now.getTime()) / 3_600_000;
    return delayHours > 0 && delayHours <= 25;
  });
});

test('delivers each item on its own local date', () => {
  assertForAllSchedules((schedule) =>
    schedule.every(({ id, timestamp }) => formatDateKey(new Date(timestamp)) === id),
  );
});

test('delivers at the chosen local time', () => {
  // Daylight saving skips some times before 03:00.
  const minHour = 3;
  assertForAllSchedules(
    (schedule, _now, timeOfDay) =>
      schedule.every(({ timestamp }) => formatTimeOfDay(new Date(timestamp)) === timeOfDay),
    minHour,
  );
});

test('carries the body of the item and never its answer', () => {
  assertForAllSchedules((schedule) =>
    schedule.every(({ id, title, body }) => {
      const item = getDailyItem(id);
      return body.includes(item.body) && !(item.answer && (title + body).includes(item.answer));
    }),
  );
});

test.each([
  ['starts', '2027-03-13T00:00Z', ['2027-03-13T12:00', '2027-03-14T11:00']],
  ['ends', '2027-11-06T00:00Z', ['2027-11-06T11:00', '2027-11-07T12:00']],
])('keeps 07:00 when daylight saving %s', (_change, now, expected) => {
  expect(listDeliveryTimes('America/New_York', '07:00', now).slice(0, 2)).toEqual(expected);
});

test('delivers a skipped 02:30 at 03:30', () => {
  const [first] = listDeliveryTimes('America/New_York', '02:30', '2027-03-14T05:00Z');

  expect(first).toBe('2027-03-14T07:30');
});

test('does not schedule a repeated 01:30 a second time', () => {
  const [first] = listDeliveryTimes('America/New_York', '01:30', '2027-11-07T06:10Z');

  expect(first).toBe('2027-11-08T06:30');
});

test('follows the device to another time zone', () => {
  const now = '2027-01-10T05:00Z';

  expect(listDeliveryTimes('America/New_York', '07:00', now)[0]).toBe('2027-01-10T12:00');
  expect(listDeliveryTimes('Europe/London', '07:00', now)[0]).toBe('2027-01-10T07:00');
});
