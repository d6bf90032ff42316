import type {
  CollectionName,
  RecordReference,
} from '@/lib/domain/records/collections';
import { getPhotoPath } from '@/lib/domain/records/fields';
import type { FileStore } from '@/lib/services/fileStore';
import type { KeyValueStorage } from '@/lib/services/keyValueStorage';

import type { Partition } from './partition';
import { getOwnerKey, getRecordPath } from './storageKeys';
import type { PhotoTask, PullCursor, RecordEntry } from './storedValues';

export interface StorageServices {
  storage: KeyValueStorage;
  files: FileStore;
}

export type Change =
  | ({ type: 'setRecord' } & RecordEntry)
  | { type: 'setPhotoTask'; task: PhotoTask }
  | { type: 'deletePhotoTask'; task: PhotoTask }
  | { type: 'setCursor'; collection: CollectionName; cursor: PullCursor }
  | { type: 'quarantine'; reference: RecordReference; value: unknown };

/** The device rejected a write, typically because its disk is full. */
export class StorageWriteError extends Error {
  constructor(cause: unknown) {
    super('Writing to key-value storage failed', { cause });
    this.name = 'StorageWriteError';
  }
}

/** Returns the key of `change` within its partition, and the value under that key. */
function getStorageItem(change: Change): [key: string, value: unknown] {
  switch (change.type) {
    case 'setRecord':
      return [
        `records/${change.collection}/${change.record.id}`,
        change.record,
      ];
    case 'setPhotoTask':
    case 'deletePhotoTask':
      return [`photoTasks/${change.task.photoKey}`, change.task];
    case 'setCursor':
      return [`cursors/${change.collection}`, change.cursor];
    case 'quarantine':
      return [`quarantine/${getRecordPath(change.reference)}`, change.value];
  }
}

async function writeChanges(
  storage: KeyValueStorage,
  ownerId: string,
  changes: Change[]
): Promise<void> {
  const writtenItems: [string, string][] = [];
  const removedKeys: string[] = [];
  for (const change of changes) {
    const [relativeKey, value] = getStorageItem(change);
    const key = getOwnerKey(ownerId, relativeKey);
    if (change.type === 'deletePhotoTask') removedKeys.push(key);
    else writtenItems.push([key, JSON.stringify(value)]);
  }
  try {
    if (writtenItems.length > 0) await storage.multiSet(writtenItems);
    if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
  } catch (error) {
    throw new StorageWriteError(error);
  }
}

/** Applies `change` in memory only. */
export function applyChange(partition: Partition, change: Change): void {
  switch (change.type) {
    case 'setRecord':
      partition.setVersion(change);
      break;
    case 'setPhotoTask':
      partition.setPhotoTask(change.task);
      break;
    case 'deletePhotoTask':
      partition.deletePhotoTask(change.task);
      break;
    case 'setCursor':
      partition.cursors.set(change.collection, change.cursor);
      break;
    case 'quarantine':
      if (!partition.getVersion(change.reference)) {
        partition.unreadablePaths.add(getRecordPath(change.reference));
      }
  }
}

/** Writes `changes` to storage and then to `partition`, which a failed write leaves unchanged. */
export async function commitChanges(
  { storage, files }: StorageServices,
  partition: Partition,
  changes: Change[]
): Promise<void> {
  await writeChanges(storage, partition.ownerId, changes);
  // A failed deletion does not fail the commit: the removal task repeats it.
  await Promise.allSettled(
    changes
      .filter((change) => change.type === 'setPhotoTask')
      .filter(({ task }) => task.operation === 'remove')
      .map(({ task }) => files.deleteFile(getPhotoPath(task.photoKey)))
  );
  for (const change of changes) applyChange(partition, change);
}
