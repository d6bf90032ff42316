import type { StoreApi } from 'zustand/vanilla';

import type {
  CollectionName,
  RecordReference,
} from '@/lib/domain/records/collections';
import type { Change } from '@/lib/storage/commitChanges';
import type { Partition } from '@/lib/storage/partition';
import type {
  PatchFactory,
  RecordFields,
  RecordInput,
} from '@/lib/storage/recordChanges';

export type LoadStatus = 'loading' | 'ready' | 'error';

/**
 * Each action is one storage write and resolves when that write completes. It
 * rejects with `ZodError` for invalid fields and `StorageWriteError` on a full disk.
 */
export interface RecordActions {
  saveRecord<Name extends CollectionName>(
    collection: Name,
    fields: RecordFields<Name>
  ): Promise<void>;
  saveRecords(inputs: readonly RecordInput[]): Promise<void>;
  deleteRecord(collection: CollectionName, id: string): Promise<void>;
  deleteRecords(references: readonly RecordReference[]): Promise<void>;
  /** A write that loses to any edit or deletion by the angler, on any device. */
  applyAutomaticWrite<Name extends CollectionName>(
    collection: Name,
    id: string,
    createPatch: PatchFactory<Name>
  ): Promise<void>;
}

/** Commits the changes that `createChanges` derives from the latest state of the partition. */
export type RunTransaction = (
  createChanges: (partition: Partition) => Change[]
) => Promise<void>;

export interface RecordState extends RecordActions {
  status: LoadStatus;
  /** Empty until `status` is `ready`. It is mutable: select its records, not the object. */
  partition: Partition;
  /** The number of record versions that this device has queued for a push. */
  queuedWriteCount: number;
  /** Switches to the partition of `ownerId`, or repeats its failed load. Never rejects. */
  openOwner(ownerId: string): Promise<void>;
  /** Deletes the data of `ownerId` from this device. If it is open, the local owner replaces it. */
  wipeOwner(ownerId: string): Promise<void>;
  runTransaction: RunTransaction;
}

export type RecordStore = StoreApi<RecordState>;
