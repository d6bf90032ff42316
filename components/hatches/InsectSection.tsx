import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { ColorSwatch } from '@/components/flies/ColorSwatch';
import { PhotoField } from '@/components/photos/PhotoField';
import { Chip } from '@/components/ui/Chip';
import { ChipField } from '@/components/ui/ChipField';
import { FormSection } from '@/components/ui/FormSection';
import { useCatalog } from '@/hooks/useCatalog';
import { BODY_COLOR_LABELS } from '@/lib/domain/angling';
import { listHookSizes } from '@/lib/domain/catalog/hookSize';
import { getInsect } from '@/lib/domain/catalog/insectLookup';
import type { HatchFormValues } from '@/lib/domain/journal/hatchForm';
import type { Specimen } from '@/lib/domain/specimen';

import { SpecimenField } from './SpecimenField';

/** The fields that belong to the identification of a hatch. */
export function InsectSection({
  control,
}: {
  control: Control<HatchFormValues>;
}): ReactElement {
  const catalog = useCatalog();
  const { field: specimen } = useController({ control, name: 'specimen' });
  const { field: hookSize } = useController({ control, name: 'hookSize' });
  const { field: color } = useController({ control, name: 'color' });
  const { field: photo } = useController({ control, name: 'photo' });
  const insect = specimen.value && getInsect(catalog, specimen.value.insectId);

  /** Clears a size or color that the new insect does not have. */
  function changeSpecimen(newSpecimen: Specimen): void {
    const { hookSizeRange, colors } = getInsect(catalog, newSpecimen.insectId);
    specimen.onChange(newSpecimen);
    if (
      hookSize.value &&
      !listHookSizes(hookSizeRange).includes(hookSize.value)
    )
      hookSize.onChange(null);
    if (color.value && !colors.includes(color.value)) color.onChange(null);
  }

  return (
    <FormSection title="What hatched">
      <SpecimenField value={specimen.value} onChange={changeSpecimen} />
      {insect && (
        <>
          <ChipField label="Size">
            {[...listHookSizes(insect.hookSizeRange), null].map((option) => (
              <Chip
                key={String(option)}
                label={option ? `#${option}` : "Can't tell"}
                isSelected={option === hookSize.value}
                onPress={() => hookSize.onChange(option)}
              />
            ))}
          </ChipField>
          <ChipField label="Body color">
            {[...insect.colors, null].map((option) => (
              <Chip
                key={String(option)}
                label={option ? BODY_COLOR_LABELS[option] : "Can't tell"}
                leading={option && <ColorSwatch color={option} />}
                isSelected={option === color.value}
                onPress={() => color.onChange(option)}
              />
            ))}
          </ChipField>
          <PhotoField
            photoRemoteKey={photo.value.photoRemoteKey}
            onChange={(fields) => photo.onChange(fields)}
          />
        </>
      )}
    </FormSection>
  );
}
