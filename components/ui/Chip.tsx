import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  trailingIcon?: IconName;
  leading?: ReactNode;
}

/** A 40-point pill inside a 48-point touch target. */
export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'radio',
  icon,
  trailingIcon,
  leading,
}: Props): ReactElement {
  const color = isSelected ? 'primary-foreground' : 'foreground';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      className="min-w-12 max-w-72 py-1"
    >
      <View
        className={clsx(
          'min-h-10 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-surface'
        )}
      >
        {role === 'checkbox' && isSelected && (
          <Icon name="check" size={16} color={color} />
        )}
        {icon && <Icon name={icon} size={16} color={color} />}
        {leading}
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}
