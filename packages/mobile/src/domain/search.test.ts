import { buildEvidence, buildSession, buildTurn } from '@/testing/sessions';

import { filterSessions } from './search';

const SESSION = buildSession({
  title: 'Doors won’t close',
  siteName: 'Hôtel Lumière',
  controllerModel: 'Motion 4000',
  findings: 'Bent gib',
  resolution: 'Straightened the panel',
  turns: [buildTurn({ question: 'Reopens at lobby', likelyCause: 'Dirty curtain' })],
  evidence: [
    buildEvidence({ kind: 'measurement', name: 'Supply', value: 24, unit: 'V' }),
    buildEvidence({ note: 'Grit' }),
  ],
});

test.each([
  'doors',
  "won't",
  'HOTEL lumiere',
  '4000',
  'gib',
  'panel',
  'lobby',
  'curtain',
  'supply 24',
  'grit',
  ' gib,  doors ',
])('finds the session by "%s"', (query) => {
  expect(filterSessions([SESSION], query, 'all')).toEqual([SESSION]);
});

test('requires every word', () => {
  expect(filterSessions([SESSION], 'doors handrail', 'all')).toEqual([]);
});

test('treats pattern characters as text', () => {
  expect(filterSessions([SESSION], '.*', 'all')).toEqual([]);
});

test('finds text that an edit added after an earlier search', () => {
  filterSessions([SESSION], 'sill', 'all');
  expect(filterSessions([{ ...SESSION, findings: 'Loose sill' }], 'sill', 'all')).toHaveLength(1);
});

test('filters by status', () => {
  const resolved = buildSession({ status: 'resolved' });
  expect(filterSessions([SESSION, resolved], '', 'resolved')).toEqual([resolved]);
});
