import { getLocales } from 'expo-localization';
import { onAuthStateChanged } from 'firebase/auth';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Account, DisplayUnits, UserProfile } from '@/lib/domain/user';
import { LOCAL_OWNER_ID } from '@/lib/storage/storageKeys';

import { useServices, useStores } from './useAppContext';

const LOCALE_UNITS: DisplayUnits =
  getLocales()[0].measurementSystem === 'metric' ? 'metric' : 'imperial';

export function useAccount(): Account | null {
  return useStore(useStores().session, (session) => session.account);
}

/** Returns the same object until a field changes. */
export function useProfile(): UserProfile {
  return useStore(
    useStores().session,
    useShallow((session) => session.profile)
  );
}

/** Returns the ID that partitions this user's data on the device. */
export function useOwnerId(): string {
  return useAccount()?.userId ?? LOCAL_OWNER_ID;
}

export function useDisplayUnits(): DisplayUnits {
  return useStore(
    useStores().session,
    ({ pendingDisplayUnits, profile }) =>
      pendingDisplayUnits ?? profile.displayUnits ?? LOCALE_UNITS
  );
}

/** True until the user signs in or skips sign-in. */
export function useIsFirstLaunch(): boolean {
  return useStore(
    useStores().session,
    ({ account, hasSkippedSignIn }) => !account && !hasSkippedSignIn
  );
}

/** Returns the user that Firebase Authentication has credentials for; undefined while it loads them. */
export function useAuthenticatedUserId(): string | null | undefined {
  const { auth } = useServices().firebase;
  const [userId, setUserId] = useState<string | null | undefined>(
    auth.currentUser?.uid
  );
  useEffect(
    () => onAuthStateChanged(auth, (user) => setUserId(user?.uid ?? null)),
    [auth]
  );
  return userId;
}

/** A revoked session keeps its account and records, and cannot sync until the next sign-in. */
export function useIsSessionRevoked(): boolean {
  const account = useAccount();
  const authenticatedUserId = useAuthenticatedUserId();
  if (!account || authenticatedUserId === undefined) return false;
  return authenticatedUserId !== account.userId;
}

/** True when the user is signed in and the session is not revoked. */
export function useHasValidSession(): boolean {
  const account = useAccount();
  const isSessionRevoked = useIsSessionRevoked();
  return account !== null && !isSessionRevoked;
}
