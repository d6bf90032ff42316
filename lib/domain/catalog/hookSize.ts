import { z } from 'zod';

import { HOOK_SIZES, hookSizeSchema } from '../angling';

/** Catalog content uses only the sizes that pickers offer. */
export const evenHookSizeSchema = hookSizeSchema.refine(
  (hookSize) => HOOK_SIZES.includes(hookSize),
  `hook size must be one of ${HOOK_SIZES.join(', ')}`
);

export const hookSizeRangeSchema = z
  .object({ largest: evenHookSizeSchema, smallest: evenHookSizeSchema })
  .refine(
    ({ largest, smallest }) => largest < smallest,
    'largest must be a lower hook number than smallest'
  );
type HookSizeRange = z.infer<typeof hookSizeRangeSchema>;

/** The difference between the numbers of two adjacent even hook sizes. */
export const HOOK_SIZE_STEP = 2;

/** `toleranceSteps` widens both ends of `range` by that many even sizes. */
export function isHookSizeInRange(
  hookSize: number,
  range: HookSizeRange,
  toleranceSteps = 0
): boolean {
  const tolerance = toleranceSteps * HOOK_SIZE_STEP;
  return (
    hookSize >= range.largest - tolerance &&
    hookSize <= range.smallest + tolerance
  );
}

/** Returns the even sizes in `range`, largest hook first. */
export function listHookSizes(range: HookSizeRange): number[] {
  return HOOK_SIZES.filter((hookSize) => isHookSizeInRange(hookSize, range));
}

export function formatHookSizeRange(range: HookSizeRange): string {
  return `#${range.largest}–${range.smallest}`;
}
