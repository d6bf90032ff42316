import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import type { MarkerContentProps } from './markerStyles';

/** Larger than a catch's marker, so that a hatch stays visible under one. */
export function HatchDisc({
  markerStyle: { icon, color, fillClass },
  text,
  isSelected,
}: MarkerContentProps): ReactElement {
  return (
    <View
      aria-hidden
      className={clsx(
        'h-12 w-12 items-center justify-center rounded-full',
        isSelected ? 'border-[3px] border-highlight' : 'border border-warning',
        fillClass
      )}
    >
      <Icon name={icon} size={18} color={color} />
      {text !== null && (
        <Text
          aria-hidden
          allowFontScaling={false}
          variant="caption"
          color={color}
        >
          {text}
        </Text>
      )}
    </View>
  );
}
