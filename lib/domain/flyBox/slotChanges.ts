import { MAX_FLY_COUNT, type InventoryEntry } from '../records/flyBox';
import type { Slot } from './slot';

interface SlotInput {
  collection: 'flyInventory';
  fields: Omit<InventoryEntry, 'userId' | 'updatedAt' | 'deletedAt'>;
}

/** Returns the record input that stores the fly and count of a slot. */
export function createSlotInput({
  id,
  boxId,
  row,
  col,
  fly,
  count,
}: Omit<Slot, 'fly'> & { fly: { id: string } | null }): SlotInput {
  return {
    collection: 'flyInventory',
    fields: { id, boxId, row, col, flyId: fly?.id ?? null, count },
  };
}

export function clearSlot(slot: Slot): Slot {
  return { ...slot, fly: null, count: 0 };
}

/**
 * Returns `source` and `destination` after a move. Counts of the same fly merge
 * when their sum is at most `MAX_FLY_COUNT`. Otherwise the contents swap.
 */
export function moveSlotContent(source: Slot, destination: Slot): Slot[] {
  const totalCount = source.count + destination.count;
  if (source.fly?.id === destination.fly?.id && totalCount <= MAX_FLY_COUNT) {
    return [clearSlot(source), { ...destination, count: totalCount }];
  }
  return [
    { ...source, fly: destination.fly, count: destination.count },
    { ...destination, fly: source.fly, count: source.count },
  ];
}
