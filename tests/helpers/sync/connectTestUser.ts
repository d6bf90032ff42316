import { randomUUID } from 'node:crypto';

import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';

import { LOOPBACK_HOST } from '@/dev/config';
import { connectEmulators } from '@/dev/connectEmulators';
import type { TestUser } from '@/dev/logins';
import type { FirebaseConnection } from '@/lib/services/firebase';

/** Resolves to a new emulator client, signed in when `user` is given. */
export async function connectTestUser(
  user?: TestUser
): Promise<FirebaseConnection> {
  const connection = connectEmulators(
    LOOPBACK_HOST,
    inMemoryPersistence,
    randomUUID()
  );
  if (user) await signInWithCustomToken(connection.auth, user.customToken);
  return connection;
}
