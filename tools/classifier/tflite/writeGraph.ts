import { Builder, type Offset } from 'flatbuffers';

import { listTensors } from './readGraph';
import {
  BufferField,
  type Graph,
  type GraphOperator,
  type GraphTensor,
  INT8_OPERATOR_VERSIONS,
  ModelField,
  OperatorCodeField,
  OperatorField,
  OPTIONS_LAYOUTS,
  type Quantization,
  QuantizationField,
  SubgraphField,
  TensorField,
  TensorType,
} from './schema';
import {
  type TableField,
  writeOffsets,
  writeScalars,
  writeTable,
} from './tableWriter';

const SCHEMA_VERSION = 3;
const FILE_IDENTIFIER = 'TFL3';
const ABSENT = 0;

/** The returned function shares equal zero point vectors, which saves 0.3 MB in the classifier. */
function createQuantizationWriter(
  builder: Builder
): (quantization: Quantization) => Offset {
  const zeroPointVectors = new Map<string, Offset>();

  return ({ scales, zeroPoint }) => {
    const key = `${scales.length} ${zeroPoint}`;
    const zeroPoints =
      zeroPointVectors.get(key) ??
      writeScalars(
        builder,
        new BigInt64Array(scales.length).fill(BigInt(zeroPoint))
      );
    zeroPointVectors.set(key, zeroPoints);
    return writeTable(builder, [
      [
        QuantizationField.scale,
        'offset',
        writeScalars(builder, Float32Array.from(scales)),
      ],
      [QuantizationField.zeroPoint, 'offset', zeroPoints],
    ]);
  };
}

function writeTensor(
  builder: Builder,
  tensor: GraphTensor,
  bufferIndex: number,
  quantizationTable: Offset
): Offset {
  const shape = Int32Array.from(tensor.shape);
  return writeTable(builder, [
    [TensorField.shape, 'offset', writeScalars(builder, shape)],
    [TensorField.type, 'int8', tensor.type],
    [TensorField.buffer, 'int32', bufferIndex],
    [TensorField.name, 'offset', builder.createString(tensor.name)],
    [TensorField.quantization, 'offset', quantizationTable],
  ]);
}

function writeBuffer(builder: Builder, data?: Uint8Array): Offset {
  return writeTable(builder, [
    [BufferField.data, 'offset', data ? writeScalars(builder, data) : ABSENT],
  ]);
}

function getOperatorVersion(tensors: GraphTensor[], opcode: number): number {
  const hasInt8Input = tensors.some(
    ({ producer }) =>
      producer?.opcode === opcode && producer.inputs[0].type === TensorType.int8
  );
  return hasInt8Input ? (INT8_OPERATOR_VERSIONS[opcode] ?? 1) : 1;
}

function writeOperatorCode(
  builder: Builder,
  opcode: number,
  version: number
): Offset {
  return writeTable(builder, [
    [OperatorCodeField.deprecatedCode, 'int8', opcode],
    [OperatorCodeField.version, 'int32', version],
    [OperatorCodeField.code, 'int32', opcode],
  ]);
}

function writeOptions(builder: Builder, operator: GraphOperator): TableField[] {
  const layout = OPTIONS_LAYOUTS[operator.opcode];
  if (!layout) return [];
  const fields = operator.options.map((value, index): TableField => [
    index,
    layout.fieldTypes[index],
    value,
  ]);
  return [
    [OperatorField.optionsTag, 'int8', layout.unionTag],
    [OperatorField.options, 'offset', writeTable(builder, fields)],
  ];
}

/** Serializes `graph` as a `.tflite` file, without its unreachable tensors. */
export function writeGraph(graph: Graph): Uint8Array {
  const builder = new Builder();
  const writeQuantization = createQuantizationWriter(builder);
  const tensors = listTensors(graph);
  // Buffer 0 is the empty buffer that all computed tensors refer to.
  const buffers = [undefined, ...tensors.flatMap(({ data }) => data ?? [])];
  const opcodes = [
    ...new Set(tensors.flatMap(({ producer }) => producer?.opcode ?? [])),
  ];

  function writeIndexes(selection: GraphTensor[]): Offset {
    const indexes = selection.map((tensor) => tensors.indexOf(tensor));
    return writeScalars(builder, Int32Array.from(indexes));
  }

  function writeOperator(operator: GraphOperator, output: GraphTensor): Offset {
    return writeTable(builder, [
      [OperatorField.opcodeIndex, 'int32', opcodes.indexOf(operator.opcode)],
      [OperatorField.inputs, 'offset', writeIndexes(operator.inputs)],
      [OperatorField.outputs, 'offset', writeIndexes([output])],
      ...writeOptions(builder, operator),
    ]);
  }

  const bufferTables = buffers.map((data) => writeBuffer(builder, data));
  const codeTables = opcodes.map((code) =>
    writeOperatorCode(builder, code, getOperatorVersion(tensors, code))
  );
  const tensorTables = tensors.map((tensor) =>
    writeTensor(
      builder,
      tensor,
      buffers.indexOf(tensor.data),
      tensor.quantization ? writeQuantization(tensor.quantization) : ABSENT
    )
  );
  const operatorTables = tensors.flatMap((tensor) =>
    tensor.producer ? writeOperator(tensor.producer, tensor) : []
  );
  const subgraph = writeTable(builder, [
    [SubgraphField.tensors, 'offset', writeOffsets(builder, tensorTables)],
    [SubgraphField.inputs, 'offset', writeIndexes(graph.inputs)],
    [SubgraphField.outputs, 'offset', writeIndexes(graph.outputs)],
    [SubgraphField.operators, 'offset', writeOffsets(builder, operatorTables)],
  ]);
  const model = writeTable(builder, [
    [ModelField.version, 'int32', SCHEMA_VERSION],
    [ModelField.operatorCodes, 'offset', writeOffsets(builder, codeTables)],
    [ModelField.subgraphs, 'offset', writeOffsets(builder, [subgraph])],
    [ModelField.buffers, 'offset', writeOffsets(builder, bufferTables)],
  ]);
  builder.finish(model, FILE_IDENTIFIER);
  return builder.asUint8Array();
}
