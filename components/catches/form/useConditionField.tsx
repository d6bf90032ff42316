import {
  useController,
  useFormContext,
  type ControllerRenderProps,
  type FieldPathValue,
} from 'react-hook-form';
import { View } from 'react-native';

import type { FieldProps } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import type { AutoFill } from '@/hooks/useConditions';
import { useDisplayUnits } from '@/hooks/useSession';
import type { CatchFormValues } from '@/lib/domain/catches/catchForm';
import { getConditionTag } from '@/lib/domain/catches/conditions';
import { MISSING_REASON_LABELS } from '@/lib/domain/feeds/flowStation';
import type { CatchFields, ConditionField } from '@/lib/domain/records/catch';

import { ConditionBadge } from '../conditions/ConditionBadge';
import {
  CONDITION_LABELS,
  describeConditionSource,
} from '../conditions/conditionDescriptions';

interface ConditionControl<Name extends ConditionField> extends Pick<
  ControllerRenderProps,
  'ref' | 'onBlur'
> {
  value: FieldPathValue<CatchFormValues, Name> | CatchFields[Name];
  fieldProps: FieldProps;
  onChange: (value: CatchFormValues[Name]) => void;
}

function describeGaugeFault(
  { feed }: AutoFill,
  name: ConditionField
): string | null {
  const result = name === 'moonPhase' ? undefined : feed?.[name];
  return result?.status === 'no_data' && result.reason
    ? MISSING_REASON_LABELS[result.reason]
    : null;
}

/** Binds one condition, which shows the automatic value until a change makes it manual. */
export function useConditionField<Name extends ConditionField>(
  name: Name,
  autoFill: AutoFill
): ConditionControl<Name> {
  const units = useDisplayUnits();
  const { control, getValues, setValue } = useFormContext<CatchFormValues>();
  const { field, fieldState } = useController({ control, name });
  const { record, isFetching } = autoFill;
  const tag = getConditionTag(record, name);
  const label = CONDITION_LABELS[name];
  const gaugeFault =
    tag === 'unavailable' ? describeGaugeFault(autoFill, name) : null;

  function listOtherManualFields(): ConditionField[] {
    return getValues('manualFields').filter(
      (manualField) => manualField !== name
    );
  }

  function setManualValue(value: CatchFormValues[Name]): void {
    field.onChange(value);
    if (tag !== 'manual')
      setValue('manualFields', [...listOtherManualFields(), name]);
  }

  function restoreAutoValue(): void {
    field.onChange(null);
    setValue('manualFields', listOtherManualFields());
  }

  return {
    ref: field.ref,
    value: tag === 'manual' ? field.value : record[name],
    onBlur: field.onBlur,
    onChange: setManualValue,
    fieldProps: {
      label,
      error: fieldState.error?.message,
      hint: gaugeFault ?? describeConditionSource(record, name, units),
      labelAccessory: (
        <View className="shrink flex-row items-center">
          {tag === 'manual' && (
            <View className="-my-3">
              <IconButton
                label={`Use the automatic ${label.toLowerCase()}`}
                icon="restore"
                variant="plain"
                onPress={restoreAutoValue}
              />
            </View>
          )}
          <ConditionBadge
            field={name}
            tag={isFetching && !record.fieldSources[name] ? 'loading' : tag}
          />
        </View>
      ),
    },
  };
}
