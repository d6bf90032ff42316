/**
 * The subset of the TensorFlow Lite FlatBuffers schema (version 3) that the
 * classifier needs.
 */

export const TensorType = { float32: 0, int32: 2, uint8: 3, int8: 9 } as const;

export const Opcode = {
  add: 0,
  averagePool2d: 1,
  concatenation: 2,
  conv2d: 3,
  dequantize: 6,
  fullyConnected: 9,
  l2Normalization: 11,
  logistic: 14,
  maxPool2d: 17,
  mul: 18,
  reshape: 22,
  sub: 41,
  div: 42,
  sum: 74,
  sqrt: 75,
  quantize: 114,
} as const;

/** The operator versions that an int8 input needs. Every other case is version 1. */
export const INT8_OPERATOR_VERSIONS: Partial<Record<number, number>> = {
  [Opcode.averagePool2d]: 2,
  [Opcode.concatenation]: 2,
  [Opcode.conv2d]: 3,
  [Opcode.dequantize]: 2,
  [Opcode.maxPool2d]: 2,
};

export type ScalarType = 'int8' | 'int32';

interface OptionsLayout {
  /** The table's tag in the `BuiltinOptions` union. */
  unionTag: number;
  /** The types of the table's leading fields; the others keep their defaults. */
  fieldTypes: readonly ScalarType[];
}

// Fields: padding, stride_w, stride_h, filter_width, filter_height, activation.
const POOL_LAYOUT: OptionsLayout = {
  unionTag: 5,
  fieldTypes: ['int8', 'int32', 'int32', 'int32', 'int32', 'int8'],
};

export const OPTIONS_LAYOUTS: Partial<Record<number, OptionsLayout>> = {
  [Opcode.averagePool2d]: POOL_LAYOUT,
  [Opcode.maxPool2d]: POOL_LAYOUT,
  // Fields: axis, activation.
  [Opcode.concatenation]: { unionTag: 10, fieldTypes: ['int32', 'int8'] },
  // Fields: padding, stride_w, stride_h, activation.
  [Opcode.conv2d]: {
    unionTag: 1,
    fieldTypes: ['int8', 'int32', 'int32', 'int8'],
  },
  [Opcode.fullyConnected]: { unionTag: 8, fieldTypes: [] },
  [Opcode.l2Normalization]: { unionTag: 12, fieldTypes: [] },
  [Opcode.add]: { unionTag: 11, fieldTypes: [] },
  [Opcode.mul]: { unionTag: 21, fieldTypes: [] },
  [Opcode.sub]: { unionTag: 28, fieldTypes: [] },
  [Opcode.div]: { unionTag: 29, fieldTypes: [] },
  // Field: keep_dims.
  [Opcode.sum]: { unionTag: 27, fieldTypes: ['int8'] },
};

/** The field indexes of each table. */
export const ModelField = {
  version: 0,
  operatorCodes: 1,
  subgraphs: 2,
  buffers: 4,
} as const;
export const OperatorCodeField = {
  deprecatedCode: 0,
  version: 2,
  code: 3,
} as const;
export const SubgraphField = {
  tensors: 0,
  inputs: 1,
  outputs: 2,
  operators: 3,
} as const;
export const TensorField = {
  shape: 0,
  type: 1,
  buffer: 2,
  name: 3,
  quantization: 4,
} as const;
export const QuantizationField = { scale: 2, zeroPoint: 3 } as const;
export const OperatorField = {
  opcodeIndex: 0,
  inputs: 1,
  outputs: 2,
  optionsTag: 3,
  options: 4,
} as const;
export const BufferField = { data: 0 } as const;

/** A stored integer `q` stands for `scale * (q - zeroPoint)`. */
export interface Quantization {
  /** One scale for the tensor, or one per index of its first dimension. */
  scales: number[];
  zeroPoint: number;
}

export interface GraphTensor {
  name: string;
  type: number;
  shape: number[];
  quantization?: Quantization;
  /** The bytes of a constant tensor. */
  data?: Uint8Array;
  /** The operator that computes the tensor; absent for constants and inputs. */
  producer?: GraphOperator;
}

export interface GraphOperator {
  opcode: number;
  inputs: GraphTensor[];
  /** Values for the `fieldTypes` of the opcode's options layout. */
  options: number[];
}

export interface Graph {
  inputs: GraphTensor[];
  outputs: GraphTensor[];
}
