import { millisecondsInHour } from 'date-fns/constants';
import { FieldValue } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { requireIdToken } from '../shared/callable';
import { deletedAccountsCollection } from '../shared/users';
import { deleteUserData } from './deleteUserData';

const DELETION_OPTIONS = {
  secrets: ['APPLE_SIGN_IN_PRIVATE_KEY'],
  timeoutSeconds: 540,
};

/**
 * Unlike `defineCallable`, accepts a deleted user, so a retry succeeds. The
 * request names its `userId`, so a queued request cannot delete a later user.
 */
export const deleteAccount = onCall(
  DELETION_OPTIONS,
  async ({ auth, data }) => {
    const { uid } = requireIdToken(auth?.token);
    if (data?.userId !== uid) {
      throw new HttpsError(
        'permission-denied',
        `userId must be the caller's ID, ${uid}`
      );
    }

    const marker = await deletedAccountsCollection.doc(uid).get();
    if (marker.exists) return null;

    // The marker is written first: rules and functions refuse the user once it exists.
    await marker.ref.set({ cleanupDueAt: Date.now() + millisecondsInHour });
    await deleteUserData(uid);
    return null;
  }
);

/**
 * Repeats each deletion until one run succeeds. That completes an interrupted
 * deletion, and removes what requests in flight wrote after the first run.
 */
export const finishAccountDeletions = onSchedule(
  { ...DELETION_OPTIONS, schedule: 'every 24 hours' },
  async () => {
    const { docs: markers } = await deletedAccountsCollection
      .where('cleanupDueAt', '<=', Date.now())
      .get();

    const failures: string[] = [];
    for (const marker of markers) {
      try {
        await deleteUserData(marker.id);
        await marker.ref.update({ cleanupDueAt: FieldValue.delete() });
      } catch (error) {
        failures.push(`Deletion of userId ${marker.id} failed: ${error}`);
      }
    }
    if (failures.length > 0) throw new Error(failures.join('\n'));
  }
);
