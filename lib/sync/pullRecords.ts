import type { CollectionName } from '@/lib/domain/records/collections';

import { mergeRemoteRecord } from './mergeRemoteRecord';
import { PULL_PAGE_SIZE } from './remoteRecords';
import type { SyncContext } from './syncContext';
import { waitForAll } from './concurrency';

/** Resolves to the number of documents in the page. */
async function pullPage(
  context: SyncContext,
  collection: CollectionName
): Promise<number> {
  const { remoteRecords, userId, partition } = context;
  const page = await remoteRecords.readChanges(
    userId,
    collection,
    partition.cursors.get(collection)
  );
  if (page.length === 0) return 0;

  // The cursor is committed with its page, so an interrupted pull skips nothing.
  await context.runTransaction(() => [
    ...page.flatMap(({ cursor, fields }) =>
      mergeRemoteRecord(partition, { collection, id: cursor.id }, fields)
    ),
    { type: 'setCursor', collection, cursor: page[page.length - 1].cursor },
  ]);
  return page.length;
}

async function pullCollection(
  context: SyncContext,
  collection: CollectionName
): Promise<void> {
  let documentCount: number;
  do {
    documentCount = await pullPage(context, collection);
  } while (documentCount === PULL_PAGE_SIZE);
}

/** Merges each document of `collections` that was written after the stored cursor. */
export function pullRecords(
  context: SyncContext,
  collections: readonly CollectionName[]
): Promise<void> {
  return waitForAll(
    collections.map((collection) => pullCollection(context, collection))
  );
}
