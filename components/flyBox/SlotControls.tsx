import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useFlySlotActions } from '@/hooks/useFlySlotActions';
import type { AssignedSlot, Slot } from '@/lib/domain/flyBox/slot';
import { MAX_FLY_COUNT } from '@/lib/domain/records/flyBox';

import { SlotPickerSheet } from './SlotPickerSheet';

interface Props {
  slot: AssignedSlot;
  onMove?: (destination: Slot) => void;
}

/** The buttons that change the count of `slot` or move its fly. */
export function SlotControls({ slot, onMove }: Props): ReactElement {
  const actions = useFlySlotActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function moveFly(destination: Slot): void {
    actions.moveFly(slot, destination);
    onMove?.(destination);
  }

  function removeFly(): void {
    setIsPickerOpen(false);
    actions.removeFly(slot);
  }

  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      {slot.count === 0 ? (
        <Button
          label="Restocked"
          className="grow"
          onPress={() => actions.restockSlots([slot])}
        />
      ) : (
        <Button
          label="Lost it"
          variant="secondary"
          className="grow"
          onPress={() => actions.decrementCount(slot)}
        />
      )}
      <Button
        label="Move"
        variant="secondary"
        className="grow"
        onPress={() => setIsPickerOpen(true)}
      />
      {slot.count > 0 && (
        <IconButton
          label="Add one"
          icon="numeric-positive-1"
          variant="secondary"
          isDisabled={slot.count >= MAX_FLY_COUNT}
          onPress={() => actions.incrementCount(slot)}
        />
      )}
      {isPickerOpen && (
        <SlotPickerSheet
          sourceSlot={slot}
          footer={
            <Button
              label="Take it out of the box"
              icon="tray-remove"
              variant="danger"
              onPress={removeFly}
            />
          }
          onSelect={moveFly}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
