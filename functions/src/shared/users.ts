import type { DocumentData, Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { firestore } from './firebase';

export const usersCollection = firestore.collection('users');
export const deletedAccountsCollection =
  firestore.collection('deletedAccounts');

/**
 * Reads `users/{userId}` with `reader`, a transaction or Firestore itself. Throws for
 * a deleted user, so that a request in flight cannot create the document again.
 */
export async function readUserDocument(
  reader: Pick<Firestore, 'getAll'>,
  userId: string
): Promise<DocumentData> {
  const [user, deletionMarker] = await reader.getAll(
    usersCollection.doc(userId),
    deletedAccountsCollection.doc(userId)
  );
  if (deletionMarker.exists)
    throw new HttpsError('permission-denied', `User ${userId} is deleted`);
  return user.data() ?? {};
}
