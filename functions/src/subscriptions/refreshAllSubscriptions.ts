import pLimit from 'p-limit';

import { usersCollection } from '../shared/users';
import { recheckReceipts } from './checkReceipt';
import { subscriptionsCollection } from './references';
import { updateSubscriptionFields } from './updateProfile';

const MAX_CONCURRENT_USER_COUNT = 10;

/** Finds each user whose store subscription can still change, or whose `subExpiresAt` has passed. */
async function listDueUserIds(): Promise<string[]> {
  const now = Date.now();
  const [subscriptions, paidUsers] = await Promise.all([
    subscriptionsCollection
      .where('refreshUntil', '>', now)
      .select('userId')
      .get(),
    usersCollection
      .where('subStatus', 'in', ['active', 'grace'])
      .where('subExpiresAt', '<=', now)
      .select()
      .get(),
  ]);
  return [
    ...new Set<string>([
      ...subscriptions.docs.map((subscription) => subscription.get('userId')),
      ...paidUsers.docs.map((user) => user.id),
    ]),
  ];
}

async function refreshUser(userId: string): Promise<void> {
  try {
    await recheckReceipts(userId);
    await updateSubscriptionFields(userId);
  } catch (error) {
    console.error(`Subscription refresh failed for user ${userId}`, error);
  }
}

export async function refreshAllSubscriptions(): Promise<void> {
  const limitConcurrency = pLimit(MAX_CONCURRENT_USER_COUNT);
  const userIds = await listDueUserIds();
  await Promise.all(
    userIds.map((userId) => limitConcurrency(refreshUser, userId))
  );
}
