import type { Firestore } from 'firebase-admin/firestore';

import { computeSha256 } from '@/functions/src/shared/computeSha256';
import { getAssetPath, getChunkPath, type Asset } from '@/lib/domain/asset';

/** A Firestore document holds at most 1 MiB. */
const CHUNK_BYTE_COUNT = 900_000;

/** Stores `bytes` in chunks and resolves to their hexadecimal SHA-256. */
export async function publishAsset(
  firestore: Firestore,
  bytes: Uint8Array,
  { isPaid }: Pick<Asset, 'isPaid'>
): Promise<string> {
  if (bytes.length === 0) throw new Error('bytes is empty');
  const sha256 = computeSha256(bytes);
  const chunkCount = Math.ceil(bytes.length / CHUNK_BYTE_COUNT);

  for (let index = 0; index < chunkCount; index += 1) {
    const offset = index * CHUNK_BYTE_COUNT;
    await firestore
      .doc(getChunkPath(sha256, index))
      .set({ bytes: bytes.subarray(offset, offset + CHUNK_BYTE_COUNT) });
  }
  const asset: Asset = { chunkCount, isPaid };
  await firestore.doc(getAssetPath(sha256)).set(asset);
  return sha256;
}
