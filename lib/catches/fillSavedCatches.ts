import {
  canShareConditions,
  fillConditions,
  getConditionsRequest,
  needsAutoFill,
} from '@/lib/domain/catches/conditions';
import type {
  ConditionsRequest,
  FeedConditions,
} from '@/lib/domain/feeds/conditions';
import { LOCAL_OWNER_ID } from '@/lib/storage/storageKeys';
import type { RecordStore } from '@/lib/store/recordStoreTypes';
import type { SyncStores } from '@/lib/sync/syncContext';

/** Limits the calls that each sync makes during a feed outage. */
const MAX_UNCHANGED_CATCH_COUNT = 3;

type FetchFeed = (request: ConditionsRequest) => Promise<FeedConditions>;

/** Resolves to whether the catch changed. */
async function fillSavedCatch(
  records: RecordStore,
  fetchFeed: FetchFeed,
  id: string
): Promise<boolean> {
  const { partition, applyAutomaticWrite } = records.getState();
  const record = partition.getRecord('catches', id);
  const waters = partition.listRecords('waterBodies');
  const request = record && getConditionsRequest(record, waters);
  if (!request) return false;

  const feed = await fetchFeed(request);
  await applyAutomaticWrite('catches', id, (latestRecord) => {
    if (!canShareConditions(record, latestRecord, waters)) return null;
    const filledRecord = fillConditions(latestRecord, feed);
    return filledRecord === latestRecord ? null : filledRecord;
  });
  return partition.getRecord('catches', id)?.updatedAt !== record.updatedAt;
}

/**
 * Fills the catches that await conditions one at a time, the last saved first.
 * Stops when offline or signed out, and rejects when a request or write does.
 */
export async function fillSavedCatches(
  { connection, records }: SyncStores,
  fetchFeed: FetchFeed
): Promise<void> {
  const { partition } = records.getState();
  if (partition.ownerId === LOCAL_OWNER_ID) return;
  const unfilledCatches = partition
    .listRecords('catches')
    .filter((record) => record.lat !== null && needsAutoFill(record))
    .sort((left, right) => right.updatedAt - left.updatedAt);

  let unchangedCount = 0;
  for (const { id } of unfilledCatches) {
    const isActive =
      connection.getState().isOnline &&
      records.getState().partition === partition;
    if (!isActive || unchangedCount === MAX_UNCHANGED_CATCH_COUNT) return;
    if (!(await fillSavedCatch(records, fetchFeed, id))) unchangedCount += 1;
  }
}
