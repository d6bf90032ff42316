import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';

import {
  describeFreeIdentifications,
  describeSubscription,
} from '@/components/subscription/describeSubscription';
import { getEntitlement } from '@/lib/domain/subscription/entitlement';
import { usageSchema } from '@/lib/domain/subscription/usage';
import { DEFAULT_PROFILE } from '@/lib/domain/user';

const EXPIRES_AT = new Date(2027, 5, 20, 12).getTime();
const MONTH_BEFORE_EXPIRY = EXPIRES_AT - 30 * millisecondsInDay;

function describeSubscriptionAt(now, fields = {}) {
  const profile = {
    ...DEFAULT_PROFILE,
    subStatus: 'active',
    subSource: 'kit',
    subExpiresAt: EXPIRES_AT,
    ...fields,
  };
  return describeSubscription(
    profile,
    getEntitlement(profile, usageSchema.parse({ trustedNow: now })),
    now
  );
}

test('shows the status, source and expiry', () => {
  expect(describeSubscriptionAt(MONTH_BEFORE_EXPIRY)).toEqual({
    title: 'Kit subscription',
    statusLabel: 'Active',
    detail: 'Until June 20, 2027',
    warning: null,
  });
});

test('shows the renewal date of a store subscription', () => {
  expect(
    describeSubscriptionAt(MONTH_BEFORE_EXPIRY, {
      subSource: 'store',
      subWillRenew: true,
    })
  ).toMatchObject({
    title: 'Store subscription',
    detail: 'Renews June 20, 2027',
  });
});

test('says that a kit year is saved while a store subscription renews', () => {
  expect(
    describeSubscriptionAt(MONTH_BEFORE_EXPIRY, { subWillRenew: true }).detail
  ).toContain('Your kit time is saved');
});

test.each([
  [millisecondsInWeek + 1, undefined],
  [millisecondsInWeek, 'Your subscription ends in 7 days'],
  [millisecondsInDay, 'Your subscription ends tomorrow'],
  [1, 'Your subscription ends today'],
  [0, 'Connect to check your subscription'],
])(
  'the warning %d ms before the expiry is %s',
  (remainingMs, expectedTitle) => {
    expect(
      describeSubscriptionAt(EXPIRES_AT - remainingMs).warning?.title
    ).toBe(expectedTitle);
  }
);

test('announces a renewal in the last week', () => {
  const { warning } = describeSubscriptionAt(EXPIRES_AT - millisecondsInDay, {
    subSource: 'store',
    subWillRenew: true,
  });

  expect(warning.title).toBe('Your subscription renews tomorrow');
});

test('warns of a failed payment in billing grace', () => {
  const { warning } = describeSubscriptionAt(MONTH_BEFORE_EXPIRY, {
    subSource: 'store',
    subStatus: 'grace',
  });

  expect(warning.title).toBe("Your last payment didn't go through");
});

test('shows a cached active status as ended after the offline grace', () => {
  expect(
    describeSubscriptionAt(EXPIRES_AT + 3 * millisecondsInDay).statusLabel
  ).toBe('Ended');
});

test('names the reset date on the last day of a long month', () => {
  expect(
    describeFreeIdentifications(0, new Date(2027, 0, 31).getTime())
  ).toContain('February 1');
});
