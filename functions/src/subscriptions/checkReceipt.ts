import type { Receipt } from '@/lib/domain/subscription/status';

import { getSubscriptionsQuery } from './references';
import {
  saveSubscription,
  subscriptionDocumentSchema,
} from './saveSubscription';
import type { StoreSubscription } from './storeClient';

/** The store libraries load on first use, so they delay no other function's start. */
async function readSubscription({
  store,
  purchaseId,
}: Receipt): Promise<StoreSubscription | null> {
  if (store === 'appStore') {
    const { readAppStoreSubscription } = await import('./appStore');
    return readAppStoreSubscription(purchaseId);
  }
  const { readGooglePlaySubscription } = await import('./googlePlay');
  return readGooglePlaySubscription(purchaseId);
}

/** Reads the subscription that `receipt` names from its store, and binds it to `userId`. */
export async function checkReceipt(
  userId: string,
  receipt: Receipt
): Promise<'bound' | 'notFound' | 'otherOwner'> {
  const subscription = await readSubscription(receipt);
  if (!subscription) return 'notFound';

  const ownerId = await saveSubscription(userId, receipt.store, subscription);
  if (ownerId !== userId) return 'otherOwner';

  // Acknowledging comes last, so that the store refunds a purchase that was never granted.
  await subscription.acknowledgePurchase?.();
  return 'bound';
}

/** Reads each of the user's subscriptions that can still change. Rejects if a store fails. */
export async function recheckReceipts(userId: string): Promise<void> {
  const { docs } = await getSubscriptionsQuery(userId).get();
  for (const document of docs) {
    const { receipt, refreshUntil } = subscriptionDocumentSchema.parse(
      document.data()
    );
    if (refreshUntil !== null && refreshUntil > Date.now())
      await checkReceipt(userId, receipt);
  }
}
