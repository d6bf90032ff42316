import { deleteRemoteAccount, isAccountDeleted } from '@/lib/api/account';
import { createSignOutChanges } from '@/lib/auth/signOut';
import { deleteUnreferencedPhotos } from '@/lib/photos/deleteUnreferencedPhotos';
import type { FirebaseConnection } from '@/lib/services/firebase';
import type { StorageServices } from '@/lib/storage/commitChanges';
import type { Stores } from '@/lib/store/createStores';
import type { SessionStore } from '@/lib/store/sessionStore';

type DeletionStores = Pick<Stores, 'records' | 'session'>;

/** Deletes the records, drafts, photos and exports of `pendingWipeUserId` from this device. */
export async function runPendingWipe(
  services: StorageServices,
  { records, session }: DeletionStores
): Promise<void> {
  const userId = session.getState().pendingWipeUserId;
  if (userId === null) return;

  await records.getState().wipeOwner(userId);
  await deleteUnreferencedPhotos(services, records.getState().partition);
  await services.files.deleteTemporaryFiles();
  await session.saveState({ pendingWipeUserId: null });
}

/**
 * Ends the session, queues the request to the server and wipes this device.
 * The Firebase credentials stay until `sendPendingDeletions` has used them.
 */
export async function startAccountDeletion(
  services: StorageServices,
  stores: DeletionStores
): Promise<void> {
  const state = stores.session.getState();
  if (state.account) {
    const { userId } = state.account;
    const write = stores.session.saveState({
      ...createSignOutChanges(state),
      pendingDeletionUserIds: [...state.pendingDeletionUserIds, userId],
      pendingWipeUserId: userId,
    });
    // On a full disk, the write that follows the wipe stores the request.
    await write.catch(() => undefined);
  }
  await runPendingWipe(services, stores);
}

/** Resolves to false when the account exists and the device has no credentials for it. */
async function sendDeletion(
  { auth, firestore, functions }: FirebaseConnection,
  userId: string
): Promise<boolean> {
  await auth.authStateReady();
  if (auth.currentUser?.uid !== userId)
    return isAccountDeleted(firestore, userId);

  await deleteRemoteAccount(functions, userId);
  return true;
}

/** Sends the queued deletion requests, and dequeues those that the server confirms. */
export async function sendPendingDeletions(
  firebase: FirebaseConnection,
  session: SessionStore
): Promise<void> {
  for (const userId of session.getState().pendingDeletionUserIds) {
    if (!(await sendDeletion(firebase, userId))) continue;
    const { pendingDeletionUserIds } = session.getState();
    await session.saveState({
      pendingDeletionUserIds: pendingDeletionUserIds.filter(
        (id) => id !== userId
      ),
    });
    if (firebase.auth.currentUser?.uid === userId)
      await firebase.auth.signOut();
  }
}
