import { Builder, type Offset } from 'flatbuffers';

import type { ScalarType } from './schema';

export type TableField = [
  index: number,
  type: ScalarType | 'offset',
  value: number,
];

/** TensorFlow Lite reads constant tensors in place, with SIMD loads. */
const VECTOR_ALIGNMENT = 16;
const OFFSET_BYTES = 4;

/** Writes a table. A field whose value is 0 is omitted. */
export function writeTable(builder: Builder, fields: TableField[]): Offset {
  builder.startObject(Math.max(0, ...fields.map(([index]) => index + 1)));
  for (const [index, type, value] of fields) {
    if (type === 'int8') builder.addFieldInt8(index, value, 0);
    else if (type === 'int32') builder.addFieldInt32(index, value, 0);
    else builder.addFieldOffset(index, value, 0);
  }
  return builder.endObject();
}

export function writeOffsets(builder: Builder, offsets: Offset[]): Offset {
  builder.startVector(OFFSET_BYTES, offsets.length, OFFSET_BYTES);
  offsets.toReversed().forEach((offset) => builder.addOffset(offset));
  return builder.endVector();
}

export function writeScalars(
  builder: Builder,
  values: Uint8Array | Int32Array | Float32Array | BigInt64Array
): Offset {
  const { buffer, byteOffset, byteLength, length } = values;
  const bytes = new Uint8Array(buffer, byteOffset, byteLength);
  builder.startVector(values.BYTES_PER_ELEMENT, length, VECTOR_ALIGNMENT);
  for (let index = byteLength - 1; index >= 0; index--) {
    builder.writeInt8(bytes[index]);
  }
  return builder.endVector();
}
