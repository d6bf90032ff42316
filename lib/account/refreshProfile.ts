import type { Firestore } from 'firebase/firestore/lite';
import pLimit from 'p-limit';

import { fetchProfile, pushDisplayUnits } from '@/lib/api/profile';
import { getChangedValues } from '@/lib/domain/getChangedValues';
import type { SessionStore } from '@/lib/store/sessionStore';

/** Refreshes run one at a time, so an older response never replaces a newer one. */
const enqueue = pLimit(1);

async function syncProfile(
  firestore: Firestore,
  session: SessionStore
): Promise<void> {
  const {
    account,
    pendingDisplayUnits,
    profile: initialProfile,
  } = session.getState();
  if (!account) return;

  if (pendingDisplayUnits) {
    await pushDisplayUnits(firestore, account.userId, pendingDisplayUnits);
  }
  const profile = await fetchProfile(firestore, account.userId);

  // The user, the units or the subscription may have changed during the requests.
  const latest = session.getState();
  if (latest.account?.userId !== account.userId) return;
  const areUnitsPushed = latest.pendingDisplayUnits === pendingDisplayUnits;
  await session.saveState({
    profile: {
      ...profile,
      ...getChangedValues(initialProfile, latest.profile),
    },
    pendingDisplayUnits: areUnitsPushed ? null : latest.pendingDisplayUnits,
  });
}

/** Pushes `pendingDisplayUnits`, then stores the server's profile. Does nothing while signed out. */
export function refreshProfile(
  firestore: Firestore,
  session: SessionStore
): Promise<void> {
  return enqueue(syncProfile, firestore, session);
}
