import { HttpsError } from 'firebase-functions/https';

import { firestore } from './firebase';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/** Counts one request by `userId`, and throws `resource-exhausted` beyond `maxCount` per window. */
export async function enforceRateLimit(
  userId: string,
  { name, maxCount, windowMs }: RateLimit
): Promise<void> {
  const reference = firestore.doc(`users/${userId}/rateLimits/${name}`);

  await firestore.runTransaction(async (transaction) => {
    const now = Date.now();
    const stored = (await transaction.get(reference)).data();
    const { count, resetsAt } =
      stored && stored.resetsAt > now
        ? stored
        : { count: 0, resetsAt: now + windowMs };
    if (count >= maxCount) {
      throw new HttpsError(
        'resource-exhausted',
        `${name} allows ${maxCount} requests per ${windowMs} ms`
      );
    }
    transaction.set(reference, { count: count + 1, resetsAt });
  });
}
