import { z } from 'zod';

import {
  accountSchema,
  DEFAULT_PROFILE,
  displayUnitsSchema,
  userProfileSchema,
} from '@/lib/domain/user';
import type { KeyValueStorage } from '@/lib/services/keyValueStorage';

import { loadPersistedStore, type PersistedStore } from './persistedStore';

const sessionSchema = z.object({
  account: accountSchema.nullable().default(null),
  /** The last copy of `users/{uid}` that was read from the server. */
  profile: userProfileSchema.default(DEFAULT_PROFILE),
  hasSkippedSignIn: z.boolean().default(false),
  /** Overrides `profile.displayUnits` until it has been pushed. */
  pendingDisplayUnits: displayUnitsSchema.nullable().default(null),
  /** The users whose deletion request the server has not confirmed. */
  pendingDeletionUserIds: z.array(z.string()).default([]),
  /** The deleted user whose data may still be on this device. */
  pendingWipeUserId: z.string().nullable().default(null),
});

export type Session = z.infer<typeof sessionSchema>;
export type SessionStore = PersistedStore<Session>;

/** The session is stored on the device, so launch never waits for the network. */
export function loadSessionStore(
  storage: KeyValueStorage
): Promise<SessionStore> {
  return loadPersistedStore(storage, 'session', sessionSchema);
}
