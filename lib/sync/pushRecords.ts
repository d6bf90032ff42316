import type { Change } from '@/lib/storage/commitChanges';
import type { Partition } from '@/lib/storage/partition';
import type { RecordEntry, SyncState } from '@/lib/storage/storedValues';

import { waitForAll } from './concurrency';
import { mergeRemoteRecord } from './mergeRemoteRecord';
import type { SyncContext } from './syncContext';
import { classifyFailure } from './syncFailure';

const PUSH_BATCH_SIZE = 50;

/** Returns no change for a record that was replaced after `entry` was read. */
export function createStateChanges(
  partition: Partition,
  { collection, record }: RecordEntry,
  syncState: SyncState
): Change[] {
  if (partition.getVersion({ collection, id: record.id }) !== record) return [];
  return [{ type: 'setRecord', collection, record: { ...record, syncState } }];
}

/** Resolves to false when the server refuses the write. */
async function tryWrite(
  { remoteRecords, userId }: SyncContext,
  entries: readonly RecordEntry[]
): Promise<boolean> {
  try {
    await remoteRecords.writeRecords(userId, entries);
    return true;
  } catch (error) {
    if (classifyFailure(error) === 'refused') return false;
    throw error;
  }
}

/**
 * The server refuses a stale version and an invalid one with the same code.
 * Its copy replaces a stale version, so only an invalid one becomes `failed`.
 */
async function resolveRefusal(
  context: SyncContext,
  entry: RecordEntry
): Promise<void> {
  const { remoteRecords, userId, runTransaction } = context;
  const reference = { collection: entry.collection, id: entry.record.id };
  const fields = await remoteRecords.readRecord(userId, reference);
  if (fields) {
    await runTransaction((partition) =>
      mergeRemoteRecord(partition, reference, fields)
    );
  }
  await runTransaction((partition) =>
    createStateChanges(partition, entry, 'failed')
  );
}

async function pushBatch(
  context: SyncContext,
  batch: readonly RecordEntry[]
): Promise<void> {
  if (await tryWrite(context, batch)) {
    await context.runTransaction((partition) =>
      batch.flatMap((entry) => createStateChanges(partition, entry, 'synced'))
    );
  } else if (batch.length === 1) {
    await resolveRefusal(context, batch[0]);
  } else {
    // One refused record rejects its whole batch.
    await waitForAll(batch.map((entry) => pushBatch(context, [entry])));
  }
}

export async function pushRecords(
  context: SyncContext,
  entries: readonly RecordEntry[]
): Promise<void> {
  for (let index = 0; index < entries.length; index += PUSH_BATCH_SIZE) {
    await pushBatch(context, entries.slice(index, index + PUSH_BATCH_SIZE));
  }
}
