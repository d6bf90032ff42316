import type { ComponentProps } from 'react';

import type { Banner } from '@/components/ui/Banner';
import type { BillingOutcome } from '@/hooks/useBilling';

export type PaywallNotice =
  Exclude<BillingOutcome, 'purchased'> | 'offline' | 'offerFailed';

export const PAYWALL_NOTICES: Record<
  PaywallNotice,
  ComponentProps<typeof Banner>
> = {
  offline: {
    icon: 'cloud-off-outline',
    tone: 'warning',
    title: 'Subscribing needs a connection',
    message: 'Your fly box and Catch Log still work.',
  },
  offerFailed: {
    icon: 'alert-circle-outline',
    tone: 'danger',
    title: "The price didn't load",
    message: "The store didn't answer.",
  },
  unavailable: {
    icon: 'storefront-outline',
    title: "Store purchases aren't available",
    message: 'A kit code unlocks everything for a year.',
  },
  pending: {
    icon: 'clock-outline',
    title: 'Waiting for approval',
    message: 'Everything unlocks once the payment clears.',
  },
  canceled: {
    icon: 'information-outline',
    title: 'Purchase canceled',
    message: "You weren't charged.",
  },
  failed: {
    icon: 'alert-circle-outline',
    tone: 'danger',
    title: "That didn't go through",
    message: 'Try again. If you were charged, tap Restore.',
  },
  notFound: {
    icon: 'magnify',
    tone: 'warning',
    title: 'No active subscription found',
    message: 'Check that this is the account you paid with.',
  },
  otherAccount: {
    icon: 'account-alert-outline',
    tone: 'warning',
    title: 'This purchase is on another account',
    message: 'Sign in with the account that bought it.',
  },
};
