import { useMemo } from 'react';

import { fetchConditions } from '@/lib/api/conditions';
import { fillSavedCatches } from '@/lib/catches/fillSavedCatches';
import type { SyncTask } from '@/lib/store/syncStore';
import { coalesceCalls } from '@/lib/sync/concurrency';

import { useServices, useStores } from './useAppContext';
import { useSyncTask } from './useSync';

/** Fills the unavailable conditions of saved catches after each sync. */
export function useConditionsBackfill(): void {
  const { functions } = useServices().firebase;
  const stores = useStores();

  const startBackfill = useMemo((): SyncTask => {
    const runBackfill = coalesceCalls(() =>
      fillSavedCatches(stores, (request) => fetchConditions(functions, request))
    );
    // Not awaited, so that a slow feed delays no upload. The next sync retries a failure.
    return async () => void runBackfill().catch(() => undefined);
  }, [functions, stores]);

  useSyncTask('afterPull', startBackfill);
}
