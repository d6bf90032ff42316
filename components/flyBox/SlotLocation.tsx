import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { formatSlot, type Slot } from '@/lib/domain/flyBox/slot';

const MAX_BOX_LABEL_LENGTH = 14;

/** Omits a long box name, which the box's header already shows. */
export function SlotLocation({ slot }: { slot: Slot }): ReactElement {
  return (
    <Text variant="tag" color="accent">
      {slot.boxLabel.length > MAX_BOX_LABEL_LENGTH
        ? `Row ${slot.row}, slot ${slot.col}`
        : formatSlot(slot)}
    </Text>
  );
}
