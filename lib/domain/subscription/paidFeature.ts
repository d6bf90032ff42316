import { z } from 'zod';

export const paidFeatureSchema = z.enum([
  'identify',
  'secondOpinion',
  'slots',
  'hatchLog',
  'catchFilters',
  'analytics',
  'guideLayer',
  'tutorials',
]);
export type PaidFeature = z.infer<typeof paidFeatureSchema>;
