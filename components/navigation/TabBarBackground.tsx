import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';

const NOTCH_HALF_WIDTH = 58;
/** Relative path commands from the notch's left edge to its right edge. */
const NOTCH_PATH =
  'c 12 0 16 4 18 12 a 41.2 41.2 0 0 0 80 0 c 2 -8 6 -12 18 -12';

export function TabBarBackground({ height }: { height: number }): ReactElement {
  const { width } = useWindowDimensions();
  const colors = useColors();
  const outline = `M -1 1 H ${width / 2 - NOTCH_HALF_WIDTH} ${NOTCH_PATH} H ${width + 1} V ${height + 1} H -1 Z`;

  return (
    <View aria-hidden className="absolute inset-x-0 bottom-0 bg-background">
      <Svg width={width} height={height}>
        <Path d={outline} fill={colors.surface} stroke={colors.border} />
      </Svg>
    </View>
  );
}
