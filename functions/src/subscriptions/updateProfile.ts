import { randomUUID } from 'node:crypto';

import {
  deriveSubscription,
  kitGrantSchema,
  storeGrantSchema,
  type SubscriptionFields,
} from '@/lib/domain/subscription/grants';
import type { SubscriptionStatus } from '@/lib/domain/subscription/status';
import { getMonthKey, getServerCount } from '@/lib/domain/subscription/usage';
import { userProfileSchema } from '@/lib/domain/user';

import { firestore } from '../shared/firebase';
import { readUserDocument, usersCollection } from '../shared/users';
import { countFreeIdentifications } from './countFreeIdentifications';
import { getKitGrantsCollection, getSubscriptionsQuery } from './references';

/**
 * Call it after a transaction has read the user's document, whose lock orders
 * concurrent updates. The queries take no locks, so they cannot deadlock with a purchase.
 */
async function readSubscriptionFields(
  userId: string
): Promise<SubscriptionFields> {
  const [kitGrants, storeGrants] = await Promise.all([
    getKitGrantsCollection(userId).get(),
    getSubscriptionsQuery(userId).get(),
  ]);
  return deriveSubscription(
    kitGrants.docs.map((document) => kitGrantSchema.parse(document.data())),
    storeGrants.docs.map((document) => storeGrantSchema.parse(document.data())),
    Date.now()
  );
}

/** Writes the `sub*` fields that the user's grants imply. */
export function updateSubscriptionFields(userId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    await readUserDocument(transaction, userId);
    transaction.update(
      usersCollection.doc(userId),
      await readSubscriptionFields(userId)
    );
  });
}

/** Writes the `sub*` and `freeIds*` fields, and resolves to the status that the device caches. */
export function updateStatus(
  userId: string,
  utcOffsetMinutes: number
): Promise<SubscriptionStatus> {
  return firestore.runTransaction(async (transaction) => {
    const user = await readUserDocument(transaction, userId);
    const storedProfile = userProfileSchema.parse(user);
    const subscription = await readSubscriptionFields(userId);

    const now = Date.now();
    const freeIdsMonth = getMonthKey(now, utcOffsetMinutes);
    const syncedCount = await countFreeIdentifications(
      userId,
      subscription.subExpiresAt ?? 0,
      now,
      utcOffsetMinutes
    );
    const freeIdsUsedMonth = Math.max(
      syncedCount,
      getServerCount(storedProfile, freeIdsMonth)
    );

    const profile = {
      ...subscription,
      kitId: storedProfile.kitId,
      freeIdsMonth,
      freeIdsUsedMonth,
    };
    const storeAccountToken: string = user.storeAccountToken ?? randomUUID();
    transaction.set(
      usersCollection.doc(userId),
      { ...profile, storeAccountToken },
      { merge: true }
    );
    return { userId, profile, storeAccountToken, serverNow: now };
  });
}
