import { buildSession, buildTurn } from '@/testing/sessions';

import { changeResolution, changeStatus, getStatusError, reopenSession } from './status';

test('a session without a resolution cannot be resolved', () => {
  const session = buildSession({ resolution: ' \n' });
  expect(changeStatus(session, 'resolved').status).toBe('open');
  expect(getStatusError(session, 'resolved')).toContain('resolution first');
});

test('a session with a resolution can be resolved', () => {
  expect(changeStatus(buildSession({ resolution: 'New roller' }), 'resolved').status).toBe(
    'resolved',
  );
});

test('writing a resolution does not resolve the session', () => {
  expect(changeResolution(buildSession(), 'New roller').status).toBe('open');
});

test('a session with neither an answer nor findings cannot be diagnosed', () => {
  expect(changeStatus(buildSession(), 'diagnosed').status).toBe('open');
});

test('findings are enough to mark a logged job diagnosed', () => {
  expect(changeStatus(buildSession({ findings: 'Worn roller' }), 'diagnosed').status).toBe(
    'diagnosed',
  );
});

test('reopening a resolved session keeps its resolution', () => {
  const session = buildSession({ status: 'resolved', resolution: 'New roller' });
  expect(reopenSession(session)).toMatchObject({ status: 'open', resolution: 'New roller' });
});

test('reopening a diagnosed session changes nothing', () => {
  const session = buildSession({ status: 'diagnosed' });
  expect(reopenSession(session)).toBe(session);
});

test.each([
  [[buildTurn()], 'diagnosed'],
  [[], 'open'],
])(
  'clearing the resolution returns a resolved session to its earlier status (%#)',
  (turns, expected) => {
    const session = buildSession({ status: 'resolved', resolution: 'New roller', turns });
    expect(changeResolution(session, '').status).toBe(expected);
  },
);
