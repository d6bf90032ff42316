import './emulatorEnvironment';

import { saveKitCodes } from '@/functions/src/subscriptions/kitCodes';
import {
  getKitGrantsCollection,
  getSubscriptionReference,
} from '@/functions/src/subscriptions/references';
import type { SubscriptionDocument } from '@/functions/src/subscriptions/saveSubscription';
import { RISEFORM_KIT_ID } from '@/lib/domain/catalog/kitLayout';
import { KIT_DURATION_MS } from '@/lib/domain/subscription/grants';
import { kitCodeSchema } from '@/lib/domain/subscription/kitCode';
import type { UserProfile } from '@/lib/domain/user';

import { SAMPLE_KIT_CODES } from '../kitCodes';

export function seedKitCodes(): Promise<void> {
  return saveKitCodes(
    SAMPLE_KIT_CODES.map((code) => kitCodeSchema.parse(code)),
    RISEFORM_KIT_ID
  );
}

/** Stores the one-year grant from which the server derives the `sub*` fields of `profile`. */
export async function seedGrant(
  userId: string,
  profile: UserProfile
): Promise<void> {
  if (profile.subExpiresAt === null) return;
  const startsAt = profile.subExpiresAt - KIT_DURATION_MS;

  if (profile.subSource === 'store') {
    const subscription: SubscriptionDocument = {
      userId,
      receipt: { store: 'googlePlay', purchaseId: userId },
      periods: [{ startsAt, endsAt: profile.subExpiresAt }],
      isInBillingGrace: profile.subStatus === 'grace',
      willRenew: profile.subWillRenew,
      refreshUntil: null,
    };
    await getSubscriptionReference(subscription.receipt).set(subscription);
  } else {
    await getKitGrantsCollection(userId).add({ redeemedAt: startsAt });
  }
}
