import { getAccessLevel } from '../utils/access';

const ENTITLEMENT = {
  active: true,
  plan: null,
  expiresAt: null,
  lastCheckedAt: '2027-03-01T12:00:00.000Z',
};

it('is free without an entitlement', () => {
  expect(getAccessLevel(null, new Date('2027-03-01T12:00:00Z'))).toBe('free');
});

it.each([
  ['2027-03-08T11:59:59Z', 'full'],
  ['2027-03-08T12:00:00Z', 'unverified'],
])('trusts the cache for 7 days: at %s it is %s', (now, expected) => {
  expect(getAccessLevel(ENTITLEMENT, new Date(now))).toBe(expected);
});

it('stops trusting the cache at expiresAt', () => {
  const entitlement = { ...ENTITLEMENT, expiresAt: '2027-03-02T00:00:00.000Z' };

  expect(getAccessLevel(entitlement, new Date('2027-03-02T00:00:00Z'))).toBe('unverified');
});
