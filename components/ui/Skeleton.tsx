import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from './Card';

interface Props {
  /** What is loading, such as "Loading your hatches". */
  label: string;
  rowCount?: number;
}

/** Pulsing cards. Reanimated stops the pulse when the system reduces motion. */
export function Skeleton({ label, rowCount = 4 }: Props): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[{ gap: 12 }, pulseStyle]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3 p-2.5">
          <View className="h-16 w-20 rounded-xl bg-surface-muted" />
          <View className="flex-1 gap-2">
            <View className="h-4 w-3/5 rounded-full bg-surface-muted" />
            <View className="h-3 w-4/5 rounded-full bg-surface-muted" />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}
