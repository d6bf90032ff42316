import type { PropsWithChildren, ReactElement } from 'react';

import { Text, type TextColor } from '@/components/ui/Text';

import { MAX_GRID_FONT_SCALE } from './gridLayout';

export function GridLabel({
  color = 'white',
  children,
}: PropsWithChildren<{ color?: TextColor }>): ReactElement {
  return (
    <Text
      variant="caption"
      color={color}
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      className="text-center"
    >
      {children}
    </Text>
  );
}
