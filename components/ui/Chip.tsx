import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';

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
  /** Uses smaller text and padding, and shares the free width of its row. */
  isCompact?: boolean;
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
  isCompact = false,
}: Props): ReactElement {
  const isLargeText = useIsLargeText();
  const color = isSelected ? 'primary-foreground' : 'foreground';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      className={clsx('min-w-12 max-w-72 py-1', isCompact && 'grow')}
    >
      <View
        className={clsx(
          'min-h-10 flex-row items-center justify-center rounded-3xl border',
          isCompact ? 'gap-1 px-1.5' : 'gap-1.5 px-3.5',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-surface'
        )}
      >
        {role === 'checkbox' && isSelected && (
          <Icon name="check" size={16} color={color} />
        )}
        {icon && <Icon name={icon} size={16} color={color} />}
        {leading}
        <Text
          variant={isCompact ? 'tag' : 'label'}
          color={color}
          numberOfLines={isLargeText ? 2 : 1}
          className="shrink"
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}
