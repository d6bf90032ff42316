// Usage: npm run classifier:evaluate [-- PHOTO_DIRECTORY]
import { nodeModelRuntime } from '@/functions/src/secondOpinion/inference/nodeModelRuntime';

import { readPhotoIndex } from './data/photoIndex';
import { formatReport } from './evaluation/report';
import { predictTestSplit } from './evaluation/testSplit';
import { DEFAULT_PHOTO_DIRECTORY, MODEL_PATH } from './paths';

async function evaluateBundledModel(photoDirectory: string): Promise<void> {
  const photos = await readPhotoIndex(photoDirectory);
  const model = await nodeModelRuntime.loadModel(MODEL_PATH);
  console.log(
    formatReport('Test split', await predictTestSplit(model, photos))
  );
}

void evaluateBundledModel(process.argv.at(2) ?? DEFAULT_PHOTO_DIRECTORY);
