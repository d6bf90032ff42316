import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { Chip } from '@/components/ui/Chip';
import { ChipField } from '@/components/ui/ChipField';
import { FormSection } from '@/components/ui/FormSection';
import {
  PRESENTATION_LABELS,
  presentationSchema,
  type Presentation,
} from '@/lib/domain/angling';
import type { FlyFormValues } from '@/lib/domain/flyBox/flyForm';

import { InsectsField } from './InsectsField';

/** The fields that decide which matches list the fly. */
export function MatchingSection(): ReactElement {
  const { control } = useFormContext<FlyFormValues>();
  const { field: insects } = useController({ control, name: 'matchesInsect' });
  const { field: presentations, fieldState } = useController({
    control,
    name: 'presentationTypes',
  });

  function togglePresentation(presentation: Presentation): void {
    const { value, onChange } = presentations;
    onChange(
      value.includes(presentation)
        ? value.filter((other) => other !== presentation)
        : [...value, presentation]
    );
  }

  return (
    <FormSection title="What it matches">
      <InsectsField value={insects.value} onChange={insects.onChange} />
      <ChipField
        role="group"
        label="Fished as"
        error={fieldState.error?.message}
      >
        {presentationSchema.options.map((option) => (
          <Chip
            key={option}
            role="checkbox"
            label={PRESENTATION_LABELS[option]}
            isSelected={presentations.value.includes(option)}
            onPress={() => togglePresentation(option)}
          />
        ))}
      </ChipField>
    </FormSection>
  );
}
