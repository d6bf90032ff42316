import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';

import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends FieldProps {
  value: string | null;
  placeholder: string;
  leading?: ReactNode;
  onPress: () => void;
}

/** A field that shows its value and opens a picker. */
export function SelectField({
  value,
  placeholder,
  leading,
  onPress,
  ...fieldProps
}: Props): ReactElement {
  return (
    <Field {...fieldProps}>
      <Touchable
        label={`${fieldProps.label}: ${value ?? placeholder}`}
        onPress={onPress}
        className={clsx(
          'min-h-[50px] flex-row items-center gap-3 rounded-button border bg-surface px-3.5 py-2',
          fieldProps.error === undefined ? 'border-border' : 'border-danger'
        )}
      >
        {leading}
        <Text
          color={value === null ? 'muted-foreground' : 'foreground'}
          className="flex-1"
        >
          {value ?? placeholder}
        </Text>
        <Icon name="chevron-down" color="muted-foreground" />
      </Touchable>
    </Field>
  );
}
