import { z } from 'zod';

/** Holds only `version`, so a check for updates is one small read. */
export const CATALOG_VERSION_PATH = 'catalog/version';

/** Holds the catalog, with each list of `CATALOG_COLLECTIONS` replaced by its IDs. */
export const CATALOG_INDEX_PATH = 'catalog/index';

/** The catalog fields that Firestore stores as one document per item. */
export const CATALOG_COLLECTIONS = [
  { field: 'insects', collectionPath: 'insects' },
  { field: 'flyPatterns', collectionPath: 'flies' },
  { field: 'kitLayouts', collectionPath: 'kitLayouts' },
  { field: 'tutorials', collectionPath: 'tutorials' },
] as const;

export const catalogVersionSchema = z.object({ version: z.int() });
