import { HttpsError } from 'firebase-functions/https';

import type { Caller } from '../shared/callable';

/** An ID token outlives a revocation, so the stored role must agree with the claim. */
export function assertRole(
  { userId, token, profile }: Caller,
  role: 'guide' | 'admin'
): void {
  if (token[role] !== true || profile.role !== role) {
    throw new HttpsError(
      'permission-denied',
      `User ${userId} does not have the ${role} role`
    );
  }
}
