import { BODY_COLOR_LABELS } from '../angling';
import type { FlyInventory } from './flyInventory';
import { formatFlyName } from './formatFly';
import { formatSlot, type AssignedSlot } from './slot';
import { listAssignedSlots } from './slotLookup';

export function listRestockSlots(inventory: FlyInventory): AssignedSlot[] {
  return listAssignedSlots(inventory).filter(({ count }) => count === 0);
}

/** Returns the plain text for the share sheet, with one line per slot. */
export function formatRestockList(slots: readonly AssignedSlot[]): string {
  const lines = slots.map((slot) => {
    const color = BODY_COLOR_LABELS[slot.fly.color].toLowerCase();
    return `- ${formatFlyName(slot.fly)}, ${color} (${formatSlot(slot)})`;
  });
  return ['Flies to restock', ...lines].join('\n');
}
