import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCENE_ILLUSTRATIONS } from '@/assets/illustrations/scenes';
import { Text } from '@/components/ui/Text';
import { BRAND_COLORS } from '@/lib/theme/tokens';

const { navy } = BRAND_COLORS;
const TRANSPARENT_NAVY = `${navy}00`;

/** Takes the height that the sign-in controls leave, and fades into the navy page. */
export function WelcomeHero(): ReactElement {
  return (
    <View className="grow">
      <Image
        source={SCENE_ILLUSTRATIONS.welcome}
        accessibilityLabel=""
        contentFit="cover"
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={[navy, TRANSPARENT_NAVY, TRANSPARENT_NAVY, navy]}
        locations={[0, 0.15, 0.84, 1]}
        style={StyleSheet.absoluteFill}
      />
      <View className="grow justify-center px-6 pt-2">
        <Text
          role="heading"
          variant="display"
          color="white"
          className="text-center"
        >
          Riseform
        </Text>
        <Text color="white" className="text-center">
          Match the hatch. No signal needed.
        </Text>
      </View>
      <View className="min-h-52 grow-[2]" />
    </View>
  );
}
