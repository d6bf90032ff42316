import { FirebaseAuthError, type UserRecord } from 'firebase-admin/auth';
import { HttpsError } from 'firebase-functions/https';

import type { UserProfile } from '@/lib/domain/user';

import { auth } from '../shared/firebase';
import { usersCollection } from '../shared/users';

export async function getUser(emailOrUserId: string): Promise<UserRecord> {
  try {
    return await (emailOrUserId.includes('@')
      ? auth.getUserByEmail(emailOrUserId)
      : auth.getUser(emailOrUserId));
  } catch (error) {
    const isUnknown =
      error instanceof FirebaseAuthError &&
      ['auth/user-not-found', 'auth/invalid-email'].includes(error.code);
    if (!isUnknown) throw error;
    throw new HttpsError(
      'not-found',
      `No user has the email address or ID ${emailOrUserId}`
    );
  }
}

/** The stored role is written first, because that write alone completes a revocation. */
export async function assignRole(
  userId: string,
  role: UserProfile['role']
): Promise<void> {
  await usersCollection.doc(userId).set({ role }, { merge: true });
  await auth.setCustomUserClaims(
    userId,
    role === 'angler' ? {} : { [role]: true }
  );
}
