import type { Firestore } from 'firebase/firestore/lite';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { fetchCatalog, fetchCatalogVersion } from '@/lib/api/catalog';
import { bundledCatalog } from '@/lib/catalog/bundledCatalog';
import { catalogSchema, type Catalog } from '@/lib/domain/catalog/catalog';
import type { KeyValueStorage } from '@/lib/services/keyValueStorage';

const CATALOG_STORAGE_KEY = 'catalog';

interface CatalogServices {
  firebase: { firestore: Firestore };
  storage: KeyValueStorage;
}

/** Neither action rejects: after any failure the current catalog stays in use. */
interface CatalogState {
  catalog: Catalog;
  /** Switches to the last download, unless the bundled catalog is at least as new. */
  loadStoredCatalog(): Promise<void>;
  /** Downloads and stores the published catalog when its version is greater. */
  refreshCatalog(): Promise<void>;
}

export type CatalogStore = StoreApi<CatalogState>;

export function createCatalogStore({
  firebase: { firestore },
  storage,
}: CatalogServices): CatalogStore {
  const enqueue = pLimit(1);

  return createStore<CatalogState>((set, get) => {
    async function readStoredCatalog(): Promise<void> {
      const json = await storage.getItem(CATALOG_STORAGE_KEY);
      if (json === null) return;
      const catalog = catalogSchema.parse(JSON.parse(json));
      if (catalog.version > get().catalog.version) set({ catalog });
    }

    async function downloadNewerCatalog(): Promise<void> {
      const version = await fetchCatalogVersion(firestore);
      if (version === null || version <= get().catalog.version) return;
      const catalog = await fetchCatalog(firestore);
      set({ catalog });
      await storage.setItem(CATALOG_STORAGE_KEY, JSON.stringify(catalog));
    }

    return {
      catalog: bundledCatalog,
      loadStoredCatalog: () =>
        enqueue(readStoredCatalog).catch(() => undefined),
      refreshCatalog: () =>
        enqueue(downloadNewerCatalog).catch(() => undefined),
    };
  });
}
