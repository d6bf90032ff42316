import { downloadAsset } from '@/lib/api/assets';
import { fetchModelManifest } from '@/lib/api/model';
import type { ModelManifest } from '@/lib/classifier/manifest';
import { createModelRunner } from '@/lib/classifier/modelRunner';
import { CHANNEL_COUNT } from '@/lib/classifier/pixels';
import type { Services } from '@/lib/services/services';
import { deleteOtherFiles } from '@/lib/storage/deleteOtherFiles';

import {
  getCurrentManifest,
  getModelPath,
  loadDownloadedModel,
  loadModelState,
  MODELS_DIRECTORY,
} from './installedModel';

async function canRunModel(
  services: Services,
  manifest: ModelManifest
): Promise<boolean> {
  try {
    const runModel = createModelRunner(
      await loadDownloadedModel(services, manifest),
      manifest
    );
    const { logits } = await runModel(
      new Uint8Array(manifest.inputSize ** 2 * CHANNEL_COUNT)
    );
    return logits.every(Number.isFinite);
  } catch {
    return false;
  }
}

function deleteOtherModels(
  { files }: Services,
  currentManifest: ModelManifest
): Promise<void> {
  return deleteOtherFiles(files, MODELS_DIRECTORY, [
    getModelPath(currentManifest),
  ]);
}

/**
 * Installs the published model if it is newer, and resolves to whether it did.
 * One storage write switches models, so a failure before it changes nothing.
 */
export async function updateModel(services: Services): Promise<boolean> {
  const { firestore } = services.firebase;
  const { getState, saveState } = await loadModelState(services.storage);
  // An app update can bundle a model that supersedes the downloaded one.
  await deleteOtherModels(services, getCurrentManifest(getState()));

  const manifest = await fetchModelManifest(firestore);
  if (
    manifest === null ||
    manifest.version <= getCurrentManifest(getState()).version ||
    manifest.version === getState().rejectedVersion
  ) {
    return false;
  }

  await services.files.writeFile(
    getModelPath(manifest),
    await downloadAsset(firestore, manifest.sha256)
  );
  // Recorded before the test load, because a native abort cannot be caught.
  await saveState({ rejectedVersion: manifest.version });
  const isUsable = await canRunModel(services, manifest);
  if (isUsable)
    await saveState({ downloadedManifest: manifest, rejectedVersion: null });

  await deleteOtherModels(services, getCurrentManifest(getState()));
  return isUsable;
}
