import { addDays } from 'date-fns/addDays';
import fc from 'fast-check';

import { runInTimeZone, TEST_TIME_ZONES } from '@/testing/timeZone';

import { formatDateKey } from '../dates';
import { EQUIPMENT_LABELS } from '../labels';
import { isUnsafeRequest } from '../safetyFilter';
import { getDailyItem, isDateKey, listRecentItems } from './items';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 50 };
const instants = fc.date({
  min: new Date('2020-01-01'),
  max: new Date('2040-01-01'),
  noInvalidDate: true,
});
const timeZones = fc.constantFrom(...TEST_TIME_ZONES);

function listItemsFrom(start: Date, timeZone = 'UTC') {
  return runInTimeZone(timeZone, () =>
    Array.from({ length: 120 }, (_, index) => getDailyItem(formatDateKey(addDays(start, index)))),
  );
}

describe('content', () => {
  const items = listItemsFrom(new Date('2027-01-01'));

  test.each(['field_note', 'first_check', 'safety'])('has 40 %s items', (type) => {
    expect(items.filter((item) => item.type === type)).toHaveLength(40);
  });

  test.each(['field_note', 'first_check', 'safety'])('%s covers all equipment types', (type) => {
    const typeItems = items.filter((item) => item.type === type);

    expect(new Set(typeItems.map((item) => item.equipmentType))).toEqual(
      new Set(Object.keys(EQUIPMENT_LABELS)),
    );
  });

  test('has an answer on every first check and on no other item', () => {
    expect(items.filter((item) => !!item.answer !== (item.type === 'first_check'))).toEqual([]);
  });

  test('has titles and questions short enough for a card', () => {
    expect(
      items.filter(({ title, body, answer }) => title.length > 50 || (answer && body.length > 90)),
    ).toEqual([]);
  });

  test('has no character that an Android notification would parse as HTML', () => {
    expect(items.filter(({ title, body }) => /[<>&]/.test(title + body))).toEqual([]);
  });

  test('passes the safety filter', () => {
    expect(
      items.filter(({ title, body, answer = '' }) => [title, body, answer].some(isUnsafeRequest)),
    ).toEqual([]);
  });
});

describe('selection', () => {
  test('repeats no item within 120 days', () => {
    fc.assert(
      fc.property(instants, timeZones, (start, timeZone) => {
        expect(new Set(listItemsFrom(start, timeZone).map(({ id }) => id)).size).toBe(120);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('shows all three types in any three consecutive days', () => {
    fc.assert(
      fc.property(instants, timeZones, (start, timeZone) => {
        const types = listItemsFrom(start, timeZone).map(({ type }) => type);
        return types
          .slice(2)
          .every((_, index) => new Set(types.slice(index, index + 3)).size === 3);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('gives a date the same item in every time zone', () => {
    fc.assert(
      fc.property(instants, timeZones, (instant, timeZone) => {
        const getItem = () => getDailyItem(instant.toISOString().slice(0, 10));
        expect(runInTimeZone(timeZone, getItem)).toEqual(runInTimeZone('UTC', getItem));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    ['Pacific/Kiritimati', '2027-01-11'],
    ['Europe/London', '2027-01-10'],
    ['Pacific/Pago_Pago', '2027-01-09'],
  ])('uses the local date in %s', (timeZone, expected) => {
    const instant = new Date('2027-01-10T10:30:00Z');

    expect(runInTimeZone(timeZone, () => formatDateKey(instant))).toBe(expected);
  });

  test('lists today and the past week, newest first', () => {
    expect(listRecentItems('2027-03-02').map(({ date }) => date.slice(5))).toEqual(
      '03-02 03-01 02-28 02-27 02-26 02-25 02-24 02-23'.split(' '),
    );
  });
});

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-1-5', false],
  ['2027-01-10T07:00', false],
  ['today', false],
  ['', false],
])('isDateKey(%j) is %s', (text, expected) => {
  expect(isDateKey(text)).toBe(expected);
});
