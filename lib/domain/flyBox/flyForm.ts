import { z } from 'zod';

import {
  presentationSchema,
  type FlyType,
  type Presentation,
} from '../angling';
import type { Catalog } from '../catalog/catalog';
import { flyFieldsSchema, type KitFly } from '../catalog/fly';
import { findPattern } from '../catalog/flyLookup';
import { idSchema, NO_PHOTO } from '../records/fields';
import { customFlySchema, MAX_FLY_COUNT, type Fly } from '../records/flyBox';
import type { FlyInventory } from './flyInventory';
import { findSlot } from './slotLookup';

const TEXT_FIELD_NAMES = [
  'name',
  'patternDescription',
  'presentation',
  'conditions',
  'rigging',
] as const;

export const DEFAULT_PRESENTATIONS: Record<FlyType, Presentation> = {
  nymph: 'nymph_under_indicator',
  dry: 'dry',
  emerger: 'emerger_in_film',
  streamer: 'streamer',
  other: 'nymph_under_indicator',
};

const flyFormSchema = customFlySchema
  .omit({
    id: true,
    userId: true,
    updatedAt: true,
    deletedAt: true,
    owner: true,
  })
  .extend({
    presentationTypes: z
      .array(presentationSchema)
      .min(1, 'Choose at least one way to fish it.'),
    /** The slot that receives `count` flies on save. */
    slotId: idSchema.nullable(),
    count: z.int().min(1).max(MAX_FLY_COUNT),
  });
export type FlyFormValues = z.infer<typeof flyFormSchema>;

const EMPTY_FLY_FORM: FlyFormValues = {
  ...NO_PHOTO,
  name: '',
  type: 'dry',
  hookSize: 16,
  color: 'olive',
  patternDescription: '',
  presentation: '',
  presentationTypes: [DEFAULT_PRESENTATIONS.dry],
  conditions: '',
  rigging: '',
  matchesInsect: [],
  patternId: null,
  illustrationId: null,
  slotId: null,
  count: 1,
};

/** The slot of a draft can be filled or deleted before the draft is saved. */
export function createFlyFormSchema(
  inventory: FlyInventory
): typeof flyFormSchema {
  return flyFormSchema.refine(
    ({ slotId }) =>
      slotId === null || findSlot(inventory, slotId)?.fly === null,
    {
      path: ['slotId'],
      error: 'That slot is no longer free. Choose another.',
    }
  );
}

export function getFlyFormValues(fly: Fly | undefined): FlyFormValues {
  return fly
    ? flyFormSchema.parse({ ...EMPTY_FLY_FORM, ...fly })
    : EMPTY_FLY_FORM;
}

/** Copies `kitFly` into `values`, except over text that the user typed. */
export function applyPattern(
  catalog: Catalog,
  values: FlyFormValues,
  kitFly: KitFly
): FlyFormValues {
  const previousPattern = findPattern(catalog, values.patternId);
  const { patternId, illustrationId } = kitFly;
  const nextValues = {
    ...values,
    ...flyFieldsSchema.parse(kitFly),
    patternId,
    illustrationId,
  };
  for (const fieldName of TEXT_FIELD_NAMES) {
    const text = values[fieldName];
    if (text.trim() !== '' && text !== previousPattern?.[fieldName])
      nextValues[fieldName] = text;
  }
  return nextValues;
}
