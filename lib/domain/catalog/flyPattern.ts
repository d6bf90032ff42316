import { z } from 'zod';

import { bodyColorSchema } from '../angling';
import { idSchema } from '../records/fields';
import { flyFieldsSchema, type KitFly } from './fly';
import { evenHookSizeSchema } from './hookSize';
import { textSchema } from './text';

const NOMINAL_BODY_LENGTH_MM_BY_HOOK_SIZE: Record<number, number> = {
  2: 45,
  4: 35,
  6: 25,
  8: 18,
  10: 14,
  12: 11.5,
  14: 9.5,
  16: 7.5,
  18: 6,
  20: 5,
  22: 4,
  24: 3,
  26: 2.5,
};

const variantSchema = z.object({
  color: bodyColorSchema,
  hookSizes: z.array(evenHookSizeSchema).min(1),
});

export const flyPatternSchema = flyFieldsSchema
  .omit({ hookSize: true, color: true })
  .extend({
    id: idSchema,
    summary: textSchema,
    knotTutorialId: idSchema,
    /** Body length relative to the nominal length for the hook size. */
    bodyLengthScale: z.number().positive().default(1),
    /** The first color and its first size are the pattern's default. */
    variants: z.array(variantSchema).min(1),
  });
export type FlyPattern = z.infer<typeof flyPatternSchema>;

/** Returns one fly per color and hook size of `pattern`, in variant order. */
export function expandPattern(pattern: FlyPattern): KitFly[] {
  return pattern.variants.flatMap(({ color, hookSizes }) =>
    hookSizes.map((hookSize) => ({
      id: `${pattern.id}-${color}-${hookSize}`,
      owner: 'kit',
      patternId: pattern.id,
      illustrationId: `${pattern.id}-${color}`,
      hookSize,
      color,
      bodyLengthMm: Math.round(
        NOMINAL_BODY_LENGTH_MM_BY_HOOK_SIZE[hookSize] * pattern.bodyLengthScale
      ),
      name: pattern.name,
      type: pattern.type,
      summary: pattern.summary,
      patternDescription: pattern.patternDescription,
      presentation: pattern.presentation,
      presentationTypes: pattern.presentationTypes,
      conditions: pattern.conditions,
      rigging: pattern.rigging,
      matchesInsect: pattern.matchesInsect,
    }))
  );
}
