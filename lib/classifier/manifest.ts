import { z } from 'zod';

import { specimenSchema } from '@/lib/domain/specimen';

/** Describes one `.tflite` classifier file. */
export const modelManifestSchema = z.object({
  /** A greater version replaces a lesser one. */
  version: z.int().positive(),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  byteLength: z.int().positive(),
  /** The side of the square RGB input, in pixels. */
  inputSize: z.int().positive(),
  /** One entry per output class; null for a class that is never a candidate. */
  labels: z.array(specimenSchema.nullable()).min(1),
});
export type ModelManifest = z.infer<typeof modelManifestSchema>;
