import { COLLECTION_NAMES } from '@/lib/domain/records/collections';

import { pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';
import type { SyncContext } from './syncContext';

/** Pulls first, which resolves most conflicts before they can reject a batch. */
export async function syncRecords(context: SyncContext): Promise<void> {
  // Merging a deleted identification depends on whether its hatch was deleted.
  await pullRecords(context, ['hatches']);
  await pullRecords(
    context,
    COLLECTION_NAMES.filter((name) => name !== 'hatches')
  );

  const entries = context.partition.pendingQueue
    .listItems()
    .filter(({ record }) => record.syncState === 'pending');
  await pushRecords(context, entries);

  // Moves the cursors past the pushed documents, so the next sync reads none of them.
  const pushedCollections = new Set(entries.map((entry) => entry.collection));
  await pullRecords(context, [...pushedCollections]);
}
