import { useMutation } from '@tanstack/react-query';
import { memo, useState, type ReactElement } from 'react';
import { FormProvider, type FieldErrors } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { DraftBanner } from '@/components/ui/DraftBanner';
import { Screen } from '@/components/ui/Screen';
import { useCatchForm } from '@/hooks/useCatchForm';
import { useLocationFollowUp } from '@/hooks/useLocationFollowUp';
import { useRecordActions } from '@/hooks/useRecords';
import type { CatchFormValues } from '@/lib/domain/catches/catchForm';
import { isWarmWater } from '@/lib/domain/catches/warmWater';
import { getChangedValues } from '@/lib/domain/getChangedValues';
import type { CatchFields } from '@/lib/domain/records/catch';
import { navigateBack } from '@/lib/navigation';
import { showSaveError, showToast } from '@/lib/toast';

import { CatchFormSections } from './CatchFormSections';
import { UnfinishedCatchSheet } from './UnfinishedCatchSheet';

interface Props {
  /** The stored catch, or the defaults of a new one. */
  record: CatchFields;
  isNew?: boolean;
}

/** The time field cannot take focus, so its error may be off screen. */
function showTimeError({ time }: FieldErrors<CatchFormValues>): void {
  if (time) showToast({ tone: 'danger', title: 'Check the date and time' });
}

/** Memoized, because its parent renders again when the catch is saved. */
export const CatchForm = memo(function CatchForm({
  record,
  isNew = false,
}: Props): ReactElement {
  const { saveRecord } = useRecordActions();
  const locateSavedCatch = useLocationFollowUp('catches');
  const [isLocating, setIsLocating] = useState(isNew);
  const { form, draft, autoFill, applyFix, buildRecord } = useCatchForm(
    record,
    isNew
  );

  const saving = useMutation({
    async mutationFn(fields: CatchFields) {
      const hasChanges =
        Object.keys(getChangedValues(record, fields)).length > 0;
      if (isNew || hasChanges) await saveRecord('catches', fields);
      if (isLocating && fields.lat === null) void locateSavedCatch(fields.id);
      await draft.clearDraft();
    },
    onSuccess(_, { waterTempC }) {
      navigateBack();
      showToast({
        title: 'Catch saved',
        message:
          isNew && isWarmWater(waterTempC)
            ? 'The water is warm. Give the trout a rest.'
            : undefined,
      });
    },
    onError: showSaveError,
  });
  const submitForm = form.handleSubmit(
    (values) => saving.mutate(buildRecord(values)),
    showTimeError
  );

  return (
    <FormProvider {...form}>
      <Screen
        title={isNew ? 'Log a catch' : 'Edit catch'}
        footer={
          <Button
            label={isNew ? 'Save catch' : 'Save changes'}
            isLoading={
              draft.status === 'loading' || saving.isPending || saving.isSuccess
            }
            onPress={submitForm}
          />
        }
      >
        <DraftBanner draft={draft} />
        {draft.status !== 'loading' && (
          <CatchFormSections
            key={draft.status}
            isNew={isNew}
            autoFill={autoFill}
            onFix={applyFix}
            onLocatingChange={setIsLocating}
          />
        )}
        {isNew && draft.status === 'restored' && (
          <UnfinishedCatchSheet onDiscard={draft.discardDraft} />
        )}
      </Screen>
    </FormProvider>
  );
});
