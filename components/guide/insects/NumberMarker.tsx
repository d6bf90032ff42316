import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/Text';

export const MARKER_SIZE = 26;

interface Props {
  number: number;
  style?: ViewStyle;
}

export function NumberMarker({ number, style }: Props): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-full border-2 border-white bg-orange"
      style={[{ width: MARKER_SIZE, height: MARKER_SIZE }, style]}
    >
      <Text aria-hidden variant="tag" color="white" maxFontSizeMultiplier={1.2}>
        {number}
      </Text>
    </View>
  );
}
