import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SCENE_ILLUSTRATIONS } from '@/assets/illustrations/scenes';
import { Text } from '@/components/ui/Text';
import { useEntitlement, useTrustedNow } from '@/hooks/useEntitlement';
import type { PaidFeature } from '@/lib/domain/subscription/paidFeature';

import { describeFreeIdentifications } from './describeSubscription';
import { FEATURE_DESCRIPTIONS } from './featureDescriptions';

const PICTURE_ASPECT_RATIO = 1170 / 660;
const MAX_HEIGHT_FRACTION = 0.29;

interface Props {
  feature?: PaidFeature;
}

export function PaywallHero({ feature }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const { remainingIdentificationCount } = useEntitlement();
  const now = useTrustedNow();

  return (
    <View className="bg-navy pb-10">
      <Image
        source={SCENE_ILLUSTRATIONS.paywall}
        accessibilityLabel=""
        contentFit="cover"
        contentPosition="top"
        style={{
          height: Math.min(
            width / PICTURE_ASPECT_RATIO,
            height * MAX_HEIGHT_FRACTION
          ),
        }}
      />
      <View className="gap-1 px-5 pt-3">
        <Text role="heading" variant="title" color="white">
          {feature
            ? FEATURE_DESCRIPTIONS[feature].headline
            : 'Get all of Riseform'}
        </Text>
        <Text color="white">
          {feature === 'identify'
            ? describeFreeIdentifications(remainingIdentificationCount, now)
            : 'One subscription unlocks all of this.'}
        </Text>
      </View>
    </View>
  );
}
