import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

interface Props {
  hint: string;
  onZoomOut: () => void;
  onZoomIn: () => void;
}

export function ZoomControls({
  hint,
  onZoomOut,
  onZoomIn,
}: Props): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        label="Zoom out"
        icon="magnify-minus-outline"
        variant="overlay"
        onPress={onZoomOut}
      />
      <Text variant="detail" color="white" className="flex-1 text-center">
        {hint}
      </Text>
      <IconButton
        label="Zoom in"
        icon="magnify-plus-outline"
        variant="overlay"
        onPress={onZoomIn}
      />
    </View>
  );
}
