import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { FlyPickerSheet } from '@/components/flyBox/FlyPickerSheet';
import { Chip } from '@/components/ui/Chip';
import { ChipField } from '@/components/ui/ChipField';
import { FormSection } from '@/components/ui/FormSection';
import { SelectField } from '@/components/ui/SelectField';
import { TextButton } from '@/components/ui/TextButton';
import { PRESENTATION_LABELS, presentationSchema } from '@/lib/domain/angling';
import type { CatchFormValues } from '@/lib/domain/catches/catchForm';
import { formatCatchFly } from '@/lib/domain/catches/formatCatch';
import { getFlyFields, NO_FLY } from '@/lib/domain/catches/newCatch';
import type { Fly } from '@/lib/domain/records/flyBox';

import { CatchFlyPicture } from '../CatchFlyPicture';

export function FlySection(): ReactElement {
  const { field: fly } = useController<CatchFormValues, 'fly'>({ name: 'fly' });
  const { field: presentation } = useController<
    CatchFormValues,
    'presentation'
  >({ name: 'presentation' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const flyLabel = formatCatchFly(fly.value);

  function selectFly(selectedFly: Fly): void {
    const { presentationTypes } = selectedFly;
    setIsPickerOpen(false);
    fly.onChange(getFlyFields(selectedFly));
    if (!presentationTypes.some((type) => type === presentation.value))
      presentation.onChange(presentationTypes[0]);
  }

  return (
    <FormSection title="What it took">
      <SelectField
        label="Fly"
        value={flyLabel}
        placeholder="Choose a fly"
        leading={
          <CatchFlyPicture flyId={fly.value.flyId} className="h-12 w-16" />
        }
        labelAccessory={
          flyLabel !== null && (
            <View className="-my-3.5">
              <TextButton
                label="Clear fly"
                onPress={() => fly.onChange(NO_FLY)}
              />
            </View>
          )
        }
        onPress={() => setIsPickerOpen(true)}
      />
      <ChipField label="Presentation">
        {presentationSchema.options.map((type) => (
          <Chip
            key={type}
            label={PRESENTATION_LABELS[type]}
            isSelected={type === presentation.value}
            onPress={() =>
              presentation.onChange(type === presentation.value ? null : type)
            }
          />
        ))}
      </ChipField>
      {isPickerOpen && (
        <FlyPickerSheet
          onSelect={selectFly}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FormSection>
  );
}
