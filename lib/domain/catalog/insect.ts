import { z } from 'zod';

import { bodyColorSchema } from '../angling';
import { insectIdSchema, specimenSchema, stageSchema } from '../specimen';
import { hookSizeRangeSchema } from './hookSize';
import { textSchema } from './text';

const groupIdSchema = z.enum([
  'mayfly',
  'caddis',
  'midge',
  'stonefly',
  'damsel_dragon',
  'other',
]);

export const insectGroupSchema = z.object({
  id: groupIdSchema,
  label: textSchema,
});

const stageGuideSchema = z.object({
  stage: stageSchema,
  label: textSchema,
  /** Distinguishes the stage from the other stages of the same insect. */
  cue: textSchema,
  /** Distinguish the specimen from other insects. */
  features: z.array(textSchema).length(2),
  lifeCycle: textSchema,
  lookAlikes: z
    .array(z.object({ specimen: specimenSchema, difference: textSchema }))
    .min(1),
});
export type StageGuide = z.infer<typeof stageGuideSchema>;

export const insectSchema = z.object({
  id: insectIdSchema,
  group: groupIdSchema,
  name: textSchema,
  stages: z.array(stageSchema),
  notes: textSchema,
  hookSizeRange: hookSizeRangeSchema,
  colors: z.array(bodyColorSchema).min(1),
  stageGuides: z.array(stageGuideSchema),
});
export type Insect = z.infer<typeof insectSchema>;
