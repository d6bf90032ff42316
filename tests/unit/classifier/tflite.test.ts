import { loadModelBytes } from '@/functions/src/secondOpinion/inference/nodeModelRuntime';
import {
  applyBinary,
  applyDense,
  applyUnary,
  concatenateColumns,
  createConstant,
  downsampleGrid,
  sumRows,
} from '@/tools/classifier/tflite/operators';
import { readGraph } from '@/tools/classifier/tflite/readGraph';
import { TensorType } from '@/tools/classifier/tflite/schema';
import { writeGraph } from '@/tools/classifier/tflite/writeGraph';

function buildModel(shape, buildOutput) {
  const input = {
    name: 'input',
    type: TensorType.uint8,
    shape,
    quantization: { scales: [1], zeroPoint: 0 },
  };
  return writeGraph({
    inputs: [input],
    outputs: [buildOutput(applyUnary('dequantize', input))],
  });
}

async function runModel(bytes, inputValues) {
  const model = await loadModelBytes(bytes);
  const [output] = await model.run([Uint8Array.from(inputValues).buffer]);
  return [...new Float32Array(output)];
}

test('a model is unchanged by reading and writing it', () => {
  const bytes = buildModel([2, 2], sumRows);

  expect(writeGraph(readGraph(bytes))).toEqual(bytes);
});

test('applyDense computes one output per weight row', async () => {
  const layer = {
    weights: Float32Array.of(1, 2, 3, 4),
    biases: Float32Array.of(100, 200),
  };
  const bytes = buildModel([1, 2], (input) => applyDense(input, layer));

  expect(await runModel(bytes, [1, 10])).toEqual([121, 243]);
});

test('sumRows adds the rows of a matrix', async () => {
  expect(await runModel(buildModel([2, 2], sumRows), [1, 2, 3, 4])).toEqual([
    4, 6,
  ]);
});

test('applyBinary broadcasts a column across a matrix', async () => {
  const column = createConstant(Float32Array.of(1, 10), [2, 1]);
  const bytes = buildModel([2, 2], (input) =>
    applyBinary('mul', input, column)
  );

  expect(await runModel(bytes, [1, 2, 3, 4])).toEqual([1, 2, 30, 40]);
});

test('concatenateColumns keeps the order of its inputs', async () => {
  const suffix = createConstant(Float32Array.of(7), [1, 1]);
  const bytes = buildModel([1, 2], (input) =>
    concatenateColumns([input, suffix])
  );

  expect(await runModel(bytes, [1, 2])).toEqual([1, 2, 7]);
});

test('downsampleGrid averages a 3x3 window', async () => {
  const bytes = buildModel([1, 3, 3, 1], downsampleGrid);

  expect(await runModel(bytes, [9, 0, 0, 0, 0, 0, 0, 0, 9])).toEqual([
    expect.closeTo(2),
  ]);
});
