import type { Auth } from 'firebase/auth';

import { DEFAULT_PROFILE } from '@/lib/domain/user';
import type { Session, SessionStore } from '@/lib/store/sessionStore';

/** Only the display units outlast the account. */
export function createSignOutChanges({ profile }: Session): Partial<Session> {
  return {
    account: null,
    profile: { ...DEFAULT_PROFILE, displayUnits: profile.displayUnits },
    hasSkippedSignIn: true,
  };
}

/** Needs no network. The account's records stay on the device for its next sign-in. */
export async function signOut(
  auth: Auth,
  session: SessionStore
): Promise<void> {
  await Promise.all([
    session.saveState(createSignOutChanges(session.getState())),
    auth.signOut(),
  ]);
}
