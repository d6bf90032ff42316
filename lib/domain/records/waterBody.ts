import type { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '../position';
import { baseRecordSchema, idSchema, nameSchema } from './fields';

export const waterBodySchema = baseRecordSchema.extend({
  name: nameSchema,
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
  flowStationId: idSchema.nullable(),
  flowStationName: nameSchema.nullable(),
});
export type WaterBody = z.infer<typeof waterBodySchema>;
