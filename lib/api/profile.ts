import { doc, getDoc, setDoc, type Firestore } from 'firebase/firestore/lite';

import {
  userProfileSchema,
  type DisplayUnits,
  type UserProfile,
} from '@/lib/domain/user';

import { withTimeout } from './client';

/** A new user has no document, and gets the default profile. */
export async function fetchProfile(
  firestore: Firestore,
  userId: string
): Promise<UserProfile> {
  const snapshot = await withTimeout(getDoc(doc(firestore, 'users', userId)));
  return userProfileSchema.parse(snapshot.data() ?? {});
}

export function pushDisplayUnits(
  firestore: Firestore,
  userId: string,
  displayUnits: DisplayUnits
): Promise<void> {
  return withTimeout(
    setDoc(doc(firestore, 'users', userId), { displayUnits }, { merge: true })
  );
}
