import { z } from 'zod';

import { flyFieldsSchema, type KitFly } from '../catalog/fly';
import { instantSchema } from '../time';
import {
  baseRecordSchema,
  idSchema,
  nameSchema,
  photoFieldsSchema,
} from './fields';

export const MAX_ROW_COUNT = 26;
export const MAX_COLUMN_COUNT = 12;
export const MAX_FLY_COUNT = 99;

export const customFlySchema = baseRecordSchema.extend({
  ...flyFieldsSchema.shape,
  ...photoFieldsSchema.shape,
  owner: z.literal('user'),
  /** The catalog pattern that the fly was created from. */
  patternId: idSchema.nullable(),
  illustrationId: idSchema.nullable(),
});
export type CustomFly = z.infer<typeof customFlySchema>;

export type Fly = KitFly | CustomFly;

export const customBoxSchema = baseRecordSchema.extend({
  name: nameSchema,
  rowCount: z.int().min(1).max(MAX_ROW_COUNT),
  columnCount: z.int().min(1).max(MAX_COLUMN_COUNT),
  createdAt: instantSchema,
});
export type CustomBox = z.infer<typeof customBoxSchema>;

export const slotAddressSchema = z.object({
  /** `kit-1` or `kit-2` for a kit box, otherwise the ID of a custom box. */
  boxId: idSchema,
  row: z.string().regex(/^[A-Z]$/),
  col: z.int().min(1).max(MAX_COLUMN_COUNT),
});
export type SlotAddress = z.infer<typeof slotAddressSchema>;

/**
 * The content of one slot, which overrides the kit layout. Its ID is
 * `${boxId}_${row}_${col}`, so two devices edit the same record.
 */
export const inventoryEntrySchema = baseRecordSchema.extend({
  ...slotAddressSchema.shape,
  flyId: idSchema.nullable(),
  count: z.int().min(0).max(MAX_FLY_COUNT),
});
export type InventoryEntry = z.infer<typeof inventoryEntrySchema>;
