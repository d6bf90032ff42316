import { randomUUID } from 'node:crypto';

import type { UserProfile } from '@/lib/domain/user';

import {
  createLoginProfile,
  LOGIN_NAMES,
  type LoginKind,
  type TestUser,
} from '../logins';
import { adminAuth, adminFirestore } from './emulatorAdmin';
import { seedGrant } from './seedSubscriptions';

export async function createTestUser(
  kind: LoginKind,
  profileChanges: Partial<UserProfile> = {},
  userId: string = `${kind}-${randomUUID().slice(0, 8)}`
): Promise<TestUser> {
  const email = `${userId}@example.com`;
  const displayName = LOGIN_NAMES[kind];
  const profile = {
    ...createLoginProfile(kind, Date.now()),
    ...profileChanges,
  };

  await adminAuth.createUser({
    uid: userId,
    email,
    emailVerified: true,
    displayName,
  });
  if (profile.role !== 'angler')
    await adminAuth.setCustomUserClaims(userId, { [profile.role]: true });
  await adminFirestore.collection('users').doc(userId).set(profile);
  await seedGrant(userId, profile);

  const customToken = await adminAuth.createCustomToken(userId);
  return { account: { userId, email, displayName }, profile, customToken };
}
