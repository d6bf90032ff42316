import { loadModelBytes } from '@/functions/src/secondOpinion/inference/nodeModelRuntime';
import { convertToInt8 } from '@/tools/classifier/tflite/convertToInt8';
import {
  applyUnary,
  createConstant,
} from '@/tools/classifier/tflite/operators';
import { Opcode, TensorType } from '@/tools/classifier/tflite/schema';
import { writeGraph } from '@/tools/classifier/tflite/writeGraph';

const [SAME_PADDING, STRIDE, NO_ACTIVATION] = [0, 1, 0];

function createUint8Tensor(
  shape,
  { scale = 1, zeroPoint = 0, ...fields } = {}
) {
  return {
    name: 'tensor',
    type: TensorType.uint8,
    shape,
    quantization: { scales: [scale], zeroPoint },
    ...fields,
  };
}

/** A 1x1 convolution of a two-channel pixel into one channel, with a filter scale of 0.01. */
function createConvolution(input, filterBytes, zeroPoint, bias) {
  const filter = createUint8Tensor([1, 1, 1, 2], {
    scale: 0.01,
    zeroPoint,
    data: Uint8Array.from(filterBytes),
  });
  const biasTensor = {
    ...createConstant(Int32Array.of(bias)),
    quantization: filter.quantization,
  };
  return createUint8Tensor([1, 1, 1, 1], {
    producer: {
      opcode: Opcode.conv2d,
      inputs: [input, filter, biasTensor],
      options: [SAME_PADDING, STRIDE, STRIDE, NO_ACTIVATION],
    },
  });
}

async function runAsInt8(input, output, inputValues) {
  const { inputs, outputs } = convertToInt8({
    inputs: [input],
    outputs: [output],
  });
  const model = await loadModelBytes(
    writeGraph({ inputs, outputs: [applyUnary('dequantize', outputs[0])] })
  );
  const [buffer] = await model.run([Uint8Array.from(inputValues).buffer]);
  return [...new Float32Array(buffer)];
}

test('a convolution keeps its result', async () => {
  const input = createUint8Tensor([1, 1, 1, 2], { zeroPoint: 128 });
  const output = createConvolution(input, [200, 50], 100, 700);

  // 1 * 40 - 0.5 * -20 + 7
  expect(await runAsInt8(input, output, [168, 108])).toEqual([57]);
});

test('a convolution whose weights exceed the int8 range keeps its result', async () => {
  const input = createUint8Tensor([1, 1, 1, 2]);
  const output = createConvolution(input, [254, 100], 0, 800);

  // 2.54 * 50 + 1 * 20 + 8
  expect(await runAsInt8(input, output, [50, 20])).toEqual([155]);
});

test('a concatenation rescales its inputs', async () => {
  const input = createUint8Tensor([1, 2]);
  const output = createUint8Tensor([1, 4], {
    scale: 2,
    producer: {
      opcode: Opcode.concatenation,
      inputs: [input, input],
      options: [1],
    },
  });

  expect(await runAsInt8(input, output, [10, 200])).toEqual([10, 200, 10, 200]);
});

test('an average pool excludes its padding', async () => {
  const input = createUint8Tensor([1, 2, 2, 1]);
  const output = createUint8Tensor([1, 2, 2, 1], {
    producer: {
      opcode: Opcode.averagePool2d,
      inputs: [input],
      options: [SAME_PADDING, STRIDE, STRIDE, 3, 3],
    },
  });

  expect(await runAsInt8(input, output, [0, 40, 160, 200])).toEqual([
    100, 100, 100, 100,
  ]);
});
