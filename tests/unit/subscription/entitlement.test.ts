import { millisecondsInDay } from 'date-fns/constants';

import {
  canUseFeature,
  getEntitlement,
} from '@/lib/domain/subscription/entitlement';
import { paidFeatureSchema } from '@/lib/domain/subscription/paidFeature';
import { usageSchema } from '@/lib/domain/subscription/usage';
import { DEFAULT_PROFILE } from '@/lib/domain/user';

const NOW = Date.parse('2027-05-15T12:00:00Z');
const ACTIVE_PROFILE = {
  subStatus: 'active',
  subExpiresAt: NOW + millisecondsInDay,
};

function getEntitlementAt(trustedNow, profile = {}, countsByMonth = {}) {
  return getEntitlement(
    { ...DEFAULT_PROFILE, ...profile },
    usageSchema.parse({ trustedNow, countsByMonth })
  );
}

function listUsableFeatures(entitlement) {
  return paidFeatureSchema.options.filter((feature) =>
    canUseFeature(entitlement, feature)
  );
}

afterEach(() => jest.restoreAllMocks());

test('a subscriber can use every feature, whatever the count', () => {
  const entitlement = getEntitlementAt(NOW, ACTIVE_PROFILE, { '2027-05': 3 });

  expect(listUsableFeatures(entitlement)).toEqual(paidFeatureSchema.options);
});

test('a free user with an identification left can only identify', () => {
  expect(
    listUsableFeatures(getEntitlementAt(NOW, {}, { '2027-05': 2 }))
  ).toEqual(['identify']);
});

test('a free user with three identifications can use no paid feature', () => {
  expect(
    listUsableFeatures(getEntitlementAt(NOW, {}, { '2027-05': 3 }))
  ).toEqual([]);
});

test('a guide can use the guide layer without a subscription', () => {
  expect(listUsableFeatures(getEntitlementAt(NOW, { role: 'guide' }))).toEqual([
    'identify',
    'guideLayer',
  ]);
});

test('a user in billing grace is a subscriber', () => {
  expect(
    getEntitlementAt(NOW, { ...ACTIVE_PROFILE, subStatus: 'grace' })
      .isSubscriber
  ).toBe(true);
});

test('a status that the server reported as expired has no grace', () => {
  expect(
    getEntitlementAt(NOW, { subStatus: 'expired', subExpiresAt: NOW - 1 })
      .isSubscriber
  ).toBe(false);
});

test.each([
  { deviceCount: 1, serverCount: 2, expectedCount: 1 },
  { deviceCount: 2, serverCount: 1, expectedCount: 1 },
  { deviceCount: 0, serverCount: 7, expectedCount: 0 },
])(
  'device count $deviceCount and server count $serverCount leave $expectedCount',
  ({ deviceCount, serverCount, expectedCount }) => {
    const profile = { freeIdsMonth: '2027-05', freeIdsUsedMonth: serverCount };

    expect(
      getEntitlementAt(NOW, profile, { '2027-05': deviceCount })
        .remainingIdentificationCount
    ).toBe(expectedCount);
  }
);

test('the server count of an earlier month is ignored', () => {
  const profile = { freeIdsMonth: '2027-04', freeIdsUsedMonth: 3 };

  expect(getEntitlementAt(NOW, profile).remainingIdentificationCount).toBe(3);
});

describe.each([
  ['-11:00', -660],
  ['-06:00', -360],
  ['+00:00', 0],
  ['+05:45', 345],
  ['+14:00', 840],
])('in the time zone UTC%s', (offsetText, utcOffsetMinutes) => {
  const parseLocalTime = (text) => Date.parse(`${text}${offsetText}`);

  beforeEach(() => {
    jest
      .spyOn(Date.prototype, 'getTimezoneOffset')
      .mockReturnValue(-utcOffsetMinutes);
  });

  test.each([
    ['2027-05', '2027-06-01'],
    ['2027-12', '2028-01-01'],
    ['2028-02', '2028-03-01'],
  ])(
    'the count of %s resets in the first millisecond of %s',
    (month, firstDay) => {
      const resetsAt = parseLocalTime(`${firstDay}T00:00:00`);

      expect(
        getEntitlementAt(resetsAt - 1, {}, { [month]: 3 })
          .remainingIdentificationCount
      ).toBe(0);
      expect(
        getEntitlementAt(resetsAt, {}, { [month]: 3 })
          .remainingIdentificationCount
      ).toBe(3);
    }
  );

  test('the offline grace ends exactly three days after the expiry', () => {
    const profile = {
      subStatus: 'active',
      subExpiresAt: parseLocalTime('2027-05-30T18:30:00'),
    };
    const graceEndsAt = parseLocalTime('2027-06-02T18:30:00');

    expect(getEntitlementAt(graceEndsAt - 1, profile).isSubscriber).toBe(true);
    expect(getEntitlementAt(graceEndsAt, profile).isSubscriber).toBe(false);
  });
});
