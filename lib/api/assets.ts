import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Bytes, doc, getDoc, type Firestore } from 'firebase/firestore/lite';
import { z } from 'zod';

import { assetSchema, getAssetPath, getChunkPath } from '@/lib/domain/asset';

import { withTimeout } from './client';

const CHUNK_TIMEOUT_MS = 90_000;

const chunkSchema = z.object({
  bytes: z.custom<Bytes>((value) => value instanceof Bytes),
});

function concatenateChunks(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const byteCount = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

async function computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes);
  return Array.from(new Uint8Array(hash), (byte) =>
    byte.toString(16).padStart(2, '0')
  ).join('');
}

/** Rejects when a chunk is missing or the content does not match `sha256`. */
export async function downloadAsset(
  firestore: Firestore,
  sha256: string
): Promise<Uint8Array> {
  const asset = await withTimeout(getDoc(doc(firestore, getAssetPath(sha256))));
  const { chunkCount } = assetSchema.parse(asset.data());

  const chunks: Uint8Array[] = [];
  for (let index = 0; index < chunkCount; index += 1) {
    const chunk = await withTimeout(
      getDoc(doc(firestore, getChunkPath(sha256, index))),
      CHUNK_TIMEOUT_MS
    );
    chunks.push(chunkSchema.parse(chunk.data()).bytes.toUint8Array());
  }

  const bytes = concatenateChunks(chunks);
  const actualSha256 = await computeSha256(bytes);
  if (actualSha256 !== sha256) {
    throw new Error(`Asset has SHA-256 ${actualSha256}; expected ${sha256}`);
  }
  return bytes;
}
