import { signInWithCredential, updateProfile, type User } from 'firebase/auth';

import { sendPendingDeletions } from '@/lib/account/accountDeletion';
import { fetchProfile } from '@/lib/api/profile';
import { exchangeAppleCode } from '@/lib/api/signIn';
import type { ProviderId } from '@/lib/domain/signIn';
import type { FirebaseConnection } from '@/lib/services/firebase';
import type { Services } from '@/lib/services/services';
import type { SessionStore } from '@/lib/store/sessionStore';

import {
  requestAuthorization,
  type Authorization,
} from './requestAuthorization';

async function startSession(
  { firestore, functions }: FirebaseConnection,
  session: SessionStore,
  user: User,
  { fullName, appleCode }: Authorization
): Promise<void> {
  // Sign-in depends on neither request, so it does not wait for them.
  void Promise.allSettled([
    fullName && updateProfile(user, { displayName: fullName }),
    appleCode && exchangeAppleCode(functions, appleCode),
  ]);

  const profile = await fetchProfile(firestore, user.uid);
  const displayName = fullName || user.displayName;
  await session.saveState({
    account: { userId: user.uid, email: user.email, displayName },
    profile,
  });
}

/** A user whose deletion is queued gets no session, only the credentials that the request needs. */
export async function signIn(
  services: Services,
  session: SessionStore,
  providerId: ProviderId
): Promise<void> {
  const { firebase } = services;
  const authorization = await requestAuthorization(services, providerId);

  // A queued deletion needs the credentials that the next call replaces.
  await sendPendingDeletions(firebase, session);
  const { user } = await signInWithCredential(
    firebase.auth,
    authorization.credential
  );

  if (session.getState().pendingDeletionUserIds.includes(user.uid)) return;
  try {
    await startSession(firebase, session, user, authorization);
  } catch (error) {
    await firebase.auth.signOut();
    throw error;
  }
}
