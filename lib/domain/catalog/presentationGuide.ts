import { z } from 'zod';

import { presentationSchema } from '../angling';
import { idSchema } from '../records/fields';
import { textSchema } from './text';

const stepTextSchema = z.object({ title: textSchema, detail: textSchema });

const noTakeStepSchema = z.discriminatedUnion('kind', [
  stepTextSchema.extend({ kind: z.literal('tutorial'), tutorialId: idSchema }),
  stepTextSchema.extend({ kind: z.literal('smaller_fly') }),
  stepTextSchema.extend({ kind: z.literal('other_pattern') }),
  stepTextSchema.extend({
    kind: z.literal('other_presentation'),
    presentation: presentationSchema,
  }),
]);
export type NoTakeStep = z.infer<typeof noTakeStepSchema>;

/** The rig and the "Still no takes?" steps of one presentation. */
export const presentationGuideSchema = z.object({
  id: presentationSchema,
  headline: textSchema,
  castingTip: textSchema,
  depth: textSchema,
  /** Leader length for large, medium and small hooks. */
  leaders: z.object({
    large: textSchema,
    medium: textSchema,
    small: textSchema,
  }),
  /** The X rating of the finest tippet that the presentation allows. */
  maxTippetRating: z.int().min(0).max(8),
  tutorialId: idSchema,
  noTakeSteps: z.array(noTakeStepSchema).min(1),
});
export type PresentationGuide = z.infer<typeof presentationGuideSchema>;
