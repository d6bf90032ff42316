import { addMonths } from 'date-fns/addMonths';
import { millisecondsInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import {
  OFFLINE_GRACE_MS,
  type Entitlement,
} from '@/lib/domain/subscription/entitlement';
import { FREE_IDENTIFICATIONS_PER_MONTH } from '@/lib/domain/subscription/usage';
import type { UserProfile } from '@/lib/domain/user';

interface Warning {
  title: string;
  message: string;
}

interface SubscriptionDescription {
  title: string;
  statusLabel: 'Active' | 'Ended' | null;
  detail: string;
  warning: Warning | null;
}

function formatExpiryDate(instant: number): string {
  return format(instant, 'MMMM d, yyyy');
}

export function describeFreeIdentifications(
  remainingCount: number,
  now: number
): string {
  return remainingCount > 0
    ? `${remainingCount} of ${FREE_IDENTIFICATIONS_PER_MONTH} free identifications left this month.`
    : `You've used your ${FREE_IDENTIFICATIONS_PER_MONTH} free identifications. More arrive on ${format(addMonths(now, 1), 'MMMM')} 1.`;
}

function formatDaysUntil(instant: number, now: number): string {
  const dayCount = differenceInCalendarDays(instant, now);
  if (dayCount === 0) return 'today';
  return dayCount === 1 ? 'tomorrow' : `in ${dayCount} days`;
}

function getWarning(
  { subStatus, subWillRenew }: UserProfile,
  expiresAt: number,
  now: number
): Warning | null {
  if (now >= expiresAt) {
    return {
      title: 'Connect to check your subscription',
      message: `Without a signal, everything stays unlocked until ${formatExpiryDate(expiresAt + OFFLINE_GRACE_MS)}.`,
    };
  }
  if (subStatus === 'grace') {
    return {
      title: "Your last payment didn't go through",
      message: 'Update your payment method in the store to stay subscribed.',
    };
  }
  if (expiresAt - now > millisecondsInWeek) return null;

  const daysUntilExpiry = formatDaysUntil(expiresAt, now);
  return subWillRenew
    ? {
        title: `Your subscription renews ${daysUntilExpiry}`,
        message: 'You can change or cancel it in the store.',
      }
    : {
        title: `Your subscription ends ${daysUntilExpiry}`,
        message: 'Your journal and fly box stay yours.',
      };
}

export function describeSubscription(
  profile: UserProfile,
  entitlement: Entitlement,
  now: number
): SubscriptionDescription {
  const { subExpiresAt, subSource, subStatus, subWillRenew } = profile;
  const freeDetail = describeFreeIdentifications(
    entitlement.remainingIdentificationCount,
    now
  );
  if (subExpiresAt === null)
    return {
      title: 'Free plan',
      statusLabel: null,
      detail: freeDetail,
      warning: null,
    };

  const title = subSource === 'kit' ? 'Kit subscription' : 'Store subscription';
  const expiryDate = formatExpiryDate(subExpiresAt);
  if (!entitlement.isSubscriber) {
    return {
      title,
      statusLabel: 'Ended',
      detail: `Ran until ${expiryDate}.\n${freeDetail}`,
      warning: null,
    };
  }
  if (subSource === 'kit' && subWillRenew) {
    const detail = `Until ${expiryDate}. Your kit time is saved while your store subscription renews.`;
    return { title, statusLabel: 'Active', detail, warning: null };
  }
  return {
    title,
    statusLabel: 'Active',
    detail: `${subWillRenew && subStatus === 'active' ? 'Renews' : 'Until'} ${expiryDate}`,
    warning: getWarning(profile, subExpiresAt, now),
  };
}
