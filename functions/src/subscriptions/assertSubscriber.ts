import { HttpsError } from 'firebase-functions/https';

import type { Caller } from '../shared/callable';

/** Compares `subExpiresAt` with server time, since the stored `subStatus` can be a day old. */
export function assertSubscriber({ userId, profile }: Caller): void {
  if (profile.subExpiresAt === null || profile.subExpiresAt <= Date.now()) {
    throw new HttpsError(
      'permission-denied',
      `User ${userId} has no active subscription`
    );
  }
}
