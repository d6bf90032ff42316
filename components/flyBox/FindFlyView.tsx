import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StateView } from '@/components/ui/StateView';
import { useFlyInventory } from '@/hooks/useFlyInventory';
import { findSlot } from '@/lib/domain/flyBox/slotLookup';
import { navigateBack } from '@/lib/navigation';

import { BoxChips } from './BoxChips';
import { BoxView } from './BoxView';

/** Opens the box that has `slotId`. Mount it after the records have loaded. */
export function FindFlyView({
  slotId,
}: {
  slotId: string | undefined;
}): ReactElement {
  const insets = useSafeAreaInsets();
  const inventory = useFlyInventory();
  const [boxId, setBoxId] = useState(() => findSlot(inventory, slotId)?.boxId);
  const box = inventory.boxes.find(({ id }) => id === boxId);

  if (!box) {
    return (
      <StateView
        scene="empty-fly-box"
        title="Slot not found"
        message="Its box may have been changed or deleted, or it hasn't reached this phone yet."
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    );
  }
  return (
    <>
      <View className="px-4 pb-1">
        <BoxChips
          boxes={inventory.boxes}
          selectedId={box.id}
          onSelect={setBoxId}
        />
      </View>
      <BoxView
        box={box}
        initialSlotId={slotId}
        bottomInset={insets.bottom + 6}
        onOpenBox={setBoxId}
      />
    </>
  );
}
