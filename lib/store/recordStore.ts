import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { Clock } from '@/lib/services/clock';
import {
  commitChanges,
  type Change,
  type StorageServices,
} from '@/lib/storage/commitChanges';
import { openPartition, wipePartition } from '@/lib/storage/ownerPartitions';
import { Partition } from '@/lib/storage/partition';
import { LOCAL_OWNER_ID } from '@/lib/storage/storageKeys';

import { createRecordActions } from './recordStoreActions';
import type {
  RecordState,
  RecordStore,
  RunTransaction,
} from './recordStoreTypes';

interface Owner {
  id: string;
  /** Null until a load succeeds. */
  partition: Partition | null;
}

function countQueuedWrites(changes: Change[]): number {
  return changes.filter(
    (change) =>
      change.type === 'setRecord' && change.record.syncState === 'pending'
  ).length;
}

export function createRecordStore(
  services: StorageServices & { clock: Clock }
): RecordStore {
  // Loads, commits and wipes run one at a time, in call order.
  const enqueue = pLimit(1);
  let currentOwner: Owner = { id: LOCAL_OWNER_ID, partition: null };

  return createStore<RecordState>((set) => {
    async function ensureLoaded(owner: Owner): Promise<Partition> {
      if (owner.partition) return owner.partition;
      try {
        const partition = await openPartition(services, owner.id);
        owner.partition = partition;
        if (owner === currentOwner) set({ status: 'ready', partition });
        return partition;
      } catch (error) {
        if (owner === currentOwner) set({ status: 'error' });
        throw error;
      }
    }

    const runTransaction: RunTransaction = (createChanges) => {
      const owner = currentOwner;
      return enqueue(async () => {
        const partition = await ensureLoaded(owner);
        const changes = createChanges(partition);
        if (changes.length === 0) return;
        await commitChanges(services, partition, changes);
        // `set` also notifies subscribers of the change to `partition`.
        set(({ queuedWriteCount }) => ({
          queuedWriteCount: queuedWriteCount + countQueuedWrites(changes),
        }));
      });
    };

    async function openOwner(ownerId: string): Promise<void> {
      if (ownerId !== currentOwner.id) {
        currentOwner = { id: ownerId, partition: null };
      }
      if (currentOwner.partition) return;
      set({ status: 'loading', partition: new Partition(ownerId) });
      // `status` reports a failed load.
      await enqueue(ensureLoaded, currentOwner).catch(() => undefined);
    }

    async function wipeOwner(ownerId: string): Promise<void> {
      const operations = [enqueue(() => wipePartition(services, ownerId))];
      if (ownerId === currentOwner.id) {
        currentOwner = { id: LOCAL_OWNER_ID, partition: null };
        operations.push(openOwner(LOCAL_OWNER_ID));
      }
      await Promise.all(operations);
    }

    return {
      status: 'loading',
      partition: new Partition(LOCAL_OWNER_ID),
      queuedWriteCount: 0,
      openOwner,
      wipeOwner,
      runTransaction,
      ...createRecordActions(runTransaction, services.clock),
    };
  });
}
