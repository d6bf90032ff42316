import type { Clock } from '@/lib/services/clock';
import type { FileStore } from '@/lib/services/fileStore';
import type { MediaStore } from '@/lib/services/mediaStore';
import type { Partition } from '@/lib/storage/partition';
import { LOCAL_OWNER_ID } from '@/lib/storage/storageKeys';
import type { ConnectionStore } from '@/lib/store/connectionStore';
import type { RecordStore, RunTransaction } from '@/lib/store/recordStoreTypes';

import type { RemoteRecords } from './remoteRecords';

export interface SyncServices {
  clock: Clock;
  files: FileStore;
  mediaStore: MediaStore;
  remoteRecords: RemoteRecords;
}

export interface SyncStores {
  connection: ConnectionStore;
  records: RecordStore;
}

/** The dependencies of one sync run, bound to the user who was signed in when it started. */
export interface SyncContext extends SyncServices {
  userId: string;
  partition: Partition;
  /** False once the device is offline or another owner is open. */
  isActive(): boolean;
  /** Rejects once another owner is open, so a late response never reaches that owner's records. */
  runTransaction: RunTransaction;
}

/** Returns null while offline, signed out, or before the records have loaded. */
export function createSyncContext(
  services: SyncServices,
  { connection, records }: SyncStores
): SyncContext | null {
  const { partition, status, runTransaction } = records.getState();
  const userId = partition.ownerId;
  const isOpen = (): boolean => records.getState().partition === partition;
  const isActive = (): boolean => isOpen() && connection.getState().isOnline;
  if (status !== 'ready' || userId === LOCAL_OWNER_ID || !isActive()) {
    return null;
  }

  return {
    ...services,
    userId,
    partition,
    isActive,
    async runTransaction(createChanges) {
      if (!isOpen()) throw new Error(`Partition of userId ${userId} is closed`);
      await runTransaction(createChanges);
    },
  };
}
