import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { SHADOWS } from '@/lib/theme/tokens';

import { Touchable, type TouchableProps } from './Touchable';

const CARD_CLASS = 'rounded-card bg-surface';

export function Card({ className, style, ...props }: ViewProps): ReactElement {
  return (
    <View
      className={clsx(CARD_CLASS, className)}
      style={[SHADOWS.card, style]}
      {...props}
    />
  );
}

export function TouchableCard({
  className,
  style,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Touchable
      className={clsx(CARD_CLASS, className)}
      style={[SHADOWS.card, style]}
      {...props}
    />
  );
}
