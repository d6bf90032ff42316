import {
  collection,
  doc,
  getDoc,
  getDocs,
  type Firestore,
} from 'firebase/firestore/lite';
import { z } from 'zod';

import { catalogSchema, type Catalog } from '@/lib/domain/catalog/catalog';
import {
  CATALOG_COLLECTIONS,
  CATALOG_INDEX_PATH,
  CATALOG_VERSION_PATH,
  catalogVersionSchema,
} from '@/lib/domain/catalogDocuments';

import { withTimeout } from './client';

const itemIdsSchema = z.array(z.string()).min(1);

/** Resolves to null when no catalog is published. */
export async function fetchCatalogVersion(
  firestore: Firestore
): Promise<number | null> {
  const snapshot = await withTimeout(
    getDoc(doc(firestore, CATALOG_VERSION_PATH))
  );
  return snapshot.exists()
    ? catalogVersionSchema.parse(snapshot.data()).version
    : null;
}

/** A missing document yields undefined, which `catalogSchema` rejects. */
async function fetchItems(
  firestore: Firestore,
  collectionPath: string,
  ids: string[]
): Promise<unknown[]> {
  const { docs } = await withTimeout(
    getDocs(collection(firestore, collectionPath))
  );
  const itemsById = new Map(docs.map((item) => [item.id, item.data()]));
  return ids.map((id) => itemsById.get(id));
}

/** Rejects when the published catalog is incomplete, invalid, or replaced during the download. */
export async function fetchCatalog(firestore: Firestore): Promise<Catalog> {
  const index = await withTimeout(getDoc(doc(firestore, CATALOG_INDEX_PATH)));
  const lists = await Promise.all(
    CATALOG_COLLECTIONS.map(async ({ field, collectionPath }) => {
      const ids = itemIdsSchema.parse(index.get(field));
      return [field, await fetchItems(firestore, collectionPath, ids)];
    })
  );
  const catalog = catalogSchema.parse({
    ...index.data(),
    ...Object.fromEntries(lists),
  });

  const latestVersion = await fetchCatalogVersion(firestore);
  if (latestVersion !== catalog.version) {
    throw new Error(
      `Catalog version changed from ${catalog.version} to ${latestVersion} during the download`
    );
  }
  return catalog;
}
