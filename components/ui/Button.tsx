import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fillClass: 'bg-primary', color: 'primary-foreground' },
  accent: { fillClass: 'bg-orange', color: 'white' },
  secondary: { fillClass: 'bg-primary-surface', color: 'primary' },
  danger: { fillClass: 'bg-danger-surface', color: 'danger' },
  plain: { fillClass: 'bg-transparent', color: 'primary' },
  white: { fillClass: 'bg-white', color: 'illustration-foreground' },
  overlay: { fillClass: 'bg-white/15', color: 'white' },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  /** `white` and `overlay` are for dark pictures and navy backgrounds. */
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  className,
}: Props): ReactElement {
  const colors = useColors();
  const { fillClass, color } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={isDisabled && { opacity: 0.45 }}
      className={clsx(
        'min-h-[52px] flex-row items-center justify-center gap-2 rounded-button px-4 py-2',
        fillClass,
        className
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <Text variant="subheading" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
