import pLimit from 'p-limit';

import {
  EMPTY_REPORT_QUEUE,
  reportQueueSchema,
  type ReportQueue,
} from '@/lib/domain/reports/reportQueue';
import type { KeyValueStorage } from '@/lib/services/keyValueStorage';
import { StorageWriteError } from '@/lib/storage/commitChanges';
import { getOwnerKey } from '@/lib/storage/storageKeys';

export type QueueUpdate = (queue: ReportQueue) => ReportQueue;

/** Updates run one at a time, so none overwrites another. */
const runExclusively = pLimit(1);

function getQueueKey(userId: string): string {
  return getOwnerKey(userId, 'reportQueue');
}

export async function readReportQueue(
  storage: KeyValueStorage,
  userId: string
): Promise<ReportQueue> {
  const json = await storage.getItem(getQueueKey(userId));
  return json === null
    ? EMPTY_REPORT_QUEUE
    : reportQueueSchema.parse(JSON.parse(json));
}

export function updateReportQueue(
  storage: KeyValueStorage,
  userId: string,
  applyUpdate: QueueUpdate
): Promise<void> {
  return runExclusively(async () => {
    const queue = applyUpdate(await readReportQueue(storage, userId));
    const isEmpty = queue.posts.length === 0 && queue.withdrawnIds.length === 0;
    try {
      if (isEmpty) await storage.removeItem(getQueueKey(userId));
      else await storage.setItem(getQueueKey(userId), JSON.stringify(queue));
    } catch (error) {
      throw new StorageWriteError(error);
    }
  });
}
