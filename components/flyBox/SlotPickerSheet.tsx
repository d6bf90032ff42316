import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';
import { StateView } from '@/components/ui/StateView';
import { Text } from '@/components/ui/Text';
import { useFlyInventory } from '@/hooks/useFlyInventory';
import { isFreeSlot, type Slot } from '@/lib/domain/flyBox/slot';

import { BoxChips } from './BoxChips';
import { BoxGrid } from './grid/BoxGrid';

interface Props {
  /** The slot that a fly moves from, to any other. Without it, only free slots are enabled. */
  sourceSlot?: Slot;
  footer?: ReactNode;
  onSelect: (slot: Slot) => void;
  onClose: () => void;
}

/** Selecting a slot also closes the sheet. */
export function SlotPickerSheet({
  sourceSlot,
  footer,
  onSelect,
  onClose,
}: Props): ReactElement {
  const isSlotEnabled = (slot: Slot): boolean =>
    sourceSlot ? slot.id !== sourceSlot.id : isFreeSlot(slot);
  const boxes = useFlyInventory().boxes.filter(({ slots }) =>
    slots.some(isSlotEnabled)
  );
  const [boxId, setBoxId] = useState(sourceSlot?.boxId);

  function selectSlot(slot: Slot): void {
    onClose();
    onSelect(slot);
  }

  function openNewBox(): void {
    onClose();
    router.push('/boxes/new');
  }

  if (boxes.length === 0) {
    return (
      <Sheet title="Which slot?" footer={footer} onClose={onClose}>
        <StateView
          scene="empty-fly-box"
          title="No free slots"
          message="Add a box of your own to make room."
          action={{ label: 'New box', onPress: openNewBox }}
        />
      </Sheet>
    );
  }

  const box = boxes.find(({ id }) => id === boxId) ?? boxes[0];
  return (
    <Sheet
      title="Which slot?"
      footer={footer}
      isScrollable={false}
      onClose={onClose}
    >
      <View className="flex-1 gap-2 px-4">
        <Text variant="detail" color="muted-foreground">
          {sourceSlot
            ? 'Tap an empty slot, or a fly to swap with.'
            : 'Tap an empty slot.'}
        </Text>
        <BoxChips boxes={boxes} selectedId={box.id} onSelect={setBoxId} />
        <BoxGrid
          key={box.id}
          box={box}
          selectedSlotId={sourceSlot?.id}
          scrollSlotId={
            box.id === sourceSlot?.boxId
              ? sourceSlot.id
              : box.slots.find(isFreeSlot)?.id
          }
          isSlotEnabled={isSlotEnabled}
          onPressSlot={selectSlot}
        />
      </View>
    </Sheet>
  );
}
