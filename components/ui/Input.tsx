import { clsx } from 'clsx';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { MAX_FONT_SCALE } from '@/lib/theme/tokens';

import { Icon, type IconName } from './Icon';

export interface InputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
  icon?: IconName;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

/** A bordered text input whose `label` is read only by screen readers. */
export function Input({
  label,
  icon,
  trailing,
  isInvalid = false,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-primary' : 'border-border';

  return (
    <View
      className={clsx(
        'flex-row items-center gap-2 rounded-button border bg-surface px-3.5',
        isInvalid ? 'border-danger' : validBorderClass
      )}
    >
      {icon && <Icon name={icon} size={20} color="muted-foreground" />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors['muted-foreground']}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={clsx(
          'min-w-0 flex-1 py-3 font-inter text-[16px] text-foreground',
          props.multiline ? 'min-h-24' : 'min-h-12'
        )}
        {...props}
      />
      {trailing}
    </View>
  );
}
