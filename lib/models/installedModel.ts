import { z } from 'zod';

import { bundledManifest } from '@/lib/classifier/bundledManifest';
import {
  modelManifestSchema,
  type ModelManifest,
} from '@/lib/classifier/manifest';
import type { KeyValueStorage } from '@/lib/services/keyValueStorage';
import type { LoadedModel } from '@/lib/services/modelRuntime';
import type { Services } from '@/lib/services/services';
import {
  loadPersistedStore,
  type PersistedStore,
} from '@/lib/store/persistedStore';

export const MODELS_DIRECTORY = 'models';

const modelStateSchema = z.object({
  downloadedManifest: modelManifestSchema.nullable().default(null),
  /** The last version that failed its test load, which is not downloaded again. */
  rejectedVersion: z.int().nullable().default(null),
});
type ModelState = z.infer<typeof modelStateSchema>;

export function loadModelState(
  storage: KeyValueStorage
): Promise<PersistedStore<ModelState>> {
  return loadPersistedStore(storage, 'model', modelStateSchema);
}

/** An app update can bundle a newer model than the downloaded one. */
export function getCurrentManifest({
  downloadedManifest,
}: ModelState): ModelManifest {
  return downloadedManifest &&
    downloadedManifest.version > bundledManifest.version
    ? downloadedManifest
    : bundledManifest;
}

export function getModelPath({ sha256 }: ModelManifest): string {
  return `${MODELS_DIRECTORY}/${sha256}.tflite`;
}

export async function loadDownloadedModel(
  { files, modelRuntime }: Pick<Services, 'files' | 'modelRuntime'>,
  manifest: ModelManifest
): Promise<LoadedModel> {
  const uri = await files.getFileUri(getModelPath(manifest));
  if (uri === null) throw new Error(`No file at ${getModelPath(manifest)}`);
  return modelRuntime.loadModel(uri);
}
