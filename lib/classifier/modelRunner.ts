import pLimit from 'p-limit';

import type { ModelManifest } from '@/lib/classifier/manifest';
import { CHANNEL_COUNT } from '@/lib/classifier/pixels';
import { SALIENCY_GRID_SIZE } from '@/lib/classifier/saliency';
import type { LoadedModel, TensorInfo } from '@/lib/services/modelRuntime';

export interface ModelOutput {
  /** Temperature-scaled class scores, in the order of the manifest's labels. */
  logits: number[];
  /** For each grid cell, row-major, the probability that it shows an insect. */
  saliency: number[];
}

/** Runs one forward pass on row-major RGB bytes. */
export type ModelRunner = (pixels: Uint8Array) => Promise<ModelOutput>;

type TensorType = Omit<TensorInfo, 'name'>;

function formatTensors(tensors: readonly TensorType[]): string {
  return tensors
    .map(({ dataType, shape }) => `${dataType}[${shape.join(',')}]`)
    .join(', ');
}

function assertTensors(
  role: 'inputs' | 'outputs',
  model: LoadedModel,
  expectedTensors: readonly TensorType[]
): void {
  const actual = formatTensors(model[role]);
  const expected = formatTensors(expectedTensors);
  if (actual !== expected) {
    throw new Error(`Model ${role} are ${actual}, expected ${expected}`);
  }
}

/**
 * Adds the guarantees that `LoadedModel.run` lacks: checked input length,
 * serialized calls and copied outputs. Throws if the tensors of `model` do not
 * match `manifest`.
 */
export function createModelRunner(
  model: LoadedModel,
  { inputSize, labels }: Pick<ModelManifest, 'inputSize' | 'labels'>
): ModelRunner {
  assertTensors('inputs', model, [
    { dataType: 'uint8', shape: [1, inputSize, inputSize, CHANNEL_COUNT] },
  ]);
  assertTensors('outputs', model, [
    { dataType: 'float32', shape: [1, labels.length] },
    { dataType: 'float32', shape: [SALIENCY_GRID_SIZE ** 2, 1] },
  ]);
  const expectedByteLength = inputSize * inputSize * CHANNEL_COUNT;
  const runExclusively = pLimit(1);

  return (pixels) =>
    runExclusively(async () => {
      if (pixels.byteLength !== expectedByteLength) {
        throw new Error(
          `pixels has ${pixels.byteLength} bytes, expected ${expectedByteLength}`
        );
      }
      // `pixels` may be a view of a larger buffer, so the model gets a copy.
      const outputs = await model.run([new Uint8Array(pixels).buffer]);
      const [logits, saliency] = outputs.map((buffer) =>
        Array.from(new Float32Array(buffer))
      );
      return { logits, saliency };
    });
}
