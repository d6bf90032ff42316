import { router } from 'expo-router';

import type { PaidFeature } from '@/lib/domain/subscription/paidFeature';

/** Closing the paywall, or unlocking `feature`, returns to the current screen. */
export function openPaywall(feature: PaidFeature): void {
  router.push(`/paywall?feature=${feature}`);
}
