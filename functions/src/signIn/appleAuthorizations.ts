import { firestore } from '../shared/firebase';
import { fetchAppleRefreshToken, revokeAppleRefreshToken } from './apple';
import { getApplePrivateKey, getSignInSettings } from './settings';

const appleAuthorizations = firestore.collection('appleAuthorizations');

/** Keeps the refresh token for `code`, because Apple requires its revocation when the account is deleted. */
export async function storeAppleAuthorization(
  userId: string,
  code: string
): Promise<void> {
  const refreshToken = await fetchAppleRefreshToken(
    getSignInSettings(),
    getApplePrivateKey(),
    code
  );
  await appleAuthorizations.doc(userId).set({ refreshToken });
}

export async function revokeAppleAuthorization(userId: string): Promise<void> {
  const authorization = await appleAuthorizations.doc(userId).get();
  if (!authorization.exists) return;

  await revokeAppleRefreshToken(
    getSignInSettings(),
    getApplePrivateKey(),
    authorization.get('refreshToken')
  );
  await authorization.ref.delete();
}
