import { z } from 'zod';

import { bodyColorSchema } from '../angling';
import { regionSchema } from '../hatches/region';
import { idSchema } from '../records/fields';
import { specimenSchema, stageSchema } from '../specimen';
import { evenHookSizeSchema, hookSizeRangeSchema } from './hookSize';
import { textSchema } from './text';

const monthsSchema = z.array(z.int().min(1).max(12)).min(1);
const hourSchema = z.int().min(0).max(23);

export const namedHatchSchema = z
  .object({
    id: idSchema,
    name: textSchema,
    scientificName: textSchema,
    /** The insect, at the stage that an angler usually sees. */
    specimen: specimenSchema,
    description: textSchema,
    timing: textSchema,
    /** 1 is local or sparse, 2 is common, 3 is on most trout water. */
    abundance: z.int().min(1).max(3),
    /** January is 1. A region without the hatch has no entry. */
    monthsByRegion: z.partialRecord(regionSchema, monthsSchema),
    /** The first and last local hours of activity, both inclusive. */
    startHour: hourSchema,
    endHour: hourSchema,
    minWaterTempC: z.number(),
    maxWaterTempC: z.number(),
    hookSizeRange: hookSizeRangeSchema,
    hookSize: evenHookSizeSchema,
    color: bodyColorSchema,
    /** The stages whose color differs from `color`. */
    colorByStage: z.partialRecord(stageSchema, bodyColorSchema),
  })
  .refine(
    (hatch) => hatch.startHour <= hatch.endHour,
    'startHour must not exceed endHour'
  )
  .refine(
    (hatch) => hatch.minWaterTempC <= hatch.maxWaterTempC,
    'minWaterTempC must not exceed maxWaterTempC'
  );
export type NamedHatch = z.infer<typeof namedHatchSchema>;
