import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { PendingItem } from '@/lib/storage/pendingQueue';
import type { SyncPhase, SyncState, SyncTask } from '@/lib/store/syncStore';

import { useStores } from './useAppContext';
import { useIsOnline } from './useConnection';
import { useAccount } from './useSession';

export interface SyncStatus extends Pick<
  SyncState,
  'isSyncing' | 'lastSyncedAt' | 'failure' | 'syncNow'
> {
  isOnline: boolean;
  isSignedIn: boolean;
  /** Includes the failed records. */
  pendingCount: number;
  failedCount: number;
  unreadableCount: number;
}

export function useSyncStatus(): SyncStatus {
  const { records, sync } = useStores();
  const { isSyncing, lastSyncedAt, failure, syncNow } = useStore(sync);
  const isOnline = useIsOnline();
  const isSignedIn = useAccount() !== null;
  const counts = useStore(
    records,
    useShallow(({ partition }) => ({
      pendingCount: partition.pendingQueue.itemCount,
      failedCount: partition.pendingQueue.failedCount,
      unreadableCount: partition.unreadablePaths.size,
    }))
  );

  return {
    ...counts,
    isSyncing,
    lastSyncedAt,
    failure,
    syncNow,
    isOnline,
    isSignedIn,
  };
}

export function usePendingItems(): readonly PendingItem[] {
  return useStore(useStores().records, ({ partition }) =>
    partition.pendingQueue.listItems()
  );
}

export function useRetryItems(): SyncState['retryItems'] {
  return useStore(useStores().sync, (state) => state.retryItems);
}

/** Runs `task` in each sync while the calling component is mounted. */
export function useSyncTask(phase: SyncPhase, task: SyncTask): void {
  const { sync } = useStores();
  useEffect(
    () => sync.getState().addSyncTask(phase, task),
    [sync, phase, task]
  );
}
