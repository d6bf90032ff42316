import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FLY_ILLUSTRATIONS } from '@/assets/illustrations/flies';
import { Gradient } from '@/components/ui/Gradient';
import { Illustration } from '@/components/ui/Illustration';

const ILLUSTRATION_ID_ROWS = [
  ['parachute-adams-gray', 'elk-hair-caddis-tan', 'stimulator-orange'],
  ['copper-john-red', 'pheasant-tail-brown', 'woolly-bugger-olive'],
];

/** A few of the kit's flies in their compartments. */
export function KitBoxPicture(): ReactElement {
  return (
    <View className="gap-2 p-3">
      <Gradient name="navy" borderRadius={24} />
      {ILLUSTRATION_ID_ROWS.map((illustrationIds, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-2">
          {illustrationIds.map((illustrationId) => (
            <Illustration
              key={illustrationId}
              source={FLY_ILLUSTRATIONS[illustrationId]}
              className="h-[100px] flex-1"
            />
          ))}
        </View>
      ))}
    </View>
  );
}
