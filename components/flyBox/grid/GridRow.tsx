import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { BRAND_COLORS } from '@/lib/theme/tokens';

import { GridLabel } from './GridLabel';
import { ROW_LABEL_WIDTH } from './gridLayout';

/** How far the selected slot extends beyond its column. */
const SELECTION_OVERFLOW = 4;

const styles = StyleSheet.create({
  label: {
    zIndex: 2,
    width: ROW_LABEL_WIDTH - SELECTION_OVERFLOW,
    marginRight: SELECTION_OVERFLOW,
    justifyContent: 'center',
    backgroundColor: BRAND_COLORS.navy,
  },
});

interface Props extends PropsWithChildren {
  label?: string;
  height: number;
  scrollX: SharedValue<number>;
}

/** A row whose label stays at the left edge while the grid scrolls horizontally. */
export function GridRow({
  label,
  height,
  scrollX,
  children,
}: Props): ReactElement {
  const stickyStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: scrollX.get() }],
  }));
  return (
    <View className="flex-row" style={{ height }}>
      <Animated.View aria-hidden style={[styles.label, stickyStyle]}>
        <GridLabel>{label}</GridLabel>
      </Animated.View>
      {children}
    </View>
  );
}
