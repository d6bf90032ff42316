import type { ReactElement } from 'react';

import { DeleteButton } from '@/components/journal/DeleteButton';
import { Button } from '@/components/ui/Button';
import { DraftBanner } from '@/components/ui/DraftBanner';
import { FormSection } from '@/components/ui/FormSection';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { useFlyBoxForm, type FlyBoxFormOptions } from '@/hooks/useFlyBoxForm';
import { formatSlotFlies } from '@/lib/domain/flyBox/formatFly';
import { isAssignedSlot, type Slot } from '@/lib/domain/flyBox/slot';
import { navigateBack } from '@/lib/navigation';

import { GridSection } from './GridSection';

function describeDeletion(slots: readonly Slot[]): string {
  const assignedSlots = slots.filter(isAssignedSlot);
  if (assignedSlots.length === 0) return 'There are no flies in it.';
  return `It still holds ${formatSlotFlies(assignedSlots)}. The slots and counts go with the box. Every fly stays in My flies or All patterns.`;
}

export function BoxForm({ box, onSaved }: FlyBoxFormOptions): ReactElement {
  const { form, draft, slots, isSaving, submitForm, deleteBox } = useFlyBoxForm(
    { box, onSaved }
  );

  function handleDelete(): Promise<void> {
    navigateBack();
    return deleteBox();
  }

  return (
    <Screen
      title={box ? 'Edit box' : 'New box'}
      footer={
        <Button label="Save box" isLoading={isSaving} onPress={submitForm} />
      }
    >
      <DraftBanner draft={draft} />
      <FormSection title="The box">
        <FormTextField
          control={form.control}
          name="name"
          label="Name"
          placeholder="Such as Chest pack"
          returnKeyType="done"
        />
      </FormSection>
      <GridSection form={form} slots={slots} />
      {box && (
        <DeleteButton
          label="Delete box"
          title={`Delete ${box.name}?`}
          message={describeDeletion(slots)}
          onDelete={handleDelete}
        />
      )}
    </Screen>
  );
}
