import { z } from 'zod';

/** The document of a published model or video. It is written after its chunks. */
export const assetSchema = z.object({
  chunkCount: z.int().min(1),
  /** Only subscribers can read the chunks of a paid asset. */
  isPaid: z.boolean(),
});
export type Asset = z.infer<typeof assetSchema>;

export function getAssetPath(sha256: string): string {
  return `assets/${sha256}`;
}

export function getChunkPath(sha256: string, index: number): string {
  return `${getAssetPath(sha256)}/chunks/${index}`;
}
