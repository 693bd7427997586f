import { buildSession } from '@/testing/sessions';

import { listKnownUnits, suggestUnits } from './equipmentUnits';

const CAR_2 = {
  equipmentType: 'elevator',
  siteName: 'Harbor Tower',
  equipmentLabel: 'Car 2',
} as const;

test('a known unit keeps details that only an older visit recorded', () => {
  const olderVisit = buildSession({
    ...CAR_2,
    driveType: 'hydraulic',
    createdAt: '2026-01-01T00:00:00.000Z',
  });
  expect(listKnownUnits([olderVisit, buildSession(CAR_2)])).toMatchObject([
    { driveType: 'hydraulic' },
  ]);
});

test('suggests the units whose site contains the typed text', () => {
  const knownUnits = [CAR_2, { ...CAR_2, siteName: 'Union Station' }];
  expect(suggestUnits(knownUnits, { equipmentType: 'elevator', siteName: 'BOR  tow' })).toEqual([
    CAR_2,
  ]);
});

test('suggests nothing once the form holds a known unit', () => {
  expect(suggestUnits([CAR_2], CAR_2)).toEqual([]);
});
