import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Field, type FieldProps } from './Field';

interface Props extends PropsWithChildren, FieldProps {
  role?: 'radiogroup' | 'group';
}

/** A field whose `children` are wrapping chips. */
export function ChipField({
  role = 'radiogroup',
  children,
  ...fieldProps
}: Props): ReactElement {
  return (
    <Field {...fieldProps}>
      <View
        role={role}
        aria-label={fieldProps.label}
        className="flex-row flex-wrap gap-x-2"
      >
        {children}
      </View>
    </Field>
  );
}
