import { buildSession, buildTurn } from '@/testing/sessions';

import { findEarlierVisits, findRecentCallback } from './equipmentHistory';
import type { Session } from './session';

const UNIT = {
  equipmentType: 'elevator',
  siteName: 'Harbor Tower',
  equipmentLabel: 'Car 2',
} as const;

test('matches a unit regardless of case and spacing', () => {
  const visit = buildSession({ siteName: ' harbor  TOWER', equipmentLabel: 'car2' });
  expect(findEarlierVisits([visit], UNIT)).toEqual([visit]);
});

test.each<[string, Partial<Session>]>([
  ['another car', { equipmentLabel: 'Car 12' }],
  ['another equipment type', { equipmentType: 'freight' }],
  ['a conflict copy', { conflictOfId: 'original-id' }],
  ['a calculation without notes', { kind: 'calculate', turns: [buildTurn()] }],
  ['a request that failed', { turns: [buildTurn({ state: 'failed' })] }],
])('does not count %s as a visit', (_description, overrides) => {
  expect(findEarlierVisits([buildSession({ ...UNIT, ...overrides })], UNIT)).toEqual([]);
});

test('a unit without a site has no history', () => {
  const unit = { ...UNIT, siteName: '' };
  expect(findEarlierVisits([buildSession(unit)], unit)).toEqual([]);
});

test('a session is not in its own history', () => {
  const session = buildSession(UNIT);
  expect(findEarlierVisits([session], session, session.createdAt)).toEqual([]);
});

test.each([
  [30, true],
  [31, false],
])('a visit %d days earlier makes a repeat callback: %s', (dayCount, expected) => {
  const visit = buildSession({ createdAt: new Date(2027, 0, 1, 12).toISOString() });
  expect(findRecentCallback([visit], new Date(2027, 0, 1 + dayCount, 12)) !== undefined).toBe(
    expected,
  );
});
