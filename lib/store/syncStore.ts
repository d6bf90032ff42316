import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PendingItem } from '@/lib/storage/pendingQueue';
import type { SyncFailure } from '@/lib/storage/storedValues';
import { coalesceCalls } from '@/lib/sync/concurrency';
import { createRetryChanges } from '@/lib/sync/retryChanges';
import {
  createSyncContext,
  type SyncContext,
  type SyncServices,
  type SyncStores,
} from '@/lib/sync/syncContext';
import { classifyFailure, getBackoffMs } from '@/lib/sync/syncFailure';
import { getPhotoRetryDelayMs, syncPhotos } from '@/lib/sync/syncPhotos';
import { syncRecords } from '@/lib/sync/syncRecords';

export type SyncPhase = 'beforePull' | 'afterPull';
export type SyncTask = (userId: string) => Promise<void>;

export interface SyncState {
  isSyncing: boolean;
  /** When the records last synced since launch or sign-in. */
  lastSyncedAt: number | null;
  /** Why the last run stopped early. */
  failure: SyncFailure | null;
  /** Syncs the records, then the photos. Does nothing offline or signed out, and never rejects. */
  syncNow(): Promise<void>;
  /** Queues the failed ones of `items` again, then syncs. */
  retryItems(items: readonly PendingItem[]): Promise<void>;
  /** Runs `task` in each sync and ignores its rejection. Returns the function that removes it. */
  addSyncTask(phase: SyncPhase, task: SyncTask): () => void;
  /** Returns the delay before the next automatic run, or null when none is needed. */
  getRetryDelayMs(): number | null;
}

export type SyncStore = StoreApi<SyncState>;

export function createSyncStore(
  services: SyncServices,
  stores: SyncStores
): SyncStore {
  const tasks = {
    beforePull: new Set<SyncTask>(),
    afterPull: new Set<SyncTask>(),
  };
  let activeCallCount = 0;
  let consecutiveFailureCount = 0;

  async function runTasks(
    phase: SyncPhase,
    context: SyncContext
  ): Promise<void> {
    await Promise.allSettled(
      [...tasks[phase]].map((task) => task(context.userId))
    );
  }

  return createStore<SyncState>((set, get) => {
    function reportFailure(error: unknown): void {
      consecutiveFailureCount += 1;
      set({ failure: classifyFailure(error) });
    }

    /** The returned function resolves to whether `runStage` completed. */
    function createStageRunner(
      runStage: (context: SyncContext) => Promise<void>
    ): () => Promise<boolean> {
      return coalesceCalls(async () => {
        const context = createSyncContext(services, stores);
        if (!context) return false;
        try {
          await runStage(context);
          return context.isActive();
        } catch (error) {
          if (context.isActive()) reportFailure(error);
          return false;
        }
      });
    }

    // The stages are serialized separately, so a slow upload delays no record.
    const runPhotoStage = createStageRunner(syncPhotos);
    const runRecordStage = createStageRunner(async (context) => {
      await runTasks('beforePull', context);
      await syncRecords(context);
      if (!context.isActive()) return;
      set({ failure: null, lastSyncedAt: services.clock.getNow() });
      await runTasks('afterPull', context);
    });

    return {
      isSyncing: false,
      lastSyncedAt: null,
      failure: null,
      async syncNow() {
        if (!createSyncContext(services, stores)) return;
        activeCallCount += 1;
        set({ isSyncing: true });
        const isComplete = (await runRecordStage()) && (await runPhotoStage());
        if (isComplete) consecutiveFailureCount = 0;
        activeCallCount -= 1;
        set({ isSyncing: activeCallCount > 0 });
      },
      retryItems: (items) =>
        stores.records
          .getState()
          .runTransaction((partition) =>
            items.flatMap((item) => createRetryChanges(partition, item))
          )
          .then(get().syncNow, reportFailure),
      addSyncTask(phase, task) {
        tasks[phase].add(task);
        return () => void tasks[phase].delete(task);
      },
      getRetryDelayMs() {
        const context = createSyncContext(services, stores);
        if (!context) return null;
        return consecutiveFailureCount > 0
          ? getBackoffMs(consecutiveFailureCount)
          : getPhotoRetryDelayMs(context);
      },
    };
  });
}
