import { SnapshotMap } from './snapshotMap';
import { getRecordPath } from './storageKeys';
import type { PhotoTask, RecordEntry } from './storedValues';

/** A record whose latest version or photo has not reached the server. */
export interface PendingItem extends RecordEntry {
  photoUpload: PhotoTask | null;
  hasFailed: boolean;
}

/** The pending items of a partition. It is derived from the records and photo tasks, and never stored. */
export class PendingQueue {
  private readonly items = new SnapshotMap<PendingItem>();
  private readonly failedPaths = new Set<string>();

  get itemCount(): number {
    return this.items.size;
  }

  get failedCount(): number {
    return this.failedPaths.size;
  }

  listItems(): readonly PendingItem[] {
    return this.items.listValues();
  }

  updateItem(entry: RecordEntry, photoUpload: PhotoTask | null): void {
    const { collection, record } = entry;
    const path = getRecordPath({ collection, id: record.id });
    const hasFailed =
      record.syncState === 'failed' || Boolean(photoUpload?.failure);

    if (hasFailed) this.failedPaths.add(path);
    else this.failedPaths.delete(path);

    if (record.syncState === 'synced' && !photoUpload) this.items.delete(path);
    else this.items.set(path, { collection, record, photoUpload, hasFailed });
  }
}
