import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { WaterNameField } from '@/components/waters/WaterNameField';
import { useWaterForm } from '@/hooks/useWaterForm';
import { formatCoordinates } from '@/lib/domain/journal/coordinates';
import { EMPTY_WATER_FORM } from '@/lib/domain/journal/waterForm';
import type { Position } from '@/lib/domain/position';
import { getSaveErrorMessage } from '@/lib/storage/saveErrorMessage';

interface Props {
  position: Position | null;
  onSaved: (waterBodyId: string) => void;
  onCancel: () => void;
}

/** Saves a water at `position`, asking only for its name. */
export function NewWaterForm({
  position,
  onSaved,
  onCancel,
}: Props): ReactElement {
  const { form, saving } = useWaterForm(EMPTY_WATER_FORM);
  const submitForm = form.handleSubmit((values) =>
    saving.mutate({ ...values, position }, { onSuccess: onSaved })
  );

  return (
    <>
      <WaterNameField
        control={form.control}
        hint={
          position
            ? `It will be pinned at ${formatCoordinates(position)}.`
            : 'You can pin it later, under Waters in your Journal.'
        }
        autoFocus
        onSubmitEditing={submitForm}
      />
      {saving.isError && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={getSaveErrorMessage(saving.error)}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Cancel"
          variant="secondary"
          className="grow"
          onPress={onCancel}
        />
        <Button
          label="Save water"
          className="grow"
          isLoading={saving.isPending}
          onPress={submitForm}
        />
      </View>
    </>
  );
}
