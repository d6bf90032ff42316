import { millisecondsInHour } from 'date-fns/constants';

import { adminFirestore } from '@/dev/server/emulatorAdmin';

/** Sets how many requests `userId` has sent to `endpointName` in the current rate limit window. */
export function setRequestCount(
  userId: string,
  endpointName: string,
  count: number
) {
  return adminFirestore
    .doc(`users/${userId}/rateLimits/${endpointName}`)
    .set({ count, resetsAt: Date.now() + millisecondsInHour });
}
