import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';

import { SpecimenField } from '@/components/hatches/SpecimenField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DraftBanner } from '@/components/ui/DraftBanner';
import { FormSection } from '@/components/ui/FormSection';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/hooks/useAppContext';
import { useIsOnline } from '@/hooks/useConnection';
import { useFormDraft } from '@/hooks/useFormDraft';
import { useUpdateReportQueue } from '@/hooks/useReportQueue';
import {
  createReportRequest,
  EMPTY_REPORT_FORM,
  reportFormSchema,
  type ReportFormValues,
} from '@/lib/domain/reports/reportForm';
import { addPost } from '@/lib/domain/reports/reportQueue';
import { navigateBack } from '@/lib/navigation';
import { showSaveError, showToast } from '@/lib/toast';

import { IntensityField } from './IntensityField';
import { ReportLocationFields } from './ReportLocationFields';

export function ReportForm(): ReactElement {
  const { clock } = useServices();
  const isOnline = useIsOnline();
  const updateQueue = useUpdateReportQueue();
  const [reportId] = useState(() => createUuid());
  const form = useForm({
    defaultValues: EMPTY_REPORT_FORM,
    resolver: zodResolver(reportFormSchema),
  });
  const draft = useFormDraft('report', form);
  const { control } = form;
  const specimen = useController({ control, name: 'specimen' });
  const intensity = useController({ control, name: 'intensity' });

  const saving = useMutation({
    mutationFn: (values: ReportFormValues) =>
      updateQueue((queue) =>
        addPost(queue, createReportRequest(values, reportId, clock.getNow()))
      ),
    async onSuccess() {
      showToast({
        tone: 'primary',
        title: 'Report saved',
        message: isOnline
          ? 'Posting it now.'
          : 'It posts when you have signal.',
      });
      await draft.clearDraft();
      navigateBack();
    },
    onError: showSaveError,
  });
  const submitForm = form.handleSubmit(
    (values) => saving.mutate(values),
    // Only the note can take focus, so another field's error may be off screen.
    () =>
      showToast({
        tone: 'danger',
        title: "Your report isn't finished",
        message: 'Check the fields marked in red.',
      })
  );

  return (
    <Screen
      title="Report Hatch"
      footer={
        <Button
          label="Post report"
          isLoading={saving.isPending || saving.isSuccess}
          onPress={submitForm}
        />
      }
    >
      <DraftBanner draft={draft} />
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title="No signal"
          message="Write it now. It posts when you reconnect."
        />
      )}
      <FormSection title="What's hatching">
        <SpecimenField
          value={specimen.field.value}
          error={specimen.fieldState.error?.message}
          onChange={specimen.field.onChange}
        />
        <IntensityField
          value={intensity.field.value}
          specimen={specimen.field.value}
          error={intensity.fieldState.error?.message}
          onChange={intensity.field.onChange}
        />
        <FormTextField
          control={control}
          name="note"
          label="Note"
          placeholder="What size and color? When did it start?"
          hint="Anglers see your report and your name for 72 hours."
          multiline
        />
      </FormSection>
      <FormSection title="Where">
        <ReportLocationFields
          form={form}
          canLocate={draft.status !== 'loading'}
        />
      </FormSection>
    </Screen>
  );
}
