import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';

import { useColors } from '@/hooks/useColors';
import type { ColorName } from '@/lib/theme/tokens';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph. The control that contains it carries the label. */
export function Icon({
  name,
  size = 22,
  color = 'foreground',
}: Props): ReactElement {
  const colors = useColors();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
