import { z } from 'zod';

import {
  bodyColorSchema,
  hookSizeSchema,
  presentationSchema,
  riseTypeSchema,
} from '../angling';
import { candidateSchema, insectIdSchema, stageSchema } from '../specimen';
import { instantSchema, utcOffsetMinutesSchema } from '../time';
import {
  baseRecordSchema,
  idSchema,
  locationFieldsSchema,
  nameSchema,
  noteSchema,
  photoFieldsSchema,
} from './fields';

export const MAX_CANDIDATE_COUNT = 3;
export const MAX_MATCHED_FLY_COUNT = 5;

export const identificationSchema = baseRecordSchema.extend({
  ...photoFieldsSchema.shape,
  method: z.enum(['photo', 'manual']),
  candidates: z.array(candidateSchema).max(MAX_CANDIDATE_COUNT),
  chosenInsectId: insectIdSchema,
  chosenStage: stageSchema,
  hookSize: hookSizeSchema.nullable(),
  color: bodyColorSchema.nullable(),
  createdAt: instantSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
});
export type Identification = z.infer<typeof identificationSchema>;

export const hatchSchema = baseRecordSchema.extend({
  ...locationFieldsSchema.shape,
  identificationId: idSchema,
  observedAt: instantSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
  note: noteSchema,
});
export type Hatch = z.infer<typeof hatchSchema>;

export const matchSchema = baseRecordSchema.extend({
  hatchId: idSchema,
  riseType: riseTypeSchema,
  presentation: presentationSchema,
  flyIds: z.array(idSchema).max(MAX_MATCHED_FLY_COUNT),
  /** Name and size of each entry of `flyIds`, which outlive a deleted custom fly. */
  flySnapshots: z
    .array(z.object({ name: nameSchema, hookSize: hookSizeSchema }))
    .max(MAX_MATCHED_FLY_COUNT),
  createdAt: instantSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
});
export type Match = z.infer<typeof matchSchema>;
