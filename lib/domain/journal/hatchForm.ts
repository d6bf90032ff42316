import { z } from 'zod';

import { bodyColorSchema, hookSizeSchema } from '../angling';
import {
  locationFieldsSchema,
  NO_PHOTO,
  noteSchema,
  photoFieldsSchema,
} from '../records/fields';
import type { Hatch, Identification } from '../records/hatch';
import { specimenSchema } from '../specimen';
import { getObservation } from './identification';
import { TIME_MESSAGES } from './timeMessages';

const hatchFormSchema = z.object({
  /** Null when this device does not have the identification of the hatch. */
  specimen: specimenSchema.nullable(),
  hookSize: hookSizeSchema.nullable(),
  color: bodyColorSchema.nullable(),
  photo: photoFieldsSchema,
  observedAt: z.int().min(0, TIME_MESSAGES.beforeEpoch),
  location: locationFieldsSchema,
  note: noteSchema,
});
export type HatchFormValues = z.infer<typeof hatchFormSchema>;

const NO_OBSERVATION = { specimen: null, hookSize: null, color: null };

export function createHatchFormSchema(
  getMaxInstant: () => number
): typeof hatchFormSchema {
  return hatchFormSchema.refine(
    ({ observedAt }) => observedAt <= getMaxInstant(),
    {
      error: TIME_MESSAGES.inFuture,
      path: ['observedAt'],
    }
  );
}

export function getHatchFormValues(
  hatch: Hatch,
  identification: Identification | undefined
): HatchFormValues {
  return {
    ...(identification ? getObservation(identification) : NO_OBSERVATION),
    photo: photoFieldsSchema.parse(identification ?? NO_PHOTO),
    observedAt: hatch.observedAt,
    location: locationFieldsSchema.parse(hatch),
    note: hatch.note,
  };
}
