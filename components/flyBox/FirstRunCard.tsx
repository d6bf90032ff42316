import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FLY_ILLUSTRATIONS } from '@/assets/illustrations/flies';
import { Button } from '@/components/ui/Button';
import { Gradient } from '@/components/ui/Gradient';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';

const ILLUSTRATION_IDS = [
  'parachute-adams-gray',
  'copper-john-red',
  'stimulator-orange',
];

/** Shown while the user has neither a kit nor a custom box. */
export function FirstRunCard(): ReactElement {
  return (
    <View className="gap-3 p-4">
      <Gradient name="navy" borderRadius={24} />
      <View className="flex-row gap-2">
        {ILLUSTRATION_IDS.map((illustrationId) => (
          <Illustration
            key={illustrationId}
            source={FLY_ILLUSTRATIONS[illustrationId]}
            className="h-20 flex-1"
          />
        ))}
      </View>
      <View className="gap-1">
        <Text role="heading" variant="heading" color="white">
          Know where every fly is
        </Text>
        <Text variant="detail" color="white">
          Link your Riseform kit, or lay out a box of your own. Flies you carry
          come first in a match.
        </Text>
      </View>
      <View className="gap-2">
        <Button
          label="Enter a kit code"
          variant="white"
          onPress={() => router.push('/kit-code')}
        />
        <Button
          label="Set up my own box"
          variant="overlay"
          onPress={() => router.push('/boxes/new?origin=fly-box')}
        />
      </View>
    </View>
  );
}
