import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface Props<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to a string field of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...props
}: Props<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onBlur={field.onBlur}
      onChangeText={(text) => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      {...props}
    />
  );
}
