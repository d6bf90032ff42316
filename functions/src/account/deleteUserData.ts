import { FirebaseAuthError } from 'firebase-admin/auth';

import { auth, firestore } from '../shared/firebase';
import { usersCollection } from '../shared/users';
import { revokeAppleAuthorization } from '../signIn/appleAuthorizations';

/** The collections outside `users/{uid}` that hold a user's documents. */
const OWNED_COLLECTIONS = [
  { name: 'media', ownerField: 'userId' },
  { name: 'guideReports', ownerField: 'reporterId' },
  { name: 'subscriptions', ownerField: 'userId' },
];

async function deleteAuthUser(userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    const isAlreadyDeleted =
      error instanceof FirebaseAuthError &&
      error.code === 'auth/user-not-found';
    if (!isAlreadyDeleted) throw error;
  }
}

async function deleteOwnedDocuments(userId: string): Promise<void> {
  for (const { name, ownerField } of OWNED_COLLECTIONS) {
    // `select()` reads no field, and so no photo.
    const { docs } = await firestore
      .collection(name)
      .where(ownerField, '==', userId)
      .select()
      .get();
    const writer = firestore.bulkWriter();
    const deletions = docs.map(({ ref }) => writer.delete(ref));
    await Promise.all([...deletions, writer.close()]);
  }
}

/** Idempotent, so a later call completes an interrupted one. */
export async function deleteUserData(userId: string): Promise<void> {
  await deleteAuthUser(userId);
  await deleteOwnedDocuments(userId);
  await firestore.recursiveDelete(usersCollection.doc(userId));
  // Last, so that an outage at Apple delays no other step.
  await revokeAppleAuthorization(userId);
}
