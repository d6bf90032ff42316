import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { FlyBox } from '@/lib/domain/flyBox/boxes';
import { formatCount } from '@/lib/domain/formatCount';

import { MAX_GRID_FONT_SCALE } from './grid/gridLayout';

export function CustomBoxHeader({ box }: { box: FlyBox }): ReactElement {
  const flyCount = box.slots.reduce((total, { count }) => total + count, 0);
  return (
    <View className="flex-row items-center gap-2 border-b border-navy-light py-1.5 pl-4 pr-2">
      <View className="flex-1">
        <Text
          variant="label"
          color="white"
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          numberOfLines={1}
        >
          {box.name}
        </Text>
        <Text
          variant="caption"
          color="white"
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        >
          {formatCount(flyCount, 'fly', 'flies')} ·{' '}
          {formatCount(box.slots.length, 'slot')}
        </Text>
      </View>
      <IconButton
        label="Edit box"
        icon="pencil-outline"
        variant="overlay"
        onPress={() => router.push(`/boxes/${box.id}`)}
      />
    </View>
  );
}
