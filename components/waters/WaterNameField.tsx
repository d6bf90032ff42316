import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import type { TextFieldProps } from '@/components/ui/TextField';
import type { WaterFormValues } from '@/lib/domain/journal/waterForm';

interface Props extends Pick<
  TextFieldProps,
  'hint' | 'autoFocus' | 'onSubmitEditing'
> {
  control: Control<WaterFormValues>;
}

export function WaterNameField(props: Props): ReactElement {
  return (
    <FormTextField
      name="name"
      label="Name"
      placeholder="River, creek or lake"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      {...props}
    />
  );
}
