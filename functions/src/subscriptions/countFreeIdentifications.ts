import { millisecondsInDay } from 'date-fns/constants';
import {
  Timestamp,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

import { getMonthKey } from '@/lib/domain/subscription/usage';

import { usersCollection } from '../shared/users';

/** Longer than any calendar month in any time zone. */
const LOOKBACK_MS = 33 * millisecondsInDay;

/**
 * A tombstone has no `createdAt`, and a device clock can run ahead, so the time
 * at which the document first reached the server is the upper bound.
 */
function getIdentifiedAt(identification: QueryDocumentSnapshot): number {
  return Math.min(
    identification.createTime.toMillis(),
    identification.get('createdAt') ?? identification.get('deletedAt')
  );
}

/** Counts this month's synced identifications, deleted ones included, that were made from `freeSince` on. */
export async function countFreeIdentifications(
  userId: string,
  freeSince: number,
  now: number,
  utcOffsetMinutes: number
): Promise<number> {
  const { docs } = await usersCollection
    .doc(userId)
    .collection('identifications')
    .where(
      'syncedAt',
      '>=',
      Timestamp.fromMillis(Math.max(freeSince, now - LOOKBACK_MS))
    )
    .select('createdAt', 'deletedAt', 'utcOffsetMinutes')
    .get();

  const currentMonth = getMonthKey(now, utcOffsetMinutes);
  return docs.filter((identification) => {
    const identifiedAt = getIdentifiedAt(identification);
    const month = getMonthKey(
      identifiedAt,
      identification.get('utcOffsetMinutes') ?? utcOffsetMinutes
    );
    return identifiedAt >= freeSince && month === currentMonth;
  }).length;
}
