import { z } from 'zod';

/** A Firestore document holds at most 1 MiB. */
export const ASSET_CHUNK_BYTE_COUNT = 900_000;
const MAX_ASSET_BYTE_COUNT = 50_000_000;

/** Identifies a published model or video, stored at `assets/{sha256}/chunks/{index}`. */
export const assetReferenceSchema = z.object({
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  byteCount: z.int().min(1).max(MAX_ASSET_BYTE_COUNT),
});
export type AssetReference = z.infer<typeof assetReferenceSchema>;

/** Returns the document path of each chunk, in order. */
export function listChunkPaths({
  sha256,
  byteCount,
}: AssetReference): string[] {
  return Array.from(
    { length: Math.ceil(byteCount / ASSET_CHUNK_BYTE_COUNT) },
    (_, index) => `assets/${sha256}/chunks/${index}`
  );
}
