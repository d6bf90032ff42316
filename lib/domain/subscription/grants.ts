import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { instantSchema } from '../time';
import type { UserProfile } from '../user';

export const KIT_DURATION_MS = 365 * millisecondsInDay;

export const kitGrantSchema = z.object({ redeemedAt: instantSchema });
type KitGrant = z.infer<typeof kitGrantSchema>;

const periodSchema = z.object({
  startsAt: instantSchema,
  endsAt: instantSchema,
});
export type Period = z.infer<typeof periodSchema>;

export const storeGrantSchema = z.object({
  /** Each period in which the store subscription gave access. */
  periods: z.array(periodSchema),
  isInBillingGrace: z.boolean(),
  willRenew: z.boolean(),
});
type StoreGrant = z.infer<typeof storeGrantSchema>;

export type SubscriptionFields = Pick<
  UserProfile,
  'subStatus' | 'subSource' | 'subExpiresAt' | 'subWillRenew'
>;

/** A kit year is used only outside `sortedStorePeriods`, so each overlap postpones its end. */
function getKitYearEnd(startsAt: number, sortedStorePeriods: Period[]): number {
  let endsAt = startsAt + KIT_DURATION_MS;
  let countedUntil = startsAt;
  for (const period of sortedStorePeriods) {
    if (period.endsAt > countedUntil && period.startsAt < endsAt) {
      endsAt += period.endsAt - Math.max(period.startsAt, countedUntil);
      countedUntil = period.endsAt;
    }
  }
  return endsAt;
}

/** Kit years run one after another. Returns 0 without a kit. */
function getKitExpiry(
  kitGrants: KitGrant[],
  sortedStorePeriods: Period[]
): number {
  return kitGrants
    .map((grant) => grant.redeemedAt)
    .sort((first, second) => first - second)
    .reduce(
      (previousEnd, redeemedAt) =>
        getKitYearEnd(Math.max(previousEnd, redeemedAt), sortedStorePeriods),
      0
    );
}

export function deriveSubscription(
  kitGrants: KitGrant[],
  storeGrants: StoreGrant[],
  now: number
): SubscriptionFields {
  const storePeriods = storeGrants
    .flatMap((grant) => grant.periods)
    .sort((first, second) => first.startsAt - second.startsAt);
  const storeExpiresAt = Math.max(
    0,
    ...storePeriods.map((period) => period.endsAt)
  );
  const subExpiresAt = Math.max(
    storeExpiresAt,
    getKitExpiry(kitGrants, storePeriods)
  );
  if (subExpiresAt === 0)
    return {
      subStatus: 'none',
      subSource: null,
      subExpiresAt: null,
      subWillRenew: false,
    };

  const subSource = subExpiresAt === storeExpiresAt ? 'store' : 'kit';
  if (subExpiresAt <= now)
    return {
      subStatus: 'expired',
      subSource,
      subExpiresAt,
      subWillRenew: false,
    };

  const isInBillingGrace =
    subSource === 'store' &&
    storeGrants.some((grant) => grant.isInBillingGrace);
  return {
    subStatus: isInBillingGrace ? 'grace' : 'active',
    subSource,
    subExpiresAt,
    subWillRenew: storeGrants.some((grant) => grant.willRenew),
  };
}
