import { useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { SlotPickerSheet } from '@/components/flyBox/SlotPickerSheet';
import { Stepper } from '@/components/flyBox/Stepper';
import { Button } from '@/components/ui/Button';
import { FormSection } from '@/components/ui/FormSection';
import { SelectField } from '@/components/ui/SelectField';
import { useFlyInventory } from '@/hooks/useFlyInventory';
import type { FlyFormValues } from '@/lib/domain/flyBox/flyForm';
import { formatSlot } from '@/lib/domain/flyBox/slot';
import { findSlot } from '@/lib/domain/flyBox/slotLookup';
import { MAX_FLY_COUNT } from '@/lib/domain/records/flyBox';

export function SlotSection(): ReactElement {
  const { control } = useFormContext<FlyFormValues>();
  const { field: slotId, fieldState } = useController({
    control,
    name: 'slotId',
  });
  const { field: count } = useController({ control, name: 'count' });
  const slot = findSlot(useFlyInventory(), slotId.value);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function clearSlotId(): void {
    setIsPickerOpen(false);
    slotId.onChange(null);
  }

  return (
    <FormSection title="In your box">
      <SelectField
        label="Slot"
        value={slot && formatSlot(slot)}
        placeholder="Choose a slot"
        hint="Flies in a slot come first in a match."
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      {slot && (
        <Stepper
          label="Flies"
          value={count.value}
          maxValue={MAX_FLY_COUNT}
          onChange={count.onChange}
        />
      )}
      {isPickerOpen && (
        <SlotPickerSheet
          footer={
            <Button
              label="No slot for now"
              variant="secondary"
              onPress={clearSlotId}
            />
          }
          onSelect={({ id }) => slotId.onChange(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FormSection>
  );
}
