import { useStore } from 'zustand';

import type { Catalog } from '@/lib/domain/catalog/catalog';

import { useStores } from './useAppContext';

export function useCatalog(): Catalog {
  return useStore(useStores().catalog, (state) => state.catalog);
}
