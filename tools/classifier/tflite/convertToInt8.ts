import assert from 'node:assert/strict';

import { applyUnary } from './operators';
import { listTensors } from './readGraph';
import {
  type Graph,
  type GraphOperator,
  type GraphTensor,
  Opcode,
  type Quantization,
  TensorType,
} from './schema';

const UINT8_OFFSET = 128;
const MAX_INT8_WEIGHT = 127;

function getQuantization({ name, quantization }: GraphTensor): Quantization {
  assert(quantization, `Tensor ${name} is not quantized`);
  return quantization;
}

function getData({ name, data }: GraphTensor): Uint8Array {
  assert(data, `Tensor ${name} is not a constant`);
  return data;
}

/** Returns the int8 tensor that has the same real values as the uint8 `tensor`. */
function createInt8Tensor(
  tensor: GraphTensor,
  producer: GraphOperator
): GraphTensor {
  const { scales, zeroPoint } = getQuantization(tensor);
  const quantization = { scales, zeroPoint: zeroPoint - UINT8_OFFSET };
  return { ...tensor, type: TensorType.int8, quantization, producer };
}

function createQuantizeOperator(input: GraphTensor): GraphOperator {
  return { opcode: Opcode.quantize, inputs: [input], options: [] };
}

/** An int8 filter has a zero point of 0, so a channel that exceeds ±127 needs a coarser scale. */
function convertConvolution(operator: GraphOperator): GraphOperator {
  const [input, filter, bias] = operator.inputs;
  const { scales, zeroPoint } = getQuantization(filter);
  const weights = Int16Array.from(getData(filter), (byte) => byte - zeroPoint);
  const channelLength = weights.length / filter.shape[0];

  const divisors = Array.from({ length: filter.shape[0] }, (_, channel) => {
    const start = channel * channelLength;
    const magnitudes = weights
      .slice(start, start + channelLength)
      .map(Math.abs);
    return Math.max(MAX_INT8_WEIGHT, ...magnitudes) / MAX_INT8_WEIGHT;
  });
  const int8Weights = Int8Array.from(weights, (weight, index) =>
    Math.round(weight / divisors[Math.floor(index / channelLength)])
  );
  const biases = new Int32Array(Uint8Array.from(getData(bias)).buffer).map(
    (value, channel) => Math.round(value / divisors[channel])
  );
  const filterScales = divisors.map((divisor) => divisor * scales[0]);
  const [inputScale] = getQuantization(input).scales;

  const int8Filter = {
    ...filter,
    type: TensorType.int8,
    data: new Uint8Array(int8Weights.buffer),
    quantization: { scales: filterScales, zeroPoint: 0 },
  };
  const int32Bias = {
    ...bias,
    data: new Uint8Array(biases.buffer),
    quantization: {
      scales: filterScales.map((scale) => scale * inputScale),
      zeroPoint: 0,
    },
  };
  return { ...operator, inputs: [input, int8Filter, int32Bias] };
}

/** An int8 concatenation requires the scale of `output` in every input. */
function convertConcatenation(
  operator: GraphOperator,
  output: GraphTensor
): GraphOperator {
  const [outputScale] = getQuantization(output).scales;
  const inputs = operator.inputs.map((input) =>
    getQuantization(input).scales[0] === outputScale
      ? input
      : createInt8Tensor(
          { ...output, name: 'quantize', shape: input.shape },
          createQuantizeOperator(input)
        )
  );
  return { ...operator, inputs };
}

/** XNNPACK averages only float tensors, and the int8 kernel outside it is slower. */
function convertAveragePool(
  operator: GraphOperator,
  output: GraphTensor
): GraphOperator {
  const inputs = [applyUnary('dequantize', operator.inputs[0])];
  return createQuantizeOperator({
    name: 'averagePool2d',
    type: TensorType.float32,
    shape: output.shape,
    producer: { ...operator, inputs },
  });
}

function convertOperator(
  operator: GraphOperator,
  output: GraphTensor
): GraphOperator {
  switch (operator.opcode) {
    case Opcode.conv2d:
      return convertConvolution(operator);
    case Opcode.concatenation:
      return convertConcatenation(operator, output);
    case Opcode.averagePool2d:
      return convertAveragePool(operator, output);
    default:
      return operator;
  }
}

/**
 * Rewrites a uint8 `graph` for XNNPACK's int8 kernels, which use the CPU's dot
 * product instructions. The inputs stay uint8, and the outputs become int8.
 */
export function convertToInt8(graph: Graph): Graph {
  const int8Tensors = new Map<GraphTensor, GraphTensor>();

  function getInt8Tensor(tensor: GraphTensor): GraphTensor {
    return int8Tensors.get(tensor) ?? tensor;
  }

  for (const input of graph.inputs) {
    const operator = createQuantizeOperator(input);
    int8Tensors.set(
      input,
      createInt8Tensor({ ...input, name: 'quantize' }, operator)
    );
  }
  for (const tensor of listTensors(graph)) {
    if (!tensor.producer) continue;
    const inputs = tensor.producer.inputs.map(getInt8Tensor);
    const operator = convertOperator({ ...tensor.producer, inputs }, tensor);
    int8Tensors.set(tensor, createInt8Tensor(tensor, operator));
  }
  return { inputs: graph.inputs, outputs: graph.outputs.map(getInt8Tensor) };
}
