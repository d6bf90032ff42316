import { useStore } from 'zustand';

import { useStores } from './useAppContext';

export function useIsOnline(): boolean {
  return useStore(useStores().connection, (state) => state.isOnline);
}
