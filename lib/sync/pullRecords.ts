import type { CollectionName } from '@/lib/domain/records/collections';
import type { PullCursor } from '@/lib/storage/storedValues';

import { waitForAll } from './concurrency';
import { mergeRemoteRecord } from './mergeRemoteRecord';
import { PULL_PAGE_SIZE, type RemoteChange } from './remoteRecords';
import type { SyncContext } from './syncContext';

/**
 * `syncedAt` is assigned before a write commits, so when two devices push at
 * once, a document can become visible behind the cursor. A pull that finds
 * changes therefore reads this interval before the cursor again.
 */
const CURSOR_OVERLAP_SECONDS = 5;

function rewindCursor(cursor: PullCursor): PullCursor {
  return { ...cursor, seconds: cursor.seconds - CURSOR_OVERLAP_SECONDS };
}

async function pullCollection(
  { remoteRecords, userId, partition, runTransaction }: SyncContext,
  collection: CollectionName
): Promise<void> {
  function readPage(cursor: PullCursor | undefined): Promise<RemoteChange[]> {
    return remoteRecords.readChanges(userId, collection, cursor);
  }

  /** The cursor is committed with its page, so an interrupted pull skips nothing. */
  function commitPage(page: RemoteChange[], cursor: PullCursor): Promise<void> {
    return runTransaction(() => [
      ...page.flatMap(({ cursor: { id }, fields }) =>
        mergeRemoteRecord(partition, { collection, id }, fields)
      ),
      { type: 'setCursor', collection, cursor },
    ]);
  }

  async function rereadOverlap(storedCursor: PullCursor): Promise<void> {
    let cursor = rewindCursor(storedCursor);
    while (cursor.seconds <= storedCursor.seconds) {
      const page = await readPage(cursor);
      await commitPage(page, storedCursor);
      if (page.length < PULL_PAGE_SIZE) return;
      cursor = page[page.length - 1].cursor;
    }
  }

  const storedCursor = partition.cursors.get(collection);
  let page = await readPage(storedCursor);
  if (storedCursor && page.length > 0) await rereadOverlap(storedCursor);
  while (page.length > 0) {
    const { cursor } = page[page.length - 1];
    await commitPage(page, cursor);
    page = page.length === PULL_PAGE_SIZE ? await readPage(cursor) : [];
  }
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
