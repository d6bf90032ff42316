import type { Fly, SlotAddress } from '../records/flyBox';

const ROW_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export interface Slot extends SlotAddress {
  id: string;
  /** "Box 2" for a kit box, otherwise the name of the custom box. */
  boxLabel: string;
  /** A slot keeps its fly at a count of 0, so that it can be restocked. */
  fly: Fly | null;
  count: number;
}

export interface AssignedSlot extends Slot {
  fly: Fly;
}

export function isAssignedSlot(slot: Slot): slot is AssignedSlot {
  return slot.fly !== null;
}

export function isFreeSlot(slot: Slot): boolean {
  return slot.fly === null;
}

/** Returns the ID of a slot, which is also the ID of its inventory entry. */
export function getSlotId({ boxId, row, col }: SlotAddress): string {
  return `${boxId}_${row}_${col}`;
}

export function getRowLetter(rowIndex: number): string {
  return ROW_LETTERS[rowIndex];
}

export function getRowIndex(rowLetter: string): number {
  return ROW_LETTERS.indexOf(rowLetter);
}

export function formatSlot({ boxLabel, row, col }: Slot): string {
  return `${boxLabel}, row ${row}, slot ${col}`;
}

export function formatSlotCount(count: number): string {
  return count === 0 ? 'None left' : `${count} left`;
}
