import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useController, useForm, type FieldErrors } from 'react-hook-form';

import { LocationField } from '@/components/location/LocationField';
import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { DraftBanner } from '@/components/ui/DraftBanner';
import { FormSection } from '@/components/ui/FormSection';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useFormDraft } from '@/hooks/useFormDraft';
import { useRecord } from '@/hooks/useRecords';
import { getChangedValues } from '@/lib/domain/getChangedValues';
import {
  createHatchFormSchema,
  getHatchFormValues,
  type HatchFormValues,
} from '@/lib/domain/journal/hatchForm';
import type { Hatch } from '@/lib/domain/records/hatch';
import { getHatchDraftName } from '@/lib/hatches/hatchDraft';
import { updateHatch } from '@/lib/hatches/updateHatch';
import { navigateBack } from '@/lib/navigation';
import { showSaveError, showToast } from '@/lib/toast';

import { InsectSection } from './InsectSection';

/** The time field cannot take focus, so its error may be off screen. */
function showTimeError({ observedAt }: FieldErrors<HatchFormValues>): void {
  if (observedAt)
    showToast({ tone: 'danger', title: 'Check the date and time' });
}

export function HatchForm({ hatch }: { hatch: Hatch }): ReactElement {
  const { clock } = useServices();
  const { records } = useStores();
  const identification = useRecord('identifications', hatch.identificationId);
  const [defaultValues] = useState(() =>
    getHatchFormValues(hatch, identification)
  );
  // The stored time stays valid when it came from a device whose clock is ahead.
  const schema = createHatchFormSchema(() =>
    Math.max(clock.getNow(), defaultValues.observedAt)
  );
  const form = useForm({ defaultValues, resolver: zodResolver(schema) });
  const draft = useFormDraft(getHatchDraftName(hatch.id), form, {
    isEditing: true,
  });
  const { control } = form;
  const observedAt = useController({ control, name: 'observedAt' });
  const location = useController({ control, name: 'location' });

  const saving = useMutation({
    mutationFn: (values: HatchFormValues) =>
      updateHatch(records, hatch, getChangedValues(defaultValues, values)),
    async onSuccess() {
      await draft.clearDraft();
      navigateBack();
      showToast({ title: 'Hatch saved' });
    },
    onError: showSaveError,
  });
  const submitForm = form.handleSubmit(
    (values) => saving.mutate(values),
    showTimeError
  );

  return (
    <Screen
      title="Edit hatch"
      footer={
        <Button
          label="Save changes"
          isLoading={saving.isPending}
          onPress={submitForm}
        />
      }
    >
      <DraftBanner draft={draft} />
      <FormSection title="On the water">
        <FormTextField
          control={control}
          name="note"
          label="Note"
          placeholder="How heavy was it? Where were the fish?"
          multiline
        />
        <DateTimeField
          label="Date and time"
          instant={observedAt.field.value}
          utcOffsetMinutes={hatch.utcOffsetMinutes}
          error={observedAt.fieldState.error?.message}
          onChange={observedAt.field.onChange}
        />
        <LocationField
          value={location.field.value}
          onChange={location.field.onChange}
        />
      </FormSection>
      <InsectSection control={control} />
    </Screen>
  );
}
