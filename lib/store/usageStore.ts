import {
  applyDeviceTime,
  usageSchema,
  type Usage,
} from '@/lib/domain/subscription/usage';
import type { Services } from '@/lib/services/services';

import { loadPersistedStore, type PersistedStore } from './persistedStore';

/** Outside every user's partition, so that sign-out and account deletion keep it. */
export const USAGE_STORAGE_KEY = 'usage';

export type UsageStore = PersistedStore<Usage>;

/** Never rejects: after a failed write the state stays in memory, and the next write includes it. */
export function updateUsage(
  store: UsageStore,
  getNextUsage: (usage: Usage) => Usage
): Promise<void> {
  return store.saveState(getNextUsage(store.getState())).catch(() => undefined);
}

export async function loadUsageStore({
  storage,
  clock,
}: Pick<Services, 'storage' | 'clock'>): Promise<UsageStore> {
  const store = await loadPersistedStore(
    storage,
    USAGE_STORAGE_KEY,
    usageSchema
  );
  void updateUsage(store, (usage) => applyDeviceTime(usage, clock.getNow()));
  return store;
}
