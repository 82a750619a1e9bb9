import { resolveTier } from './entitlement';

const lastVerifiedAt = '2026-09-01T12:00:00.000Z';
const AT_SEVEN_DAYS = Date.parse('2026-09-08T12:00:00.000Z');
const subscription = { tier: 'pro', plan: 'monthly', lastVerifiedAt };

test('no entitlement means the free tier', () => {
  expect(resolveTier(null, AT_SEVEN_DAYS)).toBe('free');
});

test('the cached tier holds for seven days, even past its expiry date', () => {
  expect(
    resolveTier(
      { ...subscription, expiresAt: '2026-09-02T00:00:00.000Z' },
      AT_SEVEN_DAYS,
    ),
  ).toBe('pro');
});

test('after seven days a subscription without an expiry date ends', () => {
  expect(resolveTier(subscription, AT_SEVEN_DAYS + 1)).toBe('free');
});

test('after seven days a subscription that is paid ahead holds', () => {
  expect(
    resolveTier(
      { ...subscription, expiresAt: '2026-10-01T00:00:00.000Z' },
      AT_SEVEN_DAYS + 1,
    ),
  ).toBe('pro');
});

test('a lifetime purchase holds without verification', () => {
  expect(
    resolveTier(
      { ...subscription, plan: 'lifetime' },
      Date.parse('2036-01-01'),
    ),
  ).toBe('pro');
});
