import type { Fly } from '../records/flyBox';
import {
  getRowIndex,
  getRowLetter,
  getSlotId,
  isAssignedSlot,
  type AssignedSlot,
  type Slot,
} from './slot';
import { clearSlot } from './slotChanges';

export interface GridSize {
  rowCount: number;
  columnCount: number;
}

function isInsideGrid(
  { row, col }: Slot,
  { rowCount, columnCount }: GridSize
): boolean {
  return getRowIndex(row) < rowCount && col <= columnCount;
}

/** Returns the assigned slots that lie outside `size`. */
export function listDisplacedSlots(
  slots: readonly Slot[],
  size: GridSize
): AssignedSlot[] {
  return slots
    .filter(isAssignedSlot)
    .filter((slot) => !isInsideGrid(slot, size));
}

/** Returns the flies inside a grid of `size`, by their row-major index in it. */
export function getFliesByIndex(
  slots: readonly Slot[],
  size: GridSize
): Map<number, Fly> {
  return new Map(
    slots
      .filter(isAssignedSlot)
      .filter((slot) => isInsideGrid(slot, size))
      .map(({ row, col, fly }) => [
        getRowIndex(row) * size.columnCount + col - 1,
        fly,
      ])
  );
}

/** Returns the changed slots after each fly outside `size` moves to the first free slot inside it. */
export function relocateDisplacedFlies(
  slots: readonly Slot[],
  size: GridSize
): Slot[] {
  const { rowCount, columnCount } = size;
  const fliesByIndex = getFliesByIndex(slots, size);
  const freeIndexes = Array.from(
    { length: rowCount * columnCount },
    (_, index) => index
  ).filter((index) => !fliesByIndex.has(index));
  const displacedSlots = listDisplacedSlots(slots, size);
  if (displacedSlots.length > freeIndexes.length) {
    throw new RangeError(
      `size ${rowCount}x${columnCount} has ${freeIndexes.length} free slots for ${displacedSlots.length} displaced flies`
    );
  }

  return displacedSlots.flatMap((slot, index) => {
    const row = getRowLetter(Math.floor(freeIndexes[index] / columnCount));
    const col = (freeIndexes[index] % columnCount) + 1;
    const id = getSlotId({ boxId: slot.boxId, row, col });
    return [clearSlot(slot), { ...slot, id, row, col }];
  });
}
