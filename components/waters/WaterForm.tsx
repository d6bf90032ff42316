import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { DeleteButton } from '@/components/journal/DeleteButton';
import { PinField } from '@/components/location/PinField';
import { PinPickerSheet } from '@/components/location/PinPickerSheet';
import { PinPicture } from '@/components/location/PinPicture';
import { PinMap } from '@/components/map/PinMap';
import { FlowStationField } from '@/components/stations/FlowStationField';
import { Button } from '@/components/ui/Button';
import { DraftBanner } from '@/components/ui/DraftBanner';
import { FormSection } from '@/components/ui/FormSection';
import { Screen } from '@/components/ui/Screen';
import { useFormDraft } from '@/hooks/useFormDraft';
import { useRecordActions } from '@/hooks/useRecords';
import { useWaterForm } from '@/hooks/useWaterForm';
import type { Pin } from '@/lib/domain/journal/pin';
import {
  EMPTY_WATER_FORM,
  getWaterFormValues,
} from '@/lib/domain/journal/waterForm';
import { getPosition } from '@/lib/domain/position';
import type { WaterBody } from '@/lib/domain/records/waterBody';
import { navigateBack } from '@/lib/navigation';
import { showSaveError, showToast } from '@/lib/toast';

import { WaterNameField } from './WaterNameField';

/** Edits `water`, or creates one when it is omitted. */
export function WaterForm({ water }: { water?: WaterBody }): ReactElement {
  const { deleteRecord } = useRecordActions();
  const { form, saving } = useWaterForm(
    water ? getWaterFormValues(water) : EMPTY_WATER_FORM,
    water?.id
  );
  const draft = useFormDraft(`water-${water?.id ?? 'new'}`, form, {
    isEditing: water !== undefined,
  });
  const { control } = form;
  const { field: position } = useController({ control, name: 'position' });
  const { field: flowStation } = useController({
    control,
    name: 'flowStation',
  });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectPin(pin: Pin | null): void {
    setIsPickerOpen(false);
    position.onChange(pin && getPosition(pin));
  }

  async function handleSaved(): Promise<void> {
    await draft.clearDraft();
    navigateBack();
    showToast({ title: 'Water saved' });
  }

  async function deleteWater(id: string): Promise<void> {
    navigateBack();
    await deleteRecord('waterBodies', id);
    await draft.clearDraft();
    showToast({ title: 'Water deleted' });
  }

  const submitForm = form.handleSubmit((values) =>
    saving.mutate(values, {
      onSuccess: handleSaved,
      onError: showSaveError,
    })
  );

  return (
    <Screen
      title={water ? 'Edit water' : 'New water'}
      footer={
        <Button
          label="Save water"
          isLoading={saving.isPending || saving.isSuccess}
          onPress={submitForm}
        />
      }
    >
      <DraftBanner draft={draft} />
      <FormSection title="The water">
        <WaterNameField control={control} />
        <PinField
          position={position.value}
          hint="Hatches and catches near the pin are tagged with this water."
          onPress={() => setIsPickerOpen(true)}
        />
        {position.value && (
          <PinMap
            position={position.value}
            fallback={<PinPicture className="h-36" />}
          />
        )}
      </FormSection>
      <FormSection title="Flow and water temperature">
        <FlowStationField
          position={position.value}
          value={flowStation.value}
          onChange={flowStation.onChange}
        />
      </FormSection>
      {water && (
        <DeleteButton
          label="Delete water"
          title={`Delete ${water.name}?`}
          message="Your hatches and catches there stay in your journal, with their pins."
          onDelete={() => deleteWater(water.id)}
        />
      )}
      {isPickerOpen && (
        <PinPickerSheet
          position={position.value}
          onSelect={selectPin}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
