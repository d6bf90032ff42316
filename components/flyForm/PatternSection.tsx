import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { ColorSwatch } from '@/components/flies/ColorSwatch';
import { Chip } from '@/components/ui/Chip';
import { ChipField } from '@/components/ui/ChipField';
import { FormSection } from '@/components/ui/FormSection';
import { FormTextField } from '@/components/ui/FormTextField';
import { useCatalog } from '@/hooks/useCatalog';
import {
  BODY_COLOR_LABELS,
  bodyColorSchema,
  FLY_TYPE_LABELS,
  flyTypeSchema,
  HOOK_SIZES,
  type FlyType,
} from '@/lib/domain/angling';
import type { KitFly } from '@/lib/domain/catalog/fly';
import { getKitFlies } from '@/lib/domain/catalog/flyLookup';
import {
  applyPattern,
  DEFAULT_PRESENTATIONS,
  type FlyFormValues,
} from '@/lib/domain/flyBox/flyForm';

import { PatternField } from './PatternField';

export function PatternSection(): ReactElement {
  const catalog = useCatalog();
  const { control, clearErrors, getValues, setValue } =
    useFormContext<FlyFormValues>();
  const patternId = useWatch({ control, name: 'patternId' });
  const { field: type } = useController({ control, name: 'type' });
  const { field: hookSize } = useController({ control, name: 'hookSize' });
  const { field: color } = useController({ control, name: 'color' });

  function selectPattern(kitFly: KitFly): void {
    const values = applyPattern(catalog, getValues(), kitFly);
    for (const name of Object.keys(values) as (keyof FlyFormValues)[])
      setValue(name, values[name]);
    clearErrors();
  }

  function selectType(flyType: FlyType): void {
    if (flyType === type.value) return;
    type.onChange(flyType);
    setValue('presentationTypes', [DEFAULT_PRESENTATIONS[flyType]], {
      shouldValidate: true,
    });
  }

  return (
    <FormSection title="The fly">
      <PatternField
        label="Based on"
        placeholder="Choose a pattern"
        hint="A pattern fills in the rest. Skip it to start from scratch."
        value={getKitFlies(catalog).find((fly) => fly.patternId === patternId)}
        onChange={selectPattern}
      />
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Such as CDC Olive"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <ChipField label="Type">
        {flyTypeSchema.options.map((option) => (
          <Chip
            key={option}
            label={FLY_TYPE_LABELS[option]}
            isSelected={option === type.value}
            onPress={() => selectType(option)}
          />
        ))}
      </ChipField>
      <ChipField label="Hook size">
        {HOOK_SIZES.map((option) => (
          <Chip
            key={option}
            label={`#${option}`}
            isSelected={option === hookSize.value}
            onPress={() => hookSize.onChange(option)}
          />
        ))}
      </ChipField>
      <ChipField label="Body color">
        {bodyColorSchema.options.map((option) => (
          <Chip
            key={option}
            label={BODY_COLOR_LABELS[option]}
            leading={<ColorSwatch color={option} />}
            isSelected={option === color.value}
            onPress={() => color.onChange(option)}
          />
        ))}
      </ChipField>
    </FormSection>
  );
}
