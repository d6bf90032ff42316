import type { PropsWithChildren, ReactElement } from 'react';

import { Text, type TextColor } from '@/components/ui/Text';

/** Rows have a fixed height. The slot card repeats this text at the full font scale. */
const MAX_GRID_FONT_SCALE = 1.4;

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
