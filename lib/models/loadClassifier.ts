import { bundledManifest } from '@/lib/classifier/bundledManifest';
import { createClassifier, type Classifier } from '@/lib/classifier/classifier';
import type { Services } from '@/lib/services/services';

import {
  getCurrentManifest,
  loadDownloadedModel,
  loadModelState,
} from './installedModel';

async function loadBundledClassifier(services: Services): Promise<Classifier> {
  const { imageEditor, modelRuntime } = services;
  const model = await modelRuntime.loadModel(
    await services.getBundledModelUri()
  );
  return createClassifier({ model, manifest: bundledManifest, imageEditor });
}

/** Loads the newest model on the device, or the bundled one if a downloaded file no longer loads. */
export async function loadClassifier(services: Services): Promise<Classifier> {
  const modelState = await loadModelState(services.storage);
  const manifest = getCurrentManifest(modelState.getState());
  if (manifest === bundledManifest) return loadBundledClassifier(services);

  try {
    const model = await loadDownloadedModel(services, manifest);
    return createClassifier({
      model,
      manifest,
      imageEditor: services.imageEditor,
    });
  } catch {
    return loadBundledClassifier(services);
  }
}
