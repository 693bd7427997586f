import { getEntitlement } from './entitlement';

const NOW = new Date('2027-01-10T12:00:00Z');
const USER = {
  id: 'id',
  email: 'a@example.com',
  proActive: false,
  proExpiresAt: null,
  freeDiagnosisUsed: false,
};

test.each([
  ['a new install', null, false, 'free'],
  ['a device that used the free diagnosis', null, true, 'none'],
  ['an account that used the free diagnosis', { ...USER, freeDiagnosisUsed: true }, false, 'none'],
  ['a subscriber', { ...USER, proActive: true, proExpiresAt: '2027-02-10T00:00:00Z' }, true, 'pro'],
  [
    'an expired cached subscription',
    { ...USER, proActive: true, proExpiresAt: '2027-01-10T11:59:59Z' },
    true,
    'none',
  ],
])('gives %s the right entitlement', (_description, user, freeDiagnosisUsed, expected) => {
  expect(getEntitlement({ user, freeDiagnosisUsed }, NOW)).toBe(expected);
});
