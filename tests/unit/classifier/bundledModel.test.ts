import { readFileSync } from 'node:fs';

import { computeSha256 } from '@/functions/src/shared/computeSha256';
import { bundledManifest } from '@/lib/classifier/bundledManifest';
import { CLASS_LABELS } from '@/tools/classifier/data/classes';
import { MODEL_PATH } from '@/tools/classifier/paths';
import { readGraph } from '@/tools/classifier/tflite/readGraph';

const modelBytes = readFileSync(MODEL_PATH);

test('the manifest describes the model file', () => {
  expect(bundledManifest).toMatchObject({
    sha256: computeSha256(modelBytes),
    byteLength: modelBytes.length,
  });
});

test('the manifest has the labels that training uses', () => {
  expect(bundledManifest.labels).toEqual(CLASS_LABELS);
});

test('the model file is at most 25 MB', () => {
  expect(modelBytes.length).toBeLessThanOrEqual(25_000_000);
});

test('the outputs have distinct names, by which the phone runtime keys its buffers', () => {
  const { outputs } = readGraph(modelBytes);

  expect(outputs.map(({ name }) => name)).toEqual(['logits', 'saliency']);
});
