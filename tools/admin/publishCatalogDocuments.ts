import type { Firestore } from 'firebase-admin/firestore';

import { catalogSchema, type Catalog } from '@/lib/domain/catalog/catalog';
import {
  CATALOG_COLLECTIONS,
  CATALOG_INDEX_PATH,
  CATALOG_VERSION_PATH,
} from '@/lib/domain/catalogDocuments';

function getItemId(item: { id: string } | { kitId: string }): string {
  return 'id' in item ? item.id : item.kitId;
}

/** Returns the content of each Firestore document by its path. */
function createDocuments(catalog: Catalog): Map<string, object> {
  const index: Record<string, unknown> = { ...catalog };
  const documents = new Map<string, object>([
    [CATALOG_VERSION_PATH, { version: catalog.version }],
    [CATALOG_INDEX_PATH, index],
  ]);
  for (const { field, collectionPath } of CATALOG_COLLECTIONS) {
    index[field] = catalog[field].map(getItemId);
    for (const item of catalog[field]) {
      documents.set(`${collectionPath}/${getItemId(item)}`, item);
    }
  }
  return documents;
}

/** Replaces the published catalog in one transaction. `catalog.version` must be greater than the published one. */
export async function publishCatalogDocuments(
  firestore: Firestore,
  catalog: Catalog
): Promise<void> {
  const documents = createDocuments(catalogSchema.parse(catalog));

  await firestore.runTransaction(async (transaction) => {
    const published = await transaction.get(
      firestore.doc(CATALOG_VERSION_PATH)
    );
    const publishedVersion: number = published.get('version') ?? 0;
    if (catalog.version <= publishedVersion) {
      throw new Error(
        `version ${catalog.version} must be greater than the published version ${publishedVersion}`
      );
    }

    const publishedItems = await Promise.all(
      CATALOG_COLLECTIONS.map(({ collectionPath }) =>
        transaction.get(firestore.collection(collectionPath))
      )
    );
    for (const { ref } of publishedItems.flatMap(({ docs }) => docs)) {
      if (!documents.has(ref.path)) transaction.delete(ref);
    }
    for (const [path, fields] of documents)
      transaction.set(firestore.doc(path), fields);
  });
}
