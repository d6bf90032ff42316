import { z } from 'zod';

import { presentationSchema, riseTypeSchema } from '../angling';
import { idSchema } from '../records/fields';
import { specimenSchema } from '../specimen';
import { textSchema } from './text';

export const adviceSchema = z.object({
  specimen: specimenSchema,
  riseType: riseTypeSchema,
  /** The allowed presentations, best first. The first is the recommended one. */
  presentations: z.array(presentationSchema).min(1),
  imitatedSpecimens: z.array(specimenSchema).min(1),
  /** Patterns that come first in catalog order for this entry. */
  preferredPatternIds: z.array(idSchema).default([]),
  /** Replaces the rig's headline when the entry calls for another action. */
  headline: textSchema.nullable().default(null),
  reason: textSchema,
});
export type Advice = z.infer<typeof adviceSchema>;
