import { millisecondsInHour } from 'date-fns/constants';
import { HttpsError } from 'firebase-functions/https';

import { firestore } from './firebase';

export interface RateLimit {
  name: string;
  maxHourlyCount: number;
}

/** Counts one request by `userId`, and throws `resource-exhausted` beyond `maxHourlyCount`. */
export async function enforceRateLimit(
  userId: string,
  { name, maxHourlyCount }: RateLimit
): Promise<void> {
  const reference = firestore.doc(`users/${userId}/rateLimits/${name}`);

  await firestore.runTransaction(async (transaction) => {
    const now = Date.now();
    const stored = (await transaction.get(reference)).data();
    const { count, resetsAt } =
      stored && stored.resetsAt > now
        ? stored
        : { count: 0, resetsAt: now + millisecondsInHour };
    if (count >= maxHourlyCount) {
      throw new HttpsError(
        'resource-exhausted',
        `${name} allows ${maxHourlyCount} requests per hour`
      );
    }
    transaction.set(reference, { count: count + 1, resetsAt });
  });
}
