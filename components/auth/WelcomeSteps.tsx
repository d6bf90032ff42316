import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FLY_ILLUSTRATIONS } from '@/assets/illustrations/flies';
import { INSECT_THUMBNAILS } from '@/assets/illustrations/insects';
import { RISE_ILLUSTRATIONS } from '@/assets/illustrations/rises';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';

const STEPS = [
  {
    label: 'Snap the bug',
    picture: INSECT_THUMBNAILS['mayfly-dun'],
    contentFit: 'contain',
  },
  {
    label: 'Read the rise',
    picture: RISE_ILLUSTRATIONS.sipping,
    contentFit: 'cover',
  },
  {
    label: 'Find your fly',
    picture: FLY_ILLUSTRATIONS['sparkle-dun-olive'],
    contentFit: 'contain',
  },
] as const;

export function WelcomeSteps(): ReactElement {
  return (
    <View className="flex-row gap-3">
      {STEPS.map(({ label, picture, contentFit }) => (
        <View key={label} className="flex-1 gap-1.5">
          <Illustration
            source={picture}
            contentFit={contentFit}
            className="h-[76px]"
          />
          <Text variant="tag" color="white" className="text-center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
