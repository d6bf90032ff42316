import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FlyPicture } from '@/components/flies/FlyPicture';
import { TouchableCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { KitFly } from '@/lib/domain/catalog/fly';
import { formatFlyTraits } from '@/lib/domain/flyBox/formatFly';

interface Props {
  fly: KitFly;
  onPress: () => void;
}

export function PatternTile({ fly, onPress }: Props): ReactElement {
  const traits = formatFlyTraits(fly);
  return (
    <TouchableCard
      label={`${fly.name}, ${traits}`}
      onPress={onPress}
      className="m-1 grow gap-2 p-2"
    >
      <FlyPicture fly={fly} isFullSize className="h-24" />
      <View className="px-1 pb-1">
        <Text variant="label">{fly.name}</Text>
        <Text variant="caption" color="muted-foreground">
          {traits}
        </Text>
      </View>
    </TouchableCard>
  );
}
