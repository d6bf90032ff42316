// Usage: npm run classifier:train [-- PHOTO_DIRECTORY]
import { computeSha256 } from '@/functions/src/shared/computeSha256';

import { getCached } from './cache';
import { listExamples } from './data/examples';
import { readPhotoIndex } from './data/photoIndex';
import { PHONE_SOURCES } from './data/sources';
import { isTestPhoto } from './data/split';
import { formatReport } from './evaluation/report';
import { loadBackbone } from './network/backbone';
import {
  buildCellFeatureGraph,
  buildClassifierGraph,
  buildPooledFeatureGraph,
} from './network/graphs';
import { runWithModelPool } from './network/modelPool';
import { DEFAULT_PHOTO_DIRECTORY } from './paths';
import { writeGraph } from './tflite/writeGraph';
import { applyTemperature, trainClassHead } from './training/classHead';
import { extractFeatures } from './training/features';
import { trainSaliencyHead } from './training/saliencyHead';
import {
  crossValidate,
  fitDeviceTemperature,
  getPredictions,
  scoreHeldOut,
} from './training/validation';
import { writeBundledModel } from './writeModel';

async function trainClassifier(photoDirectory: string): Promise<void> {
  const allPhotos = await readPhotoIndex(photoDirectory);
  const photos = allPhotos.filter((photo) => !isTestPhoto(photo));
  const files = photos.map(({ file }) => file);
  const backbone = loadBackbone();

  const saliencyHead = await getCached(['saliency head', files], () =>
    runWithModelPool(writeGraph(buildCellFeatureGraph(backbone)), (model) =>
      trainSaliencyHead(model, photos)
    )
  );

  const examples = listExamples(photos);
  const extractor = writeGraph(buildPooledFeatureGraph(backbone, saliencyHead));
  const features = await runWithModelPool(extractor, (model) =>
    extractFeatures(model, computeSha256(extractor), examples)
  );

  const foldScores = crossValidate(features);
  const temperature = fitDeviceTemperature(foldScores);
  const classHead = applyTemperature(trainClassHead(features), temperature);
  const { version, sha256 } = await writeBundledModel(
    writeGraph(buildClassifierGraph(backbone, saliencyHead, classHead))
  );
  console.log(
    `Version ${version}, SHA-256 ${sha256}, temperature ${temperature}\n`
  );
  console.log(
    formatReport('Cross-validation', getPredictions(foldScores, temperature))
  );

  const sourceScores = scoreHeldOut(features, ({ source }) =>
    PHONE_SOURCES.includes(source)
  );
  console.log(
    formatReport(
      'Held-out phone source',
      getPredictions(sourceScores, temperature)
    )
  );
}

void trainClassifier(process.argv.at(2) ?? DEFAULT_PHOTO_DIRECTORY);
