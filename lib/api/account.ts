import { doc, getDoc, type Firestore } from 'firebase/firestore/lite';
import type { Functions } from 'firebase/functions';
import { z } from 'zod';

import { callFunction, withTimeout } from './client';

/** Reads the deletion marker, which needs no credentials. */
export async function isAccountDeleted(
  firestore: Firestore,
  userId: string
): Promise<boolean> {
  const marker = await withTimeout(
    getDoc(doc(firestore, 'deletedAccounts', userId))
  );
  return marker.exists();
}

/** The server refuses a `userId` other than the caller's. */
export async function deleteRemoteAccount(
  functions: Functions,
  userId: string
): Promise<void> {
  await callFunction(functions, 'deleteAccount', { userId }, z.null());
}
