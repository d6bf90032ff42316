// Usage: npm run classifier:evaluate [-- PHOTO_DIRECTORY]
import { readFile } from 'node:fs/promises';

import { loadModelBytes } from '@/functions/src/secondOpinion/inference/nodeModelRuntime';

import { readPhotoIndex } from './data/photoIndex';
import { formatReport } from './evaluation/report';
import { predictTestSplit } from './evaluation/testSplit';
import { runWithModelPool } from './network/modelPool';
import { DEFAULT_PHOTO_DIRECTORY, MODEL_PATH } from './paths';

async function evaluateBundledModel(photoDirectory: string): Promise<void> {
  const photos = await readPhotoIndex(photoDirectory);
  const modelBytes = await readFile(MODEL_PATH);
  const { inputs, outputs } = await loadModelBytes(modelBytes);
  const predictions = await runWithModelPool(modelBytes, ({ run }) =>
    predictTestSplit({ inputs, outputs, run }, photos)
  );
  console.log(formatReport('Test split', predictions));
}

void evaluateBundledModel(process.argv.at(2) ?? DEFAULT_PHOTO_DIRECTORY);
