import { z } from 'zod';

import { idSchema } from '../records/fields';

export const tutorialCategorySchema = z.enum(['knot', 'rigging', 'seasonal']);
export type TutorialCategory = z.infer<typeof tutorialCategorySchema>;

export const tutorialSchema = z.object({
  id: idSchema,
  title: z.string().min(1),
  category: tutorialCategorySchema,
  summary: z.string().min(1),
  /**
   * `bundled:<id>` for a video in the app bundle, or `asset:<sha256>` for one
   * stored in Firestore at `assets/{sha256}/chunks`.
   */
  mediaUrl: z.string().regex(/^(bundled:[\w-]+|asset:[0-9a-f]{64})$/),
  steps: z.array(z.string().min(1)).min(2),
  /** Step `n` starts `n * stepDurationSeconds` into the video. */
  stepDurationSeconds: z.number().positive(),
  free: z.boolean(),
});
export type Tutorial = z.infer<typeof tutorialSchema>;

type TutorialMedia =
  { kind: 'bundled'; videoId: string } | { kind: 'asset'; sha256: string };

export function parseMediaUrl(mediaUrl: string): TutorialMedia {
  const [scheme, key] = mediaUrl.split(':');
  return scheme === 'asset'
    ? { kind: 'asset', sha256: key }
    : { kind: 'bundled', videoId: key };
}
