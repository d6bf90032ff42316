import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  ConnectionState,
  Connectivity,
} from '@/lib/services/connectivity';

export type ConnectionStore = StoreApi<ConnectionState>;

export function createConnectionStore(
  connectivity: Connectivity
): ConnectionStore {
  const store = createStore<ConnectionState>(() => ({
    isOnline: false,
    isUnmetered: false,
  }));
  connectivity.subscribe((state) => store.setState(state));
  return store;
}
