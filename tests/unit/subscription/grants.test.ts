import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';

import { deriveSubscription } from '@/lib/domain/subscription/grants';

const getDayStart = (dayIndex) =>
  Date.UTC(2027, 0, 1) + dayIndex * millisecondsInDay;
const createKitGrant = (dayIndex) => ({ redeemedAt: getDayStart(dayIndex) });

function createStoreGrant(dayRanges, fields = {}) {
  const periods = dayRanges.map(([start, end]) => ({
    startsAt: getDayStart(start),
    endsAt: getDayStart(end),
  }));
  return { periods, isInBillingGrace: false, willRenew: false, ...fields };
}

test('a user without grants has no subscription', () => {
  expect(deriveSubscription([], [], getDayStart(0))).toEqual({
    subStatus: 'none',
    subSource: null,
    subExpiresAt: null,
    subWillRenew: false,
  });
});

test('a store subscription is active until its period ends', () => {
  const grant = createStoreGrant([[0, 30]], { willRenew: true });

  expect(deriveSubscription([], [grant], getDayStart(1))).toEqual({
    subStatus: 'active',
    subSource: 'store',
    subExpiresAt: getDayStart(30),
    subWillRenew: true,
  });
});

test.each([
  ['a kit lasts 365 days', [0], [], 365],
  ['a second kit adds another year', [0, 100], [], 730],
  ['a kit redeemed after a lapse starts at redemption', [0, 500], [], 865],
  ['a kit year starts when the store subscription ends', [10], [[0, 30]], 395],
  [
    'a store renewal postpones the kit year',
    [10],
    [
      [0, 30],
      [30, 60],
    ],
    425,
  ],
  ['a store purchase pauses a running kit year', [0], [[100, 130]], 395],
  ['an ended store subscription adds nothing to a kit', [50], [[0, 30]], 415],
])('%s', (_, redemptionDays, storeDayRanges, expectedDayIndex) => {
  const subscription = deriveSubscription(
    redemptionDays.map(createKitGrant),
    [createStoreGrant(storeDayRanges)],
    getDayStart(0)
  );

  expect(subscription).toMatchObject({
    subSource: 'kit',
    subExpiresAt: getDayStart(expectedDayIndex),
  });
});

test('a subscription expires in the millisecond of subExpiresAt', () => {
  const getStatusAt = (now) =>
    deriveSubscription([createKitGrant(0)], [], now).subStatus;

  expect(getStatusAt(getDayStart(365) - 1)).toBe('active');
  expect(getStatusAt(getDayStart(365))).toBe('expired');
});

describe('a store subscription in billing grace', () => {
  const grant = createStoreGrant([[0, 30]], { isInBillingGrace: true });

  test('has the status grace', () => {
    expect(deriveSubscription([], [grant], getDayStart(29)).subStatus).toBe(
      'grace'
    );
  });

  test('has the status active when a kit year follows', () => {
    expect(
      deriveSubscription([createKitGrant(5)], [grant], getDayStart(29))
        .subStatus
    ).toBe('active');
  });
});

test('a kit gives exactly 365 days that no store period covers', () => {
  const dayRange = fc
    .tuple(fc.nat(360), fc.integer({ min: 1, max: 400 }))
    .map(([start, length]) => [start, start + length]);

  fc.assert(
    fc.property(fc.array(dayRange, { maxLength: 5 }), (dayRanges) => {
      const { subExpiresAt } = deriveSubscription(
        [createKitGrant(0)],
        [createStoreGrant(dayRanges)],
        getDayStart(0)
      );

      const dayCount = (subExpiresAt - getDayStart(0)) / millisecondsInDay;
      const kitDays = [...Array(dayCount).keys()].filter(
        (day) => !dayRanges.some(([start, end]) => day >= start && day < end)
      );
      expect(kitDays).toHaveLength(365);
    }),
    { seed: 1 }
  );
});
