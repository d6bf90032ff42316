import type { ReactElement } from 'react';

import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, InputProps {
  /** The unit shown after the value, such as "in". */
  unit?: string;
}

export function TextField({
  label,
  labelAccessory,
  hint,
  error,
  unit,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <Field
      label={label}
      labelAccessory={labelAccessory}
      hint={hint}
      error={error}
    >
      <Input
        label={label}
        accessibilityHint={unit}
        isInvalid={error !== undefined}
        trailing={
          unit !== undefined && <Text color="muted-foreground">{unit}</Text>
        }
        {...inputProps}
      />
    </Field>
  );
}
