import { z } from 'zod';

import { idSchema } from '../records/fields';
import { customBoxSchema, slotAddressSchema } from '../records/flyBox';

export const RISEFORM_KIT_ID = 'riseform-200';

const boxNumberSchema = z.int().min(1);

const kitBoxSchema = customBoxSchema
  .pick({ name: true, rowCount: true, columnCount: true })
  .extend({ box: boxNumberSchema });

const kitSlotSchema = slotAddressSchema
  .omit({ boxId: true })
  .extend({ box: boxNumberSchema, flyId: idSchema });

export const kitLayoutSchema = z.object({
  kitId: idSchema,
  boxes: z.array(kitBoxSchema).min(1),
  slots: z.array(kitSlotSchema).min(1),
});
export type KitLayout = z.infer<typeof kitLayoutSchema>;
