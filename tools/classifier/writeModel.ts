import { computeSha256 } from '@/functions/src/shared/computeSha256';
import { bundledManifest } from '@/lib/classifier/bundledManifest';
import type { ModelManifest } from '@/lib/classifier/manifest';

import { writeFileAtomically } from './cache';
import { CLASS_LABELS } from './data/classes';
import { INPUT_SIZE } from './network/backbone';
import { MANIFEST_PATH, MODEL_PATH } from './paths';

/** Replaces the bundled model, incrementing the version if its bytes changed. */
export async function writeBundledModel(
  bytes: Uint8Array
): Promise<ModelManifest> {
  const sha256 = computeSha256(bytes);
  const isUnchanged = sha256 === bundledManifest.sha256;
  const manifest = {
    version: isUnchanged
      ? bundledManifest.version
      : bundledManifest.version + 1,
    sha256,
    byteLength: bytes.length,
    inputSize: INPUT_SIZE,
    labels: CLASS_LABELS,
  };
  await writeFileAtomically(MODEL_PATH, bytes);
  await writeFileAtomically(
    MANIFEST_PATH,
    `${JSON.stringify(manifest, null, 2)}\n`
  );
  return manifest;
}
