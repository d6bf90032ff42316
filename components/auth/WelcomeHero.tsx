import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SCENE_ILLUSTRATIONS } from '@/assets/illustrations/scenes';
import { Text } from '@/components/ui/Text';
import { BRAND_COLORS } from '@/lib/theme/tokens';

const { navy } = BRAND_COLORS;
const TRANSPARENT_NAVY = `${navy}00`;

const IMAGE_ASPECT_RATIO = 1170 / 1500;
/** The top part of the image is empty sky, which lies behind the title at any text size. */
const SKY_FRACTION = 0.32;

/** Takes the height that the sign-in controls leave, and fades into the navy page. */
export function WelcomeHero(): ReactElement {
  const { width } = useWindowDimensions();
  const height = width / IMAGE_ASPECT_RATIO;
  const skyHeight = height * SKY_FRACTION;

  return (
    <View className="grow overflow-hidden">
      <View className="z-10 grow justify-end px-6 pt-2">
        <LinearGradient
          colors={[navy, TRANSPARENT_NAVY]}
          style={StyleSheet.absoluteFill}
        />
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
      <View className="h-56 grow-[2]" style={{ maxHeight: height - skyHeight }}>
        <Image
          source={SCENE_ILLUSTRATIONS.welcome}
          accessibilityLabel=""
          style={{ position: 'absolute', top: -skyHeight, width, height }}
        />
        <LinearGradient
          colors={[TRANSPARENT_NAVY, navy]}
          locations={[0.78, 1]}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </View>
  );
}
