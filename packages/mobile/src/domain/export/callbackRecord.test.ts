import { buildSession, buildTurn } from '@/testing/sessions';

import { formatCallbackRecord } from './callbackRecord';

test('lists the unit, time, trouble, findings and corrective action', () => {
  const session = buildSession({
    createdAt: new Date(2027, 0, 10, 7, 40).toISOString(),
    siteName: 'Harbor Tower',
    equipmentLabel: 'Car 2',
    turns: [buildTurn({ question: 'Car stalls at 4' })],
    resolution: 'Replaced the guide roller.\n',
  });
  expect(formatCallbackRecord(session).split('\n')).toEqual([
    'Unit: Harbor Tower · Car 2 · Elevator',
    'Date and time: Jan 10, 2027, 7:40 AM',
    'Reported trouble: Car stalls at 4',
    'Findings: None recorded',
    'Corrective action: Replaced the guide roller.',
  ]);
});
