import { nodeModelRuntime } from '@/functions/src/secondOpinion/inference/nodeModelRuntime';
import { sharpImageEditor } from '@/functions/src/secondOpinion/inference/sharpImageEditor';
import { bundledManifest } from '@/lib/classifier/bundledManifest';
import type { Classification } from '@/lib/classifier/candidates';
import { type Classifier, createClassifier } from '@/lib/classifier/classifier';
import { MAX_IMAGE_SIDE } from '@/lib/classifier/imageSize';
import type { ImageFile } from '@/lib/services/imageEditor';

import { MODEL_PATH } from './paths';

export type FilePrediction = { file: string } & (
  Classification | { error: string }
);

export async function loadBundledClassifier(): Promise<Classifier> {
  return createClassifier({
    model: await nodeModelRuntime.loadModel(MODEL_PATH),
    manifest: bundledManifest,
    imageEditor: sharpImageEditor,
  });
}

function getFirstLine(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  return message.split('\n')[0];
}

async function readImage(file: string): Promise<ImageFile> {
  try {
    return await sharpImageEditor.normalizeImage(file, MAX_IMAGE_SIDE);
  } catch (error) {
    throw new Error(
      `Cannot decode the file as JPEG, PNG or WebP (convert HEIC to JPEG first): ${getFirstLine(error)}`
    );
  }
}

/** Runs the app's pipeline on `file`. A failure is returned, not thrown. */
export async function predictFile(
  classifier: Classifier,
  file: string
): Promise<FilePrediction> {
  try {
    return { file, ...(await classifier.classifyImage(await readImage(file))) };
  } catch (error) {
    return { file, error: getFirstLine(error) };
  }
}
