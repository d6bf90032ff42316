import { z } from 'zod';

import {
  bodyColorSchema,
  flyTypeSchema,
  hookSizeSchema,
  presentationSchema,
} from '../angling';
import { nameSchema, noteSchema } from '../records/fields';
import { ALL_SPECIMENS, specimenSchema } from '../specimen';

/** The fields that a kit fly and a custom fly have in common. */
export const flyFieldsSchema = z.object({
  name: nameSchema,
  type: flyTypeSchema,
  hookSize: hookSizeSchema,
  color: bodyColorSchema,
  patternDescription: noteSchema,
  presentation: noteSchema,
  presentationTypes: z
    .array(presentationSchema)
    .min(1)
    .max(presentationSchema.options.length),
  conditions: noteSchema,
  rigging: noteSchema,
  matchesInsect: z.array(specimenSchema).max(ALL_SPECIMENS.length),
});

/** One size and color of a catalog pattern. */
export interface KitFly extends z.infer<typeof flyFieldsSchema> {
  /** `${patternId}-${color}-${hookSize}` */
  id: string;
  owner: 'kit';
  patternId: string;
  /** `${patternId}-${color}` */
  illustrationId: string;
  summary: string;
  bodyLengthMm: number;
}
