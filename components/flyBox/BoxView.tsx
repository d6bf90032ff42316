import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { FlyBox } from '@/lib/domain/flyBox/boxes';
import { isAssignedSlot, type Slot } from '@/lib/domain/flyBox/slot';

import { AssignedSlotCard } from './AssignedSlotCard';
import { CustomBoxHeader } from './CustomBoxHeader';
import { FreeSlotCard } from './FreeSlotCard';
import { BoxGrid } from './grid/BoxGrid';

interface Props {
  box: FlyBox;
  /** The slot to scroll to and highlight on mount. */
  initialSlotId?: string;
  /** The height that the tab bar or the home indicator covers. */
  bottomInset: number;
  /** Receives the box that a fly moves to. */
  onOpenBox: (boxId: string) => void;
}

/** An open box above the card of its selected slot. */
export function BoxView({
  box,
  initialSlotId,
  bottomInset,
  onOpenBox,
}: Props): ReactElement {
  const [selection, setSelection] = useState({
    slotId: initialSlotId,
    isHighlighted: true,
  });
  const selectedSlot =
    box.slots.find(({ id }) => id === selection.slotId) ?? box.slots[0];
  const isHighlighted =
    selection.isHighlighted && selection.slotId === selectedSlot.id;

  function handlePressSlot({ id, fly }: Slot): void {
    if (fly && id === selectedSlot.id) router.push(`/flies/${fly.id}`);
    else setSelection({ slotId: id, isHighlighted: false });
  }

  function highlightSlot({ id, boxId }: Slot): void {
    setSelection({ slotId: id, isHighlighted: true });
    onOpenBox(boxId);
  }

  return (
    <View
      className="flex-1 gap-2.5 px-4 pt-1"
      style={{ paddingBottom: bottomInset + 6 }}
    >
      <BoxGrid
        key={box.id}
        box={box}
        selectedSlotId={selectedSlot.id}
        scrollSlotId={isHighlighted ? selectedSlot.id : undefined}
        isDimmed={isHighlighted}
        header={box.kitBoxNumber === null && <CustomBoxHeader box={box} />}
        onPressSlot={handlePressSlot}
      />
      {isAssignedSlot(selectedSlot) ? (
        <AssignedSlotCard slot={selectedSlot} onMove={highlightSlot} />
      ) : (
        <FreeSlotCard slot={selectedSlot} />
      )}
    </View>
  );
}
