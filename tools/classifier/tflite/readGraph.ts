import { ByteBuffer } from 'flatbuffers';

import {
  BufferField,
  type Graph,
  type GraphTensor,
  ModelField,
  OperatorCodeField,
  OperatorField,
  OPTIONS_LAYOUTS,
  QuantizationField,
  SubgraphField,
  TensorField,
} from './schema';
import { TableReader } from './tableReader';

function readQuantization(tensor: TableReader): GraphTensor['quantization'] {
  const table = tensor.readTable(TensorField.quantization);
  const scales = table?.readFloat32s(QuantizationField.scale) ?? [];
  const zeroPoint = table?.readInt64s(QuantizationField.zeroPoint).at(0) ?? 0;
  return scales.length === 0 ? undefined : { scales, zeroPoint };
}

function readTensor(tensor: TableReader, buffers: TableReader[]): GraphTensor {
  const buffer = buffers[tensor.readScalar(TensorField.buffer, 'int32')];
  const data = buffer.readBytes(BufferField.data);
  return {
    name: new TextDecoder().decode(tensor.readBytes(TensorField.name)),
    type: tensor.readScalar(TensorField.type, 'int8'),
    shape: tensor.readInt32s(TensorField.shape),
    quantization: readQuantization(tensor),
    data: data.length > 0 ? data : undefined,
  };
}

function readOptions(operator: TableReader, opcode: number): number[] {
  const table = operator.readTable(OperatorField.options);
  const fieldTypes = OPTIONS_LAYOUTS[opcode]?.fieldTypes ?? [];
  return fieldTypes.map((type, field) => table?.readScalar(field, type) ?? 0);
}

/** Parses a `.tflite` file with one subgraph of single-output operators. */
export function readGraph(bytes: Uint8Array): Graph {
  const buffer = new ByteBuffer(bytes);
  const model = new TableReader(buffer, buffer.readInt32(0));
  const [subgraph] = model.readTables(ModelField.subgraphs);
  const buffers = model.readTables(ModelField.buffers);
  const opcodes = model
    .readTables(ModelField.operatorCodes)
    .map((code) => code.readScalar(OperatorCodeField.deprecatedCode, 'int8'));
  const tensors = subgraph
    .readTables(SubgraphField.tensors)
    .map((tensor) => readTensor(tensor, buffers));

  function resolveTensors(table: TableReader, field: number): GraphTensor[] {
    return table.readInt32s(field).map((index) => tensors[index]);
  }

  for (const operator of subgraph.readTables(SubgraphField.operators)) {
    const opcode =
      opcodes[operator.readScalar(OperatorField.opcodeIndex, 'int32')];
    const [output] = resolveTensors(operator, OperatorField.outputs);
    output.producer = {
      opcode,
      inputs: resolveTensors(operator, OperatorField.inputs),
      options: readOptions(operator, opcode),
    };
  }

  return {
    inputs: resolveTensors(subgraph, SubgraphField.inputs),
    outputs: resolveTensors(subgraph, SubgraphField.outputs),
  };
}

/** Lists the tensors that the outputs of `graph` depend on, in execution order. */
export function listTensors(graph: Graph): GraphTensor[] {
  const visited = new Set(graph.inputs);

  function visitTensor(tensor: GraphTensor): void {
    if (visited.has(tensor)) return;
    tensor.producer?.inputs.forEach(visitTensor);
    visited.add(tensor);
  }

  graph.outputs.forEach(visitTensor);
  return [...visited];
}
