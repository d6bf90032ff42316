import { z } from 'zod';

import { catchSchema } from './catch';
import {
  customBoxSchema,
  customFlySchema,
  inventoryEntrySchema,
} from './flyBox';
import { hatchSchema, identificationSchema, matchSchema } from './hatch';
import { waterBodySchema } from './waterBody';

/** The schema of each collection under `users/{uid}`. */
export const RECORD_SCHEMAS = {
  identifications: identificationSchema,
  hatches: hatchSchema,
  matches: matchSchema,
  catches: catchSchema,
  flies: customFlySchema,
  flyBoxes: customBoxSchema,
  flyInventory: inventoryEntrySchema,
  waterBodies: waterBodySchema,
};

export type CollectionName = keyof typeof RECORD_SCHEMAS;

export type UserRecord<Name extends CollectionName> = z.infer<
  (typeof RECORD_SCHEMAS)[Name]
>;

export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS) as CollectionName[];

export const collectionNameSchema = z.enum(COLLECTION_NAMES);

export interface RecordReference {
  collection: CollectionName;
  id: string;
}
