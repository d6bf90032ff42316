import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordReference,
} from '@/lib/domain/records/collections';
import { getPhotoPath } from '@/lib/domain/records/fields';

import { PendingQueue } from './pendingQueue';
import { SnapshotMap } from './snapshotMap';
import { getRecordPath } from './storageKeys';
import {
  getPhotoKey,
  type PhotoTask,
  type PullCursor,
  type RecordEntry,
  type StoredRecord,
  type StoredVersion,
} from './storedValues';

/**
 * The in-memory copy of one owner's stored data. It is updated in place, so
 * the cost of a save does not depend on the record count.
 */
export class Partition {
  readonly pendingQueue = new PendingQueue();
  readonly cursors = new Map<CollectionName, PullCursor>();
  /** The paths of the quarantined records that have no readable version. */
  readonly unreadablePaths = new Set<string>();

  private readonly records = Object.fromEntries(
    COLLECTION_NAMES.map((collection) => [collection, new SnapshotMap()])
  ) as { [Name in CollectionName]: SnapshotMap<StoredRecord<Name>> };
  private readonly tombstones = new Map<string, StoredVersion>();
  private readonly photoTasks = new SnapshotMap<PhotoTask>();

  constructor(readonly ownerId: string) {}

  /** Returns the same array until `collection` changes. */
  listRecords<Name extends CollectionName>(
    collection: Name
  ): readonly StoredRecord<Name>[] {
    return this.records[collection].listValues();
  }

  getRecord<Name extends CollectionName>(
    collection: Name,
    id: string
  ): StoredRecord<Name> | undefined {
    return this.records[collection].get(id);
  }

  /** Returns the record or its tombstone. */
  getVersion(reference: RecordReference): StoredVersion | undefined {
    return (
      this.records[reference.collection].get(reference.id) ??
      this.tombstones.get(getRecordPath(reference))
    );
  }

  setVersion({ collection, record }: RecordEntry): void {
    const reference = { collection, id: record.id };
    const path = getRecordPath(reference);
    const records: SnapshotMap<StoredVersion> = this.records[collection];
    if (record.deletedAt === null) {
      records.set(record.id, record);
      this.tombstones.delete(path);
    } else {
      records.delete(record.id);
      this.tombstones.set(path, record);
    }
    this.unreadablePaths.delete(path);
    this.updatePendingQueue(reference);
  }

  /** Returns the file path of each photo that a record or a photo task refers to. */
  listPhotoPaths(): string[] {
    const photoKeys = [
      ...COLLECTION_NAMES.flatMap((collection) =>
        this.listRecords(collection).map(getPhotoKey)
      ),
      ...this.listPhotoTasks().map(({ photoKey }) => photoKey),
    ];
    return photoKeys.filter((photoKey) => photoKey !== null).map(getPhotoPath);
  }

  listPhotoTasks(): readonly PhotoTask[] {
    return this.photoTasks.listValues();
  }

  getPhotoTask(photoKey: string): PhotoTask | undefined {
    return this.photoTasks.get(photoKey);
  }

  setPhotoTask(task: PhotoTask): void {
    this.photoTasks.set(task.photoKey, task);
    this.updatePendingQueue(task.reference);
  }

  deletePhotoTask(task: PhotoTask): void {
    this.photoTasks.delete(task.photoKey);
    this.updatePendingQueue(task.reference);
  }

  private updatePendingQueue(reference: RecordReference): void {
    const record = this.getVersion(reference);
    if (!record) return;
    const photoKey = getPhotoKey(record);
    const task = photoKey === null ? undefined : this.getPhotoTask(photoKey);
    this.pendingQueue.updateItem(
      { collection: reference.collection, record },
      task?.operation === 'upload' ? task : null
    );
  }
}
