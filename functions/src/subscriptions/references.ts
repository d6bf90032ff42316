import type {
  CollectionReference,
  DocumentReference,
  Query,
} from 'firebase-admin/firestore';

import type { Receipt } from '@/lib/domain/subscription/status';

import { computeSha256 } from '../shared/computeSha256';
import { firestore } from '../shared/firebase';
import { usersCollection } from '../shared/users';

export const subscriptionsCollection = firestore.collection('subscriptions');

/** The document ID is the only trace of `code` in the database. */
export function getKitCodeReference(code: string): DocumentReference {
  return firestore.collection('kitCodes').doc(computeSha256(code));
}

export function getKitGrantsCollection(userId: string): CollectionReference {
  return usersCollection.doc(userId).collection('kitGrants');
}

export function getSubscriptionReference({
  store,
  purchaseId,
}: Receipt): DocumentReference {
  return subscriptionsCollection.doc(computeSha256(`${store}:${purchaseId}`));
}

export function getSubscriptionsQuery(userId: string): Query {
  return subscriptionsCollection.where('userId', '==', userId);
}
