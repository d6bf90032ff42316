import type { Firestore } from 'firebase-admin/firestore';

import { computeSha256 } from '@/functions/src/shared/computeSha256';
import type { ModelManifest } from '@/lib/classifier/manifest';
import { MODEL_MANIFEST_PATH } from '@/lib/domain/modelDocument';

import { publishAsset } from './publishAsset';

/** Writes the manifest last, so that no app sees a model whose chunks are incomplete. */
export async function publishModelFiles(
  firestore: Firestore,
  modelBytes: Uint8Array,
  manifest: ModelManifest
): Promise<void> {
  const sha256 = computeSha256(modelBytes);
  if (sha256 !== manifest.sha256) {
    throw new Error(
      `The model has SHA-256 ${sha256}; the manifest expects ${manifest.sha256}`
    );
  }

  const reference = firestore.doc(MODEL_MANIFEST_PATH);
  const publishedVersion: number = (await reference.get()).get('version') ?? 0;
  if (manifest.version <= publishedVersion) {
    throw new Error(
      `version ${manifest.version} must be greater than the published version ${publishedVersion}`
    );
  }

  await publishAsset(firestore, modelBytes, { isPaid: false });
  await reference.set(manifest);
}
