import type { EntitlementStatus } from '@wildland/core/model/entitlement';
import { DAY_MS } from '@wildland/core/time/durations';
import { expect, test } from 'vitest';
import {
  describeJoinRequirement,
  describeSubscription,
  formatPrice,
  getExpiryWarning,
} from './subscriptionText';

const NOW_MS = new Date(2026, 7, 15, 12).getTime();

function buildEntitlement(status: EntitlementStatus, remainingDayCount: number) {
  return { status, productId: null, expiresAt: NOW_MS + remainingDayCount * DAY_MS };
}

test.each([
  [2999, 'USD', '$29.99'],
  [699, 'CAD', 'CA$6.99'],
  [500, 'JPY', '¥500'],
])('formats %i in %s as %s', (unitAmount, currency, expectedPrice) => {
  expect(formatPrice({ unitAmount, currency })).toBe(expectedPrice);
});

test.each([
  ['trial', 14.001, null, 'Free trial · 14 days left'],
  ['trial', 0.1, null, 'Free trial · 1 day left'],
  ['trial', -1, null, 'Trial ended'],
  ['trial', 3, 'pending', 'Payment pending'],
  ['active', 51, 'renewing', 'Subscription active'],
  ['active', 20, 'payment_failed', 'Payment failed'],
  ['active', 9, 'canceled', 'Subscription canceled'],
  ['active', -1, 'canceled', 'Subscription expired'],
  ['expired', 9, 'refunded', 'Subscription expired'],
] as const)(
  '%s with %d days left and plan state %s is "%s"',
  (status, dayCount, state, expectedTitle) => {
    const subscription = state && { productId: 'monthly' as const, state, paidUntil: NOW_MS };
    const entitlement = buildEntitlement(status, dayCount);

    expect(describeSubscription({ entitlement, subscription }, NOW_MS).title).toBe(expectedTitle);
  },
);

test('does not offer the trial to a joining user whose trial has ended', () => {
  const status = { entitlement: buildEntitlement('trial', -1), subscription: null };

  expect(describeJoinRequirement(status, NOW_MS)).toMatchObject({
    title: 'Trial ended',
    message: 'Joining a crew’s map needs a subscription.',
  });
});

test('warns a week before an entitlement expires', () => {
  expect(getExpiryWarning(buildEntitlement('trial', 7), NOW_MS)).toMatch(
    'Your trial ends in 7 days.',
  );
});

test.each([
  ['active', 8],
  ['active', -1],
  ['expired', 3],
] as const)('does not warn about status %s with %i days left', (status, dayCount) => {
  expect(getExpiryWarning(buildEntitlement(status, dayCount), NOW_MS)).toBeNull();
});
