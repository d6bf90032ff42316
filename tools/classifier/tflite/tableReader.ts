import type { ByteBuffer } from 'flatbuffers';

import type { ScalarType } from './schema';

const VTABLE_HEADER_BYTES = 4;
const VTABLE_ENTRY_BYTES = 2;
const WORD_BYTES = 4;

/** Reads the fields of one FlatBuffers table by field index. */
export class TableReader {
  constructor(
    private readonly buffer: ByteBuffer,
    private readonly position: number
  ) {}

  /** Returns 0 for an absent field. */
  readScalar(field: number, type: ScalarType): number {
    const position = this.findField(field);
    if (position === undefined) return 0;
    return type === 'int8'
      ? this.buffer.readInt8(position)
      : this.buffer.readInt32(position);
  }

  readTable(field: number): TableReader | undefined {
    const position = this.findField(field);
    return position === undefined ? undefined : this.followOffset(position);
  }

  readTables(field: number): TableReader[] {
    return this.findElements(field, WORD_BYTES).map((position) =>
      this.followOffset(position)
    );
  }

  readInt32s(field: number): number[] {
    return this.findElements(field, WORD_BYTES).map((position) =>
      this.buffer.readInt32(position)
    );
  }

  readInt64s(field: number): number[] {
    return this.findElements(field, 2 * WORD_BYTES).map((position) =>
      Number(this.buffer.readInt64(position))
    );
  }

  readFloat32s(field: number): number[] {
    return this.findElements(field, WORD_BYTES).map((position) =>
      this.buffer.readFloat32(position)
    );
  }

  readBytes(field: number): Uint8Array {
    const { start, length } = this.findVector(field);
    return this.buffer.bytes().subarray(start, start + length);
  }

  private followOffset(position: number): TableReader {
    return new TableReader(this.buffer, this.buffer.__indirect(position));
  }

  private findField(field: number): number | undefined {
    const offset = this.buffer.__offset(
      this.position,
      VTABLE_HEADER_BYTES + field * VTABLE_ENTRY_BYTES
    );
    return offset === 0 ? undefined : this.position + offset;
  }

  private findVector(field: number): { start: number; length: number } {
    const position = this.findField(field);
    if (position === undefined) return { start: 0, length: 0 };
    return {
      start: this.buffer.__vector(position),
      length: this.buffer.__vector_len(position),
    };
  }

  private findElements(field: number, elementBytes: number): number[] {
    const { start, length } = this.findVector(field);
    return Array.from({ length }, (_, index) => start + index * elementBytes);
  }
}
