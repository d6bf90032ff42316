import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import type { MarkerContentProps } from './markerStyles';

/**
 * A pill in a 48-point touch target. It has no image or shadow, because
 * Android draws a marker once, into a bitmap that would lack them.
 */
export function MarkerPill({
  markerStyle,
  text,
  isSelected,
}: MarkerContentProps): ReactElement {
  const { icon, fillClass, color, anchorY } = markerStyle;
  const tail = (
    <View
      className={clsx(
        'z-10 -my-0.5 h-3 w-1',
        isSelected ? 'bg-highlight' : fillClass
      )}
    />
  );

  return (
    <View
      aria-hidden
      className={clsx(
        'min-h-12 min-w-12 items-center',
        anchorY === 0.5 && 'justify-center',
        anchorY === 1 && 'justify-end'
      )}
    >
      {anchorY === 0 && tail}
      <View
        className={clsx(
          'flex-row items-center justify-center gap-1 rounded-full',
          isSelected
            ? 'h-10 min-w-10 border-[3px] border-highlight'
            : 'h-8 min-w-8 border-2 border-surface',
          text !== null && 'px-2',
          fillClass
        )}
      >
        <Icon name={icon} size={text === null ? 18 : 15} color={color} />
        {text !== null && (
          <Text
            aria-hidden
            allowFontScaling={false}
            variant="tag"
            color={color}
          >
            {text}
          </Text>
        )}
      </View>
      {anchorY === 1 && tail}
    </View>
  );
}
