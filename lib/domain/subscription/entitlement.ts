import { millisecondsInDay } from 'date-fns/constants';

import type { UserProfile } from '../user';
import type { PaidFeature } from './paidFeature';
import {
  FREE_IDENTIFICATIONS_PER_MONTH,
  getUsedCount,
  type Usage,
} from './usage';

export const OFFLINE_GRACE_MS = 3 * millisecondsInDay;

export interface Entitlement {
  isSubscriber: boolean;
  isGuide: boolean;
  /** The free identifications left this month. They do not limit a subscriber. */
  remainingIdentificationCount: number;
}

export function isPaidStatus(subStatus: UserProfile['subStatus']): boolean {
  return subStatus === 'active' || subStatus === 'grace';
}

/**
 * A cached `subStatus` is trusted for `OFFLINE_GRACE_MS` after `subExpiresAt`.
 * A device that reaches the server receives `expired`, which ends the grace.
 */
function hasTrustedSubscription(
  { subStatus, subExpiresAt }: UserProfile,
  now: number
): boolean {
  return (
    isPaidStatus(subStatus) &&
    subExpiresAt !== null &&
    now < subExpiresAt + OFFLINE_GRACE_MS
  );
}

export function getEntitlement(
  profile: UserProfile,
  usage: Usage
): Entitlement {
  return {
    isSubscriber: hasTrustedSubscription(profile, usage.trustedNow),
    isGuide: profile.role === 'guide',
    remainingIdentificationCount: Math.max(
      0,
      FREE_IDENTIFICATIONS_PER_MONTH - getUsedCount(usage, profile)
    ),
  };
}

export function canUseFeature(
  entitlement: Entitlement,
  feature: PaidFeature
): boolean {
  if (entitlement.isSubscriber) return true;
  if (feature === 'identify')
    return entitlement.remainingIdentificationCount > 0;
  return feature === 'guideLayer' && entitlement.isGuide;
}
