import { useMutation } from '@tanstack/react-query';

import { formatFlyName } from '@/lib/domain/flyBox/formatFly';
import {
  formatSlot,
  formatSlotCount,
  type AssignedSlot,
  type Slot,
} from '@/lib/domain/flyBox/slot';
import {
  clearSlot,
  createSlotInput,
  moveSlotContent,
} from '@/lib/domain/flyBox/slotChanges';
import type { Fly } from '@/lib/domain/records/flyBox';
import { showSaveError, showToast } from '@/lib/toast';

import { useRecordActions } from './useRecords';

interface SlotEdit {
  previousSlots: readonly Slot[];
  nextSlots: readonly Slot[];
  title: string;
  message?: string;
}

interface FlySlotActions {
  decrementCount(slot: AssignedSlot): void;
  incrementCount(slot: AssignedSlot): void;
  restockSlots(slots: readonly AssignedSlot[]): void;
  assignFly(slot: Slot, fly: Fly): void;
  moveFly(source: AssignedSlot, destination: Slot): void;
  removeFly(slot: AssignedSlot): void;
}

/** Each action is one write. Its toast replaces the previous one, so Undo reverts only the latest edit. */
export function useFlySlotActions(): FlySlotActions {
  const { saveRecords } = useRecordActions();

  function saveSlots(slots: readonly Slot[]): Promise<void> {
    return saveRecords(slots.map(createSlotInput));
  }

  const { mutate: saveEdit } = useMutation({
    mutationFn: ({ nextSlots }: SlotEdit) => saveSlots(nextSlots),
    onSuccess: (_, { previousSlots, title, message }) =>
      showToast({
        tone: 'primary',
        title,
        message,
        action: {
          label: 'Undo',
          onPress: () => void saveSlots(previousSlots).catch(showSaveError),
        },
      }),
    onError: showSaveError,
  });

  function saveCount(slot: AssignedSlot, count: number, title: string): void {
    saveEdit({
      previousSlots: [slot],
      nextSlots: [{ ...slot, count }],
      title,
      message:
        count === 0
          ? 'Added to your restock list'
          : `${formatSlotCount(count)} in this slot`,
    });
  }

  return {
    decrementCount: (slot) =>
      saveCount(slot, slot.count - 1, `Lost one ${formatFlyName(slot.fly)}`),
    incrementCount: (slot) =>
      saveCount(slot, slot.count + 1, `Added one ${formatFlyName(slot.fly)}`),
    restockSlots: (slots) =>
      saveEdit({
        previousSlots: slots,
        nextSlots: slots.map((slot) => ({ ...slot, count: 1 })),
        title: `Restocked ${slots.length === 1 ? formatFlyName(slots[0].fly) : `${slots.length} flies`}`,
      }),
    assignFly: (slot, fly) =>
      saveEdit({
        previousSlots: [slot],
        nextSlots: [{ ...slot, fly, count: 1 }],
        title: `Added ${formatFlyName(fly)}`,
        message: `Now in ${formatSlot(slot)}`,
      }),
    moveFly: (source, destination) =>
      saveEdit({
        previousSlots: [source, destination],
        nextSlots: moveSlotContent(source, destination),
        title: `Moved ${formatFlyName(source.fly)}`,
        message: `Now in ${formatSlot(destination)}`,
      }),
    removeFly: (slot) =>
      saveEdit({
        previousSlots: [slot],
        nextSlots: [clearSlot(slot)],
        title: `Took out ${formatFlyName(slot.fly)}`,
      }),
  };
}
