import { z } from 'zod';

import { getPosition, positionSchema } from '../position';
import { idSchema, nameSchema } from '../records/fields';
import type { WaterBody } from '../records/waterBody';
import { hasWaterNamed } from './waters';

const waterFormSchema = z.object({
  name: nameSchema,
  position: positionSchema.nullable(),
  flowStation: z.object({ id: idSchema, name: nameSchema }).nullable(),
});
export type WaterFormValues = z.infer<typeof waterFormSchema>;

export const EMPTY_WATER_FORM: WaterFormValues = {
  name: '',
  position: null,
  flowStation: null,
};

/** The schema rejects the name of any of `otherWaters`, because pickers and filters show only names. */
export function createWaterFormSchema(
  otherWaters: readonly WaterBody[]
): typeof waterFormSchema {
  return waterFormSchema.refine(
    ({ name }) => !hasWaterNamed(otherWaters, name),
    {
      error: 'You already have a water with that name.',
      path: ['name'],
    }
  );
}

export function getWaterFormValues(water: WaterBody): WaterFormValues {
  const { name, flowStationId, flowStationName } = water;
  return {
    name,
    position: getPosition(water),
    flowStation:
      flowStationId && flowStationName
        ? { id: flowStationId, name: flowStationName }
        : null,
  };
}

export function getWaterFields({
  name,
  position,
  flowStation,
}: WaterFormValues): Omit<
  WaterBody,
  'id' | 'userId' | 'updatedAt' | 'deletedAt'
> {
  return {
    name,
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
    flowStationId: flowStation?.id ?? null,
    flowStationName: flowStation?.name ?? null,
  };
}
