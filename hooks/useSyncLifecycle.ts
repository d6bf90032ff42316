import { useEffect } from 'react';

import { startSync } from '@/lib/sync/startSync';

import { useStores } from './useAppContext';
import { useIsOnline } from './useConnection';
import { useForeground } from './useForeground';

/** Loads the records and the catalog after the first render, and keeps both up to date. */
export function useSyncLifecycle(): void {
  const stores = useStores();
  const isOnline = useIsOnline();
  const { loadStoredCatalog, refreshCatalog } = stores.catalog.getState();

  useEffect(() => startSync(stores), [stores]);
  useEffect(() => void loadStoredCatalog(), [loadStoredCatalog]);
  useEffect(() => {
    if (isOnline) void refreshCatalog();
  }, [isOnline, refreshCatalog]);

  useForeground(() => {
    if (!isOnline) return;
    void stores.sync.getState().syncNow();
    void refreshCatalog();
  });
}
