import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { BodyColor } from '@/lib/domain/angling';
import { BODY_COLOR_SWATCHES } from '@/lib/theme/tokens';

export function ColorSwatch({ color }: { color: BodyColor }): ReactElement {
  return (
    <View
      className="h-4 w-4 rounded-full border border-muted-foreground"
      style={{ backgroundColor: BODY_COLOR_SWATCHES[color] }}
    />
  );
}
