import type { ReactElement } from 'react';
import { Platform, View, type KeyboardTypeOptions } from 'react-native';

import { Field, type FieldProps } from '@/components/ui/Field';
import { Input, type InputProps } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { useDisplayUnits } from '@/hooks/useSession';
import type { MeasurementValue } from '@/lib/domain/units/measurementSchema';
import {
  createTypedMeasurement,
  type TypedMeasurement,
} from '@/lib/domain/units/typedMeasurement';
import {
  QUANTITY_UNITS,
  UNITS,
  type Quantity,
  type Unit,
} from '@/lib/domain/units/units';

/** The iOS decimal pad has no minus sign, space or slash. */
const PUNCTUATION_KEYBOARD = Platform.select<KeyboardTypeOptions>({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});
const UNITS_WITH_PUNCTUATION: Unit[] = [
  UNITS.inch,
  UNITS.celsius,
  UNITS.fahrenheit,
];

interface Props
  extends FieldProps, Pick<InputProps, 'ref' | 'icon' | 'onBlur'> {
  quantity: Quantity;
  value: MeasurementValue;
  onChange: (value: TypedMeasurement) => void;
}

function UnitInput({
  unit,
  ...props
}: InputProps & { unit: Unit }): ReactElement {
  return (
    <View className="flex-1">
      <Input
        accessibilityHint={unit.symbol}
        autoCorrect={false}
        autoCapitalize="none"
        keyboardType={
          UNITS_WITH_PUNCTUATION.includes(unit)
            ? PUNCTUATION_KEYBOARD
            : 'decimal-pad'
        }
        returnKeyType="done"
        trailing={<Text color="muted-foreground">{unit.symbol}</Text>}
        {...props}
      />
    </View>
  );
}

export function MeasurementField({
  quantity,
  value,
  ref,
  icon,
  onBlur,
  onChange,
  ...fieldProps
}: Props): ReactElement {
  const units = useDisplayUnits();
  const measurement =
    value === null || typeof value === 'number'
      ? createTypedMeasurement(quantity, value, units)
      : value;
  const unit = QUANTITY_UNITS[quantity][measurement.units];
  const isInvalid = fieldProps.error !== undefined;

  return (
    <Field {...fieldProps}>
      <View className="flex-row gap-2">
        <UnitInput
          ref={ref}
          label={fieldProps.label}
          icon={icon}
          unit={unit}
          value={measurement.text}
          isInvalid={isInvalid}
          onBlur={onBlur}
          onChangeText={(text) => onChange({ ...measurement, text })}
        />
        {unit === UNITS.pound && (
          <UnitInput
            label="Ounces"
            unit={UNITS.ounce}
            value={measurement.ounceText}
            isInvalid={isInvalid}
            onBlur={onBlur}
            onChangeText={(ounceText) =>
              onChange({ ...measurement, ounceText })
            }
          />
        )}
      </View>
    </Field>
  );
}
