import { createStore } from 'zustand/vanilla';

import type {
  ConnectionState,
  Connectivity,
} from '@/lib/services/connectivity';

interface FakeConnectivity extends Connectivity {
  setConnection(changes: Partial<ConnectionState>): void;
}

export function createFakeConnectivity(
  isOnline: boolean = true
): FakeConnectivity {
  const store = createStore<ConnectionState>(() => ({
    isOnline,
    isUnmetered: true,
  }));
  return {
    setConnection: store.setState,
    subscribe(listener) {
      listener(store.getState());
      return store.subscribe(listener);
    },
  };
}
