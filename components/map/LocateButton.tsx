import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTabBarInset } from '@/components/navigation/tabBarLayout';
import { IconButton } from '@/components/ui/IconButton';
import { SHADOWS } from '@/lib/theme/tokens';

export function LocateButton({
  onPress,
}: {
  onPress: () => void;
}): ReactElement {
  return (
    <View
      className="absolute right-4 rounded-full border border-border"
      style={[SHADOWS.raised, { bottom: useTabBarInset() }]}
    >
      <IconButton label="My location" icon="crosshairs-gps" onPress={onPress} />
    </View>
  );
}
