import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { DraftBanner } from '@/components/ui/DraftBanner';
import { FormSection } from '@/components/ui/FormSection';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { useFlyForm, type FlyFormOptions } from '@/hooks/useFlyForm';

import { MatchingSection } from './MatchingSection';
import { PatternSection } from './PatternSection';
import { PictureSection } from './PictureSection';
import { SlotSection } from './SlotSection';

const NOTE_FIELDS = [
  {
    name: 'patternDescription',
    label: 'Description',
    placeholder: 'Materials, or who ties it',
  },
  {
    name: 'presentation',
    label: 'Presentation',
    placeholder: 'How you fish it',
  },
  {
    name: 'conditions',
    label: 'Best conditions',
    placeholder: 'When and where it works',
  },
  {
    name: 'rigging',
    label: 'Rigging tips',
    placeholder: 'Tippet, weight, droppers',
  },
] as const;

export function FlyForm(options: FlyFormOptions): ReactElement {
  const { form, draft, isSaving, submitForm } = useFlyForm(options);
  const isEditing = options.fly?.owner === 'user';

  return (
    <FormProvider {...form}>
      <Screen
        title={isEditing ? 'Edit fly' : 'New fly'}
        footer={
          <Button label="Save fly" isLoading={isSaving} onPress={submitForm} />
        }
      >
        <DraftBanner draft={draft} />
        <PatternSection />
        <PictureSection />
        <MatchingSection />
        {!isEditing && <SlotSection />}
        <FormSection title="Notes">
          {NOTE_FIELDS.map((field) => (
            <FormTextField
              key={field.name}
              control={form.control}
              multiline
              {...field}
            />
          ))}
        </FormSection>
      </Screen>
    </FormProvider>
  );
}
