import type { FlyInventory } from './flyInventory';
import { isAssignedSlot, type AssignedSlot, type Slot } from './slot';

function listSlots({ boxes }: FlyInventory): Slot[] {
  return boxes.flatMap((box) => box.slots);
}

export function findSlot(
  inventory: FlyInventory,
  slotId: string | null | undefined
): Slot | null {
  return listSlots(inventory).find(({ id }) => id === slotId) ?? null;
}

/** Returns the slots that have a fly, at any count, in box order. */
export function listAssignedSlots(inventory: FlyInventory): AssignedSlot[] {
  return listSlots(inventory).filter(isAssignedSlot);
}
