import { millisecondsInDay } from 'date-fns/constants';
import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import {
  storeGrantSchema,
  type Period,
} from '@/lib/domain/subscription/grants';
import { receiptSchema, type Receipt } from '@/lib/domain/subscription/status';
import { instantSchema } from '@/lib/domain/time';

import { firestore } from '../shared/firebase';
import { usersCollection } from '../shared/users';
import { getSubscriptionReference } from './references';
import type { StoreSubscription } from './storeClient';

/** Both stores stop retrying a failed payment within 60 days. */
const MAX_RECOVERY_MS = 60 * millisecondsInDay;

export const subscriptionDocumentSchema = storeGrantSchema.extend({
  userId: z.string(),
  receipt: receiptSchema,
  /** The store is read again until this time. Null after another purchase has replaced this one. */
  refreshUntil: instantSchema.nullable(),
});
export type SubscriptionDocument = z.infer<typeof subscriptionDocumentSchema>;

async function readDocument(
  transaction: Transaction,
  receipt: Receipt
): Promise<SubscriptionDocument | null> {
  const snapshot = await transaction.get(getSubscriptionReference(receipt));
  return snapshot.exists
    ? subscriptionDocumentSchema.parse(snapshot.data())
    : null;
}

/** A user's token never changes, so this query needs no transaction. */
async function findBuyerId(
  accountToken: string | null
): Promise<string | null> {
  if (accountToken === null) return null;
  const users = await usersCollection
    .where('storeAccountToken', '==', accountToken)
    .limit(1)
    .get();
  return users.docs[0]?.id ?? null;
}

/** Returns the parts of `periods` that precede `instant`. */
function truncatePeriods(periods: Period[], instant: number): Period[] {
  return periods
    .filter(({ startsAt }) => startsAt < instant)
    .map(({ startsAt, endsAt }) => ({
      startsAt,
      endsAt: Math.min(endsAt, instant),
    }));
}

function markDocumentReplaced(
  transaction: Transaction,
  document: SubscriptionDocument,
  replacedAt: number
): void {
  transaction.set(getSubscriptionReference(document.receipt), {
    ...document,
    periods: truncatePeriods(document.periods, replacedAt),
    isInBillingGrace: false,
    willRenew: false,
    refreshUntil: null,
  } satisfies SubscriptionDocument);
}

/**
 * Stores `subscription` if `userId` owns it, and resolves to the owner's ID. The
 * owner is the user whose token the purchase carries, or else the first to present it.
 */
export async function saveSubscription(
  userId: string,
  store: Receipt['store'],
  subscription: StoreSubscription
): Promise<string> {
  const {
    purchaseId,
    replacedPurchaseId,
    accountToken,
    period,
    isInBillingGrace,
    willRenew,
  } = subscription;
  const receipt = { store, purchaseId };
  const buyerId = await findBuyerId(accountToken);

  return firestore.runTransaction(async (transaction) => {
    const stored = await readDocument(transaction, receipt);
    const ownerId = buyerId ?? stored?.userId ?? userId;
    const isReplaced = stored?.refreshUntil === null;
    if (ownerId !== userId || isReplaced) return ownerId;

    const replaced =
      replacedPurchaseId &&
      (await readDocument(transaction, {
        store,
        purchaseId: replacedPurchaseId,
      }));
    if (replaced) markDocumentReplaced(transaction, replaced, period.startsAt);

    const earlierPeriods = truncatePeriods(
      stored?.periods ?? [],
      period.startsAt
    );
    transaction.set(getSubscriptionReference(receipt), {
      userId,
      receipt,
      periods: [...earlierPeriods, period],
      isInBillingGrace,
      willRenew,
      refreshUntil: period.endsAt + MAX_RECOVERY_MS,
    } satisfies SubscriptionDocument);
    return ownerId;
  });
}
