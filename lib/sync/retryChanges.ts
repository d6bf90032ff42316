import type { Change } from '@/lib/storage/commitChanges';
import type { Partition } from '@/lib/storage/partition';
import type { PendingItem } from '@/lib/storage/pendingQueue';
import { NO_ATTEMPTS } from '@/lib/storage/photoChanges';

import { createStateChanges } from './pushRecords';

/** Returns the changes that put the failed record and photo of `item` back in the queue. */
export function createRetryChanges(
  partition: Partition,
  item: PendingItem
): Change[] {
  const { record, photoUpload } = item;
  const changes =
    record.syncState === 'failed'
      ? createStateChanges(partition, item, 'pending')
      : [];
  if (
    photoUpload?.failure &&
    partition.getPhotoTask(photoUpload.photoKey) === photoUpload
  ) {
    changes.push({
      type: 'setPhotoTask',
      task: { ...photoUpload, ...NO_ATTEMPTS },
    });
  }
  return changes;
}
