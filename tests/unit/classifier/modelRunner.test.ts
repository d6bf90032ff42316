import { setImmediate } from 'node:timers/promises';

import { createModelRunner } from '@/lib/classifier/modelRunner';

import { createFakeModel, MANIFEST } from './fixtures';

const BYTE_LENGTH = 16 * 16 * 3;

test('rejects a model with a float input', () => {
  const model = createFakeModel();
  model.inputs[0].dataType = 'float32';

  expect(() => createModelRunner(model, MANIFEST)).toThrow(
    'Model inputs are float32[1,16,16,3], expected uint8[1,16,16,3]'
  );
});

test('rejects a model with fewer classes than the manifest has labels', () => {
  const model = createFakeModel({ logits: [0, 0] });

  expect(() => createModelRunner(model, MANIFEST)).toThrow(
    'Model outputs are float32[1,2]'
  );
});

test('rejects pixels of the wrong byte length', async () => {
  const runModel = createModelRunner(createFakeModel(), MANIFEST);

  await expect(runModel(new Uint8Array(1024))).rejects.toThrow(
    'pixels has 1024 bytes, expected 768'
  );
});

test('passes only the viewed bytes of a larger buffer', async () => {
  const model = createFakeModel();

  await createModelRunner(
    model,
    MANIFEST
  )(new Uint8Array(BYTE_LENGTH + 8).subarray(8));

  const [[inputBuffer]] = model.run.mock.calls[0];
  expect(inputBuffer.byteLength).toBe(BYTE_LENGTH);
});

test('concurrent calls get their own results from a model that reuses its output buffer', async () => {
  const model = createFakeModel();
  const sharedOutput = new Float32Array(1);
  model.run.mockImplementation(async ([inputBuffer]) => {
    sharedOutput[0] = new Uint8Array(inputBuffer)[0];
    await setImmediate();
    return [sharedOutput.buffer, sharedOutput.buffer];
  });
  const runModel = createModelRunner(model, MANIFEST);

  const outputs = await Promise.all(
    [1, 2].map((level) => runModel(new Uint8Array(BYTE_LENGTH).fill(level)))
  );

  expect(outputs.map(({ logits }) => logits)).toEqual([[1], [2]]);
});

test('a failed call does not block the next', async () => {
  const model = createFakeModel();
  model.run.mockRejectedValueOnce(new Error('Invoke failed'));
  const runModel = createModelRunner(model, MANIFEST);
  const pixels = new Uint8Array(BYTE_LENGTH);

  const results = await Promise.allSettled([
    runModel(pixels),
    runModel(pixels),
  ]);

  expect(results.map(({ status }) => status)).toEqual([
    'rejected',
    'fulfilled',
  ]);
});
