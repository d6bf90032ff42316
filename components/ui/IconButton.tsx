import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import { SHADOWS } from '@/lib/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  surface: { fillClass: 'bg-surface', color: 'foreground' },
  primary: { fillClass: 'bg-primary', color: 'primary-foreground' },
  secondary: { fillClass: 'bg-primary-surface', color: 'primary' },
  plain: { fillClass: 'bg-transparent', color: 'muted-foreground' },
  overlay: { fillClass: 'bg-white/15', color: 'white' },
} as const;

interface Props {
  label: string;
  icon: IconName;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'surface',
  isDisabled = false,
}: Props): ReactElement {
  const { fillClass, color } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[
        variant === 'surface' && SHADOWS.card,
        isDisabled && { opacity: 0.45 },
      ]}
      className={clsx(
        'h-12 w-12 items-center justify-center rounded-full',
        fillClass
      )}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}
