import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FreeIdentificationsBadge } from '@/components/subscription/FreeIdentificationsBadge';
import { Gradient } from '@/components/ui/Gradient';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SHADOWS } from '@/lib/theme/tokens';

export function IdentifyCard(): ReactElement {
  return (
    <Touchable
      label="Identify"
      accessibilityHint="Opens the camera to photograph an insect"
      onPress={() => router.push('/identify')}
      className="flex-row items-center gap-4 rounded-3xl px-4 py-5"
      style={SHADOWS.raised}
    >
      <Gradient name="orange" borderRadius={24} />
      <View className="h-14 w-14 items-center justify-center rounded-full bg-white/20">
        <Icon name="camera-iris" size={34} color="white" />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="title" color="white">
          Identify
        </Text>
        <Text variant="detail" color="white">
          Snap a bug. No signal needed.
        </Text>
        <FreeIdentificationsBadge />
      </View>
      <Icon name="chevron-right" size={26} color="white" />
    </Touchable>
  );
}
