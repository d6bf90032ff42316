import { type GraphTensor, Opcode, TensorType } from './schema';

function createResult(
  operation: keyof typeof Opcode,
  shape: number[],
  inputs: GraphTensor[],
  options: number[] = []
): GraphTensor {
  return {
    name: operation,
    type: TensorType.float32,
    shape,
    producer: { opcode: Opcode[operation], inputs, options },
  };
}

export function createConstant(
  values: Float32Array | Int32Array,
  shape = [values.length]
): GraphTensor {
  return {
    name: 'constant',
    type: values instanceof Int32Array ? TensorType.int32 : TensorType.float32,
    shape,
    data: new Uint8Array(values.slice().buffer),
  };
}

export function applyUnary(
  operation: 'dequantize' | 'l2Normalization' | 'logistic' | 'sqrt',
  input: GraphTensor
): GraphTensor {
  return createResult(operation, input.shape, [input]);
}

/** Broadcasts `right` to the shape of `left`. */
export function applyBinary(
  operation: 'add' | 'sub' | 'mul' | 'div',
  left: GraphTensor,
  right: GraphTensor
): GraphTensor {
  return createResult(operation, left.shape, [left, right]);
}

/** Adds the rows of `matrix` into one row. */
export function sumRows(matrix: GraphTensor): GraphTensor {
  const axes = createConstant(Int32Array.of(0));
  const keepDims = 1;
  const shape = [1, matrix.shape[1]];
  return createResult('sum', shape, [matrix, axes], [keepDims]);
}

export function reshapeTensor(
  input: GraphTensor,
  shape: number[]
): GraphTensor {
  const shapeTensor = createConstant(Int32Array.from(shape));
  return createResult('reshape', shape, [input, shapeTensor]);
}

export function concatenateColumns(matrices: GraphTensor[]): GraphTensor {
  const columnCount = matrices.reduce((sum, { shape }) => sum + shape[1], 0);
  const shape = [matrices[0].shape[0], columnCount];
  const axis = 1;
  return createResult('concatenation', shape, matrices, [axis]);
}

/** Maps each row of `matrix`. `weights` holds one row per entry of `biases`. */
export function applyDense(
  matrix: GraphTensor,
  { weights, biases }: { weights: Float32Array; biases: Float32Array }
): GraphTensor {
  const [rowCount, inputCount] = matrix.shape;
  return createResult(
    'fullyConnected',
    [rowCount, biases.length],
    [
      matrix,
      createConstant(weights, [biases.length, inputCount]),
      createConstant(biases),
    ]
  );
}

/** Averages 3x3 windows of an NHWC tensor, with stride 2 and no padding. */
export function downsampleGrid(input: GraphTensor): GraphTensor {
  const [batchSize, inputSize, , channelCount] = input.shape;
  const [validPadding, stride, windowSize] = [1, 2, 3];
  const size = Math.floor((inputSize - windowSize) / stride) + 1;
  return createResult(
    'averagePool2d',
    [batchSize, size, size, channelCount],
    [input],
    [validPadding, stride, stride, windowSize, windowSize]
  );
}
